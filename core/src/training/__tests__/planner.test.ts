import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { instantAt, shiftDay, weekdayOf } from '../../diary/days';
import { sessionFields } from '../../records/training';
import { INTENSITIES } from '../../records/vocabulary';
import { planByRules, weekPlanFor } from '../planner';
import { readProfile } from '../profile';
import { clashesAddedBy, findClashes } from '../rules';
import { templateFrom } from '../session-edits';
import { brief, commitment, MONDAY, session } from './support';

const plan = (input) => planByRules(brief(input));
const busy = (start, end) => ({ table: 'busyBlock', id: start, start, end });
const lifts = (sessions, key) =>
  sessions.flatMap(({ exercises }) => exercises).filter((each) => each.key === key);

describe('the validator', () => {
  const rulesBroken = (input) => findClashes(brief(input), { ...brief(input), ...input });

  it.each([
    [
      'heavyAfterGame',
      ['2027-01-10', MONDAY],
      {
        commitments: [commitment(0, 'hard', { isGame: true, date: '2027-01-10' }), commitment(1, 'moderate')],
      },
    ],
    [
      'threeHardDays',
      ['2027-01-17', '2027-01-18', '2027-01-19'],
      { sessions: [6, 7, 8].map((day) => session(shiftDay(MONDAY, day), { intensity: 'hard' })) },
    ],
    [
      'busyOverlap',
      [MONDAY],
      {
        sessions: [session(MONDAY, { status: 'planned', startTime: '18:00' })],
        busyBlocks: [busy('2027-01-11T18:44:00.000Z', '2027-01-11T19:00:00.000Z')],
      },
    ],
  ])('finds %s on %s', (rule, dates, input) => {
    expect(rulesBroken(input)).toEqual([{ rule, dates }]);
  });

  it('wants a rest day, which an easy walk does not spoil', () => {
    const six = [1, 2, 3, 4, 5, 6].map((weekday) => commitment(weekday, 'easy'));
    expect(rulesBroken({ commitments: [...six, commitment(0, 'easy')] })).toMatchObject([
      { rule: 'noRestDay' },
    ]);
    expect(
      rulesBroken({
        commitments: six,
        sessions: [session('2027-01-17', { offPlan: true, intensity: 'easy' })],
      }),
    ).toEqual([]);
  });
});

it('breaks no rule, whatever the commitments, busy hours, goal and zone', () => {
  const intensity = fc.constantFrom(...INTENSITIES);
  const scenario = fc.record({
    // The second and third weeks hold a clock change in New York and in Paris.
    weekStart: fc.constantFrom(MONDAY, '2027-03-08', '2027-10-25'),
    timeZone: fc.constantFrom('UTC', 'America/New_York', 'Europe/Paris', 'Asia/Kolkata', 'Pacific/Auckland'),
    fixed: fc.array(fc.tuple(fc.integer({ min: 0, max: 6 }), intensity, fc.boolean()), { maxLength: 8 }),
    nearby: fc.array(fc.tuple(fc.constantFrom(-2, -1, 7, 8), intensity), { maxLength: 3 }),
    hours: fc.array(fc.tuple(fc.nat(7 * 24 * 60), fc.integer({ min: 1, max: 1200 })), { maxLength: 20 }),
    notes: fc.subarray(['Build muscle', 'Run a marathon', 'Lose weight', 'Trains 7 days a week']),
    generation: fc.nat(20),
  });
  const check = ({ fixed, nearby, hours, ...input }) => {
    const at = (minutes) => new Date(Date.parse(input.weekStart) + minutes * 60_000).toISOString();
    const commitments = fixed.map(([weekday, effort, isGame]) => commitment(weekday, effort, { isGame }));
    const sessions = nearby.map(([day, effort]) =>
      session(shiftDay(input.weekStart, day), { intensity: effort }),
    );
    const busyBlocks = hours.map(([start, length]) => busy(at(start), at(start + length)));
    const week = brief({ ...input, commitments, sessions, busyBlocks });
    const added = planByRules(week);
    expect(clashesAddedBy(added, week, week)).toEqual([]);

    // The same rules once more, without the validator.
    const on = (date) => [
      ...commitments.filter(({ weekday }) => weekday === weekdayOf(date)),
      ...[...sessions, ...added].filter((each) => each.date === date),
    ];
    const isHard = (date, by) => on(shiftDay(date, by)).some((each) => each.intensity === 'hard');
    for (const each of added) {
      sessionFields.parse(each);
      expect(on(each.date)).toHaveLength(1);
      if (on(shiftDay(each.date, -1)).some(({ isGame }) => isGame)) expect(each.intensity).toBe('easy');
      expect([-2, -1, 0].some((first) => [0, 1, 2].every((by) => isHard(each.date, first + by)))).toBe(false);
      const start = Date.parse(instantAt(each.date, each.startTime, input.timeZone));
      const end = start + each.minutes * 60_000;
      expect(
        busyBlocks.filter((block) => Date.parse(block.start) < end && Date.parse(block.end) > start),
      ).toEqual([]);
    }
    const hasRest = weekPlanFor(week, added).days.some(({ type }) => type === 'rest');
    expect(hasRest).toBe(new Set(fixed.map(([weekday]) => weekday)).size < 7);
  };
  fc.assert(fc.property(scenario, check), { seed: 7, numRuns: 300 });
}, 60_000);

describe('the planner', () => {
  it('gives an empty week two strength and two cardio sessions, with a warm-up before effort', () => {
    const sessions = plan({});
    expect(sessions.map(({ workout }) => workout).sort()).toEqual([
      'easyCardio',
      'fullBodyA',
      'fullBodyB',
      'intervals',
    ]);
    for (const { intensity, exercises } of sessions)
      expect(exercises[0].key === 'warmUp').toBe(intensity !== 'easy');
  });

  it('spares the legs on the day before a game', () => {
    for (let generation = 1; generation <= 10; generation += 1) {
      const sessions = plan({
        generation,
        commitments: [commitment(6, 'hard', { isGame: true }), commitment(2, 'moderate')],
      });
      expect(sessions.length).toBe(3);
      expect([undefined, 'upperBody', 'mobility', 'easyCardio']).toContain(
        sessions.find(({ date }) => date === '2027-01-15')?.workout,
      );
    }
  });

  it('varies from one generation to the next', () => {
    const outline = (generation) =>
      plan({ generation }).map(({ date, exercises }) => [date, exercises.map(({ key }) => key)]);
    expect(outline(2)).not.toEqual(outline(1));
    expect(outline(1)).toEqual(outline(1));
  });

  it.each([
    ['adds a step after a full effort', '2027-01-05', {}, 42.5],
    ['repeats the load after missed reps', '2027-01-05', { actualReps: 5 }, 40],
    ['repeats the load after a long break', '2026-11-05', {}, 40],
  ])('%s, in any language', (_, date, actual, loadKg) => {
    const squat = {
      id: '1',
      key: 'backSquat',
      name: 'Back squat',
      plannedSets: 3,
      plannedReps: 8,
      plannedLoadKg: 20,
      actualLoadKg: 40,
      done: true,
      ...actual,
    };
    for (const generation of [1, 2, 3]) {
      const sessions = plan({ generation, locale: 'ja', sessions: [session(date, { exercises: [squat] })] });
      expect(lifts(sessions, 'backSquat')).toMatchObject([
        { name: 'バックスクワット', plannedLoadKg: loadKg },
      ]);
    }
  });

  it('adds a rep where there is no load', () => {
    const pushUps = { id: '1', key: 'pushUp', name: 'Push-up', plannedReps: 8, actualReps: 11, done: true };
    const sessions = plan({ notes: ['No gym'], sessions: [session('2027-01-05', { exercises: [pushUps] })] });
    expect(lifts(sessions, 'pushUp')).toMatchObject([{ plannedReps: 12, plannedLoadKg: null }]);
  });

  it('uses a saved template in place of its own workout', () => {
    const template = templateFrom(
      session(MONDAY, { exercises: [{ id: '1', name: 'Deadlift', plannedReps: 5, actualLoadKg: 80 }] }),
      'Pull day',
    );
    const sessions = plan({ templates: [template] });
    expect(sessions).toHaveLength(4);
    expect(sessions.filter(({ templateId }) => templateId === template.id)).toMatchObject([
      { name: 'Pull day', exercises: [{ plannedLoadKg: 80, done: false }] },
    ]);
  });

  it('follows what the user has said', () => {
    const sessions = plan({ notes: ['Trains at home', 'Hates running', 'Can train 3 times a week'] });
    const exercises = sessions.flatMap((each) => each.exercises);
    expect(sessions).toHaveLength(3);
    expect(exercises.filter(({ plannedLoadKg, key }) => plannedLoadKg !== null || /run/i.test(key))).toEqual(
      [],
    );
    expect(readProfile(['Eats fish 2 times a week'])).toMatchObject({ daysPerWeek: null });
    expect(
      ['Quiero ganar músculo', 'フルマラソンを走りたい', '想減肥'].map((note) => readProfile([note]).goal),
    ).toEqual(['strength', 'endurance', 'leanness']);
  });

  it('keeps past, started and done sessions, and plans nothing before now', () => {
    const sessions = [
      session(MONDAY, { status: 'planned' }),
      session('2027-01-15', { status: 'in_progress' }),
      session('2027-01-16', { status: 'planned' }),
    ];
    const week = brief({ now: new Date('2027-01-13T21:50:00Z'), sessions });
    expect(week.replaced).toEqual([sessions[2]]);
    expect(week.openDates).toEqual(['2027-01-13', '2027-01-14', '2027-01-16', '2027-01-17']);
    expect(planByRules(week).map(({ date }) => date)).not.toContain('2027-01-13');
  });

  it('says when there is no free slot', () => {
    const week = brief({ busyBlocks: [busy('2027-01-10T00:00:00.000Z', '2027-01-19T00:00:00.000Z')] });
    expect(weekPlanFor(week, planByRules(week)).hadNoFreeSlot).toBe(true);
    expect(weekPlanFor(brief(), plan({})).hadNoFreeSlot).toBe(false);
  });
});
