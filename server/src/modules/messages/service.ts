import {LIMITS} from '@nightjar/domain';
import {randomUUID} from 'node:crypto';
import type {
  TransactionContext,
  UserContext,
  WriteContext,
} from '../../context';
import type {MessageRow} from '../../db/schema/messages';
import {
  createDuplicateIdError,
  requireCapacity,
  requireFound,
} from '../../errors';
import type {Created, Revision} from '../../http/schemas';
import {requireMember, requireRole} from '../memberships/authorization';
import {listBlockedPairIds} from '../memberships/blocks';
import {incrementRevision} from '../memberships/revisions';
import {deleteNotificationsAbout} from '../notifications/queries';
import {notifyMembers} from '../notifications/service';
import {deletePhoto, insertPhoto, type StoredPhoto} from '../photos/storage';
import {serializeMessage} from './history';
import {
  deleteMessageReactions,
  deleteReaction,
  findMessage,
  insertMessage,
  insertReaction,
  listReactions,
  updateMessage,
} from './queries';
import {
  messageNewEvent,
  messageUpdateEvent,
  reactionUpdateEvent,
  type NewMessage,
  type ReactionChange,
} from './schemas';

type MessageFields = Pick<MessageRow, 'id' | 'nightId' | 'kind'> &
  Partial<MessageRow>;

const EMPTY_CONTENT = {
  body: null,
  photoId: null,
  photoAspectRatio: null,
  lateMinutes: null,
  systemEvent: null,
};
const EXCERPT_LENGTH = 140;

/** Adds a message from the caller, whom the calling service has authorized. */
export function postMessage(
  {db, userId, now, realtime, afterCommit}: WriteContext,
  fields: MessageFields,
): Created {
  const {id, nightId} = fields;
  const revision = incrementRevision(db, nightId);
  const row: MessageRow = {
    senderId: userId,
    sentAt: now,
    deletedAt: null,
    sequence: revision,
    revision,
    ...EMPTY_CONTENT,
    ...fields,
  };
  if (!insertMessage(db, row)) {
    throw createDuplicateIdError(id);
  }
  const blockedIds = listBlockedPairIds(db, userId);
  afterCommit(() =>
    realtime.emitToNight(
      nightId,
      messageNewEvent,
      {nightId, revision, message: serializeMessage(row)},
      blockedIds,
    ),
  );
  return {id, revision};
}

export function postSystemMessage(
  context: WriteContext,
  nightId: string,
  systemEvent: MessageRow['systemEvent'],
): void {
  postMessage(context, {
    id: randomUUID(),
    nightId,
    kind: 'system',
    systemEvent,
  });
}

export function sendTextMessage(
  context: WriteContext,
  message: NewMessage,
): Created {
  requireMember(context, message.nightId);
  const result = postMessage(context, {kind: 'text', ...message});
  notifyMembers(context, message.nightId, {
    kind: 'message',
    messageId: message.id,
    excerpt: [...message.body].slice(0, EXCERPT_LENGTH).join(''),
  });
  return result;
}

export function sendPhotoMessage(
  context: WriteContext,
  {nightId, messageId}: {nightId: string; messageId: string},
  photo: StoredPhoto,
): Created {
  insertPhoto(context.db, {
    id: photo.id,
    purpose: 'message',
    subjectId: messageId,
    uploaderId: context.userId,
  });
  const result = postMessage(context, {
    id: messageId,
    nightId,
    kind: 'photo',
    photoId: photo.id,
    photoAspectRatio: photo.aspectRatio,
  });
  notifyMembers(context, nightId, {kind: 'message', messageId, excerpt: null});
  return result;
}

export function requireMessage(
  context: UserContext,
  messageId: string,
): MessageRow {
  const message = requireFound(
    findMessage(context.db, messageId),
    'messageId',
    messageId,
  );
  requireMember(context, message.nightId);
  return message;
}

export function deleteOwnMessage(
  context: WriteContext,
  messageId: string,
): Revision {
  const message = requireMessage(context, messageId);
  requireRole(context, {
    sender: message.kind === 'system' ? null : message.senderId,
  });
  return eraseMessage(context, message);
}

/** Removes the content and keeps the row, so that other devices learn of the deletion. */
export function eraseMessage(
  context: TransactionContext,
  message: MessageRow,
): Revision {
  const {db, now, realtime, afterCommit} = context;
  const {id, nightId, senderId} = message;
  deletePhoto(context, message.photoId);
  deleteMessageReactions(db, id);
  deleteNotificationsAbout(db, senderId, 'messageId', id);
  const revision = incrementRevision(db, nightId);
  const row = updateMessage(db, id, {
    ...EMPTY_CONTENT,
    deletedAt: now,
    revision,
  });
  const blockedIds = listBlockedPairIds(db, senderId);
  afterCommit(() =>
    realtime.emitToNight(
      nightId,
      messageUpdateEvent,
      {nightId, revision, message: serializeMessage(row)},
      blockedIds,
    ),
  );
  return {revision};
}

export function setReaction(
  context: WriteContext,
  {messageId, emoji, isActive}: ReactionChange,
): Revision {
  const message = requireMessage(context, messageId);
  if (isActive) {
    const otherReactions = listReactions(context.db, [messageId]).filter(
      reaction =>
        reaction.userId === context.userId && reaction.emoji !== emoji,
    );
    requireCapacity(
      'reactions per user and message',
      otherReactions.length,
      LIMITS.reactionsPerUserAndMessage,
    );
  }
  // A queued reaction can arrive after its message was deleted.
  return saveReaction(
    context,
    message,
    emoji,
    isActive && message.deletedAt === null,
  );
}

export function saveReaction(
  {db, userId, realtime, afterCommit}: WriteContext,
  {id: messageId, nightId, senderId}: MessageRow,
  emoji: string,
  isActive: boolean,
): Revision {
  const reaction = {messageId, userId, emoji};
  if (isActive) {
    insertReaction(db, reaction);
  } else {
    deleteReaction(db, reaction);
  }
  const revision = incrementRevision(db, nightId);
  updateMessage(db, messageId, {revision});
  const blockedIds = [
    ...listBlockedPairIds(db, userId),
    ...listBlockedPairIds(db, senderId),
  ];
  afterCommit(() =>
    realtime.emitToNight(
      nightId,
      reactionUpdateEvent,
      {nightId, revision, isActive, ...reaction},
      blockedIds,
    ),
  );
  return {revision};
}
