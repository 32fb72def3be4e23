import type { Allowance } from '@tracker/core/api/account';
import { hasSubscription } from '@tracker/core/api/subscription';
import {
  ErrorCode,
  fetchProducts,
  finishTransaction,
  getAvailablePurchases,
  getPendingTransactionsIOS,
  initConnection,
  isEligibleForIntroOfferIOS,
  purchaseErrorListener,
  purchaseUpdatedListener,
  requestPurchase,
  restorePurchases,
  type ProductSubscriptionIOS,
  type Purchase,
} from 'expo-iap';
import { AppState } from 'react-native';

import type { Account } from '@/stores/account';

import type { Billing, BillingResult, BillingStatus } from './billing';

// The Paywall and the listener that runs from launch both hear of a purchase. It is posted once.
const redemptions = new Map<string, Promise<Allowance>>();

/** The store reports as errors two endings that are not failures. */
function endingOf(error: unknown): BillingResult {
  const { code } = error as { code?: ErrorCode };
  if (code === ErrorCode.UserCancelled) return 'cancelled';
  if (code === ErrorCode.DeferredPayment || code === ErrorCode.Pending) return 'pending';
  throw error;
}

/** Shows the store's sheet. Its outcome arrives through listeners. */
function askStore(sku: string, appAccountToken: string): Promise<Purchase> {
  const listeners: { remove(): void }[] = [];
  return new Promise<Purchase>((resolve, reject) => {
    listeners.push(
      // Someone who is already subscribed is given their old transaction again.
      purchaseUpdatedListener((purchase) => purchase.productId === sku && resolve(purchase), {
        dedupeTransactionIOS: false,
      }),
      purchaseErrorListener(reject),
    );
    requestPurchase({ type: 'subs', request: { apple: { sku, appAccountToken } } }).catch(reject);
  }).finally(() => listeners.forEach((listener) => listener.remove()));
}

async function readOffer(productId: string): Promise<Omit<BillingStatus, 'allowance'>> {
  await initConnection();
  const products = await fetchProducts({ skus: [productId], type: 'subs' });
  const product = products?.[0] as ProductSubscriptionIOS | undefined;
  if (!product) throw new Error(`The App Store does not sell ${productId}`);
  const group = product.subscriptionGroupIdIOS;
  // A customer counts as eligible even where no trial has been set up.
  const hasTrial = product.introductoryPricePaymentModeIOS === 'free-trial';
  return {
    offersTrial: hasTrial && !!group && (await isEligibleForIntroOfferIOS(group)),
    price: {
      amount: product.displayPrice,
      period: product.subscriptionPeriodUnitIOS === 'year' ? 'year' : 'month',
    },
  };
}

export function appStoreBilling(
  { api, userId }: Pick<Account, 'api' | 'userId'>,
  productId: string,
): Billing {
  const readAllowance = (): Promise<Allowance> => api('GET', '/allowance');
  const isOurs = (purchase: Purchase): boolean =>
    purchase.productId === productId && purchase.purchaseState !== 'pending';

  /** Finished only once the server has it. Until then the store offers it again. */
  async function postAndFinish(purchase: Purchase): Promise<Allowance> {
    const body = { signedTransaction: purchase.purchaseToken };
    const allowance = await api<Allowance>('POST', '/billing/app-store', { body });
    // The purchase stands whatever happens here; an unfinished one is only posted again.
    await finishTransaction({ purchase, isConsumable: false }).catch(() => undefined);
    return allowance;
  }

  function redeem(purchase: Purchase): Promise<Allowance> {
    const key = `${userId}/${purchase.id}`;
    const redemption = redemptions.get(key) ?? postAndFinish(purchase).finally(() => redemptions.delete(key));
    redemptions.set(key, redemption);
    return redemption;
  }

  async function redeemAll(purchases: Purchase[]): Promise<Allowance | null> {
    let allowance = null;
    for (const purchase of purchases.filter(isOurs)) allowance = await redeem(purchase);
    return allowance;
  }

  async function redeemUnfinished(): Promise<Allowance | null> {
    await initConnection();
    return redeemAll(await getPendingTransactionsIOS());
  }

  async function buy(): Promise<BillingResult> {
    // After a payment that never reached the server, trying again must not ask for another.
    const settled = await redeemUnfinished();
    if (settled && hasSubscription(settled)) return settled;
    const purchase = await askStore(productId, userId);
    return purchase.purchaseState === 'pending' ? 'pending' : redeem(purchase);
  }

  async function restore(): Promise<Allowance> {
    await initConnection();
    await restorePurchases();
    return (await redeemAll(await getAvailablePurchases())) ?? readAllowance();
  }

  return {
    getStatus: async () => {
      const [allowance, offer] = await Promise.all([readAllowance(), readOffer(productId)]);
      return { allowance, ...offer };
    },
    // The trial is the product's introductory offer, which the store applies by itself.
    startTrial: () => buy().catch(endingOf),
    purchase: () => buy().catch(endingOf),
    restore: () => restore().catch(endingOf),
    watch: (onAllowance) => {
      // What fails here stays unfinished, and is tried again on the next return to the app.
      const report = (redemption: Promise<Allowance | null>): void =>
        void redemption.then((allowance) => allowance && onAllowance(allowance)).catch(() => undefined);
      const updates = purchaseUpdatedListener((purchase) => report(redeemAll([purchase])));
      const foreground = AppState.addEventListener(
        'change',
        (state) => state === 'active' && report(redeemUnfinished()),
      );
      report(redeemUnfinished());
      return () => {
        updates.remove();
        foreground.remove();
      };
    },
  };
}
