import {LIMITS, positionStop} from '@nightjar/domain';
import type {UserContext, WriteContext} from '../../context';
import type {StopRow, stops} from '../../db/schema/stops';
import {
  createDuplicateIdError,
  requireCapacity,
  requireFound,
} from '../../errors';
import type {Created, Revision} from '../../http/schemas';
import {
  requireMember,
  requireMemberIds,
  requireRole,
} from '../memberships/authorization';
import {getNight} from '../memberships/queries';
import {publishNightUpdate} from '../memberships/revisions';
import {
  deleteStopRow,
  findStop,
  listStops,
  replaceDrinkOverride,
  updateStopOrder,
  upsertStop,
} from './queries';
import type {NewStop, StopChanges} from './schemas';

export function requireStop(context: UserContext, stopId: string): StopRow {
  const stop = requireFound(findStop(context.db, stopId), 'stopId', stopId);
  requireMember(context, stop.nightId);
  return stop;
}

export function createStop(
  context: WriteContext,
  nightId: string,
  stop: NewStop,
): Created {
  const {db, userId} = context;
  requireMember(context, nightId);
  if (findStop(db, stop.id) !== undefined) {
    throw createDuplicateIdError(stop.id);
  }
  const stopCount = listStops(db, nightId, userId).length;
  requireCapacity('stops per night', stopCount, LIMITS.stopsPerNight);
  return {
    id: stop.id,
    ...saveStop(context, {
      order: stopCount,
      address: '',
      drinks: 0,
      foods: 0,
      ...stop,
      nightId,
      authorId: userId,
    }),
  };
}

export function editStop(
  context: WriteContext,
  stopId: string,
  changes: StopChanges,
): Revision {
  return saveStop(context, {
    ...requireEditableStop(context, stopId),
    ...changes,
  });
}

export function deleteStop(context: WriteContext, stopId: string): Revision {
  const {db, userId} = context;
  const {nightId} = requireEditableStop(context, stopId);
  deleteStopRow(db, stopId);
  listStops(db, nightId, userId).forEach(({id}, order) =>
    updateStopOrder(db, {id, order}),
  );
  return publishNightUpdate(context, nightId);
}

/** Private to the caller, so it emits no event and leaves the night's revision unchanged. */
export function setOwnDrinks(
  context: WriteContext,
  stopId: string,
  drinks: number | null,
): void {
  requireStop(context, stopId);
  replaceDrinkOverride(context.db, stopId, context.userId, drinks);
}

function requireEditableStop(context: WriteContext, stopId: string): StopRow {
  const stop = requireStop(context, stopId);
  requireRole(context, {
    author: stop.authorId,
    host: getNight(context.db, stop.nightId).hostId,
  });
  return stop;
}

function saveStop(
  context: WriteContext,
  stop: typeof stops.$inferInsert,
): Revision {
  const {db, userId} = context;
  const {id, order, nightId} = stop;
  requireMemberIds(db, nightId, 'attendeeIds', stop.attendeeIds ?? []);
  const positions = positionStop<Pick<StopRow, 'id' | 'order'>>(
    listStops(db, nightId, userId),
    {id, order},
  );
  upsertStop(db, stop);
  positions.forEach(position => updateStopOrder(db, position));
  return publishNightUpdate(context, nightId);
}
