import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import pg from 'pg';
import type { Logger } from 'pino';

import { StartError } from '../start-error';
import { MIGRATIONS, type OpenDatabase } from './database';

const MIGRATION_LOCK = 4680;
const CONNECT_TIMEOUT_MS = 10_000;

/** Processes that start together take turns. The lock ends with the connection. */
async function migrateAlone(config: pg.ClientConfig): Promise<void> {
  const client = new pg.Client(config);
  await client.connect().catch((error: NodeJS.ErrnoException) => {
    throw new StartError(`Cannot connect to DATABASE_URL: ${error.message || error.code}`);
  });
  try {
    await client.query('select pg_advisory_lock($1)', [MIGRATION_LOCK]);
    await migrate(drizzle(client), MIGRATIONS);
  } finally {
    await client.end();
  }
}

export async function openPostgres(connectionString: string, log: Logger): Promise<OpenDatabase> {
  const config = { connectionString, connectionTimeoutMillis: CONNECT_TIMEOUT_MS };
  await migrateAlone(config);
  const pool = new pg.Pool(config);
  // An 'error' event that nobody hears ends the process, and a restart of PostgreSQL sends many.
  const noteLoss = (error: Error): void => log.warn({ error }, 'Lost a database connection');
  pool.on('error', noteLoss);
  pool.on('connect', (client) => client.on('error', noteLoss));

  const database = drizzle(pool);
  // Drizzle's own version never gives a connection back if `begin` fails, which in time empties the pool.
  database.transaction = async (work, options) => {
    const client = await pool.connect();
    return drizzle(client)
      .transaction(work, options)
      .finally(() => client.release());
  };
  return { database, close: () => pool.end() };
}
