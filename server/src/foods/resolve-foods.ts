import { MACROS, multiplyNutrition } from '@tracker/core/diary/nutrition';
import {
  isMeasured,
  mealItem,
  nutritionOfAmount,
  usualAmount,
  type ItemAmount,
} from '@tracker/core/foods/food-items';
import type { FoodDraft, MealItem, Nutrition } from '@tracker/core/records/meals';
import { nameKey } from '@tracker/core/text/names';

import type { CatalogueFood } from './catalogue';
import {
  additionGrams,
  coversIngredients,
  ingredientGrams,
  isWeighedWith,
  partOf,
  spreadsOn,
  type Part,
  type Served,
} from './dish-parts';
import { isKind } from './food-kinds';
import { draftFood, findSource, nameFromWords, type FoodSource, type ResolveContext } from './food-sources';
import type { FoodMention } from './mention';
import { weigh } from './portions';
import { applyStated } from './stated-numbers';

export interface ResolvedFoods {
  items: MealItem[];
  /** The Foods behind the items that the user does not have yet. */
  foods: FoodDraft[];
  /** The user's words for what could not be given numbers. */
  uncounted: string[];
}

/** An item in the making. */
interface Helping {
  mention: FoodMention;
  source: FoodSource | null;
  amount: ItemAmount;
  /** Parts that were left out or swapped. */
  removed: Part[];
}

// Taking parts out never leaves less of a dish than this.
const LEAST_SHARE_LEFT = 0.02;

function inGrams(grams: number): ItemAmount {
  return { quantity: Math.max(1, Math.round(grams)), unit: 'g', grams: Math.max(1, Math.round(grams)) };
}

function helpingOf(mention: FoodMention, context: ResolveContext): Helping {
  const source = findSource(mention, context);
  const weights = {
    listed: source?.listed,
    ownPortion: source?.food.portionGrams ?? null,
    locale: context.locale,
  };
  const weighed = weigh(mention.amount, weights);
  const isUnweighed = source && !mention.amount && weighed.grams === null;
  return { mention, source, amount: isUnweighed ? usualAmount(source.food) : weighed, removed: [] };
}

function servedOf({ source, amount }: Helping): Served | undefined {
  return source?.listed && { listed: source.listed, amount };
}

/** An ingredient takes its share of a weighed dish, and comes on top of any other. */
function mixInto(host: Helping, dish: Served, helping: Helping, ingredient: CatalogueFood): boolean {
  const left = (dish.amount.grams ?? 0) - host.removed.reduce((sum, part) => sum + part.grams, 0);
  const grams = ingredientGrams({ ...dish, amount: inGrams(left) }, ingredient);
  if (grams === 0 || host.mention.stated) return false;
  helping.amount = inGrams(grams);
  if (coversIngredients(dish)) host.removed.push({ listed: dish.listed, grams });
  return true;
}

/** Fits an addition, an ingredient or a "without" to its dish. False when it needs no item of its own. */
function fitToHost(helping: Helping, host: Helping | undefined): boolean {
  const { role, amount, stated } = helping.mention;
  const named = helping.source?.listed;
  const dish = host && servedOf(host);
  const part = named && dish && partOf(dish, named);
  const isSpecified = amount !== null || stated !== null;
  if (host && part && !host.removed.some(({ listed }) => listed === part.listed)) {
    const isRedundant = role !== 'without' && !isSpecified && named === part.listed;
    // A weighed dish is what was on the scale, so a part with its own amount comes on top.
    const isOnTop = isSpecified && isMeasured(host.amount.unit);
    if (isRedundant) return false;
    if (!isOnTop) host.removed.push(part);
    if (!isSpecified) helping.amount = inGrams(part.grams);
    return role !== 'without';
  }
  if (role === 'without') return false;
  if (!named || isSpecified) return true;
  if (host && dish && (role === 'ingredient' || isWeighedWith(dish, named)))
    return mixInto(host, dish, helping, named);
  const grams = additionGrams(dish?.listed, named);
  if (grams !== undefined && !hasOwnPortion(helping))
    helping.amount = inGrams(grams * (dish ? spreadsOn(dish, named) : 1));
  return true;
}

/** A portion of butter or sugar that the user has set holds as an addition too. One of milk is a glass. */
function hasOwnPortion({ source }: Helping): boolean {
  const isOwnPortion =
    source?.food.origin === 'corrected' && source.food.portionGrams !== source.listed?.portion;
  return isOwnPortion && isKind(source.listed, 'fat', 'seasoning');
}

function withoutParts(whole: Nutrition, parts: Part[]): Nutrition {
  const left = { ...whole };
  for (const { listed, grams } of parts) {
    const part = multiplyNutrition(listed.per100g, grams / 100);
    left.kcal = Math.max(left.kcal - part.kcal, whole.kcal * LEAST_SHARE_LEFT);
    for (const macro of MACROS)
      left[macro] = left[macro] === null ? null : Math.max(0, left[macro] - (part[macro] ?? 0));
  }
  return left;
}

function estimateOf({ source, amount, removed }: Helping): Nutrition | null {
  const whole = source && nutritionOfAmount(source.food, amount);
  return whole && withoutParts(whole, removed);
}

/** The user's figure for a food that nobody knows becomes that food. */
function foodFromFigure({ mention, amount }: Helping, nutrition: Nutrition, userId: string): FoodDraft {
  const fields = { key: nameKey(mention.said), name: nameFromWords(mention.said), dietTags: null };
  const grams = amount.grams ?? (mention.stated?.per === '100g' ? 100 : null);
  const basis = grams === null ? 'serving' : '100g';
  const numbers = multiplyNutrition(nutrition, grams === null ? 1 / amount.quantity : 100 / grams);
  return draftFood({ ...fields, basis, portionGrams: grams, origin: 'stated' }, numbers, userId);
}

function itemOf(helping: Helping, nutrition: Nutrition, food: FoodDraft | undefined): MealItem {
  const { mention, source, amount } = helping;
  const name = source?.name ?? food?.name ?? `${Math.round(nutrition.kcal)} kcal`;
  const origin = mention.stated ? 'stated' : source?.isOwn ? 'own' : 'estimate';
  return mealItem({ name, foodId: food?.id ?? null, origin }, amount, nutrition);
}

function helpingsOf(mentions: readonly FoodMention[], context: ResolveContext): Helping[] {
  const helpings: Helping[] = [];
  let host: Helping | undefined;
  for (const mention of mentions) {
    const helping = helpingOf(mention, context);
    if (mention.role === 'main') host = helping;
    if (helping.amount.quantity > 0 && (mention.role === 'main' || fitToHost(helping, host)))
      helpings.push(helping);
  }
  return helpings;
}

/** Gives each mention its numbers: the user's figures, else their own Food's, else an estimate. */
export function resolveFoods(mentions: readonly FoodMention[], context: ResolveContext): ResolvedFoods {
  const items: MealItem[] = [];
  const newFoods = new Map<string, FoodDraft>();
  const uncounted = new Set<string>();
  for (const helping of helpingsOf(mentions, context)) {
    const { mention, source, amount } = helping;
    const estimate = estimateOf(helping);
    const nutrition = mention.stated ? applyStated(mention.stated, amount, estimate) : estimate;
    const isNamed = source !== null || nameKey(mention.said) !== '';
    if (!nutrition) {
      if (isNamed) uncounted.add(nameFromWords(mention.said || (source?.name ?? '')));
      continue;
    }
    const food = source?.food ?? (isNamed ? foodFromFigure(helping, nutrition, context.userId) : undefined);
    if (food && !source?.isOwn && !newFoods.has(food.id)) newFoods.set(food.id, food);
    items.push(itemOf(helping, nutrition, food));
  }
  return { items, foods: [...newFoods.values()], uncounted: [...uncounted] };
}
