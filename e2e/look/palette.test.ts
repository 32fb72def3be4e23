import { readFileSync } from 'node:fs';

import axe from 'axe-core';
import { describe, expect, it } from 'vitest';

import palette from '../../mobile/constants/palette.json';
import { APPLE_FILLS, FILLS, INKS, MARKS, SURFACES } from '../../mobile/constants/theme';

const { Color, getContrast } = axe.commons.color;

function contrast(front: string, back: string): number {
  const [a, b] = [front, back].map((hex) => new Color().parseString(hex));
  return getContrast(b, a);
}

describe.each(['light', 'dark'] as const)('the %s palette', (scheme) => {
  const colors = palette[scheme];
  const below = (least: number, fronts: readonly string[], backs: readonly string[]) =>
    fronts.flatMap((front) =>
      backs
        .filter((back) => !(contrast(colors[front], colors[back]) >= least))
        .map((back) => `${front} on ${back}`),
    );

  it('gives text 4.5:1 on every surface and fill', () => {
    expect([...below(4.5, INKS, SURFACES), ...below(4.5, ['onAction'], FILLS)]).toEqual([]);
    expect(below(4.5, ['onApple'], APPLE_FILLS)).toEqual([]);
  });

  it('gives marks and control edges 3:1 on every surface', () => {
    expect(below(3, MARKS, SURFACES)).toEqual([]);
  });

  it('is the one that index.html paints before the app loads', () => {
    const html = readFileSync('mobile/public/index.html', 'utf8');
    const block = html.split(`[data-scheme='${scheme}']`)[1].split('}')[0];
    const painted = [...block.matchAll(/--(\w+): (#\w+)/g)].map(([, token, value]) => [
      token,
      value.toUpperCase(),
    ]);
    expect(painted).toContainEqual(['page', colors.page]);
    expect(colors).toMatchObject(Object.fromEntries(painted));
  });
});
