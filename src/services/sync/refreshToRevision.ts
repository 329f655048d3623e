import type {Query, QuerySource} from '../api/queries';

/** Refetches `query` unless its cached data has reached `revision`. */
export async function refreshToRevision<Data extends {revision: number} | null>(
  {queryClient}: QuerySource,
  query: Query<Data>,
  revision: number,
): Promise<void> {
  const isBehind = (): boolean =>
    (queryClient.getQueryData<Data>(query.queryKey)?.revision ?? 0) < revision;
  const fetchOrJoin = (): Promise<void> =>
    queryClient.prefetchQuery({...query, staleTime: 0});

  // A request that is already in progress may have been answered before `revision` was written.
  if (isBehind() && queryClient.isFetching({queryKey: query.queryKey}) > 0) {
    await fetchOrJoin();
  }
  if (isBehind()) {
    await fetchOrJoin();
  }
}
