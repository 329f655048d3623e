import {useQuery} from '@tanstack/react-query';
import {useServices} from '../context/ServicesContext';
import {useSession} from '../context/SessionContext';
import {getCitiesQuery} from '../services/api/cities';
import type {City, User} from '../services/api/generated';
import {getProfileQuery} from '../services/api/users';
import type {PhotoStore} from '../services/device/photos';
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
  const {photoStore} = useServices();
  const profile = useQuery(getProfileQuery(session));
  const cities = useQuery(getCitiesQuery(session));
  const account = useStructuralSharing(
    profile.data &&
      cities.data && {
        user: applyProfileChanges(profile.data, operations, photoStore),
        cities: cities.data,
      },
  );
  return replaceData(profile.data ? cities : profile, account);
}

function applyProfileChanges(
  user: User,
  operations: Operation[],
  photoStore: PhotoStore,
): User {
  const photoChanges = listPayloads(operations, 'setProfilePhoto').map(
    ({photo}) => ({photoUrl: photo && photoStore.getUri(photo.fileName)}),
  );
  const fieldChanges = listPayloads(operations, 'updateProfile').map(
    ({changes}) => changes,
  );
  return [...photoChanges, ...fieldChanges].reduce<User>(
    (current, changes) => ({...current, ...changes}),
    user,
  );
}
