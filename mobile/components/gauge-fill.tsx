import { useEffect, type ReactNode } from 'react';
import Animated, {
  useAnimatedProps,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { Circle, type CircleProps } from 'react-native-svg';

import { FILL_MS } from '@/constants/theme';

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

export interface ArcFillProps extends Pick<CircleProps, 'cx' | 'cy' | 'stroke' | 'strokeWidth'> {
  r: number;
  /** From 0 to 1. */
  share: number;
}

export interface BarFillProps {
  color: string;
  share: number;
}

// Reanimated skips the animation by itself when the system asks for reduced motion.
function useEased(share: number): SharedValue<number> {
  const eased = useSharedValue(share);
  useEffect(() => eased.set(withTiming(share, { duration: FILL_MS })), [eased, share]);
  return eased;
}

export function ArcFill({ share, ...circle }: ArcFillProps): ReactNode {
  const eased = useEased(share);
  const length = 2 * Math.PI * circle.r;
  const animatedProps = useAnimatedProps(() => ({ strokeDashoffset: length * (1 - eased.get()) }));
  return (
    <AnimatedCircle
      {...circle}
      fill="none"
      strokeLinecap="round"
      strokeDasharray={length}
      animatedProps={animatedProps}
    />
  );
}

export function BarFill({ share, color }: BarFillProps): ReactNode {
  const eased = useEased(share);
  const width = useAnimatedStyle(() => ({ width: `${eased.get() * 100}%` }));
  return <Animated.View style={[{ flex: 1, borderRadius: 4, backgroundColor: color }, width]} />;
}
