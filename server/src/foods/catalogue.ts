import { readdirSync, readFileSync } from 'node:fs';

import type { Nutrition } from '@tracker/core/records/meals';
import type { DietTag, HouseholdUnit, Locale } from '@tracker/core/records/vocabulary';

import type { Trait } from './traits';

export type MealSlot = 'breakfast' | 'meal' | 'snack';

/** One record of `catalogue/<group>.json`. docs/food-data.md explains each field. */
export interface CatalogueFood {
  key: string;
  /** The name of its file. */
  group: string;
  variantOf?: string;
  traits?: Trait[];
  source?: string;
  recipe?: Record<string, number>;
  per100g: Record<keyof Nutrition, number> & { fibreG?: number; alcoholG?: number };
  portion: number;
  portionIn?: Partial<Record<Locale, number>>;
  addOn?: number;
  density?: number;
  units: Partial<Record<HouseholdUnit | `${HouseholdUnit}@${Locale}`, number>>;
  contains?: Record<string, number>;
  tags: DietTag[];
  suggest?: MealSlot[];
  names: Partial<Record<Locale, string[]>> & { en: [string, ...string[]] };
}

const DIRECTORY = new URL('./catalogue/', import.meta.url);

function readGroup(file: string): CatalogueFood[] {
  const records = JSON.parse(readFileSync(new URL(file, DIRECTORY), 'utf8')) as Omit<
    CatalogueFood,
    'group'
  >[];
  return records.map((record) => ({ ...record, group: file.replace('.json', '') }));
}

export const CATALOGUE: readonly CatalogueFood[] = readdirSync(DIRECTORY)
  .filter((file) => file.endsWith('.json'))
  .sort()
  .flatMap(readGroup);

const byKey = new Map(CATALOGUE.map((food) => [food.key, food]));
const families = new Map<string, CatalogueFood[]>();
for (const food of CATALOGUE) families.set(baseKeyOf(food), [...familyOf(food), food]);

export function catalogueFood(key: string): CatalogueFood | undefined {
  return byKey.get(key);
}

export function baseKeyOf(food: CatalogueFood): string {
  return food.variantOf ?? food.key;
}

/** A base food and all of its variants. */
export function familyOf(food: CatalogueFood): readonly CatalogueFood[] {
  return families.get(baseKeyOf(food)) ?? [];
}

/** The foods that the assistant may suggest, for one slot or for any. */
export function suggestedFoods(slot?: MealSlot): CatalogueFood[] {
  return CATALOGUE.filter((food) => (slot ? food.suggest?.includes(slot) : food.suggest));
}

/** Undefined for a regional dish that has no name in this language. */
export function localName(food: CatalogueFood, locale: Locale): string | undefined {
  return food.names[locale]?.[0];
}

export function portionOf(food: CatalogueFood, locale: Locale): number {
  const base = catalogueFood(baseKeyOf(food));
  const inherited = base?.portion === food.portion ? base.portionIn?.[locale] : undefined;
  return food.portionIn?.[locale] ?? inherited ?? food.portion;
}
