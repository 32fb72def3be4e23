import type { SyncRow } from '@tracker/core/records/rows';
import { eq } from 'drizzle-orm';
import { Hono } from 'hono';
import { stream } from 'hono/streaming';

import { readAllowance } from '../billing/allowance';
import type { Database } from '../database/database';
import { accounts } from '../database/schema';
import { signInAgain } from '../http/problem';
import type { AppEnv, Services } from '../services';
import { pullPage, type PullRequest } from '../sync/pull';
import { findAccount } from './accounts';
import type { AppleService } from './apple-service';
import { eraseAccount } from './deletion';

/** The items of a JSON array, a page at a time, so that years of history never sit in memory. */
async function* liveRowsAsJson(database: Database, request: PullRequest): AsyncGenerator<string> {
  let separator = '\n';
  let page = { jsonRows: [] as string[], cursor: request.since, more: true };
  while (page.more) {
    page = await pullPage(database, { ...request, since: page.cursor });
    const live = page.jsonRows.filter((json) => !(JSON.parse(json) as SyncRow).deleted);
    if (live.length === 0) continue;
    yield separator + live.join(',\n');
    separator = ',\n';
  }
}

export function accountRoutes(
  { database, log, now }: Services,
  apple: AppleService | undefined,
): Hono<AppEnv> {
  return new Hono<AppEnv>()
    .delete('/account', async (context) => {
      const deleted = await eraseAccount(database, eq(accounts.id, context.var.userId));
      if (deleted?.appleGrant) {
        await apple
          ?.revoke(deleted.appleGrant)
          .catch((error: unknown) => log.warn({ error }, 'Apple did not revoke a deleted account’s token'));
      }
      return context.json({});
    })
    .get('/account/export', async (context) => {
      const { userId, latestSeq } = context.var;
      const account = await findAccount(database, userId);
      if (!account) throw signInAgain();
      const { id, localName, appleSub, createdAt } = account;
      const heading = JSON.stringify({
        exportedAt: now(),
        account: { id, localName, appleSub, createdAt },
        allowance: await readAllowance(database, userId, now()),
      });
      context.header('Content-Type', 'application/json');
      context.header('Content-Disposition', 'attachment; filename="food-training-tracker.json"');
      return stream(
        context,
        async (body) => {
          await body.write(`${heading.slice(0, -1)},"rows":[`);
          for await (const rows of liveRowsAsJson(database, { userId, latestSeq, since: 0 }))
            await body.write(rows);
          await body.write('\n]}');
        },
        async (error) => log.error({ error }, 'An export was cut short'),
      );
    });
}
