import { budgetFor, targetsOn, type Budget } from '@tracker/core/diary/budget';
import type { MealEntry } from '@tracker/core/records/rows';

import { useRows } from '@/stores/records';

export function useDayEntries(day: string): MealEntry[] {
  return useRows('mealEntry')
    .filter((entry) => entry.day === day)
    .sort((a, b) => a.eatenAt.localeCompare(b.eatenAt));
}

export function useBudget(day: string): Budget {
  return budgetFor(useDayEntries(day), targetsOn(day, useRows('target')));
}
