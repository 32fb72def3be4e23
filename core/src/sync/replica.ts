import type { PullResponse, PushResponse } from '../api/sync';
import { MAX_ROWS_PER_PUSH } from '../records/limits';
import type { Row, RowRef, SyncRow, Table } from '../records/rows';
import { rowKey, stampChanges, supersedes, type Changes } from './changes';
import { Journal } from './journal';
import { accountPrefix, readJson, type KeyValueStore } from './key-value-store';
import { oneAtATime } from './one-at-a-time';
import { RowLayers } from './row-layers';
import { periodOf, periodOfRow, RowShards, type Shard } from './row-shards';

// The conversation is most of an account's bytes and is rarely scrolled back, so it loads on demand.
const PAGED_TABLES: readonly Table[] = ['chatMessage', 'card'];
// Few enough to parse between two frames.
const SHARDS_PER_READ = 12;
// Cards are the largest rows; this many stay well inside the server's body limit.
const ROWS_PER_PUSH = MAX_ROWS_PER_PUSH / 5;

export interface SyncTransport {
  pull(since: number, recentFrom?: string): Promise<PullResponse>;
  push(rows: SyncRow[]): Promise<PushResponse>;
}

export interface ReplicaOptions {
  userId: string;
  store: KeyValueStore;
  transport: SyncTransport;
  /** Rows from this day on are read first, which is all that the opening screen needs. */
  recentFrom: string;
  clock: () => number;
  newId: () => string;
  onChange: () => void;
}

interface Position {
  cursor: number;
  /** Server time minus device time. */
  clockOffset: number;
}

/** A device's copy of one account: readable and writable offline, and brought level by `push` and `pull`. */
export class Replica {
  /** Whether the server's recent rows have ever arrived. Before that, an empty diary means "unknown". */
  hasRecent = false;
  /** Rows that the server would not take. They stay on the device until they are corrected or deleted. */
  refused: SyncRow[] = [];

  private readonly layers = new RowLayers();
  private readonly shards: RowShards;
  private readonly journal: Journal;
  private readonly positionKey: string;
  private readonly pushes = oneAtATime();
  private readonly pulls = oneAtATime();
  private position: Position = { cursor: 0, clockOffset: 0 };
  private unread: Shard[] = [];
  private pagedFrom: string;
  private history: Promise<void> | undefined;

  constructor(private readonly options: ReplicaOptions) {
    const prefix = accountPrefix(options.userId);
    this.shards = new RowShards(options.store, prefix);
    this.journal = new Journal(options.store, prefix, options.newId);
    this.positionKey = `${prefix}position`;
    this.pagedFrom = periodOf(options.recentFrom);
  }

  readonly find = <T extends Table>(ref: RowRef<T>): SyncRow<T> | undefined => this.layers.find(ref);

  rows<T extends Table>(table: T): Row<T>[] {
    return this.layers.rows(table);
  }

  hasUnsent(): boolean {
    return this.journal.keys().length > 0;
  }

  now(): number {
    return this.options.clock() + this.position.clockOffset;
  }

  async open(): Promise<void> {
    // The cursor is read before the rows, so that it is never ahead of them while another tab writes.
    const stored = (await readJson<Position>(this.options.store, [this.positionKey])).get(this.positionKey);
    this.position = stored ?? this.position;
    this.hasRecent = stored !== undefined;
    await this.journal.load();
    this.unread = await this.shards.list();
    await this.read(this.unread.filter((shard) => shard.period >= this.pagedFrom));
  }

  /** Reads the rest of the diary from the device. */
  loadHistory(): Promise<void> {
    this.history ??= this.read(this.unread.filter((shard) => !PAGED_TABLES.includes(shard.table)));
    return this.history;
  }

  /** Reads one more period of the conversation from the device, if it has one. */
  async loadEarlierMessages(): Promise<void> {
    const earlier = (await this.shards.list()).filter(
      (shard) => PAGED_TABLES.includes(shard.table) && shard.period < this.pagedFrom,
    );
    const period = earlier
      .map((shard) => shard.period)
      .sort()
      .at(-1);
    if (!period) return;
    this.pagedFrom = period;
    await this.read(earlier.filter((shard) => shard.period === period));
  }

  /** Shows at once, and resolves when the device has stored it. */
  async write(changes: Changes): Promise<void> {
    const rows = stampChanges(changes, this.find, this.now());
    if (rows.length === 0) return;
    const stored = this.journal.append(rows);
    this.announce();
    await stored;
  }

  /** Takes rows as the server holds them. */
  async accept(rows: SyncRow[]): Promise<void> {
    if (rows.length === 0) return;
    // A row that changed its day can be taken out of its old shard only if that shard has been read.
    if (rows.some((row) => !PAGED_TABLES.includes(row.table))) await this.loadHistory();
    const replaced = rows.flatMap((row) => {
      const known = this.layers.findConfirmed(row);
      return known && supersedes(row, known) ? [known] : [];
    });
    this.layers.addConfirmed(
      rows.filter((row) => !PAGED_TABLES.includes(row.table) || periodOfRow(row) >= this.pagedFrom),
    );
    this.announce();
    await this.shards.write(rows, replaced);
  }

  push(): Promise<void> {
    return this.pushes(async () => {
      await this.journal.load();
      const keys = this.journal.keys();
      if (keys.length === 0) return;
      const oldestFirst = this.journal.rows().sort((a, b) => a.updatedAt.localeCompare(b.updatedAt));
      const rows = [...new Map(oldestFirst.map((row) => [rowKey(row), row])).values()];
      const refused: SyncRow[] = [];
      for (let start = 0; start < rows.length; start += ROWS_PER_PUSH) {
        refused.push(...(await this.pushBatch(rows.slice(start, start + ROWS_PER_PUSH))));
      }
      if (refused.length > 0) await this.journal.append(refused);
      await this.journal.remove(keys);
      this.refused = refused;
      this.announce();
    });
  }

  pull(): Promise<void> {
    return this.pulls(async () => {
      if (!this.hasRecent) {
        await this.pullPages(0, this.options.recentFrom);
        this.hasRecent = true;
        this.announce();
      }
      await this.pullPages(this.position.cursor);
    });
  }

  private async pullPages(since: number, recentFrom?: string): Promise<void> {
    const page = await this.options.transport.pull(since, recentFrom);
    this.noteServerTime(page.serverTime);
    await this.accept(page.rows);
    if (recentFrom === undefined && (since === 0 || page.cursor !== since)) {
      this.position = { ...this.position, cursor: page.cursor };
      await this.options.store.set(this.positionKey, JSON.stringify(this.position));
    }
    if (page.more) await this.pullPages(page.cursor, recentFrom);
  }

  /** Returns the rows that were refused. */
  private async pushBatch(rows: SyncRow[]): Promise<SyncRow[]> {
    const answer = await this.options.transport.push(rows);
    this.noteServerTime(answer.serverTime);
    const refused = new Set(answer.rejected.map(({ index }) => index));
    const overruled = new Set(answer.rows.map(rowKey));
    await this.accept([
      ...rows.filter((row, index) => !refused.has(index) && !overruled.has(rowKey(row))),
      ...answer.rows,
    ]);
    return rows.filter((_, index) => refused.has(index));
  }

  private async read(shards: Shard[]): Promise<void> {
    for (let start = 0; start < shards.length; start += SHARDS_PER_READ) {
      this.layers.addConfirmed(await this.shards.read(shards.slice(start, start + SHARDS_PER_READ)));
    }
    const read = new Set(shards.map((shard) => shard.key));
    this.unread = this.unread.filter((shard) => !read.has(shard.key));
    this.announce();
  }

  private noteServerTime(serverTime: string): void {
    this.position = { ...this.position, clockOffset: Date.parse(serverTime) - this.options.clock() };
  }

  private announce(): void {
    this.layers.setUnsent(this.journal.rows());
    this.options.onChange();
  }
}
