import styled from 'styled-components/native';

import { Column } from '@/components/layout';
import { RADIUS, type Surface } from '@/constants/theme';

export const HeaderRow = styled(Column)`
  flex-direction: row;
  align-items: center;
  gap: 12px;
  min-height: 68px;
  padding-top: 8px;
  padding-bottom: 8px;
`;

export const Bubble = styled.View<{ $isMine?: boolean; $surface: Surface }>`
  align-self: ${({ $isMine }) => ($isMine ? 'flex-end' : 'flex-start')};
  max-width: 86%;
  gap: 4px;
  padding: 10px 16px;
  border-radius: ${RADIUS.bubble}px;
  ${({ $isMine }) => ($isMine ? 'border-bottom-right-radius: 8px;' : 'border-bottom-left-radius: 8px;')}
  border-width: 1px;
  border-color: ${({ theme, $surface }) => theme.colors[$surface === 'panel' ? 'hairline' : $surface]};
  background-color: ${({ theme, $surface }) => theme.colors[$surface]};
`;
