import { isMeasured } from '@tracker/core/foods/food-items';
import type { Message } from '@tracker/core/messages/message';
import { countOf } from '@tracker/core/messages/tokens';
import type { Unit } from '@tracker/core/records/vocabulary';

import type { FoodMention } from '../../foods/mention';
import { isPlaced, numbersIn, tokensOf } from './texts';

export type Figure = Pick<FoodMention, 'amount' | 'stated'>;

// Nobody corrects a count to this many, so a bare number from here up is a weight or an energy.
const LEAST_NON_COUNT = 25;

/** The amount or figures in a message that names no food. */
export function figureIn(message: Message, mentions: readonly FoodMention[]): Figure | null {
  const unplaced = mentions.filter((mention) => !isPlaced(mention));
  const stated = unplaced.find((mention) => mention.stated)?.stated ?? null;
  const amount = unplaced.find((mention) => mention.amount?.unit)?.amount ?? null;
  const isCounted = tokensOf(message, 'measure').length === 0 && numbersIn(message).length > 0;
  if (
    isCounted &&
    !stated &&
    (!amount || amount.unit === 'serving' || tokensOf(message, 'counter').length > 0)
  ) {
    return { amount: { quantity: countOf(numbersIn(message)), unit: null }, stated: null };
  }
  const count = unplaced.find((mention) => mention.amount)?.amount ?? null;
  return stated || count ? { amount: amount ?? count, stated } : null;
}

/** "It was 300" means grams of a food that was weighed, and otherwise kcal. */
export function withUnit(figure: Figure, unitSoFar: Unit | null, quantitySoFar = 1): Figure {
  const { amount, stated } = figure;
  if (!amount || amount.unit || stated || amount.quantity < LEAST_NON_COUNT) return figure;
  if (isMeasured(unitSoFar) || quantitySoFar >= LEAST_NON_COUNT / 2)
    return { amount: { ...amount, unit: unitSoFar }, stated };
  return { amount: null, stated: { kcal: amount.quantity, per: 'all' } };
}
