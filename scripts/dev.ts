// Runs the API and Expo's development server, both reloading on change.
// Usage: npm run dev, for a browser; npm run dev -- --phone, for a development build on this network.
import { spawn } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { createRequire } from 'node:module';
import { networkInterfaces } from 'node:os';
import { parseArgs } from 'node:util';

import { DEFAULT_PORT } from '../server/src/settings';
import { EXPO_ENVIRONMENT, prepareWeb } from './run';

function networkAddress(): string {
  const found = Object.values(networkInterfaces())
    .flat()
    .find((address) => address?.family === 'IPv4' && !address.internal);
  if (found) return found.address;
  console.error('This computer is on no network that a phone could reach. Join one, or set HOST.');
  process.exit(1);
}

const { phone } = parseArgs({ options: { phone: { type: 'boolean' } } }).values;
const { resolve } = createRequire(import.meta.url);
const PORT = process.env.PORT ?? String(DEFAULT_PORT);
const EXPO_PORT = process.env.EXPO_PORT ?? '8081';
const HOST = process.env.HOST ?? (phone ? networkAddress() : '127.0.0.1');
const LOCAL_PASSPHRASE = process.env.LOCAL_PASSPHRASE ?? (phone ? randomBytes(6).toString('hex') : undefined);
const APP_ORIGIN = `http://localhost:${EXPO_PORT}`;

console.log(phone ? `Sign in on the phone with the passphrase ${LOCAL_PASSPHRASE}` : `Open ${APP_ORIGIN}`);
prepareWeb();

const api = spawn(
  process.execPath,
  [resolve('tsx/cli'), 'watch', '--clear-screen=false', 'server/src/cli.ts'],
  {
    env: { ...process.env, HOST, PORT, LOCAL_PASSPHRASE, APP_ORIGIN },
    stdio: ['ignore', 'inherit', 'inherit'],
  },
);
const expo = spawn(
  process.execPath,
  [resolve('expo/bin/cli'), 'start', '--port', EXPO_PORT, phone ? '--dev-client' : '--web'],
  {
    cwd: 'mobile',
    env: { ...process.env, ...EXPO_ENVIRONMENT, EXPO_PUBLIC_API_URL: `http://${HOST}:${PORT}` },
    stdio: 'inherit',
  },
);

function stop(): void {
  api.kill();
  expo.kill();
}
for (const child of [api, expo]) child.on('exit', stop);
for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, stop);
