import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/notice';

export function SettingsPhone(): ReactNode {
  const { t } = useTranslation();
  return <Notice icon="phone-portrait-outline" text={t('phone.notInBrowser')} />;
}
