import {parseArgs} from 'node:util';
import {splitIntoBatches} from '../collections';
import {readDataDirectory} from '../config';
import {createCommitQueue} from '../db/commitQueue';
import {openDatabase} from '../db/connection';
import {parseInput} from '../errors';
import {readEventFile} from '../modules/eventImports/readEventFile';
import {
  importOptionsSchema,
  type ImportedEvent,
  type ImportOptions,
} from '../modules/eventImports/schemas';
import {upsertEventBatches} from '../modules/eventImports/upsert';
import type {CityEvent} from '../modules/events/schemas';
import {formatLocalDate} from '../modules/events/wallTime';
import {formatInstant, formatNullableInstant} from '../time';
import {resolveArgumentPath} from './arguments';

const USAGE = `Usage: npm run import:events -- FILE --city CITY [--from YYYY-MM-DD] [--dry-run]
  [--category CATEGORY] [--venue NAME] [--lat DEGREES --lng DEGREES]
  [--date-order day-first|month-first]`;

function parseArguments(): {
  filePath: string;
  isDryRun: boolean;
  options: ImportOptions;
} {
  const {values, positionals} = parseArgs({
    // parseArgs reads the value in `--lng -73.98` as an option unless a space precedes it.
    args: process.argv
      .slice(2)
      .map(argument => argument.replace(/^-[\d.]/, ' $&')),
    allowPositionals: true,
    options: {
      city: {type: 'string'},
      from: {type: 'string'},
      category: {type: 'string'},
      venue: {type: 'string'},
      lat: {type: 'string'},
      lng: {type: 'string'},
      'date-order': {type: 'string'},
      'dry-run': {type: 'boolean', default: false},
    },
  });
  const [file] = positionals;
  if (file === undefined || positionals.length > 1) {
    throw new Error(USAGE);
  }
  const options = parseInput(importOptionsSchema.partial({from: true}), {
    ...values,
    dateOrder: values['date-order'],
  });
  return {
    filePath: resolveArgumentPath(file),
    isDryRun: values['dry-run'],
    options: {
      ...options,
      from: options.from ?? formatLocalDate(Date.now(), options.city),
    },
  };
}

function printEvents(events: ImportedEvent[]): void {
  const apiEvents: Omit<CityEvent, 'listedUntil'>[] = events.map(event => ({
    ...event,
    startsAt: formatInstant(event.startsAt),
    endsAt: formatNullableInstant(event.endsAt),
    imageUrl: null,
  }));
  console.log(JSON.stringify(apiEvents, null, 2));
}

async function storeEvents(events: ImportedEvent[]): Promise<void> {
  const db = openDatabase(readDataDirectory(process.env));
  const counts = await upsertEventBatches(
    {db, commitQueue: createCommitQueue(db)},
    splitIntoBatches(events),
  );
  db.$client.close();
  console.log(
    `${counts.created} created, ${counts.updated} updated, ${counts.unchanged} unchanged`,
  );
}

async function main(): Promise<void> {
  const {filePath, isDryRun, options} = parseArguments();
  const {events, rejections, pastCount, hasAmbiguousDates} =
    await readEventFile(filePath, options);
  for (const {label, title, reason} of rejections) {
    console.error(`${label}${title && ` (${title})`}: ${reason}`);
  }
  if (hasAmbiguousDates) {
    throw new Error(
      'Nothing was imported. Pass --date-order day-first or --date-order month-first.',
    );
  }
  console.error(
    `${events.length} accepted, ${rejections.length} rejected, ${pastCount} over before ${options.from}`,
  );
  if (isDryRun) {
    printEvents(events);
  } else {
    await storeEvents(events);
  }
  if (events.length === 0 && pastCount === 0) {
    throw new Error('The file has no event to import.');
  }
}

main().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
