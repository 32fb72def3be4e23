import type { ApiProblem } from '@tracker/core/api/account';

import { API_URL } from '@/constants/server';

const DEFAULT_TIMEOUT_MS = 20_000;

/** The server answered with a refusal. Any other error from a request means that it was not reached. */
export class ApiError extends Error {
  constructor(
    readonly status: number,
    readonly problem: Partial<ApiProblem>,
  ) {
    super(problem.message ?? `HTTP ${status}`);
  }
}

export function isRefusal(error: unknown, ...statuses: number[]): error is ApiError {
  return error instanceof ApiError && statuses.includes(error.status);
}

export interface RequestOptions {
  body?: unknown;
  token?: string;
  timeoutMs?: number;
}

export type Method = 'GET' | 'POST' | 'DELETE';

export async function request<Answer>(
  method: Method,
  path: string,
  { body, token, timeoutMs = DEFAULT_TIMEOUT_MS }: RequestOptions = {},
): Promise<Answer> {
  const deadline = new AbortController();
  const timer = setTimeout(() => deadline.abort(), timeoutMs);
  try {
    const response = await fetch(API_URL + path, {
      method,
      signal: deadline.signal,
      headers: {
        ...(body !== undefined && { 'content-type': 'application/json' }),
        ...(token && { authorization: `Bearer ${token}` }),
      },
      body: body === undefined ? undefined : JSON.stringify(body),
    });
    if (!response.ok) throw new ApiError(response.status, await response.json().catch(() => ({})));
    return (response.status === 204 ? undefined : await response.json()) as Answer;
  } finally {
    clearTimeout(timer);
  }
}
