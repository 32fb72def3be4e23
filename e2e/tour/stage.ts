import { mondayOf } from '@tracker/core/diary/days';
import type { Locale } from '@tracker/core/records/vocabulary';
import type { SignedInClient } from '@tracker/server/stand-in/client';
import type { Page } from 'playwright-core';

import type english from '../../mobile/locales/en.json';
import { button, field } from '../support/actions';
import { madeUpHistory } from '../support/history';
import { daysAgo } from '../support/rows';

export interface Stage {
  page: Page;
  account: SignedInClient;
  locale: Locale;
  /** The app's strings in the scene's language. */
  words: typeof english;
}

export interface Scene {
  name: string;
  path?: string;
  rows?: () => object[];
  permissions?: string[];
  isSignedOut?: boolean;
  isNewcomer?: boolean;
  /** Runs before the app opens. */
  before?: (stage: Stage) => Promise<unknown>;
  act?: (stage: Stage) => Promise<unknown>;
}

export const SAYINGS: Record<Locale, Record<'meal' | 'avoid', string>> = {
  en: { meal: 'two eggs, toast with butter and a flat white', avoid: 'I avoid dairy' },
  es: { meal: 'dos huevos, una tostada y un café con leche', avoid: 'soy alérgica al cacahuete' },
  fr: {
    meal: 'deux œufs, une tartine beurrée et un café au lait',
    avoid: 'je suis allergique aux arachides',
  },
  ja: { meal: 'ご飯と味噌汁と焼き鮭', avoid: '卵アレルギーがあります' },
  ko: { meal: '김치찌개랑 밥 한 공기, 계란말이', avoid: '땅콩 알레르기가 있어' },
  'zh-Hans': { meal: '两个包子和一杯豆浆', avoid: '我对花生过敏' },
  'zh-Hant': { meal: '蛋餅和一杯豆漿', avoid: '我對花生過敏' },
};

export const SESSION_ID = 'legs';

export function livedIn(): object[] {
  return [
    ...madeUpHistory(40),
    {
      table: 'commitment',
      id: 'game',
      weekday: 4,
      name: 'Five-a-side',
      intensity: 'hard',
      isGame: true,
      startTime: '19:00',
    },
    {
      table: 'session',
      id: SESSION_ID,
      name: 'Legs and core',
      date: daysAgo(0),
      status: 'in_progress',
      exercises: [
        { id: 'squat', name: 'Back squat', plannedSets: 3, plannedReps: 8, plannedLoadKg: 60, done: true },
        { id: 'lunge', name: 'Walking lunge', plannedSets: 3, plannedReps: 12 },
        { id: 'row', name: 'Rowing machine', plannedMinutes: 10 },
      ],
    },
    { table: 'memoryItem', id: 'shellfish', kind: 'restriction', text: 'Avoids shellfish' },
    { table: 'memoryItem', id: 'goal', kind: 'goal', text: 'Wants to run a half marathon in May' },
  ];
}

export function tell({ account, locale }: Stage, text: string): Promise<unknown> {
  return account.post('/chat', {
    id: crypto.randomUUID(),
    text,
    locale,
    sentAt: new Date(),
    timeZone: 'UTC',
  });
}

export async function sendText({ page, words }: Stage, text: string): Promise<void> {
  await field(page, words.chat.message).fill(text);
  await button(page, words.chat.send).click();
}

/** Presses the button whose name starts with these words, and waits for its sheet. */
export async function openSheet({ page }: Stage, name: string): Promise<void> {
  await page.getByRole('button', { name }).first().click();
  await page.getByRole('dialog').last().getByRole('heading').first().waitFor();
}

export async function planAndTalk(stage: Stage): Promise<void> {
  await stage.account.post('/plan/generate', {
    weekStart: mondayOf(daysAgo(0)),
    timeZone: 'UTC',
    locale: stage.locale,
  });
  await tell(stage, SAYINGS[stage.locale].avoid);
}

export const proposeMeal = (stage: Stage): Promise<unknown> => tell(stage, SAYINGS[stage.locale].meal);

/** Opens a row's action sheet and, where given, one of its actions. */
export function actionScene(
  name: string,
  path: string,
  row: string,
  action?: (words: Stage['words']) => string,
): Scene {
  const act = async (stage: Stage): Promise<void> => {
    await openSheet(stage, row);
    if (action) await openSheet(stage, action(stage.words));
  };
  return { name, path, rows: livedIn, act };
}

export function sheetScene(name: string, path: string, opener: (words: Stage['words']) => string): Scene {
  return { name, path, rows: livedIn, act: (stage) => openSheet(stage, opener(stage.words)) };
}
