import { entryRow, mealFromItems } from '@tracker/core/cards/meal';
import { instantAt, localClock } from '@tracker/core/diary/days';
import type { Meal } from '@tracker/core/records/meals';
import type { MealEntry, UsualMeal } from '@tracker/core/records/rows';
import { mergeChanges, type Changes } from '@tracker/core/sync/changes';
import { usualFromMeal } from '@tracker/core/usuals/usual-entry';
import { clashingUsual } from '@tracker/core/usuals/usual-names';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useClose } from '@/components/screen';
import { useClock } from '@/stores/clock';
import { removeWithUndo, save, useRows } from '@/stores/records';

import { useEntryForm, type EntryEditor } from './use-entry-form';

function blankMeal(day: string | undefined): Meal {
  const { timeZone, today } = useClock.getState();
  const now = new Date();
  const isPastDay = day !== undefined && /^\d{4}-\d\d-\d\d$/.test(day) && day < today;
  const eatenAt = isPastDay ? instantAt(day, localClock(now, timeZone), timeZone) : now.toISOString();
  return mealFromItems([], { eatenAt, timeZone, source: 'manual' });
}

interface EntryScreenState {
  editor: EntryEditor;
  /** Another usual with this name, which saving would replace. */
  clash: UsualMeal | null;
  close(): void;
  remove?(): void;
}

export function useEntryScreen(entry: MealEntry | undefined, day: string | undefined): EntryScreenState {
  const { t } = useTranslation();
  const close = useClose();
  const usuals = useRows('usualMeal');
  const [opened] = useState(() => entry ?? { ...blankMeal(day), id: randomUUID() });
  const [ownUsual] = useState(() => clashingUsual([opened.name], usuals));
  const isSavedAsUsual = ownUsual !== null && ownUsual.id === opened.usualMealId;

  function changeUsual(meal: Meal, isUsual: boolean): { usualMealId: string | null; changes: Changes } {
    if (isUsual === isSavedAsUsual) return { usualMealId: meal.usualMealId, changes: {} };
    if (!isUsual) return { usualMealId: null, changes: { remove: ownUsual ? [ownUsual] : [] } };
    const replaced = clashingUsual([meal.name], usuals);
    const fresh = usualFromMeal(meal, meal.name);
    // A renamed usual keeps the id of its old name, which this one must not take.
    const id = replaced?.id ?? (usuals.some((usual) => usual.id === fresh.id) ? randomUUID() : fresh.id);
    const usual = { ...fresh, id, ...(replaced && { name: replaced.name, aliases: replaced.aliases }) };
    return { usualMealId: id, changes: { put: [usual] } };
  }

  const editor = useEntryForm({
    meal: opened,
    isBlank: !entry,
    isUsual: isSavedAsUsual,
    onSubmit: ({ meal, foodChanges, isUsual }) => {
      const { usualMealId, changes } = changeUsual(meal, isUsual);
      save(mergeChanges(foodChanges, changes, { put: [entryRow({ ...meal, id: opened.id, usualMealId })] }));
      close();
    },
  });

  const { name, isUsual } = editor.form.values;
  return {
    editor,
    clash: isUsual && !isSavedAsUsual ? clashingUsual([name], usuals) : null,
    close,
    remove:
      entry &&
      ((): void => {
        close();
        removeWithUndo(entry, t('entry.deleted', { name: entry.name }));
      }),
  };
}
