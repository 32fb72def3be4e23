import type { ChatRequest } from '../api/chat';
import { instantAt, localClock, localDay, shiftDay, weekdayOf } from '../diary/days';

/** The clock time assumed for each part of the day, and the times that belong to it. */
export const SLOT_TIMES = {
  breakfast: { clock: '08:00', from: '04:00', until: '11:00' },
  lunch: { clock: '12:30', from: '11:00', until: '16:00' },
  afternoon: { clock: '16:00', from: '13:00', until: '18:30' },
  dinner: { clock: '19:30', from: '17:00', until: '24:00' },
  late: { clock: '22:30', from: '20:00', until: '24:00' },
  snack: { clock: '16:00', from: '00:00', until: '24:00' },
} as const;
export type Slot = keyof typeof SLOT_TIMES;

/** When a meal was eaten, as far as the message says. */
export interface When {
  day: string | null;
  slot: Slot | null;
  /** "HH:mm". */
  clock: string | null;
}

export const UNSAID: When = { day: null, slot: null, clock: null };

/** What one phrase says about time, before the date of the message is known. */
export interface TimeHint {
  daysAgo?: number;
  weekday?: number;
  lastWeek?: boolean;
  /** "MM-DD". */
  date?: string;
  slot?: Slot;
  /** Minutes after midnight. `either` is a time such as "at 7", which could be morning or evening. */
  clock?: { minutes: number; either: boolean };
  minutesAgo?: number;
}

type Sending = Pick<ChatRequest, 'sentAt' | 'timeZone'>;

export const DAY_MINUTES = 24 * 60;
const HALF_DAY_MINUTES = DAY_MINUTES / 2;
const SMALL_HOURS_END = '04:00';

export function isInSlot(clock: string, slot: Slot): boolean {
  return SLOT_TIMES[slot].from <= clock && clock < SLOT_TIMES[slot].until;
}

export function clockMinutes(clock: string): number {
  return Number(clock.slice(0, 2)) * 60 + Number(clock.slice(3));
}

function clockOf(minutes: number): string {
  return [Math.floor(minutes / 60) % 24, minutes % 60].map((part) => String(part).padStart(2, '0')).join(':');
}

function dayOf({ daysAgo, weekday, lastWeek, date }: TimeHint, today: string): string | null {
  if (date) {
    const year = Number(today.slice(0, 4));
    const day = `${`${year}-${date}` <= today ? year : year - 1}-${date}`;
    return shiftDay(day, 0) === day ? day : null;
  }
  if (weekday !== undefined) {
    const back = (weekdayOf(today) - weekday + 7) % 7;
    return shiftDay(today, back === 0 && lastWeek ? -7 : -back);
  }
  return daysAgo === undefined ? null : shiftDay(today, -daysAgo);
}

/** "At 7" is the 7 that fits the meal, or else the latest one that has passed. */
function settleClock({ clock, slot }: TimeHint, latest: string): string | null {
  if (!clock) return null;
  if (!clock.either) return clockOf(clock.minutes);
  const early = clockOf(clock.minutes % HALF_DAY_MINUTES);
  const late = clockOf((clock.minutes % HALF_DAY_MINUTES) + HALF_DAY_MINUTES);
  if (slot && slot !== 'snack') return isInSlot(early, slot) ? early : late;
  return late <= latest || early < SMALL_HOURS_END ? late : early;
}

export function whenOf(hints: readonly TimeHint[], { sentAt, timeZone }: Sending): When {
  if (hints.length === 0) return UNSAID;
  // The first thing said about the day, the slot or the clock stands.
  const hint = hints.reduce((kept, next) => ({ ...next, ...kept }));
  if (hint.minutesAgo !== undefined) {
    const instant = new Date(Date.parse(sentAt) - hint.minutesAgo * 60_000);
    return { day: localDay(instant, timeZone), slot: null, clock: localClock(instant, timeZone) };
  }
  const today = localDay(sentAt, timeZone);
  const now = localClock(sentAt, timeZone);
  const isStillTonight = hint.daysAgo === 0 && hint.slot === 'dinner' && now < SMALL_HOURS_END;
  const day = isStillTonight ? null : dayOf(hint, today);
  return { day, slot: hint.slot ?? null, clock: settleClock(hint, day && day < today ? '24:00' : now) };
}

/** The instant to file a meal under. It is never after the message was written. */
export function eatenAtFor({ day, slot, clock }: When, { sentAt, timeZone }: Sending): string {
  if (!day && !slot && !clock) return sentAt;
  const today = localDay(sentAt, timeZone);
  const now = localClock(sentAt, timeZone);
  const isUnderWay = slot !== null && isInSlot(now, slot) && (day ?? today) === today;
  const time = clock ?? (slot && !isUnderWay ? SLOT_TIMES[slot].clock : now);
  // In the small hours, "dinner" and "at 11 pm" are the ones just past.
  const isLastEvening = now < SMALL_HOURS_END && time > now && (clock !== null || slot !== 'late');
  const eatenDay = day ?? (isLastEvening ? shiftDay(today, -1) : today);
  return `${eatenDay} ${time}` >= `${today} ${now}` ? sentAt : instantAt(eatenDay, time, timeZone);
}

/** Equal for hints that name a day in the same way; 0 is today. */
export function namesDay({ daysAgo, weekday, date }: TimeHint): string | number | undefined {
  return date ?? daysAgo ?? (weekday === undefined ? undefined : `weekday ${weekday}`);
}
