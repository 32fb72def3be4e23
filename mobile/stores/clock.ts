import { localDay } from '@tracker/core/diary/days';
import { AppState } from 'react-native';
import { create } from 'zustand';

import { deviceTimeZone } from '@/utils/time-zone';

const TICK_MS = 30_000;

function readClock(): { now: Date; timeZone: string; today: string } {
  const now = new Date();
  const timeZone = deviceTimeZone();
  return { now, timeZone, today: localDay(now, timeZone) };
}

/** The time as screens see it. It follows midnight and travel while the app is open. */
export const useClock = create(readClock);

export function startClock(): () => void {
  const tick = (): void => useClock.setState(readClock());
  const timer = setInterval(tick, TICK_MS);
  const foreground = AppState.addEventListener('change', tick);
  return () => {
    clearInterval(timer);
    foreground.remove();
  };
}

export function useToday(): string {
  return useClock((clock) => clock.today);
}
