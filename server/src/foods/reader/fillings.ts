import { isKind } from '../food-kinds';
import type { FoodPhrase } from './gather-phrases';
import type { Language } from './language';
import { is, only, type Token } from './token';

function isFilling(token: Token | undefined): boolean {
  return is(token, 'food') && isKind(token.listed, 'protein', 'cheese', 'vegetable', 'fruit', 'seasoning');
}

function isUncounted({ tokens, later }: FoodPhrase): boolean {
  return ![...tokens, ...later].some((token) => is(token, 'number', 'article', 'unit', 'size', 'figure'));
}

function takesFillings(token: Token | undefined): boolean {
  return is(token, 'food') && (isKind(token.listed, 'filled') || /pasta|salad|chips/.test(token.listed.key));
}

/** "Two turkey, | ham and cheese sandwiches": the count belongs to the plural at the end. */
function isCountedInPlural(first: FoodPhrase, head: Token): boolean {
  return (
    is(first.tokens[0], 'number', 'article') &&
    !first.tokens.some((token) => is(token, 'unit')) &&
    takesFillings(head)
  );
}

/** "Beef and | cheese burrito": the second phrase already describes its dish, and the first adds to that. */
function describesNext(first: FoodPhrase, second: FoodPhrase, isListOpen: boolean): boolean {
  const [filling, dish] = [only(first.tokens, 'food'), only(second.tokens, 'food')];
  const head = dish.findLast(takesFillings);
  const isDescribed =
    dish.length > 1 || (head !== undefined && head.atoms.length > 1 && head.atoms[0]?.script === 'latin');
  const isJoined =
    second.joiner === 'and' ||
    (second.joiner === 'comma' &&
      (isListOpen ||
        (dish.length === 1 &&
          head?.atoms.some((atom) => atom.text === 'and') === true &&
          isCountedInPlural(first, head))));
  const isWeighed = first.tokens.some((token) => is(token, 'unit')) && head?.listed.group === 'salads';
  const endsInFood =
    is(first.tokens.at(-1), 'food') && first.later.length === 0 && is(second.tokens[0], 'food');
  const isPlural = first.tokens.at(-1)?.atoms.at(-1)?.text.endsWith('s') ?? false;
  const isFruit = filling.some((token) => isKind(token.listed, 'fruit'));
  return (
    isJoined &&
    endsInFood &&
    isDescribed &&
    takesFillings(head) &&
    filling.every(isFilling) &&
    !isPlural &&
    !isWeighed &&
    !isFruit &&
    !second.tokens.some((token) => is(token, 'number', 'unit'))
  );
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
