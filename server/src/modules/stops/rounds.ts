import {LIMITS} from '@nightjar/domain';
import type {WriteContext} from '../../context';
import type {RoundRow} from '../../db/schema/stops';
import {
  createDuplicateIdError,
  requireCapacity,
  requireFound,
} from '../../errors';
import type {Created, Revision} from '../../http/schemas';
import {requireMemberIds, requireRole} from '../memberships/authorization';
import {getNight} from '../memberships/queries';
import {publishNightUpdate} from '../memberships/revisions';
import {deleteRoundRow, findRound, listRounds, upsertRound} from './queries';
import type {NewRound, RoundChanges} from './schemas';
import {requireStop} from './service';

export function createRound(
  context: WriteContext,
  stopId: string,
  round: NewRound,
): Created {
  const {db, userId} = context;
  const {nightId} = requireStop(context, stopId);
  if (findRound(db, round.id) !== undefined) {
    throw createDuplicateIdError(round.id);
  }
  requireCapacity(
    'rounds per night',
    listRounds(db, nightId).length,
    LIMITS.roundsPerNight,
  );
  return {
    id: round.id,
    ...saveRound(context, nightId, {...round, stopId, authorId: userId}),
  };
}

export function editRound(
  context: WriteContext,
  roundId: string,
  changes: RoundChanges,
): Revision {
  const {round, nightId} = requireEditableRound(context, roundId);
  return saveRound(context, nightId, {...round, ...changes});
}

export function deleteRound(context: WriteContext, roundId: string): Revision {
  const {nightId} = requireEditableRound(context, roundId);
  deleteRoundRow(context.db, roundId);
  return publishNightUpdate(context, nightId);
}

function requireEditableRound(
  context: WriteContext,
  roundId: string,
): {round: RoundRow; nightId: string} {
  const round = requireFound(
    findRound(context.db, roundId),
    'roundId',
    roundId,
  );
  const {nightId} = requireStop(context, round.stopId);
  requireRole(context, {
    author: round.authorId,
    buyer: round.buyerId,
    host: getNight(context.db, nightId).hostId,
  });
  return {round, nightId};
}

function saveRound(
  context: WriteContext,
  nightId: string,
  round: RoundRow,
): Revision {
  requireMemberIds(context.db, nightId, 'buyerId', [round.buyerId]);
  upsertRound(context.db, round);
  return publishNightUpdate(context, nightId);
}
