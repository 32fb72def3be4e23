import { NunitoSans_500Medium } from '@expo-google-fonts/nunito-sans/500Medium';
import { NunitoSans_700Bold } from '@expo-google-fonts/nunito-sans/700Bold';
import { NunitoSans_800ExtraBold } from '@expo-google-fonts/nunito-sans/800ExtraBold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { loadAsync } from 'expo-font';
import type { TextStyle } from 'react-native';

import type { Theme, Weight } from '@/constants/theme';

/** Resolves when text may be drawn. */
export function loadFonts(): Promise<void> {
  return loadAsync({
    ...Ionicons.font,
    NunitoSans500: NunitoSans_500Medium,
    NunitoSans700: NunitoSans_700Bold,
    NunitoSans800: NunitoSans_800ExtraBold,
  });
}

export function fontFor(weight: Weight, theme: Theme): TextStyle {
  return theme.hasBundledFont ? { fontFamily: `NunitoSans${weight}` } : { fontWeight: `${weight}` };
}
