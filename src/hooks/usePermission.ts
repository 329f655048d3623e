import {useQuery} from '@tanstack/react-query';
import {usePreferences} from '../context/PreferencesContext';
import {useServices} from '../context/ServicesContext';
import {useSession} from '../context/SessionContext';
import {TRANSIENT} from '../services/api/queries';
import type {
  PermissionName,
  PermissionStatus,
} from '../services/device/permissions';
import {setInclusion} from '../utils/collections';

export interface Permission {
  state: 'checking' | 'unasked' | 'granted' | 'refused' | 'unavailable';
  /** Shows the system prompt, and resolves with whether access is granted. */
  request: () => Promise<boolean>;
  openSettings: () => void;
}

/** The state is checked again whenever the app returns from the background, as after a visit to Settings. */
export function usePermission(name: PermissionName): Permission {
  const {permissions} = useServices();
  const {queryClient} = useSession();
  const [{refusedPermissions}, updatePreferences] = usePreferences();
  const queryKey = ['permission', name];
  const {data: status} = useQuery({
    ...TRANSIENT,
    queryKey,
    queryFn: () => permissions.check(name),
    networkMode: 'always',
    staleTime: 0,
  });

  async function requestPermission(): Promise<boolean> {
    const result = await permissions.request(name);
    updatePreferences({
      refusedPermissions: setInclusion(
        refusedPermissions,
        name,
        result !== 'granted',
      ),
    });
    queryClient.setQueryData(queryKey, result);
    return result === 'granted';
  }

  const states: Record<PermissionStatus, Permission['state']> = {
    granted: 'granted',
    denied: refusedPermissions.includes(name) ? 'refused' : 'unasked',
    blocked: 'refused',
    unavailable: 'unavailable',
  };
  return {
    state: status ? states[status] : 'checking',
    request: requestPermission,
    openSettings: () => permissions.openSettings(),
  };
}
