import { unmergedFoods } from '@tracker/core/foods/merged-foods';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CountedHeading } from '@/components/counted-heading';
import { EmptyState } from '@/components/empty-state';
import { useRows } from '@/stores/records';

import { FoodsActionSheet } from './foods-action-sheet';
import { FoodsList } from './foods-list';

/** The user's own foods, each once. */
export function FoodsSection(): ReactNode {
  const { t } = useTranslation();
  const foods = unmergedFoods(useRows('food'));
  const [openId, setOpenId] = useState<string | null>(null);
  const open = foods.find(({ id }) => id === openId);
  return (
    <>
      <CountedHeading title={t('foods.title')} count={foods.length} />
      {foods.length === 0 ? (
        <EmptyState icon="nutrition-outline" title={t('foods.emptyTitle')} text={t('foods.emptyText')} />
      ) : (
        <FoodsList foods={foods} onChoose={({ id }) => setOpenId(id)} />
      )}
      {open && (
        <FoodsActionSheet
          food={open}
          others={foods.filter((food) => food !== open)}
          onClose={() => setOpenId(null)}
        />
      )}
    </>
  );
}
