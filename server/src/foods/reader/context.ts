import { baseKeyOf, catalogueFood } from '../catalogue';
import { isKind } from '../food-kinds';
import { headFood, isBare } from './courses';
import type { FoodPhrase } from './gather-phrases';
import type { Language } from './language';
import { writtenOf } from './lexicon';
import { is, only } from './token';

/** "A pizza ... the pizza was great" names one pizza. An amount given the second time is kept. */
export function withoutRepeats(phrases: readonly FoodPhrase[]): FoodPhrase[] {
  const earlier = new Map<string, FoodPhrase>();
  return phrases.filter((phrase) => {
    const [food, ...others] = only(phrase.tokens, 'food');
    if (!food) return true;
    const word = food.atoms.at(-1)?.plain ?? '';
    const first =
      earlier.get(baseKeyOf(food.listed)) ?? (food.atoms.length === 1 ? earlier.get(word) : undefined);
    const pointsBack = phrase.tokens.some((token) => is(token, 'determiner')) && others.length === 0;
    const isSpelledOut =
      first !== undefined &&
      first.joiner !== 'with' &&
      !first.tokens.some((token) => is(token, 'article')) &&
      isBare(first) &&
      !isBare(phrase) &&
      first.closers.includes('stop');
    if (
      first &&
      (pointsBack || isSpelledOut) &&
      phrase.joiner !== 'without' &&
      (isBare(phrase) || isBare(first))
    ) {
      first.later.push(
        ...only([...phrase.tokens, ...phrase.later], 'number', 'unit', 'size', 'figure', 'trait'),
      );
      return false;
    }
    for (const named of [food, ...others]) {
      earlier.set(baseKeyOf(named.listed), phrase).set(named.atoms.at(-1)?.plain ?? '', phrase);
    }
    return true;
  });
}

/** A word such as "chips" means one food after a steak and another on its own. */
export function readInContext(phrases: FoodPhrase[], language: Language): FoodPhrase[] {
  return phrases.map((phrase, at) => {
    const before = phrases[at - 1];
    const main = before && headFood(before, language);
    const isMainCourse =
      isKind(main, 'protein') || main?.group === 'dishes-british' || main?.key.endsWith('burger');
    if (!isMainCourse || phrase.tokens.some((token) => is(token, 'unit'))) return phrase;
    const tokens = phrase.tokens.map((token) => {
      const listed =
        is(token, 'food') && catalogueFood(language.besideMainCourse?.[writtenOf(token.atoms)] ?? '');
      return listed ? { ...token, listed } : token;
    });
    return { ...phrase, tokens };
  });
}
