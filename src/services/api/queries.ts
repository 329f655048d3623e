import type {
  DataTag,
  InfiniteData,
  QueryClient,
  QueryKey,
  UseInfiniteQueryOptions,
} from '@tanstack/react-query';
import type {Unsubscribe} from '../device/system';
import type {ApiClient} from './ApiClient';

export interface QuerySource {
  api: ApiClient;
  queryClient: QueryClient;
}

/** A cache key, typed with its data, and the function that fetches it. */
export interface Query<Data> {
  queryKey: DataTag<QueryKey, Data>;
  queryFn: () => Promise<Data>;
}

export type PagedQuery<Page> = UseInfiniteQueryOptions<
  Page,
  Error,
  InfiniteData<Page>,
  QueryKey,
  string | undefined
>;

/** Options for a result that is not worth keeping on the device, such as a search. */
export const TRANSIENT = {gcTime: 5 * 60_000, meta: {isTransient: true}};

export function defineQuery<Data>(
  queryKey: QueryKey,
  queryFn: () => Promise<Data>,
): Query<Data> {
  return {queryKey: queryKey as DataTag<QueryKey, Data>, queryFn};
}

/** Changes cached data after a write. A fetch in progress could undo that, so it is started again. */
export async function updateCachedData<Data>(
  {queryClient}: QuerySource,
  query: Query<Data>,
  update: (data: Data) => Data,
): Promise<void> {
  const queryKey: QueryKey = query.queryKey;
  await queryClient.cancelQueries({queryKey});
  queryClient.setQueryData<Data>(queryKey, data =>
    data === undefined ? undefined : update(data),
  );
  queryClient.prefetchQuery({...query, staleTime: 0});
}

export function isFetching(
  {queryClient}: QuerySource,
  {queryKey}: {queryKey: QueryKey},
): boolean {
  return queryClient.getQueryState(queryKey)?.fetchStatus === 'fetching';
}

/** Calls `listener` when a query whose key starts with one of `resources` receives data. */
export function subscribeToData(
  queryClient: QueryClient,
  resources: string[],
  listener: () => void,
): Unsubscribe {
  return queryClient.getQueryCache().subscribe(event => {
    if (
      event.type === 'updated' &&
      event.action.type === 'success' &&
      resources.includes(event.query.queryKey[0])
    ) {
      listener();
    }
  });
}
