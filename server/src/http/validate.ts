import type { Context } from 'hono';
import type { z } from 'zod';

import { Problem } from './problem';

const ISSUES_NAMED = 3;

export function describeIssues({ issues }: z.ZodError): string {
  return issues
    .slice(0, ISSUES_NAMED)
    .map(({ path, message }) => (path.length > 0 ? `${path.join('.')}: ${message}` : message))
    .join('; ');
}

/** Answers 400, naming the field, when the value does not fit. */
export function validate<Schema extends z.ZodType>(value: unknown, schema: Schema): z.output<Schema> {
  const parsed = schema.safeParse(value);
  if (!parsed.success) throw new Problem(400, 'invalid_request', describeIssues(parsed.error));
  return parsed.data;
}

export async function readBody<Schema extends z.ZodType>(
  context: Context,
  schema: Schema,
): Promise<z.output<Schema>> {
  const body: unknown = await context.req.json().catch(() => {
    throw new Problem(400, 'invalid_request', 'The body is not JSON.');
  });
  return validate(body, schema);
}
