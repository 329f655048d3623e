import {updateById} from '../../utils/collections';
import {
  changeReactions,
  getCachedChat,
  getChatQuery,
  mergeMessages,
  setCachedChat,
  type Chat,
} from '../api/messages';
import {getCachedNights, getNightQuery} from '../api/nights';
import type {QuerySource} from '../api/queries';
import type {Connection} from './connection';
import {applyNightEvent, type NightEvent} from './nightSync';
import {refreshToRevision} from './refreshToRevision';

/** Each change to a message has a revision of its own, so consecutive events miss none. */
function applyChatEvent(
  source: QuerySource,
  {nightId, revision}: NightEvent,
  update = (chat: Chat): Chat => chat,
): void {
  const chat = getCachedChat(source, nightId);
  if (chat?.revision === revision - 1) {
    setCachedChat(source, nightId, {...update(chat), revision});
  }
  refreshToRevision(source, getChatQuery(source, nightId), revision);
}

export function listenToChatEvents(
  source: QuerySource,
  connection: Connection,
  userId: string,
): void {
  connection.on('night:update', event => applyChatEvent(source, event));
  connection.on('rsvp:update', event => applyChatEvent(source, event));

  connection.on('message:new', ({message, ...event}) => {
    const isUnread = message.senderId !== userId && message.kind !== 'system';
    applyChatEvent(source, event, chat => mergeMessages(chat, [message]));
    applyNightEvent(source, event, night => ({
      ...night,
      unreadCount: night.unreadCount + Number(isUnread),
    }));
  });

  connection.on('message:update', ({message, ...event}) => {
    applyChatEvent(source, event, chat => mergeMessages(chat, [message]));
    // Only the server knows whether the deleted message was unread.
    refreshToRevision(
      source,
      getNightQuery(source, event.nightId),
      event.revision,
    );
  });

  connection.on('reaction:update', event => {
    applyChatEvent(source, event, chat => ({
      ...chat,
      messages: updateById(chat.messages, event.messageId, message => ({
        reactions: changeReactions(message, event),
        revision: event.revision,
      })),
    }));
    applyNightEvent(source, event, night => night);
  });
}

/** Brings each chat up to its cached night. The chat of a night that the user is no longer in becomes null. */
export function catchUpChats(source: QuerySource): void {
  for (const [nightId, night] of getCachedNights(source.queryClient)) {
    const query = getChatQuery(source, nightId);
    if (night && night.members.length > 0) {
      refreshToRevision(source, query, night.revision);
    } else if (getCachedChat(source, nightId)) {
      refreshToRevision(source, query, Infinity);
    }
  }
}
