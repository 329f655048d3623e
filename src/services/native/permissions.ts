import {Platform} from 'react-native';
import {
  check,
  checkNotifications,
  openSettings,
  PERMISSIONS,
  request,
  requestMultiple,
  requestNotifications,
  type PermissionStatus as NativeStatus,
} from 'react-native-permissions';
import type {
  PermissionName,
  Permissions,
  PermissionStatus,
} from '../device/permissions';

interface PermissionHandler {
  check(): Promise<NativeStatus>;
  request(): Promise<NativeStatus>;
}

const {CAMERA, LOCATION_WHEN_IN_USE} = PERMISSIONS.IOS;
const {ACCESS_COARSE_LOCATION, ACCESS_FINE_LOCATION} = PERMISSIONS.ANDROID;

const notifications: PermissionHandler = {
  check: async () => (await checkNotifications()).status,
  request: async () => (await requestNotifications(['alert', 'sound'])).status,
};

const IOS_HANDLERS: Record<PermissionName, PermissionHandler> = {
  camera: {check: () => check(CAMERA), request: () => request(CAMERA)},
  location: {
    check: () => check(LOCATION_WHEN_IN_USE),
    request: () => request(LOCATION_WHEN_IN_USE),
  },
  notifications,
};

const ANDROID_HANDLERS: Record<PermissionName, PermissionHandler> = {
  // The picker starts the camera app, which needs no permission while the manifest omits CAMERA.
  camera: {check: async () => 'granted', request: async () => 'granted'},
  // Android 12 requires both permissions in one request; the user may grant only the coarse one.
  location: {
    check: () => check(ACCESS_COARSE_LOCATION),
    async request() {
      const statuses = await requestMultiple([
        ACCESS_COARSE_LOCATION,
        ACCESS_FINE_LOCATION,
      ]);
      return statuses[ACCESS_COARSE_LOCATION];
    },
  },
  notifications,
};

/**
 * Android reports `blocked` only from a request, and a check then reports `denied`.
 * That result is therefore kept until the user opens Settings, where it can be reset.
 */
export function createPermissions(): Permissions {
  const handlers = Platform.OS === 'ios' ? IOS_HANDLERS : ANDROID_HANDLERS;
  const requestResults = new Map<PermissionName, PermissionStatus>();
  return {
    async check(name) {
      const status = convertStatus(await handlers[name].check());
      return status === 'denied' && requestResults.get(name) === 'blocked'
        ? 'blocked'
        : status;
    },
    async request(name) {
      const status = convertStatus(await handlers[name].request());
      requestResults.set(name, status);
      return status;
    },
    openSettings() {
      requestResults.clear();
      return openSettings();
    },
  };
}

function convertStatus(status: NativeStatus): PermissionStatus {
  return status === 'limited' ? 'granted' : status;
}
