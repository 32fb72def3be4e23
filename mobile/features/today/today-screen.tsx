import type { ReactNode } from 'react';

import { ScrollPage } from '@/components/screen';
import { PlanTodayCard } from '@/features/plan/plan-today-card';

import { TodayHeader } from './today-header';
import { TodayMeals } from './today-meals';
import { TodayNotices } from './today-notices';
import { TodaySummary } from './today-summary';
import { useTodayScreen } from './use-today-screen';

export function TodayScreen(): ReactNode {
  const { day, isToday, entries, budget } = useTodayScreen();
  return (
    <ScrollPage>
      <TodayHeader day={day} isToday={isToday} />
      <TodaySummary budget={budget} />
      <TodayNotices />
      <PlanTodayCard day={day} />
      <TodayMeals day={day} isToday={isToday} entries={entries} />
    </ScrollPage>
  );
}
