import type { PullResponse, PushResponse } from '@tracker/core/api/sync';
import { dayField } from '@tracker/core/records/fields';
import { MAX_ROWS_PER_PUSH } from '@tracker/core/records/limits';
import { Hono } from 'hono';
import { compress } from 'hono/compress';
import { z } from 'zod';

import { readBody, validate } from '../http/validate';
import type { AppEnv, Services } from '../services';
import { pullPage } from './pull';
import { pushRows } from './push';

const pullSchema = z.object({
  since: z.coerce.number().int().nonnegative().default(0),
  recentFrom: dayField.optional(),
});
const pushSchema = z.object({ rows: z.array(z.unknown()).max(MAX_ROWS_PER_PUSH) });

export function syncRoutes({ database, now }: Services): Hono<AppEnv> {
  return new Hono<AppEnv>()
    .get('/sync', compress(), async (context) => {
      const { userId, latestSeq } = context.var;
      const query = validate(context.req.query(), pullSchema);
      const { jsonRows, cursor, more } = await pullPage(database, { userId, latestSeq, ...query });
      const rest: Omit<PullResponse, 'rows'> = { cursor, more, serverTime: now().toISOString() };
      const body = `{"rows":[${jsonRows.join(',')}],${JSON.stringify(rest).slice(1)}`;
      // The length tells `compress` to leave small answers alone.
      return context.body(body, 200, {
        'Content-Type': 'application/json',
        'Content-Length': String(Buffer.byteLength(body)),
      });
    })
    .post('/sync', async (context) => {
      const { rows } = await readBody(context, pushSchema);
      const outcome = await pushRows(database, context.var.userId, rows, now());
      return context.json<PushResponse>({ ...outcome, serverTime: now().toISOString() });
    });
}
