import { TREND_RANGES } from '@tracker/core/trends/intake';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/empty-state';
import { Screen } from '@/components/screen';
import { Segmented } from '@/components/segmented';

import { TrendsCalories } from './trends-calories';
import { TrendsAdherence, TrendsMacros, TrendsTopFoods } from './trends-summaries';
import { TrendsWeight } from './trends-weight';
import { useTrendsScreen } from './use-trends-screen';

export function TrendsScreen(): ReactNode {
  const { t } = useTranslation();
  const { range, setRange, trends } = useTrendsScreen();
  const hasMeals = trends.whole.loggedDays > 0;
  return (
    <Screen isTab title={t('common.tab.Trends')}>
      <Segmented
        label={t('trends.range')}
        options={TREND_RANGES.map((days) => ({ value: days, title: t('trends.days', { days }) }))}
        value={range}
        onChange={setRange}
      />
      {hasMeals ? (
        <>
          <TrendsCalories whole={trends.whole} bars={trends.bars} range={range} />
          <TrendsMacros whole={trends.whole} />
        </>
      ) : (
        <EmptyState
          icon="stats-chart-outline"
          title={t('trends.emptyTitle', { days: range })}
          text={t('trends.emptyText')}
        />
      )}
      <TrendsWeight weights={trends.weights} />
      {hasMeals && <TrendsTopFoods foods={trends.topFoods} />}
      <TrendsAdherence adherence={trends.adherence} />
    </Screen>
  );
}
