import type { Locator, Page } from 'playwright-core';

export function button(within: Page | Locator, name: string | RegExp): Locator {
  return within.getByRole('button', { name, exact: true });
}

export function field(within: Page | Locator, name: string): Locator {
  return within.getByRole('textbox', { name, exact: true });
}

export function openTab(page: Page, name: string): Promise<void> {
  return page.getByRole('tab', { name, exact: true }).click();
}

/** Sends a message and waits for the server's answer. */
export async function say(page: Page, text: string): Promise<void> {
  await field(page, 'Message').fill(text);
  await Promise.all([page.waitForResponse('**/chat'), button(page, 'Send').click()]);
}

/** Today's remaining kcal, negative when over. */
export async function remainingKcal(page: Page): Promise<number> {
  const text = await page.getByTestId('remaining').innerText();
  return Number(text.replace(/\D/g, '')) * (text.includes('over') ? -1 : 1);
}

/** The accessible names of Today's entries: "name, time, kcal". */
export function entryLabels(page: Page): Promise<(string | null)[]> {
  return page
    .getByTestId('entries')
    .getByRole('button')
    .evaluateAll((rows) => rows.map((row) => row.ariaLabel));
}

/** Whether a finger could touch it, down to its lower edge, without scrolling. */
export function isInReach(control: Locator): Promise<boolean> {
  return control.evaluate((element) => {
    const { x, y, width, height } = element.getBoundingClientRect();
    return element.contains(document.elementFromPoint(x + width / 2, y + height - 1));
  });
}
