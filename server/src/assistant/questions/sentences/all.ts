import type { Phrasebook } from '../../wording/phrasebook';
import { en, type AnswerKey } from './en';
import { es } from './es';
import { fr } from './fr';
import { ja } from './ja';
import { ko } from './ko';
import { zhHans } from './zh-hans';
import { zhHant } from './zh-hant';

export const ANSWERS: Phrasebook<AnswerKey> = { en, es, fr, ja, ko, 'zh-Hans': zhHans, 'zh-Hant': zhHant };
