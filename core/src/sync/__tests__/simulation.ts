import type { SyncRow } from '../../records/rows';
import { rowKey, supersedes } from '../changes';
import type { KeyValueStore } from '../key-value-store';
import { Replica, type SyncTransport } from '../replica';

export const NOW = Date.parse('2027-01-06T12:00:00Z');

export function memoryStore(): KeyValueStore & { values: Map<string, string> } {
  const values = new Map<string, string>();
  return {
    values,
    keys: async (prefix) => [...values.keys()].filter((key) => key.startsWith(prefix)),
    getMany: async (keys) => keys.map((key) => values.get(key)),
    set: async (key, value) => void values.set(key, value),
    update: async (key, change) => void values.set(key, change(values.get(key))),
    removeMany: async (keys) => keys.forEach((key) => values.delete(key)),
  };
}

/** Holds rows as the server does, for tests that need no network. */
export function memoryServer(refuses: (row: SyncRow) => boolean = () => false) {
  const log = new Map<string, { row: SyncRow; seq: number }>();
  let seq = 0;
  const serverTime = new Date(NOW).toISOString();
  const transport: SyncTransport = {
    pull: async (since) => ({
      rows: [...log.values()].filter((held) => held.seq > since).map(({ row }) => row),
      cursor: seq,
      more: false,
      serverTime,
    }),
    push: async (rows) => {
      const rejected = rows.flatMap((row, index) => (refuses(row) ? [{ index, reason: 'refused' }] : []));
      const lost = rows.filter((row) => !refuses(row) && !supersedes(row, log.get(rowKey(row))?.row));
      for (const row of rows)
        if (!refuses(row) && !lost.includes(row)) log.set(rowKey(row), { row, seq: ++seq });
      return { rows: lost.map((row) => log.get(rowKey(row))!.row), rejected, serverTime };
    },
  };
  return transport;
}

export async function openReplica(transport: SyncTransport, store = memoryStore(), clock = () => NOW) {
  const replica = new Replica({
    userId: 'user',
    store,
    transport,
    recentFrom: '2026-12-30',
    clock,
    newId: () => crypto.randomUUID(),
    onChange: () => {},
  });
  await replica.open();
  return replica;
}

export function entry(id: string, kcal: number, day = '2027-01-06') {
  return {
    table: 'mealEntry' as const,
    id,
    name: id,
    kcal,
    proteinG: null,
    carbG: null,
    fatG: null,
    eatenAt: `${day}T08:00:00.000Z`,
    timeZone: 'UTC',
    day,
    source: 'manual' as const,
    usualMealId: null,
    items: [],
  };
}
