import { isWithin, RANGES, type Range } from '../records/limits';
import type { Nutrition } from '../records/meals';

export const MACROS = ['proteinG', 'carbG', 'fatG'] as const;
export type Macro = (typeof MACROS)[number];
export const NUTRIENTS = ['kcal', ...MACROS] as const;
export type Nutrient = (typeof NUTRIENTS)[number];

const MACRO_TOLERANCE = 0.2;
// Below this gap, rounding on a label is explanation enough.
const ROUNDING_KCAL = 10;

function mapMacros(valueOf: (macro: Macro) => number | null): Omit<Nutrition, 'kcal'> {
  return { proteinG: valueOf('proteinG'), carbG: valueOf('carbG'), fatG: valueOf('fatG') };
}

export function roundTenth(value: number): number {
  return Math.round(value * 10) / 10;
}

/** Scales without rounding, for numbers that will be scaled again. */
export function multiplyNutrition(nutrition: Nutrition, factor: number): Nutrition {
  return {
    kcal: nutrition.kcal * factor,
    ...mapMacros((macro) => (nutrition[macro] === null ? null : nutrition[macro] * factor)),
  };
}

/** Just the four numbers, as entries store them: whole kcal and tenths of a gram. */
export function roundNutrition(nutrition: Nutrition): Nutrition {
  return {
    kcal: Math.round(nutrition.kcal),
    ...mapMacros((macro) => (nutrition[macro] === null ? null : roundTenth(nutrition[macro]))),
  };
}

export function scaleNutrition(nutrition: Nutrition, factor: number): Nutrition {
  return roundNutrition(multiplyNutrition(nutrition, factor));
}

/** A macro is the sum of the parts that know it, and unknown only when none does. */
export function sumNutrition(parts: readonly Nutrition[]): Nutrition {
  const sumOf = (nutrient: Nutrient): number => parts.reduce((sum, part) => sum + (part[nutrient] ?? 0), 0);
  const isUnknown = (macro: Macro): boolean =>
    parts.length > 0 && parts.every((part) => part[macro] === null);
  return roundNutrition({
    kcal: sumOf('kcal'),
    ...mapMacros((macro) => (isUnknown(macro) ? null : sumOf(macro))),
  });
}

export function rangeOf(nutrient: Nutrient): Range {
  return nutrient === 'kcal' ? RANGES.kcal : RANGES.macroG;
}

/** The first nutrient that is past an entry's limit. */
export function nutrientOverLimit(nutrition: Nutrition): Nutrient | null {
  return NUTRIENTS.find((nutrient) => !isWithin(nutrition[nutrient] ?? 0, rangeOf(nutrient))) ?? null;
}

export interface MacroMismatch {
  macroKcal: number;
  likelyCause: 'alcohol' | 'fibre' | 'rounding' | null;
}

/** Set when the macros imply an energy more than 20% from the stated one. */
export function macroMismatch({ kcal, proteinG, carbG, fatG }: Nutrition): MacroMismatch | null {
  if (proteinG === null || carbG === null || fatG === null) return null;
  const implied = 4 * proteinG + 4 * carbG + 9 * fatG;
  const gap = Math.abs(kcal - implied);
  if (gap <= kcal * MACRO_TOLERANCE) return null;
  const macroKcal = Math.round(implied);
  if (gap <= ROUNDING_KCAL) return { macroKcal, likelyCause: 'rounding' };
  if (kcal > implied) return { macroKcal, likelyCause: 'alcohol' };
  // Fibre yields 0 to 2 kcal a gram where other carbohydrate yields 4.
  return { macroKcal, likelyCause: gap <= 3 * carbG ? 'fibre' : null };
}
