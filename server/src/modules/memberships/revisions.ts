import {eq, sql} from 'drizzle-orm';
import {z} from 'zod';
import type {TransactionContext} from '../../context';
import {prepareStatement, type Db} from '../../db/connection';
import {nights} from '../../db/schema/nights';
import type {Revision} from '../../http/schemas';

export const nightRevisionSchema = z.object({
  nightId: z.string(),
  revision: z.int(),
});

export const nightUpdateEvent = {
  name: 'night:update',
  payload: nightRevisionSchema,
};

const updateRevision = prepareStatement(db =>
  db
    .update(nights)
    .set({revision: sql`${nights.revision} + 1`})
    .where(eq(nights.id, sql.placeholder('nightId')))
    .returning({revision: nights.revision}),
);

/** For a write that emits its own socket event. */
export function incrementRevision(db: Db, nightId: string): number {
  return updateRevision(db).get({nightId}).revision;
}

/** Increments the night's revision and tells its members to refetch. */
export function publishNightUpdate(
  {db, realtime, afterCommit}: TransactionContext,
  nightId: string,
): Revision {
  const revision = incrementRevision(db, nightId);
  afterCommit(() =>
    realtime.emitToNight(nightId, nightUpdateEvent, {nightId, revision}),
  );
  return {revision};
}
