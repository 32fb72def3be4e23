import { Hono } from 'hono';

import type { AppEnv, Services } from '../services';
import { readAllowance } from './allowance';

export function allowanceRoutes({ database, now }: Services): Hono<AppEnv> {
  return new Hono<AppEnv>().get('/allowance', async (context) =>
    context.json(await readAllowance(database, context.var.userId, now())),
  );
}
