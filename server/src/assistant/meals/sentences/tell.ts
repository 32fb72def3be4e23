import type { Turn } from '../../account-view';
import { say, voiceOf, type Phrasebook, type Values } from '../../wording/phrasebook';
import { en } from './en';
import { es } from './es';
import { fr } from './fr';
import { ja } from './ja';
import type { SentenceKey } from './keys';
import { ko } from './ko';
import { zhHans } from './zh-hans';
import { zhHant } from './zh-hant';

export const MEAL_SENTENCES: Phrasebook<SentenceKey> = {
  en,
  es,
  fr,
  ja,
  ko,
  'zh-Hans': zhHans,
  'zh-Hant': zhHant,
};

export function tell(turn: Turn, key: SentenceKey, values?: Values): string {
  return say(MEAL_SENTENCES, key, voiceOf(turn), values);
}
