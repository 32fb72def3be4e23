import type { Language } from '@tracker/core/messages/language';

import { en } from './en';
import { es } from './es';
import { fr } from './fr';
import { ja } from './ja';
import { ko } from './ko';
import type { TalkWords } from './talk-words';
import { zh } from './zh';

export const TALK_WORDS: Record<Language, TalkWords> = { en, es, fr, ja, ko, zh };
