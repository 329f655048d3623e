import {DAY_START_HOUR} from '@nightjar/domain';
import type {Dayjs} from 'dayjs';
import {dayjs} from '../../time';
import type {EventQuery} from './schemas';
import {convertToInstant, convertToWallTime} from './wallTime';

/** An event is listed when it finishes after `start` and starts before `end`. */
export interface Period {
  start: number;
  end: number;
}

const WEEKEND_START_HOUR = 17;

export function getListingPeriod(
  {city, window, date}: Pick<EventQuery, 'city' | 'window' | 'date'>,
  now: number,
): Period {
  const getTime = (day: Dayjs, hour: number): number =>
    convertToInstant(day.startOf('day').hour(hour).valueOf(), city);

  function buildPeriod(
    firstDay: Dayjs,
    startHour: number,
    lastDay: Dayjs,
  ): Period {
    return {
      start: Math.max(now, getTime(firstDay, startHour)),
      end: getTime(lastDay.add(1, 'day'), DAY_START_HOUR),
    };
  }

  if (date !== undefined) {
    return buildPeriod(dayjs.utc(date), DAY_START_HOUR, dayjs.utc(date));
  }
  // Calendar arithmetic runs in UTC mode, where every day has 24 hours.
  const wallClock = dayjs.utc(convertToWallTime(now, city));
  const today = wallClock.subtract(DAY_START_HOUR, 'hour');
  if (window === 'tonight') {
    return buildPeriod(today, DAY_START_HOUR, today);
  }
  const sunday = today.add((7 - today.day()) % 7, 'day');
  return buildPeriod(sunday.subtract(2, 'day'), WEEKEND_START_HOUR, sunday);
}
