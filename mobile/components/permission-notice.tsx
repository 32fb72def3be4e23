import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { Notice } from './notice';

/** Stands in for a feature whose permission was denied, and leads to where it can be granted. */
export function PermissionNotice({ text }: { text: string }): ReactNode {
  const { t } = useTranslation();
  return (
    <Notice
      text={text}
      icon="lock-closed-outline"
      action={{ label: t('common.openSettings'), onPress: () => void Linking.openSettings() }}
    />
  );
}
