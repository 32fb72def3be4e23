import type { Logger } from 'pino';

import type { Database } from './database/database';
import type { Model } from './model/model';
import type { Settings } from './settings';

export interface Services {
  database: Database;
  settings: Settings;
  log: Logger;
  now: () => Date;
  /** Set when one is configured. Send it nothing of a user who has not consented. */
  model?: Model;
}

/** What a route knows of the signed-in caller. */
export interface AppEnv {
  Variables: {
    userId: string;
    /** The account's change counter when the request arrived. */
    latestSeq: number;
  };
}
