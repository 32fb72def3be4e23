import type { Locale } from '../records/vocabulary';
import { EN } from './words/en';
import { ES } from './words/es';
import { FR } from './words/fr';
import { JA } from './words/ja';
import { KO } from './words/ko';
import type { MessageWords } from './words/message-words';
import { ZH } from './words/zh';

export type Language = 'en' | 'es' | 'fr' | 'ja' | 'ko' | 'zh';

export const MESSAGE_WORDS: Record<Language, MessageWords> = {
  en: EN,
  es: ES,
  fr: FR,
  ja: JA,
  ko: KO,
  zh: ZH,
};

/** The app's language, unless the message's script shows that it is written in another. */
export function languageOf(text: string, locale: Locale): Language {
  const own = locale === 'zh-Hans' || locale === 'zh-Hant' ? 'zh' : locale;
  const isLatin = own === 'en' || own === 'es' || own === 'fr';
  const hasLatinSentence = /[a-z]{2} [a-z]{2}/i.test(text);
  if (isLatin && hasLatinSentence) return own;
  if (/[가-힣]/.test(text)) return 'ko';
  if (/[ぁ-ヺ]/.test(text)) return own === 'zh' ? own : 'ja';
  if (/[一-鿿]/.test(text)) return own === 'ja' ? own : 'zh';
  return hasLatinSentence ? 'en' : own;
}
