import type { Tier } from '../records/vocabulary';

export interface AppleSignIn {
  method: 'apple';
  authorizeUrl: string;
  clientId: string;
  redirectUri: string;
}

/** `GET /config`, which needs no sign-in. */
export interface ServerConfig {
  signIn: { method: 'local'; needsPassphrase: boolean } | AppleSignIn;
  billing: { store: 'local' } | { store: 'appStore'; productId: string } | { store: 'none' };
  hasModel: boolean;
}

export interface Tokens {
  userId: string;
  sessionToken: string;
  refreshToken: string;
}

export interface Allowance {
  userId: string;
  messagesUsed: number;
  photosUsed: number;
  messageLimit: number;
  photoLimit: number;
  tier: Tier;
  trialEndsAt: string | null;
  trialAvailable: boolean;
  /** When the monthly quota starts again; null for the free grant. */
  renewsAt: string | null;
}

/** The body of every answer that is not 2xx. */
export interface ApiProblem {
  error: string;
  message: string;
}
