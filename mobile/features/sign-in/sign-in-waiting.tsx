import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/button';
import { Notice } from '@/components/notice';
import { syncRecords, useConnection } from '@/stores/sync';

import { SignInFrame } from './sign-in-frame';

/** Between signing in and the first answer from the server. */
export function SignInWaiting(): ReactNode {
  const { t } = useTranslation();
  const isReachable = useConnection((connection) => connection.isReachable);
  return (
    <SignInFrame>
      {!isReachable && <Notice mood="alert" text={t('common.unreachable')} />}
      <Button
        label={t(isReachable ? 'welcome.loading' : 'common.retry')}
        isBusy={isReachable}
        onPress={() => void syncRecords()}
      />
    </SignInFrame>
  );
}
