import { existsSync } from 'node:fs';

import { sql } from 'drizzle-orm';
import { Hono } from 'hono';
import { cors } from 'hono/cors';

import { authenticate } from './accounts/authenticate';
import { localSignInRoutes } from './accounts/local-sign-in';
import { tokenRoutes } from './accounts/token-routes';
import { localBillingRoutes } from './billing/local-billing';
import { allowanceRoutes } from './billing/routes';
import { limitAccountRate, limitBodySize } from './http/limits';
import { answerWithProblem, notFound } from './http/problem';
import { logRequests } from './http/request-log';
import { securityHeaders } from './http/security-headers';
import { serveWebApp } from './http/web-app';
import { serverConfig } from './server-config';
import type { AppEnv, Services } from './services';
import { syncRoutes } from './sync/routes';

function publicRoutes(services: Services): Hono {
  const { database, settings } = services;
  const routes = new Hono();
  routes.get('/health', async (context) => {
    await database.execute(sql`select 1`);
    return context.json({ status: 'ready' });
  });
  routes.get('/config', (context) => context.json(serverConfig(settings)));
  routes.route('/', tokenRoutes(services));
  if (!settings.apple) routes.route('/', localSignInRoutes(services));
  routes.post('/auth/*', notFound);
  return routes;
}

function signedInRoutes(services: Services): Hono<AppEnv> {
  const { settings } = services;
  const routes = new Hono<AppEnv>();
  routes.use(authenticate(services));
  if (settings.requestsPerMinute > 0) routes.use(limitAccountRate(settings.requestsPerMinute));
  routes.route('/', syncRoutes(services));
  routes.route('/', allowanceRoutes(services));
  if (serverConfig(settings).billing.store === 'local') routes.route('/', localBillingRoutes(services));
  return routes;
}

export function createApp(services: Services): Hono<AppEnv> {
  const { settings, log } = services;
  const signedIn = signedInRoutes(services);
  const apiPaths = new Set(signedIn.routes.filter(({ method }) => method === 'GET').map(({ path }) => path));

  const app = new Hono<AppEnv>();
  app.onError(answerWithProblem(log));
  app.use(logRequests(log), securityHeaders());
  if (settings.appOrigin) app.use(cors({ origin: settings.appOrigin }));
  app.post('*', limitBodySize());
  app.route('/', publicRoutes(services));
  if (existsSync(settings.webDir)) app.get('*', serveWebApp(settings.webDir, apiPaths));
  app.route('/', signedIn);
  app.all('*', notFound);
  return app;
}
