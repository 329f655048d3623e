import {setInclusion} from '../../utils/collections';
import {ignoreFailure} from './ApiError';
import type {MessagePage} from './generated';
import {defineQuery, type Query, type QuerySource} from './queries';

export type Message = MessagePage['messages'][number];

/** A message as the chat shows it. The optional fields belong to a message that is still in the outbox. */
export interface ChatMessage extends Message {
  delivery?: {status: 'pending' | 'failed'; operationId: string};
  photoFileName?: string;
}

export interface Chat {
  /** Oldest first, without gaps. */
  messages: Message[];
  /** The `beforeSequence` of the next older page; null when the first message is loaded. */
  olderCursor: number | null;
  /** Every change up to this revision is included. */
  revision: number;
  visibilityKey: string;
}

const PERSISTED_MESSAGE_COUNT = 200;

/** The data is null when the user is not a member. Refetching loads only what changed. */
export function getChatQuery(
  source: QuerySource,
  nightId: string,
): Query<Chat | null> & {structuralSharing: false} {
  // Merging already keeps each message's identity; comparing by index would lose it when older pages arrive.
  return {
    ...defineQuery(
      ['messages', nightId],
      async () =>
        (await fetchChat(source, nightId).catch(
          ignoreFailure('not_a_member'),
        )) ?? null,
    ),
    structuralSharing: false,
  };
}

export function getPhotosQuery(
  {api}: QuerySource,
  nightId: string,
): Query<Message[]> {
  return defineQuery(
    ['photos', nightId],
    async () =>
      (await api.request('GET /nights/{nightId}/photos', {path: {nightId}}))
        .messages,
  );
}

export function getCachedChat(
  source: QuerySource,
  nightId: string,
): Chat | null | undefined {
  return source.queryClient.getQueryData(
    getChatQuery(source, nightId).queryKey,
  );
}

export function setCachedChat(
  source: QuerySource,
  nightId: string,
  chat: Chat | null,
): void {
  source.queryClient.setQueryData(getChatQuery(source, nightId).queryKey, chat);
}

/** Resolves with the revision to catch up to, because events that arrived during the request skipped this page. */
export async function loadOlderMessages(
  source: QuerySource,
  nightId: string,
  beforeSequence: number,
): Promise<number> {
  const page = await fetchPage(source, nightId, {beforeSequence});
  const chat = getCachedChat(source, nightId);
  if (chat?.olderCursor === beforeSequence) {
    setCachedChat(
      source,
      nightId,
      mergeMessages(
        {
          ...chat,
          olderCursor: page.olderCursor,
          revision: Math.min(chat.revision, page.revision),
        },
        page.messages,
      ),
    );
  }
  return chat?.revision ?? 0;
}

/** Ignores changes to messages that are older than the loaded part. */
export function mergeMessages(chat: Chat, changedMessages: Message[]): Chat {
  const messagesById = new Map(
    chat.messages.map(message => [message.id, message]),
  );
  for (const message of changedMessages) {
    if (
      message.sequence >= (chat.olderCursor ?? 0) &&
      message.revision > (messagesById.get(message.id)?.revision ?? 0)
    ) {
      messagesById.set(message.id, message);
    }
  }
  return {
    ...chat,
    messages: [...messagesById.values()].sort(
      (left, right) => left.sequence - right.sequence,
    ),
  };
}

export function trimChat(chat: Chat): Chat {
  const firstRetainedMessage = chat.messages.at(-PERSISTED_MESSAGE_COUNT);
  return firstRetainedMessage
    ? {
        ...chat,
        messages: chat.messages.slice(-PERSISTED_MESSAGE_COUNT),
        olderCursor: firstRetainedMessage.sequence,
      }
    : chat;
}

export function changeReactions(
  {reactions}: Message,
  {emoji, userId, isActive}: {emoji: string; userId: string; isActive: boolean},
): Message['reactions'] {
  const changedReactions = {
    ...reactions,
    [emoji]: setInclusion(reactions[emoji] ?? [], userId, isActive),
  };
  return Object.fromEntries(
    Object.entries(changedReactions).filter(
      ([, userIds]) => userIds.length > 0,
    ),
  );
}

function fetchPage(
  {api}: QuerySource,
  nightId: string,
  query: {afterRevision?: number; beforeSequence?: number},
): Promise<MessagePage> {
  return api.request('GET /nights/{nightId}/messages', {
    path: {nightId},
    query,
  });
}

async function fetchChat(source: QuerySource, nightId: string): Promise<Chat> {
  const cachedChat = getCachedChat(source, nightId);
  const changes =
    cachedChat && (await fetchChanges(source, nightId, cachedChat.revision));
  // Socket events and older pages can change the cache while the request is in progress.
  const chat = getCachedChat(source, nightId);
  if (chat && cachedChat && chat.revision < cachedChat.revision) {
    // An older page rewound the revision, and `changes` starts too late for it.
    return fetchChat(source, nightId);
  }
  if (chat && changes?.visibilityKey === chat.visibilityKey) {
    return {
      ...mergeMessages(chat, changes.messages),
      revision: Math.max(chat.revision, changes.revision),
    };
  }
  const {messages, olderCursor, revision, visibilityKey} = await fetchPage(
    source,
    nightId,
    {},
  );
  return {messages, olderCursor, revision, visibilityKey};
}

async function fetchChanges(
  source: QuerySource,
  nightId: string,
  afterRevision: number,
): Promise<MessagePage> {
  const page = await fetchPage(source, nightId, {afterRevision});
  if (!page.hasMore) {
    return page;
  }
  const laterChanges = await fetchChanges(source, nightId, page.revision);
  return {
    ...laterChanges,
    messages: [...page.messages, ...laterChanges.messages],
  };
}
