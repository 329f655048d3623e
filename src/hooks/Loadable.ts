import type {UseInfiniteQueryResult} from '@tanstack/react-query';

/** The part of a query result that screens need to choose between content, skeleton and error. */
export interface Loadable<Data> {
  data: Data | undefined;
  error: Error | null;
  isFetching: boolean;
  /** True when the request is waiting for the network. */
  isPaused: boolean;
  refetch: () => Promise<unknown>;
}

export function replaceData<Data>(
  {error, isFetching, isPaused, refetch}: Loadable<unknown>,
  data: Data | undefined,
): Loadable<Data> {
  return {data, error, isFetching, isPaused, refetch};
}

export interface PagedLoadable<Data> extends Loadable<Data> {
  isFetchingNextPage: boolean;
  isFetchNextPageError: boolean;
  loadNextPage: () => void;
}

export function buildPagedLoadable<Data>(
  query: UseInfiniteQueryResult,
  data: Data | undefined,
): PagedLoadable<Data> {
  return {
    ...replaceData(query, data),
    isFetchingNextPage: query.isFetchingNextPage,
    isFetchNextPageError: query.isFetchNextPageError,
    loadNextPage() {
      if (query.hasNextPage && !query.isFetchingNextPage) {
        query.fetchNextPage();
      }
    },
  };
}
