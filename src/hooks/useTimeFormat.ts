import type {CityId} from '@nightjar/domain';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {useCity} from '../context/AccountContext';
import {useServices} from '../context/ServicesContext';
import {
  convertToWallClock,
  getOffsetMinutes,
  type Instant,
} from '../utils/cityTime';

export interface TimeFormat {
  /** "20:00" */
  formatTime: (instant: Instant) => string;
  /** "20:00", or "20:00 Budapest time" when the device's offset differs. */
  formatLabelledTime: (instant: Instant) => string;
  /** "Sat 30" */
  formatShortDay: (instant: Instant) => string;
  /** "Sat 30 Jan", with the year unless it is the current one. */
  formatDay: (instant: Instant) => string;
  /** "Sat 30 Jan · 20:00 Budapest time" */
  formatDayAndTime: (instant: Instant) => string;
}

/** Formats instants on the wall clock of `cityId`. */
export function useTimeFormat(cityId: CityId): TimeFormat {
  const {t, i18n} = useTranslation();
  const {deviceLocale, clock} = useServices();
  const city = useCity(cityId);

  return useMemo(() => {
    const timePattern = deviceLocale.uses24HourClock()
      ? 'HH:mm'
      : 'h:mm\u00a0a';
    const formatInstant = (instant: Instant, pattern: string): string =>
      convertToWallClock(city, instant).locale(i18n.language).format(pattern);
    const formatTime = (instant: Instant): string =>
      formatInstant(instant, timePattern);

    function formatDay(instant: Instant): string {
      const isCurrentYear =
        formatInstant(instant, 'YYYY') === formatInstant(clock.now(), 'YYYY');
      return formatInstant(
        instant,
        t(isCurrentYear ? 'formats.day' : 'formats.dayWithYear'),
      );
    }

    function formatLabelledTime(instant: Instant): string {
      const time = formatTime(instant);
      const deviceOffsetMinutes = -new Date(instant).getTimezoneOffset();
      return deviceOffsetMinutes === getOffsetMinutes(city, instant)
        ? time
        : t('time.inCity', {time, city: t(`cities.${city.id}`)});
    }

    return {
      formatTime,
      formatLabelledTime,
      formatDay,
      formatShortDay: instant => formatInstant(instant, t('formats.shortDay')),
      formatDayAndTime: instant =>
        `${formatDay(instant)} · ${formatLabelledTime(instant)}`,
    };
  }, [city, clock, deviceLocale, i18n.language, t]);
}
