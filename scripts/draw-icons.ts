// Draws the app's icons and splash marks into mobile/assets. Run it after changing the mark or the palette.
import { chromium } from 'playwright-core';

import mark from '../mobile/constants/mark.json';
import palette from '../mobile/constants/palette.json';
import { findChromium } from './browser';

const { light, dark } = palette;

interface Picture {
  size: number;
  ink: string;
  /** Transparent without one. */
  ground?: string;
  cornerRadius?: number;
  scale?: number;
}

// Android cuts an adaptive icon down to its middle two thirds.
const ADAPTIVE_SCALE = 2 / 3;

const PICTURES: Record<string, Picture> = {
  icon: { size: 1024, ink: light.onAction, ground: light.action },
  'icon-dark': { size: 1024, ink: dark.action },
  // iOS tints by brightness, so this one is grey only.
  'icon-tinted': { size: 1024, ink: 'white', ground: 'black' },
  'icon-foreground': { size: 432, ink: light.onAction, scale: ADAPTIVE_SCALE },
  splash: { size: 640, ink: light.action },
  'splash-dark': { size: 640, ink: dark.action },
  favicon: { size: 48, ink: light.onAction, ground: light.action, cornerRadius: 28 },
};

function svgOf({ size, ink, ground = 'none', cornerRadius = 0, scale = 1 }: Picture): string {
  return `<svg width="${size}" height="${size}" viewBox="0 0 100 100">
    <rect width="100" height="100" rx="${cornerRadius}" fill="${ground}" />
    <g transform="translate(50 50) scale(${scale}) translate(-50 -50)">
      <path d="${mark.ring}" fill="none" stroke="${ink}" stroke-width="${mark.ringWidth}" stroke-linecap="round" />
      <path d="${mark.leaf}" fill="${ink}" />
    </g>
  </svg>`;
}

const browser = await chromium.launch({ executablePath: findChromium() });
const page = await browser.newPage({ viewport: { width: 1200, height: 1200 } });
for (const [name, picture] of Object.entries(PICTURES)) {
  await page.setContent(svgOf(picture));
  await page.locator('svg').screenshot({ path: `mobile/assets/${name}.png`, omitBackground: true });
}
await browser.close();
