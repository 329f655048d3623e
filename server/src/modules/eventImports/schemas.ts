import {EVENT_CATEGORIES} from '@nightjar/domain';
import {z} from 'zod';
import {cityIdSchema} from '../../http/schemas';
import {
  EVENT_FIELD_NAMES,
  type EventFields,
  type EventValues,
} from '../events/eventFields';
import {DATE_ORDERS} from '../events/parseDates';

/** `coordinates` is a column that holds both latitude and longitude. */
export const COLUMN_FIELDS = [
  ...EVENT_FIELD_NAMES,
  'coordinates',
  'id',
] as const;
export type ColumnField = (typeof COLUMN_FIELDS)[number];

export const importOptionsSchema = z.object({
  city: cityIdSchema,
  from: z.iso.date(),
  category: z.enum(EVENT_CATEGORIES).optional(),
  venue: z.string().optional(),
  lat: z.string().optional(),
  lng: z.string().optional(),
  dateOrder: z.enum(DATE_ORDERS).optional(),
  /** Column indexes that replace the guessed ones; -1 leaves the field unmapped. */
  columns: z
    .partialRecord(z.enum(COLUMN_FIELDS), z.coerce.number().int())
    .optional(),
});

export type ImportOptions = z.infer<typeof importOptionsSchema>;
export type ColumnMapping = Partial<Record<ColumnField, number>>;

/** One event as a file states it, before defaults and validation. */
export interface SourceRecord {
  /** Locates the record for the operator, as in `Row 7`. */
  label: string;
  fields: EventFields;
  /** Unique across publishers, as an iCalendar UID is. */
  globalId?: string;
  /** Unique only within the publisher's listings. */
  publisherId?: string;
  rejectionReason?: string;
}

export interface Source {
  records: SourceRecord[];
  table?: {headers: string[]; mapping: ColumnMapping};
}

export interface Rejection {
  label: string;
  title: string;
  reason: string;
}

export type ImportedEvent = EventValues & {id: string};

export interface EventImport extends Pick<Source, 'table'> {
  events: ImportedEvent[];
  rejections: Rejection[];
  /** Valid events that were over before `from`. */
  pastCount: number;
  hasAmbiguousDates: boolean;
}
