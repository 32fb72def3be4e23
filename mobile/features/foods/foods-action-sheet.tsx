import { mergeFoods, removeFood } from '@tracker/core/foods/food-edits';
import type { Food } from '@tracker/core/records/rows';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Copy } from '@/components/copy';
import { ListRow } from '@/components/list-row';
import { NutritionSummary } from '@/components/nutrition-summary';
import { Section } from '@/components/section';
import { Sheet } from '@/components/sheet';
import { rowsOf, saveWithUndo } from '@/stores/records';

import { FoodsCorrectSheet } from './foods-correct-sheet';
import { FoodsList } from './foods-list';
import { FoodsRenameSheet } from './foods-rename-sheet';
import { useFoodPortion } from './use-food-portion';

interface FoodsActionSheetProps {
  food: Food;
  others: Food[];
  onClose: () => void;
}

export function FoodsActionSheet({ food, others, onClose }: FoodsActionSheetProps): ReactNode {
  const { t } = useTranslation();
  const { portion, note } = useFoodPortion(food);
  const [step, setStep] = useState<'rename' | 'correct' | 'merge' | null>(null);
  const { name } = food;

  function mergeInto(kept: Food): void {
    onClose();
    saveWithUndo(mergeFoods(food, kept), t('foods.merged', { name, kept: kept.name }));
  }

  function remove(): void {
    onClose();
    saveWithUndo(removeFood(food.id, rowsOf('food')), t('entry.deleted', { name }));
  }

  if (step === 'rename')
    return <FoodsRenameSheet food={food} others={others} onMerge={mergeInto} onClose={onClose} />;
  if (step === 'correct') return <FoodsCorrectSheet food={food} portion={portion} onClose={onClose} />;
  if (step === 'merge') {
    return (
      <Sheet key={step} title={t('foods.merge')} onClose={onClose}>
        <Copy ink="copyQuiet">{t('foods.mergeHint', { name })}</Copy>
        <FoodsList foods={others} onChoose={mergeInto} />
      </Sheet>
    );
  }
  return (
    <Sheet title={name} onClose={onClose}>
      <NutritionSummary nutrition={portion} note={note} otherNames={food.names} />
      <Section>
        <ListRow
          icon="text-outline"
          title={t('foods.rename')}
          detail={t('foods.renameDetail')}
          onPress={() => setStep('rename')}
        />
        <ListRow
          icon="create-outline"
          title={t('foods.correct')}
          detail={t('foods.correctDetail')}
          onPress={() => setStep('correct')}
        />
        {others.length > 0 && (
          <ListRow
            icon="git-merge-outline"
            title={t('foods.merge')}
            detail={t('foods.mergeDetail')}
            onPress={() => setStep('merge')}
          />
        )}
        <ListRow
          isDestructive
          icon="trash-outline"
          title={t('common.delete')}
          detail={t('foods.deleteDetail')}
          end={null}
          onPress={remove}
        />
      </Section>
    </Sheet>
  );
}
