import styled from 'styled-components/native';

import { Column } from '@/components/layout';
import { RADIUS } from '@/constants/theme';

export const Tray = styled(Column)`
  gap: 8px;
  padding: 8px 12px 4px;
`;

export const Capsule = styled.View<{ $isBlocked: boolean }>`
  flex-direction: row;
  align-items: flex-end;
  padding: 5px;
  border-radius: ${RADIUS.lead}px;
  border-width: 1px;
  border-color: ${({ theme }) => theme.colors.controlEdge};
  background-color: ${({ theme, $isBlocked }) => ($isBlocked ? theme.colors.well : theme.colors.page)};
`;

/** About five lines, after which the field scrolls. */
export const FIELD = {
  flex: 1,
  minHeight: 44,
  maxHeight: 132,
  paddingVertical: 11,
  paddingLeft: 12,
  paddingRight: 2,
  borderRadius: RADIUS.bubble,
};
