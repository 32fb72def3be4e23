import type { PullResponse } from '@tracker/core/api/sync';
import type { SyncRow } from '@tracker/core/records/rows';
import { entry, memoryStore, NOW, openReplica } from '@tracker/core/sync/__tests__/simulation';
import type { SyncTransport } from '@tracker/core/sync/replica';
import fc from 'fast-check';
import { afterAll, beforeAll, expect, it } from 'vitest';

import { startStandIn, type StandIn } from '../../stand-in/stand-in';

const HOUR = 3_600_000;
const SKEWS = [0, -30 * HOUR, 5 * HOUR];

let now = NOW;
let server: StandIn;

beforeAll(async () => {
  server = await startStandIn({ now: () => new Date(now) });
});
afterAll(() => server.close());

const device = fc.nat(SKEWS.length - 1);
const id = fc.constantFrom('a', 'b', 'c');
const step = fc.oneof(
  fc.record({
    device,
    does: fc.constant('edit'),
    id,
    day: fc.constantFrom('2027-01-06', '2026-11-15', '2024-02-29'),
  }),
  fc.record({ device, does: fc.constant('delete'), id }),
  fc.record({ device, does: fc.constantFrom('add', 'restart') }),
  fc.record({ device, does: fc.constantFrom('push', 'pull'), isAnswerLost: fc.boolean() }),
);

const sorted = (rows: SyncRow[]) =>
  rows.filter((row) => !row.deleted).sort((a, b) => a.id.localeCompare(b.id));

it('brings three devices with wrong clocks, lost answers and restarts to one diary, losing no write', async () => {
  const property = fc.asyncProperty(fc.array(step, { minLength: 20, maxLength: 50 }), async (steps) => {
    const account = await server.signIn();
    let losesAnswer = false;
    const deliver = <Answer>(answer: Answer) => (losesAnswer ? Promise.reject(new Error('lost')) : answer);
    const transport: SyncTransport = {
      pull: async (since, recentFrom) =>
        deliver(
          (
            await account.get<PullResponse>(
              `/sync?since=${since}${recentFrom ? `&recentFrom=${recentFrom}` : ''}`,
            )
          ).body,
        ),
      push: async (rows) => deliver(await account.push(rows)),
    };
    const stores = SKEWS.map(memoryStore);
    const boot = async (index: number) => {
      const replica = await openReplica(transport, stores[index], () => now + SKEWS[index]);
      await replica.loadHistory();
      return replica;
    };
    const replicas = await Promise.all(SKEWS.map((_, index) => boot(index)));
    // The app writes nothing before its first pull, which is also where it learns the server's time.
    for (const replica of replicas) await replica.pull();

    const lastWritten = new Map<string, number>();
    for (const [count, action] of steps.entries()) {
      now += 1000;
      const replica = replicas[action.device];
      if (action.does === 'edit' || action.does === 'add') {
        const row =
          action.does === 'edit' ? entry(action.id, count, action.day) : entry(`added-${count}`, count);
        await replica.write({ put: [row] });
        lastWritten.set(row.id, count);
      } else if (action.does === 'delete') {
        await replica.write({ remove: [entry(action.id, 0)] });
        lastWritten.delete(action.id);
      } else if (action.does === 'restart') {
        replicas[action.device] = await boot(action.device);
      } else {
        losesAnswer = action.isAnswerLost;
        await replica[action.does]().catch((error) => expect(error.message).toBe('lost'));
        losesAnswer = false;
      }
    }

    for (const replica of replicas) await replica.push();
    const held = sorted(await account.pullAll());
    expect(new Map(held.map((row) => [row.id, row.kcal]))).toEqual(lastWritten);
    for (const [index, replica] of replicas.entries()) {
      await replica.pull();
      expect(sorted(replica.rows('mealEntry'))).toEqual(held);
      expect(sorted((await boot(index)).rows('mealEntry'))).toEqual(held);
    }
  });
  await fc.assert(property, { seed: 2027, numRuns: 30 });
});
