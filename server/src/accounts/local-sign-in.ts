import { timingSafeEqual } from 'node:crypto';

import { getConnInfo } from '@hono/node-server/conninfo';
import { nameField } from '@tracker/core/records/fields';
import { Hono, type Context } from 'hono';
import { z } from 'zod';

import { perMinute } from '../http/limits';
import { isLoopback } from '../http/loopback';
import { Problem } from '../http/problem';
import { readBody } from '../http/validate';
import type { Services } from '../services';
import { localAccountId } from './accounts';
import { sha256, startSignIn } from './tokens';

const WRONG_PASSPHRASES_PER_MINUTE = 10;
const PROXY_HEADER = /^(forwarded|via|x-forwarded-.+|x-real-ip|cf-connecting-ip|true-client-ip)$/;

const bodySchema = z.object({ name: nameField, passphrase: z.string().default('') });

function remoteAddress(context: Context): string {
  return getConnInfo(context).remote.address ?? '';
}

/** A proxy, a rebound host name and another site's page all connect from loopback too. */
function isFromThisComputer(context: Context, appOrigin: string | undefined): boolean {
  const url = new URL(context.req.url);
  const origin = context.req.header('Origin');
  return (
    isLoopback(remoteAddress(context)) &&
    isLoopback(url.hostname) &&
    !Object.keys(context.req.header()).some((name) => PROXY_HEADER.test(name)) &&
    (origin
      ? [url.origin, appOrigin].includes(origin)
      : context.req.header('Sec-Fetch-Site') !== 'cross-site')
  );
}

function isSameSecret(given: string, expected: string): boolean {
  return timingSafeEqual(Buffer.from(sha256(given.trim())), Buffer.from(sha256(expected.trim())));
}

export function localSignInRoutes({ database, settings, now }: Services): Hono {
  const guesses = perMinute(WRONG_PASSPHRASES_PER_MINUTE);

  return new Hono().post('/auth/local', async (context) => {
    const { name, passphrase } = await readBody(context, bodySchema);
    if (settings.localPassphrase) {
      await guesses.count(context, remoteAddress(context));
      if (!isSameSecret(passphrase, settings.localPassphrase)) {
        throw new Problem(403, 'wrong_passphrase', 'That is not the passphrase.');
      }
      await guesses.forgive(remoteAddress(context));
    } else if (!isFromThisComputer(context, settings.appOrigin)) {
      throw new Problem(403, 'not_this_computer', 'Local sign-in answers only the computer that it runs on.');
    }
    const userId = await localAccountId(database, name.normalize());
    return context.json(await startSignIn(database, userId, now()));
  });
}
