import { createPrivateKey, type KeyObject } from 'node:crypto';
import { readFileSync } from 'node:fs';

import { createRemoteJWKSet, decodeJwt, errors, jwtVerify, SignJWT, type JWTPayload } from 'jose';
import { z } from 'zod';

import type { AppleGrant } from '../database/schema';
import { Problem } from '../http/problem';
import type { AppleSettings } from '../settings';
import { StartError } from '../start-error';

const APPLE_TIMEOUT_MS = 10_000;
// Apple changes its keys, so an unknown one is fetched, but no more often than this.
const KEY_REFETCH_PAUSE_MS = 1000;

const grantedSchema = z.object({ refresh_token: z.string(), id_token: z.string() });

export function appleRefused(): Problem {
  return new Problem(401, 'apple_refused', 'Apple did not confirm this sign-in. Try again.');
}

function appleUnreachable(): Problem {
  return new Problem(503, 'apple_unreachable', 'Apple could not be reached. Try again.');
}

function readPrivateKey(file: string): KeyObject {
  try {
    return createPrivateKey(readFileSync(file));
  } catch {
    throw new StartError(`APPLE_PRIVATE_KEY_FILE: ${file} is not a readable .p8 key.`);
  }
}

/** Everything that the server asks of Sign in with Apple. */
export class AppleService {
  private readonly privateKey: KeyObject;
  private readonly appleKeys: ReturnType<typeof createRemoteJWKSet>;

  constructor(
    private readonly settings: AppleSettings,
    private readonly now: () => Date,
  ) {
    this.privateKey = readPrivateKey(settings.privateKeyFile);
    this.appleKeys = createRemoteJWKSet(new URL('/auth/keys', settings.issuer), {
      cooldownDuration: KEY_REFETCH_PAUSE_MS,
    });
  }

  /** The claims of a token that Apple signed for this app. */
  async verify(token: string): Promise<JWTPayload> {
    const { issuer, servicesId, bundleId } = this.settings;
    const { payload } = await jwtVerify(
      token,
      (header) =>
        this.appleKeys(header).catch((error: unknown) => {
          throw error instanceof errors.JWKSNoMatchingKey ? error : appleUnreachable();
        }),
      {
        algorithms: ['RS256'],
        issuer,
        audience: bundleId ? [servicesId, bundleId] : servicesId,
        currentDate: this.now(),
      },
    ).catch((error: unknown) => {
      throw error instanceof Problem ? error : appleRefused();
    });
    return payload;
  }

  /** Trades the one-use code for the token that a deletion must revoke. */
  async exchange(code: string, clientId: string, appleSub: string): Promise<AppleGrant> {
    const response = await this.post('/auth/token', clientId, {
      grant_type: 'authorization_code',
      code,
      // Only the browser flow has a redirect, and Apple refuses one from a native sign-in.
      ...(clientId === this.settings.servicesId && { redirect_uri: this.settings.redirectUri }),
    });
    const granted = grantedSchema.parse(await response.json());
    if (decodeJwt(granted.id_token).sub !== appleSub) throw appleRefused();
    return { clientId, refreshToken: granted.refresh_token };
  }

  async revoke({ clientId, refreshToken }: AppleGrant): Promise<void> {
    await this.post('/auth/revoke', clientId, { token: refreshToken, token_type_hint: 'refresh_token' });
  }

  private async post(path: string, clientId: string, fields: Record<string, string>): Promise<Response> {
    const secret = await this.clientSecret(clientId);
    const response = await fetch(new URL(path, this.settings.issuer), {
      method: 'POST',
      body: new URLSearchParams({ client_id: clientId, client_secret: secret, ...fields }),
      signal: AbortSignal.timeout(APPLE_TIMEOUT_MS),
    }).catch(() => {
      throw appleUnreachable();
    });
    if (response.ok) return response;
    if (response.status !== 400) throw appleUnreachable();
    if ((await response.text()).includes('invalid_client')) {
      throw new Problem(
        503,
        'apple_misconfigured',
        'Apple does not accept this server’s key, team or client id.',
      );
    }
    throw appleRefused();
  }

  private clientSecret(clientId: string): Promise<string> {
    const { keyId, teamId, issuer } = this.settings;
    return new SignJWT()
      .setProtectedHeader({ alg: 'ES256', kid: keyId })
      .setIssuer(teamId)
      .setSubject(clientId)
      .setAudience(issuer)
      .setIssuedAt()
      .setExpirationTime('5 minutes')
      .sign(this.privateKey);
  }
}
