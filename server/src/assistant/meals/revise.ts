import { mealFromItems, scaleItem, withItems } from '@tracker/core/cards/meal';
import { localClock, localDay } from '@tracker/core/diary/days';
import { correctFood } from '@tracker/core/foods/food-edits';
import { eatenAtFor, type When } from '@tracker/core/messages/when';
import type { ProposedEntry } from '@tracker/core/records/conversation';
import type { FoodDraft, MealItem } from '@tracker/core/records/meals';
import { itemsOf, namedAfterUsual } from '@tracker/core/usuals/usual-entry';

import type { Turn } from '../account-view';
import type { Edit } from '../reading';
import { adjustItems } from './adjust-items';
import { serveParts } from './serve-parts';
import { resolveContextOf, served, succeed, type ItemContext, type Served } from './served';
import type { Target } from './targets';

export interface Revised extends Omit<Served, 'items'> {
  entries: ProposedEntry[];
}

type ItemEdit = Extract<Edit, { items: number[] }>;

/** How many servings of their usual these items are, or 1 if they are not one. */
function servingsIn([first]: MealItem[], turn: Turn): number {
  const usual = turn.account.usuals.find(({ id }) => id === first?.usualMealId);
  const saved = usual && itemsOf(usual).find(({ name }) => name === first?.name);
  return first && saved ? first.quantity / saved.quantity : 1;
}

/** A Food that exists only through the user's figure follows when that figure is corrected. */
function refigured([before]: MealItem[], [after, other]: MealItem[], { drafts }: ItemContext): FoodDraft[] {
  const draft = drafts.find((food) => food.id === before?.foodId && food.origin === 'stated');
  return draft && before && after && !other ? [correctFood(draft, after, after)] : [];
}

function editItems(edit: ItemEdit, items: MealItem[], turn: Turn, context: ItemContext): Served {
  if (edit.kind === 'remove') return served([]);
  if (edit.kind === 'scale') return served(items.map((item) => scaleItem(item, edit.times)));
  if (edit.kind === 'replace') return serveParts(edit.parts, turn, context);
  const adjusted = adjustItems(items, edit, servingsIn(items, turn), context);
  return { ...adjusted, foods: edit.stated ? refigured(items, adjusted.items, context) : [] };
}

function moved(entry: ProposedEntry, when: When, { request }: Turn): ProposedEntry {
  const { timeZone } = entry;
  const clock = when.clock ?? (when.slot ? null : localClock(entry.eatenAt, timeZone));
  const eatenAt = eatenAtFor(
    { day: when.day ?? entry.day, slot: when.slot, clock },
    { ...request, timeZone },
  );
  return { ...entry, eatenAt, day: localDay(eatenAt, timeZone) };
}

/** The entry with other items. Its source and name follow whether a usual is still among them. */
function rebuilt(entry: ProposedEntry, items: MealItem[], { account }: Turn): ProposedEntry {
  const fresh = mealFromItems(items, { ...entry, source: entry.source === 'usual' ? 'text' : entry.source });
  const wasNamedAfterUsual = account.usuals.some(
    ({ id, name }) => id === entry.usualMealId && name === entry.name,
  );
  const isNameDerived = wasNamedAfterUsual || entry.items.length === 0;
  const { name } = isNameDerived ? namedAfterUsual(fresh, account.usuals) : withItems(entry, items);
  return { ...fresh, id: entry.id, day: entry.day, name };
}

/** Applies edits to a target. Whatever they do not name stays exactly as it was. */
export function revise(target: Target, edits: readonly Edit[], turn: Turn): Revised {
  const context = { ...resolveContextOf(turn), drafts: target.foods };
  // Each place holds what has become of the item that was there, so that every edit counts alike.
  const places = target.items.map((item) => [item]);
  let gathered = served([], { foods: target.foods, uncounted: target.uncounted });
  for (const edit of edits.filter((each) => 'items' in each)) {
    const positions = edit.items.filter((position) => position in places);
    const result = editItems(
      edit,
      positions.flatMap((position) => places[position] ?? []),
      turn,
      context,
    );
    const isOneForOne = result.items.length === positions.length;
    for (const [nth, position] of positions.entries()) {
      places[position] = isOneForOne ? result.items.slice(nth, nth + 1) : nth === 0 ? result.items : [];
    }
    gathered = succeed(gathered, result);
  }

  const added = edits.flatMap((edit) => (edit.kind === 'add' ? edit.parts : []));
  const move = edits.find((edit) => edit.kind === 'move');
  const entries = target.entries.flatMap((entry, position) => {
    const original = itemsOf(entry);
    let items = places.splice(0, original.length).flat();
    if (position === target.entries.length - 1) {
      gathered = succeed(gathered, serveParts(added, turn, context, items));
      items = gathered.items;
    }
    if (items.length === 0) return [];
    const isUntouched = JSON.stringify(items) === JSON.stringify(original);
    const changed = isUntouched ? entry : rebuilt(entry, items, turn);
    return [move ? moved(changed, move.when, turn) : changed];
  });
  const figured = added.flatMap((part) =>
    part.kind === 'food' && part.mention.stated ? [part.mention.said] : [],
  );
  return { ...gathered, entries, uncounted: gathered.uncounted.filter((name) => !figured.includes(name)) };
}
