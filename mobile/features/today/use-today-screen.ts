import type { Budget } from '@tracker/core/diary/budget';
import type { MealEntry } from '@tracker/core/records/rows';
import { create } from 'zustand';

import { useDiaryDay } from '@/hooks/use-diary-day';
import { useClock, useToday } from '@/stores/clock';

// Null follows today, also across midnight.
const useChosenDay = create(() => ({ day: null as string | null }));

export function showDay(day: string | null): void {
  useChosenDay.setState({ day: day !== null && day < useClock.getState().today ? day : null });
}

function useShownDay(): { day: string; isToday: boolean } {
  const today = useToday();
  const day = useChosenDay((state) => state.day) ?? today;
  return { day, isToday: day === today };
}

export function useTodayScreen(): { day: string; isToday: boolean; entries: MealEntry[]; budget: Budget } {
  const { day, isToday } = useShownDay();
  return { day, isToday, ...useDiaryDay(day) };
}
