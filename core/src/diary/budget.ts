import type { Nutrition, Targets } from '../records/meals';
import type { Draft } from '../records/rows';
import { roundTenth, sumNutrition, type Macro } from './nutrition';

export const DEFAULT_TARGETS: Targets = {
  calorieTarget: 2000,
  proteinTarget: 110,
  carbTarget: 235,
  fatTarget: 68,
};

export const MACRO_TARGET = {
  proteinG: 'proteinTarget',
  carbG: 'carbTarget',
  fatG: 'fatTarget',
} as const satisfies Record<Macro, keyof Targets>;

export function targetRow(startDay: string, targets: Targets): Draft<'target'> {
  return { ...targets, table: 'target', id: startDay, startDay };
}

/** The targets in force on a day. Days before the first target are held to that first one. */
export function targetsOn(day: string, history: readonly Draft<'target'>[]): Targets {
  const newestFirst = [...history].sort((a, b) => b.startDay.localeCompare(a.startDay));
  const { calorieTarget, proteinTarget, carbTarget, fatTarget } =
    newestFirst.find((target) => target.startDay <= day) ?? newestFirst.at(-1) ?? DEFAULT_TARGETS;
  return { calorieTarget, proteinTarget, carbTarget, fatTarget };
}

export interface Budget {
  targets: Targets;
  eaten: Nutrition;
  /** Negative when over. */
  remaining: Record<'kcal' | Macro, number>;
}

export function budgetFor(dayEntries: readonly Nutrition[], targets: Targets): Budget {
  const eaten = sumNutrition(dayEntries);
  const left = (macro: Macro): number => roundTenth(targets[MACRO_TARGET[macro]] - (eaten[macro] ?? 0));
  return {
    targets,
    eaten,
    remaining: {
      kcal: targets.calorieTarget - eaten.kcal,
      proteinG: left('proteinG'),
      carbG: left('carbG'),
      fatG: left('fatG'),
    },
  };
}
