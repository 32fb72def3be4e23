import type { Locale } from '@tracker/core/records/vocabulary';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { findCandidates } from '../candidates';
import { readFoods } from '../read-foods';
import { tell } from './helpers';

type Case<Expected> = [Locale, string, Expected];

describe('amounts', () => {
  it.each<Case<string[]>>([
    ['en', 'two hundred and fifty grams of rice', ['250 g']],
    ['en', '1½ cups of milk, half a dozen eggs', ['1.5 cup', '6 piece']],
    ['en', 'a cup and a half of grapes', ['1.5 cup']],
    ['en', '2-3 cookies', ['2.5 piece']],
    ['en', 'chicken 200g rice 150g', ['200 g', '150 g']],
    ['en', 'strawberries, 1 cup', ['1 cup']],
    ['en', '2 eggs (100 g)', ['100 g']],
    ['en', 'two 12 fl oz cans of cola', ['24 floz']],
    ['en', 'a cup of warm, comforting oatmeal', ['1 cup']],
    ['en', 'a 12 inch pizza', ['1 medium']],
    ['en', 'a three egg omelette', ['165 g']],
    ['en', 'made lentil soup. Ate two cups', ['2 cup']],
    ['es', '62,5 g de queso fresco', ['62.5 g']],
    ['es', 'una manzana y media', ['1.5 piece']],
    ['es', 'dos tostadas con una cucharada de miel cada una', ['2 piece', '2 tbsp']],
    ['fr', "25 cl de jus d'orange", ['250 ml']],
    ['fr', "une douzaine d'huîtres", ['12 piece']],
    ['fr', 'deux cuillères à café de miel', ['2 tsp']],
    ['ja', 'オートミール３０ｇ、牛乳２００ｍｌ', ['30 g', '200 ml']],
    ['ja', 'ご飯をお茶碗二杯食べました', ['2 bowl']],
    ['ja', '150gのご飯', ['150 g']],
    ['ko', '밥 반 공기랑 사과 한 개 반', ['0.5 bowl', '1.5 piece']],
    ['ko', '삼겹살 2인분 먹었어요', ['2 serving']],
    ['zh-Hans', '一百五十克米饭和两个鸡蛋', ['150 g', '2 piece']],
    ['zh-Hans', '二两牛肉', ['100 g']],
    ['zh-Hant', '兩碗白飯', ['2 bowl']],
  ])('%s: %s', (locale, text, amounts) => {
    expect(tell(text, locale).amounts).toEqual(amounts);
  });

  it('weighs a sized unit, and ounces of a drink as a volume', () => {
    const gramsOf = (text: string) => tell(text).items[0]?.grams;
    expect(gramsOf('a small single-serving bag of potato chips')).toBe(28);
    expect(gramsOf('a large bag of potato chips')).toBe(85);
    expect(gramsOf('8 oz of chicken')).toBeCloseTo(227, 0);
    expect(tell('8 oz of orange juice').amounts).toEqual(['8 floz']);
  });
});

describe('which food', () => {
  it.each<Case<string[]>>([
    ['en', 'chicken salad and a flat white', ['chicken-salad', 'flat-white']],
    ['en', 'fish and chips', ['fish-and-chips']],
    ['en', 'sausage and chips', ['sausage', 'fries']],
    ['en', 'a ham and cheese sandwich on white bread', ['ham-and-cheese-sandwich']],
    ['en', 'chicken thigh, no skin', ['chicken-thigh-skinless']],
    ['en', 'milk (skimmed)', ['milk-skim']],
    ['en', 'latte with oat milk', ['latte-oat']],
    ['en', 'diet Coke', ['cola-diet']],
    ['en', 'eggs toast coffee', ['egg', 'toast', 'coffee']],
    ['en', 'brocoli and bluberries', ['broccoli', 'blueberries']],
    ['en', 'ordered a pizza. The pizza was great', ['pizza']],
    ['es', 'bocadillo de jamón y queso', ['ham-and-cheese-baguette']],
    ['es', 'un platano y leche desnatada', ['banana', 'milk-skim']],
    ['fr', 'poulet rôti haricots verts', ['chicken-roast', 'green-beans']],
    ['fr', 'thé infusé', ['tea']],
    ['fr', 'du maïs mais pas de beurre', ['corn']],
    ['ja', 'パンナコッタを食べた', ['panna-cotta']],
    ['ja', 'ﾊﾞﾅﾅとyogurt', ['banana', 'yogurt']],
    ['ko', '배가 고파서 밤에 김치 찌개 먹었어', ['kimchi-jjigae']],
    ['zh-Hans', '我水平不高，面试完喝了杯咖啡', ['coffee']],
    ['zh-Hans', '一顆蘋果', ['apple']],
    ['zh-Hant', '一个苹果', ['apple']],
    ['en', 'me comí dos huevos y una manzana', ['egg', 'apple']],
    ['es', 'two eggs and an apple', ['egg', 'apple']],
    ['en', 'バナナ1本', ['banana']],
  ])('%s: %s', (locale, text, keys) => {
    expect(tell(text, locale)).toMatchObject({ keys, uncounted: [] });
  });

  it('names items in the language of the app', () => {
    expect(tell('an apple', 'fr').items[0]?.name).toBe('pomme');
  });
});

describe('parts of a dish', () => {
  it('counts a part that the dish already has once', () => {
    expect(tell('caesar salad with dressing').kcal).toBe(tell('caesar salad').kcal);
  });

  it.each<[Locale, string, string]>([
    ['en', 'cheeseburger, no cheese', 'cheeseburger'],
    ['es', 'hamburguesa con queso sin queso', 'hamburguesa con queso'],
    ['ja', 'チーズ抜きのチーズバーガー', 'チーズバーガー'],
    ['ko', '치즈버거 치즈 빼고', '치즈버거'],
  ])('subtracts what was left out in %s', (locale, text, whole) => {
    const told = tell(text, locale);
    expect(told.keys).toEqual(['cheeseburger']);
    expect(told.kcal).toBeLessThan(tell(whole, locale).kcal - 30);
  });

  it.each(['coffee with milk', 'milk in my coffee'])('takes a splash for "%s"', (text) => {
    expect(tell(text)).toMatchObject({ keys: ['coffee', 'milk'], amounts: ['1 serving', '30 g'] });
  });

  it('keeps an ingredient inside the weight of its dish', () => {
    const { items } = tell('200 g of lamb in tomato sauce');
    expect(items.reduce((sum, item) => sum + item.kcal, 0)).toBeLessThan(tell('200 g of lamb').kcal);
  });

  it('counts a dish that is spelled out by its parts alone', () => {
    expect(tell('a sandwich made with 2 slices of bread, 30 g of ham').keys).toEqual(['bread', 'ham']);
  });
});

describe('stated numbers', () => {
  it.each<Case<number>>([
    ['en', 'a 430 kcal panini', 430],
    ['en', 'pad thai, 1,150 kcal', 1150],
    ['en', 'a muesli bar, the packet says 628 kJ', 150],
    ['en', '3 madeleines, 110 kcal each', 330],
    ['en', 'granola is 450 kcal per 100 g and I ate 60 g', 270],
    ['en', 'steak and broccoli, 601 kcal', 601],
    ['en', 'meal prep box: 40 g protein, 50 g carbs, 10 g fat', 450],
    ['es', 'paella, 1.250 kcal', 1250],
    ['fr', '4 carrés de chocolat à 27,5 kcal le carré', 110],
    ['ja', '焼肉定食 1,080kcal たんぱく質42g', 1080],
    ['ja', 'おにぎり2個、1個180kcal', 360],
    ['ja', '1個90kcalのクッキーを3個', 270],
    ['ko', '샐러드 310kcal, 탄 22g 단 28g 지 12g', 310],
    ['zh-Hans', '吃了2个包子，每个210千卡', 420],
    ['zh-Hant', '一包餅乾1046千焦', 250],
  ])('%s: %s', (locale, text, kcal) => {
    expect(tell(text, locale).kcal).toBe(kcal);
  });

  it('gives a bare amount or figure back with no name', () => {
    expect(readFoods('three', 'en', [])).toMatchObject([{ said: '', amount: { quantity: 3, unit: null } }]);
    expect(readFoods('150 kcal', 'en', [])).toMatchObject([{ said: '', stated: { kcal: 150 } }]);
  });
});

describe('what cannot be placed', () => {
  it.each<Case<string>>([
    ['en', 'a bowl of zorblax and an apple', 'zorblax'],
    ['en', 'rice with flurb', 'flurb'],
    ['en', 'had ptarmigan for dinner', 'ptarmigan'],
    ['es', 'un plato de zorblax', 'zorblax'],
    ['fr', '200 g de zorblax', 'zorblax'],
    ['ja', 'ゾルブラクスとご飯を食べた', 'ゾルブラクス'],
    ['ko', '즈르블락 한 그릇 먹었어', '즈르블락'],
    ['zh-Hans', '我吃了一个鼠标', '鼠标'],
  ])('is reported in %s: %s', (locale, text, name) => {
    expect(tell(text, locale).uncounted).toEqual([name]);
  });

  it.each<[Locale, string]>([
    ['en', "post gym and ravenous, had a banana with Priya at my uncle's"],
    ['es', 'hoy en la oficina me comí un plátano con mi hermana'],
    ['fr', "ce matin au bureau j'ai mangé une banane avec ma collègue"],
    ['ja', '今日は会社で友達とバナナを食べました'],
    ['ko', '오늘 회사에서 친구랑 바나나 먹었어요'],
    ['zh-Hans', '今天在公司跟同事吃了一根香蕉'],
  ])('does not include chatter in %s', (locale, text) => {
    expect(tell(text, locale)).toMatchObject({ keys: ['banana'], uncounted: [] });
  });

  it.each(['batter', 'better', 'paste', 'beacon', 'desert', 'pineal', 'sandwitched', 'carrion'])(
    'never takes "%s" for a food that it resembles',
    (word) => {
      expect(tell(`200 g of ${word}`).items).toEqual([]);
    },
  );
});

it.each<[Locale, string]>([
  ['en', 'coder'],
  ['es', 'cedro'],
  ['fr', 'berger'],
])('does not mend the rare %s word "%s" into a food', (locale, word) => {
  expect(tell(`100 g ${word}`, locale)).toMatchObject({ items: [], uncounted: [word] });
});

it('gives sound numbers for any jumble of words', () => {
  const words =
    '2 0 1/0 1,5 half and with no of , ( ) . 100g kcal each cup egg latte milk pizza zorblax の と 个 两 밥 빼고 constructor';
  const message = fc
    .array(fc.constantFrom(...words.split(' ')), { maxLength: 12 })
    .map((some) => some.join(' '));
  fc.assert(
    fc.property(message, fc.constantFrom<Locale>('en', 'fr', 'ja', 'zh-Hant'), (text, locale) => {
      for (const { kcal, quantity, name } of tell(text, locale).items) {
        expect(Number.isFinite(kcal) && kcal >= 0 && quantity > 0 && name !== '').toBe(true);
      }
    }),
    { seed: 3, numRuns: 2000 },
  );
});

it('offers a model the food that was read, then its variants', () => {
  const keys = findCandidates('a latte', 'en', []).catalogue.map(({ key }) => key);
  expect(keys[0]).toBe('latte');
  expect(keys).toContain('latte-oat');
});
