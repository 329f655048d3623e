import {LIMITS} from '@nightjar/domain';
import {useTranslation} from 'react-i18next';
import {useToast} from '../shared';

/** Returns a check that is true when a night has room for a stop, and otherwise tells the user. */
export function useStopCapacity(): (night: {stops: unknown[]}) => boolean {
  const {t} = useTranslation();
  const showToast = useToast();
  return night => {
    const isFull = night.stops.length >= LIMITS.stopsPerNight;
    if (isFull) {
      showToast(t('validation.stopLimit', {limit: LIMITS.stopsPerNight}));
    }
    return !isFull;
  };
}
