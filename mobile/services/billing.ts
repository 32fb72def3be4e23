import type { Allowance } from '@tracker/core/api/account';

export interface BillingStatus {
  allowance: Allowance;
  offersTrial: boolean;
  /** As the store writes it. Null where nothing is charged. */
  price: { amount: string; period: 'month' | 'year' } | null;
}

/** The server's allowance once the store is done, or why the store stopped short. */
export type BillingResult = Allowance | 'cancelled' | 'pending';

/** Only the server sets the tier. A call rejects, with the tier unchanged, when the store fails. */
export interface Billing {
  getStatus(): Promise<BillingStatus>;
  startTrial(): Promise<BillingResult>;
  purchase(): Promise<BillingResult>;
  restore(): Promise<BillingResult>;
  /** Reports what the store settles by itself, such as renewals. Returns a function that stops it. */
  watch?(onAllowance: (allowance: Allowance) => void): () => void;
}
