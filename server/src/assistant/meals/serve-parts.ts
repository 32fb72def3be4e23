import { scaleItem } from '@tracker/core/cards/meal';
import type { MealItem } from '@tracker/core/records/meals';
import { itemsOf, usualItems } from '@tracker/core/usuals/usual-entry';

import type { FoodMention } from '../../foods/mention';
import { resolveFoods } from '../../foods/resolve-foods';
import type { Turn } from '../account-view';
import { lastReply } from '../history';
import type { MealPart, UsualPart } from '../reading';
import { adjustItems } from './adjust-items';
import { leaveOut, swapInside } from './change-dish';
import { mealAt } from './earlier-meals';
import { nearestItem } from './item-foods';
import { append, served, succeed, type ItemContext, type Served } from './served';

const MOST_CHOICES = 4;

function serveUsual(part: UsualPart, turn: Turn, context: ItemContext): Served {
  const { usuals } = turn.account;
  const named = part.usualIds.flatMap((id) => usuals.filter((usual) => usual.id === id));
  const [usual, rival] = named;
  if (!usual) {
    const isUnnamed = usuals.length === 0 && !part.said;
    return served([], {
      snags: [isUnnamed ? { kind: 'noUsuals' } : { kind: 'unknownUsual', name: part.said }],
    });
  }
  if (rival)
    return served([], {
      snags: [{ kind: 'which', names: named.slice(0, MOST_CHOICES).map(({ name }) => name) }],
    });
  return adjustItems(usualItems(usual, part.times), part, part.times, context);
}

function asLastTime(item: MealItem, turn: Turn): MealItem {
  const isSaved = turn.account.usuals.some((usual) => usual.id === item.usualMealId);
  return isSaved ? item : { ...item, usualMealId: null, origin: 'own' };
}

function serveWhole(part: Exclude<MealPart, { kind: 'food' }>, turn: Turn, context: ItemContext): Served {
  if (part.kind === 'usual') return serveUsual(part, turn, context);
  const scaled = (items: MealItem[]): MealItem[] => items.map((item) => scaleItem(item, part.times));
  if (part.kind === 'suggestion') {
    const suggestion = lastReply(turn)?.suggestions[part.index];
    return suggestion ? served(scaled(itemsOf(suggestion.entry)), { foods: suggestion.foods }) : served([]);
  }
  const items = mealAt(part.from, turn)
    .flatMap(itemsOf)
    .map((item) => asLastTime(item, turn));
  return served(scaled(items), { snags: items.length > 0 ? [] : [{ kind: 'noHistory' }] });
}

/** Foods that follow settled items change those items, until the first that stands on its own. */
function serveFoods(meal: Served, mentions: FoodMention[], context: ItemContext): Served {
  const known = { ...context, drafts: [...context.drafts, ...meal.foods] };
  const leavesOutItem = (mention: FoodMention): boolean =>
    mention.role === 'without' && nearestItem(meal.items, mention, known).likeness === 'same';
  const first = mentions.find(leavesOutItem) ?? mentions[0];
  if (!first) return meal;
  const others = mentions.filter((mention) => mention !== first);
  if (first.role === 'main' || meal.items.length === 0) {
    return append(meal, { ...resolveFoods(mentions, context), snags: [] });
  }
  const changed =
    first.role === 'without' ? leaveOut(meal.items, first, known) : swapInside(meal.items, first, known);
  const next = changed
    ? succeed(meal, changed)
    : append(meal, { ...resolveFoods([first], context), snags: [] });
  return serveFoods(next, others, context);
}

/** Gives the parts of a meal their numbers, after any items that it has already. */
export function serveParts(
  parts: readonly MealPart[],
  turn: Turn,
  context: ItemContext,
  items: MealItem[] = [],
): Served {
  let meal = served(items);
  let mentions: FoodMention[] = [];
  for (const part of parts) {
    if (part.kind === 'food') mentions.push(part.mention);
    else {
      meal = append(serveFoods(meal, mentions, context), serveWhole(part, turn, context));
      mentions = [];
    }
  }
  return serveFoods(meal, mentions, context);
}
