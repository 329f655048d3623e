import {tzOffset} from '@date-fns/tz';
import {CITIES, DAY_MS, MINUTE_MS, type CityId} from '@nightjar/domain';

// A wall time is a city's clock reading encoded as UTC milliseconds, so each of its days has 24 hours.
// dayjs's timezone plugin is too slow for the conversions of a large import.

function getOffsetMs(time: number, city: CityId): number {
  return tzOffset(CITIES[city].timeZone, new Date(time)) * MINUTE_MS;
}

export function convertToWallTime(time: number, city: CityId): number {
  return time + getOffsetMs(time, city);
}

/** As in RFC 5545, a repeated or skipped wall time takes the offset from before the clock change. */
export function convertToInstant(wallTime: number, city: CityId): number {
  const withEarlierOffset = wallTime - getOffsetMs(wallTime - DAY_MS, city);
  if (convertToWallTime(withEarlierOffset, city) === wallTime) {
    return withEarlierOffset;
  }
  const withLaterOffset = wallTime - getOffsetMs(wallTime + DAY_MS, city);
  return convertToWallTime(withLaterOffset, city) === wallTime
    ? withLaterOffset
    : withEarlierOffset;
}

/** Returns `YYYY-MM-DD`. */
export function formatLocalDate(time: number, city: CityId): string {
  return new Date(convertToWallTime(time, city)).toISOString().slice(0, 10);
}

/** Returns `HH:mm`. */
export function formatLocalTime(time: number, city: CityId): string {
  return new Date(convertToWallTime(time, city)).toISOString().slice(11, 16);
}
