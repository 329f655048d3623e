import dayjs from 'dayjs';
import timezone from 'dayjs/plugin/timezone.js';
import utc from 'dayjs/plugin/utc.js';

dayjs.extend(utc);
dayjs.extend(timezone);

export {dayjs};

export function formatInstant(time: number): string {
  return new Date(time).toISOString();
}

export function formatNullableInstant(time: number | null): string | null {
  return time === null ? null : formatInstant(time);
}

/** A queued operation counts from its tap. `now` caps a device clock that runs ahead. */
export function resolveTapTime(
  tappedAt: number | undefined,
  now: number,
): number {
  return Math.min(tappedAt ?? now, now);
}
