import { LOCALES, type Locale } from '@tracker/core/records/vocabulary';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon } from '@/components/icon';
import { Stack } from '@/components/layout';
import { ListRow } from '@/components/list-row';
import { Sheet } from '@/components/sheet';
import { savePreferences, usePreferences } from '@/stores/records';

// Each in its own words, so that it can be found from any other.
const LANGUAGE_NAMES: Record<Locale, string> = {
  en: 'English',
  es: 'Español',
  fr: 'Français',
  ja: '日本語',
  ko: '한국어',
  'zh-Hans': '简体中文',
  'zh-Hant': '繁體中文',
};

export function SettingsLanguage(): ReactNode {
  const { t } = useTranslation();
  const { locale } = usePreferences();
  const [isOpen, setOpen] = useState(false);
  const nameOf = (choice: Locale | null): string =>
    choice ? LANGUAGE_NAMES[choice] : t('settings.deviceLanguage');
  const choose = (choice: Locale | null): void => {
    savePreferences({ locale: choice });
    setOpen(false);
  };
  return (
    <>
      <ListRow
        icon="language-outline"
        title={t('settings.language')}
        detail={nameOf(locale)}
        onPress={() => setOpen(true)}
      />
      {isOpen && (
        <Sheet title={t('settings.language')} onClose={() => setOpen(false)}>
          <Stack $gap={0} role="radiogroup" aria-label={t('settings.language')}>
            {[null, ...LOCALES].map((choice) => (
              <ListRow
                key={choice ?? 'device'}
                role="radio"
                title={nameOf(choice)}
                isOn={choice === locale}
                onPress={() => choose(choice)}
                end={choice === locale ? <Icon name="checkmark-circle" /> : null}
              />
            ))}
          </Stack>
        </Sheet>
      )}
    </>
  );
}
