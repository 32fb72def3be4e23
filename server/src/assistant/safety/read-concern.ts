import { isLatin, languageOf, writtenLanguage, type Language } from '@tracker/core/messages/language';
import type { Locale } from '@tracker/core/records/vocabulary';
import type { Clause } from '@tracker/core/text/clauses';
import { foldText } from '@tracker/core/text/cues';

import type { Concern } from '../reading';
import { parseUtterance, type Utterance } from '../wording/grammar';
import { en } from './words/en';
import { es } from './words/es';
import { fr } from './words/fr';
import { ja } from './words/ja';
import { ko } from './words/ko';
import type { SafetyWords } from './words/safety-words';
import { zh } from './words/zh';

const WORDS: Record<Language, SafetyWords> = { en, es, fr, ja, ko, zh };

const MOST_URGENT_FIRST: readonly Concern[] = ['emergency', 'pain', 'medical'];

/** Nobody brings up a knee for nothing, so a joint needs a sign that all is well rather than one of harm. */
function bringsUpJoint({ clauses }: Utterance, words: SafetyWords): boolean {
  const isWell = ({ key }: Clause): boolean =>
    words.denied.test(key) || words.untroubled.test(words.notWell.erase(key));
  return clauses.some(
    ({ key }, at) => words.joints.test(words.harmless.erase(key)) && !clauses.slice(at, at + 2).some(isWell),
  );
}

function concernIn(message: Utterance, words: SafetyWords): Concern | null {
  const mend = words.mendSpelling ?? ((key: string): string => key);
  const clauses = message.clauses
    .map(({ key }) => words.denied.erase(words.harmless.erase(mend(key))))
    .map((key) => ({ key, namesBody: words.body.test(key) }));
  const literal = clauses.filter(({ key, namesBody }) => namesBody || !words.figurative.test(key));
  const says = (
    cue: 'emergency' | 'pain' | 'symptoms' | 'unwell' | 'medicalTopics',
    among = clauses,
  ): boolean => among.some(({ key }) => words[cue].test(key));

  if (says('emergency')) return 'emergency';
  if (words.disabled?.test(message.key)) return 'pain';
  if (says('pain', literal) || bringsUpJoint(message, words)) return 'pain';
  if (clauses.some(({ namesBody }) => namesBody) && says('symptoms', literal)) return 'pain';
  return says('unwell') || (message.isAsked && says('medicalTopics')) ? 'medical' : null;
}

/** People do not always write in the app's language, and a missed injury costs more than a second look. */
function languagesToCheck(text: string, locale: Locale): Set<Language> {
  const own = languageOf(locale);
  const written = writtenLanguage(foldText(text), locale);
  const languages = new Set([written]);
  if (!isLatin(own) || written !== 'fr') languages.add(own);
  // French is left out because its "pain" is bread.
  if (written !== 'fr' && /[a-z]{3} [a-z]{2}/i.test(text)) languages.add('en');
  if (/[가-힣]/.test(text)) languages.add('ko');
  if (/[ぁ-ん]/.test(text)) languages.add('ja');
  else if (own !== 'ja' && /[一-鿿]/.test(text)) languages.add('zh');
  return languages;
}

/** Whether a message tells of an emergency, pain or injury, or asks something medical. */
export function readConcern(text: string, locale: Locale): Concern | null {
  const found = Array.from(languagesToCheck(text, locale), (language) =>
    concernIn(parseUtterance(text, language), WORDS[language]),
  );
  return MOST_URGENT_FIRST.find((concern) => found.includes(concern)) ?? null;
}
