import { APPLE_RETURN } from '@tracker/core/api/apple-return';
import { Hono } from 'hono';
import { html } from 'hono/html';

import type { Settings } from '../settings';

const HANDED_ON = ['id_token', 'code', 'state', 'error'];

/** Apple redirects only to a web address. This page hands its answer to the app, and to nothing else. */
export function appleCallbackRoutes({ appOrigin = '' }: Settings): Hono {
  return new Hono().post('/auth/apple/callback', async (context) => {
    const posted = new URLSearchParams(await context.req.text());
    const answer = new URLSearchParams([...posted].filter(([name]) => HANDED_ON.includes(name)));
    // In the fragment, the answer reaches no server's log.
    if (answer.get('state')?.startsWith(APPLE_RETURN.browserStatePrefix)) {
      return context.redirect(`${appOrigin}${APPLE_RETURN.browserPath}#${answer}`, 303);
    }
    const appUrl = `${APPLE_RETURN.appUrl}#${answer}`;
    // Android's browser opens an app only from a tap.
    return context.html(
      html`<!doctype html>
        <meta name="viewport" content="width=device-width" />
        <meta name="color-scheme" content="light dark" />
        <meta http-equiv="refresh" content="0;url=${appUrl}" />
        <title>Food Training Tracker</title>
        <h1><a href="${appUrl}">Food Training Tracker →</a></h1>`,
    );
  });
}
