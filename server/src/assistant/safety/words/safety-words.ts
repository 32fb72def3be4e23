import type { Cues } from '@tracker/core/text/cues';

export interface SafetyWords {
  /** Hurt, though it holds a harmless turn of phrase: "du mal à marcher". */
  disabled?: Cues;
  /** Set aside first: foods named after parts of the body, and idioms. */
  harmless: Cues;
  /** Set aside next: pain that is denied or over. */
  denied: Cues;
  emergency: Cues;
  /** Pain or injury, whatever else is said. */
  pain: Cues;
  /** Things that hurt only in a manner of speaking. They void a clause that names no part of the body. */
  figurative: Cues;
  /** Pain or injury when the message also names a part of the body. */
  symptoms: Cues;
  body: Cues;
  /** Parts that are seldom food or idiom. Naming one is taken for a complaint, however it is put. */
  joints: Cues;
  /** Unless that clause or the next has one of these: feeling fine, ordinary tiredness, exercises, clothes and sizes. */
  untroubled: Cues;
  /** Set aside before `untroubled` is looked for: "not great". */
  notWell: Cues;
  /** Illness, whether or not anything is asked. */
  unwell: Cues;
  /** Conditions, medicines and requests for dietary advice, which are medical when asked about. */
  medicalTopics: Cues;
  /** Puts the key words right when they are misspelt. */
  mendSpelling?: (key: string) => string;
}
