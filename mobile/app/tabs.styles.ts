import styled from 'styled-components/native';

import { Column } from '@/components/layout';
import { Tap } from '@/components/tap';
import { RADIUS } from '@/constants/theme';

export const SideBySide = styled.View`
  flex: 1;
  flex-direction: row;
`;

export const TodayPane = styled.View`
  flex: 1;
`;

export const ChatPane = styled(TodayPane)`
  border-left-width: 1px;
  border-color: ${({ theme }) => theme.colors.hairline};
`;

export const Strip = styled.View`
  border-top-width: 1px;
  border-color: ${({ theme }) => theme.colors.hairline};
  background-color: ${({ theme }) => theme.colors.panel};
`;

export const TabList = styled(Column)`
  flex-direction: row;
  gap: 4px;
  padding: 6px 12px 8px;
`;

export const TabButton = styled(Tap)`
  flex: 1;
  align-items: center;
  gap: 2px;
  padding: 7px 2px;
  border-radius: ${RADIUS.card}px;
`;
