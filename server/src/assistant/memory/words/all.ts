import type { Language } from '@tracker/core/messages/language';

import { en } from './en';
import { es } from './es';
import { fr } from './fr';
import { ja } from './ja';
import { ko } from './ko';
import type { MemoryWords } from './memory-words';
import { zh } from './zh';

export const MEMORY_WORDS: Record<Language, MemoryWords> = { en, es, fr, ja, ko, zh };
