import type {Coordinates} from '@nightjar/domain';

export type PermissionName = 'camera' | 'location' | 'notifications';

/** `denied` can still be requested; `blocked` changes only in Settings. */
export type PermissionStatus = 'granted' | 'denied' | 'blocked' | 'unavailable';

export interface Permissions {
  check(name: PermissionName): Promise<PermissionStatus>;
  request(name: PermissionName): Promise<PermissionStatus>;
  openSettings(): Promise<void>;
}

export interface LocationProvider {
  /** Call it only with the permission granted. Resolves with null when there is no fix. */
  getCurrentPosition(): Promise<Coordinates | null>;
}
