import {useQuery} from '@tanstack/react-query';
import {useSession} from '../context/SessionContext';
import {getCitiesQuery} from '../services/api/cities';
import type {City, User} from '../services/api/generated';
import {getProfileQuery} from '../services/api/users';
import {listPayloads, type Operation} from '../services/sync/operations';
import {replaceData, type Loadable} from './Loadable';
import {useOperations} from './useOperations';
import {useStructuralSharing} from './useStructuralSharing';

export interface Account {
  user: User;
  cities: City[];
}

export function useAccount(): Loadable<Account> {
  const session = useSession();
  const operations = useOperations();
  const profile = useQuery(getProfileQuery(session));
  const cities = useQuery(getCitiesQuery(session));
  const account = useStructuralSharing(
    profile.data &&
      cities.data && {
        user: applyProfileChanges(profile.data, operations),
        cities: cities.data,
      },
  );
  return replaceData(profile.data ? cities : profile, account);
}

function applyProfileChanges(user: User, operations: Operation[]): User {
  return listPayloads(operations, 'updateProfile').reduce(
    (current, {changes}) => ({...current, ...changes}),
    user,
  );
}
