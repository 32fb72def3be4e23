import { DrizzleQueryError } from 'drizzle-orm';
import { pino, type DestinationStream, type Logger } from 'pino';

interface ErrorSummary {
  type: string;
  code?: unknown;
  at?: string[];
}

/** An error's message can quote a query's values or a user's words, so only its kind and place are kept. */
function summarise(error: unknown): ErrorSummary {
  if (!(error instanceof Error)) return { type: typeof error };
  const cause = error instanceof DrizzleQueryError && error.cause ? error.cause : error;
  const frames = error.stack?.replace(error.message, '').split('\n').slice(1);
  return {
    type: cause.constructor.name,
    code: 'code' in cause ? cause.code : undefined,
    at: frames?.map((frame) => frame.trim()),
  };
}

/** Pass errors as `log.error({ error }, 'What failed')`. */
export function createLog(level: string, destination?: DestinationStream): Logger {
  return pino({ level, serializers: { error: summarise } }, destination);
}
