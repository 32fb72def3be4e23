import type { Message } from '@tracker/core/messages/message';
import { splitClauses } from '@tracker/core/text/clauses';
import type { Span } from '@tracker/core/text/cues';

import type { Turn } from '../account-view';
import type { MealPart } from '../reading';
import { isBare, readOccasion } from './parts';
import { partOfMessage, saysAte, tokensOf, without } from './texts';
import { TALK_WORDS } from './words/all';
import type { CorrectionWords } from './words/talk-words';

type Cue = keyof CorrectionWords;
type Action = 'swap' | 'remove' | 'add' | 'fix';

/** One thing that a correction asks for. */
export interface Instruction {
  action: Action;
  cues: Set<Cue>;
  /** A cue to fix comes no later than its foods, unlike in "had a burger, it was huge". */
  leadsWithFix: boolean;
  /** Its words without the cues. */
  rest: Message;
  parts: MealPart[];
}

// In this order, so that "no wait" is not a removal and "delete that" names no item.
const TAKEN_OUT: readonly Cue[] = ['swap', 'withIt', 'also', 'itWas', 'fix', 'erase', 'leftOver', 'remove'];
const LEFT_IN: readonly Cue[] = ['is', 'more', 'multiple', 'fresh', 'only', 'each'];

interface CuedClause extends Span {
  cues: Set<Cue>;
  spans: Span[];
}

function cuedClause({ key, start, end }: Span & { key: string }, words: CorrectionWords): CuedClause {
  const cues = new Set(LEFT_IN.filter((cue) => words[cue].test(key)));
  const spans: Span[] = [];
  for (const cue of TAKEN_OUT) {
    const isNew = (found: Span): boolean =>
      !spans.some((span) => span.start <= found.start && found.end <= span.end);
    const found = words[cue].findAll(key).filter(isNew);
    if (found.length > 0) cues.add(cue);
    spans.push(...found);
  }
  return {
    start,
    end,
    cues,
    spans: spans.map((span) => ({ start: span.start + start, end: span.end + start })),
  };
}

function actionOf(cues: ReadonlySet<Cue>): Action {
  if (cues.has('swap')) return 'swap';
  if (cues.has('remove') || cues.has('erase') || cues.has('leftOver')) return 'remove';
  const isAddition = cues.has('withIt') || (cues.has('also') && !cues.has('itWas'));
  return isAddition || (cues.has('more') && !cues.has('fix') && !cues.has('itWas')) ? 'add' : 'fix';
}

function actionOfAll(clauses: readonly CuedClause[]): Action {
  const actions = clauses.map(({ cues }) => actionOf(cues));
  return actions.includes('swap') ? 'swap' : (actions.find((action) => action !== 'fix') ?? 'fix');
}

function clausesOf(message: Message, words: CorrectionWords): CuedClause[] {
  const { verbComesLast } = TALK_WORDS[message.language].eating;
  const startsInstruction = (joiner: Span): boolean => {
    const { cues } = cuedClause(
      { key: message.key.slice(joiner.end, joiner.end + 14).trim(), start: 0, end: 0 },
      words,
    );
    return TAKEN_OUT.some((cue) => cues.has(cue) && cue !== 'withIt') && !verbComesLast;
  };
  const joiners = message.tokens.filter(
    (token, at) => at > 1 && token.kind === 'joiner' && startsInstruction(token),
  );
  return splitClauses(message, { findAll: () => joiners }).map((clause) => cuedClause(clause, words));
}

/** A swap reaches over the whole message; otherwise each removal or addition starts an instruction. */
function grouped(clauses: CuedClause[]): CuedClause[][] {
  if (clauses.some(({ cues }) => cues.has('swap'))) return [clauses];
  const groups: CuedClause[][] = [];
  for (const clause of clauses) {
    const group = groups.at(-1);
    const current = actionOfAll(group ?? []);
    const action = actionOf(clause.cues);
    if (group && current !== 'remove' && (action === 'fix' || action === current)) group.push(clause);
    else groups.push([clause]);
  }
  return groups;
}

function fixComesFirst(clauses: CuedClause[], bare: Message): boolean {
  const fixAt =
    clauses.find((clause) => clause.cues.has('fix') || clause.cues.has('itWas'))?.start ?? Infinity;
  const hasWordsBefore = tokensOf(bare, 'word').some(({ end }) => end <= fixAt);
  const isApology = !tokensOf(bare, 'word').some(({ start }) => start >= fixAt) && !saysAte(bare);
  return fixAt < Infinity && (!hasWordsBefore || isApology);
}

/** Empty for a message that plainly tells of eating something, with no cue to a correction. */
export function readInstructions(message: Message, turn: Turn): Instruction[] {
  const words = TALK_WORDS[message.language].correction;
  const clauses = clausesOf(message, words);
  if (/^[+&]/.test(message.key)) clauses[0]?.cues.add('also');
  const isCued = clauses.some(({ cues }) => cues.has('more') || TAKEN_OUT.some((cue) => cues.has(cue)));
  if (!isCued && saysAte(message) && tokensOf(message, 'word').length > 1) return [];
  const groups = grouped(clauses);
  const bare = without(
    message,
    groups.flat().flatMap(({ spans }) => spans),
  );
  const leadsWithFix = fixComesFirst(clauses, bare);
  const sides = words.swapSides.findAll(message.key);
  return groups.map((group) => {
    const cues = new Set(group.flatMap((clause) => [...clause.cues]));
    const action = actionOfAll(group);
    // Each side of a swap is a food of its own, and must not be read as one longer name.
    const source =
      action === 'swap' ? without(message, [...group.flatMap(({ spans }) => spans), ...sides], ',') : bare;
    const rest = partOfMessage(source, group[0]?.start ?? 0, group.at(-1)?.end);
    return { action, cues, leadsWithFix, rest, parts: readOccasion(rest, turn).parts };
  });
}

/** The parts that name a food that is known, a usual, or an unknown food with the user's figure. */
export function namedParts({ parts }: Instruction): MealPart[] {
  return parts.filter((part) => part.kind !== 'food' || !isBare(part.mention));
}

export function hasCue(instructions: readonly Instruction[], ...wanted: Cue[]): boolean {
  return instructions.some(({ cues }) => wanted.some((cue) => cues.has(cue)));
}
