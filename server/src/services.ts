import type { Logger } from 'pino';

import type { Database } from './database/database';
import type { Settings } from './settings';

export interface Services {
  database: Database;
  settings: Settings;
  log: Logger;
  now: () => Date;
}

/** What a route knows of the signed-in caller. */
export interface AppEnv {
  Variables: {
    userId: string;
    /** The account's change counter when the request arrived. */
    latestSeq: number;
  };
}
