import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/button';
import { Copy } from '@/components/copy';
import { Sheet } from '@/components/sheet';
import { savePreferences } from '@/stores/records';

export function ComposerConsentSheet({
  onAnswered,
  onClose,
}: {
  onAnswered: () => void;
  onClose: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const answer = (modelConsent: 'granted' | 'declined'): void => {
    savePreferences({ modelConsent });
    onClose();
    onAnswered();
  };
  return (
    <Sheet title={t('chat.consent.title')} onClose={onClose}>
      <Copy>{t('chat.consent.text')}</Copy>
      <Button label={t('chat.consent.allow')} onPress={() => answer('granted')} />
      <Button look="tinted" label={t('chat.consent.decline')} onPress={() => answer('declined')} />
    </Sheet>
  );
}
