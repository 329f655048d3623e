import {and, eq} from 'drizzle-orm';
import {randomUUID} from 'node:crypto';
import type {UserContext, WriteContext} from '../../context';
import {reports} from '../../db/schema/reports';
import {blocks, users} from '../../db/schema/users';
import {ApiError} from '../../errors';
import {listBlockedIds} from '../memberships/blocks';
import {findMembership, listUserMemberships} from '../memberships/queries';
import {incrementRevision, publishNightUpdate} from '../memberships/revisions';
import {requireMessage} from '../messages/service';
import {deletePairNotifications} from '../notifications/queries';
import {getUser} from '../users/queries';
import type {Person} from '../users/schemas';
import type {NewReport} from './schemas';

export function listBlockedPeople({db, userId}: UserContext): Person[] {
  const rows = db
    .select({userId: users.id, displayName: users.displayName})
    .from(blocks)
    .innerJoin(users, eq(users.id, blocks.blockedId))
    .where(eq(blocks.blockerId, userId))
    .all();
  return rows.map(row => ({...row, photoUrl: null}));
}

export function setBlocked(
  context: WriteContext,
  blockedId: string,
  isBlocked: boolean,
): void {
  const {db, userId: blockerId, now} = context;
  const sharedNightIds = requireSharedNights(context, blockedId);
  if (listBlockedIds(db, blockerId).has(blockedId) === isBlocked) {
    return;
  }
  if (isBlocked) {
    db.insert(blocks).values({blockerId, blockedId, createdAt: now}).run();
    deletePairNotifications(db, [blockerId, blockedId]);
  } else {
    db.delete(blocks)
      .where(
        and(eq(blocks.blockerId, blockerId), eq(blocks.blockedId, blockedId)),
      )
      .run();
  }
  for (const nightId of sharedNightIds) {
    // The skipped revision is a gap, which makes devices refetch their messages as well.
    incrementRevision(db, nightId);
    publishNightUpdate(context, nightId);
  }
}

export function createReport(
  context: WriteContext,
  {userId, messageId, reason}: NewReport,
): void {
  const {db, now} = context;
  requireSharedNights(context, userId);
  const message =
    messageId === undefined ? undefined : requireMessage(context, messageId);
  if (message !== undefined && message.senderId !== userId) {
    throw new ApiError(
      'invalid_request',
      `messageId (${message.id}) was not sent by userId (${userId})`,
      'messageId',
    );
  }
  const content =
    message === undefined ? getUser(db, userId).displayName : message.body;
  db.insert(reports)
    .values({
      id: randomUUID(),
      reporterId: context.userId,
      reportedUserId: userId,
      messageId,
      content,
      reason,
      status: 'open',
      createdAt: now,
    })
    .run();
}

/** Counts former memberships too, so a host can block someone whom they removed. */
function requireSharedNights(context: UserContext, userId: string): string[] {
  const nightIds = listUserMemberships(context.db, context.userId)
    .map(({nightId}) => nightId)
    .filter(nightId => findMembership(context.db, {nightId, userId}));
  if (userId === context.userId || nightIds.length === 0) {
    throw new ApiError(
      'not_in_crew',
      `userId (${userId}) is not another member of the caller's nights`,
      'userId',
    );
  }
  return nightIds;
}
