import {dayjs} from './dayjs';

export interface BirthDateFields {
  day: string;
  month: string;
  year: string;
}

/** Returns `YYYY-MM-DD`, or null unless the fields name a calendar day between 1900 and `currentDate`. */
export function parseBirthDate(
  {day, month, year}: BirthDateFields,
  currentDate: string,
): string | null {
  const date = `${year.trim()}-${month.trim().padStart(2, '0')}-${day.trim().padStart(2, '0')}`;
  const isCalendarDay = dayjs.utc(date).format('YYYY-MM-DD') === date;
  return isCalendarDay && date >= '1900' && date <= currentDate ? date : null;
}
