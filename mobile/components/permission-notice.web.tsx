import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from './notice';

/** A page cannot open the browser's settings, so it says where they are. */
export function PermissionNotice({ text }: { text: string }): ReactNode {
  const { t } = useTranslation();
  return <Notice text={`${text} ${t('common.browserSettings')}`} icon="lock-closed-outline" />;
}
