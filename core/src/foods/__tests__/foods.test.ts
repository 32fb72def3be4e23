import { describe, expect, it } from 'vitest';

import type { FoodDraft } from '../../records/meals';
import { correctFood, foodNamed, mergeFoods, removeFood, renameFood } from '../food-edits';
import { itemFromFood } from '../food-items';
import { currentFood, unmergedFoods } from '../merged-foods';

const food = (id: string, changes: Partial<FoodDraft> = {}): FoodDraft => ({
  ...{ id, key: id, name: id, names: [], kcal: 143, proteinG: 12.4, carbG: 0.96, fatG: 9.96 },
  ...{ basis: '100g', portionGrams: 50, dietTags: null, origin: 'catalogue', mergedInto: null },
  ...changes,
});

describe('an item from a Food', () => {
  it('is the user’s portion unless an amount is given', () => {
    expect(itemFromFood(food('egg'))).toMatchObject({ kcal: 72, grams: 50, foodId: 'egg' });
    expect(itemFromFood(food('egg'), { quantity: 200, unit: 'g', grams: 200 })?.kcal).toBe(286);
  });

  it('counts servings of a Food with no weight, and cannot weigh it', () => {
    const bar = food('bar', { basis: 'serving', kcal: 200, portionGrams: null });
    expect(itemFromFood(bar, { quantity: 1.5, unit: 'serving', grams: null })?.kcal).toBe(300);
    expect(itemFromFood(bar, { quantity: 30, unit: 'g', grams: 30 })).toBeNull();
  });
});

describe('use from now on', () => {
  const egg = food('egg');
  const two = itemFromFood(egg, { quantity: 2, unit: 'piece', grams: 100 })!;

  it('takes edited numbers and keeps the portion', () => {
    expect(correctFood(egg, two, { ...two, kcal: 180 })).toMatchObject({
      kcal: 180,
      portionGrams: 50,
      origin: 'corrected',
    });
  });

  it('takes an edited weight as the portion and keeps the unrounded numbers', () => {
    const corrected = correctFood(egg, two, itemFromFood(egg, { quantity: 70, unit: 'g', grams: 70 })!);
    expect(corrected.portionGrams).toBe(70);
    expect(corrected.kcal).toBeCloseTo(143);
  });
});

describe('names and merges', () => {
  it('remembers an old name, and only once', () => {
    const renamed = renameFood(renameFood(food('latte'), 'fuel'), 'Latte');
    expect(renamed).toMatchObject({ name: 'Latte', names: ['fuel'] });
    expect(foodNamed('FUEL', [renamed])).toBe(renamed);
  });

  it('leaves one Food with both names after a merge, and none after removing it', () => {
    const merged = mergeFoods(food('a'), food('b')).put as FoodDraft[];
    expect(unmergedFoods(merged)).toMatchObject([{ id: 'b', names: ['a'] }]);
    expect(currentFood('a', merged)?.id).toBe('b');
    expect(removeFood('b', merged).remove).toHaveLength(2);
  });

  it('keeps one survivor when two devices merged in opposite directions', () => {
    const foods = [food('b', { mergedInto: 'a' }), food('a', { mergedInto: 'b' })];
    expect(unmergedFoods(foods).map(({ id }) => id)).toEqual(['a']);
    expect(currentFood('b', foods)?.id).toBe('a');
  });
});
