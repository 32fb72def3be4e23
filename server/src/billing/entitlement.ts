import { MONTHLY_LIMITS } from '@tracker/core/api/subscription';
import type { Tier } from '@tracker/core/records/vocabulary';
import { addMonths } from 'date-fns/addMonths';
import { differenceInMonths } from 'date-fns/differenceInMonths';

import type { purchases } from '../database/schema';

export type Purchase = typeof purchases.$inferSelect;

const FREE_GRANT = { quota: 'free', messageLimit: 50, photoLimit: 10, renewsAt: null };
// The store's months differ from ours by hours or days, and that remainder is not a month of its own.
const SHORTEST_MONTH_MS = 7 * 24 * 60 * 60 * 1000;

export interface Entitlement {
  tier: Tier;
  /** Names the counter that is being spent. */
  quota: string;
  messageLimit: number;
  photoLimit: number;
  renewsAt: Date | null;
}

function givesAccess({ revoked, expiresAt, graceEndsAt }: Purchase, now: Date): boolean {
  return !revoked && (expiresAt > now || (graceEndsAt !== null && graceEndsAt > now));
}

function monthOf({ id, startsAt, expiresAt }: Purchase, now: Date): Pick<Entitlement, 'quota' | 'renewsAt'> {
  const lastMonth = Math.max(0, differenceInMonths(expiresAt.getTime() - SHORTEST_MONTH_MS, startsAt));
  const month = Math.min(Math.max(0, differenceInMonths(now, startsAt)), lastMonth);
  return {
    quota: `${id}/${month}`,
    renewsAt: month === lastMonth ? expiresAt : addMonths(startsAt, month + 1),
  };
}

/** What an account's purchases give it at this moment. Only their dates decide. */
export function entitlementOf(bought: Purchase[], now: Date): Entitlement {
  const running = bought
    .filter((purchase) => givesAccess(purchase, now))
    .sort((a, b) => b.startsAt.getTime() - a.startsAt.getTime() || Number(a.isTrial) - Number(b.isTrial));
  // The store may renew a day early, and the new period then waits for its start.
  const current = running.find(({ startsAt }) => startsAt <= now) ?? running[0];
  if (!current) return { tier: bought.length > 0 ? 'expired' : 'free', ...FREE_GRANT };
  return { tier: current.isTrial ? 'trial' : 'subscribed', ...MONTHLY_LIMITS, ...monthOf(current, now) };
}
