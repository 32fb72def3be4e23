import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import styled from 'styled-components/native';

import { RADIUS, type Surface } from '@/constants/theme';

// Washes at part strength lie between two checked surfaces, so text stays readable over them.
const Circle = styled.View<{ $surface: Surface; $size: number }>`
  position: absolute;
  width: ${({ $size }) => $size}px;
  height: ${({ $size }) => $size}px;
  border-radius: ${RADIUS.pill}px;
  opacity: ${({ theme }) => (theme.scheme === 'dark' ? 0.42 : 0.7)};
  background-color: ${({ theme, $surface }) => theme.colors[$surface]};
`;

/** Soft shapes that bleed off the page's edges. */
export function Backdrop(): ReactNode {
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, { pointerEvents: 'none' }]}>
      <Circle $surface="actionWash" $size={300} style={{ top: -130, right: -100 }} />
      <Circle $surface="carbWash" $size={200} style={{ top: 250, left: -120 }} />
      <Circle $surface="proteinWash" $size={220} style={{ top: 440, right: -140 }} />
    </View>
  );
}
