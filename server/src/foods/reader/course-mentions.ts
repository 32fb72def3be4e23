import { isMeasured } from '@tracker/core/foods/food-items';

import { baseKeyOf, localName, portionOf, type CatalogueFood } from '../catalogue';
import { isAlreadyIn } from '../dish-parts';
import { isKind } from '../food-kinds';
import type { Amount, FoodMention } from '../mention';
import { amountOf, statedOf } from './amounts';
import { chooseFood, type BarePart, type Choice } from './choose-food';
import { headFood, isBare, type Course, type CoursePart } from './courses';
import type { FoodPhrase } from './gather-phrases';
import type { Language } from './language';
import { writtenOf, type Lexicon } from './lexicon';
import { is, only, textOf, type Token } from './token';
import { nameIn, strangeHead } from './unknown-foods';
import { weighedFood } from './weighed-foods';

/** The message, and the lexicon that it was read with. */
export interface Source {
  text: string;
  lexicon: Lexicon;
}

// A beaten egg with its share of fat or milk.
const COOKED_EGG_GRAMS = 55;
const EGG_WHITE_GRAMS = 33;

function wordsOf({ tokens, later }: FoodPhrase): Token[] {
  return [...tokens, ...later];
}

function isOmelette(food: CatalogueFood | undefined): boolean {
  return food?.group === 'eggs' && isKind(food, 'filled');
}

/** Some words give an amount only for some foods: "a whole pizza", "a yogurt cup", "a thick slice". */
function amountFor(tokens: readonly Token[], listed: CatalogueFood | undefined): Amount | null {
  const amount = amountOf(tokens);
  const unmet = only(tokens, 'trait')
    .map(({ trait }) => trait)
    .filter((trait) => !listed?.traits?.includes(trait));
  if (!amount?.unit && unmet.includes('whole') && listed?.units.whole !== undefined) {
    return { quantity: amount?.quantity ?? 1, unit: 'whole' };
  }
  if (!amount) return null;
  const countsEggs =
    amount.unit === null &&
    tokens.some((token, at) => is(tokens[at - 1], 'number') && token.atoms[0]?.text === 'egg');
  const eggGrams = listed?.key.endsWith('white') ? EGG_WHITE_GRAMS : COOKED_EGG_GRAMS;
  if (countsEggs && isOmelette(listed)) return { quantity: amount.quantity * eggGrams, unit: 'g' };
  const isContainer = tokens.some(
    (token, at) => is(token, 'unit') && token.unit === 'cup' && is(tokens[at - 1], 'food'),
  );
  if (isContainer && listed?.units.pot !== undefined) return { ...amount, unit: 'pot' };
  const size = unmet.includes('thick') ? 'large' : unmet.includes('thin') ? 'small' : undefined;
  if (!size || isKind(listed, 'filled')) return amount;
  return amount.unit === 'slice' || amount.unit === null
    ? { ...amount, unit: amount.unit ?? 'piece', size }
    : amount;
}

/** 一合 is a bowl and a bit of rice, but 180 ml of sake. */
function drinkAmount(
  tokens: readonly Token[],
  listed: CatalogueFood | undefined,
  { drinkMeasures }: Language,
): Amount | undefined {
  if (!drinkMeasures || !isKind(listed, 'drink')) return undefined;
  const measured = tokens.map((token): Token => {
    const times = is(token, 'unit') ? drinkMeasures[writtenOf(token.atoms)] : undefined;
    return times === undefined ? token : { role: 'unit', unit: 'ml', times, atoms: token.atoms };
  });
  return amountFor(measured, listed) ?? undefined;
}

/** "Tacos" are more than one, where a portion of the food is a single piece. */
function pluralAmount(
  tokens: readonly Token[],
  listed: CatalogueFood | undefined,
  { locale }: Language,
): Amount | null {
  if (!listed || isKind(listed, 'vegetable', 'fruit') || tokens.some((token) => is(token, 'figure')))
    return null;
  const isPlural = only(tokens, 'food').some(
    ({ atoms }) => writtenOf(atoms) === `${localName(listed, locale)?.replaceAll(' ', '')}s`,
  );
  return isPlural && portionOf(listed, locale) <= (listed.units.piece ?? 0)
    ? { quantity: 2, unit: null }
    : null;
}

function mentionsOf(
  phrase: FoodPhrase,
  role: FoodMention['role'],
  choice: Choice | undefined,
  source: Source,
): FoodMention[] {
  const { text, lexicon } = source;
  const tokens = wordsOf(phrase);
  const own = only(tokens, 'own').at(lexicon.language.headFirst ? 0 : -1);
  const stated = statedOf(tokens);
  const implied = role === 'main' ? pluralAmount(tokens, choice?.listed, lexicon.language) : null;
  const rest = {
    said: nameIn(phrase.tokens, text),
    amount:
      drinkAmount(tokens, choice?.listed, lexicon.language) ?? amountFor(tokens, choice?.listed) ?? implied,
    stated,
    role,
  };
  if (own) return [{ ...rest, food: { kind: 'own', foodId: own.foodId } }];
  if (!choice) return [{ ...rest, food: { kind: 'unplaced' } }];
  const { key } = weighedFood(choice.listed, rest.amount, tokens);
  const main: FoodMention = { ...rest, food: { kind: 'catalogue', key } };
  if (stated || role === 'without') return [main];
  const bare = { amount: null, stated: null };
  const extras = choice.extras.map(({ listed, token, role: extraRole }): FoodMention => {
    return {
      ...bare,
      food: { kind: 'catalogue', key: listed.key },
      said: textOf([token], text),
      role: extraRole,
    };
  });
  const strange = strangeHead(phrase.tokens, lexicon.language, text);
  const unplaced: FoodMention[] = strange
    ? [{ ...bare, food: { kind: 'unplaced' }, said: textOf([strange], text), role: 'addition' }]
    : [];
  return [main, ...extras, ...unplaced];
}

/** "On rye" says what a sandwich is made of, "with olives" what is on a pizza, "in syrup" how fruit was canned. */
function onlyDescribes({ phrase, role }: CoursePart, dish: CatalogueFood, source: Source): boolean {
  const food = headFood(phrase, source.lexicon.language);
  if (role === 'without' || !food) return false;
  if (dish.group === 'sandwiches' && food.key.endsWith('patty')) return true;
  if (
    isKind(dish, 'filled') &&
    dish.group !== 'soups' &&
    !isOmelette(dish) &&
    isKind(food, 'bread', 'starch')
  ) {
    const isCounted = wordsOf(phrase).some((token) => is(token, 'number'));
    if (!isCounted && (phrase.joiner === 'on' || role === 'ingredient' || /^(tortilla|bun)/.test(food.key)))
      return true;
  }
  if (!isBare(phrase)) return false;
  const standsAlone =
    phrase.joiner === 'and' && phrase.tokens.some((token) => is(token, 'article', 'determiner'));
  return (
    food.key === 'water' ||
    (role === 'ingredient' && isKind(dish, 'fruit')) ||
    (!standsAlone && isAlreadyIn(dish, food))
  );
}

/** A dish whose parts all have amounts is those parts: "a sandwich of 60 g bread and 30 g ham". */
function isSpelledOut(
  dish: CatalogueFood,
  amount: Amount | null,
  parts: readonly CoursePart[],
  source: Source,
): boolean {
  const counted = parts.filter(({ phrase, role }) => role !== 'without' && !isBare(phrase));
  const isWeighed = isMeasured(amount?.unit ?? null) || amount?.unit === 'cup';
  if (isWeighed || counted.length < 2 || !(isKind(dish, 'filled', 'dish') || dish.key.startsWith('smoothie')))
    return false;
  const hasBread = counted.some(({ phrase }) => isKind(headFood(phrase, source.lexicon.language), 'bread'));
  return parts[0]?.role === 'ingredient' || (dish.group === 'sandwiches' && hasBread);
}

/** The eggs of "an omelette of three eggs", which give the omelette its size. */
function eggsIn(dish: CatalogueFood, parts: readonly CoursePart[], source: Source): CoursePart | undefined {
  return parts.find(({ phrase }) => {
    const food = headFood(phrase, source.lexicon.language);
    return isOmelette(dish) && food && baseKeyOf(food) === 'egg' && !isBare(phrase);
  });
}

function partMentions(
  { phrase, role }: CoursePart,
  host: FoodMention | undefined,
  source: Source,
): FoodMention[] {
  const tokens = wordsOf(phrase);
  const mentions = mentionsOf(phrase, role, chooseFood(tokens, [], source.lexicon), source);
  const [first] = mentions;
  const isOnEach =
    tokens.some((token) => is(token, 'each')) && !isMeasured(host?.amount?.unit ?? null) && !first?.stated;
  if (first?.amount && isOnEach) first.amount.quantity *= host?.amount?.quantity ?? 1;
  return mentions;
}

export function courseMentions({ main, parts }: Course, source: Source): FoodMention[] {
  if (!main) return parts.flatMap((part) => partMentions(part, undefined, source));
  const bareParts = new Map<CoursePart, BarePart>();
  for (const part of parts) {
    const token = only(part.phrase.tokens, 'food').at(source.lexicon.language.headFirst ? 0 : -1);
    if (token && isBare(part.phrase)) bareParts.set(part, { token, role: part.role });
  }
  const choice = chooseFood(wordsOf(main), [...bareParts.values()], source.lexicon);
  const mentions = mentionsOf(main, 'main', choice, source);
  const [host] = mentions;
  if (!choice || host?.food.kind !== 'catalogue')
    return [...mentions, ...parts.flatMap((part) => partMentions(part, host, source))];

  const eggs = eggsIn(choice.listed, parts, source);
  const eggCount = eggs && amountOf(wordsOf(eggs.phrase));
  if (eggCount && !isMeasured(host.amount?.unit ?? null)) {
    host.amount = isMeasured(eggCount.unit)
      ? eggCount
      : { quantity: eggCount.quantity * COOKED_EGG_GRAMS, unit: 'g' };
  }
  const counted = parts.filter((part) => {
    const bare = bareParts.get(part);
    // The user's figure for a dish covers what is on it.
    const isCovered =
      bare !== undefined && (choice.covered.has(bare) || (host.stated !== null && part.role !== 'addition'));
    return part !== eggs && !isCovered && !onlyDescribes(part, choice.listed, source);
  });
  const others = counted.flatMap((part) => partMentions(part, host, source));
  if (host.stated || eggs || !isSpelledOut(choice.listed, host.amount, parts, source))
    return [...mentions, ...others];
  return others.map((mention) => (mention.role === 'without' ? mention : { ...mention, role: 'main' }));
}
