import { MACROS } from '@tracker/core/diary/nutrition';
import { overlaps } from '@tracker/core/messages/phrases';
import { splitClauses } from '@tracker/core/text/clauses';

import type { Turn } from '../account-view';
import { minutesSince } from '../history';
import type { Target } from '../meals/targets';
import type { Instruction } from './instructions';
import { isLeftOut, type Match } from './item-matches';
import { mentionsOf } from './parts';
import { saysAte, tokensOf } from './texts';

/** Unknown words that a correction can hold before it is more likely about something else. */
export const MOST_STRAY_WORDS = 3;

// How long a loose "and a banana" or "actually a burger" still refers to the last card.
const LOOSE_MINUTES = { pending: 90, logged: 20 };

interface Evidence {
  instruction: Instruction;
  matches: Match[];
  /** It names a time other than the target's. */
  isTimed: boolean;
  /** Somewhere the message says "actually" or "it was". */
  isFixed: boolean;
}

interface Weighed extends Evidence {
  isRecent: boolean;
  /** Recent, and with no sign of being another occasion. */
  isSameMeal: boolean;
  isPending: boolean;
}

function isNewFood(match: Match): boolean {
  return match.likeness !== 'same' && !isLeftOut(match);
}

/** "I lied, 5": the number has a clause to itself, unlike that of "I walked 5 blocks". */
function hasLoneNumber({ rest }: Instruction): boolean {
  return splitClauses(rest).some((clause) => {
    const kinds = rest.tokens.filter((token) => overlaps(token, clause)).map(({ kind }) => kind);
    return kinds.includes('number') && !kinds.includes('word') && !kinds.includes('measure');
  });
}

/** An amount, a figure or a time with no food. */
function isBareChange({ instruction, isFixed, isTimed, isRecent }: Weighed): boolean {
  const { rest, cues, action, parts } = instruction;
  const strayWords = tokensOf(rest, 'word').length;
  const hasNumber = tokensOf(rest, 'number').length > 0;
  if (action === 'remove' && isTimed) return false;
  if (isFixed || action !== 'fix') return strayWords <= MOST_STRAY_WORDS;
  if (!isRecent || cues.has('fresh') || (isTimed && hasNumber)) return false;
  const givesMacros = mentionsOf(parts).some(
    ({ said, stated }) => !said && MACROS.some((macro) => stated?.[macro]),
  );
  const isStatedOfIt =
    (cues.has('is') || givesMacros) && !saysAte(rest) && tokensOf(rest, 'measure').length > 0;
  const isServings =
    strayWords === 1 &&
    hasNumber &&
    tokensOf(rest, 'counter').length > 0 &&
    !parts.some((part) => part.kind === 'food' && part.mention.said);
  return (
    strayWords === 0 ||
    (strayWords <= MOST_STRAY_WORDS && (isStatedOfIt || isServings || hasLoneNumber(instruction)))
  );
}

function isAddition({ instruction: { cues }, matches, isTimed, isSameMeal }: Weighed): boolean {
  if (!cues.has('withIt')) return isSameMeal;
  // "A burger with fries on the side" has the cue of an addition, but brings its own main dish.
  const bringsOwnDish = matches.filter(isNewFood).length > 1 && !cues.has('also') && !cues.has('fix');
  return !isTimed && !cues.has('fresh') && !bringsOwnDish;
}

function isSwap({ instruction, matches, isTimed, isSameMeal }: Weighed): boolean {
  if (matches.some(({ likeness }) => likeness)) return !isTimed || !matches.some(isNewFood);
  return isSameMeal && matches.length === 1 && tokensOf(instruction.rest, 'word').length <= MOST_STRAY_WORDS;
}

function isFix({
  instruction: { cues, rest, leadsWithFix },
  matches,
  isFixed,
  isSameMeal,
  isPending,
}: Weighed): boolean {
  const describes = cues.has('is') && !saysAte(rest);
  if (!matches.some(isNewFood))
    return (
      leadsWithFix || (isFixed && !saysAte(rest)) || describes || (isPending && isSameMeal && !saysAte(rest))
    );
  // "Dinner was a curry" tells of a meal, whatever card is up.
  if (tokensOf(rest, 'time').length > 0 && !cues.has('fix')) return false;
  return isSameMeal && (leadsWithFix || (describes && matches.every(({ likeness }) => likeness)));
}

/** Whether an instruction is about the target at all, rather than the start of another meal. */
export function isAboutTarget(evidence: Evidence, target: Target, turn: Turn): boolean {
  const { instruction, matches, isTimed } = evidence;
  const isPending = target.pendingCard !== null;
  const isRecent = minutesSince(target.since, turn) <= LOOSE_MINUTES[isPending ? 'pending' : 'logged'];
  const isSameMeal = isRecent && !isTimed && !instruction.cues.has('fresh');
  const weighed = { ...evidence, isPending, isRecent, isSameMeal };
  if (instruction.action === 'add') return isAddition(weighed);
  if (matches.length === 0) return isBareChange(weighed);
  if (instruction.action === 'remove') {
    return !isTimed && (matches.length === 1 || matches.every(({ likeness }) => likeness));
  }
  return instruction.action === 'swap' ? isSwap(weighed) : isFix(weighed);
}
