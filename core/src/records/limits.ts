export interface Range {
  min: number;
  max: number;
}

/** The range of every number that a person can type. Forms and schemas both read it. */
export const RANGES = {
  kcal: { min: 0, max: 5000 },
  macroG: { min: 0, max: 500 },
  calorieTarget: { min: 500, max: 10000 },
  macroTarget: { min: 0, max: 1500 },
  weightKg: { min: 20, max: 500 },
  quantity: { min: 0.01, max: 20000 },
  sets: { min: 1, max: 50 },
  reps: { min: 1, max: 1000 },
  loadKg: { min: 0, max: 1000 },
  minutes: { min: 1, max: 1440 },
} as const satisfies Record<string, Range>;

export const MAX_NAME_LENGTH = 200;
export const MAX_ALIASES = 20;
export const MAX_MESSAGE_LENGTH = 2000;
export const MAX_ITEMS_PER_ENTRY = 100;
export const MAX_ROWS_PER_PUSH = 1000;

export function isWithin(value: number, range: Range): boolean {
  return value >= range.min && value <= range.max;
}
