import type { Tokens } from '@tracker/core/api/account';
import { oneAtATime } from '@tracker/core/sync/one-at-a-time';

import { isRefusal, request, type ApiError, type Method, type RequestOptions } from './http';
import { readTokens, writeTokens } from './token-vault';

export type AccountApi = <Answer>(
  method: Method,
  path: string,
  options?: Omit<RequestOptions, 'token'>,
) => Promise<Answer>;

class SignedOutError extends Error {}

// Apple's refusal is a 401 too, but says nothing about this sign-in.
function isExpired(error: unknown): error is ApiError {
  return isRefusal(error, 401) && error.problem.error !== 'apple_refused';
}

/** Calls the server as one account and never as another. A 401 gets one refresh, then `onSignedOut`. */
export function accountApi(userId: string, onSignedOut: (isDeleted: boolean) => void): AccountApi {
  const refreshes = oneAtATime();

  // Read for each call, since another browser tab may have refreshed or switched account.
  async function currentTokens(): Promise<Tokens> {
    const tokens = await readTokens();
    if (tokens?.userId !== userId) throw new SignedOutError();
    return tokens;
  }

  function refresh(refused: Tokens): Promise<Tokens> {
    return refreshes(async () => {
      const held = await currentTokens();
      if (held.sessionToken !== refused.sessionToken) return held;
      const renewed = await request<Tokens>('POST', '/auth/refresh', {
        body: { refreshToken: held.refreshToken, userId },
      });
      // The user may have signed out while the answer was on its way.
      await currentTokens();
      await writeTokens(renewed);
      return renewed;
    });
  }

  return async <Answer>(method: Method, path: string, options = {}): Promise<Answer> => {
    const send = (tokens: Tokens): Promise<Answer> =>
      request(method, path, { ...options, token: tokens.sessionToken });
    try {
      const tokens = await currentTokens();
      return await send(tokens).catch(async (error: unknown) => {
        if (!isExpired(error)) throw error;
        return send(await refresh(tokens));
      });
    } catch (error) {
      if (error instanceof SignedOutError) onSignedOut(false);
      if (isExpired(error)) onSignedOut(error.problem.error === 'account_deleted');
      throw error;
    }
  };
}
