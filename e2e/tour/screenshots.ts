// Writes every scene to screenshots/, in both themes.
// Usage: npm run screenshots [-- --size phone,tablet,small] [--locale en,fr] [--only <part of a scene's name>]
import { parseArgs } from 'node:util';

import type { Locale } from '@tracker/core/records/vocabulary';
import { startStandIn } from '@tracker/server/stand-in/stand-in';

import { launchBrowser, PHONE, SMALL_PHONE, TABLET } from '../support/browser';
import { SCENES } from './scenes';
import { visit } from './tour';

const SIZES = { phone: PHONE, tablet: TABLET, small: SMALL_PHONE };

const { values } = parseArgs({
  options: {
    size: { type: 'string', default: 'phone,tablet' },
    locale: { type: 'string', default: 'en' },
    only: { type: 'string', default: '' },
  },
});

const [server, browser] = await Promise.all([
  startStandIn({ environment: { WEB_DIR: process.env.WEB_DIR } }),
  launchBrowser(),
]);
for (const locale of values.locale.split(',') as Locale[]) {
  for (const size of values.size.split(',') as (keyof typeof SIZES)[]) {
    const folder = `screenshots/${locale}-${size}`;
    for (const scene of SCENES.filter(({ name }) => name.includes(values.only))) {
      const faults = await visit(
        scene,
        { server, browser, locale, viewport: SIZES[size] },
        async (page, scheme) => {
          await page.screenshot({ path: `${folder}/${scene.name}-${scheme}.png` });
          return [];
        },
      ).catch((error: unknown) => [String(error)]);
      if (faults.length > 0) process.exitCode = 1;
      for (const fault of faults) console.error(`${folder}/${scene.name}: ${fault}`);
    }
    console.log(`Wrote ${folder}`);
  }
}
await Promise.all([browser.close(), server.close()]);
