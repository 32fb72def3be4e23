import { MACROS, multiplyNutrition } from '@tracker/core/diary/nutrition';
import { isMeasured, type ItemAmount } from '@tracker/core/foods/food-items';
import type { Nutrition } from '@tracker/core/records/meals';

import type { StatedNumbers } from './mention';

const KCAL_PER_GRAM = { proteinG: 4, carbG: 4, fatG: 9 } as const;

function timesStated({ per }: StatedNumbers, { quantity, unit, grams }: ItemAmount): number {
  if (per === '100g') return (grams ?? 100) / 100;
  return per === 'each' && !isMeasured(unit) ? quantity : 1;
}

function macroKcal(nutrition: Nutrition): number {
  return MACROS.reduce((sum, macro) => sum + (nutrition[macro] ?? 0) * KCAL_PER_GRAM[macro], 0);
}

/**
 * The user's figures for this amount. What they leave out comes from the estimate, scaled to their kcal.
 * Null when neither gives an energy.
 */
export function applyStated(
  stated: StatedNumbers,
  amount: ItemAmount,
  estimate: Nutrition | null,
): Nutrition | null {
  const { kcal, proteinG = null, carbG = null, fatG = null } = stated;
  const given = multiplyNutrition({ kcal: kcal ?? 0, proteinG, carbG, fatG }, timesStated(stated, amount));
  const filledFrom = (others: Nutrition | null): Nutrition => ({
    kcal: given.kcal,
    proteinG: given.proteinG ?? others?.proteinG ?? null,
    carbG: given.carbG ?? others?.carbG ?? null,
    fatG: given.fatG ?? others?.fatG ?? null,
  });
  if (kcal !== undefined) {
    if (!estimate || (estimate.kcal === 0 && kcal > 0)) return given;
    return filledFrom(multiplyNutrition(estimate, kcal === 0 ? 0 : given.kcal / estimate.kcal));
  }
  if (MACROS.every((macro) => given[macro] !== null)) return { ...given, kcal: macroKcal(given) };
  if (!estimate) return null;
  const filled = filledFrom(estimate);
  return {
    ...filled,
    kcal: Math.max(macroKcal(given), estimate.kcal + macroKcal(filled) - macroKcal(estimate)),
  };
}
