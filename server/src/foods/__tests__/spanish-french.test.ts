import type { Locale } from '@tracker/core/records/vocabulary';
import { describe, expect, it } from 'vitest';

import { Conversation } from '../../assistant/conversation';
import { tell } from './helpers';

const gramsOf = (text: string, locale: Locale) =>
  tell(text, locale).items.map(({ grams }) => Math.round(grams ?? 0));

describe('Spanish and French foods', () => {
  it.each<[Locale, string, string[]]>([
    ['es', 'un huevito con arrocito y un juguito', ['egg', 'rice', 'juice']],
    ['es', 'dos gorditas', ['gordita']],
    ['es', 'necesito ayuda ahorita', []],
    ['es', 'tomé once: té y una marraqueta', ['tea', 'bolillo']],
    ['es', 'un helado de lúcuma', ['ice-cream']],
    ['es', 'tortilla de atún', ['spanish-tuna-omelette']],
    ['es', 'una bolsa de patatas fritas', ['potato-chips']],
    ['es', 'puré de calabaza', ['vegetable-puree']],
    ['fr', 'une tartine de confiture', ['bread', 'jam']],
    ['fr', "deux rôties au beurre d'arachide", ['toast', 'peanut-butter']],
    ['fr', 'une noix de beurre', ['butter']],
    ['fr', 'fraises au sucre', ['strawberries', 'sugar']],
    ['fr', 'thé au miel', ['tea', 'honey']],
    ['fr', 'céréales au lait', ['cereal', 'milk']],
    ['fr', 'fromage au lait cru', ['cheese']],
    ['fr', 'un cookie chocolat noisettes', ['cookie-chocolate-chip']],
    ['fr', 'des nuggets et une grande frite', ['chicken-nuggets', 'fries']],
  ])('%s: %s', (locale, text, keys) => {
    expect(tell(text, locale).keys).toEqual(keys);
  });

  it('does not take the "pasado" of a soft-boiled egg for last week', () => {
    const [entry] = new Conversation({ locale: 'es' }).say('un huevo pasado por agua').proposedEntries;
    expect(entry?.items).toHaveLength(1);
  });

  it('does not take a stir-fry for a skipped meal', () => {
    const say = (text: string) => new Conversation({ locale: 'es' }).say(text).proposedEntries;
    expect(say('Almorcé lomo saltado')).toHaveLength(1);
    expect(say('Me he saltado el bocadillo')).toHaveLength(0);
  });
});

describe('Spanish and French amounts', () => {
  it.each<[Locale, string, string[]]>([
    ['es', 'dos onzas de chocolate', ['2 square']],
    ['es', '6 onzas de pollo', ['6 oz']],
    ['es', 'dos porciones de pizza', ['2 wedge']],
    ['es', 'una porción de pollo', ['1 serving']],
    ['es', 'dos lonchas de jamón y una de queso', ['2 slice', '1 slice']],
    ['es', 'once uvas', ['11 piece']],
    ['fr', 'deux cuillères de miel et une de confiture', ['2 tbsp', '1 tbsp']],
    ['fr', 'deux pintes', ['2 pint']],
  ])('%s: %s', (locale, text, amounts) => {
    expect(tell(text, locale).amounts).toEqual(amounts);
  });

  it('tells a piece of baguette from a whole one', () => {
    expect(gramsOf('un bout de baguette, une baguette', 'fr')).toEqual([50, 250]);
  });

  it("gives a variant its base's local serving", () => {
    expect(gramsOf('un yaourt, un yaourt aux fruits', 'fr')).toEqual([125, 125]);
  });

  it('gives a side its own portion beside a weighed food', () => {
    expect(gramsOf('150 g de merluza con judías verdes', 'es')).toEqual([
      150,
      ...gramsOf('judías verdes', 'es'),
    ]);
  });

  it('spreads each slice', () => {
    const [, onOne = 0] = gramsOf('une tartine avec du beurre', 'fr');
    expect(gramsOf('trois tartines beurre confiture', 'fr')[1]).toBe(3 * onOne);
  });
});
