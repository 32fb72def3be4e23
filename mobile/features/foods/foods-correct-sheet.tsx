import { mealFromItems } from '@tracker/core/cards/meal';
import { nutrientOverLimit } from '@tracker/core/diary/nutrition';
import { correctFood } from '@tracker/core/foods/food-edits';
import type { MealItem } from '@tracker/core/records/meals';
import type { Food } from '@tracker/core/records/rows';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Copy } from '@/components/copy';
import { FormSheet } from '@/components/form-sheet';
import { Notice } from '@/components/notice';
import { NutritionFields } from '@/components/nutrition-fields';
import { EntryAmountFields } from '@/features/entry/entry-item-fields';
import { useEntryForm } from '@/features/entry/use-entry-form';
import { saveWithUndo } from '@/stores/records';

interface FoodsCorrectSheetProps {
  food: Food;
  portion: MealItem;
  onClose: () => void;
}

/** Edits one portion as Entry Edit would, and keeps the result as the Food. */
export function FoodsCorrectSheet({ food, portion, onClose }: FoodsCorrectSheetProps): ReactNode {
  const { t } = useTranslation();
  const editor = useEntryForm({
    meal: mealFromItems([portion], { eatenAt: food.updatedAt, timeZone: 'UTC', source: 'manual' }),
    onSubmit: ({ meal }) => {
      const corrected = correctFood(food, portion, meal.items[0]!);
      if (nutrientOverLimit(corrected)) return;
      onClose();
      saveWithUndo({ put: [corrected] }, t('lists.saved', { name: food.name }));
    },
  });
  const item = editor.form.values.items[0]!;
  const isTooDense =
    editor.form.submitCount > 0 && nutrientOverLimit(correctFood(food, portion, item.current));
  return (
    <FormSheet title={food.name} form={editor.form} onClose={onClose}>
      <EntryAmountFields editor={editor} item={item} position={0} />
      <NutritionFields name="totals" onChange={editor.changeTotals} />
      {isTooDense && <Notice mood="alert" text={t('foods.tooDense')} />}
      <Copy kind="note" ink="copyQuiet">
        {t('lists.pastKept')}
      </Copy>
    </FormSheet>
  );
}
