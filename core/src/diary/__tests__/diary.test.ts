import { describe, expect, it } from 'vitest';

import { budgetFor, DEFAULT_TARGETS, targetRow, targetsOn } from '../budget';
import { daysFrom, instantAt, localClock, localDay, mondayOf } from '../days';
import { macroMismatch, nutrientOverLimit, sumNutrition } from '../nutrition';

const numbers = (
  kcal: number,
  proteinG: number | null = null,
  carbG: number | null = null,
  fatG: number | null = null,
) => ({ kcal, proteinG, carbG, fatG });

describe('days', () => {
  it('reads a meal in the zone where it was eaten', () => {
    const breakfast = instantAt('2027-01-05', '08:00', 'Asia/Tokyo');
    expect([localDay(breakfast, 'Asia/Tokyo'), localClock(breakfast, 'Asia/Tokyo')]).toEqual([
      '2027-01-05',
      '08:00',
    ]);
    expect(localDay(breakfast, 'America/Los_Angeles')).toBe('2027-01-04');
  });

  it('puts both of a repeated hour’s meals on the one day, in a week of seven dates', () => {
    for (const instant of ['2027-10-31T00:30:00Z', '2027-10-31T01:30:00Z']) {
      expect([localDay(instant, 'Europe/Paris'), localClock(instant, 'Europe/Paris')]).toEqual([
        '2027-10-31',
        '02:30',
      ]);
    }
    expect(new Set(daysFrom('2027-10-28', 7)).size).toBe(7);
  });

  it('starts weeks on Monday', () => {
    expect(['2027-01-04', '2027-01-10'].map(mondayOf)).toEqual(['2027-01-04', '2027-01-04']);
  });
});

describe('the budget', () => {
  it('holds each day to the target that it had', () => {
    const history = [
      targetRow('2027-01-05', { ...DEFAULT_TARGETS, calorieTarget: 1800 }),
      targetRow('2027-01-01', DEFAULT_TARGETS),
    ];
    expect(budgetFor([numbers(1950)], targetsOn('2027-01-04', history)).remaining.kcal).toBe(50);
    expect(budgetFor([numbers(1950)], targetsOn('2027-01-05', history)).remaining.kcal).toBe(-150);
  });

  it('keeps an unknown macro unknown rather than 0', () => {
    expect(sumNutrition([numbers(300)])).toEqual(numbers(300));
    expect(sumNutrition([numbers(300), numbers(130, 25, 3, 2)])).toEqual(numbers(430, 25, 3, 2));
  });
});

describe('checks on numbers', () => {
  it('passes water and honest numbers, and explains wine and bran', () => {
    expect(macroMismatch(numbers(0, 0, 0, 0))).toBeNull();
    expect(macroMismatch(numbers(130, 25, 3, 2))).toBeNull();
    expect(macroMismatch(numbers(125, 0, 4, 0))).toEqual({ macroKcal: 16, likelyCause: 'alcohol' });
    expect(macroMismatch(numbers(216, 16, 65, 4))?.likelyCause).toBe('fibre');
    expect(macroMismatch(numbers(100, 50, 0, 20))?.likelyCause).toBeNull();
  });

  it('names the nutrient that is past its limit', () => {
    expect([numbers(5000, 500), numbers(5001), numbers(100, 0, 501)].map(nutrientOverLimit)).toEqual([
      null,
      'kcal',
      'carbG',
    ]);
  });
});
