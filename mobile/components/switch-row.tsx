import type { ReactNode } from 'react';
import styled from 'styled-components/native';

import { RADIUS } from '@/constants/theme';

import { Icon } from './icon';
import { ListRow, type ListRowProps } from './list-row';

const Track = styled.View<{ $isOn: boolean }>`
  width: 50px;
  height: 30px;
  padding: 2px;
  justify-content: center;
  align-items: ${({ $isOn }) => ($isOn ? 'flex-end' : 'flex-start')};
  border-radius: ${RADIUS.pill}px;
  border-width: 2px;
  border-color: ${({ theme, $isOn }) => ($isOn ? theme.colors.action : theme.colors.controlEdge)};
  background-color: ${({ theme, $isOn }) => ($isOn ? theme.colors.action : theme.colors.well)};
`;

const Thumb = styled.View<{ $isOn: boolean }>`
  width: 22px;
  height: 22px;
  align-items: center;
  justify-content: center;
  border-radius: ${RADIUS.pill}px;
  background-color: ${({ theme, $isOn }) => ($isOn ? theme.colors.onAction : theme.colors.controlEdge)};
`;

interface SwitchRowProps extends Pick<ListRowProps, 'title' | 'detail' | 'icon' | 'disabled'> {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** The whole row is the switch, so it is one large target and one stop for a screen reader. */
export function SwitchRow({ isOn, onChange, ...row }: SwitchRowProps): ReactNode {
  const toggle = (
    <Track $isOn={isOn}>
      <Thumb $isOn={isOn}>{isOn && <Icon name="checkmark" size={14} />}</Thumb>
    </Track>
  );
  return (
    <ListRow
      {...row}

      role="switch"
      isOn={isOn}
      onPress={() => onChange(!isOn)}
      end={toggle}
    />
  );
}
