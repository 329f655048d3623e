import {DAY_MS, type CityId} from '@nightjar/domain';
import {FieldError} from './fieldError';
import {parseDateTime, type DateOrder, type DateTimeParts} from './parseDates';
import {convertToInstant} from './wallTime';

type DatedParts = DateTimeParts & {date: number};

/** The date field's date wins, because some exports fill time fields with the date of the export. */
function combineFields(
  dateText: string,
  timeText: string,
  dateOrder?: DateOrder,
): DateTimeParts {
  const dateParts = parseDateTime(dateText, dateOrder);
  const timeParts = parseDateTime(
    timeText.replace(/^all[ -]day$/i, ''),
    dateOrder,
  );
  return {
    ...(timeParts.timeOfDay === undefined ? dateParts : timeParts),
    date: dateParts.date ?? timeParts.date,
  };
}

export function resolveInstant(
  {date, timeOfDay = 0, utcOffsetMs}: DatedParts,
  city: CityId,
): number {
  return utcOffsetMs === undefined
    ? convertToInstant(date + timeOfDay, city)
    : date + timeOfDay - utcOffsetMs;
}

export function parseStart(
  dateText: string,
  timeText: string,
  dateOrder?: DateOrder,
): DatedParts {
  const {date, ...time} = combineFields(dateText, timeText, dateOrder);
  if (date === undefined) {
    throw new FieldError('The start date is missing.');
  }
  return {date, ...time};
}

/** An end date without a time includes that day. An end time before the start time is on the next day. */
export function parseEnd(
  dateText: string,
  timeText: string,
  {
    start,
    city,
    dateOrder,
  }: {start: DatedParts; city: CityId; dateOrder?: DateOrder},
): number | null {
  const end = combineFields(dateText, timeText, dateOrder);
  const date = end.date ?? start.date;
  const isSameDate = date === start.date;
  const isDateOnly = end.timeOfDay === undefined;
  if (isDateOnly && isSameDate && start.timeOfDay !== undefined) {
    return null;
  }
  const utcOffsetMs =
    end.utcOffsetMs ?? (end.date === undefined ? start.utcOffsetMs : undefined);
  const startsAt = resolveInstant(start, city);
  const statedEnd = resolveInstant({...end, date, utcOffsetMs}, city);
  const isOvernight =
    isSameDate &&
    statedEnd < startsAt &&
    (end.date === undefined || timeText !== '');
  const endsAt =
    isDateOnly || isOvernight
      ? resolveInstant({...end, date: date + DAY_MS, utcOffsetMs}, city)
      : statedEnd;
  if (endsAt < startsAt || (isDateOnly && date < start.date)) {
    throw new FieldError('The end is before the start.');
  }
  return endsAt === startsAt ? null : endsAt;
}
