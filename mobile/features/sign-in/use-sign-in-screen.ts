import type { ServerConfig, Tokens } from '@tracker/core/api/account';
import { useEffect, useState } from 'react';

import { ApiError, request } from '@/services/http';
import { useAccount, type SessionEnding } from '@/stores/account';
import { refreshServerConfig, useDevice } from '@/stores/device';
import { startSession } from '@/stores/session';

const LOCAL_ACCOUNT_NAME = 'local';

type Failure = 'welcome.refused' | 'common.unreachable';

interface SignInScreenState {
  /** Unknown until the server has answered once. */
  method: ServerConfig['signIn'] | undefined;
  passphrase: string;
  isBusy: boolean;
  failure: Failure | null;
  ending: SessionEnding | null;
  setPassphrase(passphrase: string): void;
  askServer(): void;
  signInLocally(): void;
}

async function openLocalAccount(passphrase: string): Promise<void> {
  if ((await refreshServerConfig()).signIn.method !== 'local') return;
  const body = { name: LOCAL_ACCOUNT_NAME, passphrase: passphrase || undefined };
  const tokens = await request<Tokens>('POST', '/auth/local', { body });
  useDevice.setState({ localUserId: tokens.userId });
  await startSession(tokens);
}

export function useSignInScreen(): SignInScreenState {
  const method = useDevice((device) => device.server?.signIn);
  const ending = useAccount((state) => state.ending);
  const [passphrase, setPassphrase] = useState('');
  const [isBusy, setBusy] = useState(false);
  const [failure, setFailure] = useState<Failure | null>(null);
  const [askCount, setAskCount] = useState(0);

  useEffect(() => {
    refreshServerConfig().catch(() => setFailure('common.unreachable'));
  }, [askCount]);

  return {
    method,
    passphrase,
    isBusy,
    failure,
    ending,
    setPassphrase,
    askServer: () => {
      setFailure(null);
      setAskCount(askCount + 1);
    },
    signInLocally: () => {
      setBusy(true);
      setFailure(null);
      openLocalAccount(passphrase)
        .catch((error: unknown) =>
          setFailure(error instanceof ApiError ? 'welcome.refused' : 'common.unreachable'),
        )
        .finally(() => setBusy(false));
    },
  };
}
