import type {Coordinates} from '@nightjar/domain';
import type {
  PermissionName,
  PermissionStatus,
} from '../src/services/device/permissions';
import type {ReceiptFixtureName} from '../test/fakeReceiptReader';

/** The simulated phone. The preview page and the end-to-end tests set it. */
export interface DeviceSettings extends Record<
  PermissionName,
  PermissionStatus
> {
  position: Coordinates;
  receipt: ReceiptFixtureName;
}

const DEFAULT_SETTINGS: DeviceSettings = {
  camera: 'denied',
  location: 'denied',
  notifications: 'denied',
  position: {lat: 51.5138, lng: -0.1318},
  receipt: 'misread',
};

export function readDeviceSettings(): DeviceSettings {
  return {
    ...DEFAULT_SETTINGS,
    ...JSON.parse(sessionStorage.getItem('deviceSettings') ?? '{}'),
  };
}

export function updateDeviceSettings(changes: Partial<DeviceSettings>): void {
  sessionStorage.setItem(
    'deviceSettings',
    JSON.stringify({...readDeviceSettings(), ...changes}),
  );
}
