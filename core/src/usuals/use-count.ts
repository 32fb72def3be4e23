import type { Meal } from '../records/meals';

export interface UsualUse {
  useCount: number;
  lastUsedAt: string | null;
}

export const NEVER_USED: UsualUse = { useCount: 0, lastUsedAt: null };

export function usualIdsIn(meal: Meal): Set<string> {
  const ids = [meal.usualMealId, ...meal.items.map((item) => item.usualMealId)];
  return new Set(ids.filter((id) => id !== null));
}

/** Counted from the entries, so that an Undo, a deletion or a second device cannot put it out of step. */
export function usesByUsual(entries: readonly Meal[]): Map<string, UsualUse> {
  const uses = new Map<string, UsualUse>();
  for (const entry of entries) {
    for (const id of usualIdsIn(entry)) {
      const { useCount, lastUsedAt } = uses.get(id) ?? NEVER_USED;
      const latest = lastUsedAt && lastUsedAt > entry.eatenAt ? lastUsedAt : entry.eatenAt;
      uses.set(id, { useCount: useCount + 1, lastUsedAt: latest });
    }
  }
  return uses;
}
