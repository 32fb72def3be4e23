import { startScriptedModel, type ScriptedModel } from '@tracker/server/stand-in/scripted-model';
import type { Page } from 'playwright-core';
import { afterAll, describe, expect, it } from 'vitest';

import { button, entryLabels, field, openTab, remainingKcal } from '../support/actions';
import { setUpApp } from '../support/app';
import { choosePhoto, photograph, ruledTable } from '../support/pictures';
import { mealRow } from '../support/rows';

const FAILED = "Couldn't read that, try again or type it";
const WITH_CAMERA = { permissions: ['camera'] };

const US_LABEL = ruledTable(
  '<b style="font-size: 64px">Nutrition Facts</b>',
  '<b>Serving size</b>|<b>1 cup (50g)</b>',
  '<b style="font-size: 48px">Calories</b>|<b style="font-size: 60px">200</b>',
  '<b>Total Fat</b> 7g|9%',
  'Saturated Fat 1g|5%',
  '<b>Sodium</b> 160mg|7%',
  '<b>Total Carbohydrate</b> 30g|11%',
  '<b>Protein</b> 4g',
);

const numbersOf = (page: Page) =>
  page
    .getByRole('dialog')
    .getByRole('textbox')
    .evaluateAll((inputs) => inputs.slice(0, 5).map((input) => (input as HTMLInputElement).value));

describe('without a model', () => {
  const app = setUpApp();

  it('check 10: a label of 200 kcal a serving, times 1.5, logs 300 kcal, free and then offline', async () => {
    const { page, account } = await app.open(WITH_CAMERA);
    const picture = await photograph(app.browser(), US_LABEL);
    await button(page, 'Scan a label').click();
    await choosePhoto(page, picture);
    await field(page, 'Servings').fill('1.5');
    expect(await numbersOf(page)).toEqual(['200', '4', '30', '7', '1.5']);
    await field(page, 'Name, to log it by next time').fill('Granola');
    await button(page, 'Log').click();
    expect(await remainingKcal(page)).toBe(1700);
    expect(await entryLabels(page)).toEqual([expect.stringMatching(/^Granola, .*300 kcal$/)]);
    const stored = async (table: string) => (await account.pullAll()).filter((row) => row.table === table);
    await expect.poll(() => stored('mealEntry')).toMatchObject([{ kcal: 300, fatG: 10.5, source: 'label' }]);
    expect(await stored('food')).toMatchObject([
      { name: 'Granola', kcal: 200, portionGrams: 50, origin: 'label' },
    ]);
    expect((await account.get('/allowance')).body).toMatchObject({ messagesUsed: 0, photosUsed: 0 });

    await page.reload();
    await button(page, 'Scan a label').click();
    await button(page, 'Choose a photo').waitFor();
    await page.context().setOffline(true);
    await choosePhoto(page, picture);
    await button(page, 'Log').click();
    await expect.poll(() => remainingKcal(page)).toBe(1500);
  });

  it.each([
    [
      'fr-FR',
      'Choisir une photo',
      [
        'Valeurs nutritionnelles|pour 100 g',
        'Énergie|1674 kJ / 400 kcal',
        'Matières grasses|10,5 g',
        'Glucides|68 g',
        'Protéines|8,2 g',
      ],
      ['400', '8,2', '68', '10,5', '100'],
    ],
    [
      'ja-JP',
      '写真を選ぶ',
      ['栄養成分表示 1袋当たり', 'エネルギー|335 kcal', 'たんぱく質|3.1 g', '脂質|21.6 g', '炭水化物|32.2 g'],
      ['335', '3.1', '32.2', '21.6', '1'],
    ],
    [
      'zh-CN',
      '选择照片',
      ['项目|每100克', '能量|1240千焦', '蛋白质|8.1克', '脂肪|5.2克', '碳水化合物|53.5克'],
      ['296', '8.1', '53.5', '5.2', '100'],
    ],
  ])(
    'reads a label in %s, leaving a doubtful macro blank rather than wrong',
    async (locale, label, rows, expected) => {
      const { page } = await app.open({ locale, path: '/camera/label' });
      await choosePhoto(page, await photograph(app.browser(), ruledTable(...rows)), { label });
      await page.getByTestId('label-total').waitFor();
      const shown = await numbersOf(page);
      expect(shown.map((value, index) => value || expected[index])).toEqual(expected);
      expect(shown.filter((value) => value === '').length).toBeLessThanOrEqual(1);
    },
  );

  it('names the cause for a blurred, huge or non-image file, and takes a label by hand', async () => {
    const { page } = await app.open({ path: '/camera/label' });
    await page.getByText(/The camera isn’t allowed/).waitFor();
    const tooLarge = 'That picture is over 30 MB. Choose a smaller one.';
    const blurred = await photograph(app.browser(), US_LABEL, 'filter: blur(14px)');
    for (const [buffer, mimeType, message] of [
      [blurred, 'image/jpeg', FAILED],
      [Buffer.concat([blurred, Buffer.alloc(30_000_000)]), 'image/jpeg', tooLarge],
      [Buffer.from('%PDF-1.7'), 'application/pdf', FAILED],
      [Buffer.from('not a picture'), 'image/jpeg', FAILED],
    ] as const) {
      await choosePhoto(page, buffer, { mimeType });
      await page.getByRole('alert').getByText(message).waitFor();
    }

    await button(page, 'Type it instead').click();
    await field(page, 'Calories (kcal)').fill('200');
    await field(page, 'Servings').fill('30');
    await button(page, 'Log').click();
    await page.getByText(/One entry holds up to 5,000 kcal/).waitFor();
    await field(page, 'Servings').fill('1,5');
    await button(page, 'Log').click();
    expect(await remainingKcal(page)).toBe(1700);
  });

  it('says before any photo that a plate needs a model, and reads a menu on the device', async () => {
    const { page } = await app.open({ ...WITH_CAMERA, rows: [mealRow('Lunch', 1400)] });
    await button(page, 'Photograph a plate or a menu').click();
    await page.getByText(/Plate photos need an AI model/).waitFor();
    expect(await button(page, 'Take the picture').count()).toBe(0);

    await page.getByRole('radio', { name: 'Menu' }).click();
    const menu = await photograph(
      app.browser(),
      'Chicken salad $12.50<br>Tomato soup $6.00<br>Cheeseburger $14.00',
    );
    const [request] = await Promise.all([page.waitForRequest('**/chat'), choosePhoto(page, menu)]);
    expect(request.postDataJSON()).toMatchObject({
      kind: 'menu',
      text: expect.stringContaining('Tomato soup'),
    });
    expect(request.postDataJSON().photo).toBeUndefined();
    await button(page, /^Log.*Tomato soup/).click();
    await openTab(page, 'Today');
    expect(await entryLabels(page)).toContainEqual(expect.stringMatching(/^Tomato soup/));
  });
});

describe('with a scripted model', () => {
  let model: ScriptedModel;
  const app = setUpApp(async () => {
    model = await startScriptedModel();
    return { environment: model.environment };
  });
  afterAll(() => model.close());

  const CONSENT = { table: 'preference', id: 'modelConsent', modelConsent: 'granted' };
  const seen = (...dishes: [string, number][]) => ({
    answer: {
      foods: dishes.map(([name, kcal]) => ({
        said: name,
        id: null,
        description: null,
        grams: 400,
        newFood: {
          englishName: name,
          per100g: { kcal: kcal / 4, proteinG: 0, carbG: kcal / 16, fatG: 0 },
          portionGrams: 400,
          dietTags: [],
        },
      })),
    },
  });

  it('asks for consent, then turns a plate into a card for one photo', async () => {
    const { page, account } = await app.open(WITH_CAMERA);
    model.script(seen(['Harbour special', 640]));
    await button(page, 'Photograph a plate or a menu').click();
    await button(page, 'Take the picture').click();
    await button(page, 'Allow').click();
    await button(page, 'Confirm').click();
    expect(model.requests).toMatchObject([
      { task: 'plate', images: [expect.stringMatching(/^data:image\/jpeg/)] },
    ]);
    await openTab(page, 'Today');
    expect(await remainingKcal(page)).toBe(1360);
    expect((await account.get('/allowance')).body).toMatchObject({ messagesUsed: 0, photosUsed: 1 });
  });

  it('sends no photo when consent is refused', async () => {
    const { page } = await app.open({ ...WITH_CAMERA, path: '/camera/plate' });
    model.script();
    await button(page, 'Take the picture').click();
    await button(page, 'Use the built-in reader').click();
    await page.getByText(/which you have turned off/).waitFor();
    await button(page, 'Describe it instead').click();
    await page.getByText('Tell me what you ate').waitFor();
    expect(model.requests).toEqual([]);
  });

  it('keeps a menu photo taken offline across a restart, and lists what fits', async () => {
    const { page } = await app.open({
      ...WITH_CAMERA,
      rows: [CONSENT, mealRow('Lunch', 1400)],
      path: '/camera/menu',
    });
    model.script(seen(['Harbour special', 1200], ['Garden special', 480]));
    await page.route('**/chat', (route) => route.abort());
    await Promise.all([page.waitForEvent('requestfailed'), button(page, 'Take the picture').click()]);
    await page.getByText('Menu photo').waitFor();
    await page.goto('about:blank');
    await page.unrouteAll();
    await page.goto('/conversation');

    await button(page, /^Log.*Garden special/).click();
    expect(model.requests).toMatchObject([{ task: 'menu', images: [expect.any(String)] }]);
    expect(await button(page, /^Log.*Harbour special/).count()).toBe(0);
    await openTab(page, 'Today');
    expect(await remainingKcal(page)).toBe(120);
  });
});
