import { eq, lte, sql } from 'drizzle-orm';
import { Hono } from 'hono';
import { z } from 'zod';

import { findAccount } from '../accounts/accounts';
import type { Database } from '../database/database';
import { purchases, subscriptions } from '../database/schema';
import { Problem } from '../http/problem';
import { readBody } from '../http/validate';
import type { AppEnv, Services } from '../services';
import { withAccount } from '../sync/records';
import { readAllowance } from './allowance';
import type { AppStore, StorePurchase } from './app-store';

const purchaseSchema = z.object({ signedTransaction: z.string() });
const notificationSchema = z.object({ signedPayload: z.string() });

function otherAccount(): Problem {
  return new Problem(409, 'other_account', 'This subscription belongs to another account.');
}

/** Nobody, if the account that bought it has been deleted; then whoever restores it takes it. */
async function ownerOf(
  database: Database,
  { subscriptionId, buyerId }: StorePurchase,
): Promise<string | undefined> {
  const [bound] = await database.select().from(subscriptions).where(eq(subscriptions.id, subscriptionId));
  if (bound) return bound.userId;
  return buyerId === undefined ? undefined : (await findAccount(database, buyerId))?.id;
}

/** The newest signature of a transaction wins, so repeats and late arrivals change nothing. */
function record(
  database: Database,
  userId: string,
  { subscriptionId, purchase }: StorePurchase,
): Promise<void> {
  return withAccount(database, userId, async (transaction) => {
    const [bound] = await transaction
      .insert(subscriptions)
      .values({ id: subscriptionId, userId })
      .onConflictDoUpdate({ target: subscriptions.id, set: { id: subscriptionId } })
      .returning();
    if (bound?.userId !== userId) throw otherAccount();

    const { graceEndsAt, ...signed } = purchase;
    await transaction
      .insert(purchases)
      .values({ ...signed, userId })
      .onConflictDoUpdate({
        target: purchases.id,
        set: signed,
        setWhere: lte(purchases.signedAt, signed.signedAt),
      });
    // Only notifications tell of a grace period, so a newer transaction from a device must not clear it.
    await transaction
      .update(purchases)
      .set({ graceEndsAt: sql`greatest(${purchases.graceEndsAt}, ${graceEndsAt?.toISOString() ?? null})` })
      .where(eq(purchases.id, signed.id));
  });
}

export function appStorePurchaseRoutes({ database, now }: Services, appStore: AppStore): Hono<AppEnv> {
  return new Hono<AppEnv>().post('/billing/app-store', async (context) => {
    const { userId } = context.var;
    const { signedTransaction } = await readBody(context, purchaseSchema);
    const bought = await appStore.readTransaction(signedTransaction);
    if (((await ownerOf(database, bought)) ?? userId) !== userId) throw otherAccount();
    await record(database, userId, bought);
    return context.json(await readAllowance(database, userId, now()));
  });
}

export function appStoreNotificationRoutes({ database }: Services, appStore: AppStore): Hono {
  return new Hono().post('/billing/app-store/notifications', async (context) => {
    const { signedPayload } = await readBody(context, notificationSchema);
    const bought = await appStore.readNotification(signedPayload);
    const ownerId = bought && (await ownerOf(database, bought));
    if (bought && ownerId) await record(database, ownerId, bought);
    return context.json({});
  });
}
