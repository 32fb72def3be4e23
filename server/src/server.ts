import { createApp } from './app';
import type { OpenDatabase } from './database/database';
import { listen, type Listener } from './http/listen';
import type { Services } from './services';

/** Serves the app on an open database, and closes the database when the server closes or cannot start. */
export async function startServer(
  { database, close: closeDatabase }: OpenDatabase,
  services: Omit<Services, 'database'>,
): Promise<Listener> {
  try {
    const listener = await listen(await createApp({ ...services, database }), services.settings);
    return { url: listener.url, close: () => listener.close().finally(closeDatabase) };
  } catch (error) {
    await closeDatabase();
    throw error;
  }
}
