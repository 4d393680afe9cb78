import type { KeyValueStore } from '../types';

const INDEX_KEY = 'keys';

/** One account's share of a store. It indexes its keys so it can clear them. */
export class AccountStorage implements KeyValueStore {
  private readonly store: KeyValueStore;
  private readonly prefix: string;
  private isClosed = false;
  private lastOperation: Promise<unknown> = Promise.resolve();

  constructor(store: KeyValueStore, userId: string) {
    this.store = store;
    this.prefix = `account.${userId}.`;
  }

  getItem(key: string): Promise<string | null> {
    return this.enqueue(() => this.store.getItem(this.prefix + key));
  }

  setItem(key: string, value: string): Promise<void> {
    // A throttled or late write must not restore what sign-out deleted.
    if (this.isClosed) {
      return Promise.resolve();
    }
    return this.enqueue(async () => {
      const keys = await this.readIndex();
      if (!keys.includes(key)) {
        await this.writeIndex([...keys, key]);
      }
      await this.store.setItem(this.prefix + key, value);
    });
  }

  removeItem(key: string): Promise<void> {
    return this.enqueue(() => this.store.removeItem(this.prefix + key));
  }

  /** Deletes the keys that match `shouldDelete`, and ignores later writes. */
  close(shouldDelete: (key: string) => boolean): Promise<void> {
    this.isClosed = true;
    return this.enqueue(async () => {
      const keys = await this.readIndex();
      for (const key of keys.filter(shouldDelete)) {
        await this.store.removeItem(this.prefix + key);
      }
      await this.writeIndex(keys.filter((key) => !shouldDelete(key)));
    });
  }

  private enqueue<T>(operation: () => Promise<T>): Promise<T> {
    const result = this.lastOperation.then(operation);
    this.lastOperation = result.catch(() => undefined);
    return result;
  }

  private async readIndex(): Promise<string[]> {
    const stored = await this.store.getItem(this.prefix + INDEX_KEY);
    return stored === null ? [] : (JSON.parse(stored) as string[]);
  }

  private writeIndex(keys: string[]): Promise<void> {
    return keys.length === 0
      ? this.store.removeItem(this.prefix + INDEX_KEY)
      : this.store.setItem(this.prefix + INDEX_KEY, JSON.stringify(keys));
  }
}
