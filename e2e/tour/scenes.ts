import { mondayOf } from '@tracker/core/diary/days';
import type { Locale } from '@tracker/core/records/vocabulary';
import type { SignedInClient } from '@tracker/server/stand-in/client';
import type { Page } from 'playwright-core';

import { PAGE_ROUTES, TAB_ROUTES } from '../../mobile/app/routes';
import type { translation } from '../../mobile/locales/en';
import { button, field } from '../support/actions';
import { madeUpHistory } from '../support/history';
import { choosePhoto, photograph, ruledTable } from '../support/pictures';
import { daysAgo, mealRow } from '../support/rows';

export interface Stage {
  page: Page;
  account: SignedInClient;
  locale: Locale;
  /** The app's strings in the scene's language. */
  words: typeof translation;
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

const SAYINGS: Record<Locale, Record<'meal' | 'avoid', string>> = {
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

const SESSION_ID = 'legs';

function livedIn(): object[] {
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

function tell({ account, locale }: Stage, text: string): Promise<unknown> {
  return account.post('/chat', {
    id: crypto.randomUUID(),
    text,
    locale,
    sentAt: new Date(),
    timeZone: 'UTC',
  });
}

async function type({ page, words }: Stage, text: string): Promise<void> {
  await field(page, words.chat.message).fill(text);
  await button(page, words.chat.send).click();
}

/** Presses the button whose name starts with these words, and waits for its sheet. */
async function openSheet({ page }: Stage, name: string): Promise<void> {
  await page.getByRole('button', { name }).first().click();
  await page.getByRole('dialog').last().getByRole('heading').first().waitFor();
}

async function planAndTalk(stage: Stage): Promise<void> {
  await stage.account.post('/plan/generate', {
    weekStart: mondayOf(daysAgo(0)),
    timeZone: 'UTC',
    locale: stage.locale,
  });
  await tell(stage, SAYINGS[stage.locale].avoid);
}

const proposeMeal = (stage: Stage): Promise<unknown> => tell(stage, SAYINGS[stage.locale].meal);

/** Every route, on a new account and on a lived-in one. A new route is covered without being listed here. */
const ROUTE_SCENES = Object.entries({ ...TAB_ROUTES, ...PAGE_ROUTES }).flatMap(
  ([route, { path }]): Scene[] => {
    const name = route.replace(/\B[A-Z]/g, '-$&').toLowerCase();
    const url = `/${path.replace(/\/:\w+\?/g, '').replace(':id', SESSION_ID)}`;
    return [
      { name: `${name}-empty`, path: url },
      { name, path: url, rows: livedIn, before: planAndTalk, permissions: ['camera'] },
    ];
  },
);

// The last thing that the app fetches when it opens.
const HAS_SERVER_CONFIG = `JSON.parse(localStorage.device ?? 'null')?.state.server`;

const CHAT = { path: '/conversation', rows: livedIn };

/** Sheets and states that no URL leads to. */
const STATE_SCENES: Scene[] = [
  { name: 'sign-in', isSignedOut: true },
  {
    name: 'sign-in-unreachable',
    isSignedOut: true,
    before: ({ page }) => page.route('**/config', (route) => route.abort()),
  },
  { name: 'first-sync-loading', before: ({ page }) => page.route('**/sync?*', () => undefined) },
  {
    name: 'onboarding',
    isNewcomer: true,
    act: ({ page, words }) => button(page, words.welcome.getStarted).waitFor(),
  },
  {
    name: 'today-over-offline',
    rows: () => [
      mealRow('A very long Sunday lunch with all the trimmings and two puddings', 2340, daysAgo(0), {
        proteinG: 120,
        carbG: 240,
        fatG: 100,
      }),
    ],
    before: proposeMeal,
    act: async ({ page }) => {
      await page.waitForFunction(HAS_SERVER_CONFIG);
      await page.context().setOffline(true);
    },
  },
  {
    name: 'today-toast',
    rows: livedIn,
    act: ({ page }) => page.getByRole('button', { name: 'morning oats' }).click(),
  },
  { name: 'today-day-sheet', act: (stage) => openSheet(stage, stage.words.today.chooseDay) },
  { name: 'chat-card', ...CHAT, before: proposeMeal },
  { name: 'chat-suggestions', ...CHAT, before: (stage) => tell(stage, stage.words.chat.starter.suggest) },
  {
    name: 'chat-card-edit',
    ...CHAT,
    before: proposeMeal,
    act: ({ page }) => page.getByTestId('log-card').getByRole('button').first().click(),
  },
  {
    name: 'chat-confirmed-referral',
    ...CHAT,
    before: proposeMeal,
    act: async (stage) => {
      await button(stage.page, stage.words.chat.card.confirm).click();
      await Promise.all([stage.page.waitForResponse('**/chat'), type(stage, 'my knee hurts')]);
    },
  },
  {
    name: 'chat-failed-loading',
    ...CHAT,
    act: async (stage) => {
      await Promise.all([stage.page.waitForResponse('**/chat'), type(stage, '§§§')]);
      await stage.page.route('**/chat', () => undefined);
      await type(stage, SAYINGS[stage.locale].meal);
    },
  },
  {
    name: 'chat-queued',
    ...CHAT,
    act: async (stage) => {
      await stage.page.getByText(stage.words.chat.emptyTitle).waitFor();
      await stage.page.context().setOffline(true);
      await type(stage, SAYINGS[stage.locale].meal);
    },
  },
  {
    name: 'chat-consent',
    ...CHAT,
    before: ({ page }) =>
      page.route('**/config', async (route) =>
        route.fulfill({ json: { ...(await (await route.fetch()).json()), hasModel: true } }),
      ),
    act: async (stage) => {
      await stage.page.waitForFunction(HAS_SERVER_CONFIG);
      await type(stage, SAYINGS[stage.locale].meal);
    },
  },
  { name: 'entry-edit', path: '/entry/meal-0-0', rows: livedIn },
  {
    name: 'entry-errors',
    path: '/entry',
    act: async ({ page, words }) => {
      await field(page, words.common.nutrientField.kcal).fill('9000');
      await button(page, words.common.save).click();
      await button(page, words.common.close).click();
    },
  },
  sheetScene('settings-targets', '/settings', (words) => words.settings.targets),
  sheetScene('settings-language', '/settings', (words) => words.settings.language),
];

/** Opens a row's action sheet and, where given, one of its actions. */
function actionScene(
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

const APPLE_CONFIG = { signIn: { method: 'apple' }, billing: { store: 'none' }, hasModel: false };

const ACCOUNT_SCENES: Scene[] = [
  actionScene('usuals-actions', '/usuals', 'morning oats, porridge'),
  actionScene('usuals-names', '/usuals', 'morning oats, porridge', (words) => words.usuals.renameDetail),
  actionScene('usuals-numbers', '/usuals', 'morning oats, porridge', (words) => words.usuals.edit),
  actionScene('memory-food', '/memory', 'almonds,'),
  actionScene('memory-food-correct', '/memory', 'almonds,', (words) => words.foods.correct),
  actionScene('memory-food-merge', '/memory', 'almonds,', (words) => words.foods.merge),
  sheetScene('settings-delete', '/settings', (words) => words.account.delete),
  {
    name: 'sign-in-apple',
    isSignedOut: true,
    before: ({ page }) => page.route('**/config', (route) => route.fulfill({ json: APPLE_CONFIG })),
    act: ({ page, words }) => button(page, words.account.apple).waitFor(),
  },
];

function sheetScene(name: string, path: string, opener: (words: Stage['words']) => string): Scene {
  return { name, path, rows: livedIn, act: (stage) => openSheet(stage, opener(stage.words)) };
}

const TRAINING_AND_CAMERA_SCENES: Scene[] = [
  sheetScene('plan-commitment', '/week', (words) => words.plan.addCommitment),
  sheetScene('session-template', `/session/${SESSION_ID}`, (words) => words.session.saveTemplate),
  sheetScene('trends-weight', '/trends', (words) => words.trends.addWeight),
  {
    name: 'trends-90-days',
    path: '/trends',
    rows: livedIn,
    act: async ({ page, words }) => {
      await page.getByRole('radio', { name: '90' }).click();
      await page.getByRole('heading', { name: words.trends.adherence }).scrollIntoViewIfNeeded();
    },
  },
  {
    name: 'settings-end',
    path: '/settings',
    act: ({ page, words }) => page.getByText(words.settings.notMedical).scrollIntoViewIfNeeded(),
  },
  { name: 'camera-label', path: '/camera/label', permissions: ['camera'] },
  { name: 'camera-denied', path: '/camera/menu' },
  {
    name: 'camera-label-check',
    path: '/camera/label',
    permissions: ['camera'],
    act: async ({ page, words }) => {
      const label = ruledTable('Calories|200', 'Total Fat 7g', 'Total Carbohydrate 30g', 'Protein 4g');
      await choosePhoto(page, await photograph(page.context().browser()!, label), words.camera.choose);
      await page.getByRole('dialog').waitFor();
    },
  },
];

export const SCENES = [...ROUTE_SCENES, ...STATE_SCENES, ...ACCOUNT_SCENES, ...TRAINING_AND_CAMERA_SCENES];
