import type { SyncRow } from '../records/rows';
import { readJson, type KeyValueStore } from './key-value-store';

/**
 * Writes that the server has not taken yet. Each is one stored value that never changes, so a write
 * is kept whole or not at all, and two browser tabs cannot overwrite each other's.
 */
export class Journal {
  private readonly writes = new Map<string, SyncRow[]>();
  private readonly prefix: string;

  constructor(
    private readonly store: KeyValueStore,
    accountPrefix: string,
    private readonly newId: () => string,
  ) {
    this.prefix = `${accountPrefix}unsent/`;
  }

  keys(): string[] {
    return [...this.writes.keys()];
  }

  rows(): SyncRow[] {
    return [...this.writes.values()].flat();
  }

  /** Picks up what an earlier run or another tab left. */
  async load(): Promise<void> {
    const unseen = (await this.store.keys(this.prefix)).filter((key) => !this.writes.has(key));
    for (const [key, rows] of await readJson<SyncRow[]>(this.store, unseen)) this.writes.set(key, rows);
  }

  /** Takes effect at once. If storing fails, the write can still reach the server from memory. */
  append(rows: SyncRow[]): Promise<void> {
    const key = this.prefix + this.newId();
    this.writes.set(key, rows);
    return this.store.set(key, JSON.stringify(rows));
  }

  async remove(keys: string[]): Promise<void> {
    await this.store.removeMany(keys);
    for (const key of keys) this.writes.delete(key);
  }
}
