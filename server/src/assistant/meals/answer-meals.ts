import { discardCard } from '@tracker/core/cards/confirm';
import { mealFromItems } from '@tracker/core/cards/meal';
import { nutrientOverLimit, rangeOf } from '@tracker/core/diary/nutrition';
import { eatenAtFor } from '@tracker/core/messages/when';
import type { ProposedEntry } from '@tracker/core/records/conversation';
import { cardIdFor, entryIdFor } from '@tracker/core/records/ids';
import { MAX_ITEMS_PER_ENTRY } from '@tracker/core/records/limits';
import type { Draft } from '@tracker/core/records/rows';
import type { EntrySource } from '@tracker/core/records/vocabulary';
import type { Changes } from '@tracker/core/sync/changes';
import { namedAfterUsual } from '@tracker/core/usuals/usual-entry';

import type { Turn } from '../account-view';
import type { MealReading, Reading, Revision } from '../reading';
import { escapeMarkdown, joinSentences } from '../wording/phrasebook';
import { revise, type Revised } from './revise';
import type { SentenceKey } from './sentences/keys';
import { tell } from './sentences/tell';
import { serveParts } from './serve-parts';
import { resolveContextOf, served, succeed, type Snag } from './served';
import { findTarget, type Target } from './targets';

export interface MealsAnswer {
  text: string;
  card: Draft<'card'> | null;
  changes: Changes;
  choices: string[];
}

function words(text: string, changes: Changes = {}): MealsAnswer {
  return { text, card: null, changes, choices: [] };
}

function sourceOf({ request }: Turn): EntrySource {
  if (request.kind === 'plate') return 'photo';
  return request.dictated ? 'voice' : 'text';
}

function withMeals(proposal: Revised, meals: readonly MealReading[], turn: Turn): Revised {
  const { request, account } = turn;
  const context = { ...resolveContextOf(turn), drafts: [] };
  const entries = [...proposal.entries];
  let gathered = served([], proposal);
  for (const { when, parts } of meals) {
    gathered = succeed(gathered, serveParts(parts, turn, context));
    if (gathered.items.length === 0) continue;
    const occasion = {
      eatenAt: eatenAtFor(when, request),
      timeZone: request.timeZone,
      source: sourceOf(turn),
    };
    entries.push({ ...namedAfterUsual(mealFromItems(gathered.items, occasion), account.usuals), id: '' });
  }
  return { ...gathered, entries };
}

/** Why these entries cannot go on a card. They are refused whole, never clamped. */
function refusalOf(entries: ProposedEntry[], turn: Turn): string | null {
  if (entries.flatMap((entry) => entry.items).length > MAX_ITEMS_PER_ENTRY) {
    return tell(turn, 'tooManyItems', { limit: MAX_ITEMS_PER_ENTRY });
  }
  for (const entry of entries) {
    const nutrient = nutrientOverLimit(entry);
    if (!nutrient) continue;
    const values = { value: entry[nutrient] ?? 0, limit: rangeOf(nutrient).max };
    return tell(turn, nutrient === 'kcal' ? 'overKcal' : 'overMacro', values);
  }
  return null;
}

function snagSentence(snag: Snag, turn: Turn): string {
  if (!('name' in snag)) return tell(turn, snag.kind);
  return snag.name ? tell(turn, snag.kind, { name: snag.name }) : tell(turn, 'noUsuals');
}

function openingOf({ entries, before }: Draft<'card'>, target: Target | null): SentenceKey {
  if (entries.length === 0) return 'deletion';
  if (before.length > 0) return 'change';
  if (target) return 'updated';
  const items = entries.flatMap((entry) => entry.items);
  if (items.every((item) => item.origin === 'usual')) return 'usual';
  return items.some((item) => item.origin === 'estimate') ? 'estimate' : 'known';
}

function cardFor(
  { entries, foods, uncounted }: Revised,
  before: ProposedEntry[],
  { request }: Turn,
): Draft<'card'> {
  const id = cardIdFor(request.id);
  const isLogged = (entry: ProposedEntry): boolean => before.some((logged) => logged.id === entry.id);
  const foodIds = new Set(entries.flatMap((entry) => entry.items.map((item) => item.foodId)));
  return {
    table: 'card',
    id,
    status: 'pending',
    createdAt: request.sentAt,
    entries: entries.map((entry, position) =>
      isLogged(entry) ? entry : { ...entry, id: entryIdFor(id, position) },
    ),
    before,
    foods: foods.filter((food) => foodIds.has(food.id)),
    uncounted,
  };
}

function revisionOf({ edits }: Revision, target: Target, turn: Turn): Revised {
  return edits.some((edit) => edit.kind === 'cancel')
    ? { ...served([]), entries: [] }
    : revise(target, edits, turn);
}

/** The card for a message's meals and corrections, or the reason why there is none. */
export function answerMeals(turn: Turn, { meals, revision }: Reading): MealsAnswer {
  if (!revision && meals.length === 0) return words('');
  const target = revision && findTarget(revision.target, turn);
  if (revision && !target) return words(tell(turn, 'nothingToChange'));
  const revised = target ? revisionOf(revision, target, turn) : { ...served([]), entries: [] };
  const proposal = withMeals(revised, meals, turn);
  const { entries, snags, uncounted } = proposal;

  const question = snags.find((snag) => snag.kind === 'which');
  if (question) {
    const list = question.names.map((name, position) => `${position + 1}. ${escapeMarkdown(name)}`);
    return { ...words([tell(turn, 'which'), '', ...list].join('\n')), choices: question.names };
  }
  const refusal = refusalOf(entries, turn);
  if (refusal) return words(refusal);

  const caveats = [...new Set(snags.map((snag) => snagSentence(snag, turn)))];
  if (uncounted.length > 0) caveats.push(tell(turn, 'notCounted', { names: uncounted }));
  const paragraph = (...sentences: string[]): string => joinSentences(sentences, turn.request.locale);
  const pending = target?.pendingCard;
  const isCancelled = revision?.edits.some((edit) => edit.kind === 'cancel');
  const isUnchanged = JSON.stringify(entries) === JSON.stringify(target?.entries ?? []);
  if (pending && isCancelled) return words(tell(turn, 'dropped'), discardCard(pending));
  if (isUnchanged && (caveats.length > 0 || !pending)) {
    return words(paragraph(...caveats) || tell(turn, target ? 'unchanged' : 'noMeal'));
  }
  if (pending && entries.length === 0 && target.before.length === 0) {
    return words(paragraph(tell(turn, 'dropped'), ...caveats), discardCard(pending));
  }

  const card = cardFor(proposal, target?.before ?? [], turn);
  // The device may have made this card already, and the user may have edited or confirmed it since.
  const changes: Changes = { create: [card], put: pending ? [{ ...pending, status: 'superseded' }] : [] };
  return { text: paragraph(tell(turn, openingOf(card, target)), ...caveats), card, changes, choices: [] };
}
