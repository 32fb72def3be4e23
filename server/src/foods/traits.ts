/** What sets a variant apart from its base food. */
export const TRAITS = [
  ...(['raw', 'dry', 'cooked', 'boiled', 'steamed', 'fried', 'deepFried', 'breaded', 'grilled'] as const),
  ...([
    'baked',
    'roasted',
    'sauteed',
    'mashed',
    'scrambled',
    'poached',
    'smoked',
    'withFat',
    'noFat',
  ] as const),
  ...(['canned', 'frozen', 'dried', 'pickled', 'skinless', 'withSkin', 'lean', 'fatty'] as const),
  ...(['whole', 'reducedFat', 'lowFat', 'fatFree', 'light', 'diet', 'unsweetened', 'sweetened'] as const),
  ...(['decaf', 'iced', 'black', 'oat', 'soy', 'almond', 'coconut', 'lactoseFree', 'wholegrain'] as const),
  ...([
    'glutenFree',
    'vegan',
    'plain',
    'flavoured',
    'fastFood',
    'homemade',
    'thin',
    'thick',
    'double',
  ] as const),
] as const;
export type Trait = (typeof TRAITS)[number];
