import { isMeasured } from '@tracker/core/foods/food-items';
import type { MealItem } from '@tracker/core/records/meals';
import { spacedKey } from '@tracker/core/usuals/name-matches';

import { kindOf } from '../../foods/food-kinds';
import { findSource } from '../../foods/food-sources';
import type { FoodMention } from '../../foods/mention';
import type { Turn } from '../account-view';
import { listedFoodOf, nearestItem, type Likeness } from '../meals/item-foods';
import { resolveContextOf, type ItemContext } from '../meals/served';
import type { Target } from '../meals/targets';
import type { Edit, MealPart } from '../reading';
import { figureIn, withUnit, type Figure } from './figures';
import { namedParts, type Instruction } from './instructions';
import { mentionsOf } from './parts';
import { foodsIn, isPlaced, numbersIn, tokensOf } from './texts';

/** A part of a correction, with the items that it is or is like. */
export interface Match {
  part: MealPart;
  items: number[];
  likeness: Likeness;
}

function contextOf(target: Target, turn: Turn): ItemContext {
  return { ...resolveContextOf(turn), drafts: target.foods };
}

function positions({ items }: Target, holds: (item: MealItem) => boolean = () => true): number[] {
  return items.flatMap((item, position) => (holds(item) ? [position] : []));
}

export function matchPart(part: MealPart, target: Target, turn: Turn): Match {
  if (part.kind === 'food') {
    const { index, likeness } = nearestItem(target.items, part.mention, contextOf(target, turn));
    if (likeness || !part.mention.said) return { part, items: likeness ? [index] : [], likeness };
  }
  const isNamed = (item: MealItem): boolean => {
    if (part.kind === 'usual') return part.usualIds.some((id) => id === item.usualMealId);
    const usual = turn.account.usuals.find(({ id }) => id === item.usualMealId);
    return (
      part.kind === 'food' &&
      usual !== undefined &&
      spacedKey(usual.name).includes(spacedKey(part.mention.said))
    );
  };
  const items = positions(target, isNamed);
  return { part, items, likeness: items.length > 0 ? 'same' : null };
}

function figureOf(part: MealPart): Figure | null {
  if (part.kind === 'food') return part.mention.amount || part.mention.stated ? part.mention : null;
  if (part.kind !== 'usual') return null;
  const amount = part.amount ?? (part.times === 1 ? null : { quantity: part.times, unit: null });
  return amount || part.stated ? { amount, stated: part.stated } : null;
}

function adjustment(items: number[], figure: Figure, { cues }: Instruction, target: Target): Edit {
  const item = target.items[items[0] ?? 0];
  const { amount, stated } = withUnit(
    figure,
    item?.origin === 'stated' ? null : (item?.unit ?? null),
    item?.quantity,
  );
  if (!amount || amount.unit || stated) return { kind: 'adjust', items, amount, stated };
  if (amount.quantity < 1 || cues.has('multiple')) return { kind: 'scale', items, times: amount.quantity };
  return { kind: 'adjust', items, amount, stated };
}

/** The item that a bare amount is about: the one measured or counted in that way, or else the whole meal. */
function itemsMeantBy({ amount, stated }: Figure, { cues }: Instruction, target: Target): number[] {
  const all = positions(target);
  const isOneUsual = target.items.every(
    (item) => item.usualMealId && item.usualMealId === target.items[0]?.usualMealId,
  );
  if (stated || !amount || isOneUsual || (!amount.unit && (amount.quantity < 1 || cues.has('multiple'))))
    return all;
  const tests: ((item: MealItem) => boolean)[] = amount.unit
    ? [(item) => item.unit === amount.unit, (item) => isMeasured(item.unit) === isMeasured(amount.unit)]
    : [(item) => !isMeasured(item.unit) && item.quantity > 1, (item) => item.unit === 'piece'];
  return [tests.map((holds) => positions(target, holds)[0]).find((position) => position !== undefined) ?? 0];
}

/** "It was fried", "a large one": the words make another food or size of an item. */
function requalified({ rest }: Instruction, target: Target, turn: Turn): Edit[] {
  const words = tokensOf(rest, 'word').map(({ start, end }) => rest.text.slice(start, end));
  if (words.length === 0 || words.length > 3) return [];
  return target.items
    .flatMap((item, position): Edit[] => {
      const [mention, other] = foodsIn(`${words.join(' ')} ${item.name}`, rest.language, turn);
      const match =
        mention && !other && nearestItem([item], { ...mention, said: '' }, contextOf(target, turn));
      if (!match || match.likeness !== 'akin') return [];
      return [{ kind: 'replace', items: [position], parts: [inPlaceOf({ kind: 'food', mention }, item)] }];
    })
    .slice(0, 1);
}

function bareEdits(instruction: Instruction, target: Target, turn: Turn): Edit[] {
  const { rest, parts, action, cues } = instruction;
  const counts = numbersIn(rest);
  const isNow = (count: number): boolean =>
    target.items.some((item) => item.quantity === count || item.kcal === count);
  // In "three, not two", the number that is not on the card yet is the new one.
  const [wanted] = action === 'swap' && counts.length === 2 ? counts.filter((count) => !isNow(count)) : [];
  const isWanted = ({ amount, stated }: FoodMention): boolean =>
    (stated?.kcal ?? amount?.quantity) === wanted;
  const plain = wanted === undefined ? null : { amount: { quantity: wanted, unit: null }, stated: null };
  const figure = plain
    ? (mentionsOf(parts).find((mention) => isWanted(mention) && tokensOf(rest, 'measure').length > 0) ??
      plain)
    : figureIn(rest, mentionsOf(parts));
  if (action === 'add' && figure?.stated) return [{ kind: 'add', parts }];
  if (action === 'add' && cues.has('more')) {
    const count = { amount: { quantity: figure?.amount?.quantity ?? 1, unit: null }, stated: null };
    const items = itemsMeantBy({ ...count, amount: { quantity: 1, unit: null } }, instruction, target);
    const now = items.length === 1 ? (target.items[items[0] ?? 0]?.quantity ?? 1) : 1;
    const isCounted = !isMeasured(target.items[items[0] ?? 0]?.unit ?? null);
    return [{ kind: 'scale', items, times: 1 + count.amount.quantity / (isCounted ? now : 1) }];
  }
  const changed = figure?.stated ? [] : requalified(instruction, target, turn);
  if (changed.length > 0 || !figure || action === 'remove') return changed;
  return [adjustment(itemsMeantBy(figure, instruction, target), figure, instruction, target)];
}

/** A variant takes over the amount of what it replaces: three eggs stay three when they are fried. */
function inPlaceOf(part: MealPart, item: MealItem | undefined): MealPart {
  if (part.kind !== 'food') return part;
  const kept = item && item.unit !== 'serving' ? { quantity: item.quantity, unit: item.unit } : null;
  return { kind: 'food', mention: { ...part.mention, role: 'main', amount: part.mention.amount ?? kept } };
}

/** With nothing else to go by, a drink replaces the drink and a side the side. */
function likeliestReplaced(part: MealPart, target: Target, turn: Turn): number[] {
  const context = contextOf(target, turn);
  const listed = part.kind === 'food' ? findSource(part.mention, context)?.listed : undefined;
  const isOfKind = (item: MealItem): boolean => {
    const other = listedFoodOf(item, context);
    return listed !== undefined && other !== undefined && kindOf(other) === kindOf(listed);
  };
  const [ofKind] = positions(target, isOfKind);
  if (ofKind !== undefined) return [ofKind];
  const isOneUsual = target.items.every((item) => item.usualMealId);
  return isOneUsual ? positions(target) : [0];
}

function withRole(part: MealPart, role: FoodMention['role']): MealPart {
  return part.kind === 'food' ? { kind: 'food', mention: { ...part.mention, role } } : part;
}

function removal({ part, items, likeness }: Match, instruction: Instruction, target: Target): Edit[] {
  const item = target.items[items[0] ?? -1];
  if (!item || likeness === 'inside') {
    const isInUsual = target.items.some((each) => each.usualMealId && !each.foodId);
    const isPlausible =
      likeness === 'inside' || (isInUsual && part.kind === 'food' && isPlaced(part.mention));
    return isPlausible ? [{ kind: 'add', parts: [withRole(part, 'without')] }] : [];
  }
  const count = figureOf(part)?.amount;
  const isCount = count && !count.unit && !isMeasured(item.unit) && count.quantity !== item.quantity;
  if (!isCount) return [{ kind: 'remove', items }];
  // "Take off one egg" leaves the others, while "no, three eggs" was never a removal.
  if (count.quantity < item.quantity)
    return [{ kind: 'scale', items, times: 1 - count.quantity / item.quantity }];
  return [adjustment(items, { amount: count, stated: null }, instruction, target)];
}

function replacement(news: Match[], olds: Match[], target: Target, turn: Turn): Edit[] {
  const [first] = news;
  if (!first) return [];
  const parts = news.map(({ part }) => part);
  const named = olds.filter(({ likeness }) => likeness === 'same').flatMap(({ items }) => items);
  if (named.length === 0 && first.likeness === 'inside') {
    return [{ kind: 'add', parts: [withRole(news.at(-1)?.part ?? first.part, 'addition')] }];
  }
  const nearest = first.likeness ? first.items : likeliestReplaced(first.part, target, turn);
  const items = named.length > 0 ? named : news.length > 1 && !first.likeness ? positions(target) : nearest;
  const kept = first.likeness === 'akin' ? target.items[items[0] ?? 0] : undefined;
  return [{ kind: 'replace', items, parts: [inPlaceOf(first.part, kept), ...parts.slice(1)] }];
}

export function isLeftOut({ part }: Match): boolean {
  return part.kind === 'food' && part.mention.role === 'without';
}

/** An unknown word counts as a food only when it names an item, or comes with the user's figure. */
export function matchesOf(instruction: Instruction, target: Target, turn: Turn): Match[] {
  const all = namedParts(instruction).map((part) => matchPart(part, target, turn));
  const isTrusted = ({ part, likeness }: Match): boolean =>
    part.kind !== 'food' || isPlaced(part.mention) || likeness !== null;
  const introducesFood =
    instruction.action === 'add' || (instruction.action === 'swap' && all.some(isTrusted));
  return introducesFood ? all : all.filter(isTrusted);
}

export function editsFor(instruction: Instruction, matches: Match[], target: Target, turn: Turn): Edit[] {
  if (matches.length === 0) return bareEdits(instruction, target, turn);
  if (instruction.action === 'remove') return matches.flatMap((match) => removal(match, instruction, target));
  if (instruction.action === 'add') return [{ kind: 'add', parts: matches.map(({ part }) => part) }];

  const removals = matches.filter(isLeftOut).flatMap((match) => removal(match, instruction, target));
  const kept = matches.filter((match) => !isLeftOut(match));
  const isItem = ({ likeness, part }: Match): boolean =>
    likeness === 'same' ||
    (likeness === 'akin' &&
      instruction.cues.has('is') &&
      instruction.action === 'fix' &&
      figureOf(part)?.stated != null);
  const [olds, news] = [kept.filter(isItem), kept.filter((match) => !isItem(match))];
  if (news.length > 0) return [...removals, ...replacement(news, olds, target, turn)];
  const loose = figureIn(instruction.rest, mentionsOf(instruction.parts));
  const adjustments = olds.flatMap(({ part, items }) => {
    const figure = figureOf(part) ?? (olds.length === 1 ? loose : null);
    const isAsItIs =
      olds.length > 1 &&
      !figure?.stated &&
      figure?.amount?.quantity === target.items[items[0] ?? 0]?.quantity;
    return figure && !isAsItIs ? [adjustment(items, figure, instruction, target)] : [];
  });
  return [...removals, ...adjustments];
}
