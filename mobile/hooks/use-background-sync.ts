import NetInfo from '@react-native-community/netinfo';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import { API_URL } from '@/constants/server';
import { isCurrent, type Account } from '@/stores/account';
import { refreshAllowance } from '@/stores/allowance';
import { refreshServerConfig } from '@/stores/device';
import { deliverMessages, loadOutbox } from '@/stores/outbox';
import { syncRecords, useConnection, whileReachable } from '@/stores/sync';
import { showStorageFailure } from '@/stores/toast';

const POLL_MS = 5000;

// Left alone, NetInfo would probe one of Google's hosts.
NetInfo.configure({
  reachabilityUrl: `${API_URL}/health`,
  reachabilityTest: async ({ ok }) => ok,
});

/** Keeps the account level with the server: at start, on foreground, on reconnect and while open. */
export function useBackgroundSync(account: Account): void {
  useEffect(() => {
    let isRunning = false;
    let isAllowanceStale = true;

    async function catchUp(): Promise<void> {
      if (isRunning || !isCurrent(account)) return;
      isRunning = true;
      const messagesBefore = account.replica.rows('chatMessage');
      await loadOutbox().catch(showStorageFailure);
      const wasReached = isCurrent(account) && (await syncRecords());
      isRunning = false;
      if (!wasReached || !isCurrent(account)) return;
      // New messages from another device have spent some of it.
      if (isAllowanceStale || account.replica.rows('chatMessage') !== messagesBefore) {
        isAllowanceStale = !(await whileReachable(() =>
          Promise.all([refreshAllowance(), refreshServerConfig()]),
        ));
      }
      if (isCurrent(account)) void deliverMessages();
    }

    function wake(): void {
      isAllowanceStale = true;
      void catchUp();
    }

    void catchUp();
    const poll = setInterval(() => AppState.currentState === 'active' && void catchUp(), POLL_MS);
    const foreground = AppState.addEventListener('change', (state) => state === 'active' && wake());
    const stopListening = NetInfo.addEventListener(({ isConnected }) => {
      if (isConnected === false) useConnection.setState({ isReachable: false });
      else if (!useConnection.getState().isReachable) wake();
    });
    return () => {
      clearInterval(poll);
      foreground.remove();
      stopListening();
    };
  }, [account]);
}
