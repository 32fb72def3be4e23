import { isMeasured } from '@tracker/core/foods/food-items';

import type { Language } from './language';
import type { Phrase } from './phrases';
import { is, isName, only, type Token } from './token';
import { namesUnknownFood } from './unknown-foods';

/** A phrase that names a food, known or not, with what later phrases added to it. */
export interface FoodPhrase extends Phrase {
  /** Amounts, figures and traits that stood apart from it: "strawberries, 1 cup". */
  later: Token[];
  /** A figure that stood apart may be for a whole list: "chicken and rice, 600 kcal". */
  hasLooseFigure: boolean;
}

function has(tokens: readonly Token[], ...roles: Token['role'][]): boolean {
  return tokens.some((token) => roles.includes(token.role));
}

function hasMeasure(tokens: readonly Token[]): boolean {
  return only(tokens, 'unit').some((token) => isMeasured(token.unit));
}

/** The amount in a phrase with no food, unless it counts something else: "one episode", "at 8". */
function looseAmount({ tokens, joiner }: Phrase, language: Language): Token[] {
  const parts = only(tokens, 'number', 'article', 'unit', 'size', 'each');
  if (!has(parts, 'number') && !(has(parts, 'unit') && has(parts, 'article', 'size'))) {
    return has(parts, 'size', 'each') && !has(tokens, 'unknown', 'noise') ? parts : [];
  }
  if (has(parts, 'unit')) return parts;
  const countsAWord = has(tokens.slice(tokens.findLastIndex((token) => is(token, 'number'))), 'unknown');
  const isNumbered = has(tokens, 'unknown') && !language.amountsFollow;
  return countsAWord || isNumbered || (joiner === 'stop' && !language.amountsFollow) ? [] : parts;
}

/** "... but only drank half of it". */
function shareEaten({ tokens, joiner }: Phrase): Token | undefined {
  const [fraction, ...others] = only(tokens, 'number');
  const isEaten = (joiner === 'eat' || joiner === 'have') && !has(tokens, 'unit', 'unknown');
  return isEaten && fraction && fraction.value < 1 && others.length === 0
    ? { ...fraction, isShare: true }
    : undefined;
}

function addLooseWords(phrase: Phrase, food: FoodPhrase, isNext: boolean, language: Language): void {
  const known = [...food.tokens, ...food.later];
  const amount = looseAmount(phrase, language);
  const isNear = isNext || phrase.sentence === food.sentence;
  // ビール500mlを2本 counts what was just measured.
  const countsPacks = language.amountsFollow && isNext && hasMeasure(known) && phrase.joiner === 'stop';
  const isBetter =
    (countsPacks && has(amount, 'unit') && !hasMeasure(amount)) ||
    !has(known, 'number', 'unit') ||
    (hasMeasure(amount) && !hasMeasure(known) && isNear) ||
    (isNext &&
      (!has(amount, 'unit') || !has(known, 'unit')) &&
      !has(amount, 'number') !== !has(known, 'number'));
  const figures = only(phrase.tokens, 'figure');
  if (figures.length > 0) food.later.push(...figures, ...only(phrase.tokens, 'each', 'per'));
  const share = has(known, 'number', 'unit') && shareEaten(phrase);
  if (share) food.later.push(share);
  else if (isBetter && (isNear || has(amount, 'unit'))) food.later.push(...amount);
  if (isNear && !has(phrase.tokens, 'unknown', 'noise')) food.later.push(...only(phrase.tokens, 'trait'));
  else if (isNext && phrase.joiner !== 'stop' && !has(phrase.tokens, 'noise'))
    food.later.push(...only(phrase.tokens, 'trait'));
  food.hasLooseFigure ||= figures.length > 0;
  if (isNext && phrase.closers[0] === 'omitted' && !has(phrase.tokens, 'unknown'))
    food.closers = phrase.closers;
}

/** Words that come with a figure name a food, unless they only report it for the food before. */
function isNamedByFigure(phrase: Phrase, next: Phrase | undefined, last: FoodPhrase | undefined): boolean {
  const unknown = only(phrase.tokens, 'unknown');
  const isFigureNext = next && has(next.tokens, 'figure') && !has(next.tokens, 'unknown', 'food', 'own');
  if (
    unknown.length === 0 ||
    !(has(phrase.tokens, 'figure') || (isFigureNext && next.sentence === phrase.sentence))
  )
    return false;
  if (!last || has([...last.tokens, ...last.later], 'figure'))
    return unknown.some((token) => token.atoms[0]?.script !== 'hiragana' || token.rarity !== 'common');
  return (
    phrase.joiner === 'and' ||
    (phrase.joiner !== 'stop' && unknown.some((token) => token.rarity === 'strange'))
  );
}

/**
 * Keeps the phrases that name a food and hands them the loose amounts around them. A message with an
 * amount or a figure and no food gives one phrase without a name.
 */
export function gatherPhrases(phrases: readonly Phrase[], language: Language, text: string): FoodPhrase[] {
  const foods: FoodPhrase[] = [];
  let leading: Token[] = [];
  let followsFood = false;
  phrases.forEach((phrase, at) => {
    const [last, next] = [foods.at(-1), phrases[at + 1]];
    const around = {
      followsFood,
      precedesFood: next?.tokens.some(isName) ?? false,
      isWholeMessage: phrases.length === 1,
    };
    const isFood =
      phrase.tokens.some(isName) ||
      isNamedByFigure(phrase, next, last) ||
      namesUnknownFood(phrase, around, language, text);
    if (isFood) {
      const isCounted = has(phrase.tokens, 'number', 'unit');
      const early = leading.filter((token) => is(token, 'figure') || (!isCounted && has(leading, 'unit')));
      foods.push({ ...phrase, later: early, hasLooseFigure: false });
      leading = [];
    } else if (last) addLooseWords(phrase, last, followsFood, language);
    else {
      const amount = looseAmount(phrases.length === 1 ? { ...phrase, joiner: 'end' } : phrase, language);
      const kept = has(amount, 'number', 'unit', 'size') ? only(leading, 'figure') : leading;
      leading = [...kept, ...amount, ...only(phrase.tokens, 'figure')];
    }
    followsFood = isFood || (followsFood && !has(phrase.tokens, 'unknown'));
  });
  if (foods.length > 0 || !has(leading, 'number', 'unit', 'figure', 'size')) return foods;
  return [{ tokens: leading, later: [], joiner: 'end', closers: [], sentence: 0, hasLooseFigure: false }];
}
