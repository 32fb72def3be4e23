import type { Draft } from '@tracker/core/records/rows';

import { currentAccount } from '@/stores/account';
import { startSession } from '@/stores/session';

/** Signs in against a server that hands over these rows and is then out of reach. */
export async function signInWith(rows: Partial<Draft>[], userId = 'user'): Promise<void> {
  const stamped = rows.map((row) => ({ ...row, updatedAt: '2020-01-01T00:00:00.000Z', deleted: false }));
  const answer = { rows: stamped, cursor: 1, more: false, serverTime: new Date().toISOString() };
  globalThis.fetch = jest.fn(async () => ({ ok: true, status: 200, json: async () => answer })) as never;
  await startSession({ userId, sessionToken: 'session', refreshToken: 'refresh' });
  await currentAccount().replica.pull();
  globalThis.fetch = jest.fn().mockRejectedValue(new TypeError('Network request failed'));
}
