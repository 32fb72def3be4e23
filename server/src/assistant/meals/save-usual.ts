import { mealFromItems } from '@tracker/core/cards/meal';
import { nutrientOverLimit } from '@tracker/core/diary/nutrition';
import { derivedId } from '@tracker/core/records/ids';
import { MAX_NAME_LENGTH } from '@tracker/core/records/limits';
import type { Draft } from '@tracker/core/records/rows';
import type { Changes } from '@tracker/core/sync/changes';
import { itemsOf, usualFromMeal } from '@tracker/core/usuals/usual-entry';
import { clashingUsual } from '@tracker/core/usuals/usual-names';

import type { Turn } from '../account-view';
import type { UsualToSave } from '../reading';
import { tell } from './sentences/tell';
import { findTarget, latestTarget } from './targets';

export interface SaveAnswer extends Pick<Draft<'chatMessage'>, 'text' | 'savedUsuals' | 'choices'> {
  changes: Changes;
}

function declined(text: string, choices: string[] = []): SaveAnswer {
  return { text, choices, savedUsuals: [], changes: {} };
}

/** Saves a meal as a usual. That logs nothing: a pending card stays pending. */
export function saveUsual(turn: Turn, wish: UsualToSave, card: Draft<'card'> | null): SaveAnswer {
  const source = wish.target ? findTarget(wish.target, turn) : (card ?? latestTarget(turn));
  const [first, second] = source?.entries ?? [];
  if (!source || !first) return declined(tell(turn, 'nothingToSave'));
  const meal = second ? mealFromItems(source.entries.flatMap(itemsOf), first) : first;
  if (nutrientOverLimit(meal)) return declined(tell(turn, 'nothingToSave'));

  const { usuals } = turn.account;
  const named = usualFromMeal(meal, (wish.name?.trim() || meal.name).slice(0, MAX_NAME_LENGTH));
  const clash = clashingUsual([named.name], usuals);
  if (clash && !wish.replace) {
    return declined(tell(turn, 'nameTaken', { name: clash.name }), [tell(turn, 'replaceChoice')]);
  }
  // A usual that was renamed still has the id of its first name.
  const freeId = usuals.some(({ id }) => id === named.id) ? derivedId('usual', turn.request.id) : named.id;
  const usual = clash
    ? { ...named, id: clash.id, name: clash.name, aliases: clash.aliases }
    : { ...named, id: freeId };
  const foods = source.foods.map((food): Draft<'food'> => ({ ...food, table: 'food' }));
  return {
    text: tell(turn, 'saved', { name: usual.name }),
    // Undo deletes the usual, which is no way to take back a replacement.
    savedUsuals: clash ? [] : [{ id: usual.id, name: usual.name }],
    choices: [],
    changes: { put: [usual], create: foods },
  };
}
