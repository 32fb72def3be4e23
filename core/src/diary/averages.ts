import type { Meal, Nutrition } from '../records/meals';
import { roundNutrition, sumNutrition, type Nutrient } from './nutrition';

export interface DailyAverage {
  /** Null when none of the days has an entry. */
  average: Nutrition | null;
  loggedDays: number;
}

/** A day with nothing logged is a gap, and so is a macro that a day does not know. A real 0 counts. */
export function dailyAverage(
  entries: readonly (Nutrition & Pick<Meal, 'day'>)[],
  days: readonly string[],
): DailyAverage {
  const totals = days
    .map((day) => entries.filter((entry) => entry.day === day))
    .filter((eaten) => eaten.length > 0)
    .map(sumNutrition);
  const mean = (nutrient: Nutrient): number | null => {
    const known = totals.flatMap((total) => total[nutrient] ?? []);
    return known.length === 0 ? null : known.reduce((sum, value) => sum + value, 0) / known.length;
  };
  const kcal = mean('kcal');
  const macros = { proteinG: mean('proteinG'), carbG: mean('carbG'), fatG: mean('fatG') };
  return { average: kcal === null ? null : roundNutrition({ kcal, ...macros }), loggedDays: totals.length };
}
