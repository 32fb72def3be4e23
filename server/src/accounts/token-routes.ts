import { Hono } from 'hono';
import { z } from 'zod';

import { readBody } from '../http/validate';
import type { Services } from '../services';
import { bearerToken } from './authenticate';
import { endSignIn, refreshSignIn } from './tokens';

const bodySchema = z.object({ refreshToken: z.string() });

export function tokenRoutes({ database, now }: Services): Hono {
  return new Hono()
    .post('/auth/refresh', async (context) => {
      const { refreshToken } = await readBody(context, bodySchema);
      return context.json(await refreshSignIn(database, refreshToken, now()));
    })
    .post('/auth/sign-out', async (context) => {
      await endSignIn(database, bearerToken(context) ?? (await readBody(context, bodySchema)).refreshToken);
      return context.json({});
    });
}
