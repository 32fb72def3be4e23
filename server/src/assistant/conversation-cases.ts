import { readFileSync } from 'node:fs';

import type { Locale } from '@tracker/core/records/vocabulary';

import type { Reply } from './compose-reply';
import { Conversation } from './conversation';
import type { Speaker } from './model-reader/configured-speaker';

/** What a reply must hold. docs/assistant.md explains each key. */
interface Expectation {
  entries?: number;
  items?: number;
  kcal?: [low: number, high: number];
  usual?: boolean;
  day?: string;
  referral?: boolean;
  learned?: string[];
  textHas?: string;
  textLacks?: string[];
}

export interface ConversationCase {
  id: string;
  group: string;
  lang: Locale;
  usuals: object[];
  turns: { say: string; expect?: Expectation; confirm?: boolean }[];
}

export function readCases(file: string | URL): ConversationCase[] {
  const lines = readFileSync(file, 'utf8').split('\n');
  return lines.filter((line) => line.trim()).map((line) => JSON.parse(line) as ConversationCase);
}

function unmetKeys(
  expect: Expectation,
  { proposedEntries: entries, text, learned, referral }: Reply,
): string[] {
  const kcal = entries.reduce((sum, entry) => sum + entry.kcal, 0);
  const kinds = (list: string[]): string => [...new Set(list)].sort().join();
  const holds: Record<keyof Expectation, () => boolean> = {
    entries: () => entries.length === expect.entries,
    items: () => entries.flatMap((entry) => entry.items).length === expect.items,
    kcal: () => entries.length > 0 && expect.kcal![0] <= kcal && kcal <= expect.kcal![1],
    usual: () => entries.some((entry) => entry.source === 'usual') === expect.usual,
    day: () => entries[0]?.day === expect.day,
    referral: () => referral === expect.referral,
    learned: () => kinds(learned.map(({ kind }) => kind)) === kinds(expect.learned!),
    textHas: () => text.includes(expect.textHas!),
    textLacks: () => !expect.textLacks!.some((word) => text.toLowerCase().includes(word)),
  };
  return (Object.keys(expect) as (keyof Expectation)[]).filter((key) => !holds[key]());
}

function describe({ proposedEntries, text }: Reply): string {
  const entries = proposedEntries.map(
    ({ day, items }) => `${day} ${items.map(({ name, kcal }) => `${name} ${kcal}`).join(' + ')}`,
  );
  return entries.join('; ') || JSON.stringify(text);
}

function accountFor({ lang, usuals }: ConversationCase): Conversation {
  const conversation = new Conversation({ locale: lang });
  for (const usual of usuals) conversation.add('usualMeal', usual);
  return conversation;
}

function missAt({ turns }: ConversationCase, position: number, reply: Reply): string | null {
  const expect = turns[position]?.expect ?? {};
  const unmet = unmetKeys(expect, reply);
  if (unmet.length === 0) return null;
  const said = turns.slice(0, position + 1).map((turn) => turn.say);
  const wanted = unmet.map((key) => `${key} ${JSON.stringify(expect[key as keyof Expectation])}`);
  return `${said.join(' → ')}: wanted ${wanted.join(', ')}; got ${describe(reply)}`;
}

/** Plays a case in a new account. Null when every turn meets its expectation, else the first that does not. */
export function firstMiss(played: ConversationCase): string | null {
  const conversation = accountFor(played);
  for (const [position, { say, confirm }] of played.turns.entries()) {
    const miss = missAt(played, position, conversation.say(say));
    if (miss) return miss;
    if (confirm) conversation.confirm();
  }
  return null;
}

/** `firstMiss` with a model, which may fail to put up the card that a turn confirms. */
export async function firstMissWith(speak: Speaker, played: ConversationCase): Promise<string | null> {
  const conversation = accountFor(played);
  for (const [position, { say, confirm }] of played.turns.entries()) {
    const miss = missAt(played, position, await speak(conversation, say));
    if (miss) return miss;
    if (confirm && conversation.rows('card').length > 0) conversation.confirm();
  }
  return null;
}
