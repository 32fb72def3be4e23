import type { Locale, Tone } from '@tracker/core/records/vocabulary';

import type { Turn } from '../account-view';

type Variants = string | readonly string[];

/** One wording, several to pick from, or either of those per tone. `{name}` marks a value. */
type Sentence = Variants | Record<Tone, Variants>;
export type Phrases<Key extends string> = Record<Key, Sentence>;
export type Phrasebook<Key extends string> = Record<Locale, Phrases<Key>>;

export interface Voice {
  locale: Locale;
  tone: Tone;
  /** The same seed gives the same wording, so a message sent twice reads the same. */
  seed: string;
  /** The latest replies, whose wordings are passed over while there are others. */
  recent?: readonly string[];
}

/** A list is written out as "a, b and c". */
export type Values = Record<string, string | number | readonly string[]>;

const REPLIES_NOT_ECHOED = 2;

export function voiceOf({ request, account }: Turn): Voice {
  const recent = account.messages
    .filter(({ role }) => role === 'assistant')
    .slice(-REPLIES_NOT_ECHOED)
    .map(({ text }) => text);
  return { locale: request.locale, tone: account.preferences.tone, seed: request.id, recent };
}

/** A number from 0 up to 1 that depends only on the seed (FNV-1a, then mixed). */
export function seededFraction(seed: string): number {
  let hash = 0x811c9dc5;
  for (let index = 0; index < seed.length; index += 1)
    hash = Math.imul(hash ^ seed.charCodeAt(index), 0x01000193);
  hash = Math.imul(hash ^ (hash >>> 15), 0x85ebca6b);
  return ((hash ^ (hash >>> 13)) >>> 0) / 2 ** 32;
}

/** Keeps a user's words as plain text on one line of a markdown reply. */
export function escapeMarkdown(text: string): string {
  return text.replace(/\s+/g, ' ').replace(/[\\`*_[\]<>#|~]|&(?=\w+;)/g, '\\$&');
}

const formats = new Map<Locale, { number: Intl.NumberFormat; list: Intl.ListFormat }>();

function writeValue(value: Values[string], locale: Locale): string {
  if (typeof value === 'string') return escapeMarkdown(value);
  const format = formats.get(locale) ?? {
    number: new Intl.NumberFormat(locale, { maximumFractionDigits: 1, useGrouping: false }),
    list: new Intl.ListFormat(locale),
  };
  formats.set(locale, format);
  return typeof value === 'number'
    ? format.number.format(value)
    : format.list.format(value.map(escapeMarkdown));
}

function variantsOf(sentence: Sentence, tone: Tone): readonly string[] {
  if (typeof sentence === 'string') return [sentence];
  return 'warm' in sentence ? variantsOf(sentence[tone], tone) : sentence;
}

/** A sentence as markdown. Values are escaped, so never pass one sentence as a value of another. */
export function say<Key extends string>(
  book: Phrasebook<Key>,
  key: NoInfer<Key>,
  { locale, tone, seed, recent = [] }: Voice,
  values: Values = {},
): string {
  const all = variantsOf(book[locale][key], tone);
  const fresh = all.filter((variant) => !recent.some((text) => text.includes(variant)));
  const variants = fresh.length > 0 ? fresh : all;
  const template = variants[Math.floor(seededFraction(`${seed}/${key}`) * variants.length)] ?? '';
  return template.replace(/\{(\w+)\}/g, (_, name: string) => {
    const value = values[name];
    if (value === undefined) throw new Error(`The ${locale} sentence "${key}" needs a value for {${name}}`);
    return writeValue(value, locale);
  });
}

const UNSPACED_LOCALES: readonly Locale[] = ['ja', 'zh-Hans', 'zh-Hant'];

/** One paragraph from the sentences that are not empty. */
export function joinSentences(sentences: readonly string[], locale: Locale): string {
  return sentences.filter(Boolean).join(UNSPACED_LOCALES.includes(locale) ? '' : ' ');
}

export function joinParagraphs(paragraphs: readonly string[]): string {
  return paragraphs.filter(Boolean).join('\n\n');
}
