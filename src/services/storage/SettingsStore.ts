import type {StorageScope} from './StorageScope';
import {Store} from './Store';

const STORAGE_KEY = 'settings';

/** A small persisted record. A field that is absent from storage takes its default. */
export class SettingsStore<Settings extends object> extends Store<Settings> {
  private constructor(
    private readonly scope: StorageScope,
    settings: Settings,
  ) {
    super(settings);
  }

  static async load<Settings extends object>(
    scope: StorageScope,
    defaults: Settings,
  ): Promise<SettingsStore<Settings>> {
    const json = await scope.getItem(STORAGE_KEY);
    return new SettingsStore<Settings>(scope, {
      ...defaults,
      ...JSON.parse(json ?? '{}'),
    });
  }

  update = (changes: Partial<Settings>): Promise<void> => {
    this.setValue({...this.getValue(), ...changes});
    return this.scope.setItem(STORAGE_KEY, JSON.stringify(this.getValue()));
  };
}
