import { describe, expect, it } from 'vitest';

import { tell } from './helpers';

const gramsOf = (text: string) => Math.round(tell(text).items[0]?.grams ?? 0);

describe('English foods', () => {
  it.each([
    ['jello', 'gelatin-dessert'],
    ['blackeyed peas', 'black-eyed-peas'],
    ['La Croix', 'water-sparkling'],
    ['rocky road', 'ice-cream-chunky'],
  ])('knows the spelling or brand "%s"', (text, key) => {
    expect(tell(text).keys).toEqual([key]);
  });

  it.each([
    ['a cake pop', 'cake-pop'],
    ['a lemon bar', 'lemon-bar'],
    ['sunflower butter', 'sunflower-butter'],
    ['raw corn', 'corn'],
    ['white beans cooked from dried', 'white-beans'],
  ])('does not take "%s" for a food that shares a word with it', (text, key) => {
    expect(tell(text).keys).toEqual([key]);
  });

  it.each([
    ['low fat peach yogurt', 'yogurt-fruit'],
    ['fat free cream cheese', 'cream-cheese-fat-free'],
    ['sugar free syrup', 'syrup-sugar-free'],
    ['whole wheat pasta with tomato sauce', 'pasta-tomato-sauce-wholegrain'],
  ])('finds the variant for "%s"', (text, key) => {
    expect(tell(text).keys).toEqual([key]);
  });

  it('counts a mixed dish once, and what else is named beside it', () => {
    expect(tell('mashed potatoes with gravy and peas').keys).toEqual(['potato-mashed-gravy', 'peas']);
  });

  it("does not read an everyday word as a food's name", () => {
    expect(tell('payday tomorrow, so just an apple').keys).toEqual(['apple']);
    expect(tell('I ate 100 g of carne asada').keys).not.toContain('fruit-paste');
    expect(tell('a squirt of ketchup').keys).toEqual(['ketchup']);
  });

  it.each([
    ['a glass of red wine', 180],
    ['a single-serve container of Italian wedding soup', 440],
    ['a medium skinless fried chicken breast', 120],
    ['a chocolate chip cookie', 30],
    ['chocolate chip cookies', 60],
  ])('weighs "%s" as the survey does', (text, grams) => {
    expect(gramsOf(text)).toBe(grams);
  });
});

describe('English wording', () => {
  it('reads an extra shot as espresso, not as the size of the drink', () => {
    expect(tell('a latte with an extra shot').keys).toEqual(['latte', 'espresso']);
    expect(gramsOf('a double shot latte')).toBe(gramsOf('a latte'));
    expect(gramsOf('two shots of espresso')).toBe(2 * gramsOf('a shot of espresso'));
  });

  it('adds ounces to pounds, unless they restate them', () => {
    expect(['1 lb 4 oz steak', 'half a pound (8 oz) of steak'].map(gramsOf)).toEqual([567, 227]);
  });

  it('does not report the heading of a list as a food', () => {
    expect(tell('tesco meal deal: a chicken wrap and crisps').uncounted).toEqual([]);
  });
});
