import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { foodFromLabel, itemFromLabel } from '../label-food';
import { readLabel } from '../read-label';
import { textRows } from '../text-rows';

/** Rows are separated by "|". Gives basis, serving weight, kcal, protein, carbs and fat. */
function read(printed: string) {
  const label = readLabel(printed.split('|'));
  if (!label) return null;
  const { kcal, proteinG, carbG, fatG } = label.values;
  return [label.basis, label.servingGrams, kcal, proteinG, carbG, fatG];
}

// Model-written, after each region's layout.
// prettier-ignore
const LABELS = [
  ['US', 'Nutrition Facts|8 servings per container|Serving size 2/3 cup (55g)|Amount per serving|Calories 230|% Daily Value*|Total Fat 8g 10%|Saturated Fat 1g 5%|Trans Fat 0g|Sodium 160mg 7%|Total Carbohydrate 37g 13%|Total Sugars 12g|Protein 3g|2,000 calories a day is used', ['serving', 55, 230, 3, 37, 8]],
  ['older US', 'Serving Size 1 cup (228g)|Calories 250 Calories from Fat 110|Total Fat 12g|Total Carb. 31g|Protein 5g|Calories: 2,000 2,500|Total Fat Less than 65g 80g', ['serving', 228, 250, 5, 31, 12]],
  ['US, per serving and per container', 'Serving size 1 cup (255g)|Per serving Per container|Calories 220 440|Total Fat 5g 6% 10g 13%|Total Carb. 35g 13% 70g 25%|Protein 9g 18g', ['serving', 255, 220, 9, 35, 5]],
  ['a serving of 100 g', 'Serving size 100g|Calories|120|Fat 2g', ['serving', 100, 120, null, null, 2]],
  ['Canadian', 'Per 1 bar (40 g)|Calories 180|Fat / Lipides 7 g 9 %|Saturated / saturés 1 g|Carbohydrate / Glucides 25 g|Protein / Protéines 4 g', ['serving', null, 180, 4, 25, 7]],
  ['UK, two columns', 'Typical values per 100g per serving (30g)|Energy 1674kJ 502kJ|400kcal 120kcal|Fat 10g 3.0g|of which saturates 2g 0.6g|Carbohydrate 70g 21g|Protein 8g 2.4g|Reference intake (8400kJ/2000kcal)', ['serving', 30, 120, 2.4, 21, 3]],
  ['French', 'Valeurs nutritionnelles pour 100 g|Énergie 2 252 kJ / 539 kcal|Matières grasses 30,9 g|dont acides gras saturés 10,6 g|Glucides 57,5 g|Protéines 6,3 g|Sel 0,107 g', ['100g', null, 539, 6.3, 57.5, 30.9]],
  ['Spanish, units first', 'Por 100 ml|Valor energético (kJ/kcal) 192/46|Grasas (g) 1,6|Hidratos de carbono (g) 4,7|Proteínas (g) 3,1', ['100g', null, 46, 3.1, 4.7, 1.6]],
  ['units before each figure', 'per 100 g|Energy kJ 837 kcal 200', ['100g', null, 200, null, null, null]],
  ['kilojoules and kcal', 'Energy 837 kJ / 200 kcal', ['serving', null, 200, null, null, null]],
  ['grouped kilojoules', 'por 100 g|Energía 1.240 kJ', ['100g', null, 296, null, null, null]],
  ['Japanese', '内容量 100g|栄養成分表示 1食(25g)当たり|エ ネ ル ギ ー １３０ｋｃａｌ|たんぱく 質 2. 1g|脂質 7.0g|炭水化物 14.6g|食塩相当量 0.3g', ['serving', 25, 130, 2.1, 14.6, 7]],
  ['Japanese, in one line', '100g当たり 熱量 350kcal、たんぱく質 8g、脂質 1.5g、炭水化物 76g', ['100g', null, 350, 8, 76, 1.5]],
  ['Korean', '영양정보 총 내용량 90 g|1봉지(30 g)당 160 kcal|나트륨 150 mg 8% 탄수화물 18 g 6%|당류 2 g 지방 9 g 17%|트랜스지방 0 g 포화지방 3 g|단백질 2 g 4%|2,000 kcal 기준', ['serving', 30, 160, 2, 18, 9]],
  ['mainland Chinese', '营养成分表|项目 每100克 NRV%|能量 1240千焦 15%|蛋白质 8.0克 13%|脂肪 5.2克 9%|碳水化合物 53.0克 18%|钠 300毫克', ['100g', null, 296, 8, 53, 5.2]],
  ['Taiwanese', '營養標示|每一份量 30 公克|本包裝含 2 份|每份 每100公克|熱量 150 大卡 500 大卡|蛋白質 3 公克 10 公克|脂肪 7.5 公克 25 公克|飽和脂肪 3 公克 10 公克|碳水化合物 18 公克 60 公克', ['serving', 30, 150, 3, 18, 7.5]],
  ['letters for digits', 'Calories 2OO|Total Fat Og|Total Carbohydrate 5Og|Protein lg', ['serving', null, 200, 1, 50, 0]],
  ['a unit read as a digit', 'Calories 200|Total Fat 89 10%|Saturated Fat 1g|Protein 3g', ['serving', null, 200, 3, null, null]],
  ['a g read as a 9, where it can be nothing else', 'Serving size 1 cup (509)|Calories 250|Fat 21.6 9|Protein 8,29', ['serving', 50, 250, 8.2, null, 21.6]],
  ['look-alike characters', '每 100 克|能 量 1240 干 焦|た ん ば ぱく 質 3.1g', ['100g', null, 296, 3.1, null, null]],
  ['a lost decimal mark', 'per 100 g|Energy 120 kcal|Fat 35 g|Protein 4 g', ['100g', null, 120, 4, null, null]],
  ['a lost decimal mark that only the sum shows', '熱量 335 kcal|たんぱく質 31g|脂質 21.6g|炭水化物 32.2g', ['serving', null, 335, null, 32.2, 21.6]],
  ['a lost column', 'per 100g per portion|Energy 400kcal|Fat 10g 3g|Carbohydrate 70g|Protein 8g 2.4g', ['serving', null, null, 2.4, null, 3]],
  ['a receipt', 'Corner shop|Milk 1.20|Total 14.50', null],
  ['nothing', '', null],
] as const;

describe('readLabel', () => {
  it.each(LABELS)('reads %s', (_name, printed, expected) => expect(read(printed)).toEqual(expected));

  it('gives only values within an entry’s limits, whatever was recognised', () => {
    const word = fc.oneof(
      fc.constantFrom('Calories', 'fat', 'kJ', 'g', '100 g', '|', '每份'),
      fc.nat().map(String),
      fc.string(),
    );
    fc.assert(
      fc.property(fc.array(word, { maxLength: 30 }), (words) => {
        const values = Object.values(readLabel(words.join(' ').split('|'))?.values ?? {});
        return values.every((value) => value === null || (value >= 0 && value <= 5000));
      }),
      { seed: 1 },
    );
  });
});

it('rebuilds the rows of a tilted photo whose names and values come as separate blocks', () => {
  const at = (text: string, x: number, y: number, height = 20) => ({
    text,
    place: { x, y: y + x * 0.1, height, slope: 0.1 },
  });
  const lines = [
    at('Calories', 60, 10),
    at('Fat', 30, 50),
    at('Protein', 50, 80),
    at('3g', 400, 81),
    at('8g', 400, 49),
    at('200', 380, 4, 40),
  ];
  expect(textRows(lines)).toEqual(['Calories 200', 'Fat 8g', 'Protein 3g']);
});

describe('a checked label', () => {
  const foodOf = (printed: string, name: string, foods = []) => {
    const { values, ...label } = readLabel([printed])!;
    return foodFromLabel({ ...label, name, nutrition: { ...values, kcal: values.kcal! } }, 'user', foods);
  };

  it('scales by servings or grams, and leaves unread macros unknown', () => {
    expect(itemFromLabel(foodOf('Calories 200', 'Granola'), 1.5)).toMatchObject({ kcal: 300, fatG: null });
    expect(itemFromLabel(foodOf('能量 1240 千焦 每100克', '面包'), 50)).toMatchObject({
      kcal: 148,
      grams: 50,
    });
  });

  it('updates the Food that already has its name', () => {
    const known = { ...foodOf('Calories 200', 'Granola bar'), id: 'known', dietTags: ['gluten'] };
    expect(foodOf('Calories 180', 'GRANOLA BARS', [known] as never)).toMatchObject({
      id: 'known',
      kcal: 180,
      dietTags: ['gluten'],
    });
  });
});
