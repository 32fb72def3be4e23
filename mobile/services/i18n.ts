import { LOCALES, type Locale } from '@tracker/core/records/vocabulary';
import { getLocales } from 'expo-localization';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import { translation } from '@/locales/en';

const LOADERS: Record<Locale, () => Promise<{ translation: object }>> = {
  en: async () => ({ translation }),
  es: () => import('@/locales/es'),
  fr: () => import('@/locales/fr'),
  ja: () => import('@/locales/ja'),
  ko: () => import('@/locales/ko'),
  'zh-Hans': () => import('@/locales/zh-Hans'),
  'zh-Hant': () => import('@/locales/zh-Hant'),
};

const TRADITIONAL_CHINESE = /-(Hant|TW|HK|MO)\b/;

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  lng: 'en',
  fallbackLng: 'en',
  resources: { en: { translation } },
  initAsync: false,
  // React Native draws strings as text, so escaping would show entities.
  interpolation: { escapeValue: false },
});

function localeOfTag(tag: string): Locale | undefined {
  const [language] = tag.split('-');
  if (language !== 'zh') return LOCALES.find((locale) => locale === language);
  return TRADITIONAL_CHINESE.test(tag) && !tag.includes('Hans') ? 'zh-Hant' : 'zh-Hans';
}

export function deviceLocale(): Locale {
  return (
    getLocales()
      .map(({ languageTag }) => localeOfTag(languageTag))
      .find(Boolean) ?? 'en'
  );
}

export function currentLocale(): Locale {
  return i18n.language as Locale;
}

export async function switchLanguage(locale: Locale): Promise<void> {
  if (locale === currentLocale()) return;
  i18n.addResourceBundle(locale, 'translation', (await LOADERS[locale]()).translation);
  await i18n.changeLanguage(locale);
}
