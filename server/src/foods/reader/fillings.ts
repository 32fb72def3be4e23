import { isAlreadyIn } from '../dish-parts';
import { isKind } from '../food-kinds';
import type { FoodPhrase } from './gather-phrases';
import type { Language } from './language';
import { is, only, type Token } from './token';

function isFilling(token: Token | undefined): boolean {
  if (!is(token, 'food')) return false;
  const isPlainRice = token.listed.key === 'rice' && token.atoms[0]?.text === 'rice';
  return isPlainRice || isKind(token.listed, 'protein', 'cheese', 'vegetable', 'fruit', 'seasoning');
}

function isUncounted({ tokens, later }: FoodPhrase): boolean {
  return ![...tokens, ...later].some((token) => is(token, 'number', 'article', 'unit', 'size', 'figure'));
}

function takesFillings(token: Token | undefined): boolean {
  return is(token, 'food') && (isKind(token.listed, 'filled') || /pasta|salad|chips/.test(token.listed.key));
}

/** "Beef" in "beef and cheese burrito", but not "eggs" in "eggs and wheat toast". */
function isLoneFilling({ tokens, later }: FoodPhrase): boolean {
  const last = tokens.at(-1);
  const isPlural = last?.atoms.at(-1)?.text.endsWith('s');
  const isSavoury = only(tokens, 'food').every((token) => isFilling(token) && !isKind(token.listed, 'fruit'));
  return is(last, 'food') && !isPlural && isSavoury && later.length === 0;
}

/** "Beef and | cheese burrito": the second phrase already describes its dish, and the first adds to that. */
function describesNext(first: FoodPhrase, second: FoodPhrase, isListOpen: boolean): boolean {
  const foods = only(second.tokens, 'food');
  const dish = foods.findLast(takesFillings);
  if (!dish || !isLoneFilling(first) || !is(second.tokens[0], 'food')) return false;
  if (only(second.tokens, 'number', 'unit').length > 0) return false;
  const rice = only(first.tokens, 'food').find(({ listed }) => listed.key === 'rice');
  if (rice && !isAlreadyIn(dish.listed, rice.listed)) return false;
  const hasUnit = only(first.tokens, 'unit').length > 0;
  if (hasUnit && dish.listed.group === 'salads') return false;
  // In "two turkey, | ham and cheese sandwiches" the list closes inside the dish's name.
  const closesInName = !hasUnit && !isUncounted(first) && dish.atoms.some((atom) => atom.text === 'and');
  const isJoined = second.joiner === 'and' || (second.joiner === 'comma' && (isListOpen || closesInName));
  return isJoined && (foods.length > 1 || (dish.atoms.length > 1 && dish.atoms[0]?.script === 'latin'));
}

/** "Bocadillo de jamón | y queso". */
function continuesFilling(first: FoodPhrase, second: FoodPhrase): boolean {
  const dish = only(first.tokens, 'food');
  const isDescribed = dish.length > 1 || (dish[0]?.atoms.length ?? 0) > 2;
  const foods = only(second.tokens, 'food');
  const isBare = isUncounted(second) && !second.tokens.some((token) => is(token, 'determiner'));
  return (
    second.joiner === 'and' &&
    isDescribed &&
    takesFillings(dish[0]) &&
    isBare &&
    foods.length > 0 &&
    foods.every(isFilling)
  );
}

/** Joins the phrases that list one dish's fillings, so that they are not counted beside it. */
export function joinFillings(phrases: readonly FoodPhrase[], language: Language): FoodPhrase[] {
  const joined: FoodPhrase[] = [];
  let isListOpen = false;
  for (const phrase of language.headFirst ? phrases : phrases.toReversed()) {
    const other = joined.at(-1);
    const [first, second] = language.headFirst ? [other, phrase] : [phrase, other];
    const isOneDish: boolean =
      first !== undefined &&
      second !== undefined &&
      (language.headFirst ? continuesFilling(first, second) : describesNext(first, second, isListOpen));
    if (first && second && isOneDish) {
      const later = [...first.later, ...second.later];
      joined[joined.length - 1] = {
        ...second,
        joiner: first.joiner,
        tokens: [...first.tokens, ...second.tokens],
        later,
      };
    } else joined.push(phrase);
    isListOpen = isOneDish;
  }
  return language.headFirst ? joined : joined.reverse();
}
