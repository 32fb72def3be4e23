import { catalogueFood, type CatalogueFood } from '../catalogue';
import { hasPart } from '../dish-parts';
import { isKind, kindOf } from '../food-kinds';
import type { Trait } from '../traits';
import { traitsLentBy, variantWith } from '../variants';
import { isCjk } from './atoms';
import { givesWayTo, isPlain, isShapeOf } from './compounds';
import type { Lexicon, LongName } from './lexicon';
import { isServedWith } from './served-with';
import { atomsIn, is, only, type Token, type TokenOf } from './token';

type FoodToken = TokenOf<'food'>;

/** A food that follows another with no amount of its own, and may only describe it. */
export interface BarePart {
  token: FoodToken;
  role: 'addition' | 'ingredient' | 'without';
}

export interface Choice {
  listed: CatalogueFood;
  /** Describing foods that count as well: the butter of "buttered toast". */
  extras: { listed: CatalogueFood; token: Token; role: 'addition' | 'ingredient' }[];
  /** The parts that the chosen food's numbers cover. */
  covered: Set<BarePart>;
}

const FRYING: readonly Trait[] = ['fried', 'deepFried', 'breaded', 'sauteed', 'withFat'];
const STEWING: readonly Trait[] = ['cooked', 'boiled'];

function headOf(foods: FoodToken[], lexicon: Lexicon): FoodToken | undefined {
  const named = foods.filter((token) => !token.isIngredient);
  const [head = foods[0], next] = lexicon.language.headFirst ? named : named.toReversed();
  if (!head || !next) return head;
  // In "bean taco corn tortilla" the last words only describe the dish.
  const isDishFirst =
    isKind(next.listed, 'filled') && isKind(head.listed, 'bread') && next.listed.key !== 'sandwich';
  return isDishFirst || givesWayTo(head.listed, next.listed) || isShapeOf(head, next.listed) ? next : head;
}

function hasMeat({ tags }: CatalogueFood): boolean {
  return tags.some((tag) => tag === 'meat' || tag === 'fish' || tag === 'shellfish');
}

/** A variant of a base food, which a name with more of the phrase's words may narrow it to. */
function isSameFamily(food: CatalogueFood, base: CatalogueFood): boolean {
  return food.variantOf === base.key || food.key.startsWith(`${base.key}-`);
}

/** The catalogue name that uses most of the phrase's words, in whatever order they came. */
function longestName(
  head: FoodToken,
  own: Set<string>,
  fromParts: Set<string>,
  lexicon: Lexicon,
): LongName | undefined {
  const headWords = lexicon.contentWords(head.atoms);
  if (own.size + fromParts.size <= headWords.length) return undefined;
  const isFilled = isKind(head.listed, 'filled');
  // What goes on a yogurt or an ice cream is a food of its own, where a cake's is its flavour.
  const isTopped = head.listed.group === 'dairy' || /ice-cream|^salad$/.test(head.listed.key);
  const takesParts = isFilled || (isKind(head.listed, 'dish', 'treat') && !isTopped);
  let best: LongName | undefined;
  for (const name of lexicon.namesHeadedBy(lexicon.headWord(head.atoms))) {
    const lead = name.words.length - (best?.words.length ?? headWords.length);
    // A salami and cheese sandwich is more a salami sandwich than a cheese one.
    const winsTie =
      (isFilled && hasMeat(name.listed) && !hasMeat((best ?? head).listed)) ||
      (!best && isSameFamily(name.listed, head.listed) && !headWords.includes(name.words[0] ?? ''));
    if (lead < 0 || (lead === 0 && !winsTie)) continue;
    const isShown = (word: string): boolean =>
      !isKind(head.listed, 'treat') ||
      name.listed.names[lexicon.language.locale]?.[0]?.includes(word) === true;
    const isSaid = (word: string): boolean =>
      own.has(word) || ((takesParts || name.hasJoiner) && fromParts.has(word) && isShown(word));
    const keepsHead =
      ((isFilled || isSameFamily(name.listed, head.listed)) && name.words.every((word) => own.has(word))) ||
      headWords.every((word) => name.words.includes(word));
    if (keepsHead && name.words.every(isSaid)) best = name;
  }
  return best;
}

function traitsOfPart({ token: { listed }, role }: BarePart, dish: CatalogueFood): Trait[] {
  if (role === 'without')
    return isKind(listed, 'fat') ? ['noFat'] : listed.key === 'sugar' ? ['unsweetened'] : [];
  if (listed.key === 'cooking-spray') return ['noFat'];
  if (isKind(listed, 'fat')) return role === 'ingredient' ? ['withFat'] : [];
  if (
    isKind(dish, 'drink') &&
    dish.key.includes('tea') &&
    dish.per100g.carbG > 1 &&
    /sweetener|stevia/.test(listed.key)
  )
    return ['diet'];
  return hasPart(dish, listed) && listed.variantOf ? (listed.traits ?? []) : [];
}

function extraRole(describing: FoodToken, food: CatalogueFood): 'addition' | 'ingredient' | undefined {
  const { listed, isIngredient } = describing;
  if (isKind(food, 'bread')) {
    const isSpread =
      isKind(listed, 'fat', 'seasoning', 'cheese', 'protein') || /butter|avocado/.test(listed.key);
    return isSpread ? 'addition' : undefined;
  }
  // 豚バラ大根 and 豆腐サラダ name two foods of a like amount.
  const isPaired =
    isCjk(describing.atoms[0]?.script ?? 'other') &&
    isKind(listed, 'protein', 'vegetable') &&
    (food.key === 'salad' || (isKind(food, 'protein', 'vegetable') && listed.group !== food.group));
  if (isPaired) return 'addition';
  if (!isPlain(food) || isKind(food, 'fruit', 'cheese')) return undefined;
  if (isIngredient || isKind(listed, 'fat')) return 'ingredient';
  return isKind(listed, 'protein', 'vegetable', 'starch') && kindOf(listed) !== kindOf(food)
    ? 'ingredient'
    : undefined;
}

/** Frying adds oil to a plain food that has no fried variant. */
function fryingOil(tokens: readonly Token[], food: CatalogueFood): Choice['extras'] {
  const oil = catalogueFood('oil');
  const token = only(tokens, 'trait').find(({ trait }) => FRYING.includes(trait));
  const isCounted = food.traits?.some((trait) => FRYING.includes(trait));
  return oil && token && isPlain(food) && !isCounted ? [{ listed: oil, token, role: 'ingredient' }] : [];
}

/** Dried beans that were boiled are weighed boiled, where dry ones were weighed first. */
function traitsSaid(tokens: readonly Token[], food: CatalogueFood): Trait[] {
  const traits = only(tokens, 'trait').map((token) => token.trait);
  const isCookedPulse = food.group === 'legumes-nuts' && traits.some((trait) => STEWING.includes(trait));
  return isCookedPulse ? traits.filter((trait) => trait !== 'dried') : traits;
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
  const wordsOf = (some: readonly Token[]): string[] => lexicon.contentWords(atomsIn(some));
  const said = traitsSaid(tokens, head.listed);
  // A raw weight is the food's own, not that of a dish made of it.
  const isUncooked = said.includes('raw') || said.includes('dry');
  const present = isUncooked ? [] : parts.filter((part) => part.role !== 'without');
  const ownWords = new Set(
    wordsOf(tokens.filter((token) => is(token, 'food', 'trait', 'unknown', 'noise', 'aspect', 'likeness'))),
  );
  const name = longestName(head, ownWords, new Set(wordsOf(present.map((part) => part.token))), lexicon);
  const isInName = (token: Token): boolean =>
    name !== undefined && wordsOf([token]).some((word) => name.words.includes(word));
  const covered = new Set(present.filter((part) => isInName(part.token)));
  const describing = foods.filter((token) => token !== head && !isInName(token));

  const flavours = describing.filter(
    (token) => !isServedWith(tokens, token, head.listed) || isKind(token.listed, 'fat'),
  );
  const lent = flavours.flatMap(({ listed }): Trait[] =>
    isKind(listed, 'fat') ? ['withFat'] : traitsLentBy(listed),
  );
  const named = name?.listed ?? head.listed;
  let listed = variantWith(named, [...said, ...lent]);
  for (const part of parts.filter((each) => !covered.has(each))) {
    const traits = traitsOfPart(part, listed);
    const variant =
      traits.length > 0 ? variantWith(listed, [...said, ...lexicon.traitsIn(head.atoms), ...traits]) : listed;
    // A near miss would hide the part, which the resolver can count exactly.
    if (
      variant === listed ||
      (listed.traits?.includes('wholegrain') && !variant.traits?.includes('wholegrain')) ||
      !(isKind(part.token.listed, 'fat') || traits.every((trait) => variant.traits?.includes(trait)))
    )
      continue;
    listed = variant;
    covered.add(part);
  }
  const extras = describing.flatMap((token) => {
    const role =
      givesWayTo(token.listed, listed) || isShapeOf(token, listed) ? undefined : extraRole(token, listed);
    if (!role && isServedWith(tokens, token, listed))
      return [{ listed: token.listed, token, role: 'addition' as const }];
    return role ? [{ listed: token.listed, token, role }] : [];
  });
  const namesFat = [...describing, ...parts.map((part) => part.token)].some((token) =>
    isKind(token.listed, 'fat'),
  );
  return { listed, extras: [...extras, ...(namesFat ? [] : fryingOil(tokens, listed))], covered };
}
