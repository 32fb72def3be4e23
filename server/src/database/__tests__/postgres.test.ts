import { execFileSync } from 'node:child_process';

import { sql } from 'drizzle-orm';
import { expect, onTestFinished, test } from 'vitest';

import { createLog } from '../../log';
import { createThrowawayPostgres } from '../../stand-in/throwaway-database';
import { openPostgres } from '../postgres';

const TEST_DATABASE_URL = process.env.TEST_DATABASE_URL;
const CUT_CONNECTIONS = `select pg_terminate_backend(pid, 5000) from pg_stat_activity
  where datname = current_database() and pid <> pg_backend_pid()`;

test.runIf(TEST_DATABASE_URL)('recovers however often PostgreSQL cuts its connections', async () => {
  const { url, drop } = await createThrowawayPostgres(TEST_DATABASE_URL);
  onTestFinished(drop);
  const { database, close } = await openPostgres(url, createLog('silent'));
  const transact = () => database.transaction((transaction) => transaction.execute(sql`select 1 as one`));

  // More rounds than the pool has connections. The cut blocks this process, so the pool cannot notice it first.
  for (let round = 0; round < 11; round++) {
    await expect.poll(transact).toMatchObject({ rows: [{ one: 1 }] });
    execFileSync('psql', [url, '--command', CUT_CONNECTIONS]);
    await expect(transact()).rejects.toThrow();
  }
  await close();
});
