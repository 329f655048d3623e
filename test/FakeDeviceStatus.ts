import type {DeviceStatus} from '../src/services/device/system';
import {Store} from '../src/services/storage/Store';

function observeStore(store, listener) {
  listener(store.getValue());
  return store.subscribe(() => listener(store.getValue()));
}

export class FakeDeviceStatus implements DeviceStatus {
  isOnline = new Store(true);
  isForeground = new Store(true);

  subscribeToNetwork(listener) {
    return observeStore(this.isOnline, listener);
  }

  subscribeToForeground(listener) {
    return observeStore(this.isForeground, listener);
  }
}
