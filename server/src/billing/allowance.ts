import type { Allowance } from '@tracker/core/api/account';
import { and, eq } from 'drizzle-orm';

import type { Database } from '../database/database';
import { purchases, usage } from '../database/schema';
import { Problem } from '../http/problem';
import { entitlementOf } from './entitlement';

export type Cost = 'message' | 'photo';

async function readQuota(
  database: Database,
  userId: string,
  now: Date,
): Promise<{ quota: string; allowance: Allowance }> {
  const bought = await database.select().from(purchases).where(eq(purchases.userId, userId));
  const { quota, renewsAt, ...granted } = entitlementOf(bought, now);
  const [used] = await database
    .select()
    .from(usage)
    .where(and(eq(usage.userId, userId), eq(usage.quota, quota)));
  const allowance: Allowance = {
    userId,
    messagesUsed: used?.messages ?? 0,
    photosUsed: used?.photos ?? 0,
    ...granted,
    trialEndsAt: bought.find(({ isTrial }) => isTrial)?.expiresAt.toISOString() ?? null,
    trialAvailable: bought.length === 0,
    renewsAt: renewsAt?.toISOString() ?? null,
  };
  return { quota, allowance };
}

export async function readAllowance(database: Database, userId: string, now: Date): Promise<Allowance> {
  return (await readQuota(database, userId, now)).allowance;
}

/** Answers 402 when nothing is left. Use it to refuse early; `spendAllowance` has the last word. */
export function checkAllowance(allowance: Allowance, cost: Cost): void {
  const [used, limit] =
    cost === 'photo'
      ? [allowance.photosUsed, allowance.photoLimit]
      : [allowance.messagesUsed, allowance.messageLimit];
  if (used >= limit) throw new Problem(402, 'allowance_spent', `All ${limit} ${cost}s have been used.`);
}

/** Spends one, or answers 402. Call inside `withAccount`, whose lock keeps the count exact. */
export async function spendAllowance(
  transaction: Database,
  userId: string,
  cost: Cost,
  now: Date,
): Promise<Allowance> {
  const { quota, allowance } = await readQuota(transaction, userId, now);
  checkAllowance(allowance, cost);
  const used = {
    messages: allowance.messagesUsed + Number(cost === 'message'),
    photos: allowance.photosUsed + Number(cost === 'photo'),
  };
  await transaction
    .insert(usage)
    .values({ userId, quota, ...used })
    .onConflictDoUpdate({ target: [usage.userId, usage.quota], set: used });
  return { ...allowance, messagesUsed: used.messages, photosUsed: used.photos };
}
