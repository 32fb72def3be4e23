import type { Tokens } from '@tracker/core/api/account';
import { localDay, shiftDay } from '@tracker/core/diary/days';
import { accountPrefix } from '@tracker/core/sync/key-value-store';
import { Replica } from '@tracker/core/sync/replica';
import { randomUUID } from 'expo-crypto';

import { accountApi } from '@/services/account-api';
import { deviceStorage } from '@/services/device-storage';
import { removePhotos } from '@/services/photo-files';
import { readTokens, writeTokens } from '@/services/token-vault';
import { deviceTimeZone } from '@/utils/time-zone';

import { currentAccount, useAccount } from './account';

// Today needs a week for its likeliest usuals; older rows load once it is on screen.
const RECENT_DAYS = 7;

function closeAccount(userId: string, wasSignedOut: boolean): void {
  if (useAccount.getState().account?.userId === userId) useAccount.setState({ account: null, wasSignedOut });
}

async function openAccount(userId: string): Promise<void> {
  // Unsent work stays under the account's own prefix, and goes out when that account signs in again.
  const api = accountApi(userId, () => closeAccount(userId, true));
  const replica = new Replica({
    userId,
    store: deviceStorage,
    transport: {
      pull: (since, recentFrom) =>
        api('GET', `/sync?since=${since}${recentFrom ? `&recentFrom=${recentFrom}` : ''}`),
      push: (rows) => api('POST', '/sync', { body: { rows } }),
    },
    recentFrom: shiftDay(localDay(new Date(), deviceTimeZone()), -RECENT_DAYS),
    clock: Date.now,
    newId: randomUUID,
    onChange: () => useAccount.setState(({ revision }) => ({ revision: revision + 1 })),
  });
  await replica.open();
  useAccount.setState({ account: { userId, api, replica }, wasSignedOut: false });
}

export async function resumeSession(): Promise<void> {
  const tokens = await readTokens();
  if (tokens) await openAccount(tokens.userId);
}

export async function startSession(tokens: Tokens): Promise<void> {
  await writeTokens(tokens);
  await openAccount(tokens.userId);
}

/** Leaves the account's data on the device unless `erase` is set. */
export async function endSession({ erase }: { erase: boolean }): Promise<void> {
  const { userId } = currentAccount();
  closeAccount(userId, false);
  await writeTokens(null);
  if (!erase) return;
  await deviceStorage.removeMany(await deviceStorage.keys(accountPrefix(userId)));
  await removePhotos(accountPrefix(userId));
}
