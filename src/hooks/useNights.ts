import {useInfiniteQuery} from '@tanstack/react-query';
import {useEffect, useMemo, useState} from 'react';
import {useSession} from '../context/SessionContext';
import {getCachedNights, getNightListQuery} from '../services/api/nights';
import {subscribeToData} from '../services/api/queries';
import {
  groupNights,
  mergeNights,
  type NightGroups,
} from '../services/sync/nightList';
import {buildPagedLoadable, type PagedLoadable} from './Loadable';
import {useNow} from './useNow';
import {useOperations} from './useOperations';
import {useStructuralSharing} from './useStructuralSharing';

export function useNights(): PagedLoadable<NightGroups> {
  const session = useSession();
  const {queryClient, userId} = session;
  const query = useInfiniteQuery(getNightListQuery(session));
  const operations = useOperations();
  const now = useNow();

  const [snapshots, setSnapshots] = useState(() =>
    getCachedNights(queryClient),
  );
  useEffect(() => {
    const readSnapshots = (): void =>
      setSnapshots(getCachedNights(queryClient));
    readSnapshots();
    return subscribeToData(queryClient, ['night'], readSnapshots);
  }, [queryClient]);

  const nights = useMemo(
    () =>
      mergeNights(
        query.data?.pages.flatMap(page => page.nights) ?? [],
        snapshots,
        operations,
        userId,
      ),
    [query.data, snapshots, operations, userId],
  );
  const groups = useStructuralSharing(
    query.data || nights.length > 0
      ? groupNights(nights, userId, now)
      : undefined,
  );

  return buildPagedLoadable(query, groups);
}
