import type { Browser, Page } from 'playwright-core';

import { button } from './actions';

/** A picture of printed matter, as a phone would take it: on a table, a little askew. */
export async function photograph(browser: Browser, html: string, style = ''): Promise<Buffer> {
  const page = await browser.newPage({ viewport: { width: 900, height: 1000 } });
  await page.setContent(`<body style="margin: 0; height: 100vh; display: grid; place-items: center; background: #d9d2c5">
    <div style="width: 680px; padding: 30px; background: #fbfaf6; font: 34px/1.5 sans-serif; rotate: 1.5deg; ${style}">${html}</div>`);
  const picture = await page.screenshot({ type: 'jpeg', quality: 80 });
  await page.close();
  return picture;
}

/** Rows of cells that are separated by "|", ruled as on a label. */
export function ruledTable(...rows: string[]): string {
  const cell = (text: string, index: number): string =>
    `<span style="${index ? 'min-width: 130px; text-align: right' : 'flex: 1'}">${text}</span>`;
  return rows
    .map(
      (row) =>
        `<div style="display: flex; gap: 24px; padding: 4px 0; border-bottom: 2px solid">${row.split('|').map(cell).join('')}</div>`,
    )
    .join('');
}

export async function choosePhoto(
  page: Page,
  buffer: Buffer,
  { label = 'Choose a photo', mimeType = 'image/jpeg' } = {},
): Promise<void> {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), button(page, label).click()]);
  await chooser.setFiles({ name: 'picture', mimeType, buffer });
}
