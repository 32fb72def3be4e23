import { isMeasured } from '@tracker/core/foods/food-items';
import type { Unit } from '@tracker/core/records/vocabulary';

import type { Amount, StatedNumbers } from '../mention';
import { isCjk } from './atoms';
import { is, isName, only, type Token, type TokenOf } from './token';

// The size printed on one of these is the size of each.
const CONTAINERS: readonly Unit[] = ['can', 'bottle', 'carton', 'pot', 'bag', 'packet'];
const HOLDERS: readonly Unit[] = [...CONTAINERS, 'serving', 'plate', 'bowl', 'handful'];
// These say less than any other unit beside them: お茶碗一杯, "a one cup serving".
const VAGUE_UNITS: readonly Unit[] = ['serving', 'piece', 'whole'];
const SPOONS_AND_CUPS: readonly Unit[] = ['cup', 'tbsp', 'tsp'];
// Nobody counts this many of anything: "rice 150" is a weight.
const LEAST_BARE_GRAMS = 40;
// More pieces than this after a weight are what it was cut into.
const OUNCES_PER_POUND = 16;
const MOST_PACKS = 4;

/** A number and the unit that it counts; either may be missing. */
interface Quantity {
  value: number | undefined;
  unit: TokenOf<'unit'> | undefined;
  followsFood: boolean;
}

function quantitiesOf(tokens: readonly Token[]): Quantity[] {
  const quantities: Quantity[] = [];
  let followsFood = false;
  tokens.forEach((token, at) => {
    const last = quantities.at(-1);
    const before = tokens[at - 1];
    if (isName(token)) followsFood = true;
    else if (is(token, 'number')) {
      const isExtraHalf =
        token.value < 1 && is(before, 'unit') && last?.value !== undefined && !isMeasured(before.unit);
      if (last && (token.adds || isExtraHalf)) last.value = (last.value ?? 1) + token.value;
      else quantities.push({ value: token.value + (token.adds ? 1 : 0), unit: undefined, followsFood });
    } else if (is(token, 'unit')) {
      if (last && !last.unit) last.unit = token;
      else quantities.push({ value: undefined, unit: token, followsFood });
    }
  });
  return quantities;
}

function productOf(quantities: readonly Quantity[]): number {
  return quantities.reduce((product, { value = 1 }) => product * value, 1);
}

/** "Three 2 oz espressos" is 6 oz, where "2 eggs (100 g)" is 100 g. */
function measuredAmount(measure: Quantity, all: readonly Quantity[], isEach: boolean): Amount {
  const counts = all.filter(({ unit }) => !isMeasured(unit?.unit ?? null));
  const comesRightBefore = (count: Quantity): boolean =>
    !count.unit && all.indexOf(count) < all.indexOf(measure) && count.followsFood === measure.followsFood;
  const isPackSize = counts.some(({ unit }) => unit && CONTAINERS.includes(unit.unit));
  const isTotal =
    measure.followsFood && ['g', 'kg'].includes(measure.unit?.unit ?? '') && !counts[0]?.followsFood;
  // 우유 200ml 두 잔 is two glasses of that size.
  const comesRightAfter = (count: Quantity): boolean =>
    measure.followsFood &&
    all.indexOf(count) === all.indexOf(measure) + 1 &&
    isCjk(count.unit?.atoms[0]?.script ?? 'other') &&
    (count.value ?? 1) <= MOST_PACKS;
  const multiplying =
    isEach || (isPackSize && !isTotal)
      ? counts
      : counts.filter((count) => comesRightBefore(count) || comesRightAfter(count));
  const quantity = (measure.value ?? 1) * (measure.unit?.times ?? 1) * productOf(multiplying);
  return { quantity, unit: measure.unit?.unit ?? 'g' };
}

/** The amount that a phrase's numbers, sizes and units add up to. */
export function amountOf(tokens: readonly Token[]): Amount | null {
  const share = only(tokens, 'number').find((token) => token.isShare);
  const whole = wholeAmount(share ? tokens.filter((token) => token !== share) : tokens);
  return whole && share ? { ...whole, quantity: whole.quantity * share.value } : whole;
}

/** The five of "half a pack of five muffins" counts the food, whatever it came in. */
function packedCount(quantities: readonly Quantity[]): number | undefined {
  const [pack, content] = quantities;
  const isPack = pack?.unit !== undefined && HOLDERS.includes(pack.unit.unit);
  if (!isPack || quantities.length > 2 || !content?.value || content.followsFood) return undefined;
  return content.value > 1 && (content.unit?.unit ?? 'piece') === 'piece' ? productOf(quantities) : undefined;
}

function wholeAmount(tokens: readonly Token[]): Amount | null {
  const quantities = quantitiesOf(tokens);
  const isEach = tokens.some((token) => is(token, 'each')) && !tokens.some((token) => is(token, 'figure'));
  const measures = quantities.filter(({ unit }) => isMeasured(unit?.unit ?? null));
  const measure =
    measures.find(({ unit, value }) => unit?.unit === 'g' && value !== undefined) ?? measures[0];
  const [first, second] = measures;
  if (
    first?.unit?.unit === 'lb' &&
    second?.unit?.unit === 'oz' &&
    (first.value ?? 1) >= 1 &&
    (second.value ?? 0) < OUNCES_PER_POUND
  )
    return { quantity: (first.value ?? 1) * OUNCES_PER_POUND + (second.value ?? 0), unit: 'oz' };
  if (measure) return measuredAmount(measure, quantities, isEach);
  // 맥주 500 두 잔 leaves out the millilitres.
  const [bare, counted] = quantities;
  if (bare?.followsFood && !bare.unit && (bare.value ?? 0) >= LEAST_BARE_GRAMS && counted?.unit)
    return { quantity: productOf([bare, counted]), unit: 'g' };

  const units = quantities.flatMap(({ unit }) => unit ?? []);
  const named =
    units.find(
      ({ unit }) => SPOONS_AND_CUPS.includes(unit) && units.length > 1 && quantities[0]?.unit?.unit !== 'pot',
    ) ??
    units.find(({ unit }) => !VAGUE_UNITS.includes(unit)) ??
    units[0];
  const size = only(tokens, 'size')[0]?.size;
  const packed = packedCount(quantities);
  if (packed) return { quantity: packed, unit: size === 'mini' ? size : null };
  const [count, ...others] = quantities.filter(({ value }) => value !== undefined);
  if (!count && !named && !size)
    return tokens.some((token) => is(token, 'article')) ? { quantity: 1, unit: null } : null;
  // "Apple slices" says how it was cut, not how much.
  if (!count && !size && named?.atoms.at(-1)?.text.endsWith('s') && named.unit !== 'glass') return null;
  const quantity = productOf([
    ...(count ? [count] : []),
    ...others.filter(({ value = 1 }) => value < 1 || count?.value === 1),
  ]);
  if (!named)
    return { quantity, unit: size ?? (quantity >= LEAST_BARE_GRAMS && count?.followsFood ? 'g' : null) };
  return { quantity: quantity * named.times, unit: named.unit, ...(size && { size }) };
}

export function statedOf(tokens: readonly Token[]): StatedNumbers | null {
  const figures = only(tokens, 'figure').map((token) => token.stated);
  if (!figures.some((figure) => figure.per === undefined)) return null;
  const isEach = tokens.some((token) => is(token, 'each', 'per') && token.atoms[0]?.script !== 'mark');
  // "Two 100 calorie bars" gives the figure for one.
  const describesOne = tokens.some((token, at) => is(token, 'figure') && is(tokens[at - 1], 'number'));
  return Object.assign({ per: isEach || describesOne ? 'each' : 'all' }, ...figures) as StatedNumbers;
}
