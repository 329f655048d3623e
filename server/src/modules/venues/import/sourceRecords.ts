import type {Coordinates} from '@nightjar/domain';
import {parseDegrees} from '../../../files/degrees';
import {normalizeSearchText} from '../../../searchText';

/** Normalized property and column names per field, in order of preference. */
const FIELD_ALIASES = {
  name: ['name', 'venuename', 'venue', 'title', 'nameen'],
  type: ['amenity', 'category', 'venuetype', 'type'],
  lat: ['lat', 'latitude', 'y'],
  lng: ['lng', 'lon', 'long', 'longitude', 'x'],
  address: ['addrfull', 'address'],
  street: ['addrstreet', 'street', 'addrplace'],
  houseNumber: ['addrhousenumber', 'housenumber'],
  postcode: ['addrpostcode', 'postcode', 'zip'],
  osmId: ['@id', 'osmid', 'id'],
  osmType: ['@type', 'osmtype'],
  /** Any of these keys marks a record as OpenStreetMap data. */
  osmTag: ['amenity', 'openinghours', 'osmid'],
};

export type Field = keyof typeof FIELD_ALIASES;

/** A feature, element or row of a file, before validation. */
export interface SourceRecord {
  /** Keyed by `normalizeKey`. */
  properties: Map<string, unknown>;
  location: Coordinates | undefined;
}

export interface SourceFile {
  copyright?: string;
  /** Each entry converts one record, so that the work can be done in batches. */
  recordReaders: (() => SourceRecord)[];
}

/** Keeps the `@` of OpenStreetMap metadata, since `@type` is not `type`. */
export function normalizeKey(key: string): string {
  return key === '@id' || key === '@type'
    ? key
    : normalizeSearchText(key).replaceAll(' ', '');
}

export function hasField(keys: string[], field: Field): boolean {
  return FIELD_ALIASES[field].some(alias => keys.includes(alias));
}

/** The first value of `field` that is not blank, or an empty string. */
export function readField(
  properties: SourceRecord['properties'],
  field: Field,
): string {
  const values = FIELD_ALIASES[field]
    .map(alias => properties.get(alias))
    .filter(value => typeof value === 'string' || typeof value === 'number')
    .map(value =>
      String(value)
        .normalize()
        .replace(/[\s\p{Cc}]+/gu, ' ')
        .trim(),
    );
  return values.find(value => value !== '') ?? '';
}

/** A record whose coordinates are among its properties. */
export function createFlatRecord(
  properties: SourceRecord['properties'],
): SourceRecord {
  const lat = parseDegrees(readField(properties, 'lat'));
  const lng = parseDegrees(readField(properties, 'lng'));
  const hasLocation = Number.isFinite(lat) && Number.isFinite(lng);
  return {properties, location: hasLocation ? {lat, lng} : undefined};
}
