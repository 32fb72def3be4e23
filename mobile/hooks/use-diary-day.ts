import { budgetFor, targetsOn, type Budget } from '@tracker/core/diary/budget';
import type { MealEntry } from '@tracker/core/records/rows';

import { useRows } from '@/stores/records';

/** A day's entries by time, and what they leave of its targets. */
export function useDiaryDay(day: string): { entries: MealEntry[]; budget: Budget } {
  const targets = targetsOn(day, useRows('target'));
  const entries = useRows('mealEntry')
    .filter((entry) => entry.day === day)
    .sort((a, b) => a.eatenAt.localeCompare(b.eatenAt));
  return { entries, budget: budgetFor(entries, targets) };
}
