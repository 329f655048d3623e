import {useQuery} from '@tanstack/react-query';
import {useSession} from '../context/SessionContext';
import type {Person} from '../services/api/generated';
import {getBlockedPeopleQuery} from '../services/api/users';
import {listPayloads} from '../services/sync/operations';
import {applyBlock} from '../services/sync/operations/account';
import {getUserIds} from '../utils/nights';
import {replaceData, type Loadable} from './Loadable';
import {useOperations} from './useOperations';
import {useStructuralSharing} from './useStructuralSharing';

export function useBlockedPeople(): Loadable<Person[]> {
  const query = useQuery(getBlockedPeopleQuery(useSession()));
  const changes = listPayloads(useOperations(), 'setBlocked');
  return replaceData(
    query,
    changes.length > 0
      ? changes.reduce(applyBlock, query.data ?? [])
      : query.data,
  );
}

export function useBlockedIds(): string[] {
  return useStructuralSharing(getUserIds(useBlockedPeople().data ?? []));
}
