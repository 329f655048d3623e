import type {NightWindow} from '@nightjar/domain';
import {
  convertFromWallClock,
  convertToWallClock,
  type TimeZoneRules,
} from './cityTime';

export const QUICK_WINDOWS = [
  'now',
  'tonight',
  'tomorrow',
  'weekend',
] as const satisfies NightWindow[];
export type QuickWindow = (typeof QUICK_WINDOWS)[number];

const START_HOUR = 20;
const SATURDAY = 6;

export function getWindowStart(
  window: QuickWindow,
  city: TimeZoneRules,
  now: number,
): number {
  const wallClock = convertToWallClock(city, now);
  const evening = wallClock.startOf('day').hour(START_HOUR);
  switch (window) {
    case 'now':
      return now;
    case 'tonight':
      return Math.max(now, convertFromWallClock(city, evening));
    case 'tomorrow':
      return convertFromWallClock(city, evening.add(1, 'day'));
    case 'weekend': {
      const saturday = evening.day(SATURDAY);
      return convertFromWallClock(
        city,
        saturday.isAfter(wallClock) ? saturday : saturday.add(1, 'week'),
      );
    }
  }
}
