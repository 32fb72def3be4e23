import type { CatalogueFood } from '../catalogue';
import { partOf } from '../dish-parts';
import { isKind, kindOf } from '../food-kinds';
import type { Trait } from '../traits';
import { traitsLentBy, variantWith } from '../variants';
import { givesWayTo, isPlain } from './compounds';
import type { Lexicon, LongName } from './lexicon';
import { is, only, type Token, type TokenOf } from './token';

type FoodToken = TokenOf<'food'>;

/** A food that follows another with no amount of its own, and may only describe it. */
export interface BarePart {
  token: FoodToken;
  role: 'addition' | 'ingredient' | 'without';
}

export interface Choice {
  listed: CatalogueFood;
  /** Describing foods that count as well: the butter of "buttered toast". */
  extras: { token: FoodToken; role: 'addition' | 'ingredient' }[];
  /** The parts that the chosen food's numbers cover. */
  covered: Set<BarePart>;
}

function headOf(foods: FoodToken[], lexicon: Lexicon): FoodToken | undefined {
  const named = foods.filter((token) => !token.isIngredient);
  const [head = foods[0], next] = lexicon.language.headFirst ? named : named.toReversed();
  return head && next && givesWayTo(head.listed, next.listed) ? next : head;
}

/** The catalogue name that uses most of the phrase's words, in whatever order they came. */
function longestName(
  head: FoodToken,
  own: Set<string>,
  fromParts: Set<string>,
  lexicon: Lexicon,
): LongName | undefined {
  const headWords = lexicon.contentWords(head.atoms);
  const isFilled = isKind(head.listed, 'filled');
  let best: LongName | undefined;
  for (const name of lexicon.namesHeadedBy(lexicon.headWord(head.atoms))) {
    if (name.words.length <= (best?.words.length ?? headWords.length)) continue;
    const isSaid = (word: string): boolean =>
      own.has(word) || ((isFilled || name.hasJoiner) && fromParts.has(word));
    const keepsHead = isFilled || headWords.every((word) => name.words.includes(word));
    if (keepsHead && name.words.every(isSaid)) best = name;
  }
  return best;
}

function traitsOfPart({ token: { listed }, role }: BarePart, dish: CatalogueFood): Trait[] {
  if (role === 'without')
    return isKind(listed, 'fat') ? ['noFat'] : listed.key === 'sugar' ? ['unsweetened'] : [];
  if (isKind(listed, 'fat'))
    return role === 'ingredient' && listed.key !== 'cooking-spray' ? ['withFat'] : [];
  const isSwapped = partOf({ listed: dish, amount: { quantity: 1, unit: 'serving', grams: null } }, listed);
  return isSwapped && listed.variantOf ? (listed.traits ?? []) : [];
}

function extraRole(describing: FoodToken, food: CatalogueFood): 'addition' | 'ingredient' | undefined {
  const { listed, isIngredient } = describing;
  if (isKind(food, 'bread')) {
    const isSpread =
      isKind(listed, 'fat', 'seasoning', 'cheese', 'protein') || /butter|avocado/.test(listed.key);
    return isSpread ? 'addition' : undefined;
  }
  if (!isPlain(food) || isKind(food, 'fruit', 'cheese')) return undefined;
  if (isIngredient || isKind(listed, 'fat')) return 'ingredient';
  return isKind(listed, 'protein', 'vegetable', 'starch') && kindOf(listed) !== kindOf(food)
    ? 'ingredient'
    : undefined;
}

/** The one catalogue food that a phrase means, given its traits and the parts that follow it. */
export function chooseFood(
  tokens: readonly Token[],
  parts: readonly BarePart[],
  lexicon: Lexicon,
): Choice | undefined {
  const foods = only(tokens, 'food');
  const head = headOf(foods, lexicon);
  if (!head) return undefined;
  const wordsOf = (some: readonly Token[]): string[] =>
    lexicon.contentWords(some.flatMap((token) => token.atoms));
  const present = parts.filter((part) => part.role !== 'without');
  const ownWords = new Set(wordsOf(tokens.filter((token) => is(token, 'food', 'trait', 'unknown', 'noise'))));
  const name = longestName(head, ownWords, new Set(wordsOf(present.map((part) => part.token))), lexicon);
  const isInName = (token: Token): boolean =>
    name !== undefined && wordsOf([token]).some((word) => name.words.includes(word));
  const covered = new Set(present.filter((part) => isInName(part.token)));
  const describing = foods.filter((token) => token !== head && !isInName(token));

  const said = only(tokens, 'trait').map((token) => token.trait);
  const lent = describing.flatMap(({ listed }): Trait[] =>
    isKind(listed, 'fat') ? ['withFat'] : traitsLentBy(listed),
  );
  let listed = variantWith(name?.listed ?? head.listed, [...said, ...lent]);
  for (const part of parts.filter((each) => !covered.has(each))) {
    const traits = traitsOfPart(part, listed);
    const variant = traits.length > 0 ? variantWith(listed, traits) : listed;
    // A near miss would hide the part, which the resolver can count exactly.
    if (
      variant === listed ||
      !(isKind(part.token.listed, 'fat') || traits.every((trait) => variant.traits?.includes(trait)))
    )
      continue;
    listed = variant;
    covered.add(part);
  }
  const extras = describing.flatMap((token) => {
    const role = extraRole(token, listed);
    return role ? [{ token, role }] : [];
  });
  return { listed, extras, covered };
}
