import { eq, type SQL } from 'drizzle-orm';

import type { Database } from '../database/database';
import { accounts, deletedAccounts } from '../database/schema';
import type { Account } from './accounts';
import { sha256 } from './tokens';

/** Every other table cascades from the account's row. Only a hash of its random id stays. */
export function eraseAccount(database: Database, which: SQL): Promise<Account | undefined> {
  return database.transaction(async (transaction) => {
    const [account] = await transaction.delete(accounts).where(which).returning();
    if (account) await transaction.insert(deletedAccounts).values({ idHash: sha256(account.id) });
    return account;
  });
}

/** An account that is merely unknown, as after restoring a backup, must not make devices erase their copy. */
export async function wasErased(database: Database, userId: string): Promise<boolean> {
  return (await database.$count(deletedAccounts, eq(deletedAccounts.idHash, sha256(userId)))) > 0;
}
