import { LOCALES, type Locale } from '@tracker/core/records/vocabulary';
import { getLocales } from 'expo-localization';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import english from '@/locales/en.json';

const LOADERS: Record<Locale, () => Promise<{ default: object }>> = {
  en: async () => ({ default: english }),
  es: () => import('@/locales/es.json'),
  fr: () => import('@/locales/fr.json'),
  ja: () => import('@/locales/ja.json'),
  ko: () => import('@/locales/ko.json'),
  'zh-Hans': () => import('@/locales/zh-Hans.json'),
  'zh-Hant': () => import('@/locales/zh-Hant.json'),
};

const TRADITIONAL_CHINESE = /-(Hant|TW|HK|MO)\b/;

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  lng: 'en',
  fallbackLng: 'en',
  resources: { en: { translation: english } },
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
  i18n.addResourceBundle(locale, 'translation', (await LOADERS[locale]()).default);
  await i18n.changeLanguage(locale);
}
