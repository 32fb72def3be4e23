import { eq, sql } from 'drizzle-orm';
import type { Context, MiddlewareHandler } from 'hono';

import { accounts, signIns } from '../database/schema';
import { signInAgain } from '../http/problem';
import type { AppEnv, Services } from '../services';
import { sha256 } from './tokens';

const SESSION_LIFETIME_MS = 60 * 60 * 1000;

type Caller = AppEnv['Variables'];

export function bearerToken(context: Context): string | undefined {
  return context.req.header('Authorization')?.match(/^Bearer +(\S+)$/i)?.[1];
}

/** One query finds the account and its change counter, which is all that an empty pull needs. */
export function callerFinder({ database, now }: Services): (context: Context) => Promise<Caller> {
  const findSignIn = database
    .select({ userId: accounts.id, latestSeq: accounts.seq, refreshedAt: signIns.refreshedAt })
    .from(signIns)
    .innerJoin(accounts, eq(accounts.id, signIns.userId))
    .where(eq(signIns.sessionHash, sql.placeholder('hash')))
    .prepare('find_sign_in');
  return async (context) => {
    const token = bearerToken(context);
    const [signIn] = token ? await findSignIn.execute({ hash: sha256(token) }) : [];
    if (!signIn || now().getTime() - signIn.refreshedAt.getTime() > SESSION_LIFETIME_MS) throw signInAgain();
    return signIn;
  };
}

export function authenticate(services: Services): MiddlewareHandler<AppEnv> {
  const findCaller = callerFinder(services);
  return async (context, next) => {
    const { userId, latestSeq } = await findCaller(context);
    context.set('userId', userId);
    context.set('latestSeq', latestSeq);
    await next();
  };
}
