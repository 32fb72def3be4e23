import { Hono } from 'hono';
import { z } from 'zod';

import { Problem } from '../http/problem';
import { readBody } from '../http/validate';
import type { Services } from '../services';
import { bearerToken } from './authenticate';
import { wasErased } from './deletion';
import { endSignIn, refreshSignIn } from './tokens';

const bodySchema = z.object({ refreshToken: z.string(), userId: z.string().optional() });

export function tokenRoutes({ database, now }: Services): Hono {
  return new Hono()
    .post('/auth/refresh', async (context) => {
      const { refreshToken, userId } = await readBody(context, bodySchema);
      if (userId && (await wasErased(database, userId)))
        throw new Problem(401, 'account_deleted', 'This account has been deleted.');
      return context.json(await refreshSignIn(database, refreshToken, now()));
    })
    .post('/auth/sign-out', async (context) => {
      await endSignIn(database, bearerToken(context) ?? (await readBody(context, bodySchema)).refreshToken);
      return context.json({});
    });
}
