// expo-iap, as far as the app uses it. Written from the library's types: it has never met StoreKit.
import type { Purchase } from 'expo-iap';

export const ErrorCode = {
  UserCancelled: 'user-cancelled',
  DeferredPayment: 'deferred-payment',
  Pending: 'pending',
};

const updateListeners = new Set<(purchase: Purchase) => void>();
const errorListeners = new Set<(error: object) => void>();

export const appStore = {
  products: [] as object[],
  isEligible: true,
  owned: [] as Purchase[],
  unfinished: [] as Purchase[],
  /** The error code that the next purchase ends with. */
  refusal: null as string | null,
  listenerCount: () => updateListeners.size + errorListeners.size,
  charge(productId: string) {
    const id = String(appStore.owned.length + 1);
    const purchase = { id, productId, purchaseToken: `signed ${id}`, purchaseState: 'purchased' } as Purchase;
    appStore.owned.push(purchase);
    appStore.unfinished.push(purchase);
    updateListeners.forEach((listener) => listener(purchase));
  },
};

function listenerOf<Listener>(listeners: Set<Listener>) {
  return (listener: Listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  };
}

export const purchaseUpdatedListener = listenerOf(updateListeners);
export const purchaseErrorListener = listenerOf(errorListeners);
export const initConnection = async () => true;
export const fetchProducts = async () => appStore.products;
export const isEligibleForIntroOfferIOS = async () => appStore.isEligible;
export const restorePurchases = async () => undefined;
export const getAvailablePurchases = async () => appStore.owned;
export const getPendingTransactionsIOS = async () => appStore.unfinished;

export const requestPurchase = jest.fn(async ({ request }: { request: { apple: { sku: string } } }) => {
  const code = appStore.refusal;
  setTimeout(() =>
    code ? errorListeners.forEach((listener) => listener({ code })) : appStore.charge(request.apple.sku),
  );
  return null;
});

export async function finishTransaction({ purchase }: { purchase: Purchase }) {
  appStore.unfinished = appStore.unfinished.filter(({ id }) => id !== purchase.id);
}
