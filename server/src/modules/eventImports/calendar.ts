import {tzOffset} from '@date-fns/tz';
import {CITIES, DAY_MS} from '@nightjar/domain';
import ical, {
  type DateWithTimeZone,
  type ParameterValue,
  type VEvent,
} from 'node-ical';
import {z} from 'zod';
import {
  createFileError,
  requireImportRecordCount,
} from '../../files/importFiles';
import {dayjs} from '../../time';
import type {EventFields} from '../events/eventFields';
import {convertToInstant} from '../events/wallTime';
import type {ImportOptions, Source, SourceRecord} from './schemas';

const EXPANSION_DAYS = 180;
const FLOATING_TIME_PATTERN =
  /^(DTSTART|DTEND|EXDATE|RECURRENCE-ID)(?:;VALUE=DATE-TIME)?:(?=\d{8}T\d{6}(?!Z))/gm;

/** A UID such as `7` is not unique across publishers, whatever RFC 5545 requires. */
const GLOBAL_UID_PATTERN = /@|.{16}/;

const geoSchema = z.object({lat: z.number(), lon: z.number()});

interface Occurrence {
  event: VEvent;
  start: DateWithTimeZone;
  end?: Date;
}

export function readCalendar(
  text: string,
  {city, from}: ImportOptions,
): Source {
  const range = {
    from: new Date(convertToInstant(Date.parse(from), city)),
    to: new Date(
      convertToInstant(Date.parse(from) + EXPANSION_DAYS * DAY_MS, city) - 1,
    ),
  };
  let recordCount = 0;
  const records = parseEvents(text, CITIES[city].timeZone).flatMap(
    (event, index) => {
      const eventRecords = readEvent(event, `Event ${index + 1}`, range);
      recordCount += eventRecords.length;
      requireImportRecordCount(recordCount);
      return eventRecords;
    },
  );
  return {records};
}

function parseEvents(text: string, timeZone: string): VEvent[] {
  if (!/END:VCALENDAR\s*$/i.test(text)) {
    throw createFileError(
      'The calendar is incomplete: it does not end with END:VCALENDAR',
    );
  }
  // Without a TZID, node-ical reads a floating time in the zone of the process.
  const calendarText = text
    .replace(/\r+\n?/g, '\n')
    .replace(/\n[ \t]/g, '')
    .split('\n')
    .map(line => line.trimEnd())
    .join('\n')
    .replace(FLOATING_TIME_PATTERN, `$1;TZID=${timeZone}:`);
  try {
    return Object.values(ical.sync.parseICS(calendarText)).filter(
      component => component?.type === 'VEVENT',
    );
  } catch (error) {
    throw createFileError(`The calendar is malformed. ${String(error)}`);
  }
}

function readEvent(
  event: VEvent,
  label: string,
  range: {from: Date; to: Date},
): SourceRecord[] {
  const rejectEvent = (rejectionReason: string): SourceRecord[] => [
    {label, fields: readDetails(event), rejectionReason},
  ];
  if (!(event.start instanceof Date) || !(event.end instanceof Date)) {
    return rejectEvent('DTSTART or DTEND is missing or malformed.');
  }
  if (
    event.datetype !== 'date' &&
    Number.isNaN(tzOffset(event.start.tz ?? '', event.start))
  ) {
    return rejectEvent('The time zone (TZID) is unknown.');
  }
  if ('rdate' in event) {
    return rejectEvent(
      'Dates listed with RDATE are not supported. Use RRULE or separate events.',
    );
  }
  try {
    const occurrences: Occurrence[] = event.rrule
      ? ical.expandRecurringEvent(event, {...range, expandOngoing: true})
      : listSingleOccurrences(event);
    const idField = GLOBAL_UID_PATTERN.test(event.uid)
      ? 'globalId'
      : 'publisherId';
    const isSeries =
      event.rrule !== undefined || event.recurrenceid !== undefined;
    return occurrences.map(occurrence => ({
      label,
      fields: {...readDetails(occurrence.event), ...readSchedule(occurrence)},
      [idField]:
        event.uid &&
        (isSeries ? `${event.uid} ${getRecurrenceId(occurrence)}` : event.uid),
      rejectionReason:
        occurrence.event.status === 'CANCELLED'
          ? 'The calendar marks it as cancelled.'
          : undefined,
    }));
  } catch (error) {
    return rejectEvent(`The RRULE cannot be expanded. ${String(error)}`);
  }
}

/** A feed can hold several occurrences of a series without the event that has its RRULE. */
function listSingleOccurrences(event: VEvent): Occurrence[] {
  const overrides = new Set(Object.values(event.recurrences ?? {}) as VEvent[]);
  return (event.recurrenceid ? [...overrides] : [event]).map(single => ({
    event: single,
    start: single.start,
    end: single.end,
  }));
}

/** The occurrence's original start, which stays the same when it is moved. */
function getRecurrenceId({event, start}: Occurrence): string {
  const originalStart = event.recurrenceid ?? start;
  return event.datetype === 'date'
    ? originalStart.toDateString()
    : originalStart.toISOString();
}

function readSchedule({event, start, end}: Occurrence): EventFields {
  if (event.datetype !== 'date') {
    return {startDate: start.toISOString(), endDate: end?.toISOString()};
  }
  // node-ical returns an all-day date as midnight in the zone of the process. DTEND is exclusive.
  const extraDayCount = Math.max(
    Math.round(dayjs(end).diff(start) / DAY_MS) - 1,
    0,
  );
  return {
    startDate: dayjs(start).format('YYYY-MM-DD'),
    endDate: dayjs(start).add(extraDayCount, 'day').format('YYYY-MM-DD'),
  };
}

function readDetails(event: VEvent): EventFields {
  const [venueName, ...addressParts] = readText(event.location).split(/[,\n]/);
  const geo = geoSchema.safeParse(event.geo).data;
  return {
    title: readText(event.summary),
    description: readText(event.description),
    category: event.categories?.join(),
    venueName,
    address: addressParts.join(', '),
    lat: geo?.lat.toString(),
    lng: geo?.lon.toString(),
    ticketUrl: readText(event.url),
  };
}

function readText(value: ParameterValue = ''): string {
  return String(typeof value === 'object' ? (value.val ?? '') : value);
}
