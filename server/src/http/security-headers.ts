import { createHash } from 'node:crypto';

import type { MiddlewareHandler } from 'hono';

const EVERY_ANSWER = Object.entries({
  'Cache-Control': 'no-store',
  'Content-Security-Policy': "default-src 'none'; frame-ancestors 'none'",
  'Permissions-Policy': 'camera=(self), microphone=(self), geolocation=()',
  'Referrer-Policy': 'no-referrer',
  'Strict-Transport-Security': 'max-age=15552000',
  'X-Content-Type-Options': 'nosniff',
});

/** Set before the route runs, so that pages and assets can replace the policy and the caching. */
export function securityHeaders(): MiddlewareHandler {
  return (context, next) => {
    for (const [name, value] of EVERY_ANSWER) context.header(name, value);
    return next();
  };
}

function inlineScriptHashes(html: string): string[] {
  return [...html.matchAll(/<script[^>]*>([\s\S]*?)<\/script>/g)].flatMap(([, script]) =>
    script ? [`'sha256-${createHash('sha256').update(script).digest('base64')}'`] : [],
  );
}

/** The browser app's policy, given its page. Nothing may come from or go to another origin. */
export function appPolicy(html: string): string {
  return [
    "default-src 'self'",
    // The label reader is WebAssembly.
    ["script-src 'self' 'wasm-unsafe-eval'", ...inlineScriptHashes(html)].join(' '),
    // react-native-web injects its styles.
    "style-src 'self' 'unsafe-inline'",
    "img-src 'self' blob: data:",
    "media-src 'self' blob:",
    "connect-src 'self' blob: data:",
    "worker-src 'self' blob:",
    "object-src 'none'",
    "base-uri 'none'",
    "form-action 'self'",
    "frame-ancestors 'none'",
  ].join('; ');
}
