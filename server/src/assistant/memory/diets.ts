import type { DietTag } from '@tracker/core/records/vocabulary';

const MEAT = ['meat', 'pork', 'beef', 'poultry'] as const;
const SEAFOOD = ['fish', 'shellfish'] as const;

/** What each named diet rules out. */
export const DIET_RULES = {
  vegan: [...MEAT, ...SEAFOOD, 'egg', 'dairy', 'honey'],
  vegetarian: [...MEAT, ...SEAFOOD],
  pescatarian: MEAT,
  halal: ['pork', 'alcohol'],
  kosher: ['pork', 'shellfish'],
  coeliac: ['gluten'],
  teetotal: ['alcohol'],
  lowCarb: [],
} as const satisfies Record<string, readonly DietTag[]>;
export type Diet = keyof typeof DIET_RULES;

/** Strictest first. A person follows one of these at a time. */
export const MEATLESS_DIETS: readonly Diet[] = ['vegan', 'vegetarian', 'pescatarian'];

/** What each everyday name for a whole kind of food covers. */
export const GROUP_TAGS = {
  redMeat: ['beef', 'pork'],
  pork: ['pork'],
  beef: ['beef'],
  poultry: ['poultry'],
  meat: MEAT,
  shellfish: ['shellfish'],
  seafood: SEAFOOD,
  fish: ['fish'],
  egg: ['egg'],
  dairy: ['dairy'],
  gluten: ['gluten'],
  peanut: ['peanut'],
  treeNut: ['treeNut'],
  nuts: ['peanut', 'treeNut'],
  soy: ['soy'],
  sesame: ['sesame'],
  alcohol: ['alcohol'],
  honey: ['honey'],
  caffeine: ['caffeine'],
} as const satisfies Record<string, readonly DietTag[]>;
export type FoodGroup = keyof typeof GROUP_TAGS;
