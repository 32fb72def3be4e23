import { APPLE_RETURN } from '@tracker/core/api/apple-return';

/** Where the server hands on Apple's answer, and how `state` tells it so. */
export function appleReturn(): { url: string; statePrefix: string } {
  return { url: APPLE_RETURN.appUrl, statePrefix: '' };
}

/** A phone has no address bar to reset. */
export function resetAddress(): void {}
