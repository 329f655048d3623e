import {MINUTE_MS} from '@nightjar/domain';
import {useCallback, useSyncExternalStore} from 'react';
import {useServices} from '../context/ServicesContext';

const POLL_INTERVAL_MS = 1000;

/** The current time. The component renders again whenever the minute changes. */
export function useNow(): number {
  const {clock} = useServices();
  const subscribe = useCallback((listener: () => void) => {
    const timer = setInterval(listener, POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);
  useSyncExternalStore(subscribe, () => Math.floor(clock.now() / MINUTE_MS));
  return clock.now();
}
