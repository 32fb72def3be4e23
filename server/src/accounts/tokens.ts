import { createHash, createHmac, randomBytes } from 'node:crypto';

import type { Tokens } from '@tracker/core/api/account';
import { subDays } from 'date-fns/subDays';
import { and, eq, gt, lt, or, type SQL } from 'drizzle-orm';

import type { Database } from '../database/database';
import { signIns } from '../database/schema';
import { signInAgain } from '../http/problem';

const IDLE_DAYS_BEFORE_SIGN_OUT = 180;

export function sha256(secret: string): string {
  return createHash('sha256').update(secret).digest('hex');
}

function randomSecret(): string {
  return randomBytes(32).toString('base64url');
}

/** The same token and salt give the same pair, so a repeated refresh can be given its lost answer. */
function tokensAfter(token: string, salt: string, userId: string): Tokens {
  const derive = (purpose: string): string =>
    createHmac('sha256', salt).update(`${purpose} ${token}`).digest('base64url');
  return { userId, sessionToken: derive('session'), refreshToken: derive('refresh') };
}

function hashesOf({ sessionToken, refreshToken }: Tokens): { sessionHash: string; refreshHash: string } {
  return { sessionHash: sha256(sessionToken), refreshHash: sha256(refreshToken) };
}

function holdsRefreshToken(refreshToken: string): SQL | undefined {
  const hash = sha256(refreshToken);
  return or(eq(signIns.refreshHash, hash), eq(signIns.previousRefreshHash, hash));
}

export async function startSignIn(database: Database, userId: string, now: Date): Promise<Tokens> {
  await database
    .delete(signIns)
    .where(and(eq(signIns.userId, userId), lt(signIns.refreshedAt, subDays(now, IDLE_DAYS_BEFORE_SIGN_OUT))));
  const tokens = { userId, sessionToken: randomSecret(), refreshToken: randomSecret() };
  await database
    .insert(signIns)
    .values({ userId, ...hashesOf(tokens), rotationSalt: randomSecret(), refreshedAt: now });
  return tokens;
}

/** A refresh token stays good until its successor has been used. */
export function refreshSignIn(database: Database, refreshToken: string, now: Date): Promise<Tokens> {
  return database.transaction(async (transaction) => {
    const [signIn] = await transaction
      .select()
      .from(signIns)
      .where(
        and(
          holdsRefreshToken(refreshToken),
          gt(signIns.refreshedAt, subDays(now, IDLE_DAYS_BEFORE_SIGN_OUT)),
        ),
      )
      .for('update');
    if (!signIn) throw signInAgain();
    const previousRefreshHash = sha256(refreshToken);
    const isRepeat = signIn.previousRefreshHash === previousRefreshHash;
    const rotationSalt = isRepeat ? signIn.rotationSalt : randomSecret();
    const tokens = tokensAfter(refreshToken, rotationSalt, signIn.userId);
    await transaction
      .update(signIns)
      .set({ ...hashesOf(tokens), previousRefreshHash, rotationSalt, refreshedAt: now })
      .where(eq(signIns.id, signIn.id));
    return tokens;
  });
}

/** Takes either token of the sign-in. */
export async function endSignIn(database: Database, token: string): Promise<void> {
  await database.delete(signIns).where(or(eq(signIns.sessionHash, sha256(token)), holdsRefreshToken(token)));
}
