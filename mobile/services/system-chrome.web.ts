import type { Locale, ThemeChoice } from '@tracker/core/records/vocabulary';

import type { Theme } from '@/constants/theme';

// The page is painted by index.html before any bundle loads, which is all the splash that a browser needs.
export function holdSplash(): void {}

export function releaseSplash(): void {}

/** index.html's styles take scrollbars, pickers, selection and focus rings from `data-scheme`. */
export function paintSystemChrome(_choice: ThemeChoice, theme: Theme, locale: Locale): void {
  document.documentElement.dataset.scheme = theme.scheme;
  document.documentElement.lang = locale;
  document.querySelector('meta[name=theme-color]')?.setAttribute('content', theme.colors.page);
}
