import {getDistanceMetres, type Coordinates} from '@nightjar/domain';
import {and, between, eq, sql} from 'drizzle-orm';
import {prepareStatement, type Db} from '../../../db/connection';
import {venues, type VenueRow} from '../../../db/schema/venues';
import {getBoundingBox, getGridCell, getGridCellsAround} from '../grid';
import {getNameKey} from '../names';
import type {VenueRecord} from '../queries';
import type {VenueFields} from '../schemas';
import {areVenuesSimilar} from './similarity';

export const BUNDLED_SOURCE = 'bundled';

/** Covers a node and its building, but not two branches of a chain. */
const SAME_NAME_METRES = 50;
/** `osmium renumber` reuses ids, so an id alone does not identify a venue. */
const SAME_ID_METRES = 500;
/** Bundled coordinates are approximate. */
const BUNDLED_METRES = 250;

const isInBoundingBox = and(
  between(venues.lat, sql.placeholder('south'), sql.placeholder('north')),
  between(venues.lng, sql.placeholder('west'), sql.placeholder('east')),
);

/** Returns a lookup of the venues within `radiusMetres` whose `column` equals a value, nearest first. */
function createLookup(
  column: 'osmId' | 'nameKey' | 'source',
  radiusMetres: number,
): (db: Db, value: string | null, centre: Coordinates) => VenueRow[] {
  const selectRows = prepareStatement(db =>
    db
      .select()
      .from(venues)
      .where(
        and(eq(venues[column], sql.placeholder('value')), isInBoundingBox),
      ),
  );
  return (db, value, centre) =>
    selectRows(db)
      .all({value, ...getBoundingBox(centre, radiusMetres)})
      .filter(row => getDistanceMetres(centre, row) <= radiusMetres)
      .sort(
        (left, right) =>
          getDistanceMetres(centre, left) - getDistanceMetres(centre, right),
      );
}

const findByOsmId = createLookup('osmId', SAME_ID_METRES);
const findByNameKey = createLookup('nameKey', SAME_NAME_METRES);
const findBySource = createLookup('source', BUNDLED_METRES);

/** Stored venues with the record's OpenStreetMap id or name, best first. */
export function findExactMatches(db: Db, record: VenueRecord): VenueRow[] {
  return [
    ...findByOsmId(db, record.osmId, record),
    ...findByNameKey(db, getNameKey(record.name), record),
  ];
}

export function matchesBundledVenue(
  venue: VenueFields,
  bundledVenue: VenueFields,
): boolean {
  return (
    getDistanceMetres(venue, bundledVenue) <= BUNDLED_METRES &&
    areVenuesSimilar(venue, bundledVenue)
  );
}

export function findBundledMatches(db: Db, record: VenueRecord): VenueRow[] {
  return findBySource(db, BUNDLED_SOURCE, record).filter(row =>
    matchesBundledVenue(record, row),
  );
}

/** The records accepted from one file, indexed by name and grid cell. */
export class RecordSet {
  readonly records: VenueRecord[] = [];
  private readonly osmIds = new Set<string | null>();
  private readonly recordsByKey = new Map<string, VenueRecord[]>();

  /** Returns false, and adds nothing, when `record` repeats an earlier one. */
  addRecord(record: VenueRecord): boolean {
    const nameKey = getNameKey(record.name);
    const hasSameId = record.osmId !== null && this.osmIds.has(record.osmId);
    const hasSameName = getGridCellsAround(record, SAME_NAME_METRES)
      .flatMap(cell => this.recordsByKey.get(cell + nameKey) ?? [])
      .some(other => getDistanceMetres(record, other) <= SAME_NAME_METRES);
    if (hasSameId || hasSameName) {
      return false;
    }
    const key = getGridCell(record, SAME_NAME_METRES) + nameKey;
    this.recordsByKey.set(key, [...(this.recordsByKey.get(key) ?? []), record]);
    this.osmIds.add(record.osmId);
    this.records.push(record);
    return true;
  }
}
