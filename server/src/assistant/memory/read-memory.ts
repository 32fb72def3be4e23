import { languageOf, type Language } from '@tracker/core/messages/language';
import { messageIn } from '@tracker/core/messages/message';
import type { Locale } from '@tracker/core/records/vocabulary';
import { withoutClauses, type Clause } from '@tracker/core/text/clauses';
import { foldText, type FoldedText } from '@tracker/core/text/cues';

import { readFoods } from '../../foods/read-foods';
import type { Turn } from '../account-view';
import type { MemoryReading } from '../reading';
import { readConcern } from '../safety/read-concern';
import { parseUtterance, type Utterance } from '../wording/grammar';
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

function remarksIn({ clauses }: Utterance, words: MemoryWords): Remark[] {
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

/** "Peanuts make me itch, so I never touch them": an aversion to the one food of the clause before. */
function aboutEarlierFood(remark: Remark, earlier: Remark, locale: Locale, words: MemoryWords): Statement[] {
  const foodsOf = ({ phrase }: Remark): string[] =>
    readFoods(phrase.text, locale, []).flatMap(({ food, said }) => (food.kind === 'unplaced' ? [] : said));
  const [subject] = subjectsIn(earlier.phrase, locale).filter(({ tags }) => tags.length > 0);
  const [food, ...others] = subject ? [subject.text] : foodsOf(earlier);
  if (!food || others.length > 0 || earlier.isAboutOthers || foodsOf(remark).length > 0) return [];
  const { text, key } = remark.phrase;
  // With no pronoun, the food is the topic that the clause opens with: "el cerdo, ni lo pruebo".
  const { start, end } = words.pronouns.find(key) ?? { start: 0, end: 0 };
  const phrase = foldText(`${text.slice(0, start)}${food}${end === 0 ? ' ' : ''}${text.slice(end)}`);
  return statementsOf({ ...remark, phrase }, locale, words).filter(
    (each) => each.form === 'stance' && each.stance !== 'like' && each.subject.key === foldText(food).key,
  );
}

/** "Liver for lunch, I hate it" is still a lunch. */
function tellsOfMeal({ clause }: Remark, locale: Locale, words: MemoryWords): boolean {
  const { tokens } = messageIn(languageOf(locale), clause);
  return words.reported.test(clause.key) || tokens.some(({ kind }) => kind === 'time' || kind === 'number');
}

/** "I love pizza, just had two slices" needs its first clause to say what was eaten. */
function isNeededForMeal(statements: readonly Statement[], rest: string, locale: Locale): boolean {
  const { reported } = MEMORY_WORDS[languageOf(locale)];
  return (
    statements.every((each) => each.form === 'stance' && each.stance === 'like') &&
    reported.test(parseUtterance(rest, languageOf(locale)).key) &&
    readFoods(rest, locale, []).every(({ food }) => food.kind === 'unplaced')
  );
}

/** Takes out the commas that end no clause: "no pork for me, ever", and the one that Chinese keeps for lists. */
function withoutLooseCommas(typed: string, language: Language, { forGood }: MemoryWords): string {
  const text = language === 'zh' ? typed.replaceAll('、', '和') : typed;
  return text.replace(/,([^,.!\n]{2,20})(?=[,.!\n]|$)/g, (whole, tail: string) =>
    forGood.test(foldText(tail).key) ? tail : whole,
  );
}

/** `rest` is the message without the clauses that taught or withdrew something. */
export function readMemory(turn: Turn): MemoryReading & { rest: string } {
  const { text, locale } = turn.request;
  const language = languageOf(locale);
  const words = MEMORY_WORDS[language];
  const message = parseUtterance(withoutLooseCommas(text, language, words), language);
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
    const earlier = remarks[index - 1];
    if (earlier && !used.has(earlier.clause) && !used.has(remark.clause)) {
      const carried = aboutEarlierFood(remark, earlier, locale, words);
      statements.push(...carried);
      if (carried.length > 0) used.add(remark.clause);
      if (carried.length > 0 && !tellsOfMeal(earlier, locale, words)) used.add(earlier.clause);
    }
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
