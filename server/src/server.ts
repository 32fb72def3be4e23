import { createApp } from './app';
import { Conversation } from './assistant/conversation';
import type { OpenDatabase } from './database/database';

import { listen, type Listener } from './http/listen';
import type { Services } from './services';

const WARM_UP_DELAY_MS = 1000;

/** Serves the app on an open database, and closes the database when the server closes or cannot start. */
export async function startServer(
  { database, close: closeDatabase }: OpenDatabase,
  services: Omit<Services, 'database'>,
): Promise<Listener> {
  try {
    const listener = await listen(await createApp({ ...services, database }), services.settings);
    // The first reading builds the reader's index and patterns. Doing it now spares the first message the wait.
    setTimeout(() => new Conversation().say('I had two eggs and a slice of toast'), WARM_UP_DELAY_MS).unref();
    return { url: listener.url, close: () => listener.close().finally(closeDatabase) };
  } catch (error) {
    await closeDatabase();
    throw error;
  }
}
