import {useTranslation} from 'react-i18next';
import {Platform} from 'react-native';
import {usePreferences} from '../../context/PreferencesContext';
import {
  buildDirectionsUrl,
  MAPS_APP_NAMES,
  type Destination,
  type MapsApp,
  type TravelMode,
} from '../../utils/travelLinks';
import {OptionSheet, useOpenUrl, useSheet} from '../shared';

const MAPS_APPS: MapsApp[] =
  Platform.OS === 'ios'
    ? ['apple', 'google', 'citymapper']
    : ['google', 'citymapper'];

export const MAPS_APP_OPTIONS = MAPS_APPS.map(value => ({
  value,
  label: MAPS_APP_NAMES[value],
}));

/** Opens directions in the user's maps app, and asks for that app the first time. */
export function useDirections(): (
  destination: Destination,
  mode: TravelMode,
) => void {
  const {t} = useTranslation();
  const {openSheet} = useSheet();
  const [preferences, updatePreferences] = usePreferences();
  const openUrl = useOpenUrl();

  return (destination, mode) => {
    function openApp(mapsApp: MapsApp): void {
      updatePreferences({mapsApp});
      openUrl(buildDirectionsUrl(mapsApp, destination, mode));
    }

    if (preferences.mapsApp === null) {
      openSheet(
        <OptionSheet
          title={t('profile.mapsApp')}
          options={MAPS_APP_OPTIONS}
          value={null}
          onSelect={openApp}
        />,
      );
    } else {
      openApp(preferences.mapsApp);
    }
  };
}
