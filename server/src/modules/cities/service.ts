import {tzOffset, tzScan} from '@date-fns/tz';
import {CITIES, CITY_IDS} from '@nightjar/domain';
import type {City, OffsetTransition} from './schemas';

const FIRST_YEAR = 2026;
const YEARS_AHEAD = 5;

const citiesByYear = new Map<number, City[]>();

export function listCities(now: number): City[] {
  const year = new Date(now).getUTCFullYear();
  const cities =
    citiesByYear.get(year) ??
    CITY_IDS.map(id => ({
      id,
      ...CITIES[id],
      transitions: listTransitions(CITIES[id].timeZone, year + YEARS_AHEAD),
    }));
  citiesByYear.set(year, cities);
  return cities;
}

function listTransitions(
  timeZone: string,
  lastYear: number,
): OffsetTransition[] {
  const start = new Date(Date.UTC(FIRST_YEAR, 0));
  const end = new Date(Date.UTC(lastYear + 1, 0));
  const changes = [
    {date: start, offset: tzOffset(timeZone, start)},
    ...tzScan(timeZone, {start, end}),
  ];
  return changes.map(({date, offset}) => ({
    at: date.toISOString(),
    offsetMinutes: offset,
  }));
}
