import { roundNutrition } from '@tracker/core/diary/nutrition';
import type { UsualMeal } from '@tracker/core/records/rows';
import { mergeChanges } from '@tracker/core/sync/changes';
import { mealFromUsual } from '@tracker/core/usuals/usual-entry';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Copy } from '@/components/copy';
import { FormSheet } from '@/components/form-sheet';
import { EntryNumberFields } from '@/features/entry/entry-fields';
import { useEntryForm } from '@/features/entry/use-entry-form';
import { saveWithUndo } from '@/stores/records';

/** A usual's items and totals, edited as a meal's are. */
export function UsualsNumbersSheet({ usual, onClose }: { usual: UsualMeal; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const editor = useEntryForm({
    meal: { ...mealFromUsual(usual, usual.updatedAt, 'UTC'), items: usual.items },
    onSubmit: ({ meal, foodChanges }) => {
      const edited = { ...usual, ...roundNutrition(meal), items: meal.items };
      onClose();
      saveWithUndo(mergeChanges(foodChanges, { put: [edited] }), t('lists.saved', { name: usual.name }));
    },
  });
  return (
    <FormSheet title={usual.name} form={editor.form} onClose={onClose}>
      <EntryNumberFields editor={editor} />
      <Copy kind="note" ink="copyQuiet">
        {t('lists.pastKept')}
      </Copy>
    </FormSheet>
  );
}
