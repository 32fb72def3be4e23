import { currentFood } from '../foods/merged-foods';
import type { FoodDraft, Meal } from '../records/meals';
import { nameKey } from '../text/names';

const MOST_FOODS = 5;

export interface TopFood {
  key: string;
  name: string;
  /** The number of meals that had it. */
  times: number;
  kcal: number;
}

interface Eaten {
  name: string;
  kcal: number;
  foodId?: string | null;
}

/** Counted by Food, so that spellings and merged Foods are one line. What has no Food goes by its name. */
export function topFoods(entries: readonly Meal[], foods: readonly FoodDraft[]): TopFood[] {
  const identities = new Map<string, Pick<TopFood, 'key' | 'name'>>();
  let idsByName: Map<string, string> | undefined;

  function identify({ name, foodId }: Eaten): Pick<TopFood, 'key' | 'name'> {
    if (!foodId) idsByName ??= new Map(foods.map((food) => [nameKey(food.name), food.id]));
    const id = foodId ?? idsByName?.get(nameKey(name));
    const food = id ? currentFood(id, foods) : undefined;
    return { key: food?.id ?? id ?? (nameKey(name) || name), name: food?.name ?? name };
  }

  const counts = new Map<string, TopFood>();
  for (const entry of entries) {
    const eaten: readonly Eaten[] = entry.items.length > 0 ? entry.items : [entry];
    const seen = new Set<string>();
    for (const item of eaten) {
      const said = item.foodId ?? item.name;
      const identity = identities.get(said) ?? identify(item);
      identities.set(said, identity);
      const count = counts.get(identity.key) ?? { ...identity, times: 0, kcal: 0 };
      counts.set(identity.key, {
        ...count,
        times: count.times + (seen.has(identity.key) ? 0 : 1),
        kcal: count.kcal + item.kcal,
      });
      seen.add(identity.key);
    }
  }
  return [...counts.values()].sort((a, b) => b.times - a.times || b.kcal - a.kcal).slice(0, MOST_FOODS);
}
