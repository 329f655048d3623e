import {isDeepStrictEqual} from 'node:util';
import {groupBy, splitIntoBatches} from '../../../collections';
import type {Db} from '../../../db/connection';
import type {VenueRow} from '../../../db/schema/venues';
import {getNameKey} from '../names';
import {insertVenueRow, updateVenueRow, type VenueRecord} from '../queries';
import type {VenueStore} from '../service';
import {findBundledMatches, findExactMatches} from './duplicates';
import {
  readVenueFile,
  type VenueFile,
  type VenueFileContents,
} from './readVenueFile';
import {SKIP_REASONS, type SkipReason} from './validation';

export interface VenueImportReport extends VenueFileContents {
  createdCount: number;
  /** Records that matched a stored venue, whether or not a value changed. */
  updatedCount: number;
  skippedByReason: {reason: SkipReason; label: string; count: number}[];
}

function mergeRecord(db: Db, row: VenueRow, record: VenueRecord): void {
  const merged: VenueRow = {
    ...row,
    ...record,
    address: record.address || row.address,
    attribution: record.attribution || row.attribution,
    osmId: record.osmId ?? row.osmId,
  };
  if (!isDeepStrictEqual(merged, row)) {
    updateVenueRow(db, merged);
  }
}

/** Resolves with the number of records that matched a stored venue. */
async function upsertRecords(
  {db, commitQueue}: VenueStore,
  records: VenueRecord[],
  isDryRun: boolean,
): Promise<number> {
  const matchedIds = new Set<number>();

  function upsertRecord(record: VenueRecord, bundledRows: VenueRow[]): void {
    const match = [...findExactMatches(db, record), ...bundledRows].find(
      row => !matchedIds.has(row.id),
    );
    if (match !== undefined) {
      matchedIds.add(match.id);
    }
    if (isDryRun) {
      return;
    }
    if (match === undefined) {
      insertVenueRow(db, record);
    } else {
      mergeRecord(db, match, record);
    }
  }

  // Similar names go last, so that "Hawk Deli" cannot replace a bundled "Hawk" that the file also lists.
  const deferredRecords: VenueRecord[] = [];
  for (const batch of splitIntoBatches(records)) {
    await commitQueue.enqueueWrite(() => {
      for (const record of batch) {
        const similarRows = findBundledMatches(db, record);
        const sameNameRows = similarRows.filter(
          row => row.nameKey === getNameKey(record.name),
        );
        if (similarRows.length > 0 && sameNameRows.length === 0) {
          deferredRecords.push(record);
        } else {
          upsertRecord(record, sameNameRows);
        }
      }
    });
  }
  for (const batch of splitIntoBatches(deferredRecords)) {
    await commitQueue.enqueueWrite(() => {
      for (const record of batch) {
        upsertRecord(record, findBundledMatches(db, record));
      }
    });
  }
  return matchedIds.size;
}

/**
 * Imports GeoJSON, Overpass JSON or CSV. A dry run gives the same report and
 * stores nothing. An unreadable or oversized file rejects with an `ApiError`.
 */
export async function importVenues(
  store: VenueStore,
  file: VenueFile,
  {isDryRun = false}: {isDryRun?: boolean} = {},
): Promise<VenueImportReport> {
  const {accepted, skipped} = await readVenueFile(file);
  const updatedCount = await upsertRecords(store, accepted, isDryRun);
  return {
    accepted,
    skipped,
    createdCount: accepted.length - updatedCount,
    updatedCount,
    skippedByReason: countSkippedByReason(skipped),
  };
}

export function countSkippedByReason(
  skipped: VenueFileContents['skipped'],
): VenueImportReport['skippedByReason'] {
  return [...groupBy(skipped, record => record.reason)].map(
    ([reason, records]) => ({
      reason,
      label: SKIP_REASONS[reason],
      count: records.length,
    }),
  );
}
