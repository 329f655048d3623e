import type {ComponentType} from 'react';
import type {Backend} from './backend';
import type {KeyValueStorage, TokenStore} from './device/storage';
import type {
  Clipboard,
  Clock,
  DeviceLocale,
  DeviceStatus,
  Links,
  ShareSheet,
} from './device/system';
import type {DateTimeInputProps, GradientProps} from './device/views';

/** Everything outside the app's own code. Each entry point builds one and passes it to `<App>`. */
export interface Services {
  backend: Backend;
  clipboard: Clipboard;
  clock: Clock;
  deviceLocale: DeviceLocale;
  deviceStatus: DeviceStatus;
  links: Links;
  shareSheet: ShareSheet;
  storage: KeyValueStorage;
  tokenStore: TokenStore;
  views: {
    DateTimeInput: ComponentType<DateTimeInputProps>;
    Gradient: ComponentType<GradientProps>;
  };
}
