import { hasSubscription } from '@tracker/core/api/subscription';
import { useEffect, useState } from 'react';

import type { BillingResult, BillingStatus } from '@/services/billing';
import { feelSuccess } from '@/services/haptics';
import { ApiError } from '@/services/http';

import { applyAllowance, useBilling } from './use-billing';

export type PaywallAction = 'startTrial' | 'purchase' | 'restore';
type Outcome = 'active' | 'inactive' | 'pending' | 'otherAccount';

interface PaywallScreenState {
  canBuy: boolean;
  /** Null until the store has answered. */
  status: BillingStatus | null;
  running: PaywallAction | null;
  outcome: Outcome | null;
  /** Set after a failure. It repeats what failed. */
  retry: (() => void) | null;
  run(action: PaywallAction): void;
}

export function usePaywallScreen(): PaywallScreenState {
  const billing = useBilling();
  const [status, setStatus] = useState<BillingStatus | null>(null);
  const [statusReads, setStatusReads] = useState(0);
  const [running, setRunning] = useState<PaywallAction | null>(null);
  const [outcome, setOutcome] = useState<Outcome | null>(null);
  const [failed, setFailed] = useState<PaywallAction | 'getStatus' | null>(null);

  useEffect(() => {
    billing?.getStatus().then(
      (read) => {
        setStatus(read);
        applyAllowance(read.allowance);
      },
      () => setFailed('getStatus'),
    );
  }, [billing, statusReads]);

  function readStatusAgain(): void {
    setFailed(null);
    setStatusReads((count) => count + 1);
  }

  function settle(result: BillingResult): void {
    if (result === 'cancelled') return;
    if (result === 'pending') return setOutcome(result);
    applyAllowance(result);
    setOutcome(hasSubscription(result) ? 'active' : 'inactive');
    if (hasSubscription(result)) feelSuccess();
  }

  function run(action: PaywallAction): void {
    if (!billing || running) return;
    setRunning(action);
    setOutcome(null);
    setFailed(null);
    billing[action]()
      .then(settle, (error: unknown) => {
        const code = error instanceof ApiError ? error.problem.error : undefined;
        if (code === 'other_account') setOutcome('otherAccount');
        else if (code === 'trial_used') readStatusAgain();
        else setFailed(action);
      })
      .finally(() => setRunning(null));
  }

  return {
    canBuy: billing !== null,
    status,
    running,
    outcome,
    retry: failed && (failed === 'getStatus' ? readStatusAgain : (): void => run(failed)),
    run,
  };
}
