import { PAGE_ROUTES, TAB_ROUTES } from '../../mobile/app/routes';
import { button, field } from '../support/actions';
import { choosePhoto, photograph, ruledTable } from '../support/pictures';
import { daysAgo, mealRow } from '../support/rows';
import {
  actionScene,
  livedIn,
  openSheet,
  planAndTalk,
  proposeMeal,
  SAYINGS,
  SESSION_ID,
  sheetScene,
  sendText,
  tell,
  type Scene,
} from './stage';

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

/** The last thing that the app fetches when it opens. */
function hasServerConfig(): boolean {
  return Boolean(JSON.parse(localStorage.device ?? 'null')?.state.server);
}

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
      await page.waitForFunction(hasServerConfig);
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
      await Promise.all([stage.page.waitForResponse('**/chat'), sendText(stage, 'my knee hurts')]);
    },
  },
  {
    name: 'chat-failed-loading',
    ...CHAT,
    act: async (stage) => {
      await Promise.all([stage.page.waitForResponse('**/chat'), sendText(stage, '§§§')]);
      await stage.page.route('**/chat', () => undefined);
      await sendText(stage, SAYINGS[stage.locale].meal);
    },
  },
  {
    name: 'chat-queued',
    ...CHAT,
    act: async (stage) => {
      await stage.page.getByText(stage.words.chat.emptyTitle).waitFor();
      await stage.page.context().setOffline(true);
      await sendText(stage, SAYINGS[stage.locale].meal);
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
      await stage.page.waitForFunction(hasServerConfig);
      await sendText(stage, SAYINGS[stage.locale].meal);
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
      await choosePhoto(page, await photograph(page.context().browser()!, label), {
        label: words.camera.choose,
      });
      await page.getByRole('dialog').waitFor();
    },
  },
];

export const SCENES = [...ROUTE_SCENES, ...STATE_SCENES, ...ACCOUNT_SCENES, ...TRAINING_AND_CAMERA_SCENES];
