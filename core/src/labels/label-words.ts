// Model-written. Case, accents and the form of Han characters do not matter here.
// Some are what recognisers make of the printed word: 干 for 千, ば for ぱ.
import type { Nutrient } from '../diary/nutrition';

/** `calories` is an energy word that implies its unit. `other` rows only end the row before them. */
export type RowKind = Nutrient | 'calories' | 'other';

export const ROW_WORDS: Record<RowKind, string[]> = {
  calories: ['calories', 'calorías', '熱量', '열량', 'カロリー'],
  kcal: [
    'energy',
    'energía',
    'énergie',
    'energético',
    'energética',
    'énergétique',
    'brennwert',
    'エネルギー',
    '能量',
  ],
  proteinG: ['protein', 'eiweiß', 'ぱく質', 'ばく質', 'パク質', 'バク質', 'たん白質', '蛋白質', '단백질'],
  carbG: ['carb', 'glucides', 'kohlenhydrate', '炭水化物', '碳水化合物', '탄수화물'],
  fatG: ['fat', 'grasa', 'grasses', 'lipid', 'fett', '脂質', '脂肪', '지방'],
  other: [
    ...['calories from fat', 'calorías de grasa', 'calories per gram', 'net carb', 'other carb', 'of which'],
    ...[
      'saturated fat',
      'saturat',
      'trans fat',
      'grasas saturadas',
      'grasa saturada',
      'grasas trans',
      'grasa trans',
    ],
    ...['saturad', 'saturés', 'fettsäuren', 'cholest', 'colest', 'sodium', 'sodio', 'salt', 'fiber', 'fibr'],
    ...[
      'sugar',
      'azúcar',
      'sucres',
      'zucker',
      '飽和脂肪',
      '反式脂肪',
      'トランス脂肪',
      '糖',
      '食物繊維',
      '膳食纖維',
    ],
    ...['食塩', 'ナトリウム', '鈉', '포화지방', '트랜스지방', '당류', '나트륨', '콜레스테롤', '식이섬유'],
  ],
};

export const UNIT_WORDS = {
  kcal: ['kcal', 'cal', '千卡', '干卡', '大卡', 'キロカロリー'],
  kJ: ['kj', '千焦', '干焦'],
  mg: ['mg', '毫克'],
  g: ['g', 'gr', 'grams', 'ml', '公克', '克', '毫升'],
};
export type LabelUnit = keyof typeof UNIT_WORDS;

export const SERVING_WORDS = [
  ...[
    'serving',
    'portion',
    'porción',
    'ración',
    'each',
    'per bar',
    'per slice',
    'per pack',
    'per pot',
    'pour 1 ',
  ],
  ...['每份', '每一份', '每包', '1食', '1袋', '1個', '1本', '1包', '1枚', '1회', '1개', '1봉'],
];

/** They come before the weight of the whole pack, which says nothing of what the figures are for. */
export const PACK_WORDS = [
  'net wt',
  'net weight',
  'poids net',
  'peso neto',
  '内容量',
  '淨含量',
  '淨重',
  '내용량',
];
