import type { Allowance } from '@tracker/core/api/account';

import { currentAccount, isCurrent } from './account';
import { deviceOnlyStore } from './device-only-store';

/** The server's last word on the allowance. */
export const useAllowance = deviceOnlyStore<{ allowance: Allowance | null }>('allowance', {
  allowance: null,
});

export async function refreshAllowance(): Promise<void> {
  const account = currentAccount();
  const allowance = await account.api<Allowance>('GET', '/allowance');
  if (isCurrent(account)) useAllowance.setState({ allowance });
}

export function isSpent(allowance: Allowance | null, unit: 'message' | 'photo'): boolean {
  if (!allowance) return false;
  return unit === 'message'
    ? allowance.messagesUsed >= allowance.messageLimit
    : allowance.photosUsed >= allowance.photoLimit;
}
