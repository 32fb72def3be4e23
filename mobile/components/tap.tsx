import type { ReactNode } from 'react';
import { Pressable, type StyleProp, type ViewStyle } from 'react-native';
import { useTheme } from 'styled-components/native';

import { RADIUS, SIZE, type Fill, type Surface } from '@/constants/theme';

export interface TapProps {
  /** What a screen reader says. No control can be written without one. */
  label: string;
  onPress: () => void;
  role?: 'button' | 'tab' | 'radio' | 'checkbox' | 'switch' | 'link';
  /** Selected, checked or expanded, whichever the role has. */
  isOn?: boolean;
  disabled?: boolean;
  surface?: Surface | Fill;
  heldSurface?: Surface | Fill;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

const STATE_OF_ROLE = {
  button: 'aria-expanded',
  link: 'aria-expanded',
  tab: 'aria-selected',
  radio: 'aria-checked',
  checkbox: 'aria-checked',
  switch: 'aria-checked',
} as const;

/** Everything that can be pressed: at least a thumb wide, and it shrinks and changes colour while held. */
export function Tap({
  label,
  role = 'button',
  isOn,
  surface,
  heldSurface = 'actionWash',
  style,
  ...pressable
}: TapProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Pressable
      {...pressable}
      {...{ [STATE_OF_ROLE[role]]: isOn }}
      role={role}
      aria-label={label}
      style={({ pressed }) => [
        { minWidth: SIZE.touch, minHeight: SIZE.touch, justifyContent: 'center', borderRadius: RADIUS.field },
        surface && { backgroundColor: colors[surface] },
        style,
        pressed && { backgroundColor: colors[heldSurface], transform: [{ scale: 0.985 }] },
        pressable.disabled && { opacity: 0.45 },
      ]}
    />
  );
}
