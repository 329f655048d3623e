import {useMutation, useQuery} from '@tanstack/react-query';
import {useMemo} from 'react';
import {useSession} from '../context/SessionContext';
import type {Night} from '../services/api/generated';
import {
  getChatQuery,
  loadOlderMessages,
  type ChatMessage,
} from '../services/api/messages';
import {applyMessageOperations} from '../services/sync/applyMessageOperations';
import {refreshToRevision} from '../services/sync/refreshToRevision';
import {replaceData, type PagedLoadable} from './Loadable';
import {useBlockedIds} from './useBlockedPeople';
import {useNightOperations} from './useOperations';

const EMPTY_CHAT = {messages: [], revision: 0};

/** The next page holds older messages. */
export function useMessages(night: Night): PagedLoadable<ChatMessage[]> {
  const session = useSession();
  const operations = useNightOperations(night.id);
  const blockedIds = useBlockedIds();
  const isProvisional = night.revision === 0;
  const chatQuery = getChatQuery(session, night.id);
  const query = useQuery({...chatQuery, enabled: !isProvisional});
  const chat = query.data;

  const messages = useMemo(
    () =>
      applyMessageOperations(
        chat ?? EMPTY_CHAT,
        operations,
        session.userId,
      ).filter(message => !blockedIds.includes(message.senderId)),
    [chat, operations, session.userId, blockedIds],
  );

  const olderPage = useMutation({
    mutationFn: async (cursor: number) =>
      refreshToRevision(
        session,
        chatQuery,
        await loadOlderMessages(session, night.id, cursor),
      ),
  });

  function loadNextPage(): void {
    if (chat?.olderCursor && !olderPage.isPending) {
      olderPage.mutate(chat.olderCursor);
    }
  }

  const hasContent = chat !== undefined || isProvisional || messages.length > 0;
  return {
    ...replaceData(query, hasContent ? messages : undefined),
    loadNextPage,
    isFetchingNextPage: olderPage.isPending,
    isFetchNextPageError: olderPage.isError,
  };
}
