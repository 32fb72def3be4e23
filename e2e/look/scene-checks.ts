import type { ViewportSize } from 'playwright-core';
import { expect, it } from 'vitest';

import { setUpApp } from '../support/app';
import { lookFaults } from '../tour/faults';
import { SCENES } from '../tour/scenes';
import { visit } from '../tour/tour';

/** Each size has a test file of its own, so that they run side by side. */
export function checkEveryScene(viewport: ViewportSize): void {
  const app = setUpApp();
  it.each(SCENES)('$name is labelled and readable in both themes, and never light in dark', async (scene) => {
    const setting = { server: app.server(), browser: app.browser(), viewport, locale: 'en' as const };
    expect(await visit(scene, setting, lookFaults)).toEqual([]);
  });
}
