import { languageOf } from '@tracker/core/messages/language';
import { LOCALES, type DietTag, type Locale } from '@tracker/core/records/vocabulary';
import { foldText, sliceText, type FoldedText } from '@tracker/core/text/cues';

import type { Lesson } from '../reading';
import { DIET_RULES, GROUP_TAGS, type Diet } from './diets';
import { MEMORY_TEXTS } from './memory-texts';
import { kindOf, statementsIn, topicIn, type Statement } from './statements';
import { subjectsIn } from './subjects';
import { MEMORY_WORDS } from './words/all';
import type { Stance } from './words/memory-words';

/** A memory item or a lesson. Only its text says what it is about, and it may be in any language. */
export type Noted = Pick<Lesson, 'kind' | 'text' | 'dietTags'>;

const WORDINGS = LOCALES.flatMap((locale) =>
  Object.entries(MEMORY_TEXTS[locale]).map(([name, text]) => {
    const [lead = '', tail] = foldText(text).key.split('_');
    return { locale, name, lead, tail };
  }),
);

/** Reads back a text that `lessonFrom` wrote. */
function fromOwnWording(phrase: FoldedText, locale: Locale): Statement[] {
  const { key } = phrase;
  const { name, lead, tail } =
    WORDINGS.find(
      (wording) =>
        wording.locale === locale &&
        (wording.tail === undefined
          ? key === wording.lead
          : key.startsWith(wording.lead) && key.endsWith(wording.tail)),
    ) ?? {};
  if (lead === undefined) return [];
  if (tail === undefined) return [{ form: 'diet', diet: name as Diet }];
  const subjects = subjectsIn(sliceText(phrase, lead.length, key.length - tail.length), locale);
  return subjects.map((subject) => ({ form: 'stance', stance: name as Stance, subject }));
}

function firstFound<Found>(
  locales: readonly Locale[],
  find: (locale: Locale) => Found[],
): Found[] | undefined {
  for (const locale of locales) {
    const found = find(locale);
    if (found.length > 0) return found;
  }
  return undefined;
}

function localesFrom(first: Locale): Locale[] {
  return [first, ...LOCALES.filter((locale) => locale !== first)];
}

export function beliefsOf({ kind, text }: Noted, locale: Locale): Statement[] {
  const phrase = foldText(text);
  const locales = localesFrom(locale);
  const ofKind = (statements: Statement[]): Statement[] =>
    statements.filter((found) => kindOf(found) === kind);
  const topicsIn = (each: Locale): Statement[] => {
    const { goals, facts, diets } = MEMORY_WORDS[languageOf(each)];
    const diet = kind === 'restriction' ? topicIn(phrase.key, diets) : null;
    const topic =
      kind === 'goal' ? topicIn(phrase.key, goals) : kind === 'fact' ? topicIn(phrase.key, facts) : null;
    if (diet) return [{ form: 'diet', diet }];
    return topic ? [{ form: 'words', kind, topic, phrase }] : [];
  };
  return (
    firstFound(locales, (each) => ofKind(fromOwnWording(phrase, each))) ??
    firstFound(locales, (each) => ofKind(statementsIn(phrase, each))) ??
    firstFound(locales, topicsIn) ?? [{ form: 'words', kind, topic: null, phrase }]
  );
}

/** The tags of every kind of food that the words name, in any language: "No dairy, please". */
export function tagsNamedIn(key: string): DietTag[] {
  return Object.values(MEMORY_WORDS).flatMap(({ groups }) => {
    let rest = key;
    // Narrow groups are listed first and blanked, so that 豚肉 is not read again as 肉.
    return groups.flatMap(([group, names]) => {
      const before = rest;
      rest = names.erase(rest);
      return rest === before ? [] : GROUP_TAGS[group];
    });
  });
}

/** What suggestions must leave out because of a statement. */
export function tagsRuledOut(statement: Statement): readonly DietTag[] {
  if (statement.form === 'diet') return DIET_RULES[statement.diet];
  if (statement.form === 'words')
    return statement.kind === 'restriction' ? tagsNamedIn(statement.phrase.key) : [];
  const { stance, subject } = statement;
  if (stance === 'like') return [];
  if (subject.tags.length > 0 || stance === 'dislike') return subject.tags;
  if (stance === 'avoid') return subject.food ? [] : tagsNamedIn(subject.key);
  // An allergy to prawns is taken as one to shellfish: too wide is the safe mistake.
  return subject.food?.tags.length === 1 ? subject.food.tags : tagsNamedIn(subject.key);
}

function textOf(statement: Statement, locale: Locale): string {
  if (statement.form === 'diet') return MEMORY_TEXTS[locale][statement.diet];
  if (statement.form === 'words') return statement.phrase.text.replace(/^./, (first) => first.toUpperCase());
  const { text } = statement.subject;
  const name = text === text.toUpperCase() && text.length > 3 ? text.toLowerCase() : text;
  return MEMORY_TEXTS[locale][statement.stance].replace('_', () => name);
}

export function lessonFrom(statement: Statement, locale: Locale): Lesson {
  const dietTags = [...new Set(tagsRuledOut(statement))];
  return { kind: kindOf(statement), text: textOf(statement, locale), dietTags, replaces: [] };
}
