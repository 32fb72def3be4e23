import { foodNamed, renameFood } from '@tracker/core/foods/food-edits';
import type { Food } from '@tracker/core/records/rows';
import { useFormik } from 'formik';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { NameField } from '@/components/form-field';
import { FormSheet } from '@/components/form-sheet';
import { Notice } from '@/components/notice';
import { saveWithUndo } from '@/stores/records';

interface FoodsRenameSheetProps {
  food: Food;
  others: Food[];
  onMerge: (kept: Food) => void;
  onClose: () => void;
}

export function FoodsRenameSheet({ food, others, onMerge, onClose }: FoodsRenameSheetProps): ReactNode {
  const { t } = useTranslation();
  // Looked up on Save, since comparing a thousand names on each key would slow typing.
  const [found, setFound] = useState<{ name: string; food: Food } | null>(null);
  const form = useFormik({
    initialValues: { name: food.name },
    onSubmit: ({ name }) => {
      if (found?.name === name) return onMerge(found.food);
      const namesake = foodNamed(name, others);
      if (namesake) return setFound({ name, food: namesake });
      onClose();
      saveWithUndo({ put: [renameFood(food, name)] }, t('lists.saved', { name: name.trim() }));
    },
  });
  const namesake = found?.name === form.values.name ? found.food : null;
  return (
    <FormSheet
      title={t('foods.rename')}
      form={form}
      submitLabel={namesake ? t('foods.mergeNow') : undefined}
      onClose={onClose}
    >
      <NameField name="name" label={t('entry.name')} selectTextOnFocus />
      {namesake && <Notice mood="caution" text={t('foods.nameTaken', { name: namesake.name })} />}
    </FormSheet>
  );
}
