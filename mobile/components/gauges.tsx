import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import styled, { useTheme } from 'styled-components/native';

import type { Mark } from '@/constants/theme';

import { ArcFill, BarFill } from './gauge-fill';

interface GaugeProps {
  value: number;
  target: number;
}

function shareOf(value: number, target: number): number {
  return value <= 0 ? 0 : Math.min(1, value / target);
}

/** Past the target, a second lap starts in another colour. The text inside it says the same in words. */
export function Ring({
  value,
  target,
  size,
  children,
}: GaugeProps & { size: number; children?: ReactNode }): ReactNode {
  const { colors } = useTheme();
  const strokeWidth = Math.max(5, size / 12);
  const circle = { cx: size / 2, cy: size / 2, r: (size - strokeWidth) / 2, strokeWidth };
  return (
    <View
      style={{
        width: size,
        height: size,
        alignItems: 'center',
        justifyContent: 'center',
        padding: strokeWidth * 1.4,
      }}
    >
      <View aria-hidden style={[StyleSheet.absoluteFill, { transform: [{ rotate: '-90deg' }] }]}>
        <Svg width={size} height={size}>
          <Circle {...circle} fill="none" stroke={colors.actionWash} />
          <ArcFill {...circle} stroke={colors.energyMark} share={shareOf(value, target)} />
          <ArcFill {...circle} stroke={colors.cautionCopy} share={shareOf(value - target, target)} />
        </Svg>
      </View>
      {children}
    </View>
  );
}

const Track = styled.View`
  height: 8px;
  overflow: hidden;
  border-radius: 4px;
  background-color: ${({ theme }) => theme.colors.well};
`;

export function Bar({ value, target, mark }: GaugeProps & { mark: Mark }): ReactNode {
  const { colors } = useTheme();
  return (
    <Track aria-hidden>
      <BarFill color={colors[mark]} share={shareOf(value, target)} />
    </Track>
  );
}
