import type { MealItem } from '@tracker/core/records/meals';
import { spacedKey } from '@tracker/core/usuals/name-matches';

import type { Turn } from '../account-view';
import { nearestItem, type Likeness } from '../meals/item-foods';
import { resolveContextOf, type ItemContext } from '../meals/served';
import type { Target } from '../meals/targets';
import type { MealPart } from '../reading';
import { namedParts, type Instruction } from './instructions';
import { isPlaced } from './texts';

/** A part of a correction, with the items that it is or is like. */
export interface Match {
  part: MealPart;
  items: number[];
  likeness: Likeness;
}

export function itemContextOf(target: Target, turn: Turn): ItemContext {
  return { ...resolveContextOf(turn), drafts: target.foods };
}

export function positions({ items }: Target, holds: (item: MealItem) => boolean = () => true): number[] {
  return items.flatMap((item, position) => (holds(item) ? [position] : []));
}

export function matchPart(part: MealPart, target: Target, turn: Turn): Match {
  if (part.kind === 'food') {
    const { index, likeness } = nearestItem(target.items, part.mention, itemContextOf(target, turn));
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

export function isLeftOut({ part }: Match): boolean {
  return part.kind === 'food' && part.mention.role === 'without';
}

/** An unknown word counts as a food only when it names an item, or is being added or swapped in. */
export function matchesOf(instruction: Instruction, target: Target, turn: Turn): Match[] {
  const all = namedParts(instruction).map((part) => matchPart(part, target, turn));
  const isKnown = ({ part, likeness }: Match): boolean =>
    part.kind !== 'food' || isPlaced(part.mention) || likeness !== null;
  const known = all.filter(isKnown);
  const lacksNewFood = known.length > 0 && known.every(({ likeness }) => likeness === 'same');
  return instruction.action === 'add' || (instruction.action === 'swap' && lacksNewFood) ? all : known;
}
