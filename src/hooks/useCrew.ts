import {useQuery} from '@tanstack/react-query';
import {useSession} from '../context/SessionContext';
import type {Person} from '../services/api/generated';
import {getCrewQuery} from '../services/api/users';
import type {Loadable} from './Loadable';

/** People from past nights whom the user can invite. */
export function useCrew(): Loadable<Person[]> {
  return useQuery({...getCrewQuery(useSession()), staleTime: 0});
}
