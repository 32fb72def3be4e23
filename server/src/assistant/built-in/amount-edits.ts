import { isMeasured } from '@tracker/core/foods/food-items';
import type { MealItem } from '@tracker/core/records/meals';

import type { FoodMention } from '../../foods/mention';
import type { Target } from '../meals/targets';
import type { Edit } from '../reading';
import { figureIn, withUnit, type Figure } from './figures';
import type { Instruction } from './instructions';
import { positions } from './item-matches';
import { mentionsOf } from './parts';
import { numbersIn, tokensOf } from './texts';

function counting(quantity: number): Figure {
  return { amount: { quantity, unit: null }, stated: null };
}

/** A share ("half") or a multiple ("double") scales what is there; any other amount replaces it. */
export function adjustment(
  items: number[],
  figure: Figure,
  { cues, rest }: Instruction,
  target: Target,
): Edit {
  const item = target.items[items[0] ?? 0];
  // The food reader takes a large number beside a food for grams, but here it may well be kcal.
  const isGuessed = figure.amount?.unit === 'g' && tokensOf(rest, 'measure').length === 0;
  const said = isGuessed ? counting(figure.amount?.quantity ?? 1) : figure;
  const { amount, stated } = withUnit(
    said,
    item?.origin === 'stated' ? null : (item?.unit ?? null),
    item?.quantity,
  );
  if (stated && cues.has('each') && (amount?.quantity ?? 1) === 1) {
    return { kind: 'adjust', items, amount: null, stated: { ...stated, per: 'each' } };
  }
  const isRelative = amount && !amount.unit && !stated && (amount.quantity < 1 || cues.has('multiple'));
  return isRelative
    ? { kind: 'scale', items, times: amount.quantity }
    : { kind: 'adjust', items, amount, stated };
}

/** The item that a bare amount is about: the one measured or counted in that way, or else the whole meal. */
function itemsMeantBy({ amount, stated }: Figure, { cues }: Instruction, target: Target): number[] {
  const isOneUsual = target.items.every(
    ({ usualMealId }) => usualMealId && usualMealId === target.items[0]?.usualMealId,
  );
  if (stated || !amount || isOneUsual) return positions(target);
  if (!amount.unit && (amount.quantity < 1 || cues.has('multiple'))) return positions(target);
  const tests: ((item: MealItem) => boolean)[] = amount.unit
    ? [(item) => item.unit === amount.unit, (item) => isMeasured(item.unit) === isMeasured(amount.unit)]
    : [(item) => !isMeasured(item.unit) && item.quantity > 1, (item) => item.unit === 'piece'];
  return [tests.flatMap((holds) => positions(target, holds))[0] ?? 0];
}

/** Adds to a count, or takes from it. A share is a share of all that is there. */
export function countChange(items: number[], change: number, target: Target): Edit {
  const item = items.length === 1 ? target.items[items[0] ?? 0] : undefined;
  const count = item && !isMeasured(item.unit) && Math.abs(change) >= 1 ? item.quantity : 1;
  return count + change > 0 ? { kind: 'scale', items, times: 1 + change / count } : { kind: 'remove', items };
}

/** In "three, not two", the number that is not on the card yet is the new one. */
function wantedFigure({ rest, parts, action }: Instruction, target: Target): Figure | null {
  const mentions = mentionsOf(parts);
  const numbers = numbersIn(rest);
  const isOnCard = (value: number): boolean =>
    target.items.some(({ quantity, kcal }) => quantity === value || kcal === value);
  const [wanted] =
    action === 'swap' && numbers.length === 2 ? numbers.filter((value) => !isOnCard(value)) : [];
  if (wanted === undefined) return figureIn(rest, mentions);
  const isWanted = ({ amount, stated }: FoodMention): boolean =>
    (stated?.kcal ?? amount?.quantity) === wanted;
  return (tokensOf(rest, 'measure').length > 0 && mentions.find(isWanted)) || counting(wanted);
}

/** The edits of an instruction that names no food: "three", "150 kcal", "one more", "I left half". */
export function amountEdits(instruction: Instruction, target: Target): Edit[] {
  const { action, cues, parts } = instruction;
  const figure = wantedFigure(instruction, target);
  if (action === 'add' && figure?.stated) return [{ kind: 'add', parts }];
  const change = figure?.amount?.quantity;
  if (action === 'add' && cues.has('more')) {
    return [countChange(itemsMeantBy(counting(1), instruction, target), change ?? 1, target)];
  }
  if (!figure) return [];
  const items = itemsMeantBy(figure, instruction, target);
  if (!cues.has('erase') && !cues.has('leftOver')) return [adjustment(items, figure, instruction, target)];
  return change && !isMeasured(figure.amount?.unit ?? null) ? [countChange(items, -change, target)] : [];
}
