import { catalogueFood } from '../catalogue';
import { isKind } from '../food-kinds';
import { headFood } from './courses';
import type { FoodPhrase } from './gather-phrases';
import type { Language } from './language';
import { writtenOf } from './lexicon';
import { is, only } from './token';

const LEAST_VEGETABLE_GRAMS = 8;

/** The language's words that mean another food in this phrase's place. */
function otherMeanings(
  { tokens }: FoodPhrase,
  before: FoodPhrase | undefined,
  language: Language,
): Record<string, string> {
  const units = only(tokens, 'unit').map(({ unit }) => unit);
  const isSpooned = units.some((unit) => ['tsp', 'tbsp', 'serving', 'packet'].includes(unit));
  const counts = only(tokens, 'number', 'article', 'size');
  const isSpiceWeight =
    units.includes('g') && counts.some((token) => is(token, 'number') && token.value < LEAST_VEGETABLE_GRAMS);
  const main = before && headFood(before, language);
  const isMainCourse =
    isKind(main, 'protein') || main?.group === 'dishes-british' || main?.key.endsWith('burger');
  return {
    ...(counts.length > 0 && !isSpooned && !isSpiceWeight && language.whenCounted),
    ...(isMainCourse && units.length === 0 && language.besideMainCourse),
  };
}

/** A word such as "chips" means one food after a steak and another on its own. */
export function readInContext(phrases: FoodPhrase[], language: Language): FoodPhrase[] {
  const words = new Set(Object.keys({ ...language.whenCounted, ...language.besideMainCourse }));
  return phrases.map((phrase, at) => ({
    ...phrase,
    tokens: phrase.tokens.map((token) => {
      const word = is(token, 'food') ? writtenOf(token.atoms) : '';
      const key = words.has(word) ? otherMeanings(phrase, phrases[at - 1], language)[word] : undefined;
      const listed = catalogueFood(key ?? '');
      return listed && is(token, 'food') ? { ...token, listed } : token;
    }),
  }));
}
