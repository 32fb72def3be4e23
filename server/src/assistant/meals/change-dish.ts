import { MACROS, multiplyNutrition, roundNutrition } from '@tracker/core/diary/nutrition';
import type { MealItem, Nutrition } from '@tracker/core/records/meals';

import { findSource } from '../../foods/food-sources';
import type { FoodMention } from '../../foods/mention';
import { resolveFoods } from '../../foods/resolve-foods';
import { traitsLentBy, variantWith } from '../../foods/variants';
import { listedFoodOf, nearestItem } from './item-foods';
import { served, type ItemContext, type Served } from './served';

// A part that would be more than this of a usual is unlikely to be in it at that size.
const LARGEST_GUESSED_SHARE = 0.85;

function minus(whole: Nutrition, part: Nutrition): Nutrition {
  const left = { ...multiplyNutrition(whole, 1), kcal: Math.max(0, whole.kcal - part.kcal) };
  for (const macro of MACROS) left[macro] = left[macro] && Math.max(0, left[macro] - (part[macro] ?? 0));
  return roundNutrition(left);
}

/** A latte with oat milk is the oat latte, the same Food as if it had been said at once. */
function asVariant(item: MealItem, mention: FoodMention, context: ItemContext): Served | null {
  const dish = listedFoodOf(item, context);
  const part = findSource(mention, context)?.listed;
  if (!dish || !part || item.origin === 'stated' || item.usualMealId) return null;
  const { key } = variantWith(dish, traitsLentBy(part));
  if (key === dish.key) return null;
  const amount = { quantity: item.quantity, unit: item.unit };
  const { items, foods } = resolveFoods(
    [{ food: { kind: 'catalogue', key }, said: '', amount, stated: null, role: 'main' }],
    context,
  );
  return served(items, { foods });
}

/** Resolves the dish with and without the change, and takes the difference off the item as it stands. */
function changeInside(items: MealItem[], index: number, mention: FoodMention, context: ItemContext): Served {
  const item = items[index]!;
  const dish: FoodMention = {
    food: { kind: 'catalogue', key: listedFoodOf(item, context)?.key ?? '' },
    said: item.name,
    amount: item.grams ? { quantity: item.grams, unit: 'g' } : null,
    stated: null,
    role: 'main',
  };
  const [plain = item] = resolveFoods([dish], context).items;
  const changed = resolveFoods([dish, mention], context);
  const [host = plain, ...beside] = changed.items;
  const lighter = { ...item, ...minus(item, minus(plain, host)) };
  return served(items.toSpliced(index, 1, lighter, ...beside), { foods: changed.foods });
}

/** A usual saved as bare numbers has no parts, so an ordinary helping of the food comes off it. */
function takeOffEstimate(items: MealItem[], mention: FoodMention, context: ItemContext): MealItem[] | null {
  const index = items.findLastIndex((item) => item.usualMealId && !item.foodId);
  const item = items[index];
  const [part] = resolveFoods([{ ...mention, role: 'addition' }], context).items;
  if (!item || !part) return null;
  const taken = multiplyNutrition(part, item.quantity);
  return taken.kcal <= item.kcal * LARGEST_GUESSED_SHARE
    ? items.with(index, { ...item, ...minus(item, taken) })
    : null;
}

export function leaveOut(items: MealItem[], mention: FoodMention, context: ItemContext): Served {
  const { index, likeness } = nearestItem(items, mention, context);
  const isWholeUsual = items[index]?.usualMealId && !items[index].foodId;
  if (likeness === 'inside') return changeInside(items, index, mention, context);
  if (likeness && !isWholeUsual) return served(items.toSpliced(index, 1));
  const lighter = takeOffEstimate(items, mention, context);
  return lighter ? served(lighter) : served(items, { snags: [{ kind: 'notInMeal', name: mention.said }] });
}

/** Puts a food in place of its like: oat milk in a latte, two eggs for a usual's three. Null if it has none. */
export function swapInside(items: MealItem[], mention: FoodMention, context: ItemContext): Served | null {
  const { index, likeness } = nearestItem(items, mention, context);
  const item = items[index];
  if (item && likeness === 'inside') {
    const variant = asVariant(item, mention, context);
    return variant
      ? { ...variant, items: items.toSpliced(index, 1, ...variant.items) }
      : changeInside(items, index, mention, context);
  }
  if (!item?.usualMealId || !item.foodId || (likeness === 'same' && (mention.amount?.quantity ?? 1) === 1))
    return null;
  const amount = mention.amount ?? { quantity: item.quantity, unit: item.unit };
  const swapped = resolveFoods([{ ...mention, amount, role: 'main' }], context);
  return served(items.toSpliced(index, 1, ...swapped.items), { foods: swapped.foods });
}
