import type { Budget } from '@tracker/core/diary/budget';
import type { Macro } from '@tracker/core/diary/nutrition';
import type { Nutrition } from '@tracker/core/records/meals';

const KCAL_PER_GRAM: Record<Macro, number> = { proteinG: 4, carbG: 4, fatG: 9 };
// Protein counts in full once it gives this share of the energy.
const AMPLE_PROTEIN_SHARE = 0.3;

/** The share of a meal's energy that a macro gives. Null when the macro is unknown. */
export function energyShare(meal: Nutrition, macro: Macro): number | null {
  const grams = meal[macro];
  return grams === null ? null : (grams * KCAL_PER_GRAM[macro]) / Math.max(1, meal.kcal);
}

/** Higher is better: near `idealKcal`, towards the protein still wanted, and not past the other macros. */
export function budgetFit(meal: Nutrition, { remaining }: Budget, idealKcal: number): number {
  const kcal = Math.max(1, meal.kcal);
  const nearness = Math.min(kcal, idealKcal) / Math.max(kcal, idealKcal);
  const usefulProtein = Math.min(meal.proteinG ?? 0, Math.max(0, remaining.proteinG));
  const excessKcal = (['carbG', 'fatG'] as const).reduce(
    (sum, macro) =>
      sum + Math.max(0, (meal[macro] ?? 0) - Math.max(0, remaining[macro])) * KCAL_PER_GRAM[macro],
    0,
  );
  return (
    nearness +
    Math.min(1, (usefulProtein * KCAL_PER_GRAM.proteinG) / kcal / AMPLE_PROTEIN_SHARE) / 2 -
    (2 * excessKcal) / kcal
  );
}
