import type { FoodDraft, MealItem } from '@tracker/core/records/meals';
import { spacedKey } from '@tracker/core/usuals/name-matches';

import { baseKeyOf, catalogueFood, type CatalogueFood } from '../../foods/catalogue';
import { partOf } from '../../foods/dish-parts';
import { findSource } from '../../foods/food-sources';
import type { FoodMention } from '../../foods/mention';
import type { ItemContext } from './served';

export function foodOf(item: MealItem, { ownFoods, drafts }: ItemContext): FoodDraft | undefined {
  const isItems = (food: FoodDraft): boolean => food.id === item.foodId;
  return ownFoods.find(isItems) ?? drafts.find(isItems);
}

export function listedFoodOf(item: MealItem, context: ItemContext): CatalogueFood | undefined {
  return catalogueFood(foodOf(item, context)?.key ?? '');
}

/** How near a named food is to an item: "the rice" is the brown rice, and oat milk is akin to milk. */
export type Likeness = 'same' | 'akin' | 'inside' | null;

function likeness(
  item: MealItem,
  mention: FoodMention,
  named: CatalogueFood | undefined,
  context: ItemContext,
): Likeness {
  if (mention.said && spacedKey(item.name).includes(spacedKey(mention.said))) return 'same';
  const dish = listedFoodOf(item, context);
  if (!dish || !named) return null;
  if (baseKeyOf(dish) === baseKeyOf(named)) return 'akin';
  // "The coffee" is the flat white, since its key names the group that the flat white is in.
  const isGeneric = dish.group.split('-').some((word) => word === named.key || word === `${named.key}s`);
  if (isGeneric && mention.role === 'main') return 'akin';
  if (partOf({ listed: dish, amount: item }, named)) return 'inside';
  const sharesWord = named.key.split('-').some((word) => dish.key.split('-').includes(word));
  return isGeneric || (sharesWord && dish.group === named.group) ? 'akin' : null;
}

/** The position of the item that is most like the food, the last of equals, and how like it is. */
export function nearestItem(
  items: readonly MealItem[],
  mention: FoodMention,
  context: ItemContext,
): { index: number; likeness: Likeness } {
  const source = findSource(mention, context);
  const exact = items.findLastIndex((item) => item.foodId === source?.food.id);
  if (exact >= 0) return { index: exact, likeness: 'same' };
  const all = items.map((item) => likeness(item, mention, source?.listed, context));
  const best = (['same', 'akin', 'inside'] as const).find((kind) => all.includes(kind)) ?? null;
  return { index: best ? all.lastIndexOf(best) : -1, likeness: best };
}
