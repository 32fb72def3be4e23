import { parseNumber } from '../text/numbers';
import { MESSAGE_WORDS, type Language } from './language';
import { anyOf, hasPhrase, type Phrases } from './phrases';
import { DAY_MINUTES, type Slot, type TimeHint } from './when';
import type { MessageWords } from './words/message-words';

const PLAIN_KINDS = [
  'habit',
  'mine',
  'same',
  'again',
  'counter',
  'measure',
  'joiner',
  'link',
  'filler',
  'grammar',
] as const;

export type Meaning =
  /** `stop` is punctuation, and `word` is anything that the lexicon does not know, such as a food. */
  | { kind: (typeof PLAIN_KINDS)[number] | 'stop' | 'word' }
  | { kind: 'number'; value: number }
  | { kind: 'time'; hint: TimeHint };

export interface LexiconEntry {
  phrases: Phrases;
  read: (key: string) => Meaning;
}

const DIGITS = '(\\d )?\\d/\\d, #([.,]#)?';
const STOPS = '[,.;:!?\\n、。]';
const WORD: Meaning = { kind: 'word' };

function fixed(phrases: Phrases, meaning: Meaning): LexiconEntry {
  return { phrases, read: () => meaning };
}

function time(hint: TimeHint): Meaning {
  return { kind: 'time', hint };
}

function digitsIn(key: string): number[] {
  return (key.match(/\d+/g) ?? []).map(Number);
}

function wholeNumbers(words: MessageWords): [number, Phrases][] {
  return Array.from({ length: 12 }, (_, at) => [12 - at, words.numbers[12 - at] ?? '']);
}

function countIn(key: string, words: MessageWords): number {
  return digitsIn(key)[0] ?? wholeNumbers(words).find(([, names]) => hasPhrase(key, names))?.[0] ?? 1;
}

function spokenMinutes(key: string, { halfPast, quarterPast = '', quarterTo = '' }: MessageWords): number {
  if (hasPhrase(key, quarterTo)) return -15;
  if (hasPhrase(key, quarterPast)) return 15;
  return hasPhrase(key, halfPast) ? 30 : 0;
}

function readClock(key: string, words: MessageWords): Meaning {
  const hour = countIn(key, words);
  const minute = digitsIn(key)[1] ?? spokenMinutes(key, words);
  if (hour > 24 || minute > 59) return WORD;
  const isPm = hasPhrase(key, words.pm);
  const isMarked = isPm || hasPhrase(key, words.am);
  const fullHour = isMarked ? (hour % 12) + (isPm ? 12 : 0) : hour;
  const isDayClock = hour > 12 || /(?<!\d)0\d[:h]|\d ?h(?![a-z])/.test(key);
  return time({
    clock: {
      minutes: (fullHour * 60 + minute + DAY_MINUTES) % DAY_MINUTES,
      either: !isMarked && !isDayClock,
    },
  });
}

function readDate(key: string, words: MessageWords): Meaning {
  const named = words.months.findIndex((month) => hasPhrase(key, month)) + 1;
  const [month = 0, day = 0] = named ? [named, ...digitsIn(key)] : digitsIn(key);
  if (month < 1 || month > 12 || day < 1 || day > 31) return WORD;
  return time({ date: [month, day].map((part) => String(part).padStart(2, '0')).join('-') });
}

function timeEntries(words: MessageWords): LexiconEntry[] {
  const spelled = wholeNumbers(words).map(([, names]) => names);
  const withCount = (phrases: Phrases): Phrases =>
    phrases.replace(/%/g, anyOf(['(?<!\\d)\\d\\d?(?!\\d)', ...spelled].join(', ')));
  const ago = (phrases: Phrases, hintFor: (count: number) => TimeHint): LexiconEntry => ({
    phrases: withCount(phrases),
    read: (key) => time(hintFor(countIn(key, words))),
  });
  return [
    ...words.moments.map(([phrases, daysAgo, slot]) => fixed(phrases, time({ daysAgo, slot }))),
    ...words.days.map((phrases, daysAgo) => fixed(phrases, time({ daysAgo }))),
    ...words.weekdays.map((phrases, weekday) => fixed(phrases, time({ weekday }))),
    ...Object.entries(words.slots).map(([slot, phrases]) => fixed(phrases, time({ slot: slot as Slot }))),
    fixed(words.lastWeek, time({ lastWeek: true })),
    { phrases: withCount(words.clock), read: (key) => readClock(key, words) },
    {
      phrases: words.date.replace(/@/g, anyOf(words.months.join(', '))),
      read: (key) => readDate(key, words),
    },
    ago(words.daysAgo, (daysAgo) => ({ daysAgo })),
    ago(words.weeksAgo, (weeks) => ({ daysAgo: weeks * 7 })),
    ...words.halfHoursAgo.map((phrases, hours) => fixed(phrases, time({ minutesAgo: hours * 60 + 30 }))),
    ago(words.hoursAgo, (hours) => ({ minutesAgo: hours * 60 })),
    ago(words.minutesAgo, (minutesAgo) => ({ minutesAgo })),
  ];
}

function buildLexicon(language: Language): LexiconEntry[] {
  const words = MESSAGE_WORDS[language];
  const locale = language === 'zh' ? 'zh-Hans' : language;
  return [
    fixed(words.lookalikes, WORD),
    ...timeEntries(words),
    ...Object.entries(words.numbers).map(([value, phrases]) =>
      fixed(phrases, { kind: 'number', value: Number(value) }),
    ),
    { phrases: DIGITS, read: (key) => ({ kind: 'number', value: parseNumber(key, locale) ?? 0 }) },
    ...PLAIN_KINDS.map((kind) => fixed(words[kind], { kind })),
    fixed('×', { kind: 'counter' }),
    fixed('[+&]', { kind: 'joiner' }),
    fixed(STOPS, { kind: 'stop' }),
  ];
}

const lexicons = new Map<Language, LexiconEntry[]>();

/** Where two phrases of one length match in one place, the earlier entry wins. */
export function lexiconOf(language: Language): LexiconEntry[] {
  const lexicon = lexicons.get(language) ?? buildLexicon(language);
  lexicons.set(language, lexicon);
  return lexicon;
}
