import {setTimeout} from 'node:timers/promises';
import type {Dependencies} from '../../context';
import type {Db} from '../../db/connection';
import type {EventValues} from '../events/eventFields';
import {findDuplicateEvent, findEvent, upsertEvent} from '../events/queries';
import type {ImportedEvent} from './schemas';

export type ImportCounts = Record<'created' | 'updated' | 'unchanged', number>;

/** Each batch is one transaction, so an interrupted import is completed by running it again. */
export async function upsertEventBatches(
  {db, commitQueue}: Pick<Dependencies, 'db' | 'commitQueue'>,
  batches: Iterable<ImportedEvent[]> | AsyncIterable<ImportedEvent[]>,
): Promise<ImportCounts> {
  const counts = {created: 0, updated: 0, unchanged: 0};
  for await (const batch of batches) {
    const startTime = performance.now();
    const outcomes = await commitQueue.enqueueWrite(() =>
      batch.map(event => upsertImportedEvent(db, event)),
    );
    outcomes.forEach(outcome => counts[outcome]++);
    // Leaves the event loop and the write lock to users for half of the time.
    await setTimeout(performance.now() - startTime);
  }
  return counts;
}

function upsertImportedEvent(
  db: Db,
  {id, ...values}: ImportedEvent,
): keyof ImportCounts {
  const existingEvent = findDuplicateEvent(db, values) ?? findEvent(db, id);
  if (existingEvent === undefined) {
    upsertEvent(db, {...values, id, photoId: null});
    return 'created';
  }
  const columnNames = Object.keys(values) as (keyof EventValues)[];
  if (columnNames.every(name => existingEvent[name] === values[name])) {
    return 'unchanged';
  }
  upsertEvent(db, {...existingEvent, ...values});
  return 'updated';
}
