import type { Nutrition } from '@tracker/core/records/meals';
import type { DietTag, Unit } from '@tracker/core/records/vocabulary';

/** Which food is meant. */
export type FoodRef =
  | { kind: 'catalogue'; key: string }
  | { kind: 'own'; foodId: string }
  /** A food that a model declares, with its estimate. `key` comes from its English name. */
  | { kind: 'new'; key: string; per100g: Nutrition; portionGrams: number; dietTags: DietTag[] | null }
  | { kind: 'unplaced' };

export type Size = 'mini' | 'small' | 'medium' | 'large';

export interface Amount {
  quantity: number;
  /** Null for a bare count or share: "2 eggs", "half a pizza". */
  unit: Unit | null;
  /** The size of the unit: "a large bag". A size alone ("a large apple") is the unit. */
  size?: Size;
}

export interface StatedNumbers extends Partial<Nutrition> {
  per: 'all' | 'each' | '100g';
}

/** One food as a message names it. Both readers give these; the resolver gives them numbers. */
export interface FoodMention {
  food: FoodRef;
  /** The user's own words for it. */
  said: string;
  amount: Amount | null;
  stated: StatedNumbers | null;
  /**
   * `addition` is the milk in "coffee with milk", `ingredient` the oil in "spinach cooked in oil" and
   * `without` the butter in "no butter". Each belongs to the last `main` before it.
   */
  role: 'main' | 'addition' | 'ingredient' | 'without';
}
