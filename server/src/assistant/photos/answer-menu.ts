import { mealFromItems } from '@tracker/core/cards/meal';
import { budgetFor, targetsOn, type Budget } from '@tracker/core/diary/budget';
import { nutrientOverLimit } from '@tracker/core/diary/nutrition';
import type { Suggestion } from '@tracker/core/records/conversation';
import { derivedId } from '@tracker/core/records/ids';
import type { Nutrition } from '@tracker/core/records/meals';
import { foldText } from '@tracker/core/text/cues';
import { nameKey } from '@tracker/core/text/names';

import { findSource, nameFromWords, type FoodSource } from '../../foods/food-sources';
import type { FoodMention } from '../../foods/mention';
import { readFoods } from '../../foods/read-foods';
import { resolveFoods } from '../../foods/resolve-foods';
import type { Turn } from '../account-view';
import { resolveContextOf } from '../meals/served';
import { tagsNamedIn } from '../memory/beliefs';
import type { Answer } from '../questions/answer-question';
import { budgetFit } from '../questions/budget-fit';
import { foodFilter, type Contents } from '../questions/food-filter';
import type { MenuDish } from '../reading';
import { joinSentences } from '../wording/phrasebook';
import { photoSentence } from './photo-sentences';

const MOST_FITTING = 6;
const MOST_OVER = 3;
const MOST_NAMED = 5;
const MAIN_MEAL_SHARE = 0.35;

/** Null unless every food in the dish has numbers: half a dish would seem to fit when it does not. */
function estimate(dish: MenuDish, turn: Turn, { remaining }: Budget): Suggestion | null {
  const { id, sentAt, timeZone } = turn.request;
  const { items, foods, uncounted } = resolveFoods(dish.foods, resolveContextOf(turn));
  const meal = mealFromItems(items, { eatenAt: sentAt, timeZone, source: 'photo' });
  if (items.length === 0 || uncounted.length > 0 || nutrientOverLimit(meal)) return null;
  const entry = { ...meal, name: nameFromWords(dish.name), id: derivedId('menu', id, nameKey(dish.name)) };
  return { entry, foods, overBudget: entry.kcal > remaining.kcal };
}

/** All that the dish's foods and the menu's words say is in it. */
function contentsOf(
  { name, description, foods, dietTags }: MenuDish,
  nutrition: Nutrition,
  turn: Turn,
): Contents {
  const context = resolveContextOf(turn);
  const sourcesOf = (mentions: FoodMention[]): FoodSource[] =>
    mentions
      .filter(({ role }) => role !== 'without')
      .flatMap((mention) => findSource(mention, context) ?? []);
  const named = sourcesOf(foods);
  const sources = [...named, ...sourcesOf(readFoods(description, context.locale, context.ownFoods))];
  const tags = [
    ...dietTags,
    ...sources.flatMap(({ food }) => food.dietTags ?? []),
    ...tagsNamedIn(foldText(`${name}, ${description}`).key),
  ];
  return {
    names: [name, description],
    dietTags: named.length > 0 && named.every(({ food }) => food.dietTags) ? tags : null,
    listed: sources.flatMap(({ listed }) => listed ?? []),
    nutrition,
  };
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

  const filter = foodFilter(turn);
  const idealKcal = Math.min(budget.remaining.kcal, budget.targets.calorieTarget * MAIN_MEAL_SHARE);
  const merit = ({ entry }: Suggestion): number => budgetFit(entry, budget, idealKcal);
  const suited = estimated.flatMap(({ dish, suggestion }) =>
    suggestion && filter.allows(contentsOf(dish, suggestion.entry, turn)) ? [suggestion] : [],
  );
  const fitting = suited.filter(({ overBudget }) => !overBudget);
  const suggestions =
    fitting.length > 0
      ? fitting.sort((a, b) => merit(b) - merit(a)).slice(0, MOST_FITTING)
      : suited.toSorted((a, b) => a.entry.kcal - b.entry.kcal).slice(0, MOST_OVER);
  const verdict = fitting.length > 0 ? 'fits' : suited.length > 0 ? 'over' : 'noneSuit';
  const isFiltered = suited.length + unestimated.length < dishes.length;
  const sentences = [
    photoSentence(turn, verdict, { kcal: budget.remaining.kcal }),
    isFiltered ? photoSentence(turn, 'leftOut') : '',
    isFiltered || filter.hasAllergy ? photoSentence(turn, 'askStaff') : '',
    unestimated.length > 0
      ? photoSentence(turn, 'unestimated', { names: unestimated.slice(0, MOST_NAMED) })
      : '',
  ];
  return { text: joinSentences(sentences, request.locale), suggestions, usedMemoryIds: filter.memoryIds };
}
