import type { Tokens } from '@tracker/core/api/account';
import { localDay, shiftDay } from '@tracker/core/diary/days';
import { accountPrefix, type KeyValueStore } from '@tracker/core/sync/key-value-store';
import { Replica } from '@tracker/core/sync/replica';
import { randomUUID } from 'expo-crypto';

import { accountApi } from '@/services/account-api';
import { resetAddress } from '@/services/app-address';
import { deviceStorage } from '@/services/device-storage';
import { removeExport } from '@/services/export-file';
import { request } from '@/services/http';
import { removePhotos } from '@/services/photo-files';
import { readTokens, writeTokens } from '@/services/token-vault';
import { deviceTimeZone } from '@/utils/time-zone';

import { currentAccount, isCurrent, useAccount, type Account, type SessionEnding } from './account';
import { showStorageFailure, showToast } from './toast';

// Today needs a week for its likeliest usuals; older rows load once it is on screen.
const RECENT_DAYS = 7;

/** Refuses writes once `isOpen` is false, so that a late answer cannot put erased rows back. */
function storeWhile(isOpen: () => boolean): KeyValueStore {
  const refuse = (): Promise<never> => Promise.reject(new Error('The account has been closed'));
  return {
    ...deviceStorage,
    set: (key, value) => (isOpen() ? deviceStorage.set(key, value) : refuse()),
    update: (key, change) => (isOpen() ? deviceStorage.update(key, change) : refuse()),
    removeMany: (keys) => (isOpen() ? deviceStorage.removeMany(keys) : refuse()),
  };
}

async function closeAccount(userId: string, ending: SessionEnding | null): Promise<void> {
  const { account } = useAccount.getState();
  if (account?.userId === userId || (!account && ending === 'deleted')) {
    useAccount.setState({ account: null, ending });
    // Its Undo would write to whoever signs in next.
    showToast(null);
    resetAddress();
  }
  // Another browser tab may have signed in as someone else.
  if ((await readTokens())?.userId === userId) await writeTokens(null);
}

async function eraseAccount(userId: string, ending: SessionEnding | null): Promise<void> {
  await closeAccount(userId, ending);
  await deviceStorage.removeMany(await deviceStorage.keys(accountPrefix(userId)));
  await removePhotos(accountPrefix(userId));
  removeExport();
}

async function openAccount(userId: string): Promise<void> {
  const api = accountApi(userId, (isDeleted) => {
    if (isDeleted) eraseAccount(userId, 'deleted').catch(showStorageFailure);
    // Unsent work stays under the account's own prefix, and goes out when that account signs in again.
    else if (isCurrent(account)) closeAccount(userId, 'expired').catch(showStorageFailure);
  });
  const replica = new Replica({
    userId,
    store: storeWhile(() => isCurrent(account)),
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
  const account: Account = { userId, api, replica };
  await replica.open();
  useAccount.setState({ account, ending: null });
}

export async function resumeSession(): Promise<void> {
  const tokens = await readTokens();
  if (tokens) await openAccount(tokens.userId);
}

export async function startSession(tokens: Tokens): Promise<void> {
  await writeTokens(tokens);
  await openAccount(tokens.userId);
}

/** For an account that the server has adopted, or merged into the one that `tokens` opens. */
export async function replaceSession(oldUserId: string, tokens: Tokens): Promise<void> {
  if (oldUserId !== tokens.userId) await eraseAccount(oldUserId, null);
  await startSession(tokens);
}

/** Clears the device, unsent work included. */
export async function signOut(): Promise<void> {
  const { userId } = currentAccount();
  const tokens = await readTokens();
  await eraseAccount(userId, null);
  if (tokens?.userId !== userId) return;
  // Offline, the sign-in lapses by itself, and nobody holds its tokens any more.
  request('POST', '/auth/sign-out', { body: { refreshToken: tokens.refreshToken } }).catch(() => undefined);
}

export async function deleteAccount(): Promise<void> {
  const { userId, api } = currentAccount();
  await api('DELETE', '/account');
  await eraseAccount(userId, 'deleted').catch(showStorageFailure);
}
