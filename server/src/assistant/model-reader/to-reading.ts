import { shiftDay } from '@tracker/core/diary/days';
import type { When } from '@tracker/core/messages/when';

import { InvalidAnswer } from '../../model/model';
import type { Concern, Edit, MemoryReading, Question, Reading, Revision } from '../reading';
import type { ChatAnswer, EditAnswer, QuestionAnswer } from './answer-schema';
import type { Briefing } from './briefing';
import { freeReply } from './free-reply';
import { PartReader } from './parts';

const MOST_URGENT_FIRST: readonly Concern[] = ['emergency', 'pain', 'medical'];
const FURTHEST_DAYS_BACK = 366;
const DEFAULT_AVERAGE_DAYS = 7;

function given<Value>(value: Value | null, what: string): Value {
  if (value === null) throw new InvalidAnswer(`${what} is missing.`);
  return value;
}

function pastTime(when: When, { turn: { today } }: Briefing): When {
  if (when.day && (when.day > today || when.day < shiftDay(today, -FURTHEST_DAYS_BACK))) {
    throw new InvalidAnswer(`A meal cannot have been eaten on ${when.day}.`);
  }
  return when;
}

function editFrom(answer: EditAnswer, itemCount: number, reader: PartReader, briefing: Briefing): Edit {
  const { kind, amount, stated, when } = answer;
  if (kind === 'cancel') return { kind };
  if (kind === 'move') return { kind, when: pastTime(given(when, 'The time to move to'), briefing) };
  if (kind === 'add') return { kind, parts: reader.parts(answer.parts) };
  const items = [...new Set(answer.items)];
  const exists = (item: number): boolean => Number.isInteger(item) && item >= 0 && item < itemCount;
  if (items.length === 0 || !items.every(exists)) throw new InvalidAnswer('An edit names no such item.');
  if (kind === 'remove') return { kind, items };
  if (kind === 'replace') return { kind, items, parts: reader.parts(answer.parts) };
  if (kind === 'scale') return { kind, items, times: given(amount, 'The amount to scale by').quantity };
  return { kind, items, amount: reader.amount(amount), stated: reader.stated(stated) };
}

function revisionFrom({ revision }: ChatAnswer, reader: PartReader, briefing: Briefing): Revision | null {
  if (!revision) return null;
  const { ref, items } = briefing.meals.pick(revision.target);
  return { target: ref, edits: revision.edits.map((edit) => editFrom(edit, items.length, reader, briefing)) };
}

function questionFrom(answer: QuestionAnswer, reader: PartReader, today: string): Question {
  const { about, nutrient, day, slot, days } = answer;
  if (about === 'remaining' || about === 'eaten') return { about, nutrient, day: day ?? today };
  if (about === 'meals') return { about, day: day ?? today };
  if (about === 'average') return { about, days: days ?? DEFAULT_AVERAGE_DAYS };
  if (about === 'suggestion') return { about, slot };
  if (about !== 'fit' && about !== 'numbers') return { about };
  const parts = reader.parts(answer.parts);
  return {
    about,
    foods: parts.flatMap((part) => (part.kind === 'food' ? [part.mention] : [])),
    usuals: parts.filter((part) => part.kind === 'usual'),
  };
}

function memoryFrom(
  { learn, forget }: ChatAnswer,
  concern: Concern | null,
  { memory }: Briefing,
): MemoryReading {
  const idsOf = (shown: string[]): string[] => shown.map((id) => memory.pick(id).id);
  // What is told along with an injury may be about the injury, which is never kept. A diet is not.
  const isHurt = concern === 'pain' || concern === 'emergency';
  return {
    learn: learn
      .filter(({ dietTags }) => !isHurt || dietTags.length > 0)
      .map((lesson) => ({ ...lesson, text: lesson.text.trim(), replaces: idsOf(lesson.replaces) })),
    forget: idsOf(forget),
  };
}

function isAnsweredByRule({ concern, memory, question, meals, revision, saveUsual }: Reading): boolean {
  const lists = [meals, memory.learn, memory.forget];
  return Boolean(concern ?? question ?? revision ?? saveUsual) || lists.some((list) => list.length > 0);
}

/** What the model read, under the rules that hold whatever it says. Throws `InvalidAnswer`. */
export function toReading(answer: ChatAnswer, briefing: Briefing, builtIn: Reading): Reading {
  const { turn } = briefing;
  const { saveUsual } = answer;
  const reader = new PartReader(briefing);
  const concern =
    MOST_URGENT_FIRST.find((each) => each === builtIn.concern || each === answer.concern) ?? null;
  const reading: Reading = {
    concern,
    memory: memoryFrom(answer, concern, briefing),
    question: answer.question && questionFrom(answer.question, reader, turn.today),
    meals: answer.meals
      .filter(({ parts }) => parts.length > 0)
      .map(({ when, parts }) => ({ when: pastTime(when, briefing), parts: reader.parts(parts) })),
    revision: revisionFrom(answer, reader, briefing),
    saveUsual: saveUsual && {
      name: saveUsual.name?.trim() ?? null,
      target: saveUsual.target === null ? null : briefing.meals.pick(saveUsual.target).ref,
      replace: saveUsual.replace,
    },
    remark: answer.remark,
  };
  if (isAnsweredByRule(reading)) return reading;
  // A question that code can answer from the diary is never left to a model's own words.
  if (builtIn.question) return { ...reading, question: builtIn.question };
  if (!answer.reply?.trim()) return reading;
  const usedMemoryIds = turn.account.memory.map(({ id }) => id);
  return { ...reading, freeReply: { text: freeReply(answer.reply), usedMemoryIds } };
}
