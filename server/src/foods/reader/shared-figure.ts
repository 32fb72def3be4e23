import { NUTRIENTS, type Nutrient } from '@tracker/core/diary/nutrition';
import type { Locale } from '@tracker/core/records/vocabulary';

import type { FoodMention, StatedNumbers } from '../mention';
import { resolveFoods } from '../resolve-foods';

/** Splits a total in proportion, so that the rounded shares still add up to it. */
function sharesOf(total: number, weights: readonly number[], step: number): number[] {
  const sum = weights.reduce((all, weight) => all + weight, 0);
  let [weightSoFar, givenSoFar] = [0, 0];
  return weights.map((weight, at) => {
    weightSoFar += weight;
    const upToHere =
      Math.round((total * (sum > 0 ? weightSoFar / sum : (at + 1) / weights.length)) / step) * step;
    const share = upToHere - givenSoFar;
    givenSoFar = upToHere;
    return share;
  });
}

/** One figure for several foods ("chicken and rice, 600 kcal") is shared out by their estimates. */
export function shareFigure(
  mentions: readonly FoodMention[],
  total: StatedNumbers,
  said: string,
  locale: Locale,
): FoodMention[] {
  const plain = mentions.map((mention) => ({ ...mention, stated: null }));
  const eaten = plain.filter((mention) => mention.role !== 'without');
  const { items } = resolveFoods(eaten, { userId: '', locale, ownFoods: [] });
  if (eaten.some((mention) => mention.food.kind !== 'catalogue')) {
    return [{ food: { kind: 'unplaced' }, said, amount: null, stated: total, role: 'main' }];
  }
  // Some part was inside its dish, so the first food stands for them all.
  if (items.length !== eaten.length)
    return eaten.slice(0, 1).map((mention) => ({ ...mention, stated: total }));
  const sharesFor = (nutrient: Nutrient, amount: number): number[] =>
    sharesOf(
      amount,
      items.map((item) => item[nutrient] ?? 0),
      nutrient === 'kcal' ? 1 : 0.1,
    );
  const shares = NUTRIENTS.flatMap((nutrient) => {
    const amount = total[nutrient];
    return typeof amount === 'number' ? [[nutrient, sharesFor(nutrient, amount)] as const] : [];
  });
  return eaten.map((mention, at) => {
    const { quantity = 1, unit = 'serving' } = items[at] ?? {};
    const figures = Object.fromEntries(shares.map(([nutrient, each]) => [nutrient, each[at]]));
    return {
      ...mention,
      role: 'main',
      amount: mention.amount ?? { quantity, unit },
      stated: { ...figures, per: 'all' },
    };
  });
}
