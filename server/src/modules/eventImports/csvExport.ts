import {CITIES, DAY_MS, type CityId} from '@nightjar/domain';
import {setImmediate} from 'node:timers/promises';
import Papa from 'papaparse';
import {splitIntoBatches} from '../../collections';
import type {Db} from '../../db/connection';
import {formatInstant} from '../../time';
import {formatAmount} from '../events/parsePrice';
import {findEvent, listEventIds, type EventFilter} from '../events/queries';
import {
  convertToInstant,
  formatLocalDate,
  formatLocalTime,
} from '../events/wallTime';
import type {ImportedEvent, Rejection} from './schemas';

const HEADERS = [
  'title',
  'category',
  'city',
  'startsAt',
  'endsAt',
  'venueName',
  'address',
  'lat',
  'lng',
  'priceFrom',
  'currency',
  'ticketUrl',
  'description',
  'id',
] as const;

/** Makes Excel read the file as UTF-8. */
const BYTE_ORDER_MARK = '\uFEFF';

/** Includes leading apostrophes, so that removing one always restores the original text. */
const FORMULA_PATTERN = /^'*[=+\-@\t\r]/;

export function unescapeFormula(cell: string): string {
  return cell.startsWith("'") && FORMULA_PATTERN.test(cell)
    ? cell.slice(1)
    : cell;
}

export async function* streamEventCsv(
  db: Db,
  filter: EventFilter,
  now: number,
): AsyncGenerator<string> {
  yield BYTE_ORDER_MARK + formatRows([HEADERS]);
  for (const ids of splitIntoBatches(listEventIds(db, filter, now))) {
    yield formatRows(ids.flatMap(id => findEvent(db, id) ?? []).map(listCells));
    await setImmediate();
  }
}

export async function* streamRejectionCsv(
  batches: AsyncIterable<Rejection[]>,
): AsyncGenerator<string> {
  yield BYTE_ORDER_MARK + formatRows([['record', 'title', 'reason']]);
  for await (const batch of batches) {
    yield formatRows(
      batch.map(({label, title, reason}) => [label, title, reason]),
    );
  }
}

/** The header and two example rows, a week after `now`. */
export function buildTemplateCsv(now: number): string {
  const date = formatLocalDate(now + 7 * DAY_MS, 'london');
  const {lat, lng} = CITIES.london.centre;
  const venueCells = ['Example Hall', '1 Example Street', lat, lng];
  return (
    BYTE_ORDER_MARK +
    formatRows([
      HEADERS.filter(header => header !== 'id'),
      [
        'Example concert',
        'concert',
        'london',
        `${date} 20:00`,
        `${date} 22:30`,
        ...venueCells,
        '12.50',
        'GBP',
        'https://example.com/tickets',
        'Times are local to the city.',
      ],
      [
        'Example open mic',
        'comedy',
        'london',
        `${date} 21:15`,
        '',
        ...venueCells,
        'Free',
        'GBP',
        '',
        'The end, price and link are optional.',
      ],
    ])
  );
}

function formatRows(rows: (readonly (string | number)[])[]): string {
  return `${Papa.unparse(rows, {escapeFormulae: FORMULA_PATTERN})}\r\n`;
}

function listCells(event: ImportedEvent): (string | number)[] {
  const {city, startsAt, endsAt, priceFrom, currency} = event;
  const cells = {
    ...event,
    startsAt: formatTimeCell(startsAt, city),
    endsAt: endsAt === null ? '' : formatTimeCell(endsAt, city),
    priceFrom: priceFrom === null ? '' : formatAmount(priceFrom, currency),
  };
  return HEADERS.map(header => cells[header]);
}

/** Writes local time, unless that would be read as another instant, as in the hour that a clock change repeats. */
function formatTimeCell(time: number, city: CityId): string {
  const localText = `${formatLocalDate(time, city)} ${formatLocalTime(time, city)}`;
  return convertToInstant(Date.parse(`${localText}Z`), city) === time
    ? localText
    : formatInstant(time);
}
