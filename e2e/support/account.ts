import type { Row, Table } from '@tracker/core/records/rows';
import { spendAllowance } from '@tracker/server/billing/allowance';
import type { SignedInClient } from '@tracker/server/stand-in/client';
import type { StandIn } from '@tracker/server/stand-in/stand-in';
import type { Page } from 'playwright-core';

import { button, field } from './actions';

/** The live rows of a table, as the server holds them. */
export async function storedRows<T extends Table>(account: SignedInClient, table: T): Promise<Row<T>[]> {
  return (await account.pullAll()).filter((row) => row.table === table && !row.deleted) as Row<T>[];
}

export async function spendMessages({ services }: StandIn, userId: string, count: number): Promise<void> {
  for (let spent = 0; spent < count; spent += 1)
    await spendAllowance(services.database, userId, 'message', services.now());
}

/** Waits until the first sync is done and every screen has loaded, so that the page can go offline. */
export async function settle(page: Page): Promise<void> {
  await page.getByTestId('remaining').waitFor();
  await page.waitForLoadState('networkidle');
}

export async function addByHand(page: Page, name: string, kcal: number): Promise<void> {
  await button(page, 'Add by hand').click();
  await field(page, 'Name').fill(name);
  await field(page, 'Calories (kcal)').fill(String(kcal));
  await button(page, 'Save').click();
  await page.getByRole('dialog').waitFor({ state: 'detached' });
}

/** Sends a message without waiting for an answer. */
export async function queueMessage(page: Page, text: string): Promise<void> {
  await field(page, 'Message').fill(text);
  await button(page, 'Send').click();
}

/** Cuts the device off from the API while its pages still load, as a phone's do. Returns the way back. */
export async function cutOffApi(page: Page): Promise<() => Promise<void>> {
  const isApi = ({ pathname }: URL): boolean =>
    /^\/(sync|chat|allowance|config|health|auth|account)\b/.test(pathname);
  await page.context().route(isApi, (route) => route.abort());
  return () => page.context().unroute(isApi);
}

/** The keys of everything that the browser keeps for any account. */
export function deviceKeys(page: Page): Promise<IDBValidKey[]> {
  return page.evaluate(
    () =>
      new Promise<IDBValidKey[]>((resolve) => {
        const opening = indexedDB.open('food-training-tracker');
        opening.onsuccess = () => {
          const keys = opening.result.transaction('values').objectStore('values').getAllKeys();
          keys.onsuccess = () => resolve(keys.result);
        };
      }),
  );
}
