import type { Locale } from '@tracker/core/records/vocabulary';
import { cues, foldText } from '@tracker/core/text/cues';

import type { Concern } from '../reading';

const PAIN = cues('hurt*|painful|injur*|sprain*|duele*|douleur*|痛|疼|아파');

export function readConcern(text: string, _locale: Locale): Concern | null {
  return PAIN.test(foldText(text).key) ? 'pain' : null;
}
