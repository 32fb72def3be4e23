import type { Draft } from '../records/rows';
import type { Brief } from './brief';
import type { Source } from './build-session';
import type { Goal } from './profile';
import { withoutEdges } from './rules';
import { WEEK_LENGTH } from './schedule';
import { sportIn } from './sports';
import type { WorkoutKey } from './workouts';

type Kind = 'strength' | 'cardio' | 'recovery';

// In order of importance. What the user already does is struck off, and the rest fills the week.
const NEEDS: Record<Goal, readonly Kind[]> = {
  general: ['strength', 'cardio', 'strength', 'cardio', 'recovery', 'strength'],
  leanness: ['strength', 'cardio', 'strength', 'cardio', 'cardio', 'recovery'],
  strength: ['strength', 'strength', 'strength', 'cardio', 'strength', 'recovery'],
  endurance: ['cardio', 'cardio', 'strength', 'cardio', 'recovery', 'strength'],
};
const USUAL_DAYS: Record<Goal, number> = { general: 4, leanness: 5, strength: 4, endurance: 4 };
const MOST_DAYS = WEEK_LENGTH - 1;
const MOST_TEMPLATES = 3;

function kindOfCommitment({ name, intensity }: Draft<'commitment'>): Kind {
  const sport = sportIn(name);
  if (sport === 'strength') return 'strength';
  return sport === 'gentle' || (sport === null && intensity === 'easy') ? 'recovery' : 'cardio';
}

function kindOfSession({ name, exercises }: Pick<Draft<'session'>, 'name' | 'exercises'>): Kind {
  const sport = sportIn(name);
  if (exercises.some(({ plannedReps }) => plannedReps !== null) || sport === 'strength') return 'strength';
  return sport === 'gentle' || exercises.some(({ key }) => key === 'catCow') ? 'recovery' : 'cardio';
}

function workoutsOf(kind: Kind, weeklyCount: number, goal: Goal, playsSport: boolean): WorkoutKey[] {
  if (kind === 'recovery') return ['mobility'];
  if (kind === 'cardio') {
    if (goal === 'endurance') return ['longCardio', 'intervals', 'easyCardio'];
    return ['easyCardio', playsSport ? 'longCardio' : 'intervals', 'easyCardio'];
  }
  if (weeklyCount >= 3) return ['lowerBody', 'upperBody', 'fullBodyB', 'upperBody'];
  // A sport already works the legs hard, so they get one moderate session and no more.
  return playsSport && weeklyCount === 2 ? ['sportStrength', 'upperBody'] : ['fullBodyA', 'fullBodyB'];
}

function without<Item>(items: readonly Item[], struck: readonly Item[]): Item[] {
  const left = [...items];
  for (const item of struck) if (left.includes(item)) left.splice(left.indexOf(item), 1);
  return left;
}

function rotated<Item>(items: readonly Item[], by: number): Item[] {
  return items.map((_, position) => items[(position + by) % items.length]!);
}

/** The sessions that this week should gain, the most important first. */
export function wantedSessions(brief: Brief): Source[] {
  const { goal, daysPerWeek } = brief.profile;
  const week = withoutEdges(brief.days).filter(({ intensity }) => intensity !== null);
  const committed = week.filter(({ commitments }) => commitments.length > 0);
  const commitments = week.flatMap((day) => day.commitments);
  const kept = week.filter((day) => !committed.includes(day)).flatMap(({ sessions }) => sessions);
  const playsSport = commitments.some(({ name, isGame }) => isGame || sportIn(name) === 'ball');

  const usualDays = Math.max(USUAL_DAYS[goal] + (committed.length > 0 ? 1 : 0), committed.length + 1);
  const count = Math.max(0, Math.min(daysPerWeek ?? usualDays, MOST_DAYS) - committed.length);
  const needs = without<Kind>(NEEDS[goal], commitments.map(kindOfCommitment)).slice(0, count);
  // A week that is begun late gets its share, not a week's training in three days.
  const share = Math.min(count - kept.length, Math.ceil((count * brief.daysLeft) / WEEK_LENGTH));

  const used = new Set(kept.flatMap(({ workout, templateId }) => [workout, templateId]));
  const templates = rotated(brief.templates, brief.generation)
    .filter((template) => !used.has(template.id))
    .slice(0, MOST_TEMPLATES);
  const wanted: Source[] = [];
  for (const kind of without(needs, kept.map(kindOfSession)).slice(0, Math.max(0, share))) {
    const workouts = workoutsOf(kind, needs.filter((need) => need === kind).length, goal, playsSport);
    const choices = [
      ...templates.filter((template) => kindOfSession(template) === kind),
      ...workouts.filter((workout) => !used.has(workout)),
    ];
    wanted.push(without(choices, wanted)[0] ?? workouts[0]!);
  }
  return wanted;
}
