import { looseNameKey } from '@tracker/core/text/names';

import { tagsRuledOut } from './beliefs';
import { DIET_RULES, MEATLESS_DIETS } from './diets';
import { kindOf, type Statement } from './statements';
import { isSameSubject } from './subjects';
import type { Stance } from './words/memory-words';

/** How a new statement bears on an old one. */
export type Bearing = 'repeats' | 'replaces' | 'unrelated';

type Of<Form extends Statement['form']> = Extract<Statement, { form: Form }>;

const STRENGTH: Record<Stance, number> = { like: 0, dislike: 0, avoid: 1, intolerance: 2, allergy: 3 };
const WEIGHT_GOALS: readonly unknown[] = ['loseWeight', 'gainWeight', 'keepWeight'];
const SINGLE_VALUED: readonly unknown[] = [...WEIGHT_GOALS, 'muscle', 'age', 'height', 'home'];
const SAME_WORDING = 0.75;

function letterPairs(key: string): Set<string> {
  const letters = looseNameKey(key);
  return new Set(Array.from({ length: letters.length - 1 }, (_, index) => letters.slice(index, index + 2)));
}

/** The share of one wording's letter pairs that the other has too. It needs no spaces between words. */
export function shareWithin(part: string, whole: string): number {
  const pairs = [...letterPairs(part)];
  const others = letterPairs(whole);
  return pairs.filter((pair) => others.has(pair)).length / Math.max(1, pairs.length);
}

function compareStances(fresh: Of<'stance'>, old: Of<'stance'>): Bearing {
  if (!isSameSubject(fresh.subject, old.subject)) return 'unrelated';
  if (fresh.stance === old.stance) return 'repeats';
  // Loving cheese does not end an intolerance to it.
  if (kindOf(fresh) !== kindOf(old)) return 'unrelated';
  return STRENGTH[fresh.stance] >= STRENGTH[old.stance] ? 'replaces' : 'repeats';
}

function compareWords(fresh: Of<'words'>, old: Of<'words'>): Bearing {
  if (fresh.kind !== old.kind) return 'unrelated';
  if (fresh.topic !== old.topic && WEIGHT_GOALS.includes(fresh.topic) && WEIGHT_GOALS.includes(old.topic))
    return 'replaces';
  const [now, before] = [fresh.phrase.key, old.phrase.key];
  const [figures, oldFigures] = [now, before].map((key) => key.match(/\d+/g)?.join());
  const wordsOf = (key: string): string[] => key.split(' ').sort();
  // "Tea to coffee" and "coffee to tea" share every word.
  if (now !== before && fresh.kind === 'preference' && wordsOf(now).join() === wordsOf(before).join())
    return 'replaces';
  const isReworded = shareWithin(now, before) >= (SINGLE_VALUED.includes(fresh.topic) ? 0.9 : SAME_WORDING);
  if (isReworded) return figures && figures !== oldFigures ? 'replaces' : 'repeats';
  if (fresh.topic === old.topic && SINGLE_VALUED.includes(fresh.topic)) {
    const addsNothing = figures
      ? figures === oldFigures
      : fresh.kind === 'goal' && now.length <= before.length;
    return addsNothing ? 'repeats' : 'replaces';
  }
  return shareWithin(before, now) >= SAME_WORDING ? 'replaces' : 'unrelated';
}

/** Whether `statement` is plain avoidance of a kind of food that `wider` already rules out. */
function isCovered(statement: Statement, wider: Statement): boolean {
  if (statement.form !== 'stance' || statement.stance !== 'avoid' || kindOf(wider) !== 'restriction')
    return false;
  const covered = wider.form === 'stance' ? wider.subject.tags : tagsRuledOut(wider);
  const { tags } = statement.subject;
  return tags.length > 0 && tags.every((tag) => covered.includes(tag));
}

export function bearingOn(fresh: Statement, old: Statement): Bearing {
  if (isCovered(fresh, old)) return 'repeats';
  if (isCovered(old, fresh)) return 'replaces';
  if (fresh.form === 'stance' && old.form === 'stance') return compareStances(fresh, old);
  if (fresh.form === 'words' && old.form === 'words') return compareWords(fresh, old);
  if (fresh.form !== 'diet' || old.form !== 'diet') return 'unrelated';
  if (fresh.diet === old.diet) return 'repeats';
  return MEATLESS_DIETS.includes(fresh.diet) && MEATLESS_DIETS.includes(old.diet) ? 'replaces' : 'unrelated';
}

/** The strictest meatless diet that still allows these foods: a vegan who takes up dairy is a vegetarian. */
export function dietAllowing(tags: readonly string[]): Statement[] {
  const diet = MEATLESS_DIETS.find((each) => !DIET_RULES[each].some((tag) => tags.includes(tag)));
  return diet ? [{ form: 'diet', diet }] : [];
}
