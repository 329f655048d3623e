import {Store} from '../src/services/storage/Store';
import type {Connection} from '../src/services/sync/connection';

/** Records what the app emits, and lets a test acknowledge it or play a server event. */
export class FakeConnection implements Connection {
  status = new Store('disconnected');
  emissions = [];
  private listeners = [];

  connect() {
    this.status.setValue('connected');
  }

  disconnect() {
    this.status.setValue('disconnected');
  }

  emit(name, payload) {
    return new Promise((acknowledge, reject) =>
      this.emissions.push({name, payload, acknowledge, reject}),
    );
  }

  on(name, listener) {
    this.listeners.push({name, listener});
  }

  receiveEvent(name, payload) {
    this.listeners
      .filter(entry => entry.name === name)
      .forEach(entry => entry.listener(payload));
  }
}
