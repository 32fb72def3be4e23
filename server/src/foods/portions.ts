import { isMeasured, type ItemAmount } from '@tracker/core/foods/food-items';
import type { HouseholdUnit, Locale, MeasuredUnit, Unit } from '@tracker/core/records/vocabulary';

import { baseKeyOf, catalogueFood, portionOf, type CatalogueFood } from './catalogue';
import { isKind } from './food-kinds';
import type { Amount, Size } from './mention';

/** What is known of a food's weights. */
export interface Weights {
  listed: CatalogueFood | undefined;
  /** The user's own portion. */
  ownPortion: number | null;
  locale: Locale;
}

const GRAMS: Partial<Record<Unit, number>> = { g: 1, kg: 1000, oz: 28.35, lb: 453.6 };
const MILLILITRES: Partial<Record<Unit, number>> = {
  ...{ ml: 1, l: 1000, floz: 29.57, cup: 236.6, tbsp: 14.79, tsp: 4.93 },
  ...{ pint: 473, shot: 44, splash: 15 },
};
const DRINK_MILLILITRES: Partial<Record<Unit, number>> = {
  glass: 240,
  mug: 300,
  can: 355,
  bottle: 500,
  bowl: 300,
};
const SMALL_AMOUNT_GRAMS: Partial<Record<Unit, number>> = {
  handful: 30,
  bite: 15,
  pat: 7,
  clove: 3,
  leaf: 8,
};
const SIZE_FACTORS: Record<Size, number> = { mini: 0.45, small: 0.72, medium: 1, large: 1.35 };
// A pizza's listed sizes are one slice of a pizza of that size, but for the personal one.
const PIZZA_SLICES: Record<Size, number> = { mini: 1, small: 6, medium: 8, large: 8 };
const LEAST_SLICED_GRAMS = 40;
const SLICES_IN_PIECE = 8;
const PIECES: HouseholdUnit[] = ['piece', 'medium', 'bar', 'stick', 'skewer', 'fillet'];

/** What stands in for a unit that a food does not list. Failing these, it is one portion. */
const STAND_INS: Partial<Record<HouseholdUnit, HouseholdUnit[]>> = {
  piece: ['slice', 'square', 'wedge', ...PIECES, 'pot', 'can', 'carton', 'bottle'],
  slice: ['leaf', 'wedge', 'piece', 'square'],
  wedge: ['slice', 'piece'],
  square: ['piece'],
  stick: ['piece'],
  skewer: ['stick'],
  fillet: ['piece'],
  leaf: ['piece', 'slice'],
  bar: ['piece'],
  whole: ['piece', 'medium'],
  bowl: ['plate'],
  plate: ['bowl'],
  bag: ['packet'],
  packet: ['bag', 'pot', 'carton'],
  pot: ['carton', 'packet'],
  carton: ['pot', 'packet', 'bag'],
};

// A user's portion up to this many pieces is their size of one piece; above it, it is several.
const MAX_PIECE_RATIO = 1.75;

function isSize(unit: Unit | null): unit is Size {
  return unit !== null && unit in SIZE_FACTORS;
}

function isPizza(food: CatalogueFood): boolean {
  return food.key.startsWith('pizza') && food.units.slice !== undefined;
}

function baseOf(food: CatalogueFood): CatalogueFood {
  return catalogueFood(baseKeyOf(food)) ?? food;
}

export function listedGrams(food: CatalogueFood, unit: HouseholdUnit, locale: Locale): number | undefined {
  const local = `${unit}@${locale}` as const;
  const { units } = food;
  // A variant of the same weight has its base's units. A dry or dried one does not.
  const base = baseOf(food).portion === food.portion ? baseOf(food).units : units;
  const isAsBase = units[unit] === undefined || units[unit] === base[unit];
  return units[local] ?? (isAsBase ? (base[local] ?? base[unit]) : units[unit]);
}

function densityOf(food: CatalogueFood | undefined): number {
  if (!food || isKind(food, 'drink')) return food?.density ?? 1;
  return food.density ?? baseOf(food).density ?? (food.per100g.kcal > 330 ? 0.5 : 0.7);
}

function gramsOfMeasure(unit: MeasuredUnit, food: CatalogueFood | undefined): number {
  // "12 oz of juice" is a volume.
  const meant = unit === 'oz' && isKind(food, 'drink') ? 'floz' : unit;
  return GRAMS[meant] ?? (MILLILITRES[meant] ?? 1) * densityOf(food);
}

function gramsOfHouseholdUnit(unit: HouseholdUnit, food: CatalogueFood, locale: Locale): number | undefined {
  const listed = listedGrams(food, unit, locale);
  if (listed !== undefined) return listed;
  if (isSize(unit)) {
    const medium =
      food.units.medium ?? Math.max(food.units.piece ?? 0, gramsOfOne(food, locale) ?? food.portion);
    return medium * SIZE_FACTORS[unit];
  }
  const millilitres = MILLILITRES[unit] ?? (isKind(food, 'drink') ? DRINK_MILLILITRES[unit] : undefined);
  if (millilitres !== undefined) return millilitres * densityOf(food);
  const piece = food.units.piece ?? Infinity;
  if (unit === 'bite') return Math.min(piece, SMALL_AMOUNT_GRAMS.bite ?? piece);
  const isCutFromOne =
    (unit === 'slice' || unit === 'wedge') &&
    isKind(food, 'fruit', 'vegetable') &&
    (food.units.slice ?? food.units.leaf) === undefined;
  if (isCutFromOne && food.units.piece !== undefined && piece > LEAST_SLICED_GRAMS)
    return piece / SLICES_IN_PIECE;
  const standIns = (STAND_INS[unit] ?? []).map((other) => listedGrams(food, other, locale));
  const dishful =
    unit === 'bowl' || unit === 'plate' ? Math.max(food.portion, food.units.cup ?? 0) : undefined;
  return standIns.find((grams) => grams !== undefined) ?? dishful ?? SMALL_AMOUNT_GRAMS[unit];
}

/** What a bare count counts. */
function gramsOfOne(food: CatalogueFood, locale: Locale): number | undefined {
  if (isKind(food, 'drink')) return undefined;
  return food.units.piece === undefined &&
    food.units.medium !== undefined &&
    !isKind(food, 'fruit', 'vegetable')
    ? undefined
    : PIECES.map((unit) => listedGrams(food, unit, locale)).find((grams) => grams !== undefined);
}

/** A food's sizes are those of its natural unit, such as a drink's cup or a snack's bag. */
function gramsOfSizedUnit(unit: HouseholdUnit, size: Size, food: CatalogueFood, plain: number): number {
  const { small, medium, large } = food.units;
  const isServedIn =
    unit === 'glass'
      ? food.group === 'coffee-tea'
      : ['cup', 'mug'].includes(unit) && (isKind(food, 'drink') || /^(ice-cream|frozen-)/.test(food.key));
  const isBag = unit === 'bag' || unit === 'packet';
  const isInRange = plain >= (small ?? medium ?? Infinity) && plain <= (large ?? medium ?? 0);
  const isNatural =
    isServedIn ||
    isBag ||
    isPizza(food) ||
    unit === 'serving' ||
    (isInRange && !(unit in MILLILITRES) && unit !== 'glass');
  // A listed box or pot is already the small, single-serving one.
  if ((unit === 'carton' || unit === 'pot') && (size === 'mini' || size === 'small')) return plain;
  return (isNatural ? food.units[size] : undefined) ?? plain * SIZE_FACTORS[size];
}

function gramsOfUnit(
  { unit, size, quantity }: Amount,
  { listed, ownPortion, locale }: Weights,
): number | null {
  if (isMeasured(unit)) return gramsOfMeasure(unit, listed);
  if (!listed) {
    const factor = SIZE_FACTORS[size ?? (isSize(unit) ? unit : 'medium')];
    const grams = (unit && (MILLILITRES[unit] ?? SMALL_AMOUNT_GRAMS[unit])) ?? ownPortion;
    return ownPortion === null || grams === null ? null : grams * factor;
  }
  const typical = portionOf(listed, locale);
  const portion = ownPortion ?? typical;
  if (unit === null) {
    // Half a pizza is half of the whole, where two pancakes are two pieces.
    const whole = quantity < 1 || isPizza(listed) ? listedGrams(listed, 'whole', locale) : undefined;
    const one = whole ?? gramsOfOne(listed, locale);
    return one === undefined || (one === typical && portion < one * MAX_PIECE_RATIO) ? portion : one;
  }
  // A melon's piece is a chunk, but half of one is half of the melon.
  const isShareOfFruit = unit === 'piece' && quantity < 1 && isKind(listed, 'fruit');
  if (isShareOfFruit && listed.units.whole) return listed.units.whole;
  const slice = isSize(unit) && isPizza(listed) ? listed.units[unit] : undefined;
  if (slice && isSize(unit)) return slice * PIZZA_SLICES[unit];
  const plain = (unit === 'serving' ? undefined : gramsOfHouseholdUnit(unit, listed, locale)) ?? portion;
  return size ? gramsOfSizedUnit(unit, size, listed, plain) : plain;
}

/** The shots of a "double shot latte" say how strong it is, not how much of it there is. */
function isStrength({ unit }: Amount, { listed, locale }: Weights): boolean {
  return (
    unit === 'shot' && listed?.group === 'coffee-tea' && listedGrams(listed, 'shot', locale) === undefined
  );
}

/** The amount as an item shows it, with its weight where one can be told. */
export function weigh(amount: Amount | null, weights: Weights): ItemAmount {
  const given = amount && !isStrength(amount, weights) ? amount : { quantity: 1, unit: 'serving' as const };
  const each = gramsOfUnit(given, weights);
  const isCounted = weights.listed !== undefined && gramsOfOne(weights.listed, weights.locale) !== undefined;
  const unit = given.unit === 'oz' && isKind(weights.listed, 'drink') ? 'floz' : given.unit;
  const isWhole = weights.listed && each === listedGrams(weights.listed, 'whole', weights.locale);
  return {
    quantity: given.quantity,
    unit: unit ?? (isWhole ? 'whole' : isCounted ? 'piece' : 'serving'),
    grams: each === null ? null : each * given.quantity,
  };
}
