import {useQuery} from '@tanstack/react-query';
import {useMemo} from 'react';
import {useSession} from '../context/SessionContext';
import type {Night} from '../services/api/generated';
import {getNightQuery} from '../services/api/nights';
import {applyOperations} from '../services/sync/applyOperations';
import {getCreatedIds, getPendingIds} from '../services/sync/operationGraph';
import {getCurrentState} from '../utils/nights';
import {replaceData, type Loadable} from './Loadable';
import {useNow} from './useNow';
import {useNightOperations} from './useOperations';
import {useStructuralSharing} from './useStructuralSharing';

export interface NightView extends Night {
  /** Ids of the rows whose changes have not reached the server. */
  pendingIds: Set<string>;
}

/** The night with its queued changes and its state by the clock. The data is null without access. */
export function useNight(nightId: string): Loadable<NightView | null> {
  const session = useSession();
  const operations = useNightOperations(nightId);
  const isProvisional = operations.some(
    operation =>
      operation.state.status === 'pending' &&
      getCreatedIds(operation).includes(nightId),
  );
  const query = useQuery({
    ...getNightQuery(session, nightId),
    enabled: !isProvisional,
  });

  const appliedNight = useMemo(
    () => applyOperations(query.data, operations, session.userId),
    [query.data, operations, session.userId],
  );
  const night = useStructuralSharing(appliedNight);
  const now = useNow();
  const state = night && getCurrentState(night, now);
  const view = useMemo(
    () =>
      night &&
      state && {...night, state, pendingIds: getPendingIds(operations)},
    [night, state, operations],
  );
  return replaceData(query, view);
}
