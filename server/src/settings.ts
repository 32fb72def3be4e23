import { resolve } from 'node:path';

import envPaths from 'env-paths';
import { z } from 'zod';

import { isLoopback } from './http/loopback';
import { packagePath } from './package-path';
import { StartError } from './start-error';

export type Environment = Record<string, string | undefined>;

export const DEFAULT_PORT = 4680;
const SHARED_SERVER_REQUESTS_PER_MINUTE = 6000;

const required = z.string('is required');
const httpUrl = z.url({ protocol: /^https?$/, error: 'must be an http or https address' });
const origin = httpUrl.transform((url) => new URL(url).origin);
const wholeNumber = z.coerce.number('must be a whole number').int().nonnegative();

const serverSchema = z.object({
  HOST: z.string().default('127.0.0.1'),
  PORT: wholeNumber.max(65535, 'must be at most 65535').default(DEFAULT_PORT),
  DATA_DIR: z.string().default(envPaths('food-training-tracker', { suffix: '' }).data),
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/, error: 'must be a postgres:// address' }).optional(),
  WEB_DIR: z.string().default(packagePath('dist/web')),
  APP_ORIGIN: origin.optional(),
  LOCAL_PASSPHRASE: z.string().min(8, 'must have at least 8 characters').optional(),
  REQUESTS_PER_MINUTE: wholeNumber.optional(),
  LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info']).optional(),
});

const modelSchema = z.object({
  MODEL_BASE_URL: httpUrl,
  MODEL_NAME: required,
  MODEL_API_KEY: z.string().optional(),
  MODEL_DEADLINE_MS: wholeNumber.positive('must be above 0').default(45_000),
});

const appleSchema = z.object({
  APPLE_SERVICES_ID: required,
  APPLE_TEAM_ID: required,
  APPLE_KEY_ID: required,
  APPLE_PRIVATE_KEY_FILE: required,
  APPLE_ISSUER: origin.default('https://appleid.apple.com'),
});

const appStoreSchema = z.object({
  APP_STORE_APP_ID: wholeNumber,
  APP_STORE_PRODUCT_ID: required,
  APP_STORE_ROOT_FILES: required.transform((files) => files.split(',').map((file) => file.trim())),
  APP_STORE_ONLINE_CHECKS: z.stringbool().default(true),
});

export interface ModelSettings {
  baseUrl: string;
  name: string;
  apiKey: string | undefined;
  deadlineMs: number;
}

export interface AppleSettings {
  servicesId: string;
  bundleId: string | undefined;
  teamId: string;
  keyId: string;
  privateKeyFile: string;
  issuer: string;
  redirectUri: string;
}

export interface AppStoreSettings {
  bundleId: string;
  appId: number;
  productId: string;
  rootFiles: string[];
  onlineChecks: boolean;
}

export interface Settings {
  host: string;
  port: number;
  dataDir: string;
  databaseUrl: string | undefined;
  webDir: string;
  /** Another origin that serves the browser app, such as Expo's development server. */
  appOrigin: string | undefined;
  localPassphrase: string | undefined;
  /** For each account; 0 is no limit. */
  requestsPerMinute: number;
  logLevel: string;
  model: ModelSettings | undefined;
  apple: AppleSettings | undefined;
  appStore: AppStoreSettings | undefined;
}

function parse<Schema extends z.ZodType>(schema: Schema, environment: Environment): z.output<Schema> {
  const parsed = schema.safeParse(environment);
  if (parsed.success) return parsed.data;
  const faults = parsed.error.issues.map((issue) => `  ${issue.path.join('.')}: ${issue.message}`);
  throw new StartError(['These settings are not right:', ...faults].join('\n'));
}

/** One setting of a group turns the feature on, and the rest of the group is then required. */
function mentions(environment: Environment, group: z.ZodObject): boolean {
  return Object.keys(group.shape).some((name) => name in environment);
}

function readModel(environment: Environment): ModelSettings | undefined {
  if (!environment.MODEL_BASE_URL && !environment.MODEL_NAME) return undefined;
  const given = parse(modelSchema, environment);
  return {
    baseUrl: given.MODEL_BASE_URL,
    name: given.MODEL_NAME,
    apiKey: given.MODEL_API_KEY,
    deadlineMs: given.MODEL_DEADLINE_MS,
  };
}

function readApple(environment: Environment): AppleSettings | undefined {
  if (!mentions(environment, appleSchema.omit({ APPLE_TEAM_ID: true }))) return undefined;
  const given = parse(appleSchema.extend({ PUBLIC_URL: origin }), environment);
  return {
    servicesId: given.APPLE_SERVICES_ID,
    bundleId: environment.APPLE_BUNDLE_ID,
    teamId: given.APPLE_TEAM_ID,
    keyId: given.APPLE_KEY_ID,
    privateKeyFile: given.APPLE_PRIVATE_KEY_FILE,
    issuer: given.APPLE_ISSUER,
    redirectUri: `${given.PUBLIC_URL}/auth/apple/callback`,
  };
}

function readAppStore(environment: Environment): AppStoreSettings | undefined {
  if (!mentions(environment, appStoreSchema)) return undefined;
  const given = parse(appStoreSchema.extend({ APPLE_BUNDLE_ID: required }), environment);
  return {
    bundleId: given.APPLE_BUNDLE_ID,
    appId: given.APP_STORE_APP_ID,
    productId: given.APP_STORE_PRODUCT_ID,
    rootFiles: given.APP_STORE_ROOT_FILES,
    onlineChecks: given.APP_STORE_ONLINE_CHECKS,
  };
}

export function readSettings(variables: Environment): Settings {
  const environment = Object.fromEntries(Object.entries(variables).filter(([, value]) => value?.trim()));
  const given = parse(serverSchema, environment);
  const apple = readApple(environment);
  const isShared = Boolean(apple ?? given.LOCAL_PASSPHRASE);
  if (!isShared && !isLoopback(given.HOST)) {
    throw new StartError(
      `HOST=${given.HOST} lets other computers connect. Set LOCAL_PASSPHRASE or configure Sign in with Apple.`,
    );
  }
  return {
    host: given.HOST,
    port: given.PORT,
    dataDir: resolve(given.DATA_DIR),
    databaseUrl: given.DATABASE_URL,
    webDir: resolve(given.WEB_DIR),
    appOrigin: given.APP_ORIGIN,
    localPassphrase: given.LOCAL_PASSPHRASE,
    requestsPerMinute: given.REQUESTS_PER_MINUTE ?? (isShared ? SHARED_SERVER_REQUESTS_PER_MINUTE : 0),
    logLevel: given.LOG_LEVEL ?? (isShared ? 'info' : 'warn'),
    model: readModel(environment),
    apple,
    appStore: readAppStore(environment),
  };
}
