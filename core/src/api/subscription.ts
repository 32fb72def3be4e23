import type { Allowance } from './account';

export const MONTHLY_LIMITS = { messageLimit: 2000, photoLimit: 300 } as const;
export const TRIAL_DAYS = 14;

export function hasSubscription({ tier }: Allowance): boolean {
  return tier === 'trial' || tier === 'subscribed';
}
