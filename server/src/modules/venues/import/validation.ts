import {
  findCityAt,
  LIMITS,
  VENUE_TYPES,
  type CityId,
  type VenueType,
} from '@nightjar/domain';
import type {VenueRecord} from '../queries';
import {
  hasField,
  normalizeKey,
  readField,
  type SourceRecord,
} from './sourceRecords';

/** Labels for the operator, by reason. */
export const SKIP_REASONS = {
  missing_name: 'No name',
  name_too_long: `Name longer than ${LIMITS.titleLength} characters`,
  address_too_long: `Address longer than ${LIMITS.addressLength} characters`,
  unsupported_type: 'Not a bar, pub, club, café or restaurant',
  missing_coordinates: 'No valid coordinates',
  outside_cities: 'Outside the six cities',
  duplicate: 'Repeats an earlier record of the file',
} as const;
export type SkipReason = keyof typeof SKIP_REASONS;

export const OSM_ATTRIBUTION = '© OpenStreetMap contributors, ODbL 1.0';

const TYPES_BY_CATEGORY = new Map<string, VenueType>([
  ...VENUE_TYPES.map(type => [type, type] as const),
  ['nightclub', 'club'],
  ['biergarten', 'pub'],
]);

const NUMBER_FIRST_CITIES: CityId[] = ['london', 'new-york', 'paris'];

/** OpenStreetMap separates several values with semicolons: `cafe;bar`. */
function readType({properties}: SourceRecord): VenueType | undefined {
  return readField(properties, 'type')
    .split(';')
    .map(category => TYPES_BY_CATEGORY.get(normalizeKey(category)))
    .find(type => type !== undefined);
}

function readAddress({properties}: SourceRecord, city: CityId): string {
  const street = readField(properties, 'street');
  const houseNumber = street && readField(properties, 'houseNumber');
  const streetLine = NUMBER_FIRST_CITIES.includes(city)
    ? `${houseNumber} ${street}`
    : `${street} ${houseNumber}`;
  const address =
    readField(properties, 'address') ||
    `${streetLine}, ${readField(properties, 'postcode')}`;
  return address
    .split(',')
    .map(part => part.trim())
    .filter(part => part !== '')
    .join(', ');
}

function readOsmId({properties}: SourceRecord): string | null {
  const id = readField(properties, 'osmId');
  const osmId = id.includes('/')
    ? id
    : `${readField(properties, 'osmType')}/${id}`;
  return /^(node|way|relation)\/\d+$/.test(osmId) ? osmId : null;
}

export function validateRecord(
  record: SourceRecord,
  source: string,
  fileAttribution: string,
): VenueRecord | SkipReason {
  const {properties, location} = record;
  const name = readField(properties, 'name');
  if (name === '') {
    return 'missing_name';
  }
  if (name.length > LIMITS.titleLength) {
    return 'name_too_long';
  }
  const type = readType(record);
  if (type === undefined) {
    return 'unsupported_type';
  }
  if (location === undefined) {
    return 'missing_coordinates';
  }
  const city = findCityAt(location);
  if (city === undefined) {
    return 'outside_cities';
  }
  const address = readAddress(record, city);
  if (address.length > LIMITS.addressLength) {
    return 'address_too_long';
  }
  const osmId = readOsmId(record);
  const isOsmRecord = hasField([...properties.keys()], 'osmTag') || !!osmId;
  const attribution = fileAttribution || (isOsmRecord ? OSM_ATTRIBUTION : '');
  return {city, name, type, address, ...location, source, attribution, osmId};
}
