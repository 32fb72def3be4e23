import { rowDay } from '../records/row-day';
import type { SyncRow, Table } from '../records/rows';
import { supersedes } from './changes';
import { readJson, type KeyValueStore } from './key-value-store';

// "2027-01-1" holds the 10th to the 19th. Ten days stay far below the 2 MB that Android can read back.
const PERIOD_LENGTH = 'YYYY-MM-D'.length;
// Sorts after every period, so that "since" always includes it.
const UNDATED = 'undated';

export interface Shard {
  key: string;
  table: Table;
  period: string;
}

export function periodOf(day: string | null): string {
  return day?.slice(0, PERIOD_LENGTH) ?? UNDATED;
}

export function periodOfRow(row: SyncRow): string {
  return periodOf(row.deleted ? null : rowDay(row));
}

/** The device's copy of the rows that the server has confirmed, in pieces by table and period. */
export class RowShards {
  private readonly prefix: string;

  constructor(
    private readonly store: KeyValueStore,
    accountPrefix: string,
  ) {
    this.prefix = `${accountPrefix}rows/`;
  }

  async list(): Promise<Shard[]> {
    return (await this.store.keys(this.prefix)).map((key) => {
      const [table, period = UNDATED] = key.slice(this.prefix.length).split('/');
      return { key, table: table as Table, period };
    });
  }

  async read(shards: Shard[]): Promise<SyncRow[]> {
    const contents = await readJson<SyncRow[]>(
      this.store,
      shards.map((shard) => shard.key),
    );
    return [...contents.values()].flat();
  }

  /** Stores rows, then takes the versions that they replaced out of any other shard. */
  async write(rows: SyncRow[], replaced: SyncRow[]): Promise<void> {
    await this.change(rows, (shard, row) => {
      if (supersedes(row, shard.get(row.id))) shard.set(row.id, row);
    });
    const written = new Set(rows.map((row) => `${this.keyOf(row)}/${row.id}`));
    const leftBehind = replaced.filter((row) => !written.has(`${this.keyOf(row)}/${row.id}`));
    await this.change(leftBehind, (shard, row) => {
      if (shard.get(row.id)?.updatedAt === row.updatedAt) shard.delete(row.id);
    });
  }

  private keyOf(row: SyncRow): string {
    return `${this.prefix}${row.table}/${periodOfRow(row)}`;
  }

  private async change(
    rows: SyncRow[],
    apply: (shard: Map<string, SyncRow>, row: SyncRow) => void,
  ): Promise<void> {
    const byShard = new Map<string, SyncRow[]>();
    for (const row of rows) {
      const key = this.keyOf(row);
      byShard
        .set(key, byShard.get(key) ?? [])
        .get(key)
        ?.push(row);
    }
    const updates = [...byShard].map(([key, shardRows]) =>
      this.store.update(key, (stored = '[]') => {
        const shard = new Map((JSON.parse(stored) as SyncRow[]).map((row) => [row.id, row]));
        for (const row of shardRows) apply(shard, row);
        return JSON.stringify([...shard.values()]);
      }),
    );
    await Promise.all(updates);
  }
}
