import { correctFood, mergeFoods, renameFood } from '@tracker/core/foods/food-edits';
import type { FoodDraft } from '@tracker/core/records/meals';
import type { SyncRow } from '@tracker/core/records/rows';
import { LOCALES, type Locale } from '@tracker/core/records/vocabulary';
import { rowKey, supersedes } from '@tracker/core/sync/changes';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { Conversation } from '../../assistant/conversation';
import { catalogueFood } from '../catalogue';
import type { FoodMention } from '../mention';
import { resolveFoods } from '../resolve-foods';
import { tell } from './helpers';

const foodOf = (text: string, changes: Partial<FoodDraft> = {}) => ({ ...tell(text).foods[0]!, ...changes });

describe('one food, one set of numbers', () => {
  it('keeps the first estimate that was confirmed, whatever a model says later', () => {
    const estimated = (kcal: number): FoodMention => ({
      food: {
        kind: 'new',
        key: 'cloudcoffee',
        per100g: { kcal, proteinG: 3, carbG: 4, fatG: 3 },
        portionGrams: 200,
        dietTags: null,
      },
      ...{ said: 'cloud coffee', amount: null, stated: null, role: 'main' },
    });
    const first = resolveFoods([estimated(60)], { userId: 'user', locale: 'en', ownFoods: [] });
    const second = resolveFoods([estimated(90)], { userId: 'user', locale: 'en', ownFoods: first.foods });
    expect(second).toMatchObject({ items: [{ kcal: 120, origin: 'own' }], foods: [] });
  });

  it('makes one food of spellings and plurals, and another of what changes the numbers', () => {
    const [first, ...others] = ['Greek yoghurt', 'greek yogurt', '2 Greek yogurts'].map(
      (text) => tell(text).items[0]?.foodId,
    );
    expect(others).toEqual([first, first]);
    expect(tell('0% Greek yogurt').items[0]?.foodId).not.toBe(first);
  });

  it('finds a name without its accent, but keeps apart the words that a mark tells apart', () => {
    expect(tell('the vert', 'fr').keys).toEqual(['green-tea']);
    expect(tell('ﾌﾟﾛﾃｲﾝ', 'ja').keys).toEqual(tell('プロテイン', 'ja').keys);
    expect(tell('バン', 'ja').keys).not.toEqual(tell('パン', 'ja').keys);
    expect(tell('pâte', 'fr').keys).not.toEqual(tell('pâté', 'fr').keys);
  });

  it('reads 75 g as a weight, not as 75 portions', () => {
    expect(tell('75 g dry lentils', 'en', [foodOf('dry lentils', { kcal: 351 })]).kcal).toBe(263);
  });

  it('counts water as a food with no energy', () => {
    expect(tell('a glass of water').items).toMatchObject([{ kcal: 0, proteinG: 0, carbG: 0, fatG: 0 }]);
    expect(tell('water, 0 kcal').items).toMatchObject([{ kcal: 0, proteinG: 0, carbG: 0, fatG: 0 }]);
  });

  it('uses a corrected Food in any language, with its portion and the catalogue’s units', () => {
    const own = [foodOf('milk', { kcal: 100, portionGrams: 300, origin: 'corrected' })];
    expect(tell('牛乳', 'ja', own).items).toMatchObject([{ kcal: 300, origin: 'own', name: '牛乳' }]);
    expect(tell('una taza de leche', 'es', own).kcal).toBe(244);
  });

  it('gives the edited numbers from now on', () => {
    const { items, foods } = tell('a flat white');
    const corrected = correctFood(foods[0]!, items[0]!, { ...items[0]!, kcal: 150 });
    expect(tell('2 flat whites', 'en', [corrected]).kcal).toBe(300);
  });

  it('knows a renamed Food by both names, and follows a merge', () => {
    const renamed = renameFood(foodOf('latte'), 'morning fuel');
    expect(tell('morning fuel and a latte', 'en', [renamed]).items.map((item) => item.name)).toEqual([
      'morning fuel',
      'morning fuel',
    ]);
    const merged = mergeFoods(foodOf('cappuccino'), renamed).put as FoodDraft[];
    expect(tell('a cappuccino', 'en', merged).items).toMatchObject([{ foodId: renamed.id }]);
  });

  it('scales the macros to a stated energy, and leaves the Food as it was', () => {
    const estimate = tell('a croissant');
    const stated = tell(`a croissant, ${2 * estimate.kcal} kcal`);
    expect(stated.items[0]?.fatG).toBeCloseTo(2 * estimate.items[0]!.fatG!, 0);
    expect(stated.foods).toEqual(estimate.foods);
    expect(tell('500 g of croissant').foods).toEqual(estimate.foods);
  });

  it('makes a Food of an unknown one once it has a figure', () => {
    const perServing = tell('2 zorblaxes, 300 kcal');
    expect(perServing.foods).toMatchObject([{ kcal: 150, basis: 'serving', proteinG: null, dietTags: null }]);
    expect(tell('a zorblax', 'en', perServing.foods).items).toMatchObject([{ kcal: 150, origin: 'own' }]);
    expect(tell('80 g of zorblax', 'en', perServing.foods).uncounted).toEqual(['zorblax']);
    expect(tell('50 g flurb', 'en', tell('200 g flurb 400 kcal').foods).kcal).toBe(100);
  });

  it('leaves one Food per catalogue food after any order of wordings, languages and devices', () => {
    const keys = ['banana', 'milk', 'egg-fried', 'greek-yogurt', 'croissant', 'latte-oat', 'almonds'];
    const wordings = keys.flatMap((key) =>
      LOCALES.flatMap((locale) =>
        (catalogueFood(key)?.names[locale] ?? []).slice(0, 2).map((name) => ({ key, locale, name })),
      ),
    );
    const step = fc.record({
      wording: fc.constantFrom(...wordings),
      style: fc.constantFrom(
        (name: string) => name,
        (name: string) => `${name.toUpperCase()} 120g`,
      ),
      device: fc.integer({ min: 0, max: 2 }),
    });
    fc.assert(
      fc.property(fc.array(step, { minLength: 1, maxLength: 10 }), (steps) => {
        const devices = [new Conversation(), new Conversation(), new Conversation()];
        for (const { wording, style, device } of steps) {
          devices[device]!.say(style(wording.name), { locale: wording.locale as Locale });
          devices[device]!.confirm();
        }
        const synced = new Map<string, SyncRow<'food'>>();
        for (const row of devices.flatMap((device) => device.rows('food'))) {
          if (supersedes(row, synced.get(rowKey(row)))) synced.set(rowKey(row), row);
        }
        const storedKeys = [...synced.values()].map((row) => !row.deleted && row.key);
        expect(storedKeys.sort()).toEqual([...new Set(steps.map(({ wording }) => wording.key))].sort());
      }),
      { seed: 7, numRuns: 100 },
    );
  });
});
