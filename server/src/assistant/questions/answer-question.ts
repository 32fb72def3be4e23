import { mealName } from '@tracker/core/cards/meal';
import { dailyAverage } from '@tracker/core/diary/averages';
import { budgetFor, MACRO_TARGET, targetsOn, type Budget } from '@tracker/core/diary/budget';
import { daysBetween, daysFrom, dayToDate, shiftDay } from '@tracker/core/diary/days';
import { scaleNutrition, sumNutrition, type Nutrient } from '@tracker/core/diary/nutrition';
import { isHeavyDay } from '@tracker/core/health/heavy-day';
import type { ProposedEntry, Suggestion } from '@tracker/core/records/conversation';
import type { Nutrition } from '@tracker/core/records/meals';
import type { MealEntry } from '@tracker/core/records/rows';
import { spacedKey } from '@tracker/core/usuals/name-matches';
import { usualIdsIn } from '@tracker/core/usuals/use-count';

import { resolveFoods } from '../../foods/resolve-foods';
import { DIARY_DAYS, type Turn } from '../account-view';
import { earlierCards } from '../history';
import { resolveContextOf } from '../meals/served';
import type { Question } from '../reading';
import {
  escapeMarkdown,
  joinParagraphs,
  joinSentences,
  say,
  voiceOf,
  type Values,
} from '../wording/phrasebook';
import { foodFilter } from './food-filter';
import { ANSWERS } from './sentences/all';
import type { AnswerKey } from './sentences/en';
import { suggest, type Asked } from './suggest';

export interface Answer {
  text: string;
  suggestions: Suggestion[];
  usedMemoryIds: string[];
}

type FoodQuestion = Extract<Question, { foods: unknown }>;

function tell(turn: Turn, key: AnswerKey, values?: Values): string {
  return say(ANSWERS, key, voiceOf(turn), values);
}

function paragraph(turn: Turn, ...sentences: string[]): string {
  return joinSentences(sentences, turn.request.locale);
}

function bullets(lines: readonly string[]): string {
  return lines.map((line) => `- ${line}`).join('\n');
}

function dayName(day: string, { today, request: { locale } }: Turn): string {
  const offset = daysBetween(today, day);
  const name =
    offset >= -1
      ? new Intl.RelativeTimeFormat(locale, { numeric: 'auto' }).format(offset, 'day')
      : dayToDate(day).toLocaleDateString(locale, { weekday: 'long', month: 'long', day: 'numeric' });
  return name.charAt(0).toUpperCase() + name.slice(1);
}

/** A proposed entry stands in for the logged one that it corrects. */
function budgetOn(day: string, { account }: Turn, proposed: readonly ProposedEntry[]): Budget {
  const entries = [
    ...account.entries.filter(({ id }) => !proposed.some((entry) => entry.id === id)),
    ...proposed,
  ];
  return budgetFor(
    entries.filter((entry) => entry.day === day),
    targetsOn(day, account.targets),
  );
}

function macrosOf({ proteinG, carbG, fatG }: Nutrition, turn: Turn): string {
  return tell(turn, 'macros', { proteinG: proteinG ?? '–', carbG: carbG ?? '–', fatG: fatG ?? '–' });
}

function kcalLeft({ remaining, targets }: Budget, turn: Turn): string {
  return tell(turn, remaining.kcal < 0 ? 'over' : 'left', {
    kcal: Math.abs(remaining.kcal),
    target: targets.calorieTarget,
  });
}

function remainingText(nutrient: Nutrient | null, budget: Budget, turn: Turn): string {
  const { remaining, targets } = budget;
  if (nutrient && nutrient !== 'kcal') {
    const values = {
      macro: tell(turn, nutrient),
      grams: Math.abs(remaining[nutrient]),
      target: targets[MACRO_TARGET[nutrient]],
    };
    return tell(turn, remaining[nutrient] < 0 ? 'macroOver' : 'macroLeft', values);
  }
  const toGo = Object.fromEntries(
    Object.entries(remaining).map(([name, left]) => [name, Math.max(0, Math.round(left))]),
  );
  return paragraph(turn, kcalLeft(budget, turn), remaining.kcal > 0 ? tell(turn, 'macrosLeft', toGo) : '');
}

function eatenText(nutrient: Nutrient | null, day: string, { eaten, targets }: Budget, turn: Turn): string {
  if (!nutrient || nutrient === 'kcal') {
    const values = { day: dayName(day, turn), kcal: eaten.kcal, target: targets.calorieTarget };
    return paragraph(turn, tell(turn, 'eaten', values), macrosOf(eaten, turn));
  }
  const macro = tell(turn, nutrient);
  const grams = eaten[nutrient];
  if (grams === null) return tell(turn, 'macroUnknown', { macro });
  return tell(turn, 'macroEaten', {
    day: dayName(day, turn),
    macro,
    grams,
    target: targets[MACRO_TARGET[nutrient]],
  });
}

function mealsText(day: string, turn: Turn): string {
  const meals = turn.account.entries
    .filter((entry) => entry.day === day)
    .sort((a, b) => a.eatenAt.localeCompare(b.eatenAt));
  const values = { day: dayName(day, turn), kcal: sumNutrition(meals).kcal };
  const lines = meals.map(({ name, kcal }) => `${escapeMarkdown(name)} · ${kcal} kcal`);
  return joinParagraphs([tell(turn, meals.length > 0 ? 'meals' : 'nothingLogged', values), bullets(lines)]);
}

function averageText(asked: number, turn: Turn): string {
  const days = Math.min(Math.max(1, asked), DIARY_DAYS);
  const { average, loggedDays } = dailyAverage(
    turn.account.entries,
    daysFrom(shiftDay(turn.today, 1 - days), days),
  );
  if (!average) return tell(turn, 'noAverage', { days });
  return paragraph(
    turn,
    tell(turn, 'average', { kcal: average.kcal, logged: loggedDays, days }),
    macrosOf(average, turn),
  );
}

function foodAnswer(question: FoodQuestion, budget: Budget, turn: Turn): Partial<Answer> {
  const { account, request } = turn;
  const { items } = resolveFoods(question.foods, resolveContextOf(turn));
  const meals = [
    ...question.usuals.flatMap(({ usualIds, times }) =>
      account.usuals
        .filter(({ id }) => usualIds.includes(id))
        .map((usual) => ({
          ...scaleNutrition(usual, times),
          name:
            times === 1
              ? usual.name
              : `${usual.name} ×${times.toLocaleString(request.locale, { maximumFractionDigits: 2 })}`,
        })),
    ),
    ...(question.about === 'compared' || items.length === 0
      ? items.map((item) => ({ ...item, name: mealName([item]) }))
      : [{ ...sumNutrition(items), name: mealName(items) }]),
  ];
  if (meals.length === 0) return { text: tell(turn, 'whichFood') };
  const numbers = meals.flatMap((meal) => [
    tell(turn, 'numbers', { name: meal.name, kcal: meal.kcal }),
    macrosOf(meal, turn),
  ]);
  if (question.about !== 'fit') return { text: paragraph(turn, ...numbers) };
  const spare = budget.remaining.kcal - sumNutrition(meals).kcal;
  const verdict = tell(turn, spare >= 0 ? 'fits' : 'doesNotFit', { kcal: Math.abs(spare) });
  // "It fits" must not be taken for "it is safe".
  const { hasAllergy, memoryIds } = foodFilter(turn);
  const text = paragraph(turn, ...numbers, verdict, hasAllergy ? tell(turn, 'allergy') : '');
  return { text, usedMemoryIds: hasAllergy ? memoryIds : [] };
}

function lastEatenText({ foods, usuals }: FoodQuestion, turn: Turn): string {
  const { items } = resolveFoods(foods, resolveContextOf(turn));
  const usualIds = usuals.flatMap((part) => part.usualIds);
  const names = [...items.map(({ name }) => name), ...foods.map(({ said }) => said)].filter(Boolean);
  const holdsIt = (entry: MealEntry): boolean =>
    [...usualIdsIn(entry)].some((id) => usualIds.includes(id)) ||
    entry.items.some(({ foodId }) => foodId !== null && items.some((item) => item.foodId === foodId)) ||
    [entry, ...entry.items].some(({ name }) =>
      names.some((each) => spacedKey(name).includes(spacedKey(each))),
    );
  const [latest] = turn.account.entries.filter(holdsIt).sort((a, b) => b.eatenAt.localeCompare(a.eatenAt));
  if (!latest) return tell(turn, 'notEatenLately');
  return tell(turn, 'lastEaten', { day: dayName(latest.day, turn), name: latest.name });
}

function targetsText({ targets }: Budget, turn: Turn): string {
  const { calorieTarget: kcal, proteinTarget: proteinG, carbTarget: carbG, fatTarget: fatG } = targets;
  return paragraph(turn, tell(turn, 'targets', { kcal }), macrosOf({ kcal, proteinG, carbG, fatG }, turn));
}

function suggestionAnswer(asked: Asked, budget: Budget, turn: Turn): Answer {
  const filter = foodFilter(turn);
  const suggestions = suggest(turn, budget, filter, asked);
  const [best] = suggestions;
  const text = paragraph(
    turn,
    kcalLeft(budget, turn),
    isHeavyDay(turn.today, turn.account.health) ? tell(turn, 'heavyDay') : '',
    best && filter.hasAllergy ? tell(turn, 'allergy') : '',
    tell(turn, !best ? 'noSuggestions' : best.overBudget ? 'nothingFits' : 'suggestions'),
  );
  return { text, suggestions, usedMemoryIds: filter.memoryIds };
}

/** Told from the diary, never from what an earlier reply said. */
function loggedText(turn: Turn): string {
  const [card] = earlierCards(turn);
  if (card?.status === 'pending') return tell(turn, 'pending');
  const logged = turn.account.entries.filter(({ id }) => card?.entries.some((entry) => entry.id === id));
  if (!card) return mealsText(turn.today, turn);
  return logged.length > 0
    ? tell(turn, 'confirmed', { name: logged.map(({ name }) => name) })
    : tell(turn, 'notLogged');
}

function memoryAnswer(turn: Turn): Partial<Answer> {
  const { memory } = turn.account;
  const lines = memory.map(({ text }) => escapeMarkdown(text));
  const text = joinParagraphs([tell(turn, memory.length > 0 ? 'memory' : 'noMemory'), bullets(lines)]);
  return { text, usedMemoryIds: memory.map(({ id }) => id) };
}

function answerTo(question: Question, turn: Turn, proposed: readonly ProposedEntry[]): Partial<Answer> {
  if ('day' in question && daysBetween(question.day, turn.today) > DIARY_DAYS)
    return { text: tell(turn, 'longAgo') };
  const budget = budgetOn('day' in question ? question.day : turn.today, turn, proposed);
  const counting = proposed.length > 0 ? tell(turn, 'counting') : '';
  switch (question.about) {
    case 'remaining':
      return { text: paragraph(turn, remainingText(question.nutrient, budget, turn), counting) };
    case 'eaten':
      return { text: paragraph(turn, eatenText(question.nutrient, question.day, budget, turn), counting) };
    case 'meals':
      return { text: mealsText(question.day, turn) };
    case 'average':
      return { text: averageText(question.days, turn) };
    case 'fit':
    case 'numbers':
    case 'compared':
      return foodAnswer(question, budget, turn);
    case 'suggestion':
      return suggestionAnswer(question, budget, turn);
    case 'logged':
      return { text: proposed.length > 0 ? tell(turn, 'pending') : loggedText(turn) };
    case 'memory':
      return memoryAnswer(turn);
    case 'lastEaten':
      return { text: lastEatenText(question, turn) };
    case 'targets':
      return { text: targetsText(budget, turn) };
    case 'help':
    case 'longAgo':
      return { text: tell(turn, question.about) };
  }
}

/** `proposed` is the card that the same message puts up: "had a burrito, what does that leave?" counts it. */
export function answerQuestion(
  turn: Turn,
  question: Question,
  proposed: readonly ProposedEntry[] = [],
): Answer {
  return { text: '', suggestions: [], usedMemoryIds: [], ...answerTo(question, turn, proposed) };
}
