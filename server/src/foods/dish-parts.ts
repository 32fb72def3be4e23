import { isMeasured, type ItemAmount } from '@tracker/core/foods/food-items';

import { baseKeyOf, catalogueFood, type CatalogueFood } from './catalogue';
import { isKind, kindOf } from './food-kinds';

/** A catalogue food with the amount eaten. */
export interface Served {
  listed: CatalogueFood;
  amount: ItemAmount;
}

export interface Part {
  listed: CatalogueFood;
  grams: number;
}

const COOKING_FAT_SHARE = 0.03;
const SAUCE_SHARE = 0.25;
const MIXED_IN_SHARE = 0.35;
// Above this much fat in 100 g, a dish was cooked in fat already.
const RICH_FAT_G = 5;
// A sauce leaner than this is one that food is cooked in, not a condiment.
const THIN_SAUCE_KCAL = 150;
const MILK_ON_CEREAL_SHARE = 0.75;

function isSamePart(part: CatalogueFood, named: CatalogueFood): boolean {
  if (baseKeyOf(part) === baseKeyOf(named) || named.key.split('-').includes(part.key)) return true;
  const kind = kindOf(part);
  if (kind !== kindOf(named)) return false;
  return kind === 'cheese' || (kind === 'bread' && isKind(named, 'bread')) || isDressing(part, named);
}

function isDressing(...foods: CatalogueFood[]): boolean {
  return foods.every((food) => /dressing|vinaigrette/.test(food.key));
}

/** How much of the named food the dish's numbers already count. */
export function partOf({ listed: dish, amount }: Served, named: CatalogueFood): Part | undefined {
  const scale = (amount.grams ?? dish.portion) / dish.portion;
  return Object.entries(dish.contains ?? {})
    .flatMap(([key, grams]) => {
      const listed = catalogueFood(key);
      return listed ? [{ listed, grams: grams * scale }] : [];
    })
    .find((part) => isSamePart(part.listed, named));
}

/** The weight of an addition whose amount is not said, or undefined for an ordinary portion of it. */
export function additionGrams(host: CatalogueFood | undefined, added: CatalogueFood): number | undefined {
  if (isKind(host, 'cereal') && isKind(added, 'drink')) return added.portion * MILK_ON_CEREAL_SHARE;
  if (isKind(added, 'seasoning', 'fat', 'cheese')) return added.addOn;
  if (isKind(added, 'drink')) return isKind(host, 'drink', 'starch') ? added.addOn : undefined;
  const isSide = isKind(added, 'starch', 'bread') || isKind(host, 'protein', 'starch');
  return isSide ? undefined : added.addOn;
}

/** The weight of what a food was cooked in or mixed with; 0 when its numbers cover that. */
export function ingredientGrams({ listed: host, amount }: Served, ingredient: CatalogueFood): number {
  const grams = amount.grams ?? host.portion;
  if (isKind(host, 'drink', 'cereal')) return additionGrams(host, ingredient) ?? 0;
  if (!isKind(host, 'protein', 'vegetable', 'starch')) return 0;
  if (isKind(ingredient, 'fat')) {
    const isCounted = host.traits?.includes('withFat') || host.per100g.fatG > RICH_FAT_G;
    return isCounted ? 0 : grams * COOKING_FAT_SHARE;
  }
  if (isKind(ingredient, 'seasoning')) {
    const isSauce = ingredient.per100g.kcal < THIN_SAUCE_KCAL && ingredient.portion >= 30;
    return isSauce ? grams * SAUCE_SHARE : Math.min(ingredient.addOn ?? ingredient.portion, grams * 0.1);
  }
  return ingredient.per100g.kcal > 0 ? grams * MIXED_IN_SHARE : 0;
}

/** A weight or a cupful covers the food together with its ingredients. */
export function coversIngredients({ listed, amount }: Served): boolean {
  return !isKind(listed, 'drink', 'cereal') && (isMeasured(amount.unit) || amount.unit === 'cup');
}
