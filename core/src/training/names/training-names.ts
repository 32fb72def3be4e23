import type { Locale } from '../../records/vocabulary';
import type { ExerciseKey } from '../exercises';
import type { WorkoutKey } from '../workouts';
import { en } from './en';
import { es } from './es';
import { fr } from './fr';
import { ja } from './ja';
import { ko } from './ko';
import { zhHans } from './zh-hans';
import { zhHant } from './zh-hant';

export type TrainingNames = Record<ExerciseKey | WorkoutKey, string>;

export const TRAINING_NAMES: Record<Locale, TrainingNames> = {
  en,
  es,
  fr,
  ja,
  ko,
  'zh-Hans': zhHans,
  'zh-Hant': zhHant,
};
