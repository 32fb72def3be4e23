import type { ProposedEntry } from '@tracker/core/records/conversation';
import type { FoodDraft, MealItem } from '@tracker/core/records/meals';
import type { Card, MealEntry } from '@tracker/core/records/rows';
import { itemsOf } from '@tracker/core/usuals/usual-entry';

import type { Turn } from '../account-view';
import { earlierCards } from '../history';
import type { TargetRef } from '../reading';

/** What a correction changes: a pending card, or what is logged. */
export interface Target {
  ref: TargetRef;
  entries: ProposedEntry[];
  /** The items of all its entries, in the order that edits count them. */
  items: MealItem[];
  /** Those of its entries that are in the diary, as they stand there. */
  before: ProposedEntry[];
  foods: FoodDraft[];
  uncounted: string[];
  pendingCard: Card | null;
  /** When it was last spoken of. */
  since: string;
}

function proposedFrom({ table, updatedAt, deleted, ...entry }: MealEntry): ProposedEntry {
  return entry;
}

function loggedAmong(entries: readonly { id: string }[], turn: Turn): ProposedEntry[] {
  return entries.flatMap(({ id }) =>
    turn.account.entries.filter((entry) => entry.id === id).map(proposedFrom),
  );
}

function cardTarget(card: Card, turn: Turn): Target | null {
  const isPending = card.status === 'pending';
  const before = loggedAmong(isPending ? card.before : card.entries, turn);
  const entries = isPending ? card.entries : before;
  if (!isPending && (card.status !== 'confirmed' || entries.length === 0)) return null;
  return {
    ref: { kind: 'card', id: card.id },
    entries,
    items: entries.flatMap(itemsOf),
    before,
    foods: isPending ? card.foods : [],
    uncounted: card.uncounted,
    pendingCard: isPending ? card : null,
    since: card.createdAt,
  };
}

export function entryTarget(entry: MealEntry, turn: Turn): Target | null {
  const isAbout = (card: Card): boolean =>
    card.status === 'pending' && card.before.some(({ id }) => id === entry.id);
  const correction = earlierCards(turn).find(isAbout);
  if (correction) return cardTarget(correction, turn);
  const entries = [proposedFrom(entry)];
  const ref: TargetRef = { kind: 'entry', id: entry.id };
  const unshown = { foods: [], uncounted: [], pendingCard: null };
  return { ref, entries, items: itemsOf(entry), before: entries, ...unshown, since: entry.eatenAt };
}

export function findTarget({ kind, id }: TargetRef, turn: Turn): Target | null {
  const card = kind === 'card' && turn.account.cards.find((stored) => stored.id === id);
  const entry = kind === 'entry' && turn.account.entries.find((stored) => stored.id === id);
  if (card) return cardTarget(card, turn);
  return entry ? entryTarget(entry, turn) : null;
}

/** The entries up to now, the last eaten first. */
export function recentEntries({ account, request }: Turn): MealEntry[] {
  return account.entries
    .filter((entry) => entry.eatenAt <= request.sentAt)
    .reverse()
    .sort((a, b) => b.eatenAt.localeCompare(a.eatenAt));
}

/** What "that" means: the latest card, unless something was logged by a tap since. */
export function latestTarget(turn: Turn): Target | null {
  const [card] = earlierCards(turn);
  const [entry] = recentEntries(turn);
  if (
    entry &&
    (!card || entry.eatenAt > card.createdAt) &&
    !card?.entries.some(({ id }) => id === entry.id)
  ) {
    return entryTarget(entry, turn);
  }
  if (!card) return null;
  // A correction that was turned down leaves its entry as the thing under discussion.
  const corrected = card.status === 'discarded' && card.before[0];
  return corrected ? findTarget({ kind: 'entry', id: corrected.id }, turn) : cardTarget(card, turn);
}
