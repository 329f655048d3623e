import {isFetching, type Query, type QuerySource} from '../api/queries';

/** Refetches `query` unless its cached data has reached `revision`. `Infinity` always refetches. */
export async function refreshToRevision<Data extends {revision: number} | null>(
  source: QuerySource,
  query: Query<Data>,
  revision: number,
): Promise<void> {
  const {queryClient} = source;
  const isBehind = (): boolean =>
    (queryClient.getQueryData<Data>(query.queryKey)?.revision ?? 0) < revision;
  const fetchOrJoin = (): Promise<void> =>
    queryClient.prefetchQuery({...query, staleTime: 0});

  // A request that is already in progress may have been answered before `revision` was written.
  if (isFetching(source, query)) {
    await fetchOrJoin();
  }
  if (isBehind()) {
    await fetchOrJoin();
  }
}
