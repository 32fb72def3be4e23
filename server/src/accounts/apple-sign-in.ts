import { eq, lt } from 'drizzle-orm';
import { Hono } from 'hono';
import { z } from 'zod';

import type { Database } from '../database/database';
import { accounts, signIns, usedNonces } from '../database/schema';
import { readBody, validate } from '../http/validate';
import type { Services } from '../services';
import { appleAccountId } from './apple-account';
import { appleCallbackRoutes } from './apple-callback';
import { appleRefused, type AppleService } from './apple-service';
import { bearerToken, callerFinder } from './authenticate';
import { eraseAccount } from './deletion';
import { sha256, startSignIn } from './tokens';

const signInSchema = z.object({
  identityToken: z.string(),
  authorizationCode: z.string(),
  nonce: z.string().min(16),
});
const identitySchema = z.object({
  sub: z.string().min(1),
  aud: z.string(),
  exp: z.number(),
  nonce: z.string(),
});

const notificationSchema = z.object({ payload: z.string() });
const eventSchema = z.object({ type: z.string(), sub: z.string() });

/** A nonce is remembered for as long as its token is valid. */
async function spendNonce(database: Database, hash: string, expiresAt: Date, now: Date): Promise<void> {
  await database.delete(usedNonces).where(lt(usedNonces.expiresAt, now));
  const fresh = await database
    .insert(usedNonces)
    .values({ hash, expiresAt })
    .onConflictDoNothing()
    .returning();
  if (fresh.length === 0) throw appleRefused();
}

async function applyEvent(database: Database, { type, sub }: z.output<typeof eventSchema>): Promise<void> {
  const isTheirs = eq(accounts.appleSub, sub);
  // Apple's documents spell this event both ways.
  if (type === 'account-delete' || type === 'account-deleted') await eraseAccount(database, isTheirs);
  if (type === 'consent-revoked') {
    const [account] = await database.update(accounts).set({ appleGrant: null }).where(isTheirs).returning();
    if (account) await database.delete(signIns).where(eq(signIns.userId, account.id));
  }
}

export function appleSignInRoutes(services: Services, apple: AppleService): Hono {
  const { database, now } = services;
  const findCaller = callerFinder(services);

  return new Hono()
    .route('/', appleCallbackRoutes(services.settings))
    .post('/auth/apple', async (context) => {
      const { identityToken, authorizationCode, nonce } = await readBody(context, signInSchema);
      // An expired session is refused before anything is spent, so the app can refresh it and repeat.
      const caller = bearerToken(context) ? await findCaller(context) : undefined;
      const identity = identitySchema.safeParse(await apple.verify(identityToken)).data;
      if (identity?.nonce !== sha256(nonce)) throw appleRefused();

      await spendNonce(database, identity.nonce, new Date(identity.exp * 1000), now());
      const appleGrant = await apple.exchange(authorizationCode, identity.aud, identity.sub);
      const userId = await appleAccountId(database, { appleSub: identity.sub, appleGrant }, caller?.userId);
      return context.json(await startSignIn(database, userId, now()));
    })
    .post('/auth/apple/notifications', async (context) => {
      const { payload } = await readBody(context, notificationSchema);
      const { events } = await apple.verify(payload);
      await applyEvent(
        database,
        validate(typeof events === 'string' ? JSON.parse(events) : events, eventSchema),
      );
      return context.json({});
    });
}
