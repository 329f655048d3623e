import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useProfile} from '../../context/AccountContext';
import {usePreferences} from '../../context/PreferencesContext';
import {useSession} from '../../context/SessionContext';
import {LANGUAGE_NAMES, LANGUAGES} from '../../i18n/languages';
import {
  CitySheet,
  ListCard,
  ListRow,
  OptionSheet,
  useSheet,
  type IconName,
  type Option,
} from '../shared';
import {MAPS_APP_OPTIONS} from '../Venues/useDirections';

const THEMES = ['system', 'light', 'dark'] as const;

export function PreferenceRows(): ReactNode {
  const {t} = useTranslation();
  const {openSheet} = useSheet();
  const {outbox} = useSession();
  const profile = useProfile();
  const [preferences, updatePreferences] = usePreferences();
  const languageOptions = [
    {value: 'system' as const, label: t('profile.themes.system')},
    ...LANGUAGES.map(value => ({value, label: LANGUAGE_NAMES[value]})),
  ];

  function chooseHomeCity(): void {
    openSheet(
      <CitySheet
        title={t('profile.homeCity')}
        value={profile.homeCity}
        onSelect={homeCity =>
          outbox.enqueue('updateProfile', {changes: {homeCity}})
        }
      />,
    );
  }

  return (
    <ListCard>
      <ListRow
        icon="city"
        tone="accent"
        title={t('profile.homeCity')}
        value={t(`cities.${profile.homeCity}`)}
        onPress={chooseHomeCity}
      />
      <OptionRow
        icon="circleHalfStroke"
        title={t('profile.appearance')}
        options={THEMES.map(value => ({
          value,
          label: t(`profile.themes.${value}`),
        }))}
        value={preferences.theme}
        onSelect={theme => updatePreferences({theme})}
      />
      <OptionRow
        icon="language"
        title={t('profile.language')}
        options={languageOptions}
        value={preferences.language}
        onSelect={language => updatePreferences({language})}
      />
      <OptionRow
        icon="diamondTurnRight"
        title={t('profile.mapsApp')}
        options={MAPS_APP_OPTIONS}
        value={preferences.mapsApp}
        onSelect={mapsApp => updatePreferences({mapsApp})}
      />
    </ListCard>
  );
}

interface OptionRowProps<Value> {
  icon: IconName;
  title: string;
  options: Option<Value>[];
  value: Value | null;
  onSelect: (value: Value) => void;
}

function OptionRow<Value extends string>({
  icon,
  ...choice
}: OptionRowProps<Value>): ReactNode {
  const {openSheet} = useSheet();
  const selectedOption = choice.options.find(
    option => option.value === choice.value,
  );
  return (
    <ListRow
      icon={icon}
      tone="accent"
      title={choice.title}
      value={selectedOption?.label}
      onPress={() => openSheet(<OptionSheet {...choice} />)}
    />
  );
}
