import { mealFromItems } from '@tracker/core/cards/meal';
import { budgetFor, targetsOn, type Budget } from '@tracker/core/diary/budget';
import { MACROS, nutrientOverLimit } from '@tracker/core/diary/nutrition';
import type { Suggestion } from '@tracker/core/records/conversation';
import { derivedId } from '@tracker/core/records/ids';
import type { Nutrition } from '@tracker/core/records/meals';
import { nameKey } from '@tracker/core/text/names';

import { findSource, nameFromWords } from '../../foods/food-sources';
import { resolveFoods } from '../../foods/resolve-foods';
import type { Turn } from '../account-view';
import { resolveContextOf } from '../meals/served';
import type { Answer } from '../questions/answer-question';
import type { MenuDish } from '../reading';
import { joinSentences } from '../wording/phrasebook';
import { photoSentence } from './photo-sentences';

const MOST_FITTING = 6;
const MOST_OVER = 3;
const MOST_NAMED = 5;

/** Null unless every food in the dish has numbers: half a dish would seem to fit when it does not. */
function estimate(dish: MenuDish, turn: Turn, { remaining }: Budget): Suggestion | null {
  const { id, sentAt, timeZone } = turn.request;
  const { items, foods, uncounted } = resolveFoods(dish.foods, resolveContextOf(turn));
  const meal = mealFromItems(items, { eatenAt: sentAt, timeZone, source: 'photo' });
  if (items.length === 0 || uncounted.length > 0 || nutrientOverLimit(meal)) return null;
  const entry = { ...meal, name: nameFromWords(dish.name), id: derivedId('menu', id, nameKey(dish.name)) };
  return { entry, foods, overBudget: entry.kcal > remaining.kcal };
}

function suits({ foods, dietTags }: MenuDish, turn: Turn): boolean {
  const ruledOut = turn.account.memory.flatMap((item) => item.dietTags);
  const held = foods.map((mention) => findSource(mention, resolveContextOf(turn))?.food.dietTags);
  return ruledOut.every((tag) => [dietTags, ...held].every((tags) => tags && !tags.includes(tag)));
}

function merit(meal: Nutrition, { remaining }: Budget): number {
  const excess = MACROS.reduce((sum, macro) => sum + Math.max(0, (meal[macro] ?? 0) - remaining[macro]), 0);
  return Math.min(meal.proteinG ?? 0, Math.max(0, remaining.proteinG)) - excess;
}

/** The dishes that fit what is left and what the user avoids, best first; failing those, the nearest. */
export function answerMenu(turn: Turn, menu: readonly MenuDish[]): Answer | null {
  const { account, today, request } = turn;
  const eaten = account.entries.filter(({ day }) => day === today);
  const budget = budgetFor(eaten, targetsOn(today, account.targets));
  const dishes = [...new Map(menu.map((dish) => [nameKey(dish.name), dish])).values()];
  const estimated = dishes.map((dish) => ({ dish, suggestion: estimate(dish, turn, budget) }));
  const unestimated = estimated.filter(({ suggestion }) => !suggestion).map(({ dish }) => dish.name);
  if (unestimated.length === dishes.length) return null;

  const suited = estimated.flatMap(({ dish, suggestion }) =>
    suggestion && suits(dish, turn) ? [suggestion] : [],
  );
  const fitting = suited.filter(({ overBudget }) => !overBudget);
  const suggestions =
    fitting.length > 0
      ? fitting.sort((a, b) => merit(b.entry, budget) - merit(a.entry, budget)).slice(0, MOST_FITTING)
      : suited.toSorted((a, b) => a.entry.kcal - b.entry.kcal).slice(0, MOST_OVER);
  const verdict = fitting.length > 0 ? 'fits' : suited.length > 0 ? 'over' : 'noneSuit';
  const isFiltered = suited.length + unestimated.length < dishes.length;
  const sentences = [
    photoSentence(turn, verdict, { kcal: budget.remaining.kcal }),
    isFiltered ? photoSentence(turn, 'leftOut') : '',
    unestimated.length > 0
      ? photoSentence(turn, 'unestimated', { names: unestimated.slice(0, MOST_NAMED) })
      : '',
  ];
  const usedMemoryIds = account.memory.map(({ id }) => id);
  return { text: joinSentences(sentences, request.locale), suggestions, usedMemoryIds };
}
