import type { Message } from '@tracker/core/messages/message';
import { overlaps } from '@tracker/core/messages/phrases';
import type { Clause } from '@tracker/core/text/clauses';

import type { FoodMention } from '../../foods/mention';
import type { Turn } from '../account-view';
import type { Reading } from '../reading';
import { readConcern } from '../safety/read-concern';
import { isWordedAsQuestion, splitAt } from '../wording/grammar';
import { foodsIn, isPlaced, without } from './texts';
import { TALK_WORDS } from './words/all';
import type { EatingWords } from './words/talk-words';

/** `unsaid` is a clause with no sign either way, such as a bare list of foods. It counts as eaten. */
type Verdict = 'eaten' | 'unsaid' | 'asked' | 'skipped' | 'planned' | 'others' | 'aside';

interface Judged extends Clause {
  verdict: Verdict;
  hasTime: boolean;
  hasNumber: boolean;
  /** A colon ends it: "tomorrow: eggs and toast". */
  isHeading: boolean;
}

export interface Eaten {
  /** The message with every other clause blanked. */
  message: Message;
  /** The user says in so many words that they ate. */
  isStated: boolean;
  hasDropped: boolean;
}

type FoodsOf = (clause: Clause) => FoodMention[];
type Context = Pick<Reading, 'concern' | 'question'>;

function clausesOf(message: Message, { opening, closing }: EatingWords): Clause[] {
  return splitAt(message, opening, closing);
}

function verdictOn(clause: Clause, message: Message, words: EatingWords): Verdict {
  const key = words.harmless.erase(clause.key);
  const saysAte = words.ate.test(key);
  if (!words.request.test(key)) {
    if (isWordedAsQuestion(clause.key, message.language) || (clause.isAsked && !saysAte)) return 'asked';
  }
  if (words.others.test(key) && !words.shared.test(key)) return 'others';
  if (words.skipped.test(key)) return 'skipped';
  if (words.planned.test(key) && !words.ate.test(words.planned.erase(key))) return 'planned';
  if (saysAte) return 'eaten';
  return words.aside.test(key) ? 'aside' : 'unsaid';
}

function counts({ verdict }: Judged): boolean {
  return verdict === 'eaten' || verdict === 'unsaid';
}

/** A clause with no verb of its own goes on with the list before it: "my son had nuggets, fries and a cola". */
function continuesList(clause: Judged, previous: Judged, words: EatingWords, foodsOf: FoodsOf): boolean {
  if (clause.verdict !== 'unsaid' || counts(previous) || words.contrast.test(clause.key)) return false;
  if (previous.verdict === 'planned' && previous.isHeading) return true;
  return previous.verdict !== 'skipped' && !clause.hasTime && foodsOf(previous).some(isPlaced);
}

/** Where the verb comes last, a bare food can be the object of the next clause: "ラーメン、食べたい". */
function isObjectOf(clause: Judged, previous: Judged, foodsOf: FoodsOf): boolean {
  if (previous.verdict !== 'unsaid' || previous.hasNumber || clause.hasTime) return false;
  return !counts(clause) && clause.verdict !== 'asked' && !foodsOf(clause).some(isPlaced);
}

/** "So I had one", "and I had two slices": eating with no food named is of the food just spoken of. */
function eatsTheSame(clause: Judged, words: EatingWords, foodsOf: FoodsOf): boolean {
  const saysSo = words.gaveIn.test(clause.key);
  if (!saysSo && clause.verdict !== 'eaten') return false;
  const foods = foodsOf(clause);
  return !foods.some(isPlaced) && (saysSo || foods.some(({ said, amount }) => !said && amount?.unit));
}

/** Carries verdicts along lists, and to the foods that a later "but I didn't" or "so I had one" is about. */
function spreadVerdicts(clauses: Judged[], words: EatingWords, foodsOf: FoodsOf): void {
  for (const [at, clause] of clauses.entries()) {
    const previous = clauses[at - 1];
    if (!previous) continue;
    const isSameSentence = previous.sentence === clause.sentence;
    if (words.retracted.test(clause.key)) {
      const meant = clauses.slice(Math.max(0, at - 2), at).findLast((each) => foodsOf(each).some(isPlaced));
      if (meant) meant.verdict = 'skipped';
      clause.verdict = 'skipped';
    } else if (!counts(previous) && eatsTheSame(clause, words, foodsOf)) previous.verdict = 'eaten';
    else if (isSameSentence && continuesList(clause, previous, words, foodsOf))
      clause.verdict = previous.verdict;
    else if (isSameSentence && words.verbComesLast && isObjectOf(clause, previous, foodsOf))
      previous.verdict = clause.verdict;
  }
}

/** Beside a question about food or a complaint, a bare food is its subject: "pizza and chips, is that a lot?". */
function dropSubjects(clauses: Judged[], { concern, question }: Context, { request }: Turn): void {
  const isAboutFood = question !== null && ('foods' in question || question.about === 'suggestion');
  for (const clause of clauses.filter(({ verdict }) => verdict === 'unsaid')) {
    const isComplaint =
      concern && (readConcern(clause.text, request.locale) || !(clause.hasNumber || clause.hasTime));
    if (isComplaint || (isAboutFood && (!clause.hasTime || question.about !== 'suggestion')))
      clause.verdict = 'aside';
  }
}

/** Keeps the clauses that tell of what the user ate, and drops questions, plans and other people's food. */
export function eatenPart(message: Message, context: Context, turn: Turn): Eaten {
  const words = TALK_WORDS[message.language].eating;
  const marks = message.tokens.filter(({ kind }) => kind === 'time' || kind === 'number');
  const clauses = clausesOf(message, words).map((clause): Judged => {
    const kinds = marks.filter((token) => overlaps(token, clause)).map(({ kind }) => kind);
    const verdict = verdictOn(clause, message, words);
    return {
      ...clause,
      verdict,
      hasTime: kinds.includes('time'),
      hasNumber: kinds.includes('number'),
      isHeading: message.key.charAt(clause.end) === ':',
    };
  });
  spreadVerdicts(clauses, words, (clause) => foodsIn(clause.text, message.language, turn));
  dropSubjects(clauses, context, turn);
  const dropped = clauses.filter((clause) => !counts(clause));
  return {
    message: without(message, dropped, ','),
    isStated: clauses.some(({ verdict }) => verdict === 'eaten'),
    hasDropped: dropped.some(({ verdict }) => verdict !== 'asked'),
  };
}

/** The message without its questions, plans and other people's food, none of which corrects a card. */
export function withoutOtherTalk(message: Message): Message {
  const { eating, correction } = TALK_WORDS[message.language];
  const isOtherTalk = (clause: Clause): boolean => {
    const verdict = verdictOn(clause, message, eating);
    const isInstruction = [correction.fix, correction.erase, correction.swap, correction.cancel].some(
      (cues) => cues.test(clause.key),
    );
    return (
      verdict === 'others' ||
      (verdict === 'aside' && !isInstruction) ||
      ((verdict === 'asked' || verdict === 'planned') && !isInstruction)
    );
  };
  return without(message, clausesOf(message, eating).filter(isOtherTalk), ',');
}
