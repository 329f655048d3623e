import {tzOffset} from '@date-fns/tz';
import {
  CITIES,
  DAY_MS,
  HOUR_MS,
  MINUTE_MS,
  type CityId,
} from '@nightjar/domain';
import {LRUCache} from 'lru-cache';

// A wall time is a city's clock reading encoded as UTC milliseconds, so each of its days has 24 hours.
// dayjs's timezone plugin is too slow for the conversions of a large import.

const offsetCache = new LRUCache<string, number>({max: 50_000});

/** Cached per hour, since every city changes its clocks on the hour. */
function getOffsetMs(time: number, city: CityId): number {
  const key = `${city} ${Math.floor(time / HOUR_MS)}`;
  let offsetMs = offsetCache.get(key);
  if (offsetMs === undefined) {
    offsetMs = tzOffset(CITIES[city].timeZone, new Date(time)) * MINUTE_MS;
    offsetCache.set(key, offsetMs);
  }
  return offsetMs;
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
