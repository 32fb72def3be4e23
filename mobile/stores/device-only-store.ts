import { accountPrefix, readJson } from '@tracker/core/sync/key-value-store';
import { create, type StoreApi, type UseBoundStore } from 'zustand';

import { deviceStorage } from '@/services/device-storage';

import { useAccount } from './account';
import { showStorageFailure } from './toast';

/**
 * A store that stays on this device, apart for each account, and goes when the account's data is erased.
 * It holds `initial` until `isLoaded`.
 */
export function deviceOnlyStore<Values extends object>(
  name: string,
  initial: Values,
): UseBoundStore<StoreApi<Values & { isLoaded: boolean }>> {
  const store = create(() => ({ ...initial, isLoaded: false }));
  let openKey: string | null = null;

  async function open(userId: string | undefined): Promise<void> {
    const key = userId ? `${accountPrefix(userId)}local/${name}` : null;
    if (key === openKey) return;
    openKey = key;
    store.setState({ ...initial, isLoaded: false }, true);
    if (!key) return;
    const stored = (await readJson<Values>(deviceStorage, [key])).get(key);
    if (key === openKey) store.setState({ ...store.getState(), ...stored, isLoaded: true });
  }

  store.subscribe(({ isLoaded, ...values }, previous) => {
    if (openKey && isLoaded && previous.isLoaded)
      deviceStorage.set(openKey, JSON.stringify(values)).catch(showStorageFailure);
  });
  useAccount.subscribe(({ account }) => void open(account?.userId));
  void open(useAccount.getState().account?.userId);
  return store;
}
