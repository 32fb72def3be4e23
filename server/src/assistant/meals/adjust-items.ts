import { scaleItem } from '@tracker/core/cards/meal';
import { MACROS, roundNutrition, roundTenth, sumNutrition } from '@tracker/core/diary/nutrition';
import { isMeasured } from '@tracker/core/foods/food-items';
import type { MealItem, Nutrition } from '@tracker/core/records/meals';

import type { Amount, FoodMention, StatedNumbers } from '../../foods/mention';
import { weigh } from '../../foods/portions';
import { applyStated } from '../../foods/stated-numbers';
import { foodOf, listedFoodOf } from './item-foods';
import { served, type ItemContext, type Served } from './served';

function withAmount(item: MealItem, amount: Amount, context: ItemContext): MealItem | null {
  const isGivenWhole = item.origin === 'stated' || item.origin === 'usual';
  const isSameUnit =
    amount.unit === null
      ? !isMeasured(item.unit) && (item.unit !== 'serving' || isGivenWhole)
      : amount.unit === item.unit && !amount.size;
  if (isSameUnit) return { ...scaleItem(item, amount.quantity / item.quantity), quantity: amount.quantity };

  const ownPortion = foodOf(item, context)?.portionGrams ?? null;
  const weighed = weigh(amount, { listed: listedFoodOf(item, context), ownPortion, locale: context.locale });
  const shown = { quantity: weighed.quantity, unit: weighed.unit };
  // The user's figure was for what they had: "it was two pieces" doubles it, whatever a piece weighs.
  const isRecount = isGivenWhole && !isMeasured(amount.unit) && !isMeasured(item.unit) && !amount.size;
  if (weighed.grams && item.grams && !isRecount)
    return { ...scaleItem(item, weighed.grams / item.grams), ...shown };
  if (isMeasured(amount.unit) || isMeasured(item.unit)) return null;
  return { ...scaleItem(item, amount.quantity / item.quantity), ...shown };
}

/** Shares new totals out among the items, so that they add up to exactly those. */
function withTotals(items: MealItem[], totals: Nutrition): MealItem[] {
  const before = sumNutrition(items);
  const left = roundNutrition(totals);
  return items.map((item, position) => {
    const next: MealItem = { ...item, origin: 'stated' };
    for (const nutrient of ['kcal', ...MACROS] as const) {
      const [total, remaining] = [totals[nutrient], left[nutrient]];
      if (total === null || remaining === null) continue;
      const share = before[nutrient] ? (item[nutrient] ?? 0) / before[nutrient] : 1 / items.length;
      const rounded = nutrient === 'kcal' ? Math.round(total * share) : roundTenth(total * share);
      const value = position === items.length - 1 ? remaining : Math.min(rounded, remaining);
      next[nutrient] = value;
      left[nutrient] = roundTenth(remaining - value);
    }
    return next;
  });
}

function withFigures(items: MealItem[], stated: StatedNumbers, servings: number): MealItem[] {
  const [only, other] = items;
  const amount =
    only && !other ? only : { quantity: servings, unit: 'serving' as const, grams: gramsOf(items) };
  const totals = applyStated(stated, amount, sumNutrition(items));
  if (!totals) return items;
  // A macro given later does not unseat the energy that the user gave before.
  const keepsEnergy = stated.kcal === undefined && items.every(({ origin }) => origin === 'stated');
  return withTotals(items, keepsEnergy ? { ...totals, kcal: sumNutrition(items).kcal } : totals);
}

function gramsOf(items: MealItem[]): number | null {
  return items.every((item) => item.grams) ? items.reduce((sum, item) => sum + (item.grams ?? 0), 0) : null;
}

function wholeWithAmount(
  items: MealItem[],
  amount: Amount,
  servings: number,
  context: ItemContext,
): MealItem[] | null {
  const grams = gramsOf(items);
  const weighed = weigh(amount, { listed: undefined, ownPortion: null, locale: context.locale }).grams;
  const byWeight = grams && weighed && weighed / grams;
  const factor = isMeasured(amount.unit) ? byWeight : amount.quantity / servings;
  return factor ? items.map((item) => scaleItem(item, factor)) : null;
}

/** Gives items a new amount, new figures or both. Several items are one whole, now `servings` times over. */
export function adjustItems(
  items: MealItem[],
  { amount, stated }: Pick<FoodMention, 'amount' | 'stated'>,
  servings: number,
  context: ItemContext,
): Served {
  const [first, second] = items;
  if (!first) return served([]);
  let resized: MealItem[] | null = items;
  if (amount && second) resized = wholeWithAmount(items, amount, servings, context);
  else if (amount) {
    const item = withAmount(first, amount, context);
    resized = item && [item];
  }
  if (stated) return served(withFigures(resized ?? items, stated, amount?.quantity ?? servings));
  return resized ? served(resized) : served(items, { snags: [{ kind: 'cannotScale', name: first.name }] });
}
