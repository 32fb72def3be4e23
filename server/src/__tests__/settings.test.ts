import { expect, test } from 'vitest';

import { readSettings } from '../settings';

test('needs nothing, and blank values count as unset', () => {
  expect(readSettings({ PORT: '', DATABASE_URL: ' ', MODEL_NAME: '' })).toMatchObject({
    host: '127.0.0.1',
    port: 4680,
    databaseUrl: undefined,
    model: undefined,
    requestsPerMinute: 0,
  });
});

test('a server that others can reach limits and logs requests', () => {
  const settings = readSettings({ HOST: '0.0.0.0', LOCAL_PASSPHRASE: 'correct horse' });
  expect(settings).toMatchObject({ requestsPerMinute: 6000, logLevel: 'info' });
});

test.each([
  [{ PORT: 'eighty' }, 'PORT'],
  [{ PORT: '70000' }, '65535'],
  [{ HOST: '0.0.0.0' }, 'LOCAL_PASSPHRASE'],
  [{ HOST: '::' }, 'LOCAL_PASSPHRASE'],
  [{ LOCAL_PASSPHRASE: 'short' }, '8 characters'],
  [{ DATABASE_URL: 'mysql://db' }, 'DATABASE_URL'],
  [{ MODEL_NAME: 'some-model' }, 'MODEL_BASE_URL'],
  [{ MODEL_BASE_URL: 'http://localhost:11434/v1' }, 'MODEL_NAME'],
  [{ APPLE_SERVICES_ID: 'example.web' }, /APPLE_KEY_ID[\s\S]*PUBLIC_URL/],
  [{ APP_STORE_PRODUCT_ID: 'monthly' }, /APP_STORE_ROOT_FILES[\s\S]*APPLE_BUNDLE_ID/],
])('refuses %j', (environment, named) => expect(() => readSettings(environment)).toThrow(named));
