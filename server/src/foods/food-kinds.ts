import { baseKeyOf, catalogueFood, type CatalogueFood } from './catalogue';

/** How a food behaves next to others in a sentence and on a plate. */
export type FoodKind =
  | 'drink'
  /** A dish that is named after what is in it: sandwich, pizza, omelette. */
  | 'filled'
  | 'dish'
  | 'protein'
  | 'cheese'
  | 'vegetable'
  | 'fruit'
  | 'starch'
  | 'bread'
  | 'cereal'
  | 'fat'
  | 'seasoning'
  | 'treat';

const KIND_OF_GROUP: Record<string, FoodKind> = {
  alcohol: 'drink',
  'coffee-tea': 'drink',
  drinks: 'drink',
  sandwiches: 'filled',
  soups: 'filled',
  meat: 'protein',
  poultry: 'protein',
  seafood: 'protein',
  eggs: 'protein',
  vegetables: 'vegetable',
  'legumes-nuts': 'vegetable',
  fruit: 'fruit',
  grains: 'starch',
  potatoes: 'starch',
  breads: 'bread',
  cereals: 'cereal',
  'fats-sauces': 'seasoning',
  sugars: 'seasoning',
  dairy: 'treat',
  snacks: 'treat',
  sweets: 'treat',
  desserts: 'treat',
};

// Groups are broad, so the last word of the English name refines them.
const KIND_OF_NOUN = new Map(
  Object.entries({
    filled: `sandwich wrap burrito taco quesadilla enchilada tamale pupusa empanada nachos fajita pizza calzone
      omelette omelet frittata quiche pie casserole stew curry fry dumpling dumplings crepe`,
    drink: 'milk buttermilk kefir milkshake shake smoothie juice',
    cereal: 'cereal granola muesli flakes',
    seasoning: 'cream creamer sauce garlic ginger herbs',
  }).flatMap(([kind, nouns]) => nouns.split(/\s+/).map((noun) => [noun, kind as FoodKind] as const)),
);

const CHEESE_PROTEIN_G = 6;
const COOKING_FAT_G = 55;

function classify(food: CatalogueFood): FoodKind {
  const base = catalogueFood(baseKeyOf(food)) ?? food;
  const name = base.names.en[0].toLowerCase();
  const ofGroup = KIND_OF_GROUP[base.group] ?? 'dish';
  if (ofGroup === 'drink' || /ice cream|yog/.test(name)) return ofGroup;
  if (ofGroup === 'seasoning') return base.per100g.fatG > COOKING_FAT_G ? 'fat' : ofGroup;
  const ofNoun = KIND_OF_NOUN.get(name.split(/[ -]/).at(-1) ?? '');
  return ofNoun ?? (base.group === 'dairy' && base.per100g.proteinG > CHEESE_PROTEIN_G ? 'cheese' : ofGroup);
}

const kinds = new WeakMap<CatalogueFood, FoodKind>();

export function kindOf(food: CatalogueFood): FoodKind {
  const kind = kinds.get(food) ?? classify(food);
  kinds.set(food, kind);
  return kind;
}

export function isKind(food: CatalogueFood | undefined, ...among: FoodKind[]): boolean {
  return food !== undefined && among.includes(kindOf(food));
}
