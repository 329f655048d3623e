import {useMemo} from 'react';
import {useSession} from '../context/SessionContext';
import {useStore} from '../context/useStore';
import type {Operation} from '../services/sync/operations';

export function useOperations(): Operation[] {
  return useStore(useSession().outbox.operations);
}

export function useNightOperations(nightId: string): Operation[] {
  const operations = useOperations();
  return useMemo(
    () => operations.filter(operation => operation.nightId === nightId),
    [operations, nightId],
  );
}
