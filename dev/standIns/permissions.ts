import type {AppleAuthenticator} from '../../src/services/device/appleAuthenticator';
import type {
  LocationProvider,
  Permissions,
} from '../../src/services/device/permissions';
import {readDeviceSettings, updateDeviceSettings} from '../deviceSettings';

/** A request is granted unless the preview page has blocked the permission. */
export const permissions: Permissions = {
  check: async name => readDeviceSettings()[name],
  async request(name) {
    if (readDeviceSettings()[name] === 'denied') {
      updateDeviceSettings({[name]: 'granted'});
    }
    return readDeviceSettings()[name];
  },
  openSettings: async () =>
    window.alert(
      'A phone would open Settings. Here, use the switches beside the app.',
    ),
};

export const locationProvider: LocationProvider = {
  getCurrentPosition: async () => readDeviceSettings().position,
};

export const appleAuthenticator: AppleAuthenticator = {
  isSupported: false,
  requestCredential: async () => null,
};
