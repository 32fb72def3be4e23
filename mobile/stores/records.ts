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

export function removeWithUndo(row: Draft, message: string): void {
  save({ remove: [row] });
  showToast({ message, undo: () => save({ put: [row] }) });
}
