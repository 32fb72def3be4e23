import { createHash, generateKeyPairSync, randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { serve } from '@hono/node-server';
import { Hono } from 'hono';
import { jwtVerify, SignJWT } from 'jose';
import { afterAll } from 'vitest';

import { temporaryFolder } from '../../__tests__/support';

export const SERVICES_ID = 'example.tracker.web';
export const BUNDLE_ID = 'example.tracker';
export const REDIRECT_URI = 'https://tracker.example/auth/apple/callback';

export const newSigningKey = () => ({
  kid: randomUUID(),
  ...generateKeyPairSync('rsa', { modulusLength: 2048 }),
});

/** A loopback issuer with its own keys, written from Apple's documentation. */
export async function startFakeApple() {
  const teamKey = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const keyFile = join(temporaryFolder(), 'key.p8');
  writeFileSync(keyFile, teamKey.privateKey.export({ type: 'pkcs8', format: 'pem' }));
  const codes = new Map();
  const apple = { key: newSigningKey(), isDown: false, revoked: [] };

  async function formOf(context) {
    const form = await context.req.parseBody();
    await jwtVerify(form.client_secret, teamKey.publicKey, {
      issuer: 'TEAM',
      subject: form.client_id,
      audience: issuer,
    });
    return form;
  }

  const routes = new Hono()
    .use((context, next) => (apple.isDown ? context.text('', 503) : next()))
    .get('/auth/keys', (context) =>
      context.json({ keys: [{ ...apple.key.publicKey.export({ format: 'jwk' }), kid: apple.key.kid }] }),
    )
    .post('/auth/token', async (context) => {
      const form = await formOf(context);
      const claims = codes.get(form.code);
      codes.delete(form.code);
      const redirect = claims?.aud === SERVICES_ID ? REDIRECT_URI : undefined;
      if (claims?.aud !== form.client_id || form.redirect_uri !== redirect) {
        return context.json({ error: 'invalid_grant' }, 400);
      }
      return context.json({ refresh_token: `grant of ${claims.sub}`, id_token: await sign(claims) });
    })
    .post('/auth/revoke', async (context) => {
      apple.revoked.push((await formOf(context)).token);
      return context.text('');
    });
  const server = serve({ fetch: routes.fetch, hostname: '127.0.0.1', port: 0 });
  await once(server, 'listening');
  afterAll(() => server.close());
  const issuer = `http://127.0.0.1:${server.address().port}`;

  function sign(claims, key = apple.key) {
    return new SignJWT({ iss: issuer, aud: SERVICES_ID, exp: Math.floor(Date.now() / 1000) + 600, ...claims })
      .setProtectedHeader({ alg: 'RS256', kid: key.kid })
      .sign(key.privateKey);
  }

  /** What the app holds after a person has approved. */
  async function approve(overrides = {}, key = apple.key) {
    const [nonce, authorizationCode] = [randomUUID(), randomUUID()];
    const hash = createHash('sha256').update(nonce).digest('hex');
    const claims = { sub: randomUUID(), aud: SERVICES_ID, nonce: hash, ...overrides };
    codes.set(authorizationCode, claims);
    return { identityToken: await sign(claims, key), authorizationCode, nonce };
  }

  const environment = {
    PUBLIC_URL: 'https://tracker.example',
    APPLE_ISSUER: issuer,
    APPLE_SERVICES_ID: SERVICES_ID,
    APPLE_BUNDLE_ID: BUNDLE_ID,
    APPLE_TEAM_ID: 'TEAM',
    APPLE_KEY_ID: 'KEY',
    APPLE_PRIVATE_KEY_FILE: keyFile,
  };
  return Object.assign(apple, { sign, approve, environment });
}
