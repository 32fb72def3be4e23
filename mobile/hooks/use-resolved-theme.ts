import { useLayoutEffect, useMemo } from 'react';
import { useColorScheme } from 'react-native';

import { themeFor, type Theme } from '@/constants/theme';
import { paintSystemChrome } from '@/services/system-chrome';
import { useDevice } from '@/stores/device';

import { useLocale } from './use-locale';

/** The one place that turns the setting and the system's scheme into a theme, and paints the system to match. */
export function useResolvedTheme(): Theme {
  const choice = useDevice((device) => device.theme);
  const system = useColorScheme() === 'dark' ? 'dark' : 'light';
  const locale = useLocale();
  const scheme = choice === 'system' ? system : choice;
  const theme = useMemo(() => themeFor(scheme, locale), [scheme, locale]);
  useLayoutEffect(() => paintSystemChrome(choice, theme, locale), [choice, theme, locale]);
  return theme;
}
