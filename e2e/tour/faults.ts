import axe from 'axe-core';
import type { Page } from 'playwright-core';

import palette from '../../mobile/constants/palette.json';
import { FILLS, MARKS, SIZE, type Scheme } from '../../mobile/constants/theme';

const AXE_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];

/** At a list's edge axe sees only the unclipped words of a row, and then misses them in a complete label. */
async function saysAllItsText(page: Page, selector: string): Promise<boolean> {
  const control = page.locator(selector).first();
  const wordsOf = (text: string | null): string => (text ?? '').toLowerCase().replace(/[^\p{L}\p{N}]/gu, '');
  return wordsOf(await control.getAttribute('aria-label')).includes(wordsOf(await control.innerText()));
}

async function accessibilityFaults(page: Page): Promise<string[]> {
  if (!(await page.evaluate('"axe" in window'))) await page.evaluate(axe.source);
  const { violations } = await page.evaluate<axe.AxeResults>(
    `axe.run({ runOnly: ${JSON.stringify(AXE_TAGS)}, resultTypes: ['violations'] })`,
  );
  const faults = [];
  for (const { id, nodes } of violations) {
    for (const { html, target } of nodes) {
      if (id === 'label-content-name-mismatch' && (await saysAllItsText(page, String(target[0])))) continue;
      faults.push(`${id}: ${html.replace(/ (class|style)="[^"]*"/g, '').slice(0, 160)}`);
    }
  }
  return faults;
}

/** Light backgrounds other than the dark theme's own accents. The theme previews and Apple's button are light on purpose. */
function lightSurfaces(page: Page): Promise<string[]> {
  const accents = [...FILLS, ...MARKS, 'cautionCopy' as const].map((token) =>
    palette.dark[token].toLowerCase(),
  );
  return page.evaluate(
    (allowed) =>
      [...document.querySelectorAll('*')].flatMap((element) => {
        const [red = 0, green = 0, blue = 0, alpha = 1] =
          getComputedStyle(element)
            .backgroundColor.match(/[\d.]+/g)
            ?.map(Number) ?? [];
        const hex = `#${[red, green, blue].map((part) => part.toString(16).padStart(2, '0')).join('')}`;
        const isLight = alpha > 0.2 && red + green + blue > 3 * 110 && !allowed.includes(hex);
        return isLight &&
          element.checkVisibility() &&
          !element.closest('[data-testid=theme-preview], [aria-label$=Apple]')
          ? [`light surface ${hex}: ${element.tagName} ${element.textContent.slice(0, 40)}`]
          : [];
      }),
    accents,
  );
}

function layoutFaults(page: Page): Promise<string[]> {
  return page.evaluate((touch) => {
    const controls = document.querySelectorAll(
      'button, input, textarea, [role=tab], [role=radio], [role=switch], [role=checkbox]',
    );
    return [...controls].flatMap((control) => {
      const { width, height } = control.getBoundingClientRect();
      const isTooSmall = control.checkVisibility() && Math.min(width, height) < touch - 0.5;
      return isTooSmall ? [`target under ${touch} px: ${control.ariaLabel}`] : [];
    });
  }, SIZE.touch);
}

/** All that is wrong with how the page looks now. */
export async function lookFaults(page: Page, scheme: Scheme): Promise<string[]> {
  return [
    ...(await accessibilityFaults(page)),
    ...(await layoutFaults(page)),
    ...(scheme === 'dark' ? await lightSurfaces(page) : []),
  ];
}
