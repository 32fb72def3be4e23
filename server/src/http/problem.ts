import type { ApiProblem } from '@tracker/core/api/account';
import type { ErrorHandler } from 'hono';
import type { ContentfulStatusCode } from 'hono/utils/http-status';
import type { Logger } from 'pino';

/** Thrown anywhere under a route, it becomes the answer. `code` is for programs, `message` for people. */
export class Problem extends Error {
  constructor(
    readonly status: ContentfulStatusCode,
    readonly code: string,
    message: string,
  ) {
    super(message);
  }
}

export function signInAgain(): Problem {
  return new Problem(401, 'unauthorized', 'Sign in again.');
}

export function notFound(): never {
  throw new Problem(404, 'not_found', 'There is nothing at this address.');
}

export function answerWithProblem(log: Logger): ErrorHandler {
  return (error, context) => {
    if (error instanceof Problem) {
      if (error.status >= 500) log.warn({ problem: error.code }, 'An outside service failed');
      return context.json<ApiProblem>({ error: error.code, message: error.message }, error.status);
    }
    log.error({ error }, 'A request failed');
    return context.json<ApiProblem>({ error: 'internal', message: 'The server failed. Try again.' }, 500);
  };
}
