import {DAY_MS, MINUTE_MS} from '@nightjar/domain';
import {normalizeSearchText} from '../../searchText';
import {FieldError, quoteValue} from './fieldError';

export const DATE_ORDERS = ['day-first', 'month-first'] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

export class AmbiguousDateError extends FieldError {}

export interface DateTimeParts {
  /** The wall time of midnight. */
  date?: number;
  /** Milliseconds after midnight. */
  timeOfDay?: number;
  utcOffsetMs?: number;
}

const TIME_PATTERN =
  /(?:^|(?<=\d)T|\s)(?:at )?(?<hour>\d{1,2})(?=[:.]\d\d|h| ?[ap]\.?m| uhr)(?:[:.h](?<minute>\d\d)?)?(?::(?<second>\d\d)(?:\.\d+)?)? ?(?:(?<meridiem>[ap])\.?m\.?|uhr)? ?(?<zone>Z|UTC|GMT|[+-](?:0\d|1[0-4])(?::?[0-5]\d)?)?$/i;
const YEAR_FIRST_PATTERN = /^(\d{4})[-/.] ?(\d\d?)[-/.] ?(\d\d?)\.?$/;
const YEAR_LAST_PATTERN =
  /^(?:\p{L}+\.?,? )?(\d\d?)[-/.] ?(\d\d?)[-/.] ?(\d{4}|\d\d)$/u;
const SERIAL_NUMBER_PATTERN = /^[4-6]\d{4}([.,]\d+)?$/;
const SPREADSHEET_EPOCH = Date.UTC(1899, 11, 30);
const MONTH_NAME_LOCALES = ['en-GB', 'en-US', 'fr', 'de', 'it', 'hu'];

const MONTHS_BY_NAME = new Map<string, number>();
for (const locale of MONTH_NAME_LOCALES) {
  for (const style of ['long', 'short'] as const) {
    const formatter = new Intl.DateTimeFormat(locale, {month: style});
    for (let month = 1; month <= 12; month++) {
      MONTHS_BY_NAME.set(
        normalizeSearchText(formatter.format(new Date(2000, month - 1, 15))),
        month,
      );
    }
  }
}

/** Parses a date, a time of day or both. Empty text has neither. */
export function parseDateTime(
  text: string,
  dateOrder?: DateOrder,
): DateTimeParts {
  if (SERIAL_NUMBER_PATTERN.test(text)) {
    return parseSerialNumber(text);
  }
  const {dateText, timeGroups} = splitDateTime(text);
  return {
    date: dateText === '' ? undefined : parseDate(dateText, dateOrder),
    timeOfDay: timeGroups && parseTimeOfDay(text, timeGroups),
    utcOffsetMs: timeGroups?.zone
      ? parseUtcOffset(text, timeGroups.zone)
      : undefined,
  };
}

/** Returns the order that the unambiguous dates prove, unless they prove neither or both. */
export function inferDateOrder(texts: string[]): DateOrder | undefined {
  const orders = new Set<DateOrder>();
  for (const text of new Set(texts)) {
    const [, first, second] =
      splitDateTime(text).dateText.match(YEAR_LAST_PATTERN) ?? [];
    const order = getOnlyValidOrder(Number(first), Number(second));
    if (order !== undefined) {
      orders.add(order);
    }
  }
  return orders.size === 1 ? [...orders][0] : undefined;
}

/** A spreadsheet writes a date cell that has lost its format as a count of days. */
function parseSerialNumber(text: string): DateTimeParts {
  const dayCount = Number(text.replace(',', '.'));
  const minuteOfDay = Math.round(((dayCount % 1) * DAY_MS) / MINUTE_MS);
  return {
    date: SPREADSHEET_EPOCH + Math.floor(dayCount) * DAY_MS,
    timeOfDay: minuteOfDay === 0 ? undefined : minuteOfDay * MINUTE_MS,
  };
}

function splitDateTime(text: string): {
  dateText: string;
  timeGroups?: Record<string, string>;
} {
  const plainText = text.normalize('NFKC').trim();
  const match = plainText.match(TIME_PATTERN);
  return {
    dateText: plainText.slice(0, match?.index).trim().replace(/,$/, ''),
    timeGroups: match?.groups,
  };
}

function getOnlyValidOrder(
  first: number,
  second: number,
): DateOrder | undefined {
  if (first > 12 && second <= 12) {
    return 'day-first';
  }
  return second > 12 && first <= 12 ? 'month-first' : undefined;
}

function parseDate(text: string, dateOrder?: DateOrder): number {
  const [year, month, day] =
    text.match(YEAR_FIRST_PATTERN)?.slice(1).map(Number) ??
    parseYearLastDate(text, dateOrder) ??
    parseMonthNameDate(text);
  if (year === undefined || month === undefined || day === undefined) {
    throw new FieldError(
      `${quoteValue(text)} is not a full date or a time. Write it like 2027-03-19 20:00.`,
    );
  }
  const date = new Date(Date.UTC(year, month - 1, day));
  if (year < 1970 || year >= 2100 || date.getUTCMonth() !== month - 1) {
    throw new FieldError(
      `${quoteValue(text)} is not a date between 1970 and 2099.`,
    );
  }
  return date.getTime();
}

function parseYearLastDate(
  text: string,
  dateOrder?: DateOrder,
): number[] | undefined {
  const match = text.match(YEAR_LAST_PATTERN);
  if (match === null) {
    return undefined;
  }
  const [first = 0, second = 0, year = 0] = match.slice(1).map(Number);
  const order = dateOrder ?? getOnlyValidOrder(first, second);
  if (order === undefined && first !== second && first <= 12) {
    throw new AmbiguousDateError(
      `${quoteValue(text)} is ambiguous: the day or the month could come first. Choose the date order.`,
    );
  }
  const fullYear = year < 100 ? 2000 + year : year;
  return order === 'month-first'
    ? [fullYear, first, second]
    : [fullYear, second, first];
}

function parseMonthNameDate(text: string): (number | undefined)[] {
  const words = normalizeSearchText(text).split(' ');
  // The last name wins, because "mar" is also Tuesday in French and Italian.
  const month = words.map(word => MONTHS_BY_NAME.get(word)).findLast(Boolean);
  const [first, second, ...otherNumbers] = (text.match(/\d+/g) ?? []).map(
    Number,
  );
  if (
    first === undefined ||
    second === undefined ||
    otherNumbers.length > 0 ||
    !/\d\.?$/.test(text)
  ) {
    return [];
  }
  if (/^\d\d?-\p{L}+-\d\d$/u.test(text)) {
    return [2000 + second, month, first];
  }
  const year = Math.max(first, second);
  const day = Math.min(first, second);
  return year >= 1000 && day <= 31 ? [year, month, day] : [];
}

function parseTimeOfDay(text: string, groups: Record<string, string>): number {
  const {meridiem} = groups;
  const [hour = 0, minute = 0, second = 0] = [
    groups.hour,
    groups.minute,
    groups.second,
  ].map(digits => Number(digits ?? 0));
  if (hour > (meridiem ? 12 : 24) || minute > 59 || second > 59) {
    throw new FieldError(`${quoteValue(text)} is not a time of day.`);
  }
  const hourOfDay = meridiem
    ? (hour % 12) + (/p/i.test(meridiem) ? 12 : 0)
    : hour;
  return (hourOfDay * 60 + minute) * MINUTE_MS + second * 1000;
}

function parseUtcOffset(text: string, zone: string): number {
  if (zone.startsWith('-') && !/\dT\d|:\d\d:\d\d/.test(text)) {
    throw new FieldError(
      `${quoteValue(text)} looks like a range. Put the end in its own column.`,
    );
  }
  const [, sign, hours = 0, minutes = 0] =
    zone.match(/([+-])(\d\d):?(\d\d)?/) ?? [];
  return (
    (sign === '-' ? -1 : 1) * (Number(hours) * 60 + Number(minutes)) * MINUTE_MS
  );
}
