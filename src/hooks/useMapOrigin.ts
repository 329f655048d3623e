import {
  CITIES,
  findCityAt,
  type CityId,
  type Coordinates,
} from '@nightjar/domain';
import {useQuery} from '@tanstack/react-query';
import {useProfile} from '../context/AccountContext';
import {useChosenCity} from '../context/ChosenCityContext';
import {useServices} from '../context/ServicesContext';
import {TRANSIENT} from '../services/api/queries';
import {usePermission, type Permission} from './usePermission';

/** Why the map is not at the device's position. */
export type LocationNotice = 'unasked' | 'refused' | 'noFix' | 'outsideCities';

interface MapOrigin {
  cityId: CityId;
  centre: Coordinates;
  /** Null unless the device is in the shown city. */
  position: Coordinates | null;
  notice: LocationNotice | null;
  showNearMe: () => void;
}

/** The position is undefined without the permission and while locating, and null without a fix. It never prompts. */
export function useDevicePosition(): {
  position: Coordinates | null | undefined;
  refetch: () => Promise<unknown>;
} {
  const {locationProvider} = useServices();
  const isGranted = usePermission('location').state === 'granted';
  const {data, refetch} = useQuery({
    ...TRANSIENT,
    queryKey: ['position'],
    queryFn: () => locationProvider.getCurrentPosition(),
    networkMode: 'always',
    enabled: isGranted,
  });
  return {position: isGranted ? data : undefined, refetch};
}

/** A chosen city overrides the device's position, and the home city stands in for it. */
export function useMapOrigin(): MapOrigin {
  const {homeCity} = useProfile();
  const [chosenCity, setChosenCity] = useChosenCity();
  const permission = usePermission('location');
  const {position, refetch} = useDevicePosition();
  const deviceCity = position ? findCityAt(position) : undefined;
  const cityId = chosenCity ?? deviceCity ?? homeCity;
  const localPosition = position && deviceCity === cityId ? position : null;

  function showNearMe(): void {
    setChosenCity(null);
    if (permission.state === 'granted') {
      refetch();
    }
  }

  return {
    cityId,
    centre:
      chosenCity === null && localPosition
        ? localPosition
        : CITIES[cityId].centre,
    position: localPosition,
    notice:
      chosenCity === null && localPosition === null
        ? getNotice(permission, position)
        : null,
    showNearMe,
  };
}

function getNotice(
  {state}: Permission,
  position: Coordinates | null | undefined,
): LocationNotice | null {
  if (state === 'unasked' || state === 'refused') {
    return state;
  }
  if (state === 'unavailable' || position === null) {
    return 'noFix';
  }
  return position === undefined ? null : 'outsideCities';
}
