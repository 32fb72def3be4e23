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
const MIXED_IN_SHARE = 0.25;
const VEGETABLE_SHARE = 0.12;
const CHEESE_SHARE = 0.1;
const DIP_GRAMS = 60;
const BREAD_GRAMS_PER_SPREAD = 40;
// Above this many kcal in 100 g, a grain or a drink is a dry one, to be made up.
const DRY_KCAL = 300;
// Above this much fat in 100 g, a dish was cooked in fat already.
const RICH_FAT_G = 5;
// A sauce leaner than this is one that food is cooked in, not a condiment.
const THIN_SAUCE_KCAL = 200;
const MILK_ON_CEREAL_SHARE = 0.75;
// Said after a dish that has such meat, these only spell it out: "lasagna with beef".
const MEATS = ['meat', 'beef', 'ground-beef', 'pork', 'ham', 'chicken', 'fish', 'seafood', 'shrimp'];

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

export function hasPart(dish: CatalogueFood, named: CatalogueFood): boolean {
  return partOf({ listed: dish, amount: { quantity: 1, unit: 'serving', grams: null } }, named) !== undefined;
}

/** Whether a food that is named with no amount only says what kind of dish this is. */
export function isAlreadyIn(dish: CatalogueFood, named: CatalogueFood): boolean {
  if (`-${dish.key}-`.includes(`-${named.key}-`)) return true;
  if (named.key === 'sugar') return dish.traits?.includes('sweetened') ?? false;
  if (dish.group === 'desserts' && !/^(ice-cream|frozen-)/.test(dish.key))
    return /^(icing|sprinkles|chocolate|nuts|fruit|raisins)/.test(named.key);
  if (/^(smoothie|milkshake|trail-mix)/.test(dish.key)) return isKind(named, 'fruit', 'drink', 'vegetable');
  if (/rice|beans/.test(named.key))
    return /^(burrito|nachos)/.test(dish.key) || (dish.group === 'soups' && isKind(named, 'vegetable'));
  if (isKind(dish, 'dish') && MEATS.includes(named.key))
    return named.tags.every((tag) => dish.tags.includes(tag));
  const isNamedForFillings = isKind(dish, 'filled') && dish.group !== 'sandwiches' && dish.group !== 'eggs';
  return isNamedForFillings && isKind(named, 'protein', 'vegetable', 'cheese') && named.group !== 'eggs';
}

/** Whether an addition with no amount is inside the weight given for its dish, as on the scale. */
export function isWeighedWith(dish: Served, added: CatalogueFood): boolean {
  const isPouredOver = isKind(added, 'seasoning') && !/sauce$|gravy|mole|icing/.test(added.key);
  const isMixed =
    isKind(dish.listed, 'protein', 'vegetable', 'starch', 'dish', 'filled') &&
    !dish.listed.key.startsWith('salad');
  const isSide = isKind(added, 'starch', 'bread', 'drink', 'treat', 'dish', 'fruit');
  return isMixed && coversIngredients(dish) && !isPouredOver && !isSide && added.group !== 'sugars';
}

/** The weight of an addition whose amount is not said, or undefined for an ordinary portion of it. */
export function additionGrams(host: CatalogueFood | undefined, added: CatalogueFood): number | undefined {
  const isDry =
    isKind(host, 'cereal') || (isKind(host, 'starch', 'drink') && (host?.per100g.kcal ?? 0) > DRY_KCAL);
  if (isDry && isKind(added, 'drink')) return added.portion * MILK_ON_CEREAL_SHARE;
  const isDip =
    (host?.group === 'snacks' || isKind(host, 'vegetable')) && /dip|hummus|guacamole/.test(added.key);
  if (isDip) return Math.max(added.portion, DIP_GRAMS);
  if (isKind(added, 'seasoning', 'fat', 'cheese')) return added.addOn;
  if (isKind(added, 'drink')) return isKind(host, 'drink', 'starch') ? added.addOn : undefined;
  const isSide = isKind(added, 'starch', 'bread') || isKind(host, 'protein', 'starch');
  return isSide ? undefined : added.addOn;
}

/** How many helpings of a spread go on a count of slices. Small ones share a helping. */
export function spreadsOn({ listed, amount }: Served, added: CatalogueFood): number {
  const isSpread = isKind(added, 'seasoning', 'fat') || added.key.endsWith('-butter');
  const isCounted = amount.unit === 'piece' || amount.unit === 'slice';
  if (!isSpread || !isCounted || !isKind(listed, 'bread')) return 1;
  return Math.max(1, Math.min(amount.quantity, (amount.grams ?? 0) / BREAD_GRAMS_PER_SPREAD));
}

/** The weight of what a food was cooked in or mixed with; 0 when its numbers cover that. */
export function ingredientGrams({ listed: host, amount }: Served, ingredient: CatalogueFood): number {
  const grams = amount.grams ?? host.portion;
  if (isKind(ingredient, 'drink'))
    return host.per100g.kcal > DRY_KCAL || host.per100g.kcal < 10
      ? (additionGrams(host, ingredient) ?? 0)
      : 0;
  if (isKind(host, 'drink', 'cereal')) return additionGrams(host, ingredient) ?? 0;
  if (!isKind(host, 'protein', 'vegetable', 'starch')) return 0;
  if (isKind(ingredient, 'fat')) {
    const isCounted = host.traits?.includes('withFat') || host.per100g.fatG > RICH_FAT_G;
    return isCounted ? 0 : grams * COOKING_FAT_SHARE;
  }
  // A porridge "made from maize flour" is that flour.
  if (isKind(host, 'starch') && isKind(ingredient, 'starch')) return 0;
  if (isKind(ingredient, 'cheese')) return grams * CHEESE_SHARE;
  if (ingredient.group === 'vegetables') return grams * VEGETABLE_SHARE;
  if (!isKind(ingredient, 'seasoning')) return grams * MIXED_IN_SHARE;
  const isSauce = /sauce$|gravy|mole/.test(ingredient.key) && ingredient.per100g.kcal < THIN_SAUCE_KCAL;
  return isSauce && ingredient.portion >= 30
    ? grams * SAUCE_SHARE
    : Math.min(ingredient.addOn ?? ingredient.portion, grams * 0.1);
}

/** A weight or a cupful covers the food together with its ingredients. */
export function coversIngredients({ listed, amount }: Served): boolean {
  return !isKind(listed, 'drink', 'cereal') && (isMeasured(amount.unit) || amount.unit === 'cup');
}
