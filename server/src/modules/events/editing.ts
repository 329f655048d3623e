import {eq, inArray} from 'drizzle-orm';
import {randomUUID} from 'node:crypto';
import type {TransactionContext} from '../../context';
import {events} from '../../db/schema/events';
import {deletePhoto} from '../photos/storage';
import type {EventValues} from './eventFields';
import {findDuplicateEvent, findEvent, upsertEvent} from './queries';

export interface EventChange {
  id: string;
  values: EventValues;
  photoId: string | null;
  repetitions: EventValues[];
}

/** Saves the event and those of its repetitions that do not exist yet. Returns how many events it saved. */
export function saveEvent(
  context: TransactionContext,
  {id, values, photoId, repetitions}: EventChange,
): number {
  const {db} = context;
  const previousPhotoId = findEvent(db, id)?.photoId;
  upsertEvent(db, {...values, id, photoId});
  const newRepetitions = repetitions.filter(
    repetition => findDuplicateEvent(db, repetition) === undefined,
  );
  for (const repetition of newRepetitions) {
    upsertEvent(db, {...repetition, id: randomUUID(), photoId});
  }
  deleteUnusedPhoto(context, previousPhotoId);
  return 1 + newRepetitions.length;
}

/** Returns how many of the events existed. */
export function deleteEvents(
  context: TransactionContext,
  ids: string[],
): number {
  const deletedRows = context.db
    .delete(events)
    .where(inArray(events.id, ids))
    .returning({photoId: events.photoId})
    .all();
  for (const photoId of new Set(deletedRows.map(row => row.photoId))) {
    deleteUnusedPhoto(context, photoId);
  }
  return deletedRows.length;
}

/** Repeated and duplicated events share one photo. */
function deleteUnusedPhoto(
  context: TransactionContext,
  photoId?: string | null,
): void {
  if (
    photoId &&
    !context.db
      .select({id: events.id})
      .from(events)
      .where(eq(events.photoId, photoId))
      .get()
  ) {
    deletePhoto(context, photoId);
  }
}
