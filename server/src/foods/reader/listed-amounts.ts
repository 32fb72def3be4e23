import { isKind } from '../food-kinds';
import { headFood, isBare } from './courses';
import type { FoodPhrase } from './gather-phrases';
import type { Language } from './language';
import { is, isName, only } from './token';

/** "100 g each of rice and chicken" gives its amount to every food of the list. */
export function spreadEach(phrases: readonly FoodPhrase[]): FoodPhrase[] {
  let amount: FoodPhrase['later'] = [];
  return phrases.map((phrase) => {
    const isListed = ['and', 'comma'].includes(phrase.joiner) && isBare(phrase);
    if (amount.length > 0 && isListed && !phrase.tokens.some((token) => is(token, 'article'))) {
      const later = [...phrase.later, ...amount];
      if (phrase.joiner === 'and') amount = [];
      return { ...phrase, later };
    }
    const lead = phrase.tokens.slice(0, Math.max(0, phrase.tokens.findIndex(isName)));
    const isSpread = lead.some((token, at) => is(token, 'each') && is(lead[at + 1], 'link'));
    amount = isSpread ? only(lead, 'number', 'unit', 'size') : [];
    return phrase;
  });
}

/** A heading such as "Smoothie:" or "Sandwich (" followed by counted foods is those foods, not one more. */
export function withoutHeadings(
  phrases: readonly FoodPhrase[],
  language: Language,
  text: string,
): FoodPhrase[] {
  const isKept = phrases.map((phrase, at) => {
    const dish = headFood(phrase, language);
    const isDish = isKind(dish, 'filled', 'dish') || dish?.key.startsWith('smoothie');
    if (!isDish || !isBare(phrase)) return true;
    const end = phrase.tokens.at(-1)?.atoms.at(-1)?.end ?? 0;
    const isSalad = dish?.key === 'salad' && ['with', 'have'].includes(phrase.closers[0] ?? '');
    const listed = phrases.slice(at + 1, at + 3);
    const isSpelledOut =
      listed.length === 2 &&
      listed.every((part) => !isBare(part) && !isKind(headFood(part, language), 'filled', 'dish'));
    const hasLeaves = listed.some((part) => isKind(headFood(part, language), 'vegetable'));
    return !(isSpelledOut && (/^ ?[:(]/.test(text.slice(end, end + 2)) || (isSalad && hasLeaves)));
  });
  // The first of the foods takes the heading's place, so that it joins no dish before it.
  return phrases.flatMap((phrase, at) => {
    if (!isKept[at]) return [];
    return isKept[at - 1] === false ? { ...phrase, joiner: 'end' } : phrase;
  });
}
