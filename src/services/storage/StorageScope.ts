import type {KeyValueStorage} from '../device/storage';

/** The keys of `storage` that start with `prefix`. */
export class StorageScope {
  private lastWrite: Promise<unknown> = Promise.resolve();

  constructor(
    private readonly storage: KeyValueStorage,
    private readonly prefix: string,
  ) {}

  getItem(key: string): Promise<string | null> {
    return this.storage.getItem(this.prefix + key);
  }

  setItem(key: string, value: string): Promise<void> {
    return this.enqueueWrite(() =>
      this.storage.setItem(this.prefix + key, value),
    );
  }

  removeItem(key: string): Promise<void> {
    return this.enqueueWrite(() => this.storage.removeItem(this.prefix + key));
  }

  async entries(): Promise<[key: string, value: string][]> {
    const values = await this.storage.getMany(await this.listFullKeys());
    return Object.entries(values).flatMap(
      ([fullKey, value]): [string, string][] =>
        value === null ? [] : [[fullKey.slice(this.prefix.length), value]],
    );
  }

  clear(): Promise<void> {
    return this.enqueueWrite(async () =>
      this.storage.removeMany(await this.listFullKeys()),
    );
  }

  private async listFullKeys(): Promise<string[]> {
    const keys = await this.storage.getAllKeys();
    return keys.filter(key => key.startsWith(this.prefix));
  }

  /** Native storage does not order concurrent calls, so a removal could overtake the write before it. */
  private enqueueWrite(write: () => Promise<void>): Promise<void> {
    const result = this.lastWrite.then(write, write);
    this.lastWrite = result;
    return result;
  }
}
