import { baseKeyOf, type CatalogueFood } from '../catalogue';
import { givesWayTo } from './compounds';
import { isBare } from './courses';
import type { FoodPhrase } from './gather-phrases';
import { is, only, type Token, type TokenOf } from './token';

/** A phrase and the food that it was remembered by. */
interface Named {
  phrase: FoodPhrase;
  listed: CatalogueFood;
}

function has({ tokens }: FoodPhrase, ...roles: Token['role'][]): boolean {
  return tokens.some((token) => roles.includes(token.role));
}

function isNoNarrowerThan(general: CatalogueFood, food: CatalogueFood): boolean {
  return general === food || general.key === food.variantOf || givesWayTo(general, food);
}

/** "The pizza was great", "half of the cake". */
function pointsBack(phrase: FoodPhrase, first: FoodPhrase): boolean {
  const isOneFood = only(phrase.tokens, 'food').length === 1;
  return has(phrase, 'determiner') && isOneFood && (isBare(phrase) || isBare(first));
}

/** "Ensure, a nutrition shake", "a slice of cheese pizza from a large pizza". */
function explains(phrase: FoodPhrase, listed: CatalogueFood, first: Named): boolean {
  const isAttached = phrase.joiner === 'comma' ? has(phrase, 'article') : phrase.joiner === 'stop';
  const isCounted = has(phrase, 'number', 'unit', 'figure');
  const isNext = first.phrase.closers.length === 1 && first.phrase.sentence === phrase.sentence;
  return (
    isAttached && isNext && !isCounted && listed !== first.listed && isNoNarrowerThan(listed, first.listed)
  );
}

/** "Pizza night! I had two slices of pepperoni pizza": the first only brings the subject up. */
function bringsUp(
  { phrase: first, listed: general }: Named,
  phrase: FoodPhrase,
  listed: CatalogueFood,
): boolean {
  const isTalkedOf =
    first.sentence < phrase.sentence ||
    first.closers.some((closer) => ['stop', 'end', 'or', 'have', 'eat', 'cookedIn'].includes(closer));
  const saysMore = !isBare(phrase) || general !== listed || has(phrase, 'article');
  const isLoose =
    first.joiner !== 'with' && first.joiner !== 'without' && !has(first, 'article') && isBare(first);
  return isTalkedOf && isLoose && saysMore && isNoNarrowerThan(general, listed);
}

/** A name is found again by its family, or by any one of its words. */
function keysOf({ listed, atoms }: TokenOf<'food'>): string[] {
  const words = atoms[0]?.script === 'latin' ? atoms : [];
  return [baseKeyOf(listed), ...words.map(({ plain }) => plain)];
}

function findEarlier(food: TokenOf<'food'>, earlier: Map<string, Named>): Named | undefined {
  const lastWord = food.atoms.at(-1)?.plain ?? '';
  const byWord = earlier.get(lastWord);
  const isSameFood = food.atoms.length === 1 || (byWord && isNoNarrowerThan(byWord.listed, food.listed));
  return earlier.get(baseKeyOf(food.listed)) ?? (isSameFood ? byWord : undefined);
}

/** A food that is mentioned twice was eaten once. An amount given either time is kept. */
export function withoutRepeats(phrases: readonly FoodPhrase[]): FoodPhrase[] {
  const earlier = new Map<string, Named>();
  const repeats = new Set<FoodPhrase>();
  phrases.forEach((phrase, at) => {
    const foods = only(phrase.tokens, 'food');
    const food = foods.at(-1);
    const first = food && phrase.joiner !== 'without' ? findEarlier(food, earlier) : undefined;
    if (food && first) {
      const isNext = first.phrase === phrases[at - 1];
      if (pointsBack(phrase, first.phrase) || (isNext && explains(phrase, food.listed, first))) {
        const said = [...phrase.tokens, ...phrase.later];
        first.phrase.later.push(
          ...said.filter((token) => is(token, 'number', 'unit', 'size', 'figure', 'trait')),
        );
        repeats.add(phrase);
        return;
      }
      if (bringsUp(first, phrase, food.listed)) repeats.add(first.phrase);
    }
    for (const named of foods)
      for (const key of keysOf(named)) earlier.set(key, { phrase, listed: named.listed });
  });
  return phrases.filter((phrase) => !repeats.has(phrase));
}
