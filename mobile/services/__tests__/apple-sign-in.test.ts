import { digestStringAsync, CryptoDigestAlgorithm } from 'expo-crypto';
import { openAuthSessionAsync } from 'expo-web-browser';

import { askApple } from '../apple-sign-in';

jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));
jest.mock('expo-crypto', () => {
  const { createHash, randomUUID } = jest.requireActual('node:crypto');
  return {
    randomUUID,
    CryptoDigestAlgorithm: { SHA256: 'sha256' },
    digestStringAsync: async (algorithm: string, text: string) =>
      createHash(algorithm).update(text).digest('hex'),
  };
});

const CONFIG = {
  method: 'apple',
  authorizeUrl: 'https://issuer.example/auth/authorize',
  clientId: 'example.tracker.web',
  redirectUri: 'https://tracker.example/auth/apple/callback',
} as const;

const browser = openAuthSessionAsync as jest.Mock;

function answerWith(fragment: string) {
  browser.mockReset().mockImplementation(async (url: string, returnUrl: string) => ({
    type: 'success',
    url: `${returnUrl}#state=${new URL(url).searchParams.get('state')}&${fragment}`,
  }));
}

it('shows Apple only the hash of the nonce, and returns through the app’s scheme', async () => {
  answerWith('id_token=token&code=code');
  const proof = (await askApple(CONFIG))!;
  expect(proof).toMatchObject({ identityToken: 'token', authorizationCode: 'code' });
  const [url, returnUrl] = browser.mock.calls[0];
  const asked = new URL(url).searchParams;
  expect(returnUrl).toBe('foodtrainingtracker://apple-return');
  expect(asked.get('nonce')).toBe(await digestStringAsync(CryptoDigestAlgorithm.SHA256, proof.nonce));
  expect(asked.get('state')).not.toMatch(/^web\./);
  expect(url).not.toContain(proof.nonce);
});

it('tells backing out from a refusal', async () => {
  answerWith('error=user_cancelled_authorize');
  expect(await askApple(CONFIG)).toBeNull();
  browser.mockResolvedValueOnce({ type: 'cancel' });
  expect(await askApple(CONFIG)).toBeNull();
  answerWith('error=invalid_request');
  await expect(askApple(CONFIG)).rejects.toThrow('did not approve');
});
