import { MACROS } from '@tracker/core/diary/nutrition';
import { KJ_PER_KCAL } from '@tracker/core/text/numbers';

import { atomsIn, tokenOf, is, isJoiner, isName, type Meaning, type Token, type TokenOf } from './token';

type NumberToken = TokenOf<'number'>;

/** A meaning, and how many tokens it takes the place of. */
type Fold = [Meaning, number] | undefined;

const MEDIUM_INCHES = 10;
const LARGE_INCHES = 14;

function isSpelled(token: NumberToken): boolean {
  return token.atoms[0]?.script !== 'digits';
}

/** Number words that add and multiply up to one number: "two hundred and fifty", 一百五十, "half a dozen". */
function foldSpelled(tokens: readonly Token[], at: number): Fold {
  const first = tokens[at];
  if (!is(first, 'number')) return undefined;
  let total = first.value;
  let group = first.value;
  let end = at + 1;
  for (;;) {
    const between = tokens[end];
    const gap = is(between, 'article') || (is(between, 'and') && group >= 20) ? 1 : 0;
    const next = tokens[end + gap];
    if (!is(next, 'number') || !isSpelled(next)) break;
    if ((next.multiplies && next.value > group) || (next.value < 1 && gap === 0)) {
      total += group * (next.value - 1);
      group *= next.value;
    } else if (isSpelled(first) && group >= 10 && next.value < group && next.value >= 1) {
      total += next.value;
      group = next.value;
    } else if (isSpelled(first) && next.value === group + 1 && gap === 0) total += 0.5;
    else break;
    end += gap + 1;
  }
  return end > at + 1 ? [{ role: 'number', value: total }, end - at] : undefined;
}

/** "Two and a half", "a cup and a half", "una manzana y media". The half joins the amount before it. */
function foldAndAHalf(tokens: readonly Token[], at: number): Fold {
  const length = is(tokens[at + 1], 'article') ? 3 : 2;
  const [before, fraction, after] = [tokens[at - 1], tokens[at + length - 1], tokens[at + length]];
  if (!is(tokens[at], 'and') || !is(fraction, 'number') || fraction.value >= 1) return undefined;
  const endsPhrase = after === undefined || isJoiner(after);
  const belongsBefore =
    is(before, 'number', 'article') ||
    (is(before, 'unit') && (endsPhrase || length === 3 || is(after, 'link'))) ||
    (isName(before) && endsPhrase && (length === 2 || fraction.atoms[0]?.text === 'half'));
  return belongsBefore ? [{ role: 'number', value: fraction.value, adds: true }, length] : undefined;
}

function foldRange(tokens: readonly Token[], at: number): Fold {
  const [low, between, high] = [tokens[at], tokens[at + 1], tokens[at + 2]];
  if (!is(low, 'number', 'article') || !is(high, 'number')) return undefined;
  const from = is(low, 'number') ? low.value : 1;
  if (!is(between, 'or') && between?.atoms[0]?.text !== '-') return undefined;
  return high.value > from && high.value <= from * 3
    ? [{ role: 'number', value: (from + high.value) / 2 }, 3]
    : undefined;
}

/** The 12 of "a 12 inch pizza" is a size, not a count. */
function foldLength(tokens: readonly Token[], at: number): Fold {
  const number = tokens[at];
  if (!is(number, 'number') || !is(tokens[at + 1], 'inch')) return undefined;
  if (number.value < MEDIUM_INCHES) return [{ role: 'noise' }, 2];
  return [{ role: 'size', size: number.value < LARGE_INCHES ? 'medium' : 'large' }, 2];
}

/** The "one" of 1個90kcal or 한 개에 60kcal says what the figure is for, unless it counts a food. */
function foldPerOne(tokens: readonly Token[], at: number): Fold {
  const [before, one, unit] = [tokens[at - 1], tokens[at], tokens[at + 1]];
  if (!is(one, 'number') || one.value !== 1 || !is(unit, 'unit') || !isCjkWord(unit)) return undefined;
  const opensPhrase = before === undefined || isJoiner(before) || is(before, 'unit');
  const length = isJoiner(tokens[at + 2]) ? 3 : 2;
  return opensPhrase && is(tokens[at + length], 'figure') ? [{ role: 'each' }, length] : undefined;
}

function isHundredGrams(tokens: readonly Token[], at: number): boolean {
  const [number, unit] = [tokens[at], tokens[at + 1]];
  return is(number, 'number') && number.value === 100 && is(unit, 'unit') && ['g', 'ml'].includes(unit.unit);
}

/** "Per 100 g", 100gあたり, "per slice", "each". */
function foldBasis(tokens: readonly Token[], at: number): Fold {
  const [first, second] = [tokens[at], tokens[at + 1]];
  const followsFigure = is(tokens[at - 1], 'kcal', 'kj');
  if (!followsFigure && !is(first, 'per', 'each', 'number')) return undefined;
  const opens = is(first, 'per', 'each') || (followsFigure && is(first, 'stop', 'determiner'));
  const closes =
    isHundredGrams(tokens, at) && is(tokens[at + 2], 'per') && tokens[at + 2]?.atoms[0]?.script !== 'mark';
  if ((opens && isHundredGrams(tokens, at + 1)) || closes)
    return [{ role: 'figure', stated: { per: '100g' } }, 3];
  const isLast = (index: number): boolean => tokens[index + 1] === undefined || isJoiner(tokens[index + 1]);
  if (followsFigure && is(first, 'unit') && first.unit === 'piece' && isLast(at))
    return [{ role: 'each' }, 1];
  const isPerOne =
    followsFigure &&
    is(first, 'per', 'determiner', 'article') &&
    is(second, 'unit', 'food') &&
    isLast(at + 1);
  return isPerOne ? [{ role: 'each' }, 2] : undefined;
}

/** "430 kcal", "24 g of protein", たんぱく質42g. */
function foldFigure(tokens: readonly Token[], at: number): Fold {
  const gramsAt = (index: number): number => {
    const unit = tokens[index];
    return is(unit, 'unit') && unit.unit === 'g' ? 1 : 0;
  };
  const [first, second] = [tokens[at], tokens[at + 1]];
  if (is(first, 'number')) {
    if (is(second, 'kcal')) return [{ role: 'figure', stated: { kcal: first.value } }, 2];
    if (is(second, 'kj')) return [{ role: 'figure', stated: { kcal: first.value / KJ_PER_KCAL } }, 2];
    const grams = gramsAt(at + 1);
    const length = 2 + grams + (is(tokens[at + 1 + grams], 'link') ? 1 : 0);
    const macro = tokens[at + length - 1];
    // "150 g protein 30 g" gives a weight and then a figure.
    const isNamedFirst = isCjkWord(macro) && is(tokens[at + length], 'number');
    return is(macro, ...MACROS) && !isNamedFirst
      ? [{ role: 'figure', stated: { [macro.role]: first.value } }, length]
      : undefined;
  }
  const gap = second?.atoms[0]?.text === ':' ? 1 : 0;
  const number = tokens[at + 1 + gap];
  if (!is(first, ...MACROS, 'kcal') || !is(number, 'number') || is(tokens[at + 2 + gap], 'kcal', 'kj'))
    return undefined;
  return [{ role: 'figure', stated: { [first.role]: number.value } }, 2 + gap + gramsAt(at + 2 + gap)];
}

function isCjkWord(token: Token | undefined): boolean {
  return token !== undefined && token.atoms[0]?.script !== 'latin';
}

function foldAll(tokens: readonly Token[], foldAt: (tokens: readonly Token[], at: number) => Fold): Token[] {
  const folded: Token[] = [];
  for (let at = 0, token = tokens[0]; token; token = tokens[at]) {
    const fold = foldAt(tokens, at);
    const length = fold?.[1] ?? 1;
    folded.push(fold ? tokenOf(fold[0], atomsIn(tokens.slice(at, at + length))) : token);
    at += length;
  }
  return folded;
}

/** Makes one token of each number and of each stated figure, however many words it took. */
export function foldNumbers(tokens: Token[]): Token[] {
  if (!tokens.some((token) => token.role === 'number')) return tokens;
  return [foldSpelled, foldAndAHalf, foldRange, foldLength, foldBasis, foldFigure, foldPerOne].reduce(
    foldAll,
    tokens,
  );
}
