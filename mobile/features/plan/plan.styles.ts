import styled from 'styled-components/native';

import { RADIUS } from '@/constants/theme';

export const DayTile = styled.View<{ $isToday: boolean }>`
  align-items: center;
  align-self: flex-start;
  min-width: 48px;
  margin: 6px 0 6px 6px;
  padding: 6px 4px;
  border-radius: ${RADIUS.tile}px;
  background-color: ${({ theme, $isToday }) => ($isToday ? theme.colors.action : theme.colors.well)};
`;
