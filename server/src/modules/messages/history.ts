import {groupBy} from '../../collections';
import type {SessionContext, WriteContext} from '../../context';
import type {Db} from '../../db/connection';
import type {MessageRow, ReactionRow} from '../../db/schema/messages';
import type {MembershipRow} from '../../db/schema/nights';
import {hashSecret} from '../../secrets';
import {formatInstant} from '../../time';
import {requireMember} from '../memberships/authorization';
import {listBlockedPairIds} from '../memberships/blocks';
import {getNight, updateMembership} from '../memberships/queries';
import {getPhotoUrl} from '../photos/storage';
import {
  countMessagesBySender,
  listMessagesBefore,
  listMessagesChangedAfter,
  listPhotoMessages,
  listReactions,
} from './queries';
import type {Message, MessagePage, MessageQuery} from './schemas';

const HISTORY_PAGE_SIZE = 50;
const CHANGES_PAGE_SIZE = 200;

export function listMessages(
  context: SessionContext,
  nightId: string,
  {afterRevision, beforeSequence = Number.MAX_SAFE_INTEGER}: MessageQuery,
): MessagePage {
  const {db, userId, sessionId} = context;
  requireMember(context, nightId);
  const isHistory = afterRevision === undefined;
  const pageSize = isHistory ? HISTORY_PAGE_SIZE : CHANGES_PAGE_SIZE;
  const matchingRows = isHistory
    ? listMessagesBefore(db, nightId, beforeSequence, pageSize + 1)
    : listMessagesChangedAfter(db, nightId, afterRevision, pageSize + 1);
  const rows = matchingRows.slice(0, pageSize);
  const hasMore = matchingRows.length > pageSize;
  const boundaryRow = hasMore ? rows.at(-1) : undefined;
  const blockedIds = listBlockedPairIds(db, userId);
  return {
    messages: serializeVisibleMessages(
      db,
      isHistory ? rows.reverse() : rows,
      blockedIds,
    ),
    hasMore,
    olderCursor: isHistory && boundaryRow ? boundaryRow.sequence : null,
    revision:
      !isHistory && boundaryRow
        ? boundaryRow.revision
        : getNight(db, nightId).revision,
    // The client never learns sessionId, so it cannot recover the ids from the hash.
    visibilityKey: hashSecret([sessionId, ...[...blockedIds].sort()].join()),
  };
}

export function listPhotos(
  context: SessionContext,
  nightId: string,
): Message[] {
  const {db, userId} = context;
  requireMember(context, nightId);
  return serializeVisibleMessages(
    db,
    listPhotoMessages(db, nightId),
    listBlockedPairIds(db, userId),
  );
}

export function countUnreadMessages(
  db: Db,
  {nightId, userId, readSequence}: MembershipRow,
  blockedIds: Set<string>,
): number {
  return countMessagesBySender(db, nightId, readSequence)
    .filter(({senderId}) => senderId !== userId && !blockedIds.has(senderId))
    .reduce((sum, {messageCount}) => sum + messageCount, 0);
}

/** Private to the caller, so it leaves the night's revision unchanged. */
export function markAsRead(
  context: WriteContext,
  nightId: string,
  sequence: number,
): {unreadCount: number} {
  const {db, userId} = context;
  const membership = requireMember(context, nightId);
  const readSequence = Math.max(
    membership.readSequence,
    Math.min(sequence, getNight(db, nightId).revision),
  );
  updateMembership(db, membership, {readSequence});
  return {
    unreadCount: countUnreadMessages(
      db,
      {...membership, readSequence},
      listBlockedPairIds(db, userId),
    ),
  };
}

export function serializeMessage(
  {photoId, sentAt, deletedAt, ...fields}: MessageRow,
  reactionRows: ReactionRow[] = [],
): Message {
  const reactionEntries = [...groupBy(reactionRows, row => row.emoji)].map(
    ([emoji, rows]) => [emoji, rows.map(row => row.userId)] as const,
  );
  return {
    photoUrl: getPhotoUrl(photoId),
    sentAt: formatInstant(sentAt),
    isDeleted: deletedAt !== null,
    reactions: Object.fromEntries(reactionEntries),
    ...fields,
  };
}

function serializeVisibleMessages(
  db: Db,
  rows: MessageRow[],
  blockedIds: Set<string>,
): Message[] {
  const visibleRows = rows.filter(row => !blockedIds.has(row.senderId));
  const visibleReactions = listReactions(
    db,
    visibleRows.map(row => row.id),
  ).filter(reaction => !blockedIds.has(reaction.userId));
  const reactionsByMessageId = groupBy(
    visibleReactions,
    reaction => reaction.messageId,
  );
  return visibleRows.map(row =>
    serializeMessage(row, reactionsByMessageId.get(row.id)),
  );
}
