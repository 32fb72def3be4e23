import type { Locale } from '@tracker/core/records/vocabulary';
import { describe, expect, test } from 'vitest';

import { tell } from './helpers';

describe('which foods a Korean, Japanese or Chinese message names', () => {
  test.each<[string, string, Locale, string[]]>([
    ['a shop is not its food', '국밥집 가서 순대국밥', 'ko', ['sundae-gukbap']],
    ['a shop is not its food', 'ラーメン屋で餃子を6個食べた', 'ja', ['gyoza']],
    ['a shop is not its food', '在火锅店吃了半斤羊肉', 'zh-Hans', ['lamb']],
    ['what was not eaten is left out', '커피 안 마셨고 녹차 마셨어', 'ko', ['green-tea']],
    ['what was not eaten is left out', 'ご飯は食べてない、味噌汁だけ', 'ja', ['miso-soup']],
    ['what was not eaten is left out', '米饭没吃，吃了两个鸡腿', 'zh-Hans', ['chicken-leg']],
    ['a shared last syllable is no repeat', '맥주를 마시고 소주도 마셨어', 'ko', ['beer', 'soju']],
    ['night is not chestnuts', '밤 10시에 라면', 'ko', ['ramyeon']],
    ['a dish includes its meat', '돼지고기 수육 150g', 'ko', ['bossam']],
    ['a topping names one pizza', '떡볶이피자', 'ko', ['pizza']],
    ['an unspaced list keeps its rice', 'ご飯味噌汁納豆', 'ja', ['rice-short-grain', 'miso-soup', 'natto']],
    ['a pair of foods shows both', '白菜炖豆腐', 'zh-Hans', ['tofu', 'napa-cabbage']],
    ['a weighed packet is dry', '라면 120g', 'ko', ['instant-noodles-dry']],
    ['weighed noodles have no broth', 'うどん200g', 'ja', ['udon-noodles']],
  ])('%s: %s', (_, text, locale, keys) => {
    expect(tell(text, locale).keys).toEqual(keys);
  });

  test("counts a set meal's rice once", () => {
    const large = tell('鮭定食ご飯大盛り', 'ja').kcal;
    const plain = tell('鮭定食', 'ja').kcal;
    expect(large).toBeGreaterThan(plain);
    expect(large).toBeLessThan(plain + tell('ご飯', 'ja').kcal);
  });
});

describe('how much a Korean, Japanese or Chinese message means', () => {
  test.each<[string, string, Locale, number]>([
    ['a price is no weight', '짬뽕 8000원', 'ko', 850],
    ['a price is no weight', 'おにぎり150円', 'ja', 110],
    ['a count multiplies the size before it', '닭가슴살 100g 2개', 'ko', 200],
    ['a count multiplies the size before it', '豆腐150gを2パック', 'ja', 300],
    ['a size may lack its unit', '맥주 500 두 잔', 'ko', 1000],
    ['a number that opens a name counts nothing', '열김밥', 'ko', 250],
    ['반쪽 is a half', '사과 반쪽', 'ko', 105],
    ['장 is the whole pancake', '김치전 한 장', 'ko', 160],
    ['조각 is a piece of it', '김치전 두 조각', 'ko', 50],
    ['枚 counts leaves', 'レタス2枚', 'ja', 16],
    ['合 measures a drink', '日本酒1合', 'ja', 180],
    ['合 measures rice', 'ご飯1合', 'ja', 330],
    ['a last digit counts tens', '一百五克米饭', 'zh-Hans', 150],
  ])('%s: %s', (_, text, locale, grams) => {
    expect(tell(text, locale).items.map((item) => Math.round(item.grams ?? 0))).toEqual([grams]);
  });
});

test('does not read the conditional ending たら as cod', () => {
  expect(tell('バナナを食べたらお腹いっぱい', 'ja').keys).toEqual(['banana']);
});
