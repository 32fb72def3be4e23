import { readFile } from 'node:fs/promises';
import { extname, join } from 'node:path';

import { serveStatic } from '@hono/node-server/serve-static';
import type { Context, MiddlewareHandler } from 'hono';

import { notFound } from './problem';
import { appPolicy } from './security-headers';

// Expo puts a hash of the content in the name of each script, font and image.
const CONTENT_HASH = /[.-][0-9a-f]{32}[.@]/;

/** Read for each visit, so that the page and its policy follow a new build. */
async function servePage(context: Context, webDir: string): Promise<Response> {
  const html = await readFile(join(webDir, 'index.html'), 'utf8');
  return context.html(html, 200, { 'Content-Security-Policy': appPolicy(html), 'Cache-Control': 'no-cache' });
}

/** Serves the browser build's files, and its page for every other address that the API does not claim. */
export function serveWebApp(webDir: string, apiPaths: ReadonlySet<string>): MiddlewareHandler {
  const serveFile = serveStatic({
    root: webDir,
    precompressed: true,
    onFound: (path, context) => {
      context.header('Cache-Control', CONTENT_HASH.test(path) ? 'max-age=31536000, immutable' : 'no-cache');
      // A worker runs under the policy that came with its own script.
      context.header('Content-Security-Policy', appPolicy(''));
    },
  });
  return async (context, next) => {
    const { path } = context.req;
    if (apiPaths.has(path)) return next();
    if (path === '/index.html' || !extname(path)) return servePage(context, webDir);
    const file = await serveFile(context, notFound);
    const modified = file?.headers.get('Last-Modified');
    if (!file || !modified || modified !== context.req.header('If-Modified-Since')) return file;
    await file.body?.cancel();
    return context.body(null, 304);
  };
}
