import type { PlanRequest } from '@tracker/core/api/plan';
import { shiftDay } from '@tracker/core/diary/days';
import { readPreferences } from '@tracker/core/records/preference-rows';
import { briefFor, type Brief } from '@tracker/core/training/brief';
import { EDGE_DAYS } from '@tracker/core/training/rules';
import { planIdFor, WEEK_LENGTH } from '@tracker/core/training/schedule';

import { readConcern } from '../assistant/safety/read-concern';
import type { Database } from '../database/database';
import { readRows } from '../sync/records';

// How far back the last loads are looked for.
const HISTORY_DAYS = 180;

export async function loadBrief(
  database: Database,
  userId: string,
  request: PlanRequest,
  now: Date,
): Promise<Brief & { mayUseModel: boolean }> {
  const { weekStart, timeZone } = request;
  const rows = await readRows(database, userId, {
    preference: {},
    memoryItem: {},
    commitment: {},
    sessionTemplate: {},
    weekPlan: { ids: [planIdFor(weekStart)] },
    busyBlock: { from: shiftDay(weekStart, -EDGE_DAYS) },
    session: { from: shiftDay(weekStart, -HISTORY_DAYS), to: shiftDay(weekStart, WEEK_LENGTH + EDGE_DAYS) },
  });
  const preferences = readPreferences(rows.preference);
  const locale = request.locale ?? preferences.locale ?? 'en';
  const brief = briefFor({
    weekStart,
    timeZone,
    now,
    locale,
    generation: (rows.weekPlan[0]?.generation ?? 0) + 1,
    commitments: rows.commitment,
    sessions: rows.session,
    busyBlocks: rows.busyBlock,
    templates: rows.sessionTemplate,
    notes: rows.memoryItem
      .filter(({ kind, text }) => kind !== 'restriction' && readConcern(text, locale) === null)
      .map(({ text }) => text)
      .reverse(),
  });
  return { ...brief, mayUseModel: preferences.modelConsent === 'granted' };
}
