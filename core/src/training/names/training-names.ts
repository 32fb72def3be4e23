import type { Locale } from '../../records/vocabulary';
import { en } from './en';
import { es } from './es';
import { fr } from './fr';
import { ja } from './ja';
import { ko } from './ko';
import type { TrainingNames } from './name-keys';
import { zhHans } from './zh-hans';
import { zhHant } from './zh-hant';

export const TRAINING_NAMES: Record<Locale, TrainingNames> = {
  en,
  es,
  fr,
  ja,
  ko,
  'zh-Hans': zhHans,
  'zh-Hant': zhHant,
};
