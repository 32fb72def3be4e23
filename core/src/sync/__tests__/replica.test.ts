import { describe, expect, it } from 'vitest';

import type { Replica } from '../replica';
import { entry, memoryServer, memoryStore, NOW, openReplica } from './simulation';

const diary = (replica: Replica) =>
  Object.fromEntries(replica.rows('mealEntry').map(({ id, kcal }) => [id, kcal]));

async function sync(...replicas: Replica[]) {
  for (const replica of replicas) {
    await replica.push();
    await replica.pull();
  }
}

describe('a replica', () => {
  it('keeps an unsent write through a restart, and then sends it', async () => {
    const server = memoryServer();
    const store = memoryStore();
    await (await openReplica(server, store)).write({ put: [entry('toast', 90)] });
    const restarted = await openReplica(server, store);
    expect(diary(restarted)).toEqual({ toast: 90 });
    const tablet = await openReplica(server);
    await sync(restarted, tablet);
    expect(diary(tablet)).toEqual({ toast: 90 });
    expect(restarted.hasUnsent()).toBe(false);
  });

  it('lets two tabs write to one storage without losing either', async () => {
    const server = memoryServer();
    const store = memoryStore();
    const [left, right] = [await openReplica(server, store), await openReplica(server, store)];
    await left.write({ put: [entry('left', 1)] });
    await right.write({ put: [entry('right', 2)] });
    await sync(left, right);
    expect(diary(await openReplica(server, store))).toEqual({ left: 1, right: 2 });
  });

  it('never lets a creation overwrite what another device edited or deleted', async () => {
    const server = memoryServer();
    const [phone, tablet] = [await openReplica(server), await openReplica(server)];
    await phone.write({ put: [entry('edited', 400)], remove: [entry('deleted', 0)] });
    await tablet.write({ create: [entry('edited', 500), entry('deleted', 500)] });
    await sync(phone, tablet);
    expect(diary(tablet)).toEqual({ edited: 400 });
  });

  it('orders a slow device’s edit after the row that it changes', async () => {
    const server = memoryServer();
    const phone = await openReplica(server);
    const slow = await openReplica(server, memoryStore(), () => NOW - 86_400_000);
    await phone.write({ put: [entry('soup', 200)] });
    await sync(phone, slow);
    await slow.write({ put: [entry('soup', 250)] });
    await sync(slow, phone);
    expect(diary(phone)).toEqual({ soup: 250 });
  });

  it('opens with recent days only, and reads the rest on request', async () => {
    const server = memoryServer();
    const store = memoryStore();
    const first = await openReplica(server, store);
    await first.write({ put: [entry('old', 1, '2022-03-04'), entry('new', 2)] });
    await sync(first);
    const reopened = await openReplica(server, store);
    expect(diary(reopened)).toEqual({ new: 2 });
    await reopened.loadHistory();
    expect(diary(reopened)).toEqual({ old: 1, new: 2 });
  });

  it('leaves nothing of a moved or deleted row in its old shard', async () => {
    const store = memoryStore();
    const replica = await openReplica(memoryServer(), store);
    await replica.write({ put: [entry('moved', 111), entry('secret', 222)] });
    await sync(replica);
    await replica.write({ put: [entry('moved', 333, '2025-05-05')], remove: [entry('secret', 0)] });
    await sync(replica);
    const stored = [...store.values.values()].join();
    expect(stored).toContain('"kcal":333');
    expect(stored).not.toMatch(/"kcal":(111|222)/);
  });

  it('keeps and reports a refused row, sends the others, and clears it once corrected', async () => {
    const server = memoryServer((row) => 'kcal' in row && row.kcal > 5000);
    const [phone, tablet] = [await openReplica(server), await openReplica(server)];
    await phone.write({ put: [entry('feast', 9000), entry('apple', 90)] });
    await sync(phone, tablet);
    expect(phone.refused.map(({ id }) => id)).toEqual(['feast']);
    expect(diary(phone)).toEqual({ feast: 9000, apple: 90 });
    expect(diary(tablet)).toEqual({ apple: 90 });
    await phone.write({ put: [entry('feast', 900)] });
    await sync(phone, tablet);
    expect(phone.refused).toEqual([]);
    expect(diary(tablet)).toEqual({ feast: 900, apple: 90 });
  });

  it('reports a write that the device could not store, and still sends it', async () => {
    const server = memoryServer();
    const full = { ...memoryStore(), set: () => Promise.reject(new Error('full')) };
    const phone = await openReplica(server, full);
    await expect(phone.write({ put: [entry('toast', 90)] })).rejects.toThrow('full');
    await phone.push();
    const tablet = await openReplica(server);
    await tablet.pull();
    expect(diary(tablet)).toEqual({ toast: 90 });
  });
});
