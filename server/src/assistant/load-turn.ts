import type { ChatRequest } from '@tracker/core/api/chat';
import { localDay, shiftDay } from '@tracker/core/diary/days';
import { readPreferences } from '@tracker/core/records/preference-rows';

import type { Database } from '../database/database';
import { readRows } from '../sync/records';
import { DIARY_DAYS, type Turn } from './account-view';

const RECENT_MESSAGES = 24;
const RECENT_CARDS = 24;

/** One query, whose cost does not grow with the length of the history. */
export async function loadTurn(database: Database, userId: string, request: ChatRequest): Promise<Turn> {
  const today = localDay(request.sentAt, request.timeZone);
  const recentDays = { from: shiftDay(today, -DIARY_DAYS) };
  const rows = await readRows(database, userId, {
    preference: {},
    target: {},
    usualMeal: {},
    food: {},
    memoryItem: {},
    mealEntry: recentDays,
    healthDaily: recentDays,
    chatMessage: { latest: RECENT_MESSAGES },
    card: { latest: RECENT_CARDS },
  });
  const account = {
    userId,
    preferences: readPreferences(rows.preference),
    targets: rows.target,
    usuals: rows.usualMeal,
    foods: rows.food,
    memory: rows.memoryItem,
    entries: rows.mealEntry,
    health: rows.healthDaily,
    messages: rows.chatMessage.sort((a, b) => a.createdAt.localeCompare(b.createdAt)),
    cards: rows.card,
  };
  return { request, today, account };
}
