import type {ComponentType} from 'react';
import type {Backend} from './backend';
import type {AppleAuthenticator} from './device/appleAuthenticator';
import type {Notifier} from './device/notifier';
import type {LocationProvider, Permissions} from './device/permissions';
import type {PhotoPicker, PhotoStore, ReceiptReader} from './device/photos';
import type {KeyValueStorage, TokenStore} from './device/storage';
import type {
  Clipboard,
  Clock,
  DeviceLocale,
  DeviceStatus,
  Links,
  ShareSheet,
} from './device/system';
import type {
  DateTimeInputProps,
  EmojiKeyboardProps,
  GradientProps,
  MapViewProps,
  WebViewProps,
} from './device/views';

/** Everything outside the app's own code. Each entry point builds one and passes it to `<App>`. */
export interface Services {
  appleAuthenticator: AppleAuthenticator;
  backend: Backend;
  clipboard: Clipboard;
  clock: Clock;
  deviceLocale: DeviceLocale;
  deviceStatus: DeviceStatus;
  links: Links;
  locationProvider: LocationProvider;
  notifier: Notifier;
  permissions: Permissions;
  photoPicker: PhotoPicker;
  photoStore: PhotoStore;
  receiptReader: ReceiptReader;
  shareSheet: ShareSheet;
  storage: KeyValueStorage;
  tokenStore: TokenStore;
  views: {
    DateTimeInput: ComponentType<DateTimeInputProps>;
    EmojiKeyboard: ComponentType<EmojiKeyboardProps>;
    Gradient: ComponentType<GradientProps>;
    /** Null on Android without a maps key, where mounting a map crashes. */
    MapView: ComponentType<MapViewProps> | null;
    WebView: ComponentType<WebViewProps>;
  };
}
