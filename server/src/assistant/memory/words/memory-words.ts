import { cues, type Cues } from '@tracker/core/text/cues';

import type { Diet, FoodGroup } from '../diets';

/** What a person can say about a food. */
export type Stance = 'allergy' | 'intolerance' | 'avoid' | 'dislike' | 'like';

export type GoalTopic = 'loseWeight' | 'gainWeight' | 'keepWeight' | 'muscle' | 'event' | 'habit';
export type FactTopic = 'work' | 'home' | 'age' | 'height' | 'family' | 'routine' | 'health';

/** A phrase with a place for its subject. A missing side is the edge of the clause. */
export interface Frame {
  lead: Cues | null;
  tail: Cues | null;
}

/** Each line is a cue in which `_` stands for the subject. Either side may list alternatives. */
export function frames(...lines: string[]): Frame[] {
  return lines.map((line) => {
    const [lead, tail] = line.split('_').map((side) => side.trim());
    return { lead: lead ? cues(lead) : null, tail: tail ? cues(tail) : null };
  });
}

/** A set of cues for each name. */
export function cueTable<Name extends string>(lines: Record<Name, string>): [Name, Cues][] {
  return Object.entries<string>(lines).map(([name, line]) => [name as Name, cues(line)]);
}

export interface MemoryWords {
  /** Words at the start of a clause that add nothing: "by the way", "please". */
  openers: Cues;
  /** Words at the end of a clause that add nothing. */
  closers: Cues;
  /** An explicit request to remember the rest of the clause. */
  remember: Cues;
  self: Cues;
  others: Cues;
  /** One day or one meal, a supposition, or the past. */
  passing: Cues;
  /** "From today" and the like, which would otherwise look passing. */
  lasting: Cues;
  /** A whole clause that only makes the one before it last: "ever". */
  forGood: Cues;
  /** Tells of something eaten. */
  reported: Cues;

  /** Stands for a food named in the clause before: "so I never touch them". */
  pronouns: Cues;

  /** Articles and adverbs before a subject. */
  beforeSubject: Cues;
  /** The subject ends where one of these begins. */
  afterSubject: Cues;
  listSeparators: Cues;
  /** A subject with one of these is a particular thing, an amount or not a thing at all. */
  notSubjects: Cues;
  /** Flavours, cuisines and kinds of food that the catalogue does not list. */
  foodWords: Cues;
  groups: [FoodGroup, Cues][];
  diets: [Diet, Cues][];

  forget: Frame[];
  /** As the subject of `forget`: the last thing learned, and all of it. */
  lastLesson: Cues;
  everything: Cues;
  /** "I'm no longer…", "I'm not allergic to…" */
  retract: Frame[];
  /** "I eat … again", which may as well be a meal. */
  resume: Frame[];
  /** Holds when the subject is a diet. */
  follows: Frame[];
  stances: Record<Stance, Frame[]>;
  /** Means `avoid` when the subject is a food: "I gave up…" */
  givesUp: Frame[];
  /** Preferences that are kept in the user's words. */
  prefers: Cues;
  /** A goal whatever follows. */
  aims: Cues;
  /** A goal when one of the topics follows. */
  wants: Cues;
  goals: [GoalTopic, Cues][];
  facts: [FactTopic, Cues][];
}
