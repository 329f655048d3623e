import {DAY_MS, MINUTE_MS} from '@nightjar/domain';
import type {Dayjs} from 'dayjs';
import {dayjs} from './dayjs';

/** A city's UTC offsets, in time order, as `GET /cities` returns them. */
export interface TimeZoneRules {
  transitions: {at: string; offsetMinutes: number}[];
}

/** Epoch milliseconds or ISO 8601. */
export type Instant = number | string;

export function getOffsetMinutes(
  {transitions}: TimeZoneRules,
  instant: Instant,
): number {
  const time = new Date(instant).getTime();
  const transition =
    transitions.filter(({at}) => Date.parse(at) <= time).at(-1) ??
    transitions[0];
  return transition?.offsetMinutes ?? 0;
}

/** Returns a UTC-mode value whose fields read as the city's wall clock. */
export function convertToWallClock(
  city: TimeZoneRules,
  instant: Instant,
): Dayjs {
  return dayjs.utc(instant).add(getOffsetMinutes(city, instant), 'minute');
}

/** A repeated wall-clock time resolves to its first occurrence, and a skipped one to an hour later. */
export function convertFromWallClock(
  city: TimeZoneRules,
  wallClock: Dayjs,
): number {
  const wallTime = wallClock.valueOf();
  const timeWithEarlierOffset =
    wallTime - getOffsetMinutes(city, wallTime - DAY_MS) * MINUTE_MS;
  const timeWithLaterOffset =
    wallTime - getOffsetMinutes(city, wallTime + DAY_MS) * MINUTE_MS;
  return (
    [timeWithEarlierOffset, timeWithLaterOffset].find(time =>
      convertToWallClock(city, time).isSame(wallClock),
    ) ?? timeWithEarlierOffset
  );
}

export function formatIsoDate(wallClock: Dayjs): string {
  return wallClock.format('YYYY-MM-DD');
}
