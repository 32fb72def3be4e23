import type { ReactNode } from 'react';
import styled from 'styled-components/native';

import { RADIUS, type Ink, type Surface } from '@/constants/theme';

import { Copy } from './copy';
import { Icon, type IconName } from './icon';

const Shape = styled.View<{ $surface: Surface }>`
  flex-direction: row;
  align-items: center;
  gap: 4px;
  max-width: 100%;
  padding: 4px 10px;
  border-radius: ${RADIUS.pill}px;
  background-color: ${({ theme, $surface }) => theme.colors[$surface]};
`;

interface PillProps {
  text: string;
  surface?: Surface;
  ink?: Ink;
  icon?: IconName;
}

/** A badge. It cannot be pressed. */
export function Pill({ text, surface = 'actionWash', ink = 'action', icon }: PillProps): ReactNode {
  return (
    <Shape $surface={surface}>
      {icon && <Icon name={icon} ink={ink} size={14} />}
      <Copy kind="caption" ink={ink}>
        {text}
      </Copy>
    </Shape>
  );
}
