import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { offerJsonFile } from '@/services/export-file';
import { currentAccount, isCurrent, useAccount } from '@/stores/account';
import { useClock } from '@/stores/clock';
import { useDevice } from '@/stores/device';
import { deliverMessages, loadOutbox, useOutbox } from '@/stores/outbox';
import { signOut } from '@/stores/session';
import { sendChanges } from '@/stores/sync';
import { showStorageFailure, showToast } from '@/stores/toast';

const EXPORT_TIMEOUT_MS = 120_000;

export type SignOutRisk = 'unsent' | 'stranded';

async function exportAccount(): Promise<void> {
  const { api, replica } = currentAccount();
  await replica.push();
  const data = await api('GET', '/account/export', { timeoutMs: EXPORT_TIMEOUT_MS });
  await offerJsonFile(`food-training-tracker-${useClock.getState().today}.json`, JSON.stringify(data));
}

/** Resolves to whether nothing is left that only this device has. */
async function sendEverything(): Promise<boolean> {
  const account = currentAccount();
  // Another browser tab may have queued some.
  await loadOutbox();
  if ((await sendChanges()) && isCurrent(account)) await deliverMessages();
  return !account.replica.hasUnsent() && useOutbox.getState().messages.length === 0;
}

interface AccountSectionState {
  /** The account is a local one, on a server that has moved to Sign in with Apple. */
  needsApple: boolean;
  running: 'export' | 'signOut' | null;
  /** What signing out would cost, while the user is being asked. */
  risk: SignOutRisk | null;
  startExport(): void;
  startSignOut(): void;
  stay(): void;
}

export function useAccountSection(): AccountSectionState {
  const { t } = useTranslation();
  const userId = useAccount((state) => state.account?.userId);
  const needsApple = useDevice(
    ({ server, localUserId }) => server?.signIn.method === 'apple' && localUserId === userId,
  );
  const [running, setRunning] = useState<AccountSectionState['running']>(null);
  const [risk, setRisk] = useState<SignOutRisk | null>(null);

  async function signOutIfSafe(): Promise<void> {
    const account = currentAccount();
    if (needsApple) return setRisk('stranded');
    if (!(await sendEverything())) return setRisk('unsent');
    // If the server ended the sign-in meanwhile, unsent work stays for the next one.
    if (isCurrent(account)) await signOut();
  }

  return {
    needsApple,
    running,
    risk,
    startExport: () => {
      setRunning('export');
      exportAccount()
        .catch(() => showToast({ message: t('account.exportFailed'), isError: true }))
        .finally(() => setRunning(null));
    },
    startSignOut: () => {
      setRunning('signOut');
      signOutIfSafe()
        .catch(showStorageFailure)
        .finally(() => setRunning(null));
    },
    stay: () => setRisk(null),
  };
}
