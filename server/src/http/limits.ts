import type { Context, MiddlewareHandler } from 'hono';
import { bodyLimit } from 'hono/body-limit';
import { RateLimiterMemory, type RateLimiterRes } from 'rate-limiter-flexible';

import type { AppEnv } from '../services';
import { Problem } from './problem';

const LARGE_BODY_PATHS = new Set(['/sync', '/chat']);

function bodyUpTo(kilobytes: number): MiddlewareHandler {
  return bodyLimit({
    maxSize: kilobytes * 1024,
    onError: (context) => {
      // The rest of the body is never read, so the connection cannot carry another request.
      context.header('Connection', 'close');
      throw new Problem(413, 'too_large', `The body is larger than ${kilobytes} KB.`);
    },
  });
}

export function limitBodySize(): MiddlewareHandler {
  const [small, large] = [bodyUpTo(128), bodyUpTo(8 * 1024)];
  return (context, next) => (LARGE_BODY_PATHS.has(context.req.path) ? large : small)(context, next);
}

export interface RateLimit {
  /** Counts one call, and answers 429 when the key has had its share of this minute. */
  count: (context: Context, key: string) => Promise<void>;
  forgive: (key: string) => Promise<unknown>;
}

export function perMinute(points: number): RateLimit {
  const limiter = new RateLimiterMemory({ points, duration: 60 });
  return {
    count: async (context, key) => {
      await limiter.consume(key).catch(({ msBeforeNext }: RateLimiterRes) => {
        const seconds = Math.ceil(msBeforeNext / 1000);
        context.header('Retry-After', String(seconds));
        throw new Problem(429, 'rate_limited', `More than ${points} in a minute. Try again in ${seconds} s.`);
      });
    },
    forgive: (key) => limiter.reward(key),
  };
}

export function limitAccountRate(requestsPerMinute: number): MiddlewareHandler<AppEnv> {
  const limit = perMinute(requestsPerMinute);
  return async (context, next) => {
    await limit.count(context, context.var.userId);
    await next();
  };
}
