import {MINUTE_MS} from '@nightjar/domain';
import {useTranslation} from 'react-i18next';
import {useNow} from './useNow';

/** The time until `instant` in its two largest units, as in "1d 21h". Null once it has passed. */
export function useCountdown(instant: string): string | null {
  const {t} = useTranslation();
  const totalMinutes = Math.ceil((Date.parse(instant) - useNow()) / MINUTE_MS);
  if (totalMinutes <= 0) {
    return null;
  }
  const minutes = totalMinutes % 60;
  const hours = Math.floor(totalMinutes / 60) % 24;
  const days = Math.floor(totalMinutes / (24 * 60));
  if (days > 0) {
    return t('time.daysAndHours', {days, hours});
  }
  return hours > 0
    ? t('time.hoursAndMinutes', {hours, minutes})
    : t('time.minutes', {minutes});
}
