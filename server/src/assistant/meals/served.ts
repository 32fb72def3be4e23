import type { FoodDraft, MealItem } from '@tracker/core/records/meals';

import type { ResolveContext } from '../../foods/food-sources';
import type { ResolvedFoods } from '../../foods/resolve-foods';
import type { Turn } from '../account-view';

/** Something that the reply must own up to. `which` is a question, and holds back the whole card. */
export type Snag =
  | { kind: 'which'; names: string[] }
  | { kind: 'unknownUsual' | 'notInMeal' | 'cannotScale'; name: string }
  | { kind: 'noUsuals' | 'noHistory' };

/** Items with their numbers, and what stood in the way. */
export interface Served extends ResolvedFoods {
  snags: Snag[];
}

export function served(items: MealItem[], rest: Partial<Served> = {}): Served {
  return { items, foods: [], uncounted: [], snags: [], ...rest };
}

/** `next`'s items, with all that either has gathered. */
export function succeed(previous: Served, next: Served): Served {
  const foods = new Map([...previous.foods, ...next.foods].map((food) => [food.id, food]));
  return {
    items: next.items,
    foods: [...foods.values()],
    uncounted: [...new Set([...previous.uncounted, ...next.uncounted])],
    snags: [...previous.snags, ...next.snags],
  };
}

export function append(previous: Served, next: Served): Served {
  return succeed(previous, { ...next, items: [...previous.items, ...next.items] });
}

export function resolveContextOf({ request, account }: Turn): ResolveContext {
  return { userId: account.userId, locale: request.locale, ownFoods: account.foods };
}

/** The context for changing items that exist, some of whose Foods are only on a card so far. */
export interface ItemContext extends ResolveContext {
  drafts: readonly FoodDraft[];
}
