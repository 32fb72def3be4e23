import { isMeasured } from '@tracker/core/foods/food-items';
import type { MealItem } from '@tracker/core/records/meals';

import { kindOf } from '../../foods/food-kinds';
import { findSource } from '../../foods/food-sources';
import type { FoodMention } from '../../foods/mention';
import { traitsLentBy } from '../../foods/variants';
import type { Turn } from '../account-view';
import { listedFoodOf, nearestItem } from '../meals/item-foods';
import type { Target } from '../meals/targets';
import type { Edit, MealPart } from '../reading';
import { adjustment, amountEdits, countChange } from './amount-edits';
import { figureIn, type Figure } from './figures';
import type { Instruction } from './instructions';
import { isLeftOut, itemContextOf, positions, type Match } from './item-matches';
import { mentionsOf } from './parts';
import { MOST_STRAY_WORDS } from './relevance';
import { foodsIn, isPlaced, tokensOf } from './texts';

function figureOf(part: MealPart | undefined): Figure | null {
  if (part?.kind === 'food') return part.mention.amount || part.mention.stated ? part.mention : null;
  if (part?.kind !== 'usual') return null;
  const amount = part.amount ?? (part.times === 1 ? null : { quantity: part.times, unit: null });
  return amount || part.stated ? { amount, stated: part.stated } : null;
}

function withRole(part: MealPart, role: FoodMention['role']): MealPart {
  return part.kind === 'food' ? { kind: 'food', mention: { ...part.mention, role } } : part;
}

/** A variant takes over the amount of what it replaces: three eggs stay three when they are fried. */
function inPlaceOf(part: MealPart, item: MealItem | undefined): MealPart {
  if (part.kind !== 'food') return part;
  const kept = item && item.unit !== 'serving' ? { quantity: item.quantity, unit: item.unit } : null;
  return { kind: 'food', mention: { ...part.mention, role: 'main', amount: part.mention.amount ?? kept } };
}

/** "It was fried", "diet": the words make another food of an item. */
function requalified({ rest }: Instruction, target: Target, turn: Turn): Edit | undefined {
  const words = tokensOf(rest, 'word').map(({ start, end }) => rest.text.slice(start, end));
  if (words.length === 0 || words.length > MOST_STRAY_WORDS || tokensOf(rest, 'measure').length > 0)
    return undefined;
  for (const [position, item] of target.items.entries()) {
    const [mention, other] = foodsIn(`${words.join(' ')} ${item.name}`, rest.language, turn);
    if (!mention || other) continue;
    const { likeness } = nearestItem([item], { ...mention, said: '' }, itemContextOf(target, turn));
    if (likeness === 'akin')
      return { kind: 'replace', items: [position], parts: [inPlaceOf({ kind: 'food', mention }, item)] };
  }
  return undefined;
}

/** With nothing else to go by, a drink replaces the drink and a side the side. */
function likeliestReplaced(part: MealPart, target: Target, turn: Turn): number[] {
  const context = itemContextOf(target, turn);
  const listed = part.kind === 'food' ? findSource(part.mention, context)?.listed : undefined;
  const isOfKind = (item: MealItem): boolean => {
    const other = listedFoodOf(item, context);
    return listed !== undefined && other !== undefined && kindOf(other) === kindOf(listed);
  };
  const [ofKind] = positions(target, isOfKind);
  if (ofKind !== undefined) return [ofKind];
  return target.items.every((item) => item.usualMealId) ? positions(target) : [0];
}

function removal({ part, items, likeness }: Match, instruction: Instruction, target: Target): Edit[] {
  const item = target.items[items[0] ?? -1];
  if (!item || likeness === 'inside') {
    const mayBeInUsual = target.items.some(({ usualMealId, foodId }) => usualMealId && !foodId);
    const isPlausible =
      item !== undefined || (mayBeInUsual && part.kind === 'food' && isPlaced(part.mention));
    return isPlausible ? [{ kind: 'add', parts: [withRole(part, 'without')] }] : [];
  }
  const amount = figureOf(part)?.amount;
  if (!amount || isMeasured(amount.unit) || (isMeasured(item.unit) && amount.quantity >= 1))
    return [{ kind: 'remove', items }];
  // "Take off one egg" leaves the others, while "no three eggs" was never a removal.
  if (amount.quantity > item.quantity)
    return [adjustment(items, { amount, stated: null }, instruction, target)];
  return [countChange(items, -amount.quantity, target)];
}

/** "With oat milk" changes the milk in a latte. "Plus cheese" and "a glass of oat milk" come on top. */
function added({ part, likeness }: Match, target: Target, turn: Turn): MealPart {
  const listed =
    part.kind === 'food' ? findSource(part.mention, itemContextOf(target, turn))?.listed : undefined;
  const isOtherKind = listed !== undefined && traitsLentBy(listed).length > 0;
  return likeness === 'inside' && isOtherKind && !figureOf(part) ? withRole(part, 'addition') : part;
}

function replacement(
  [first, ...others]: [Match, ...Match[]],
  olds: Match[],
  target: Target,
  turn: Turn,
): Edit {
  const named = olds.flatMap(({ items }) => items);
  if (named.length === 0 && first.likeness === 'inside') {
    return { kind: 'add', parts: [withRole(first.part, 'addition')] };
  }
  const unnamed = others.length > 0 ? positions(target) : likeliestReplaced(first.part, target, turn);
  const items = [named, first.items, unnamed].find((choice) => choice.length > 0) ?? [];
  const kept = first.likeness === 'akin' ? target.items[items[0] ?? 0] : undefined;
  return { kind: 'replace', items, parts: [inPlaceOf(first.part, kept), ...others.map(({ part }) => part)] };
}

function adjustments(olds: Match[], loose: Figure | null, instruction: Instruction, target: Target): Edit[] {
  const edits = olds.flatMap(({ part, items }) => {
    const figure = figureOf(part) ?? (olds.length === 1 ? loose : null);
    const isAsItIs = !figure?.stated && figure?.amount?.quantity === target.items[items[0] ?? 0]?.quantity;
    return figure && !(isAsItIs && olds.length > 1) ? [adjustment(items, figure, instruction, target)] : [];
  });
  if (edits.length > 0 || !instruction.cues.has('only')) return edits;
  const others = positions(target).filter((position) => !olds.some(({ items }) => items.includes(position)));
  return others.length > 0 ? [{ kind: 'remove', items: others }] : [];
}

export function editsFor(instruction: Instruction, matches: Match[], target: Target, turn: Turn): Edit[] {
  const { action, cues, rest, parts } = instruction;
  if (matches.length === 0) {
    const variant = action === 'add' ? undefined : requalified(instruction, target, turn);
    return variant ? [variant] : amountEdits(instruction, target);
  }
  if (action === 'remove') return matches.flatMap((match) => removal(match, instruction, target));
  if (action === 'add') return [{ kind: 'add', parts: matches.map((match) => added(match, target, turn)) }];

  // In a swap, "instead of fries" names the item that goes, and the new food takes its place.
  const leftOut = action === 'swap' ? [] : matches.filter(isLeftOut);
  const kept = matches.filter((match) => !leftOut.includes(match));
  const isGivenFigure = (match: Match): boolean =>
    action === 'fix' && cues.has('is') && Boolean(figureOf(match.part)?.stated);
  const olds = kept.filter(
    (match) => match.likeness === 'same' || (match.likeness === 'akin' && isGivenFigure(match)),
  );
  const [first, ...others] = kept.filter((match) => !olds.includes(match));
  const loose = figureIn(rest, mentionsOf(parts));
  const removals = leftOut.flatMap((match) => removal(match, instruction, target));
  if (!first) return [...removals, ...adjustments(olds, loose, instruction, target)];
  // In "salad instead of fries, 80 kcal" the figure is the salad's, whatever it stands next to.
  if (first.part.kind === 'food')
    first.part.mention.stated ??= loose?.stated ?? figureOf(olds.at(-1)?.part)?.stated ?? null;
  return [...removals, replacement([first, ...others], olds, target, turn)];
}
