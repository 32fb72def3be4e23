import type { Row, RowRef, SyncRow, Table } from '../records/rows';
import { supersedes } from './changes';

type Layer = Map<Table, Map<string, SyncRow>>;

function tableOf(layer: Layer, table: Table): Map<string, SyncRow> {
  const rows = layer.get(table) ?? new Map<string, SyncRow>();
  layer.set(table, rows);
  return rows;
}

function keepNewest(layer: Layer, rows: Iterable<SyncRow>): SyncRow[] {
  const kept: SyncRow[] = [];
  for (const row of rows) {
    const table = tableOf(layer, row.table);
    if (!supersedes(row, table.get(row.id))) continue;
    table.set(row.id, row);
    kept.push(row);
  }
  return kept;
}

/** An account's rows in memory: what the server has confirmed, under what this device has yet to send. */
export class RowLayers {
  private readonly confirmed: Layer = new Map();
  private unsent: Layer = new Map();
  private readonly liveRows = new Map<Table, Row[]>();

  find<T extends Table>({ table, id }: RowRef<T>): SyncRow<T> | undefined {
    const confirmed = this.findConfirmed({ table, id });
    const unsent = this.unsent.get(table)?.get(id);
    return (unsent && supersedes(unsent, confirmed) ? unsent : confirmed) as SyncRow<T> | undefined;
  }

  findConfirmed({ table, id }: RowRef): SyncRow | undefined {
    return this.confirmed.get(table)?.get(id);
  }

  /** The same array until the table changes, so that screens can compare by identity. */
  rows<T extends Table>(table: T): Row<T>[] {
    let rows = this.liveRows.get(table);
    if (!rows) {
      const unsent = tableOf(this.unsent, table);
      const settled = [...tableOf(this.confirmed, table).values()].filter((row) => !unsent.has(row.id));
      const changed = [...unsent.keys()].map((id) => this.find<Table>({ table, id })!);
      rows = settled.concat(changed).filter((row) => !row.deleted);
      this.liveRows.set(table, rows);
    }
    return rows as Row<T>[];
  }

  addConfirmed(rows: Iterable<SyncRow>): void {
    for (const row of keepNewest(this.confirmed, rows)) this.liveRows.delete(row.table);
  }

  setUnsent(rows: Iterable<SyncRow>): void {
    const previous = this.unsent;
    this.unsent = new Map();
    keepNewest(this.unsent, rows);
    for (const table of new Set([...previous.keys(), ...this.unsent.keys()])) {
      const before = tableOf(previous, table);
      const after = tableOf(this.unsent, table);
      const isSame = before.size === after.size && [...after].every(([id, row]) => before.get(id) === row);
      if (!isSame) this.liveRows.delete(table);
    }
  }
}
