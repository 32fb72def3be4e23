import type { Draft, RowRef, SyncRow } from '../records/rows';

/** What a rule wants written. The device and the server stamp and store it in the same way. */
export interface Changes {
  put?: Draft[];
  /** Written only where no device has written that row. */
  create?: Draft[];
  remove?: RowRef[];
}

export type FindRow = (ref: RowRef) => SyncRow | undefined;

// Older than any real write, so that a creation loses to whatever another device has stored.
const CREATION_STAMP = new Date(1).toISOString();

export function rowKey({ table, id }: RowRef): string {
  return `${table}/${id}`;
}

/** Last write wins. On a tie the row that reached the server first stays. */
export function supersedes(incoming: SyncRow, stored: SyncRow | undefined): boolean {
  return !stored || incoming.updatedAt > stored.updatedAt;
}

export function mergeChanges(...all: Changes[]): Changes {
  return {
    put: all.flatMap((changes) => changes.put ?? []),
    create: all.flatMap((changes) => changes.create ?? []),
    remove: all.flatMap((changes) => changes.remove ?? []),
  };
}

/** Stamps each change later than the row it replaces, however wrong the clock is. */
export function stampChanges(
  { put = [], create = [], remove = [] }: Changes,
  find: FindRow,
  now: number,
): SyncRow[] {
  const stampFor = (ref: RowRef): string => {
    const previous = find(ref);
    return new Date(previous ? Math.max(now, Date.parse(previous.updatedAt) + 1) : now).toISOString();
  };
  const rows: SyncRow[] = [
    ...create
      .filter((draft) => !find(draft))
      .map((draft) => ({ ...draft, updatedAt: CREATION_STAMP, deleted: false as const })),
    ...put.map((draft) => ({ ...draft, updatedAt: stampFor(draft), deleted: false as const })),
    ...remove.map((ref) => ({
      table: ref.table,
      id: ref.id,
      updatedAt: stampFor(ref),
      deleted: true as const,
    })),
  ];
  return [...new Map(rows.map((row) => [rowKey(row), row])).values()];
}
