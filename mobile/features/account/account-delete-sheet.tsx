import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/button';
import { Copy } from '@/components/copy';
import { Notice } from '@/components/notice';
import { Sheet } from '@/components/sheet';
import { deleteAccount } from '@/stores/session';

export function AccountDeleteSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const [state, setState] = useState<'asking' | 'busy' | 'failed'>('asking');

  function confirm(): void {
    setState('busy');
    deleteAccount().catch(() => setState('failed'));
  }

  return (
    <Sheet title={t('account.delete')} onClose={onClose}>
      <Copy>{t('account.deleteText')}</Copy>
      <Notice mood="caution" text={t('account.deleteBilling')} />
      {state === 'failed' && <Notice mood="alert" text={t('common.unreachable')} />}
      <Button look="tinted" label={t('common.cancel')} disabled={state === 'busy'} onPress={onClose} />
      <Button look="destructive" label={t('account.deleteNow')} isBusy={state === 'busy'} onPress={confirm} />
    </Sheet>
  );
}
