import type { Locale, ThemeChoice } from '@tracker/core/records/vocabulary';
import * as SplashScreen from 'expo-splash-screen';
import * as SystemUI from 'expo-system-ui';
import { Appearance } from 'react-native';

import type { Theme } from '@/constants/theme';

export function holdSplash(): void {
  void SplashScreen.preventAutoHideAsync();
}

export function releaseSplash(): void {
  SplashScreen.hide();
}

/** Makes what the system draws (keyboard, pickers, bars, the root view) follow the app. */
export function paintSystemChrome(choice: ThemeChoice, theme: Theme, _locale: Locale): void {
  Appearance.setColorScheme(choice === 'system' ? 'unspecified' : choice);
  void SystemUI.setBackgroundColorAsync(theme.colors.page);
}
