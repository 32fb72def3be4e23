import type { Locale } from '@tracker/core/records/vocabulary';
import { withoutClauses, type Clause } from '@tracker/core/text/clauses';
import type { FoldedText } from '@tracker/core/text/cues';

import { readFoods } from '../../foods/read-foods';
import type { Turn } from '../account-view';
import type { MemoryReading } from '../reading';
import { readConcern } from '../safety/read-concern';
import { languageOf, parseMessage, type Message } from '../wording/grammar';
import { lessonFrom } from './beliefs';
import { statementsIn, type Statement } from './statements';
import { isNamedFood, stripped, subjectsIn, trimmed } from './subjects';
import { withdrawalIn, type Withdrawal } from './withdrawals';
import { MEMORY_WORDS } from './words/all';
import type { MemoryWords } from './words/memory-words';

/** A clause without its padding, and what bears on whether it can teach anything. */
interface Remark {
  clause: Clause;
  phrase: FoldedText;
  isToRemember: boolean;
  isAboutOthers: boolean;
  isPassing: boolean;
}

// "Today, no dairy": a clause this short only sets the scene for the next.
const SCENE_SETTING_LENGTH = 12;

function remarksIn({ clauses }: Message, words: MemoryWords): Remark[] {
  const remarks: Remark[] = [];
  for (const clause of clauses) {
    const previous = remarks.at(-1)?.clause.sentence === clause.sentence ? remarks.at(-1) : undefined;
    const padded = stripped(clause, words.openers, words.closers);
    const request = words.remember.find(padded.key);
    const asked =
      request && (request.start === 0 ? trimmed(padded, request.end) : trimmed(padded, 0, request.start));
    const other = words.others.find(clause.key);
    const self = words.self.find(other ? words.others.erase(clause.key) : clause.key);
    const isSceneSet = previous?.isPassing === true && previous.clause.key.length <= SCENE_SETTING_LENGTH;
    remarks.push({
      clause,
      phrase: asked ? stripped(asked, words.openers, words.closers) : padded,
      isToRemember: request !== null,
      isAboutOthers: other ? !self || other.start < self.start : !self && previous?.isAboutOthers === true,
      isPassing: isSceneSet || words.passing.test(words.lasting.erase(clause.key)),
    });
  }
  return remarks;
}

function statementsOf(remark: Remark, locale: Locale, words: MemoryWords): Statement[] {
  const { clause, phrase, isToRemember, isAboutOthers, isPassing } = remark;
  if (isPassing || (clause.isAsked && !isToRemember) || words.reported.test(clause.key)) return [];
  const statements = statementsIn(phrase, locale);
  if (isAboutOthers) return statements.filter((each) => each.form === 'words' && each.topic === 'family');
  const isBareRequest = statements.length === 0 && isToRemember && phrase.key.length > 3;
  return isBareRequest ? [{ form: 'words', kind: 'fact', topic: null, phrase }] : statements;
}

/** The clauses that carry a list on past a comma: "allergic to peanuts, shellfish and eggs". */
function listedBeside(remarks: readonly Remark[], index: number, locale: Locale): Remark[] {
  const step = ['ja', 'ko'].includes(locale) ? -1 : 1;
  const listed: Remark[] = [];
  for (let at = index + step; ; at += step) {
    const next = remarks[at];
    if (!next || next.clause.sentence !== remarks[index]?.clause.sentence || next.clause.isAsked)
      return listed;
    const subjects = subjectsIn(next.phrase, locale);
    if (subjects.length === 0 || !subjects.every(isNamedFood) || /^(an?|un[ae]?) /.test(next.phrase.key))
      return listed;
    listed.push(next);
  }
}

/** "I love pizza, just had two slices" needs its first clause to say what was eaten. */
function isNeededForMeal(statements: readonly Statement[], rest: string, locale: Locale): boolean {
  const { reported } = MEMORY_WORDS[languageOf(locale)];
  return (
    statements.every((each) => each.form === 'stance' && each.stance === 'like') &&
    reported.test(parseMessage(rest, languageOf(locale)).key) &&
    readFoods(rest, locale, []).every(({ food }) => food.kind === 'unplaced')
  );
}

/** `rest` is the message without the clauses that taught or withdrew something. */
export function readMemory(turn: Turn): MemoryReading & { rest: string } {
  const { text, locale } = turn.request;
  const language = languageOf(locale);
  const words = MEMORY_WORDS[language];
  // In Chinese this comma only ever separates the items of a list.
  const message = parseMessage(language === 'zh' ? text.replaceAll('、', '和') : text, language);
  const remarks = remarksIn(message, words);
  const statements: Statement[] = [];
  const withdrawals: Withdrawal[] = [];
  const used = new Set<Clause>();

  remarks.forEach((remark, index) => {
    if (used.has(remark.clause)) return;
    const isAside = remark.isAboutOthers || remark.isPassing || words.reported.test(remark.clause.key);
    const withdrawal = isAside ? null : withdrawalIn(remark.phrase, turn, remark.clause.isAsked);
    const found = withdrawal ? withdrawal.remains : statementsOf(remark, locale, words);
    if (withdrawal) withdrawals.push(withdrawal);
    if (withdrawal || found.length > 0) used.add(remark.clause);
    statements.push(...found);
    const [first] = found;
    if (withdrawal || first?.form !== 'stance') return;
    for (const { clause, phrase } of listedBeside(remarks, index, locale)) {
      used.add(clause);
      statements.push(...subjectsIn(phrase, locale).map((subject) => ({ ...first, subject })));
    }
  });
  if (used.size === 0) return { learn: [], forget: [], rest: text };

  for (const { clause, phrase } of remarks) if (phrase.key === '') used.add(clause);
  const rest = withoutClauses(message, message.clauses, used);
  // A goal or a fact told along with an injury is about the injury, which is never kept.
  const isHurt = ['pain', 'emergency'].includes(readConcern(text, locale) ?? '');
  const forget = withdrawals.flatMap(({ items }) => items.map(({ id }) => id));
  return {
    learn: statements
      .filter(({ form }) => !isHurt || form !== 'words')
      .map((each) => lessonFrom(each, locale)),
    forget,
    nothingToForget: withdrawals.length > 0 && forget.length === 0,
    rest: withdrawals.length === 0 && isNeededForMeal(statements, rest, locale) ? text : rest,
  };
}
