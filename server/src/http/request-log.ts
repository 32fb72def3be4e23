import type { MiddlewareHandler } from 'hono';
import type { Logger } from 'pino';

import type { AppEnv } from '../services';

/** Leaves out queries, headers and bodies, which hold tokens and what people wrote. */
export function logRequests(log: Logger): MiddlewareHandler<AppEnv> {
  return async (context, next) => {
    const start = performance.now();
    await next();
    const { method, path } = context.req;
    const ms = Math.round(performance.now() - start);
    log.info({ method, path, status: context.res.status, ms, userId: context.get('userId') }, 'Request');
  };
}
