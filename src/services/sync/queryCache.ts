import {DAY_MS} from '@nightjar/domain';
import {
  experimental_createQueryPersister as createQueryPersister,
  type PersistedQuery,
} from '@tanstack/query-persist-client-core';
import {QueryClient} from '@tanstack/react-query';
import {CACHE_FORMAT_VERSION} from '../../config/storage';
import {trimChat, type Chat} from '../api/messages';
import type {Unsubscribe} from '../device/system';
import type {StorageScope} from '../storage/StorageScope';

const STALE_TIME_MS = 30_000;
const MAX_AGE_MS = 180 * DAY_MS;

/** Android cannot read an entry near 2 MB, and a UTF-16 code unit takes up to three bytes. */
const MAX_ENTRY_LENGTH = 600_000;

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {retry: false, staleTime: STALE_TIME_MS, gcTime: Infinity},
      mutations: {networkMode: 'always', gcTime: 0},
    },
  });
}

/** Fills `queryClient` from `scope`, then writes every change back until unsubscribed. */
export async function restoreQueryCache(
  queryClient: QueryClient,
  scope: StorageScope,
): Promise<Unsubscribe> {
  const persister = createQueryPersister({
    buster: String(CACHE_FORMAT_VERSION),
    maxAge: MAX_AGE_MS,
    serialize: serializeQuery,
    storage: {
      getItem: key => scope.getItem(key),
      entries: () => scope.entries(),
      removeItem: key => scope.removeItem(key),
      setItem: (key, value: string) =>
        value.length > MAX_ENTRY_LENGTH
          ? scope.removeItem(key)
          : scope.setItem(key, value),
    },
  });
  await persister.restoreQueries(queryClient);

  return queryClient.getQueryCache().subscribe(event => {
    if (
      event.type === 'updated' &&
      event.action.type === 'success' &&
      !event.query.meta?.isTransient
    ) {
      persister
        .persistQuery(event.query)
        .catch(error => console.warn('persisting a query failed', error));
    }
  });
}

function serializeQuery(query: PersistedQuery): string {
  const {queryKey, state} = query;
  const data =
    queryKey[0] === 'messages' && state.data
      ? trimChat(state.data as Chat)
      : state.data;
  return JSON.stringify({...query, state: {...state, data}});
}
