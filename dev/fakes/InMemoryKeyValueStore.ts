import type { KeyValueStore } from '../../src/shared/types/storage';

export class InMemoryKeyValueStore implements KeyValueStore {
  /** If set, every write rejects with this error. */
  writeError: Error | null = null;

  constructor(readonly entries = new Map<string, string>()) {}

  async getItem(key: string): Promise<string | null> {
    return this.entries.get(key) ?? null;
  }

  async setItem(key: string, value: string): Promise<void> {
    if (this.writeError) {
      throw this.writeError;
    }
    this.entries.set(key, value);
  }

  async removeItem(key: string): Promise<void> {
    this.entries.delete(key);
  }
}
