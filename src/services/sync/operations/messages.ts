import {updateById} from '../../../utils/collections';
import {ignoreFailure} from '../../api/ApiError';
import type {Night} from '../../api/generated';
import {changeReactions} from '../../api/messages';
import {getCachedNight, getNightQuery, setCachedNight} from '../../api/nights';
import {isFetching, updateCachedData} from '../../api/queries';
import type {OperationDefinitions, QueuedPhoto} from './types';

export type MessageKey = {nightId: string; messageId: string};

export interface MessagePayloads {
  sendMessage: MessageKey & {body: string};
  sendPhoto: MessageKey & {photo: QueuedPhoto};
  deleteMessage: MessageKey;
  setReaction: MessageKey & {emoji: string; isActive: boolean};
  markAsRead: {nightId: string; sequence: number};
}

function clearUnreadCount(night: Night): Night {
  return {...night, unreadCount: 0};
}

export const messageOperations: OperationDefinitions<MessagePayloads> = {
  sendMessage: {
    send: ({connection}, {messageId: id, nightId, body}) =>
      connection.emit('message:send', {id, nightId, body}),
    createMessage: ({messageId: id, nightId, body}) => ({
      id,
      nightId,
      body,
      kind: 'text',
    }),
    getCreatedIds: ({messageId}) => [messageId],
  },
  sendPhoto: {
    lane: 'photos',
    send: ({uploadPhoto}, {photo, ...path}) =>
      uploadPhoto('PUT /nights/{nightId}/photos/{messageId}', {path}, photo),
    createMessage: ({messageId: id, nightId, photo}) => ({
      id,
      nightId,
      kind: 'photo',
      photoFileName: photo.fileName,
      photoAspectRatio: photo.aspectRatio,
    }),
    getCreatedIds: ({messageId}) => [messageId],
  },
  deleteMessage: {
    send: ({api}, {messageId}) =>
      api.request('DELETE /messages/{messageId}', {path: {messageId}}),
    applyToMessages: (messages, {messageId}) =>
      updateById(messages, messageId, () => ({isDeleted: true, reactions: {}})),
    getChangedIds: ({messageId}) => [messageId],
  },
  setReaction: {
    send: ({connection, operationId: id}, {messageId, emoji, isActive}) =>
      connection.emit('reaction:toggle', {id, messageId, emoji, isActive}),
    applyToMessages: (messages, payload, {userId}) =>
      updateById(messages, payload.messageId, message => ({
        reactions: changeReactions(message, {...payload, userId}),
      })),
    getChangedIds: ({messageId}) => [messageId],
  },
  markAsRead: {
    lane: 'readMarker',
    // The response's count is unused: it has no revision, and a replay repeats an old one.
    async send(context, {nightId, sequence}) {
      await context.api
        .request('PUT /nights/{nightId}/read-marker', {
          path: {nightId},
          body: {sequence},
        })
        .catch(ignoreFailure('not_a_member'));
      const query = getNightQuery(context, nightId);
      const night = getCachedNight(context, nightId);
      if (night?.revision === sequence && !isFetching(context, query)) {
        setCachedNight(context, clearUnreadCount(night));
      } else {
        await updateCachedData(
          context,
          query,
          data => data && clearUnreadCount(data),
        );
      }
    },
    applyToNight: clearUnreadCount,
  },
};
