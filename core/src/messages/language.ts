import type { Locale } from '../records/vocabulary';
import { cues, type Cues, type FoldedText } from '../text/cues';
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

/** Cues match both Chinese scripts, so the two locales share their words. */
export function languageOf(locale: Locale): Language {
  return locale === 'zh-Hans' || locale === 'zh-Hant' ? 'zh' : locale;
}

/** Chinese is taken to be in the script of the app's own locale, or else simplified. */
export function localeFor(language: Language, own: Locale): Locale {
  if (language !== 'zh') return language;
  return own === 'zh-Hant' ? own : 'zh-Hans';
}

/** Words of a sentence that no dish's name holds: "chili con carne" and "pain au chocolat" are English too. */
const TELLTALES: [Language, Cues][] = [
  ['en', cues("i|i'm|i've|my|what|what's|how (much|many)|had|ate|should|please")],
  [
    'es',
    cues(
      '¿|yo|tengo|quiero|puedo|estoy|cuant(o|a|os|as)|me (queda*|duele*|gusta*|encanta*)|comi|he comido|desayune|odio',
      'no como|soy (vegan(o|a)|vegetarian(o|a)|alergic(o|a)|celiac(o|a)|intolerante)',
    ),
  ],
  ['fr', cues("je|j'(ai|adore|aime|evite|en)|combien|qu'est ce|est ce que|me reste|moi")],
];

export function isLatin(language: Language): boolean {
  return TELLTALES.some(([each]) => each === language);
}

/** The app's language, unless the message's script or its small words show that it is written in another. */
export function writtenLanguage({ text, key }: FoldedText, locale: Locale): Language {
  const own = languageOf(locale);
  const hasLatinSentence = /[a-z]{2} [a-z]{2}/i.test(text);
  if (!isLatin(own) || !hasLatinSentence) {
    if (/[가-힣]/.test(text)) return 'ko';
    if (/[ぁ-ヺ]/.test(text)) return own === 'zh' ? own : 'ja';
    if (/[一-鿿]/.test(text)) return own === 'ja' ? own : 'zh';
  }
  const told = TELLTALES.filter(([, words]) => words.test(key)).map(([language]) => language);
  if (told.includes(own) || !key.includes(' ')) return own;
  return told[0] ?? (hasLatinSentence && !isLatin(own) ? 'en' : own);
}
