import type { FoodDraft } from '../records/meals';
import type { Draft } from '../records/rows';
import { mergeChanges, type Changes, type FindRow } from '../sync/changes';
import { entryRow } from './meal';

/** Creates the Foods that no device has yet, and those that the user deleted before `offeredAt`. */
export function keepFoods(foods: readonly FoodDraft[], offeredAt: string, find: FindRow): Changes {
  const rows = foods.map((food): Draft<'food'> => ({ ...food, table: 'food' }));
  const wasForgotten = (row: Draft<'food'>): boolean => {
    const stored = find(row);
    return stored?.deleted === true && stored.updatedAt <= offeredAt;
  };
  return { create: rows, put: rows.filter(wasForgotten) };
}

/** Only a correction overwrites: a double tap, a retry or a second device changes nothing. */
export function confirmCard(card: Draft<'card'>, find: FindRow): Changes {
  if (card.status !== 'pending') return {};
  const corrected = new Set(card.before.map((entry) => entry.id));
  const kept = new Set(card.entries.map((entry) => entry.id));
  const eatenFoodIds = new Set(card.entries.flatMap((entry) => entry.items.map((item) => item.foodId)));
  const entries = card.entries.map(entryRow);
  return mergeChanges(
    keepFoods(
      card.foods.filter((food) => eatenFoodIds.has(food.id)),
      card.createdAt,
      find,
    ),
    {
      create: entries.filter((entry) => !corrected.has(entry.id)),
      put: [...entries.filter((entry) => corrected.has(entry.id)), { ...card, status: 'confirmed' }],
      remove: card.before.filter((entry) => !kept.has(entry.id)).map(entryRow),
    },
  );
}

export function discardCard(card: Draft<'card'>): Changes {
  return card.status === 'pending' ? { put: [{ ...card, status: 'discarded' }] } : {};
}
