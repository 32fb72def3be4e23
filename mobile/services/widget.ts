import { ExtensionStorage } from '@bacons/apple-targets';
import type { Locale } from '@tracker/core/records/vocabulary';
import Constants from 'expo-constants';

/** targets/widget/Totals.swift reads this, under the same key. */
export interface WidgetTotals {
  day: string;
  eaten: number;
  target: number;
  locale: Locale;
}

const KEY = 'totals';

/** Null clears the widget. On Android, which has no widget, the library does nothing. */
export function showInWidget(totals: WidgetTotals | null): void {
  const appGroup = new ExtensionStorage(Constants.expoConfig?.extra?.appGroup);
  if (totals) appGroup.set(KEY, JSON.stringify(totals));
  else appGroup.remove(KEY);
  ExtensionStorage.reloadWidget();
}
