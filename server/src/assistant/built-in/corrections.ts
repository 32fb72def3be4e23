import { localClock } from '@tracker/core/diary/days';
import type { Message } from '@tracker/core/messages/message';
import { timeHints } from '@tracker/core/messages/tokens';
import { isInSlot, whenOf, type When } from '@tracker/core/messages/when';
import { splitClauses } from '@tracker/core/text/clauses';
import type { Cues, Span } from '@tracker/core/text/cues';

import type { Turn } from '../account-view';
import { latestTarget, type Target } from '../meals/targets';
import type { Edit, Reading, Revision } from '../reading';
import { withoutOtherTalk } from './eaten';
import { hasCue, namedParts, readInstructions, type Instruction } from './instructions';
import { editsFor } from './item-edits';
import { matchesOf, matchPart } from './item-matches';
import { reviseOlderEntry } from './older-entries';
import { mentionsOf, readOccasion } from './parts';
import { isAboutTarget, MOST_STRAY_WORDS } from './relevance';
import { namesFood, saysAte, tokensOf, without } from './texts';
import { usualMentions } from './usual-mentions';
import { TALK_WORDS } from './words/all';

const LONGEST_CORRECTION = 240;

function fits({ day, slot, clock }: When, { entries: [entry] }: Target): boolean {
  if (!entry) return false;
  const eaten = localClock(entry.eatenAt, entry.timeZone);
  return (!day || day === entry.day) && (!slot || isInSlot(eaten, slot)) && (!clock || clock === eaten);
}

/** The time that differs from the card's comes first, so that "yesterday, not today" needs no grammar. */
function newTime(message: Message, target: Target, { request }: Turn): When | null {
  const hints = timeHints(message.tokens);
  const differing = hints.filter((hint) => !fits(whenOf([hint], request), target));
  return differing.length > 0 ? whenOf([...differing, ...hints], request) : null;
}

function spansByClause(message: Message, cues: Cues): Span[] {
  return splitClauses(message).flatMap(({ key, start }) =>
    cues.findAll(key).map((span) => ({ start: span.start + start, end: span.end + start })),
  );
}

/** "Never mind", "delete that": a cue to cancel, with no food, amount or time beside it. */
function isCancelling(message: Message, turn: Turn): boolean {
  const { cancel, fix } = TALK_WORDS[message.language].correction;
  const spans = spansByClause(message, cancel);
  if (spans.length === 0) return false;
  const rest = without(message, [...spans, ...spansByClause(message, fix)]);
  if (tokensOf(rest, 'number', 'time').length > 0 || tokensOf(rest, 'word').length > MOST_STRAY_WORDS)
    return false;
  return !namesFood(rest.text, rest.language, turn) && usualMentions(rest, turn).length === 0;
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

function reviseTarget(
  message: Message,
  instructions: Instruction[],
  target: Target,
  turn: Turn,
): Revision | null {
  const isFixed = hasCue(instructions, 'fix', 'itWas');
  const edits: Edit[] = [];
  let when: When | null = null;
  for (const instruction of instructions) {
    const matches = matchesOf(instruction, target, turn);
    const time = newTime(instruction.rest, target, turn);
    const isAbout = isAboutTarget({ instruction, matches, isTimed: time !== null, isFixed }, target, turn);
    const own = isAbout ? editsFor(instruction, matches, target, turn) : [];
    // A food that no edit accounts for would be lost, so the message is a meal of its own.
    if (own.length === 0 && matches.some(({ likeness }) => !isAbout || likeness !== 'same')) return null;
    if (isAbout) when ??= time;
    edits.push(...own);
  }
  const isAboutTime =
    isFixed ||
    hasCue(instructions, 'swap') ||
    tokensOf(message, 'word').length === 0 ||
    (hasCue(instructions, 'is') && edits.length === 0);
  if (when && isAboutTime) edits.push({ kind: 'move', when });
  const isRestated = !isFixed && edits.every((edit) => changesNothing(edit, target));
  return edits.length === 0 || isRestated ? null : { target: target.ref, edits };
}

/** However it is worded, saying that an item of the card was not eaten takes it off. */
function removeDenied(message: Message, target: Target, turn: Turn): Revision | null {
  const { eating, correction } = TALK_WORDS[message.language];
  const denials = [eating.skipped, eating.retracted, correction.denied].flatMap((cues) =>
    cues.findAll(message.key),
  );
  const wentToOthers = eating.others.test(message.key) && !eating.shared.test(message.key);
  if (
    (denials.length === 0 && !wentToOthers) ||
    eating.harmless.test(message.key) ||
    newTime(message, target, turn)
  )
    return null;
  const matches = readOccasion(without(message, denials), turn)
    .parts.map((part) => matchPart(part, target, turn))
    .filter(
      ({ part, likeness }) => likeness || part.kind !== 'food' || part.mention.food.kind !== 'unplaced',
    );
  const isAll = new Set(matches.flatMap(({ items }) => items)).size === target.items.length;
  // "My son had pizza too" and "no more pizza for me" do not take back the whole meal.
  if (matches.length === 0 || isAll || matches.some(({ likeness }) => likeness !== 'same')) return null;
  return { target: target.ref, edits: [{ kind: 'remove', items: matches.flatMap(({ items }) => items) }] };
}

/** "My breakfast with a banana instead of toast" tells a whole meal, even while that usual's card is up. */
function startsAfresh(message: Message, turn: Turn): boolean {
  const [first] = usualMentions(message, turn);
  if (first?.start !== 0) return false;
  const isJoined = message.tokens.find(({ start }) => start >= first.end)?.kind === 'joiner';
  return isJoined || mentionsOf(readOccasion(message, turn).parts).some(({ role }) => role !== 'main');
}

/** A change to the last card or to a logged entry. Null when the message is something else. */
export function readCorrection(
  whole: Message,
  turn: Turn,
): Partial<Pick<Reading, 'revision' | 'remark'>> | null {
  if (whole.text.length > LONGEST_CORRECTION || tokensOf(whole, 'same').length > 0) return null;
  const target = latestTarget(turn);
  const { cancel, erase } = TALK_WORDS[whole.language].correction;
  const mayErase = erase.test(whole.key);
  if (!target && turn.account.entries.length === 0 && !mayErase && !cancel.test(whole.key)) return null;
  const message = withoutOtherTalk(whole);
  if (isCancelling(message, turn)) {
    return target ? { revision: { target: target.ref, edits: [{ kind: 'cancel' }] } } : { remark: 'okay' };
  }

  const instructions = readInstructions(message, turn);
  if (startsAfresh(message, turn)) return null;
  const revision =
    (target && (reviseTarget(message, instructions, target, turn) ?? removeDenied(whole, target, turn))) ??
    reviseOlderEntry(message, instructions, turn);
  if (revision) return { revision };
  const isOnlyErasing = instructions.every((each) => each.cues.has('erase') && namedParts(each).length <= 1);
  return mayErase && isOnlyErasing && !saysAte(message) ? { remark: 'nothingToChange' } : null;
}
