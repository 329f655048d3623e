import {LIMITS} from '@nightjar/domain';
import {decodeHTMLStrict} from 'entities';
import {compile} from 'html-to-text';
import {hash} from 'node:crypto';
import {z} from 'zod';
import {groupBy} from '../../collections';
import {
  EVENT_FIELD_NAMES,
  parseEventFields,
  type EventFields,
  type EventValues,
} from '../events/eventFields';
import {AmbiguousDateError, inferDateOrder} from '../events/parseDates';
import {findCityByName} from '../events/parseLocation';
import {normalizeLine} from '../events/parseText';
import {getNaturalKey} from '../events/queries';
import {convertToInstant} from '../events/wallTime';
import {guessCategory} from './categories';
import type {EventImport, ImportOptions, Source, SourceRecord} from './schemas';

/** A short number is a row number, which the next file reuses for another event. */
const ROW_NUMBER_PATTERN = /^\d{1,4}$/;

export function validateSource(
  {records, table}: Source,
  options: ImportOptions,
): EventImport {
  const dateOrder =
    options.dateOrder ??
    inferDateOrder(
      records.flatMap(({fields}) => [
        fields.startDate || fields.startTime || '',
        fields.endDate || fields.endTime || '',
      ]),
    );
  const recordsByPublisherId = groupBy(records, record => record.publisherId);
  const labelsByNaturalKey = new Map<string, string>();
  const result: EventImport = {
    table,
    events: [],
    rejections: [],
    pastCount: 0,
    hasAmbiguousDates: false,
  };

  function rejectRecord({label, fields}: SourceRecord, reason: string): void {
    const title = normalizeLine(fields.title ?? '').slice(
      0,
      LIMITS.titleLength,
    );
    result.rejections.push({label, title, reason});
  }

  for (const record of records.map(unescapeRecord)) {
    const {values, errors} = parseEventFields(
      applyDefaults(record.fields, options),
      dateOrder,
    );
    if (record.rejectionReason !== undefined || values === undefined) {
      const fieldErrors = Object.values(errors);
      rejectRecord(
        record,
        record.rejectionReason ??
          fieldErrors.map(error => error.message).join(' '),
      );
      result.hasAmbiguousDates ||= fieldErrors.some(
        error => error instanceof AmbiguousDateError,
      );
      continue;
    }
    if (isOverBefore(values, options.from)) {
      result.pastCount++;
      continue;
    }
    const naturalKey = Object.values(getNaturalKey(values)).join();
    const firstLabel = labelsByNaturalKey.get(naturalKey);
    if (firstLabel !== undefined) {
      rejectRecord(
        record,
        `${firstLabel} has the same title, venue and start.`,
      );
      continue;
    }
    labelsByNaturalKey.set(naturalKey, record.label);
    // An id that several records share names a production, not one performance.
    const isIdUnique =
      recordsByPublisherId.get(record.publisherId)?.length === 1;
    const id =
      resolvePublisherId(isIdUnique ? record.publisherId : undefined, values) ??
      deriveId(record.globalId || naturalKey);
    result.events.push({id, ...values});
  }
  return result;
}

const MARKUP_PATTERN = /<\/[a-z]+>|<br\s*\/?>/i;
const convertHtmlToText = compile({
  wordwrap: false,
  selectors: [{selector: 'img', format: 'skip'}],
});

/** Publishers leave HTML in their feeds. A row of an export is already plain text. */
function unescapeRecord(record: SourceRecord): SourceRecord {
  if (z.regexes.guid.test(record.publisherId ?? '')) {
    return record;
  }
  const fields: EventFields = {};
  for (const name of EVENT_FIELD_NAMES) {
    fields[name] = decodeHTMLStrict(record.fields[name] ?? '');
  }
  if (fields.description && MARKUP_PATTERN.test(fields.description)) {
    fields.description = convertHtmlToText(fields.description);
  }
  return {...record, fields};
}

function applyDefaults(
  fields: EventFields,
  options: ImportOptions,
): EventFields {
  const hasCoordinates = Boolean(fields.lat || fields.lng);
  // A city cell can name a borough. The row's own coordinates then prove the city.
  const fallbackCity =
    hasCoordinates || !fields.city ? options.city : fields.city;
  return {
    ...fields,
    city: findCityByName(fields.city ?? '') ?? fallbackCity,
    category: guessCategory(fields.category) ?? options.category,
    venueName: fields.venueName || options.venue,
    lat: hasCoordinates ? fields.lat : options.lat,
    lng: hasCoordinates ? fields.lng : options.lng,
  };
}

function isOverBefore(
  {city, startsAt, endsAt}: EventValues,
  date: string,
): boolean {
  const time = convertToInstant(Date.parse(date), city);
  return endsAt === null ? startsAt < time : endsAt <= time;
}

/** A uuid, as in an export, is the event's id. Any other id is scoped to the venue. */
function resolvePublisherId(
  publisherId: string | undefined,
  {city, venueName}: EventValues,
): string | undefined {
  if (!publisherId || ROW_NUMBER_PATTERN.test(publisherId)) {
    return undefined;
  }
  return z.regexes.guid.test(publisherId)
    ? publisherId.toLowerCase()
    : deriveId([city, venueName, publisherId].join());
}

/** Formats the hash of `key` as a version 8 uuid. */
function deriveId(key: string): string {
  return hash('sha256', key).replace(
    /^(.{8})(.{4})(.{3})(.{3})(.{12}).*/,
    '$1-$2-8$3-8$4-$5',
  );
}
