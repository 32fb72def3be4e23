import type { Locale } from '@tracker/core/records/vocabulary';

import type { Atom } from './atoms';
import type { Language } from './language';
import { SIMPLIFIED_CHINESE, TRADITIONAL_CHINESE } from './languages/chinese';
import { ENGLISH } from './languages/english';
import { FRENCH } from './languages/french';
import { JAPANESE } from './languages/japanese';
import { KOREAN } from './languages/korean';
import { SPANISH } from './languages/spanish';

const LANGUAGES: Record<Locale, Language> = {
  en: ENGLISH,
  es: SPANISH,
  fr: FRENCH,
  ja: JAPANESE,
  ko: KOREAN,
  'zh-Hans': SIMPLIFIED_CHINESE,
  'zh-Hant': TRADITIONAL_CHINESE,
};
export const LATIN_LANGUAGES = [ENGLISH, SPANISH, FRENCH];

/** The languages that a message's script allows, the likeliest first. */
export function likelyLanguages(atoms: readonly Atom[], locale: Locale): [Language, ...Language[]] {
  const scripts = new Set(atoms.map((atom) => atom.script));
  const own = LANGUAGES[locale];
  const ownFirst = (first: Language, ...others: Language[]): [Language, ...Language[]] =>
    others.includes(own) ? [own, first, ...others.filter((other) => other !== own)] : [first, ...others];
  if (scripts.has('hangul')) return [KOREAN];
  if (scripts.has('hiragana') || scripts.has('katakana')) return [JAPANESE];
  if (!scripts.has('han')) return ownFirst(ENGLISH, SPANISH, FRENCH);
  return own === TRADITIONAL_CHINESE ? [own, JAPANESE] : ownFirst(SIMPLIFIED_CHINESE, JAPANESE);
}
