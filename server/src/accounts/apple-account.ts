import { foodIdFor } from '@tracker/core/records/ids';
import type { SyncRow } from '@tracker/core/records/rows';
import { and, eq, isNull } from 'drizzle-orm';

import { dropLocalPurchases } from '../billing/local-billing';
import type { Database } from '../database/database';
import { accounts, records, type AppleGrant } from '../database/schema';
import { mergeRows } from '../sync/push';

interface AppleIdentity {
  appleSub: string;
  appleGrant: AppleGrant;
}

function foodsIn(row: SyncRow): { id: string; key: string }[] {
  if (row.deleted) return [];
  if (row.table === 'food') return [row];
  if (row.table === 'chatMessage') return row.suggestions.flatMap(({ foods }) => foods);
  return row.table === 'card' ? row.foods : [];
}

/** A Food's id derives from its account, so the ids change too; otherwise every food would get a twin. */
async function moveHistory(transaction: Database, fromId: string, toId: string): Promise<void> {
  const stored = await transaction
    .select({ json: records.json })
    .from(records)
    .where(eq(records.userId, fromId))
    .orderBy(records.seq);
  const foods = stored.flatMap(({ json }) => foodsIn(JSON.parse(json) as SyncRow));
  const newIds = new Map<unknown, string>(foods.map(({ id, key }) => [id, foodIdFor(toId, key)]));
  const rows = stored.map(
    ({ json }) => JSON.parse(json, (_, value) => newIds.get(value) ?? value) as SyncRow,
  );
  await mergeRows(transaction, toId, rows, Date.now());
}

async function lockLocalAccount(transaction: Database, userId: string): Promise<string | undefined> {
  const [account] = await transaction
    .select({ id: accounts.id })
    .from(accounts)
    .where(and(eq(accounts.id, userId), isNull(accounts.appleSub)))
    .for('update');
  return account?.id;
}

/**
 * Finds or creates the Apple id's account. A caller's local account becomes that account or, if there
 * is one already, is merged into it, so that its history is not stranded.
 */
export function appleAccountId(
  database: Database,
  identity: AppleIdentity,
  callerId: string | undefined,
): Promise<string> {
  return database.transaction(async (transaction) => {
    const localId = callerId && (await lockLocalAccount(transaction, callerId));
    const isKnown = (await transaction.$count(accounts, eq(accounts.appleSub, identity.appleSub))) > 0;
    if (localId && !isKnown) {
      await transaction
        .update(accounts)
        .set({ ...identity, localName: null })
        .where(eq(accounts.id, localId));
      await dropLocalPurchases(transaction, localId);
      return localId;
    }

    // Writing the account's row also takes its lock, which merging needs.
    const [account] = await transaction
      .insert(accounts)
      .values(identity)
      .onConflictDoUpdate({ target: accounts.appleSub, set: identity })
      .returning({ id: accounts.id });
    if (localId) {
      await moveHistory(transaction, localId, account!.id);
      await transaction.delete(accounts).where(eq(accounts.id, localId));
    }
    return account!.id;
  });
}
