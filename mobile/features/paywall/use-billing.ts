import type { Allowance } from '@tracker/core/api/account';
import { useEffect, useMemo } from 'react';

import type { Billing } from '@/services/billing';
import { appStoreBilling } from '@/services/billing-app-store';
import { localBilling } from '@/services/billing-local';
import { useAccount } from '@/stores/account';
import { useAllowance } from '@/stores/allowance';
import { useDevice } from '@/stores/device';
import { deliverMessages } from '@/stores/outbox';

/** The store that the server asks for, or null where this device cannot buy. */
export function useBilling(): Billing | null {
  const account = useAccount((state) => state.account);
  const isLocal = useDevice(({ server }) => server?.billing.store === 'local');
  const productId = useDevice(({ server }) =>
    server?.billing.store === 'appStore' ? server.billing.productId : null,
  );
  return useMemo(() => {
    if (!account) return null;
    if (productId) return appStoreBilling(account, productId);
    return isLocal ? localBilling(account) : null;
  }, [account, isLocal, productId]);
}

/** Takes a new allowance and sends the messages that were waiting for it. */
export function applyAllowance(allowance: Allowance): void {
  if (allowance.userId !== useAccount.getState().account?.userId) return;
  useAllowance.setState({ allowance });
  void deliverMessages();
}

/** Hands the server whatever the store settles while the Paywall is closed. */
export function useStoreUpdates(): void {
  const billing = useBilling();
  useEffect(() => billing?.watch?.(applyAllowance), [billing]);
}
