import Ionicons from '@expo/vector-icons/Ionicons';
import type { ComponentProps, ReactNode } from 'react';
import { View } from 'react-native';
import styled, { useTheme } from 'styled-components/native';

import { RADIUS, type Ink, type Surface } from '@/constants/theme';

export type IconName = ComponentProps<typeof Ionicons>['name'];

interface IconProps {
  name: IconName;
  ink?: Ink;
  size?: number;
}

/** Always decorative: the control or text beside it carries the meaning. */
export function Icon({ name, ink = 'action', size = 22 }: IconProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={{ width: size, height: size, alignItems: 'center', justifyContent: 'center' }}>
      <Ionicons name={name} size={size} color={colors[ink]} />
    </View>
  );
}

const Tile = styled.View<{ $surface: Surface }>`
  width: 40px;
  height: 40px;
  align-items: center;
  justify-content: center;
  border-radius: ${RADIUS.tile}px;
  background-color: ${({ theme, $surface }) => theme.colors[$surface]};
`;

export function IconTile({ surface = 'actionWash', ...icon }: IconProps & { surface?: Surface }): ReactNode {
  return (
    <Tile $surface={surface}>
      <Icon size={20} {...icon} />
    </Tile>
  );
}
