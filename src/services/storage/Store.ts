import type {Unsubscribe} from '../device/system';

/** An observable value, shaped for `useSyncExternalStore`. */
export class Store<Value> {
  private readonly listeners = new Set<() => void>();

  constructor(private value: Value) {}

  getValue = (): Value => this.value;

  setValue = (value: Value): void => {
    if (value !== this.value) {
      this.value = value;
      this.listeners.forEach(listener => listener());
    }
  };

  subscribe = (listener: () => void): Unsubscribe => {
    this.listeners.add(listener);
    return () => {
      this.listeners.delete(listener);
    };
  };
}
