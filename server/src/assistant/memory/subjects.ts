import { languageOf } from '@tracker/core/messages/language';
import type { DietTag, Locale } from '@tracker/core/records/vocabulary';
import { trimSpan } from '@tracker/core/text/clauses';
import { sliceText, type Cues, type FoldedText } from '@tracker/core/text/cues';
import { looseNameKey } from '@tracker/core/text/names';

import { catalogueFood, type CatalogueFood } from '../../foods/catalogue';
import { readFoods } from '../../foods/read-foods';
import { GROUP_TAGS } from './diets';
import { MEMORY_WORDS } from './words/all';
import type { Frame, MemoryWords } from './words/memory-words';

/** The thing that a restriction or a taste is about. */
export interface Subject extends FoldedText {
  /** Set when it is a whole kind of food, such as dairy. */
  tags: readonly DietTag[];
  /** Set when it is the name of one food. */
  food: CatalogueFood | undefined;
  isFood: boolean;
}

// Stripping is repeated ("oh and by the way"), but never so often that time stops being linear.
const MOST_STRIPS = 5;

export function trimmed(phrase: FoldedText, start = 0, end = phrase.key.length): FoldedText {
  const span = trimSpan(phrase.key, { start, end });
  return sliceText(phrase, span.start, span.end);
}

/** Drops what `before` matches at the start, and everything from where `after` matches. */
export function stripped(phrase: FoldedText, before: Cues, after: Cues): FoldedText {
  let rest = trimmed(phrase);
  for (let strips = 0; strips < MOST_STRIPS; strips += 1) {
    const start = before.find(rest.key)?.end ?? 0;
    const next = start > 0 ? trimmed(rest, start) : trimmed(rest, 0, after.find(rest.key)?.start);
    if (next.key === rest.key) break;
    rest = next;
  }
  return rest;
}

/** The words in the subject's place, for each of the frames that fits the clause. */
export function framed(clause: FoldedText, frames: readonly Frame[]): FoldedText[] {
  const found: FoldedText[] = [];
  for (const { lead, tail } of frames) {
    const start = lead ? lead.find(clause.key)?.end : 0;
    if (start === undefined) continue;
    const length = tail ? tail.find(clause.key.slice(start))?.start : clause.key.length - start;
    if (length !== undefined) found.push(trimmed(clause, start, start + length));
  }
  return found;
}

/** The name whose cues match the whole of the key. */
export function wholeMatch<Name>(key: string, table: readonly [Name, Cues][]): Name | undefined {
  return table.find(([, names]) => {
    const span = names.find(key);
    return span?.start === 0 && span.end === key.length;
  })?.[0];
}

function subjectOf(phrase: FoldedText, locale: Locale): Subject {
  const words = MEMORY_WORDS[languageOf(locale)];
  const group = wholeMatch(phrase.key, words.groups);
  const foods = readFoods(phrase.text, locale, []).flatMap(({ food }) =>
    food.kind === 'catalogue' ? (catalogueFood(food.key) ?? []) : [],
  );
  const nameKey = looseNameKey(phrase.text);
  return {
    ...phrase,
    tags: group ? GROUP_TAGS[group] : [],
    food: foods.find(({ names }) => names[locale]?.some((name) => looseNameKey(name) === nameKey)),
    isFood: group !== undefined || foods.length > 0 || words.foodWords.test(phrase.key),
  };
}

export function isNamedFood({ tags, food }: Subject): boolean {
  return tags.length > 0 || food !== undefined;
}

function bare(phrase: FoldedText, words: MemoryWords): FoldedText {
  return stripped(phrase, words.beforeSubject, words.afterSubject);
}

const LONGEST_LIST = 160;
const LONGEST_SUBJECT = 40;
// Japanese と and や also occur inside words (さといも, もやし), so a kana beside one means no list.
const INSIDE_KANA_WORD = /^[ぁ-ん][とや]|^.?[とや][ぁ-ん]{2}$/;
// Korean 이, 가 and 도 end nouns too (오이, 포도), so they go only when the word is no food with them.
const DOUBTFUL_PARTICLE = /(?<=..)[이가도]$/;

function itemOf(phrase: FoldedText, locale: Locale): Subject {
  const asTyped = subjectOf(trimmed(phrase), locale);
  if (isNamedFood(asTyped)) return asTyped;
  const subject = subjectOf(bare(phrase, MEMORY_WORDS[languageOf(locale)]), locale);
  const hasParticle = !isNamedFood(subject) && DOUBTFUL_PARTICLE.test(subject.key);
  return hasParticle ? subjectOf(sliceText(subject, 0, -1), locale) : subject;
}

/** "Peanuts and any shellfish" gives two subjects, "mac and cheese" one, and "this burrito" none. */
export function subjectsIn(phrase: FoldedText, locale: Locale): Subject[] {
  const words = MEMORY_WORDS[languageOf(locale)];
  if (phrase.key.length > LONGEST_LIST) return [];
  const whole = itemOf(phrase, locale);
  const separators = words.listSeparators
    .findAll(whole.key)
    .filter(({ start }) => start > 0 && !INSIDE_KANA_WORD.test(whole.key.slice(start - 1, start + 3)));
  const starts = [0, ...separators.map(({ end }) => end)];
  const items =
    isNamedFood(whole) || separators.length === 0
      ? [whole]
      : starts.map((start, index) => itemOf(sliceText(whole, start, separators[index]?.start), locale));
  const isThing = (item: Subject): boolean =>
    isNamedFood(item) ||
    (item.key !== '' && item.key.length <= LONGEST_SUBJECT && !words.notSubjects.test(item.key));
  return items[0] && isThing(items[0]) ? items.filter(isThing) : [];
}

export function isSameSubject(a: Subject, b: Subject): boolean {
  if (a.tags.length > 0 && a.tags.join() === b.tags.join()) return true;
  return (a.food !== undefined && a.food === b.food) || looseNameKey(a.key) === looseNameKey(b.key);
}
