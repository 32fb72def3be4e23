import { APPLE_RETURN } from '@tracker/core/api/apple-return';

export function appleReturn(): { url: string; statePrefix: string } {
  return { url: location.origin + APPLE_RETURN.browserPath, statePrefix: APPLE_RETURN.browserStatePrefix };
}

/** So that the next sign-in opens on Today, not where the last one ended. */
export function resetAddress(): void {
  history.replaceState(null, '', '/');
}
