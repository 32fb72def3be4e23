import type { Macro } from '@tracker/core/diary/nutrition';
import type { Locale } from '@tracker/core/records/vocabulary';

// JSON, because the app config, the widget and the browser's first paint read the same colours.
import palette from './palette.json';

export type Scheme = keyof typeof palette;
export type Colors = (typeof palette)[Scheme];

// Components accept only these lists, and a test holds each pairing to its contrast.
export const SURFACES = [
  'page',
  'panel',
  'well',
  'actionWash',
  'proteinWash',
  'carbWash',
  'fatWash',
  'cautionWash',
  'alertWash',
] as const;
export const INKS = [
  'copyStrong',
  'copyQuiet',
  'action',
  'actionHeld',
  'proteinCopy',
  'carbCopy',
  'fatCopy',
  'cautionCopy',
  'alertCopy',
] as const;
export const MARKS = ['energyMark', 'proteinMark', 'carbMark', 'fatMark', 'controlEdge'] as const;
/** Solid fills, which carry `onAction` text. */
export const FILLS = ['action', 'actionHeld', 'alertCopy'] as const;
/** Apple's own sign-in button, which carries `onApple` text. */
export const APPLE_FILLS = ['apple', 'appleHeld'] as const;

export type Surface = (typeof SURFACES)[number];
export type Ink = (typeof INKS)[number] | 'onAction' | 'onApple';
export type Mark = (typeof MARKS)[number];
export type Fill = (typeof FILLS | typeof APPLE_FILLS)[number];

export const MACRO_COLORS: Record<Macro, { wash: Surface; ink: Ink; mark: Mark }> = {
  proteinG: { wash: 'proteinWash', ink: 'proteinCopy', mark: 'proteinMark' },
  carbG: { wash: 'carbWash', ink: 'carbCopy', mark: 'carbMark' },
  fatG: { wash: 'fatWash', ink: 'fatCopy', mark: 'fatMark' },
};

export type Space = 0 | 2 | 4 | 8 | 12 | 16 | 20 | 24 | 32;
export const RADIUS = { tile: 12, field: 18, card: 20, bubble: 22, lead: 28, sheet: 32, pill: 999 } as const;
export const SIZE = {
  touch: 44,
  control: 56,
  gutter: 20,
  column: 640,
  sideBySide: 800,
  narrow: 360,
} as const;

/** How long the ring and the bars take to fill. */
export const FILL_MS = 600;

export type Weight = 500 | 700 | 800;
export const TYPE_SCALE = {
  numeral: { size: 40, line: 44, weight: 800, tracking: -1.2 },
  display: { size: 30, line: 36, weight: 800, tracking: -0.6 },
  heading: { size: 20, line: 26, weight: 800, tracking: -0.2 },
  strong: { size: 16, line: 22, weight: 700, tracking: 0 },
  body: { size: 16, line: 22, weight: 500, tracking: 0 },
  label: { size: 14, line: 19, weight: 700, tracking: 0 },
  note: { size: 14, line: 19, weight: 500, tracking: 0 },
  caption: { size: 12, line: 16, weight: 700, tracking: 0.2 },
  eyebrow: { size: 12, line: 16, weight: 800, tracking: 0.8 },
} as const satisfies Record<string, { size: number; line: number; weight: Weight; tracking: number }>;
export type TextKind = keyof typeof TYPE_SCALE;

export interface Theme {
  scheme: Scheme;
  colors: Colors;
  /** The bundled font has no Japanese, Korean or Chinese, so those use the system's. */
  hasBundledFont: boolean;
}

export function themeFor(scheme: Scheme, locale: Locale): Theme {
  return { scheme, colors: palette[scheme], hasBundledFont: ['en', 'es', 'fr'].includes(locale) };
}
