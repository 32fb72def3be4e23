import { create } from 'zustand';

import { currentAccount, isCurrent, type Account } from './account';
import { showStorageFailure } from './toast';

/** Whether the last call reached the server. */
export const useConnection = create(() => ({ isReachable: true }));

/** Runs calls to the server. Resolves to false, and shows the app as offline, if they fail. */
export async function whileReachable(calls: (account: Account) => Promise<unknown>): Promise<boolean> {
  const account = currentAccount();
  const isReachable = await calls(account).then(
    () => true,
    (error: unknown) => {
      if (error instanceof Error && error.name === 'QuotaExceededError') showStorageFailure();
      return false;
    },
  );
  if (isCurrent(account)) useConnection.setState({ isReachable });
  return isReachable;
}

export function sendChanges(): Promise<boolean> {
  return whileReachable(({ replica }) => replica.push());
}

export function syncRecords(): Promise<boolean> {
  return whileReachable(async ({ replica }) => {
    await replica.push();
    await replica.pull();
  });
}
