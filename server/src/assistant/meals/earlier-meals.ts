import { localClock } from '@tracker/core/diary/days';
import { clockMinutes, isInSlot, SLOT_TIMES, type When } from '@tracker/core/messages/when';
import type { MealEntry } from '@tracker/core/records/rows';

import type { Turn } from '../account-view';

// Entries this close together are courses of one meal.
const SAME_MEAL_MINUTES = 45;
const NEAR_CLOCK_MINUTES = 180;

function clockOf(entry: MealEntry): string {
  return localClock(entry.eatenAt, entry.timeZone);
}

function minutesApart(entry: MealEntry, clock: string): number {
  return Math.abs(clockMinutes(clockOf(entry)) - clockMinutes(clock));
}

function mainEntry({ day, slot, clock }: When, entries: MealEntry[], turn: Turn): MealEntry | undefined {
  if (slot && slot !== 'snack' && !clock) {
    const inSlot = entries.filter((entry) => isInSlot(clockOf(entry), slot));
    const latestDay = inSlot.at(-1)?.day;
    return inSlot.filter((entry) => entry.day === latestDay).sort((a, b) => b.kcal - a.kcal)[0];
  }
  if (!day && !clock) return entries.at(-1);
  // "Same as yesterday" is what was eaten at about this hour.
  const hour =
    clock ?? (slot ? SLOT_TIMES[slot].clock : localClock(turn.request.sentAt, turn.request.timeZone));
  const [nearest] = entries.toReversed().sort((a, b) => minutesApart(a, hour) - minutesApart(b, hour));
  return nearest && (!clock || minutesApart(nearest, clock) <= NEAR_CLOCK_MINUTES) ? nearest : undefined;
}

/** The entries of the meal that the diary holds at that time. With no day, the latest such meal. */
export function mealAt(when: When, turn: Turn): MealEntry[] {
  const entries = turn.account.entries
    .filter((entry) => entry.eatenAt <= turn.request.sentAt && (!when.day || entry.day === when.day))
    .sort((a, b) => a.eatenAt.localeCompare(b.eatenAt));
  const main = mainEntry(when, entries, turn);
  if (!main || (!when.day && !when.slot && !when.clock)) return main ? [main] : [];
  return entries.filter(
    (entry) => entry.day === main.day && minutesApart(entry, clockOf(main)) <= SAME_MEAL_MINUTES,
  );
}
