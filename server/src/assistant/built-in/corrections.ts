import { localClock } from '@tracker/core/diary/days';
import type { Message } from '@tracker/core/messages/message';
import { timeHints } from '@tracker/core/messages/tokens';
import { isInSlot, whenOf, type When } from '@tracker/core/messages/when';
import { splitClauses } from '@tracker/core/text/clauses';

import type { Turn } from '../account-view';
import { minutesSince } from '../history';
import { mealAt } from '../meals/earlier-meals';
import { entryTarget, latestTarget, recentEntries, type Target } from '../meals/targets';
import type { Edit, Reading, Revision } from '../reading';
import { namedParts, readInstructions, type Cue, type Instruction } from './instructions';
import { editsFor, isLeftOut, matchesOf, matchPart, type Match } from './item-edits';
import { namesFood, tokensOf, without } from './texts';
import { usualMentions } from './usual-mentions';
import { TALK_WORDS } from './words/all';

type Correction = Partial<Pick<Reading, 'revision' | 'remark'>>;

// How long a loose "and a banana" or "actually a burger" still refers to the last card.
const LOOSE_MINUTES = { pending: 90, logged: 20 };
const LONGEST_CORRECTION = 240;
const MOST_STRAY_WORDS = 3;
const ENTRIES_SEARCHED = 20;

function has(instructions: readonly Instruction[], ...wanted: Cue[]): boolean {
  return instructions.some(({ cues }) => wanted.some((cue) => cues.has(cue)));
}

function isRecent(target: Target, turn: Turn): boolean {
  return minutesSince(target.since, turn) <= LOOSE_MINUTES[target.pendingCard ? 'pending' : 'logged'];
}

function fits({ day, slot, clock }: When, { entries: [entry] }: Target): boolean {
  if (!entry) return false;
  const eaten = localClock(entry.eatenAt, entry.timeZone);
  return (!day || day === entry.day) && (!slot || isInSlot(eaten, slot)) && (!clock || clock === eaten);
}

/** The time that differs from the card's, so that "yesterday, not today" needs no grammar. */
function newTime(message: Message, target: Target, turn: Turn): When | null {
  const hints = timeHints(message.tokens);
  const differing = hints.filter((hint) => !fits(whenOf([hint], turn.request), target));
  if (differing.length === 0) return null;
  const agreeing = hints.filter((hint) => !differing.includes(hint));
  return whenOf([...differing, ...agreeing], turn.request);
}

/** "Never mind", "delete that": a cancel cue, with no food beside it. */
function cancelRest(message: Message, turn: Turn): Message | null {
  const { cancel, fix } = TALK_WORDS[message.language].correction;
  const found = (cues: typeof cancel): { start: number; end: number }[] =>
    splitClauses(message).flatMap(({ key, start }) =>
      cues.findAll(key).map((span) => ({ start: span.start + start, end: span.end + start })),
    );
  const spans = found(cancel);
  if (spans.length === 0) return null;
  const rest = without(message, [...spans, ...found(fix)]);
  const isMore =
    tokensOf(rest, 'number', 'time').length > 0 || tokensOf(rest, 'word').length > MOST_STRAY_WORDS;
  return isMore || namesFood(rest.text, rest.language, turn) || usualMentions(rest, turn).length > 0
    ? null
    : rest;
}

/** Whether the instruction is about the target at all, rather than the start of another meal. */
function isAbout(
  instruction: Instruction,
  matches: Match[],
  target: Target,
  isTimed: boolean,
  isFixed: boolean,
  turn: Turn,
): boolean {
  const { action, cues, rest } = instruction;
  const strayWords = tokensOf(rest, 'word').length;
  const saysAte = TALK_WORDS[rest.language].eating.ate.test(rest.key);
  const isLoose = isRecent(target, turn) && !isTimed && !cues.has('fresh');
  if (action === 'add')
    return cues.has('withIt')
      ? !isTimed && (isLoose || !cues.has('fresh')) && opensWithCue(instruction, matches)
      : isLoose;
  if (matches.length === 0) {
    if (isFixed || action !== 'fix') return strayWords <= MOST_STRAY_WORDS;
    return (
      strayWords === 0 &&
      isRecent(target, turn) &&
      !(isTimed && tokensOf(rest, 'number').length > 0) &&
      !(saysAte && cues.has('fresh'))
    );
  }
  const isNew = (match: Match): boolean => match.likeness !== 'same' && !isLeftOut(match);
  if (action === 'remove')
    return !isTimed && (matches.length === 1 || matches.every(({ likeness }) => likeness));
  if (action === 'swap')
    return matches.some(({ likeness }) => likeness)
      ? !isTimed || !matches.some(isNew)
      : isLoose && matches.length === 1 && strayWords <= MOST_STRAY_WORDS;
  if (!matches.some(isNew))
    return isFixed || (cues.has('is') && !saysAte) || (target.pendingCard !== null && isLoose && !saysAte);
  const isVariant = matches.every(({ likeness }) => likeness) && cues.has('is') && !saysAte;
  return (isFixed || isVariant) && isLoose;
}

/** "A burger with fries on the side" has the cue of an addition, but brings its own main dish. */
function opensWithCue({ cues }: Instruction, matches: Match[]): boolean {
  return (
    cues.has('also') || cues.has('fix') || matches.filter(({ likeness }) => likeness !== 'same').length <= 1
  );
}

function reviseTarget(
  message: Message,
  instructions: Instruction[],
  target: Target,
  turn: Turn,
): Revision | null {
  const isFixed = has(instructions, 'fix', 'itWas');
  const edits: Edit[] = [];
  let when: When | null = null;
  for (const instruction of instructions) {
    const matches = matchesOf(instruction, target, turn);
    const time = newTime(instruction.rest, target, turn);
    if (!isAbout(instruction, matches, target, time !== null, isFixed, turn)) {
      if (matches.length > 0) return null;
      continue;
    }
    when ??= time;
    edits.push(...editsFor(instruction, matches, target, turn));
  }
  const isRestated = !isFixed && edits.every((edit) => changesNothing(edit, target));
  if (
    when &&
    (isFixed ||
      has(instructions, 'swap') ||
      tokensOf(message, 'word').length === 0 ||
      (has(instructions, 'is') && edits.length === 0))
  ) {
    edits.push({ kind: 'move', when });
  } else if (isRestated) return null;
  return edits.length > 0 ? { target: target.ref, edits } : null;
}

/** "A banana" after "a banana" is a second banana. */
function changesNothing(edit: Edit, { items }: Target): boolean {
  if (edit.kind !== 'adjust') return false;
  const item = items[edit.items[0] ?? 0];
  return (
    (!edit.stated || edit.stated.kcal === item?.kcal) &&
    (!edit.amount || edit.amount.quantity === item?.quantity)
  );
}

/** An older entry that the message names by a food or by its time: "delete the pizza", "lunch was 600 kcal". */
function reviseOlder(message: Message, instructions: Instruction[], turn: Turn): Revision | null {
  const [instruction] = instructions.filter(
    (each) => namedParts(each).length > 0 || timeHints(each.rest.tokens).length > 0,
  );
  const isErasing = has(instructions, 'erase');
  const saysAte = TALK_WORDS[message.language].eating.ate.test(message.key);
  const isFiguring = has(instructions, 'fix')
    ? !saysAte
    : has(instructions, 'is') &&
      !saysAte &&
      /\d/.test(message.key) &&
      instruction?.rest.tokens[0]?.kind !== 'time';
  if (!instruction || !(isErasing || isFiguring || has(instructions, 'swap'))) return null;
  const when = whenOf(timeHints(instruction.rest.tokens), turn.request);
  const parts = namedParts(instruction).filter(
    (part) =>
      part.kind !== 'food' || part.mention.food.kind !== 'unplaced' || !isErasing || !(when.slot ?? when.day),
  );
  const entries =
    parts.length > 0
      ? recentEntries(turn).filter(({ day }) => day === (when.day ?? turn.today) || (isErasing && !when.day))
      : mealAt(when, turn);
  for (const entry of entries.slice(0, ENTRIES_SEARCHED)) {
    const target = entryTarget(entry, turn);
    if (
      !target ||
      (parts.length > 0 && !parts.some((part) => matchPart(part, target, turn).likeness === 'same'))
    )
      continue;
    const edits: Edit[] =
      parts.length === 0 && isErasing
        ? [{ kind: 'cancel' }]
        : editsFor(instruction, matchesOf(instruction, target, turn), target, turn);
    if (edits.length > 0) return { target: target.ref, edits };
  }
  return null;
}

/** A change to the last card or to a logged entry. Null when the message is something else. */
export function readCorrection(message: Message, turn: Turn): Correction | null {
  if (message.text.length > LONGEST_CORRECTION) return null;
  const target = latestTarget(turn);
  const cancelled = cancelRest(message, turn);
  const namesItem = cancelled && target && tokensOf(cancelled, 'word').length > 0;
  if (cancelled && !namesItem)
    return target ? { revision: { target: target.ref, edits: [{ kind: 'cancel' }] } } : { remark: 'okay' };
  if (!target && turn.account.entries.length === 0) return null;

  const instructions = readInstructions(message, turn);
  const revision =
    (target && reviseTarget(message, instructions, target, turn)) ?? reviseOlder(message, instructions, turn);
  if (revision) return { revision };
  if (cancelled && target) return { revision: { target: target.ref, edits: [{ kind: 'cancel' }] } };
  const isOnlyErasing = instructions.every(({ action }) => action === 'remove') && has(instructions, 'erase');
  return isOnlyErasing && namedParts(instructions[0]!).length <= 1 ? { remark: 'nothingToChange' } : null;
}
