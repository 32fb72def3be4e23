import { rowDay } from '@tracker/core/records/row-day';
import type { Row, RowRef, SyncRow, Table } from '@tracker/core/records/rows';
import { rowKey, stampChanges, type Changes } from '@tracker/core/sync/changes';
import { and, desc, eq, gte, inArray, lte, not, sql, type SQL } from 'drizzle-orm';

import type { Database } from '../database/database';
import { accounts, records } from '../database/schema';
import { signInAgain } from '../http/problem';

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

/** One array for each column keeps a statement the same size for any number of rows. */
function keyArrays(refs: readonly RowRef[]): SQL {
  const tables = sql.param(refs.map(({ table }) => table));
  const ids = sql.param(refs.map(({ id }) => records.id.mapToDriverValue(id)));
  return sql`${tables}::text[], ${ids}::text[]`;
}

/** Looks rows up by table and id, tombstones included. The result is keyed by `rowKey`. */
export async function findRows(
  database: Database,
  userId: string,
  refs: readonly RowRef[],
): Promise<Map<string, SyncRow>> {
  if (refs.length === 0) return new Map();
  // The limit makes each key its own index lookup, even in a table that has no statistics yet.
  const stored = database
    .select({ json: records.json })
    .from(records)
    .where(and(eq(records.userId, userId), sql`(${records.table}, ${records.id}) = (wanted.name, wanted.id)`))
    .limit(1);
  const found = await database
    .select({ json: sql<string>`stored.json` })
    .from(sql`unnest(${keyArrays(refs)}) as wanted (name, id), lateral ${stored} as stored`);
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
  if (rows.length === 0) return;
  const days = sql.param(rows.map((row) => (row.deleted ? null : rowDay(row))));
  const deleted = sql.param(rows.map((row) => row.deleted));
  const json = sql.param(rows.map((row) => JSON.stringify(row)));
  await transaction.execute(sql`
    with counter as (
      update accounts set seq = seq + ${rows.length} where id = ${userId}
      returning id as user_id, seq - ${rows.length} as previous
    )
    insert into records (user_id, table_name, id, seq, day, deleted, json)
    select user_id, table_name, id, previous + place, day, deleted, json
    from counter, unnest(${keyArrays(rows)}, ${days}::text[], ${deleted}::boolean[], ${json}::text[])
      with ordinality as changed (table_name, id, day, deleted, json, place)
    on conflict (user_id, table_name, id) do update
    set seq = excluded.seq, day = excluded.day, deleted = excluded.deleted, json = excluded.json`);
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
