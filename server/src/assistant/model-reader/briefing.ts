import { budgetFor, targetsOn } from '@tracker/core/diary/budget';
import { dayToDate, localClock, shiftDay } from '@tracker/core/diary/days';
import { isHeavyDay } from '@tracker/core/health/heavy-day';
import type { MemoryItem, UsualMeal } from '@tracker/core/records/rows';

import type { Turn } from '../account-view';
import { earlierCards, lastReply } from '../history';
import { entryTarget, findTarget, latestTarget, recentEntries, type Target } from '../meals/targets';
import { FoodChoices } from './food-choices';
import { recentTalk, type Exchange } from './recent-talk';
import { Shortlist } from './shortlist';

/** All that a model is told about one message, and what its answer may point at. */
export interface Briefing {
  turn: Turn;
  data: object;
  talk: Exchange[];
  foods: FoodChoices;
  usuals: Shortlist<UsualMeal>;
  memory: Shortlist<MemoryItem>;
  meals: Shortlist<Target>;
  suggestions: Shortlist<{ index: number; name: string }>;
}

const MOST_USUALS = 100;
const MOST_MEMORY_ITEMS = 100;
const MOST_RECENT_MEALS = 10;
const MOST_PENDING_CARDS = 3;

function latest<Item extends { updatedAt: string }>(rows: readonly Item[], count: number): Item[] {
  return rows.toSorted((a, b) => a.updatedAt.localeCompare(b.updatedAt)).slice(-count);
}

/** What a correction could be about, starting with what "that" means. */
function recentMeals(turn: Turn): Target[] {
  const pending = earlierCards(turn).filter(({ status }) => status === 'pending');
  const logged = recentEntries(turn).filter(({ day }) => day >= shiftDay(turn.today, -1));
  const targets = [
    latestTarget(turn),
    ...pending.slice(0, MOST_PENDING_CARDS).map(({ id }) => findTarget({ kind: 'card', id }, turn)),
    ...logged.slice(0, MOST_RECENT_MEALS).map((entry) => entryTarget(entry, turn)),
  ].filter((target) => target !== null);
  const firstEntryId = ({ entries, before }: Target): string | undefined => (entries[0] ?? before[0])?.id;
  return targets.filter(
    (target, at) => targets.findIndex((each) => firstEntryId(each) === firstEntryId(target)) === at,
  );
}

function describeMeal({ entries, items, uncounted, pendingCard }: Target): object {
  return {
    status: pendingCard ? 'awaiting confirmation' : 'logged',
    eaten: entries.map(({ day, eatenAt, timeZone }) => `${day} ${localClock(eatenAt, timeZone)}`),
    items: items.map(({ name, quantity, unit, kcal }, number) => ({ number, name, quantity, unit, kcal })),
    uncounted,
  };
}

function describeDay({ request, account, today }: Turn): object {
  const entries = account.entries.filter(({ day }) => day === today);
  return {
    day: today,
    weekday: dayToDate(today).toLocaleDateString('en', { weekday: 'long' }),
    clock: localClock(request.sentAt, request.timeZone),
    wasHeavyTraining: isHeavyDay(today, account.health),
    remaining: budgetFor(entries, targetsOn(today, account.targets)).remaining,
  };
}

export function briefingFor(turn: Turn): Briefing {
  const { request, account } = turn;
  const talk = recentTalk(turn);
  const foods = new FoodChoices(turn);
  const usuals = new Shortlist('usual', latest(account.usuals, MOST_USUALS));
  const memory = new Shortlist('memory', latest(account.memory, MOST_MEMORY_ITEMS));
  const meals = new Shortlist('meal', recentMeals(turn));
  const offered = lastReply(turn)?.suggestions.map(({ entry }, index) => ({ index, name: entry.name }));
  const suggestions = new Shortlist('suggestion', offered ?? []);
  const data = {
    locale: request.locale,
    tone: account.preferences.tone,
    today: describeDay(turn),
    memory: memory.show(({ kind, text }) => ({ kind, text })),
    usuals: usuals.show(({ name, aliases, items }) => ({
      names: [name, ...aliases],
      holds: items.map((item) => item.name),
    })),
    ...foods.shown,
    recentMeals: meals.show(describeMeal),
    suggestions: suggestions.show(({ name }) => ({ name })),
    recentTalk: talk,
    message: request.text,
  };
  return { turn, data, talk, foods, usuals, memory, meals, suggestions };
}
