import type { Message } from '@tracker/core/messages/message';
import { countOf } from '@tracker/core/messages/tokens';
import { UNSAID } from '@tracker/core/messages/when';
import type { ChatMessage } from '@tracker/core/records/rows';
import { splitClauses } from '@tracker/core/text/clauses';
import { nameKeys } from '@tracker/core/usuals/name-matches';

import type { FoodMention } from '../../foods/mention';
import type { Turn } from '../account-view';
import { lastReply, minutesSince, previousTurn } from '../history';
import { latestTarget } from '../meals/targets';
import { EMPTY_READING, type MealPart, type Reading } from '../reading';
import { figureIn, withUnit, type Figure } from './figures';
import { mentionsOf } from './parts';
import { MOST_STRAY_WORDS } from './relevance';
import { foodsIn, isPlaced, numbersIn, tokensOf, without } from './texts';
import { TALK_WORDS } from './words/all';

type Read = (turn: Turn) => Reading;

const QUESTION_OPEN_MINUTES = 12 * 60;
const LONGEST_ANSWER = 80;

interface Choice {
  index: number;
  times: number;
}

/** Which of the listed names the message picks: by position, by number, or by the words that set it apart. */
function pickAmong(names: readonly string[], message: Message, turn: Turn): Choice | null {
  const { correction, reply } = TALK_WORDS[message.language];
  const { ordinals, last, picking } = reply;
  const ordinalSpans = [...ordinals, last].flatMap((cues) => cues.findAll(message.key));
  const refused = splitClauses(message).filter(({ key }) => correction.swap.test(key));
  const rest = without(message, [...picking.findAll(message.key), ...ordinalSpans, ...refused]);
  const keys = new Set(nameKeys(rest.text));
  const shared = names.map((name) => nameKeys(name).filter((key) => keys.has(key)).length);
  const best = Math.max(...shared);
  const isNamed =
    tokensOf(rest, 'word', 'time', 'grammar').length > 0 &&
    best > 0 &&
    shared.indexOf(best) === shared.lastIndexOf(best);
  const foods = foodsIn(rest.text, rest.language, turn).filter(isPlaced);
  if (isNamed) {
    const own = nameKeys(names[shared.indexOf(best)] ?? '');
    const isOtherFood = foods.some(({ said }) => !nameKeys(said).every((key) => own.includes(key)));
    return isOtherFood ? null : { index: shared.indexOf(best), times: countOf(numbersIn(rest)) };
  }
  if (foods.length > 0 || tokensOf(rest, 'word').length > 1) return null;
  const ordinal = last.test(message.key)
    ? names.length - 1
    : ordinals.findIndex((cues) => cues.test(message.key));
  const isOnlyOne = names.length === 1 && picking.test(message.key);
  const index = ordinal >= 0 ? ordinal : (numbersIn(rest).at(-1) ?? (isOnlyOne ? 1 : 0)) - 1;
  const times = ordinal >= 0 ? countOf(numbersIn(rest)) : 1;
  return index in names && tokensOf(rest, 'measure').length === 0 ? { index, times } : null;
}

function picksAmong(names: readonly string[], message: Message, turn: Turn): Choice[] {
  const { all } = TALK_WORDS[message.language].reply;
  const [first, ...others] = splitClauses(message);
  if (first && others.length === 0 && all.test(first.key))
    return names.map((_, index) => ({ index, times: 1 }));
  const pick = pickAmong(names, message, turn);
  return pick ? [pick] : [];
}

function partLists({ meals, revision }: Reading): MealPart[][] {
  const edited = revision?.edits.flatMap((edit) => ('parts' in edit ? [edit.parts] : [])) ?? [];
  return [...edited, ...meals.map((meal) => meal.parts)];
}

/** Only the meal is carried over: what else the earlier message said has had its answer. */
function mealOf({ meals, revision }: Reading): Reading {
  return { ...EMPTY_READING, meals, revision };
}

function answerChoice(message: Message, reply: ChatMessage, earlier: Reading, turn: Turn): Reading | null {
  if (earlier.saveUsual) {
    const agrees =
      TALK_WORDS[message.language].reply.replace.test(message.key) && tokensOf(message, 'word').length <= 2;
    return agrees ? { ...EMPTY_READING, saveUsual: { ...earlier.saveUsual, replace: true } } : null;
  }
  const isOpen = (part: MealPart): boolean => part.kind === 'usual' && part.usualIds.length > 1;
  const parts = partLists(earlier).find((list) => list.some(isOpen));
  const open = parts?.find(isOpen);
  if (!parts || open?.kind !== 'usual') return null;
  const picked = picksAmong(reply.choices, message, turn).flatMap(({ index, times }) => {
    const usual = turn.account.usuals.find(({ name }) => name === reply.choices[index]);
    return usual ? [{ ...open, usualIds: [usual.id], times: times === 1 ? open.times : times }] : [];
  });
  if (picked.length === 0) return null;
  parts.splice(parts.indexOf(open), 1, ...picked);
  return mealOf(earlier);
}

function bareFigure(message: Message, turn: Turn): Figure | null {
  const isShort =
    tokensOf(message, 'word').length <= MOST_STRAY_WORDS && tokensOf(message, 'time').length === 0;
  if (!isShort || tokensOf(message, 'number', 'measure').length === 0) return null;
  const mentions = foodsIn(message.text, message.language, turn);
  return mentions.some(isPlaced) ? null : figureIn(message, mentions);
}

/** After "give me a rough figure", any bare number is kcal. */
function asEnergy({ amount, stated }: Figure): FoodMention['stated'] {
  return stated ?? (amount && !amount.unit ? { kcal: amount.quantity, per: 'all' } : null);
}

/** A figure for what the card could not count. */
function figureForCard(figure: Figure, turn: Turn): Reading | null {
  const target = latestTarget(turn);
  const [said] = target?.uncounted ?? [];
  const { stated } = withUnit(figure, null);
  if (!target || !said || !stated) return null;
  const mention: FoodMention = { food: { kind: 'unplaced' }, said, amount: null, stated, role: 'main' };
  return {
    ...EMPTY_READING,
    revision: { target: target.ref, edits: [{ kind: 'add', parts: [{ kind: 'food', mention }] }] },
  };
}

/** The new figure takes the place of whichever number was too large: the stated energy, or the amount. */
function refigure(mention: FoodMention, figure: Figure): void {
  if (!figure.amount || mention.stated?.per === 'all') mention.stated = asEnergy(figure);
  else mention.amount = { ...figure.amount, unit: figure.amount.unit ?? mention.amount?.unit ?? null };
}

/** A figure for a meal that got no card, because its food was unknown or its numbers were over the limit. */
function figureForRefused(figure: Figure, earlier: Reading): Reading | null {
  const parts = partLists(earlier).flat();
  const size = ({ stated, amount }: Figure): number => stated?.kcal ?? amount?.quantity ?? 0;
  const unknown = mentionsOf(parts).find((mention) => !isPlaced(mention) && !mention.stated);
  const [largest] = mentionsOf(parts).sort((a, b) => size(b) - size(a));
  const usual = parts.find((part) => part.kind === 'usual');
  if (unknown) unknown.stated = asEnergy(figure);
  else if (largest) refigure(largest, figure);
  else if (usual?.usualIds.length === 1 && figure.amount) usual.times = figure.amount.quantity;
  else return null;
  return mealOf(earlier);
}

function pickSuggestion(message: Message, { suggestions }: ChatMessage, turn: Turn): Reading | null {
  const { skipped } = TALK_WORDS[message.language].eating;
  const { remove } = TALK_WORDS[message.language].correction;
  if (skipped.test(message.key) || remove.test(message.key) || /\?/.test(message.key)) return null;
  const names = suggestions.map(({ entry }) => entry.name);
  const parts = picksAmong(names, message, turn).map((pick): MealPart => ({ kind: 'suggestion', ...pick }));
  if (parts.length === 0 || tokensOf(message, 'measure').length > 0) return null;
  return { ...EMPTY_READING, meals: [{ when: UNSAID, parts }] };
}

/** The message as an answer to the last reply. No state is kept: the message that led to it is read again. */
export function readAnswer(message: Message, turn: Turn, read: Read): Reading | null {
  const reply = lastReply(turn);
  if (
    !reply ||
    message.text.length > LONGEST_ANSWER ||
    minutesSince(reply.createdAt, turn) > QUESTION_OPEN_MINUTES
  )
    return null;
  if (reply.suggestions.length > 0) return pickSuggestion(message, reply, turn);
  const asked = previousTurn(turn);
  if (reply.choices.length > 0) return asked && answerChoice(message, reply, read(asked), turn);
  const figure = bareFigure(message, turn);
  if (!figure) return null;
  const refused = reply.cardId || !asked ? null : figureForRefused(figure, read(asked));
  return refused ?? figureForCard(figure, turn);
}
