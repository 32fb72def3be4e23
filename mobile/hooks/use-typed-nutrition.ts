import { NUTRIENTS, rangeOf, roundNutrition, type Nutrient } from '@tracker/core/diary/nutrition';
import type { Nutrition } from '@tracker/core/records/meals';

import { useFieldRules, type NumberRule } from './use-field-rules';
import { useFormat } from './use-format';

export type TypedNutrition = Record<Nutrient, string>;

/** An empty macro is unknown; the energy is required. */
export function nutrientRule(nutrient: Nutrient): NumberRule {
  return { range: rangeOf(nutrient), isEnergy: nutrient === 'kcal', isOptional: nutrient !== 'kcal' };
}

interface NutritionTyping {
  type(nutrition: Partial<Nutrition>): TypedNutrition;
  /** Null while any field is wrong. */
  read(typed: TypedNutrition): Nutrition | null;
}

export function useTypedNutrition(): NutritionTyping {
  const format = useFormat();
  const { readNumber, numberError } = useFieldRules();
  return {
    type: ({ kcal = null, proteinG = null, carbG = null, fatG = null }) => ({
      kcal: format.typed(kcal),
      proteinG: format.typed(proteinG),
      carbG: format.typed(carbG),
      fatG: format.typed(fatG),
    }),
    read: (typed) => {
      if (NUTRIENTS.some((nutrient) => numberError(typed[nutrient], nutrientRule(nutrient)))) return null;
      const valueOf = (nutrient: Nutrient): number | null =>
        readNumber(typed[nutrient], nutrientRule(nutrient));
      return roundNutrition({
        kcal: valueOf('kcal') ?? 0,
        proteinG: valueOf('proteinG'),
        carbG: valueOf('carbG'),
        fatG: valueOf('fatG'),
      });
    },
  };
}
