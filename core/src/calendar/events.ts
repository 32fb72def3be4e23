import { instantAt, localClock, localDay, shiftDay, weekdayOf } from '../diary/days';
import { derivedId } from '../records/ids';
import { RANGES } from '../records/limits';
import type { Draft } from '../records/rows';
import type { Changes } from '../sync/changes';
import { MINUTE_MS } from '../training/rules';
import { namesGame, sportIn } from '../training/sports';

/** All that leaves the device about an event. */
export interface Interval {
  start: string;
  end: string;
}

/** Stays on the device. Locations, notes and guests are never copied out of the calendar at all. */
export interface CalendarEvent extends Interval {
  title: string;
  isAllDay: boolean;
  isBusy: boolean;
  repeatsWeekly: boolean;
}

export interface Candidate {
  /** For this device's screen only. */
  title: string;
  day: string;
  commitment: Omit<Draft<'commitment'>, 'name'>;
}

/** The days that an all-day event covers, given the zone in which the platform puts its midnights. */
export function wholeDays({ start, end }: Interval, storedZone: string, timeZone: string): Interval {
  // Android ends at the next midnight, iOS a second before it.
  const lastDay = localDay(new Date(Date.parse(end) - MINUTE_MS), storedZone);
  return {
    start: instantAt(localDay(start, storedZone), '00:00', timeZone),
    end: instantAt(shiftDay(lastDay, 1), '00:00', timeZone),
  };
}

/** Overlapping events become one interval, so that not even their number leaves the device. */
export function busyIntervals(events: readonly CalendarEvent[]): Interval[] {
  const merged: Interval[] = [];
  const busy = events.filter(({ isBusy, start, end }) => isBusy && end > start);
  for (const { start, end } of busy.sort((a, b) => a.start.localeCompare(b.start))) {
    const last = merged.at(-1);
    if (!last || start > last.end) merged.push({ start, end });
    else if (end > last.end) last.end = end;
  }
  return merged;
}

/** Makes these intervals the whole of this device's busy blocks. Other devices' blocks are left alone. */
export function replaceBusyBlocks(
  intervals: readonly Interval[],
  stored: readonly Draft<'busyBlock'>[],
  deviceId: string,
): Required<Pick<Changes, 'put' | 'remove'>> {
  // The id shows whose a block is, so the row needs no other field.
  const idOf = ({ start, end }: Interval): string => derivedId('busyBlock', deviceId, start, end);
  const own = new Set(stored.filter((block) => block.id === idOf(block)).map(({ id }) => id));
  const wanted = intervals.map(({ start, end }): Draft<'busyBlock'> => ({
    table: 'busyBlock',
    id: idOf({ start, end }),
    start,
    end,
  }));
  return {
    put: wanted.filter(({ id }) => !own.has(id)),
    remove: [...own]
      .filter((id) => !wanted.some((block) => block.id === id))
      .map((id) => ({ table: 'busyBlock', id })),
  };
}

function candidateFor(event: CalendarEvent, timeZone: string): Candidate {
  const day = localDay(event.start, timeZone);
  const weekday = weekdayOf(day);
  const startTime = localClock(event.start, timeZone);
  const minutes = Math.round((Date.parse(event.end) - Date.parse(event.start)) / MINUTE_MS);
  const isGame = namesGame(event.title);
  const date = event.repeatsWeekly ? null : day;
  const effort = sportIn(event.title) === 'gentle' ? 'easy' : 'moderate';
  return {
    title: event.title,
    day,
    commitment: {
      table: 'commitment',
      // From the time alone: an id made from the title could be matched against guesses.
      id: derivedId('calendarCommitment', date ?? weekday, startTime),
      weekday,
      date,
      startTime,
      minutes: Math.min(Math.max(minutes, RANGES.minutes.min), RANGES.minutes.max),
      isGame,
      intensity: isGame ? 'hard' : effort,
      source: 'calendar',
    },
  };
}

/** Events whose titles sound like training, each weekly series once. */
export function trainingCandidates(events: readonly CalendarEvent[], timeZone: string): Candidate[] {
  const candidates = events
    .filter(({ isAllDay, title }) => !isAllDay && (sportIn(title) !== null || namesGame(title)))
    .sort((a, b) => a.start.localeCompare(b.start))
    .map((event) => candidateFor(event, timeZone));
  return [...new Map(candidates.map((candidate) => [candidate.commitment.id, candidate])).values()];
}
