import { preferenceRows, readPreferences } from '@tracker/core/records/preference-rows';
import type { Preferences } from '@tracker/core/records/preferences';
import type { Draft, Row, Table } from '@tracker/core/records/rows';
import type { Changes } from '@tracker/core/sync/changes';

import { currentAccount, useAccount } from './account';
import { sendChanges } from './sync';
import { showStorageFailure, showToast } from './toast';

const NO_ROWS: never[] = [];

/** Every live row of a table, in no order. The array changes only when the table does. */
export function useRows<T extends Table>(table: T): Row<T>[] {
  return useAccount(({ account }) => account?.replica.rows(table) ?? NO_ROWS);
}

export function useRow<T extends Table>(table: T, id: string | null | undefined): Row<T> | undefined {
  return useAccount(({ account }) => {
    const row = id ? account?.replica.find({ table, id }) : undefined;
    return row?.deleted === false ? (row as Row<T>) : undefined;
  });
}

export function rowsOf<T extends Table>(table: T): Row<T>[] {
  return currentAccount().replica.rows(table);
}

export function usePreferences(): Preferences {
  return readPreferences(useRows('preference'));
}

/** The only way that a screen changes data: shown at once, stored on the device, then sent. */
export function save(changes: Changes): void {
  currentAccount().replica.write(changes).catch(showStorageFailure);
  void sendChanges();
}

export function savePreferences(changed: Partial<Preferences>): void {
  save({ put: preferenceRows(changed) });
}

/** Undo puts back every row that the changes touched, as it was. */
export function saveWithUndo(changes: Pick<Changes, 'put' | 'remove'>, message: string): void {
  const { find } = currentAccount().replica;
  const { put = [], remove = [] } = changes;
  const before = [...put, ...remove].map((ref) => find(ref)).filter((row) => row?.deleted === false);
  const added = put.filter((row) => find(row)?.deleted !== false);
  save(changes);
  showToast({ message, undo: () => save({ put: before, remove: added }) });
}

export function removeWithUndo(row: Draft, message: string): void {
  saveWithUndo({ remove: [row] }, message);
}
