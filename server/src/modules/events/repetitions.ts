import {DAY_MS} from '@nightjar/domain';
import type {EventValues} from './eventFields';
import {FieldError} from './fieldError';
import {parseDateTime} from './parseDates';
import {convertToInstant, convertToWallTime, formatLocalDate} from './wallTime';

const MAX_REPEAT_DAYS = 366;

/** Returns the later occurrences, at the same local time. `weekdays` count from Sunday (0); `untilText` is inclusive. */
export function listRepetitions(
  event: EventValues,
  weekdays: number[],
  untilText: string,
): EventValues[] {
  const {city, startsAt, endsAt} = event;
  const lastDate = parseDateTime(untilText).date;
  if (weekdays.length === 0 && lastDate === undefined) {
    return [];
  }
  if (weekdays.length === 0 || lastDate === undefined) {
    throw new FieldError(
      'To repeat the event, choose both weekdays and a last date.',
    );
  }
  const firstDate = Date.parse(formatLocalDate(startsAt, city));
  const dayCount = (lastDate - firstDate) / DAY_MS;
  if (dayCount < 1 || dayCount > MAX_REPEAT_DAYS) {
    throw new FieldError(
      `The last date must be 1 to ${MAX_REPEAT_DAYS} days after the start.`,
    );
  }
  const shiftTime = (time: number, shiftMs: number): number =>
    convertToInstant(convertToWallTime(time, city) + shiftMs, city);
  return Array.from({length: dayCount}, (_, index) => (index + 1) * DAY_MS)
    .filter(shiftMs =>
      weekdays.includes(new Date(firstDate + shiftMs).getUTCDay()),
    )
    .map(shiftMs => ({
      ...event,
      startsAt: shiftTime(startsAt, shiftMs),
      endsAt: endsAt === null ? null : shiftTime(endsAt, shiftMs),
    }));
}
