import type { PushResponse, RejectedRow } from '@tracker/core/api/sync';
import { envelopeSchema, TABLE_FIELDS, type SyncRow } from '@tracker/core/records/rows';
import { rowKey, supersedes } from '@tracker/core/sync/changes';

import type { Database } from '../database/database';
import { describeIssues } from '../http/validate';
import { findRows, storeRows, withAccount } from './records';

// Devices correct their clocks from `serverTime`, so an honest stamp is at most a little ahead.
const CLOCK_TOLERANCE_MS = 2 * 60 * 1000;

/** The row with only its known fields, or the reason that it cannot be stored. */
function parseRow(sent: unknown): SyncRow | string {
  const envelope = envelopeSchema.safeParse(sent);
  if (!envelope.success) return describeIssues(envelope.error);
  if (envelope.data.table === 'chatMessage') return 'table: Only the server writes a chatMessage';
  if (envelope.data.deleted) return { ...envelope.data, deleted: true };
  const fields = TABLE_FIELDS[envelope.data.table].safeParse(sent);
  return fields.success ? ({ ...envelope.data, ...fields.data } as SyncRow) : describeIssues(fields.error);
}

/** A stamp from the future would beat every later edit, so it becomes the time of arrival. */
function clampClock(row: SyncRow, stored: SyncRow | undefined, now: number): SyncRow {
  if (Date.parse(row.updatedAt) <= now + CLOCK_TOLERANCE_MS) return row;
  const arrival = stored ? Math.max(now, Date.parse(stored.updatedAt) + 1) : now;
  return { ...row, updatedAt: new Date(arrival).toISOString() };
}

/** Stores the rows that win, and returns the server's version of every row not stored as it was sent. */
export async function mergeRows(
  transaction: Database,
  userId: string,
  rows: SyncRow[],
  now: number,
): Promise<SyncRow[]> {
  const current = await findRows(transaction, userId, rows);
  const won = new Set<string>();
  const overruled = new Set<string>();
  for (const sent of rows) {
    const key = rowKey(sent);
    const row = clampClock(sent, current.get(key), now);
    const wins = supersedes(row, current.get(key));
    if (wins) {
      current.set(key, row);
      won.add(key);
    }
    if (!wins || row !== sent) overruled.add(key);
  }
  const rowsOf = (keys: Set<string>): SyncRow[] => [...keys].flatMap((key) => current.get(key) ?? []);
  await storeRows(transaction, userId, rowsOf(won));
  return rowsOf(overruled);
}

export async function pushRows(
  database: Database,
  userId: string,
  sent: unknown[],
  now: Date,
): Promise<Omit<PushResponse, 'serverTime'>> {
  const valid: SyncRow[] = [];
  const rejected: RejectedRow[] = [];
  sent.map(parseRow).forEach((parsed, index) => {
    if (typeof parsed === 'string') rejected.push({ index, reason: parsed });
    else valid.push(parsed);
  });
  const rows = await withAccount(database, userId, (transaction) =>
    mergeRows(transaction, userId, valid, now.getTime()),
  );
  return { rows, rejected };
}
