import type {CityId} from '@nightjar/domain';
import {
  createContext,
  useState,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import {useRequiredContext} from './useRequiredContext';

type ChosenCityState = [CityId | null, (cityId: CityId | null) => void];

const ChosenCityContext = createContext<ChosenCityState | null>(null);

/** The city that the user is browsing, shared by Discover and the map. */
export function ChosenCityProvider({children}: PropsWithChildren): ReactNode {
  return (
    <ChosenCityContext value={useState<CityId | null>(null)}>
      {children}
    </ChosenCityContext>
  );
}

export function useChosenCity(): ChosenCityState {
  return useRequiredContext(ChosenCityContext, 'ChosenCityProvider');
}
