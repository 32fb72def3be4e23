import type { Intensity } from '../records/vocabulary';
import { freeStart, type Brief } from './brief';
import { demandOf, type Placement, type Source } from './build-session';
import { EDGE_DAYS, withoutEdges } from './rules';
import { isHarder, type ScheduledDay } from './schedule';
import { WORKOUTS, type Demand } from './workouts';

const MOST_HARD_DAYS = 3;

// What a coach would weigh, in points. The arrangement with the fewest wins.
const COST = {
  leftOut: 12,
  legsBeforeGame: 9,
  sameMusclesNextDay: 5,
  recoveryAfterNothingHard: 3,
  thirdDayRunning: 1.5,
  nextToTraining: 1,
  tonedDown: 1,
  /** Up to this much tells equally good weeks apart, differently in each generation. */
  variety: 0.9,
};

interface DayLoad extends Pick<ScheduledDay, 'date' | 'intensity' | 'hasGame'> {
  works: Demand['works'];
}

interface Arrangement {
  placements: Placement[];
  cost: number;
}

function loadOf({ date, intensity, hasGame, commitments, sessions }: ScheduledDay): DayLoad {
  const workouts: Record<string, Demand | undefined> = WORKOUTS;
  const works = sessions.flatMap(({ workout }) => workouts[workout ?? '']?.works ?? []);
  // Most sport is done on the legs.
  if (commitments.some((commitment) => commitment.intensity !== 'easy')) works.push('legs');
  return { date, intensity, hasGame, works };
}

/** Stricter than the rules: a session is never hard next to another hard day or before a game. */
function hardestAllowed(days: readonly DayLoad[], at: number): Intensity {
  const [before, after] = [days[at - 1]!, days[at + 1]!];
  if (before.hasGame) return 'easy';
  const hardDays = withoutEdges(days).filter(({ intensity }) => intensity === 'hard').length;
  const isNextToHard = before.intensity === 'hard' || after.intensity === 'hard' || after.hasGame;
  return isNextToHard || hardDays >= MOST_HARD_DAYS ? 'moderate' : 'hard';
}

function costOfDay(demand: Demand, days: readonly DayLoad[], at: number): number {
  let cost = days[at + 1]!.hasGame && demand.works.includes('legs') ? COST.legsBeforeGame : 0;
  const followsEffort = days[at - 1]!.hasGame || days[at - 1]!.intensity === 'hard';
  if (demand === WORKOUTS.mobility && !followsEffort) cost += COST.recoveryAfterNothingHard;
  for (const side of [-1, 1]) {
    const neighbour = days[at + side]!;
    if (neighbour.intensity === null) continue;
    cost += COST.nextToTraining;
    if (days[at + side * EDGE_DAYS]!.intensity !== null) cost += COST.thirdDayRunning;
    if (neighbour.works.some((part) => demand.works.includes(part))) cost += COST.sameMusclesNextDay;
  }
  return cost;
}

/** A repeatable number from 0 to 1. */
function scatter(generation: number, session: number, day: number): number {
  return Math.abs(Math.sin(generation * 127.1 + session * 311.7 + day * 74.7) * 43_758.5453) % 1;
}

/** Tries every way of putting the sessions on open days, skipping those already worse than the best. */
export function placeSessions(wanted: readonly Source[], brief: Brief): Placement[] {
  const days = brief.days.map(loadOf);
  const freeDays = withoutEdges(days).filter(({ intensity }) => intensity === null).length;
  const starts = wanted.map((source) =>
    days.map(({ date }) =>
      brief.openDates.includes(date) ? freeStart(brief, date, demandOf(source).minutes) : null,
    ),
  );
  let best: Arrangement = { placements: [], cost: Infinity };

  function search(next: number, { placements, cost }: Arrangement): void {
    if (cost >= best.cost) return;
    const source = wanted[next];
    if (!source) {
      best = { placements, cost };
      return;
    }
    const demand = demandOf(source);
    const leavesRestDay = freeDays - placements.length > 1;
    for (const [at, day] of days.entries()) {
      const startTime = starts[next]![at];
      if (!leavesRestDay || !startTime || day.intensity !== null) continue;
      const limit = hardestAllowed(days, at);
      if (isHarder(demand.least, limit)) continue;
      const isTonedDown = isHarder(demand.intensity, limit);
      const intensity = isTonedDown ? limit : demand.intensity;
      const added =
        costOfDay(demand, days, at) +
        (isTonedDown ? COST.tonedDown : 0) +
        COST.variety * scatter(brief.generation, next, at);
      days[at] = { ...day, intensity, works: demand.works };
      search(next + 1, {
        placements: [...placements, { source, date: day.date, startTime, intensity }],
        cost: cost + added,
      });
      days[at] = day;
    }
    search(next + 1, { placements, cost: cost + COST.leftOut + wanted.length - next });
  }

  search(0, { placements: [], cost: 0 });
  return best.placements.sort((a, b) => a.date.localeCompare(b.date));
}
