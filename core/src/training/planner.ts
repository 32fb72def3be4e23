import type { Draft } from '../records/rows';
import { freeStart, type Brief } from './brief';
import { buildSession } from './build-session';
import { placeSessions } from './place-sessions';
import { wantedSessions } from './programme';
import { planDayOf, planIdFor, scheduleOf, WEEK_LENGTH } from './schedule';
import { WORKOUTS } from './workouts';

/** The rule-based planner. The same brief always gives the same sessions. */
export function planByRules(brief: Brief): Draft<'session'>[] {
  const wanted = wantedSessions(brief);
  const placed = placeSessions(wanted, brief);
  const leftOut = wanted.length - placed.length;
  // Where something found no day, a short easy session may still fit: after a game, or in a narrow gap.
  const canSwap = leftOut > 0 && !wanted.includes('mobility');
  const placements = canSwap
    ? placeSessions([...placed.map(({ source }) => source), 'mobility'], brief)
    : placed;
  return placements.map((placement) => buildSession(placement, brief));
}

export function weekPlanFor(brief: Brief, added: readonly Draft<'session'>[]): Draft<'weekPlan'> {
  const { weekStart, generation, commitments, openDates } = brief;
  const sessions = [...brief.sessions, ...added];
  const hasFreeSlot = openDates.some((date) => freeStart(brief, date, WORKOUTS.mobility.minutes));
  return {
    table: 'weekPlan',
    id: planIdFor(weekStart),
    weekStart,
    status: 'active',
    generation,
    hadNoFreeSlot: added.length === 0 && !hasFreeSlot,
    days: scheduleOf(weekStart, WEEK_LENGTH, { commitments, sessions }).map(planDayOf),
  };
}
