import type { Replica } from '@tracker/core/sync/replica';
import { create } from 'zustand';

import type { AccountApi } from '@/services/account-api';

export interface Account {
  userId: string;
  api: AccountApi;
  replica: Replica;
}

/** Why the last account was closed, unless the user signed out. */
export type SessionEnding = 'expired' | 'deleted';

interface AccountState {
  account: Account | null;
  /** Rises whenever the replica changes, which is what re-runs the selectors that read it. */
  revision: number;
  ending: SessionEnding | null;
}

export const useAccount = create<AccountState>(() => ({ account: null, revision: 0, ending: null }));

export function currentAccount(): Account {
  const { account } = useAccount.getState();
  if (!account) throw new Error('Nobody is signed in');
  return account;
}

export function isCurrent(account: Account): boolean {
  return useAccount.getState().account === account;
}
