import { existsSync } from 'node:fs';

import { sql } from 'drizzle-orm';
import { Hono } from 'hono';
import { cors } from 'hono/cors';

import { accountRoutes } from './accounts/account-routes';
import { AppleService } from './accounts/apple-service';
import { appleSignInRoutes } from './accounts/apple-sign-in';
import { authenticate } from './accounts/authenticate';
import { localSignInRoutes } from './accounts/local-sign-in';
import { tokenRoutes } from './accounts/token-routes';
import type { AppStore } from './billing/app-store';
import { appStoreNotificationRoutes, appStorePurchaseRoutes } from './billing/app-store-routes';
import { modelReaderOf } from './assistant/model-reader/model-reader';
import { chatRoutes } from './assistant/routes';
import { localBillingRoutes } from './billing/local-billing';
import { allowanceRoutes } from './billing/allowance-routes';
import { limitAccountRate, limitBodySize } from './http/limits';
import { answerWithProblem, notFound } from './http/problem';
import { logRequests } from './http/request-log';
import { securityHeaders } from './http/security-headers';
import { serveWebApp } from './http/web-app';
import { planRoutes } from './plans/routes';
import { serverConfig } from './server-config';
import type { AppEnv, Services } from './services';
import { syncRoutes } from './sync/routes';

/** The outside services that the settings turn on. */
interface Vendors {
  apple: AppleService | undefined;
  appStore: AppStore | undefined;
}

function publicRoutes(services: Services, { apple, appStore }: Vendors): Hono {
  const { database, settings } = services;
  const routes = new Hono();
  routes.get('/health', async (context) => {
    await database.execute(sql`select 1`);
    return context.json({ status: 'ready' });
  });
  routes.get('/config', (context) => context.json(serverConfig(settings)));
  routes.route('/', tokenRoutes(services));
  routes.route('/', apple ? appleSignInRoutes(services, apple) : localSignInRoutes(services));
  routes.post('/auth/*', notFound);
  if (appStore) routes.route('/', appStoreNotificationRoutes(services, appStore));
  return routes;
}

function signedInRoutes(services: Services, { apple, appStore }: Vendors): Hono<AppEnv> {
  const { settings } = services;
  const routes = new Hono<AppEnv>();
  routes.use(authenticate(services));
  if (settings.requestsPerMinute > 0) routes.use(limitAccountRate(settings.requestsPerMinute));
  routes.route('/', syncRoutes(services));
  routes.route('/', chatRoutes(services, services.model && modelReaderOf(services.model)));
  routes.route('/', planRoutes(services));
  routes.route('/', allowanceRoutes(services));
  routes.route('/', accountRoutes(services, apple));
  if (appStore) routes.route('/', appStorePurchaseRoutes(services, appStore));
  if (serverConfig(settings).billing.store === 'local') routes.route('/', localBillingRoutes(services));
  return routes;
}

export async function createApp(services: Services): Promise<Hono<AppEnv>> {
  const { settings, log, now } = services;
  const vendors: Vendors = {
    apple: settings.apple && new AppleService(settings.apple, now),
    // Apple's library is large, so only a server that sells subscriptions loads it.
    appStore: settings.appStore && new (await import('./billing/app-store')).AppStore(settings.appStore),
  };
  const signedIn = signedInRoutes(services, vendors);
  const apiPaths = new Set(signedIn.routes.filter(({ method }) => method === 'GET').map(({ path }) => path));

  const app = new Hono<AppEnv>();
  app.onError(answerWithProblem(log));
  app.use(logRequests(log), securityHeaders());
  if (settings.appOrigin) app.use(cors({ origin: settings.appOrigin }));
  app.post('*', limitBodySize());
  app.route('/', publicRoutes(services, vendors));
  if (existsSync(settings.webDir)) app.get('*', serveWebApp(settings.webDir, apiPaths));
  app.route('/', signedIn);
  app.all('*', notFound);
  return app;
}
