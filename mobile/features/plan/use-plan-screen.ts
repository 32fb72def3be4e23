import { useFocusEffect } from '@react-navigation/native';
import type { PlanRequest, PlanResponse } from '@tracker/core/api/plan';
import { mondayOf, shiftDay } from '@tracker/core/diary/days';
import type { Row } from '@tracker/core/records/rows';
import { planIdFor, scheduleOf, WEEK_LENGTH, type ScheduledDay } from '@tracker/core/training/schedule';
import { useCallback, useState } from 'react';

import { refreshCalendar, useCalendarChoices } from '@/features/calendar/calendar-store';
import { feelSuccess } from '@/services/haptics';
import { ApiError } from '@/services/http';
import { currentLocale, i18n } from '@/services/i18n';
import { currentAccount } from '@/stores/account';
import { useClock, useToday } from '@/stores/clock';
import { useRow, useRows } from '@/stores/records';
import { showToast } from '@/stores/toast';

import { usePlanWarnings } from './use-plan-warnings';

// Longer than the server waits for a model.
const GENERATE_TIMEOUT_MS = 90_000;

interface PlanScreenState {
  weeksAhead: number;
  weekStart: string;
  plan: Row<'weekPlan'> | undefined;
  days: ScheduledDay[];
  warnings: string[];
  isGenerating: boolean;
  failure: 'plan.refused' | 'common.unreachable' | null;
  showWeek(weeksAhead: number): void;
  generate(): void;
}

async function updateBusyHours(): Promise<void> {
  await refreshCalendar().catch(() => showToast({ message: i18n.t('calendar.failed'), isError: true }));
}

async function generateWeek(weekStart: string): Promise<void> {
  const { api, replica } = currentAccount();
  await updateBusyHours();
  await replica.push();
  const body: PlanRequest = { weekStart, timeZone: useClock.getState().timeZone, locale: currentLocale() };
  const { rows } = await api<PlanResponse>('POST', '/plan/generate', {
    body,
    timeoutMs: GENERATE_TIMEOUT_MS,
  });
  await replica.accept(rows);
}

export function usePlanScreen(): PlanScreenState {
  const [weeksAhead, showWeek] = useState(0);
  const [isGenerating, setGenerating] = useState(false);
  const [failure, setFailure] = useState<PlanScreenState['failure']>(null);
  const weekStart = shiftDay(mondayOf(useToday()), weeksAhead * WEEK_LENGTH);
  const records = {
    commitments: useRows('commitment'),
    sessions: useRows('session'),
    busyBlocks: useRows('busyBlock'),
  };
  const days = scheduleOf(weekStart, WEEK_LENGTH, records);

  const usesCalendar = useCalendarChoices((choices) => choices.isOn);
  useFocusEffect(
    useCallback(() => {
      if (usesCalendar) void updateBusyHours();
    }, [usesCalendar]),
  );

  return {
    weeksAhead,
    weekStart,
    days,
    isGenerating,
    failure,
    showWeek,
    plan: useRow('weekPlan', planIdFor(weekStart)),
    warnings: usePlanWarnings(weekStart, days, records),
    generate: () => {
      setGenerating(true);
      setFailure(null);
      generateWeek(weekStart)
        .then(feelSuccess, (error) =>
          setFailure(error instanceof ApiError ? 'plan.refused' : 'common.unreachable'),
        )
        .finally(() => setGenerating(false));
    },
  };
}
