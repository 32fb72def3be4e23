import { localeFor } from '@tracker/core/messages/language';
import { messageIn, parseMessage, type Message } from '@tracker/core/messages/message';
import { foldText } from '@tracker/core/text/cues';
import { awaitsChoice, readPlainReference, type PlainReference } from '@tracker/core/usuals/usual-card';

import type { Turn } from '../account-view';
import { latestTarget } from '../meals/targets';
import { readMemory } from '../memory/read-memory';
import { readQuestion } from '../questions/read-question';
import { EMPTY_READING, type MealPart, type MealReading, type Reading, type Remark } from '../reading';
import { readConcern } from '../safety/read-concern';
import { parseUtterance } from '../wording/grammar';
import { readAnswer } from './answers';
import { readCorrection } from './corrections';
import { eatenPart, type Eaten } from './eaten';
import { readOccasions } from './occasions';
import { hasFood, isBare } from './parts';
import { readSaving } from './saving';
import { blanked, isPlaced, tokensOf } from './texts';
import { TALK_WORDS } from './words/all';

// Up to this many unknown words with no verb may be the name of a dish; more are chatter.
const LONGEST_BARE_NAME = 2;

function plainReading({ when, servings }: PlainReference, { request }: Turn): Reading {
  const parts = servings.map(({ usual, times }): MealPart => ({
    kind: 'usual',
    usualIds: [usual.id],
    said: request.text,
    times,
    amount: null,
    stated: null,
  }));
  return { ...EMPTY_READING, meals: [{ when, parts }] };
}

function courtesyIn({ key, language }: Message): Remark | null {
  const words = TALK_WORDS[language].reply;
  return (['thanks', 'farewell', 'greeting'] as const).find((remark) => words[remark].test(key)) ?? null;
}

function isQuestion(message: Message): boolean {
  return tokensOf(message, 'word').length > 0 && parseUtterance(message.text, message.language).isAsked;
}

/** Words that name no known food are a meal only when the message is plainly about eating them. */
function isUnknownMeal({ parts, when }: MealReading, eaten: Eaten, isAboutElse: boolean): boolean {
  const named = parts.flatMap((part) =>
    part.kind === 'food' && !isBare(part.mention) && part.mention.role !== 'without' ? [part.mention] : [],
  );
  if (named.length === 0) return false;
  if (eaten.isStated) return true;
  const isShort = tokensOf(eaten.message, 'word').length <= LONGEST_BARE_NAME;
  return (
    !isAboutElse && !eaten.hasDropped && (isShort || when.slot !== null || named.some(({ amount }) => amount))
  );
}

function withoutUnknownWords(meal: MealReading): MealReading {
  const isKept = (part: MealPart): boolean =>
    part.kind !== 'food' || isPlaced(part.mention) || part.mention.stated !== null;
  return { ...meal, parts: meal.parts.filter(isKept) };
}

function readMeals(message: Message, reading: Reading, turn: Turn): Pick<Reading, 'meals' | 'remark'> {
  const { concern, question, memory } = reading;
  const eaten = eatenPart(message, reading, turn);
  const isOkay =
    !eaten.hasDropped &&
    TALK_WORDS[message.language].reply.yes.test(message.key) &&
    tokensOf(message, 'word').length <= LONGEST_BARE_NAME;
  const isDoubt = TALK_WORDS[message.language].reply.doubt.test(message.key) && latestTarget(turn) !== null;
  const courtesy = isDoubt ? 'doubt' : (courtesyIn(message) ?? (isOkay ? 'okay' : null));
  const isAboutElse =
    Boolean(concern ?? question ?? courtesy) || memory.learn.length + memory.forget.length > 0;
  const occasions = readOccasions(eaten.message, turn);
  const meals = occasions
    .filter((meal) => hasFood(meal) || isUnknownMeal(meal, eaten, isAboutElse))
    .map((meal) => (concern && hasFood(meal) ? withoutUnknownWords(meal) : meal));
  const mentionsFood =
    eaten.hasDropped ||
    occasions.some(({ parts }) => parts.some((part) => part.kind === 'food' && isPlaced(part.mention)));
  if (meals.length > 0) return { meals, remark: null };
  const isOffTopic = !eaten.hasDropped && isQuestion(message);
  return { meals, remark: courtesy ?? (isOffTopic ? 'offTopic' : mentionsFood ? 'noMeal' : null) };
}

/** The built-in reader: one engine for every language, which needs no model. It reads no photos. */
export function readMessage(turn: Turn): Reading {
  const { request, account } = turn;
  if ((request.kind ?? 'chat') !== 'chat') return EMPTY_READING;
  const whole = parseMessage(request.text, request.locale);
  // The device has made this very card already, unless the assistant was waiting for an answer.
  const plain = readPlainReference(whole, request, account.usuals, account.entries);
  if (plain && !awaitsChoice(account.messages)) return plainReading(plain, turn);

  const concern = readConcern(request.text, request.locale);
  const saving = readSaving(whole);
  const answer = concern || saving ? null : readAnswer(whole, turn, readMessage);
  if (answer) return answer;
  if (plain) return plainReading(plain, turn);

  const text = saving ? blanked(whole.text, [saving.span]) : request.text;
  // Memory and questions are read in the language they were typed in. The reply stays in the app's.
  const unsaved = {
    ...turn,
    request: { ...request, text, locale: localeFor(whole.language, request.locale) },
  };
  const { rest, ...memory } = readMemory(unsaved);
  const question = readQuestion(unsaved);
  const message = rest === request.text ? whole : messageIn(whole.language, foldText(rest));
  const reading = { ...EMPTY_READING, concern, memory, question, saveUsual: saving?.wish ?? null };
  const correction = concern ? null : readCorrection(message, turn);
  return { ...reading, ...(correction ?? readMeals(message, reading, turn)) };
}
