import { waitFor } from '@testing-library/react-native';

import { appStore, requestPurchase } from '@/__tests__/support/fake-app-store';

import { appStoreBilling } from '../billing-app-store';

const PRODUCT = {
  id: 'plus',
  displayPrice: '4,99 €',
  subscriptionGroupIdIOS: 'group',
  subscriptionPeriodUnitIOS: 'month',
  introductoryPricePaymentModeIOS: 'free-trial',
};

const api = jest.fn();
const billing = appStoreBilling({ api, userId: 'user-id' }, 'plus')!;
const posted = () => api.mock.calls.flatMap(([, , options]) => options?.body.signedTransaction ?? []);

beforeEach(() => {
  Object.assign(appStore, {
    products: [PRODUCT],
    isEligible: true,
    owned: [],
    unfinished: [],
    refusal: null,
  });
  requestPurchase.mockClear();
  api.mockReset().mockImplementation(async (method) => {
    await new Promise((resolve) => setTimeout(resolve));
    return { tier: method === 'POST' ? 'trial' : 'free' };
  });
});

afterEach(() => expect(appStore.listenerCount()).toBe(0));

it('offers the trial only when the product has one and the customer may take it', async () => {
  expect(await billing.getStatus()).toMatchObject({
    offersTrial: true,
    price: { amount: '4,99 €', period: 'month' },
  });
  appStore.isEligible = false;
  expect((await billing.getStatus()).offersTrial).toBe(false);
  Object.assign(appStore, {
    isEligible: true,
    products: [{ ...PRODUCT, introductoryPricePaymentModeIOS: 'empty' }],
  });
  expect((await billing.getStatus()).offersTrial).toBe(false);
  appStore.products = [];
  await expect(billing.getStatus()).rejects.toThrow('does not sell');
});

it('buys for this account, posts the transaction once and then finishes it', async () => {
  const stop = billing.watch!(() => undefined);
  expect(await billing.startTrial()).toEqual({ tier: 'trial' });
  stop();
  expect(requestPurchase).toHaveBeenCalledWith({
    type: 'subs',
    request: { apple: { sku: 'plus', appAccountToken: 'user-id' } },
  });
  expect([posted(), appStore.unfinished]).toEqual([['signed 1'], []]);
});

it('leaves a purchase unfinished while the server is away, and a retry does not charge again', async () => {
  api.mockRejectedValueOnce(new TypeError('Network request failed'));
  await expect(billing.purchase()).rejects.toThrow('Network');
  expect(appStore.unfinished).toHaveLength(1);
  expect(await billing.purchase()).toEqual({ tier: 'trial' });
  expect([appStore.owned.length, appStore.unfinished.length]).toEqual([1, 0]);
});

it('tells backing out and waiting for approval from a failure', async () => {
  appStore.refusal = 'user-cancelled';
  expect(await billing.purchase()).toBe('cancelled');
  appStore.refusal = 'deferred-payment';
  expect(await billing.purchase()).toBe('pending');
  appStore.refusal = 'network-error';
  await expect(billing.purchase()).rejects.toEqual({ code: 'network-error' });
  expect(posted()).toEqual([]);
});

it('settles an unfinished transaction at launch and a renewal later, and leaves other products alone', async () => {
  appStore.charge('plus');
  appStore.charge('something else');
  const onAllowance = jest.fn();
  const stop = billing.watch!(onAllowance);
  await waitFor(() => expect(onAllowance).toHaveBeenCalledTimes(1));
  appStore.charge('plus');
  await waitFor(() => expect(onAllowance).toHaveBeenCalledTimes(2));
  stop();
  expect(posted()).toEqual(['signed 1', 'signed 3']);
  expect(appStore.unfinished).toMatchObject([{ productId: 'something else' }]);
});

it('restores what the customer owns', async () => {
  expect(await billing.restore()).toEqual({ tier: 'free' });
  appStore.charge('plus');
  expect(await billing.restore()).toEqual({ tier: 'trial' });
});
