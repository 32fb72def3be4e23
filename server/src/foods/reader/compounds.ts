import type { CatalogueFood } from '../catalogue';
import { isKind, kindOf } from '../food-kinds';
import type { Language } from './language';
import { atomsIn, is, type Token, type TokenOf } from './token';

const CLASS_KEYS = ['meat', 'fish', 'cheese', 'melon', 'beans', 'nuts', 'seeds'];

/** Words for a whole class, which give way to a food beside them: "cheddar cheese", "drumstick meat". */
const GENERAL_KEYS = new Set([
  ...CLASS_KEYS,
  ...[
    'seafood',
    'fruit',
    'berries',
    'vegetables',
    'greens',
    'lettuce',
    'cereal',
    'bread',
    'pasta',
    'noodles',
    'sauce',
    'salad-dressing',
    'spices',
  ],
  ...['soft-drink', 'juice', 'beer', 'wine', 'cocktail', 'coffee', 'tea', 'candy', 'cookie', 'crackers'],
  ...['sandwich', 'soup', 'sausage', 'oil', 'sweetener', 'mushrooms', 'hamburger', 'pastry'],
  ...['ham', 'pork', 'dip', 'zucchini', 'cake', 'pudding', 'stew', 'salad', 'yogurt', 'potato', 'rice'],
]);

/** Words for a cut or a shape, which are beef or chicken only when nothing else is said. */
const SHAPE_KEYS = new Set(['steak', 'chicken-nuggets']);

export function givesWayTo(head: CatalogueFood, other: CatalogueFood): boolean {
  if (!GENERAL_KEYS.has(head.key)) return false;
  if (head.key === 'meat') return isKind(other, 'protein');
  const isNamedDish = isKind(head, 'filled', 'dish') && other.group.startsWith('dishes');
  return isNamedDish || (head.group === other.group && kindOf(head) === kindOf(other));
}

/** "Venison steak", "pretzel nuggets". */
export function isShapeOf(head: TokenOf<'food'>, other: CatalogueFood): boolean {
  if (!SHAPE_KEYS.has(head.listed.key) || head.atoms.length > 1) return false;
  const isSameAnimal = other.tags.some((tag) => tag !== 'meat' && head.listed.tags.includes(tag));
  return !isSameAnimal && isKind(other, 'protein', 'vegetable', 'bread', 'treat');
}

/** Whether a food is a kind of the general one: cheddar of cheese. */
export function isClassOf(general: CatalogueFood, food: CatalogueFood): boolean {
  return CLASS_KEYS.includes(general.key) && !GENERAL_KEYS.has(food.key) && givesWayTo(general, food);
}

export function isPlain(food: CatalogueFood): boolean {
  return isKind(food, 'protein', 'vegetable', 'starch', 'fruit', 'cheese');
}

/** Where bare neighbours are as often a list ("poulet riz"), only these pairs are one food. */
function clearlyDescribes(describing: CatalogueFood, head: CatalogueFood): boolean {
  if (givesWayTo(head, describing)) return true;
  if (head.key === 'sauce' || (head.key === 'pizza' && isKind(describing, 'dish'))) return true;
  if (isKind(head, 'filled')) return isKind(describing, 'protein', 'cheese', 'vegetable', 'seasoning');
  if (head.group === 'desserts' && describing.key.startsWith('chocolate')) return true;
  return isKind(head, 'treat', 'drink') && isKind(describing, 'fruit', 'seasoning');
}

function usuallyDescribes(describing: CatalogueFood, head: CatalogueFood): boolean {
  if (kindOf(describing) === kindOf(head)) return (describing.group === 'eggs') === (head.group === 'eggs');
  if (isKind(describing, 'filled') && /^(tortilla|bun)/.test(head.key)) return true;
  if (describing.key === 'sandwich' && isKind(head, 'bread', 'protein', 'cheese')) return true;
  if (isKind(describing, 'filled', 'dish', 'bread'))
    return isKind(head, 'filled', 'dish', 'treat', 'seasoning', 'fat', 'cereal');
  return !(describing.group === 'eggs' && isKind(head, 'bread'));
}

/** With no space between them, two names are one food unless the first is a meal of its own. */
function makesOneWord(describing: CatalogueFood, head: CatalogueFood): boolean {
  if (/^(pizza|hamburger|sandwich)$/.test(head.key)) return true;
  if (isKind(describing, 'dish', 'filled')) return isKind(head, 'dish', 'treat', 'bread', 'seasoning', 'fat');
  if (describing.key.startsWith('rice')) return isKind(head, 'bread', 'treat', 'starch', 'cereal');
  if (isKind(describing, 'protein', 'bread') && isKind(head, 'drink')) return false;
  return describing.group !== 'grains' || !isKind(head, 'drink', 'filled');
}

/** 돼지고기 수육 says what the dish is made of, and 제육 도시락 which lunch box it is. */
function namesItsMeat(describing: CatalogueFood, head: CatalogueFood): boolean {
  if (/^(dosirak|baekban)$/.test(head.key)) return isKind(describing, 'dish', 'filled', 'protein');
  return /^(pork|beef|chicken|seafood|vegetables)$/.test(describing.key) && isKind(head, 'dish', 'filled');
}

/** Whether two foods with no joining word between them are one, as in "peach yogurt". */
export function areOneFood(
  first: TokenOf<'food' | 'own'>,
  between: readonly Token[],
  second: TokenOf<'food' | 'own'>,
  language: Language,
): boolean {
  if (between.some((token) => is(token, 'link'))) return true;
  if (first.role === 'own' || second.role === 'own' || between.some((token) => is(token, 'determiner')))
    return false;
  const [describing, head] = language.headFirst ? [second, first] : [first, second];
  const isFlavour = between.some(
    (token) => is(token, 'aspect') || (is(token, 'trait') && token.trait === 'flavoured'),
  );
  if (describing.isIngredient || head.isIngredient || isFlavour) return true;
  const script = second.atoms[0]?.script;
  const isSpaced = [...between, second].some((token) => token.atoms[0]?.afterSpace);
  if (script === 'latin' && language.locale === 'en') return usuallyDescribes(describing.listed, head.listed);
  const others = atomsIn(between.filter((token) => !is(token, 'trait')));
  const isPartOfName =
    others.length === 1 && others[0]?.script === 'han' && isKind(head.listed, 'treat', 'dish', 'filled');
  if (script !== 'latin' && others.length > 0 && !isPartOfName) return false;
  if (!isSpaced) return makesOneWord(describing.listed, head.listed);
  if (script === 'hangul' && namesItsMeat(describing.listed, head.listed)) return true;
  const isSpaceAListMark = script !== 'latin' && script !== 'hangul';
  return !isSpaceAListMark && clearlyDescribes(describing.listed, head.listed);
}
