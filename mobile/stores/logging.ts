import { confirmCard, keepFoods } from '@tracker/core/cards/confirm';
import { entryRow } from '@tracker/core/cards/meal';
import { localDay } from '@tracker/core/diary/days';
import type { FoodDraft, Meal } from '@tracker/core/records/meals';
import type { Card, Draft } from '@tracker/core/records/rows';
import { mergeChanges } from '@tracker/core/sync/changes';
import { usualToAutoSave } from '@tracker/core/usuals/repeat-meal';
import { mealFromUsual } from '@tracker/core/usuals/usual-entry';
import { randomUUID } from 'expo-crypto';

import { feelSuccess } from '@/services/haptics';
import { i18n } from '@/services/i18n';
import { deviceTimeZone } from '@/utils/time-zone';

import { currentAccount } from './account';
import { rowsOf, save } from './records';
import { showToast } from './toast';

/** A meal eaten on a second day becomes a usual. Returns the new one, if any. */
function saveIfRepeated(meal: Meal): Draft<'usualMeal'> | null {
  const wasRemoved = (id: string): boolean =>
    currentAccount().replica.find({ table: 'usualMeal', id })?.deleted === true;
  const usual = usualToAutoSave(meal, rowsOf('mealEntry'), rowsOf('usualMeal'), wasRemoved);
  if (usual) save({ create: [usual] });
  return usual;
}

/** Returns the usuals that it saved along the way. */
export function logCard(cardId: string): Draft<'usualMeal'>[] {
  const { find } = currentAccount().replica;
  // Read afresh, since a second tap can land before the first has been drawn.
  const card = find({ table: 'card', id: cardId }) as Card | undefined;
  if (card?.status !== 'pending') return [];
  save(confirmCard(card, find));
  feelSuccess();
  return card.before.length > 0 ? [] : card.entries.flatMap((entry) => saveIfRepeated(entry) ?? []);
}

/** Logs a meal as eaten now, with Undo. */
export function logNow(meal: Meal, foods: FoodDraft[] = []): void {
  const eatenAt = new Date().toISOString();
  const timeZone = deviceTimeZone();
  const entry = entryRow({ ...meal, id: randomUUID(), eatenAt, timeZone, day: localDay(eatenAt, timeZone) });
  save(mergeChanges(keepFoods(foods, eatenAt, currentAccount().replica.find), { put: [entry] }));
  feelSuccess();
  showToast({ message: i18n.t('today.logged', { name: meal.name }), undo: () => save({ remove: [entry] }) });
}

export function logUsual(usual: Draft<'usualMeal'>): void {
  logNow(mealFromUsual(usual, new Date().toISOString(), deviceTimeZone()));
}
