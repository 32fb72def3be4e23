import { writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { expect, test } from 'vitest';

import { DAY, standInWithClock, temporaryFolder } from '../../__tests__/support';
import { fakeAppStore } from './fake-app-store';

const store = fakeAppStore();
const rootFile = join(temporaryFolder(), 'root.cer');
writeFileSync(rootFile, store.root);
const { signIn, visitor, clock } = await standInWithClock({
  environment: {
    APPLE_BUNDLE_ID: 'example.tracker',
    APP_STORE_APP_ID: '42',
    APP_STORE_PRODUCT_ID: 'monthly',
    APP_STORE_ROOT_FILES: rootFile,
    APP_STORE_ONLINE_CHECKS: 'false',
  },
});

function transactionOf({ userId }, fields = {}) {
  const id = crypto.randomUUID();
  return {
    transactionId: id,
    originalTransactionId: id,
    appAccountToken: userId.toUpperCase(),
    bundleId: 'example.tracker',
    productId: 'monthly',
    environment: 'Production',
    purchaseDate: clock.time,
    expiresDate: clock.time + 30 * DAY,
    signedDate: clock.time,
    ...fields,
  };
}

async function send(user, transaction, signer = store) {
  return user.post('/billing/app-store', { signedTransaction: await signer.sign(transaction) });
}

async function notify(transaction, { renewal = {}, innerSigner = store } = {}) {
  const { environment, signedDate, bundleId } = transaction;
  const data = {
    environment,
    bundleId,
    appAppleId: environment === 'Production' ? 42 : undefined,
    signedTransactionInfo: await innerSigner.sign(transaction),
    signedRenewalInfo: await store.sign({ environment, signedDate, ...renewal }),
  };
  const signedPayload = await store.sign({ notificationUUID: crypto.randomUUID(), signedDate, data });
  return (await visitor.post('/billing/app-store/notifications', { signedPayload })).status;
}

const tierOf = async (name) => (await (await signIn(name)).get('/allowance')).body.tier;

test.each(['Production', 'Sandbox'])(
  'a %s trial renews into a subscription and then expires',
  async (environment) => {
    const user = await signIn(environment);
    const expiresDate = clock.time + 14 * DAY;
    const trial = transactionOf(user, {
      environment,
      offerType: 1,
      offerDiscountType: 'FREE_TRIAL',
      expiresDate,
    });
    expect((await send(user, trial)).body).toMatchObject({
      tier: 'trial',
      messageLimit: 2000,
      trialAvailable: false,
      trialEndsAt: new Date(expiresDate).toISOString(),
    });

    clock.advance(14 * DAY);
    const renewal = transactionOf(user, { environment, originalTransactionId: trial.transactionId });
    expect(await notify({ ...renewal, appAccountToken: undefined })).toBe(200);
    expect(await tierOf(environment)).toBe('subscribed');
    clock.advance(30 * DAY);
    expect(await tierOf(environment)).toBe('expired');
  },
);

test.each([
  ['another signer', {}, fakeAppStore()],
  ['the unchecked Xcode environment', { environment: 'Xcode' }, fakeAppStore()],
  ['the unchecked local environment', { environment: 'LocalTesting' }, store],
  ['another app', { bundleId: 'other.app' }, store],
  ['another product', { productId: 'stickers' }, store],
  ['no expiry', { expiresDate: undefined }, store],
])('refuses a transaction with %s', async (name, fields, signer) => {
  const user = await signIn(name);
  expect((await send(user, transactionOf(user, fields), signer)).status).toBe(400);
  expect(await tierOf(name)).toBe('free');
});

test('checks the transaction inside a notification too', async () => {
  const user = await signIn('nested');
  expect(await notify(transactionOf(user), { innerSigner: fakeAppStore() })).toBe(400);
  expect(await tierOf('nested')).toBe('free');
});

test('a refund ends access whatever arrives late, and a reversal restores it', async () => {
  const user = await signIn('refunded');
  const bought = transactionOf(user);
  const refund = { ...bought, revocationDate: clock.time, signedDate: clock.time + 1 };
  await notify(refund);
  expect((await send(user, bought)).body.tier).toBe('expired');

  await notify({ ...bought, signedDate: clock.time + 2 });
  await notify(refund);
  expect(await tierOf('refunded')).toBe('subscribed');
});

test('access lasts through a grace period, but not through billing retry alone', async () => {
  const user = await signIn('graced');
  const lapsed = transactionOf(user, { purchaseDate: clock.time - 31 * DAY, expiresDate: clock.time - DAY });
  await notify(lapsed, { renewal: { isInBillingRetryPeriod: true } });
  expect(await tierOf('graced')).toBe('expired');

  await notify(lapsed, { renewal: { gracePeriodExpiresDate: clock.time + 5 * DAY } });
  expect((await send(user, { ...lapsed, signedDate: clock.time + 1 })).body.tier).toBe('subscribed');
  clock.advance(5 * DAY);
  expect(await tierOf('graced')).toBe('expired');
});

test('a subscription belongs to one account until that account is deleted', async () => {
  const [buyer, second, third] = [await signIn(), await signIn(), await signIn()];
  const bought = transactionOf(buyer);
  expect((await send(second, bought)).body.error).toBe('other_account');
  await send(buyer, bought);
  expect((await send(second, bought)).status).toBe(409);

  await buyer.call('DELETE', '/account');
  expect(await notify(bought)).toBe(200);
  const restores = await Promise.all([send(second, bought), send(third, bought)]);
  expect(restores.map(({ body }) => body.tier ?? body.error).sort()).toEqual(['other_account', 'subscribed']);
});

test('local billing is off once the App Store is on', async () => {
  expect((await (await signIn()).post('/billing/local', { action: 'purchase' })).status).toBe(404);
});
