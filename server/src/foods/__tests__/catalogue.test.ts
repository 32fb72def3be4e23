import { foodDraftSchema } from '@tracker/core/records/meals';
import { DIET_TAGS, HOUSEHOLD_UNITS, LOCALES } from '@tracker/core/records/vocabulary';
import { describe, expect, it } from 'vitest';

import { CATALOGUE, catalogueFood, type CatalogueFood } from '../catalogue';
import { catalogueSource } from '../food-sources';
import { readFoods } from '../read-foods';
import { TRAITS } from '../traits';

const keysWhere = (isWrong: (food: CatalogueFood) => unknown) =>
  CATALOGUE.filter(isWrong).map(({ key }) => key);
const isOutside = (allowed: readonly string[]) => (value: string) => !allowed.includes(value);

describe('the catalogue', () => {
  it('has unique kebab-case keys', () => {
    expect(
      keysWhere((food) => catalogueFood(food.key) !== food || !/^[a-z0-9]+(-[a-z0-9]+)*$/.test(food.key)),
    ).toEqual([]);
  });

  it.each(LOCALES)('gives no %s name to two foods', (locale) => {
    const owners = new Map<string, string>();
    const clashes = CATALOGUE.flatMap(({ key, names }) =>
      (names[locale] ?? []).filter((name) => {
        const spelling = name
          .normalize('NFKC')
          .toLowerCase()
          .replace(/[\s'’-]/g, '');
        const owner = owners.get(spelling) ?? key;
        owners.set(spelling, owner);
        return owner !== key;
      }),
    );
    expect(clashes).toEqual([]);
  });

  it('has energies that agree with the macros', () => {
    const disagrees = ({
      per100g: { kcal, proteinG, carbG, fatG, fibreG = 0, alcoholG = 0 },
    }: CatalogueFood) => {
      const implied = 4 * proteinG + 4 * carbG + 9 * fatG + 7 * alcoholG;
      const slack = Math.max(20, 0.15 * kcal) + 8;
      return kcal > implied + slack || kcal < implied - 4 * fibreG - slack;
    };
    expect(keysWhere(disagrees)).toEqual([]);
  });

  it('names the table row behind every figure', () => {
    const row = /^(fndds|sr28|ciqual|mext|tfda|mfds_(dishes|chains|ingredients)):\S+$/;
    const rowsOf = ({ source, recipe = {} }: CatalogueFood) => (source ? [source] : Object.keys(recipe));
    expect(
      keysWhere((food) => rowsOf(food).length === 0 || rowsOf(food).some((id) => !row.test(id))),
    ).toEqual([]);
  });

  it('points variants at a base, and parts at foods that exist', () => {
    const hasNoBase = ({ variantOf }: CatalogueFood) =>
      variantOf && (!catalogueFood(variantOf) || catalogueFood(variantOf)?.variantOf);
    expect(keysWhere(hasNoBase)).toEqual([]);
    expect(
      keysWhere(({ contains = {} }) => Object.keys(contains).some((key) => !catalogueFood(key))),
    ).toEqual([]);
  });

  it('uses only known tags, traits and units, with positive weights', () => {
    const units = HOUSEHOLD_UNITS.flatMap((unit) => [unit, ...LOCALES.map((locale) => `${unit}@${locale}`)]);
    expect(keysWhere(({ tags }) => tags.some(isOutside(DIET_TAGS)))).toEqual([]);
    expect(keysWhere(({ traits = [] }) => traits.some(isOutside(TRAITS)))).toEqual([]);
    expect(keysWhere((food) => Object.keys(food.units).some(isOutside(units)))).toEqual([]);
    expect(
      keysWhere((food) => [food.portion, ...Object.values(food.units)].some((grams) => !(grams > 0))),
    ).toEqual([]);
  });

  it('makes a valid Food of every record', () => {
    const context = { userId: 'user', locale: 'en', ownFoods: [] } as const;
    expect(
      keysWhere((food) => !foodDraftSchema.safeParse(catalogueSource(food, '', context).food).success),
    ).toEqual([]);
  });

  it('names at least 800 foods in all seven languages', () => {
    expect(
      keysWhere(({ names }) => LOCALES.every((locale) => names[locale]?.length)).length,
    ).toBeGreaterThanOrEqual(800);
  });

  it.each(LOCALES)('reads the %s name that a card shows as that same food', (locale) => {
    const misread = CATALOGUE.flatMap(({ key, names }) => {
      const name = names[locale]?.[0];
      const read = name
        ? readFoods(name, locale, []).map(({ food }) => ('key' in food ? food.key : food.kind))
        : [key];
      return read.join() === key ? [] : [`${name} (${key}): ${read.join()}`];
    });
    expect(misread).toEqual([]);
  });
});
