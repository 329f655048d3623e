import type {QueryClient} from '@tanstack/react-query';
import type {ApiClient} from './ApiClient';
import {ignoreFailure} from './ApiError';
import type {Night, NightPage} from './generated';
import {
  defineQuery,
  type PagedQuery,
  type Query,
  type QuerySource,
} from './queries';

export function getNightListQuery({api}: QuerySource): PagedQuery<NightPage> {
  return {
    queryKey: ['nightList'],
    queryFn: ({pageParam}) =>
      api.request('GET /nights', {query: {cursor: pageParam}}),
    initialPageParam: undefined,
    getNextPageParam: page => page.nextCursor,
  };
}

/** The data is null when the user has no access, and holds only their transfers when they are a former member. */
export function getNightQuery(
  source: QuerySource,
  nightId: string,
): Query<Night | null> {
  return defineQuery(['night', nightId], () => fetchNight(source.api, nightId));
}

export function getCachedNight(
  source: QuerySource,
  nightId: string,
): Night | null | undefined {
  return source.queryClient.getQueryData(
    getNightQuery(source, nightId).queryKey,
  );
}

export function setCachedNight(source: QuerySource, night: Night): void {
  source.queryClient.setQueryData(
    getNightQuery(source, night.id).queryKey,
    night,
  );
}

export function getCachedNights(
  queryClient: QueryClient,
): Map<string, Night | null | undefined> {
  const entries = queryClient.getQueriesData<Night | null>({
    queryKey: ['night'],
  });
  return new Map(
    entries.map(([queryKey, night]) => [String(queryKey[1]), night]),
  );
}

async function fetchNight(
  api: ApiClient,
  nightId: string,
): Promise<Night | null> {
  const night = await api
    .request('GET /nights/{nightId}', {path: {nightId}})
    .catch(ignoreFailure('not_a_member'));
  if (night !== undefined) {
    return night;
  }
  const {nights} = await api.request('GET /me/former-nights', {});
  return nights.find(formerNight => formerNight.id === nightId) ?? null;
}
