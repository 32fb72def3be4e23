import { rowDay } from '@tracker/core/records/row-day';
import type { Row, RowRef, SyncRow, Table } from '@tracker/core/records/rows';
import { rowKey, stampChanges, type Changes } from '@tracker/core/sync/changes';
import { and, desc, eq, gte, inArray, lte, not, sql, type SQL } from 'drizzle-orm';

import type { Database } from '../database/database';
import { accounts, records } from '../database/schema';
import { signInAgain } from '../http/problem';

// Keeps a statement under the drivers' limit on parameters.
const ROWS_PER_INSERT = 1000;

/** Which live rows of a table to read. `{}` is all of them. */
export interface RowFilter {
  /** The first and last `rowDay`, both included. */
  from?: string;
  to?: string;
  ids?: string[];
  /** Only this many, the ones written last. */
  latest?: number;
}

type RowFilters = { [T in Table]?: RowFilter };
export type RowsByTable<Tables extends Table> = { [T in Tables]: Row<T>[] };

function selectLive(database: Database, userId: string, table: string, filter: RowFilter): SQL {
  const query = database
    .select({ json: records.json, seq: records.seq })
    .from(records)
    .where(
      and(
        eq(records.userId, userId),
        eq(records.table, table),
        not(records.deleted),
        filter.from === undefined ? undefined : gte(records.day, filter.from),
        filter.to === undefined ? undefined : lte(records.day, filter.to),
        filter.ids && inArray(records.id, filter.ids),
      ),
    );
  const limited = filter.latest === undefined ? query : query.orderBy(desc(records.seq)).limit(filter.latest);
  return sql`${limited}`;
}

/**
 * Reads several tables in one query, each in the order that its rows were last written:
 * `readRows(database, userId, { food: {}, mealEntry: { from: day }, chatMessage: { latest: 20 } })`.
 */
export async function readRows<Filters extends RowFilters>(
  database: Database,
  userId: string,
  filters: Filters,
): Promise<RowsByTable<keyof Filters & Table>> {
  const selects = Object.entries(filters).map(([table, filter]) =>
    selectLive(database, userId, table, filter),
  );
  const found = await database
    .select({ json: sql<string>`json` })
    .from(sql`(${sql.join(selects, sql` union all `)}) as found`)
    .orderBy(sql`seq`);
  const rows = found.map(({ json }) => JSON.parse(json) as Row);
  const byTable = Object.keys(filters).map((table) => [table, rows.filter((row) => row.table === table)]);
  return Object.fromEntries(byTable) as RowsByTable<keyof Filters & Table>;
}

/** Looks rows up by table and id, tombstones included. The result is keyed by `rowKey`. */
export async function findRows(
  database: Database,
  userId: string,
  refs: readonly RowRef[],
): Promise<Map<string, SyncRow>> {
  if (refs.length === 0) return new Map();
  const keys = refs.map(({ table, id }) => sql`(${table}, ${sql.param(id, records.id)})`);
  // The limit makes each key its own index lookup, even in a table that has no statistics yet.
  const stored = database
    .select({ json: records.json })
    .from(records)
    .where(and(eq(records.userId, userId), sql`(${records.table}, ${records.id}) = (wanted.name, wanted.id)`))
    .limit(1);
  const found = await database
    .select({ json: sql<string>`stored.json` })
    .from(sql`(values ${sql.join(keys, sql`, `)}) as wanted (name, id), lateral ${stored} as stored`);
  const rows = found.map(({ json }) => JSON.parse(json) as SyncRow);
  return new Map(rows.map((row) => [rowKey(row), row]));
}

/**
 * Runs `work` in a transaction that holds the account's lock, so that its changes become visible in
 * the order of their numbers and a pull misses none. Never wait for a model inside it.
 */
export function withAccount<Result>(
  database: Database,
  userId: string,
  work: (transaction: Database) => Promise<Result>,
): Promise<Result> {
  return database.transaction(async (transaction) => {
    const locked = await transaction
      .select({ id: accounts.id })
      .from(accounts)
      .where(eq(accounts.id, userId))
      .for('no key update');
    if (locked.length === 0) throw signInAgain();
    return work(transaction);
  });
}

/** Stores stamped rows, each at most once, under the account's next numbers. Call inside `withAccount`. */
export async function storeRows(transaction: Database, userId: string, rows: SyncRow[]): Promise<void> {
  for (let start = 0; start < rows.length; start += ROWS_PER_INSERT) {
    const batch = rows.slice(start, start + ROWS_PER_INSERT);
    const [account] = await transaction
      .update(accounts)
      .set({ seq: sql`${accounts.seq} + ${batch.length}` })
      .where(eq(accounts.id, userId))
      .returning({ seq: accounts.seq });
    const firstSeq = account!.seq - batch.length + 1;
    const values = batch.map((row, position) => ({
      userId,
      table: row.table,
      id: row.id,
      seq: firstSeq + position,
      day: row.deleted ? null : rowDay(row),
      deleted: row.deleted,
      json: JSON.stringify(row),
    }));
    await transaction
      .insert(records)
      .values(values)
      .onConflictDoUpdate({
        target: [records.userId, records.table, records.id],
        set: {
          seq: sql`excluded.seq`,
          day: sql`excluded.day`,
          deleted: sql`excluded.deleted`,
          json: sql`excluded.json`,
        },
      });
  }
}

/** Stamps and stores the server's own changes, and returns the rows written. Call inside `withAccount`. */
export async function writeChanges(
  transaction: Database,
  userId: string,
  changes: Changes,
  now: Date = new Date(),
): Promise<SyncRow[]> {
  const { put = [], create = [], remove = [] } = changes;
  const stored = await findRows(transaction, userId, [...put, ...create, ...remove]);
  const rows = stampChanges(changes, (ref) => stored.get(rowKey(ref)), now.getTime());
  await storeRows(transaction, userId, rows);
  return rows;
}
