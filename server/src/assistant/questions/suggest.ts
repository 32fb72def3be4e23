import { mealFromItems } from '@tracker/core/cards/meal';
import type { Budget } from '@tracker/core/diary/budget';
import { localClock } from '@tracker/core/diary/days';
import { currentFood, unmergedFoods } from '@tracker/core/foods/merged-foods';
import { isInSlot, type Slot } from '@tracker/core/messages/when';
import type { Suggestion } from '@tracker/core/records/conversation';
import { derivedId } from '@tracker/core/records/ids';
import type { FoodDraft, Meal } from '@tracker/core/records/meals';
import { nameKey } from '@tracker/core/text/names';
import { mealFromUsual } from '@tracker/core/usuals/usual-entry';

import { baseKeyOf, catalogueFood, localName, suggestedFoods, type MealSlot } from '../../foods/catalogue';
import type { FoodRef } from '../../foods/mention';
import { resolveFoods } from '../../foods/resolve-foods';
import type { Turn } from '../account-view';
import { lastReply } from '../history';
import { resolveContextOf } from '../meals/served';
import type { Question } from '../reading';
import { seededFraction } from '../wording/phrasebook';
import { budgetFit, energyShare } from './budget-fit';
import type { Contents, FoodFilter } from './food-filter';

export type Asked = Omit<Extract<Question, { about: 'suggestion' }>, 'about'>;

interface Candidate {
  meal: Meal;
  /** The Foods behind it that the user does not have yet. */
  foods: FoodDraft[];
  familiarity: number;
  /** At most one of a family is offered at a time. */
  family: string;
}

const SHOWN = 3;
const CATALOGUE_SAMPLE = 40;
const SHARE_OF_DAY: Record<MealSlot, number> = { breakfast: 0.22, meal: 0.32, snack: 0.1 };
const SLOT_OF: Record<Slot, MealSlot> = {
  breakfast: 'breakfast',
  lunch: 'meal',
  dinner: 'meal',
  afternoon: 'snack',
  snack: 'snack',
  late: 'snack',
};
const LATE_FROM = '22:00';
const LIGHT_SHARE = 0.5;
// An earlier meal or a usual under this share of the meal asked for is a drink or a nibble, not an answer.
const LEAST_SHARE = 0.35;
const WEIGHT = {
  usual: 1,
  eatenBefore: 0.6,
  ownFood: 0.4,
  protein: 4,
  liked: 0.3,
  chance: 0.5,
  justOffered: -1.2,
  eatenToday: -0.6,
};

function slotAt(clock: string): Slot {
  if (clock >= LATE_FROM) return 'late';
  return (['breakfast', 'lunch', 'dinner'] as const).find((slot) => isInSlot(clock, slot)) ?? 'snack';
}

function mealSlot(
  { slot, mostKcal = Infinity }: Asked,
  { request }: Turn,
  { remaining, targets }: Budget,
): MealSlot {
  if (Math.min(remaining.kcal, mostKcal) < (targets.calorieTarget * SHARE_OF_DAY.meal) / 2) return 'snack';
  return SLOT_OF[slot ?? slotAt(localClock(request.sentAt, request.timeZone))];
}

/** Goes through the resolver, so that the numbers shown are the ones that naming the food would log. */
function served(food: FoodRef, family: string, familiarity: number, turn: Turn): Candidate {
  const { sentAt, timeZone } = turn.request;
  const mention = { food, said: '', amount: null, stated: null, role: 'main' } as const;
  const { items, foods } = resolveFoods([mention], resolveContextOf(turn));
  return {
    meal: mealFromItems(items, { eatenAt: sentAt, timeZone, source: 'text' }),
    foods,
    familiarity,
    family,
  };
}

/** The user's own meals of earlier days from the same part of the day, the latest of each name. */
function eatenBefore(slot: MealSlot, { account, request, today }: Turn): Candidate[] {
  const occasion = { eatenAt: request.sentAt, timeZone: request.timeZone, source: 'text' } as const;
  const meals = account.entries
    .filter(({ day, items, usualMealId }) => day < today && items.length > 0 && !usualMealId)
    .filter(({ eatenAt, timeZone }) => SLOT_OF[slotAt(localClock(eatenAt, timeZone))] === slot)
    .sort((a, b) => a.eatenAt.localeCompare(b.eatenAt))
    .map(({ name, items }) => ({ ...mealFromItems(items, occasion), name }));
  return [...new Map(meals.map((meal) => [nameKey(meal.name), meal]))].map(([family, meal]) => ({
    meal,
    foods: [],
    familiarity: WEIGHT.eatenBefore,
    family,
  }));
}

function candidatesFor(slot: MealSlot, filter: FoodFilter, turn: Turn): Candidate[] {
  const { account, request } = turn;
  const usuals = account.usuals.map((usual) => ({
    meal: mealFromUsual(usual, request.sentAt, request.timeZone),
    foods: [],
    familiarity: WEIGHT.usual,
    family: usual.id,
  }));
  // The user's foods include butter and beer, so only those that the catalogue would suggest count.
  const ownKeys = new Set(unmergedFoods(account.foods).map(({ key }) => key));
  const listed = suggestedFoods(slot)
    .filter((food) => ownKeys.has(food.key) || localName(food, request.locale))
    .filter((food) => filter.allows({ names: [], dietTags: food.tags, listed: [food] }))
    .map((food) => ({
      food,
      order: seededFraction(`${request.id}/${food.key}`) - Number(ownKeys.has(food.key)),
    }))
    .sort((a, b) => a.order - b.order)
    .slice(0, CATALOGUE_SAMPLE)
    .map(({ food }) =>
      served(
        { kind: 'catalogue', key: food.key },
        baseKeyOf(food),
        ownKeys.has(food.key) ? WEIGHT.ownFood : 0,
        turn,
      ),
    );
  const own = eatenBefore(slot, turn).filter((meal) => !contentsOf(meal, turn).dietTags?.includes('alcohol'));
  return [...usuals, ...own, ...listed];
}

function contentsOf({ meal, foods }: Candidate, { account }: Turn): Contents {
  const parts = meal.items.map(({ foodId }) =>
    foodId === null
      ? undefined
      : (foods.find(({ id }) => id === foodId) ?? currentFood(foodId, account.foods)),
  );
  return {
    names: [meal.name, ...meal.items.map(({ name }) => name)],
    dietTags: parts.every((part) => part?.dietTags) ? parts.flatMap((part) => part?.dietTags ?? []) : null,
    listed: parts.flatMap((part) => (part && catalogueFood(part.key)) ?? []),
    nutrition: meal,
  };
}

/** Meals that fit what is left, the hour and the user. When nothing fits, light ones marked as over. */
export function suggest(turn: Turn, budget: Budget, filter: FoodFilter, asked: Asked): Suggestion[] {
  const { account, request, today } = turn;
  const { mostKcal = Infinity } = asked;
  const slot = mealSlot(asked, turn, budget);
  const allowed = candidatesFor(slot, filter, turn)
    .map((candidate) => ({ ...candidate, contents: contentsOf(candidate, turn) }))
    .filter(({ meal, contents }) => meal.kcal > 0 && meal.kcal <= mostKcal && filter.allows(contents));
  const slotKcal =
    budget.targets.calorieTarget * SHARE_OF_DAY[slot] * (asked.wish === 'light' ? LIGHT_SHARE : 1);
  const fitting = allowed.filter(({ meal }) => meal.kcal <= budget.remaining.kcal);
  const pool = fitting.length > 0 ? fitting : allowed.filter(({ meal }) => meal.kcal <= slotKcal);
  const idealKcal = fitting.length > 0 ? Math.min(slotKcal, mostKcal, budget.remaining.kcal) : slotKcal / 2;
  const justOffered = lastReply(turn)?.suggestions.map(({ entry }) => entry.name) ?? [];
  const eatenToday = account.entries.filter(({ day }) => day === today).map(({ name }) => name);
  const ranked = pool
    .map((candidate) => ({
      ...candidate,
      score:
        budgetFit(candidate.meal, budget, idealKcal) +
        (candidate.meal.kcal >= idealKcal * LEAST_SHARE ? candidate.familiarity : 0) +
        WEIGHT.protein * (asked.wish === 'protein' ? (energyShare(candidate.meal, 'proteinG') ?? 0) : 0) +
        WEIGHT.liked * Number(filter.isLiked(candidate.contents)) +
        WEIGHT.chance * seededFraction(`${candidate.meal.name}/${request.id}`) +
        WEIGHT.justOffered * Number(justOffered.includes(candidate.meal.name)) +
        WEIGHT.eatenToday * Number(eatenToday.includes(candidate.meal.name)),
    }))
    .sort((a, b) => b.score - a.score);
  const isAlike = (a: Candidate, b: Candidate): boolean =>
    a.family === b.family || nameKey(a.meal.name) === nameKey(b.meal.name);
  const shown: Candidate[] = [];
  for (const candidate of ranked) {
    if (shown.length < SHOWN && !shown.some((other) => isAlike(candidate, other))) shown.push(candidate);
  }
  return shown.map(({ meal, foods }, position) => ({
    entry: { ...meal, id: derivedId('suggestion', request.id, position) },
    foods,
    overBudget: meal.kcal > budget.remaining.kcal,
  }));
}
