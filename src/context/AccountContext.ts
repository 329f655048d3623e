import type {CityId} from '@nightjar/domain';
import {createContext} from 'react';
import type {City, Person, User} from '../services/api/generated';
import {useRequiredContext} from './useRequiredContext';

export type Profile = User & {homeCity: CityId};

/** What every signed-in screen can rely on having. */
export const AccountContext = createContext<{
  profile: Profile;
  cities: City[];
} | null>(null);

export function useProfile(): Profile {
  return useRequiredContext(AccountContext, 'AccountContext').profile;
}

export function useOwnPerson(): Person {
  const {id, displayName, photoUrl} = useProfile();
  return {userId: id, displayName, photoUrl};
}

export function useCities(): City[] {
  return useRequiredContext(AccountContext, 'AccountContext').cities;
}

export function useCity(cityId: CityId): City {
  const city = useCities().find(({id}) => id === cityId);
  if (city === undefined) {
    throw new Error(`cityId (${cityId}) is missing from GET /cities`);
  }
  return city;
}
