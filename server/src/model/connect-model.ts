import type { Logger } from 'pino';

import type { ModelSettings } from '../settings';
import type { Model } from './model';

/** The SDK is loaded by the first question, so a server with no model never pays for it. */
export function connectModel(settings: ModelSettings | undefined, log: Logger): Model | undefined {
  return settings && { ask: async (task) => (await import('./ask')).ask(task, settings, log) };
}
