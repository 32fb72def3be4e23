import { describe, expect, it } from 'vitest';

import { tell } from './helpers';

describe('English phrasing', () => {
  it.each([
    ['a cup (8 fl oz) of latte', ['8 floz']],
    ['two large, thick slices of white bread', ['2 slice']],
    ['a pack of six chicken nuggets', ['6 piece']],
    ['opened a 16 oz can of beer but only drank half of it', ['8 floz']],
    ['split a bottle of wine', ['0.5 bottle']],
    ['a turkey sandwich on white bread weighing 109 grams', ['109 g']],
    ['a milkshake, no whipped cream, totaling 347 g', ['347 g']],
    ['a hamburger with fries (117 g)', ['1 piece', '117 g']],
    ['100 g each of rice and chicken', ['100 g', '100 g']],
    ['I had a pizza with pepperoni. I ate 219 g of the pizza', ['219 g']],
  ])('gives each amount to its food in "%s"', (text, amounts) => {
    expect(tell(text).amounts).toEqual(amounts);
  });

  it.each([
    ['a cereal or granola bar', 'granola-bar'],
    ['a granola bar with a fruit filling', 'granola-bar'],
    ['180 g of sweet potato, orange-fleshed', 'sweet-potato'],
    ['stew-type vegetables', 'vegetables'],
    ['100 g of cheese, cheddar', 'cheddar'],
    ['an apple the size of a grapefruit', 'apple'],
    ['went to the coffee shop and got a croissant', 'croissant'],
    ['I keep almonds at work, and today I ate 44 g of almonds', 'almonds'],
    ['Pizza night! Two slices of pepperoni pizza', 'pizza-pepperoni'],
    ['half a slice from a large pizza', 'pizza'],
    ['Sam brought cookies to work and I had two cookies', 'cookie'],
    ['water melon', 'watermelon'],
    ['half a pepper', 'bell-pepper'],
    ['40 g of mung beans, dry', 'mung-beans-dry'],
    ['thyme', 'thyme'],
  ])('finds one food in "%s"', (text, key) => {
    expect(tell(text)).toMatchObject({ keys: [key], uncounted: [] });
  });

  it.each([
    ['greek yogurt w/ honey and blueberries', ['greek-yogurt', 'honey', 'blueberries']],
    ['ice cream with chocolate sauce', ['ice-cream', 'chocolate-syrup']],
    ['a steak with butter', ['steak', 'butter']],
    ['Smoothie: 1 banana, 200 ml milk, 30 g oats', ['banana', 'milk', 'oats']],
  ])('counts each food of "%s" once', (text, keys) => {
    expect(tell(text).keys).toEqual(keys);
  });

  it('ends the list of what a food was cooked in', () => {
    const alone = tell('rice').items[0]?.grams;
    expect(tell('100 g of spinach cooked in butter and rice').items.at(-1)?.grams).toBe(alone);
  });

  it('weighs dried beans that were boiled as boiled', () => {
    expect(tell('100 g of dried lentils, boiled').keys).toEqual(['lentils']);
    expect(tell('100 g of dry lentils').keys).toEqual(['lentils-dry']);
  });
});
