import { localClock } from '../diary/days';
import { MESSAGE_WORDS, type Language } from '../messages/language';
import { hasPhrase } from '../messages/phrases';
import { clockMinutes, DAY_MINUTES, SLOT_TIMES, type When } from '../messages/when';
import type { Meal } from '../records/meals';
import { foldText } from '../text/cues';
import { usualIdsIn } from './use-count';
import { namesOf, type Usual } from './usual-names';

const DAY_MS = DAY_MINUTES * 60_000;
const HOUR_SPREAD_MINUTES = 120;
const HALF_LIFE_DAYS = 14;
const MEMORY_DAYS = 60;
// A habit is taken for granted when it was seen near this hour, and twice as much as any other.
const LEAST_HABIT = 0.2;
const CLEAR_LEAD = 2;

interface Ranked<Saved> {
  usual: Saved;
  habit: number;
}

/** Each use counts for more the nearer its time of day is to `clock`, and the more recent it is. */
function rankByHabit<Saved extends Usual>(
  usuals: readonly Saved[],
  entries: readonly Meal[],
  now: number,
  clock: string,
): Ranked<Saved>[] {
  const habits = new Map<string, number>();
  for (const entry of entries) {
    if (!entry.usualMealId) continue;
    const ageDays = Math.max(0, now - Date.parse(entry.eatenAt)) / DAY_MS;
    if (ageDays > MEMORY_DAYS) continue;
    const gap = Math.abs(clockMinutes(localClock(entry.eatenAt, entry.timeZone)) - clockMinutes(clock));
    const nearness = Math.exp(-((Math.min(gap, DAY_MINUTES - gap) / HOUR_SPREAD_MINUTES) ** 2) / 2);
    const weight = nearness * 0.5 ** (ageDays / HALF_LIFE_DAYS);
    for (const id of usualIdsIn(entry)) habits.set(id, (habits.get(id) ?? 0) + weight);
  }
  return usuals
    .map((usual) => ({ usual, habit: habits.get(usual.id) ?? 0 }))
    .sort((a, b) => b.habit - a.habit || a.usual.name.localeCompare(b.usual.name));
}

/** Every usual, the likeliest at this hour first. */
export function likelyUsuals<Saved extends Usual>(
  usuals: readonly Saved[],
  entries: readonly Meal[],
  now: Date | string | number,
  timeZone: string,
): Saved[] {
  const instant = new Date(now);
  const ranked = rankByHabit(usuals, entries, instant.getTime(), localClock(instant, timeZone));
  return ranked.map(({ usual }) => usual);
}

export interface Habits {
  usuals: readonly Usual[];
  entries: readonly Meal[];
  sentAt: string;
  timeZone: string;
}

/** What "the usual" or "my usual breakfast" means: one usual where habit settles it, else the candidates. */
export function habitualUsuals({ slot, clock }: When, language: Language, habits: Habits): Usual[] {
  const isNamedForSlot = (name: string): boolean =>
    slot !== null && hasPhrase(foldText(name).key, MESSAGE_WORDS[language].slots[slot]);
  const named = habits.usuals.filter((usual) => namesOf(usual).some(isNamedForSlot));
  const hour = clock ?? (slot ? SLOT_TIMES[slot].clock : localClock(habits.sentAt, habits.timeZone));
  const candidates = named.length > 0 ? named : habits.usuals;
  const ranked = rankByHabit(candidates, habits.entries, Date.parse(habits.sentAt), hour);
  const [first, second] = ranked;
  const isClear = first && first.habit >= Math.max(LEAST_HABIT, CLEAR_LEAD * (second?.habit ?? 0));
  return isClear ? [first.usual] : ranked.map(({ usual }) => usual);
}
