import { NunitoSans_500Medium } from '@expo-google-fonts/nunito-sans/500Medium';
import { NunitoSans_700Bold } from '@expo-google-fonts/nunito-sans/700Bold';
import { NunitoSans_800ExtraBold } from '@expo-google-fonts/nunito-sans/800ExtraBold';
import { Asset } from 'expo-asset';
import type { TextStyle } from 'react-native';

import type { Theme, Weight } from '@/constants/theme';

const FAMILY = 'NunitoSans';
const FILES = { 500: NunitoSans_500Medium, 700: NunitoSans_700Bold, 800: NunitoSans_800ExtraBold };

/** A browser draws text in its own font until ours arrives, so there is nothing to wait for. */
export async function loadFonts(): Promise<void> {
  for (const [weight, file] of Object.entries(FILES)) {
    document.fonts.add(
      new FontFace(FAMILY, `url(${Asset.fromModule(file).uri})`, { weight, display: 'swap' }),
    );
  }
}

export function fontFor(weight: Weight, theme: Theme): TextStyle {
  return {
    fontFamily: theme.hasBundledFont ? `${FAMILY}, sans-serif` : 'sans-serif',
    fontWeight: `${weight}`,
  };
}
