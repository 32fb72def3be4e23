import { eq } from 'drizzle-orm';

import type { Database } from '../database/database';
import { accounts } from '../database/schema';

export type Account = typeof accounts.$inferSelect;

export async function localAccountId(database: Database, localName: string): Promise<string> {
  const [account] = await database
    .insert(accounts)
    .values({ localName })
    .onConflictDoUpdate({ target: accounts.localName, set: { localName } })
    .returning({ id: accounts.id });
  return account!.id;
}

export async function findAccount(database: Database, userId: string): Promise<Account | undefined> {
  const [account] = await database.select().from(accounts).where(eq(accounts.id, userId));
  return account;
}
