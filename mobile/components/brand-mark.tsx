import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import { useTheme } from 'styled-components/native';

import mark from '@/constants/mark.json';

/** A leaf inside a ring that is three quarters full. */
export function BrandMark({ size }: { size: number }): ReactNode {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 100 100">
        <Rect width={100} height={100} rx={28} fill={colors.action} />
        <Path
          d={mark.ring}
          fill="none"
          stroke={colors.onAction}
          strokeWidth={mark.ringWidth}
          strokeLinecap="round"
        />
        <Path d={mark.leaf} fill={colors.onAction} />
      </Svg>
    </View>
  );
}
