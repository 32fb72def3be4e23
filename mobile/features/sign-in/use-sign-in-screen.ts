import type { ServerConfig, Tokens } from '@tracker/core/api/account';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ApiError, request } from '@/services/http';
import { useAccount } from '@/stores/account';
import { refreshServerConfig, useDevice } from '@/stores/device';
import { startSession } from '@/stores/session';

const LOCAL_ACCOUNT_NAME = 'local';

interface SignInScreenState {
  method: ServerConfig['signIn'] | undefined;
  passphrase: string;
  isBusy: boolean;
  problem: string | null;
  setPassphrase(passphrase: string): void;
  signInLocally(): void;
}

export function useSignInScreen(): SignInScreenState {
  const { t } = useTranslation();
  const method = useDevice((device) => device.server?.signIn);
  const wasSignedOut = useAccount((state) => state.wasSignedOut);
  const [passphrase, setPassphrase] = useState('');
  const [isBusy, setBusy] = useState(false);
  const [failure, setFailure] = useState<'welcome.refused' | 'common.unreachable' | null>(null);

  useEffect(() => {
    refreshServerConfig().catch(() => setFailure('common.unreachable'));
  }, []);

  function signInWith(getTokens: () => Promise<Tokens>): void {
    setBusy(true);
    setFailure(null);
    refreshServerConfig()
      .then(getTokens)
      .then(startSession)
      .catch((error: unknown) =>
        setFailure(error instanceof ApiError ? 'welcome.refused' : 'common.unreachable'),
      )
      .finally(() => setBusy(false));
  }

  const problem = failure ?? (wasSignedOut ? 'welcome.signedOut' : null);
  return {
    method,
    passphrase,
    isBusy,
    problem: problem && t(problem),
    setPassphrase,
    signInLocally: () =>
      signInWith(() =>
        request('POST', '/auth/local', {
          body: { name: LOCAL_ACCOUNT_NAME, passphrase: passphrase || undefined },
        }),
      ),
  };
}
