import type { AppleSignIn } from '@tracker/core/api/account';
import { AuthRequest } from 'expo-auth-session';
import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from 'expo-crypto';
import { openAuthSessionAsync } from 'expo-web-browser';

import { appleReturn } from './app-address';

/** The body of `POST /auth/apple`. */
export interface AppleProof {
  identityToken: string;
  authorizationCode: string;
  nonce: string;
}

/** Null when the person backs out. */
export async function askApple({
  clientId,
  redirectUri,
  authorizeUrl,
}: AppleSignIn): Promise<AppleProof | null> {
  const returnTo = appleReturn();
  // Apple sees only its hash, so an intercepted token is useless without this device.
  const nonce = randomUUID();
  const request = new AuthRequest({
    clientId,
    redirectUri,
    responseType: 'code id_token',
    usePKCE: false,
    state: returnTo.statePrefix + randomUUID(),
    extraParams: {
      response_mode: 'form_post',
      nonce: await digestStringAsync(CryptoDigestAlgorithm.SHA256, nonce),
    },
  });
  // Not `promptAsync`, which would wait for the server's address rather than the app's.
  const url = await request.makeAuthUrlAsync({ authorizationEndpoint: authorizeUrl });
  const session = await openAuthSessionAsync(url, returnTo.url);
  if (session.type !== 'success') return null;

  const answer = request.parseReturnUrl(session.url);
  if (answer.type === 'error' && answer.params.error === 'user_cancelled_authorize') return null;
  const { id_token: identityToken, code: authorizationCode } = answer.type === 'success' ? answer.params : {};
  if (!identityToken || !authorizationCode) throw new Error('Apple did not approve this sign-in');
  return { identityToken, authorizationCode, nonce };
}
