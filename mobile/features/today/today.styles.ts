import styled from 'styled-components/native';

import { Tap } from '@/components/tap';
import { RADIUS } from '@/constants/theme';

export const DatePill = styled.View`
  flex-direction: row;
  align-items: center;
  align-self: flex-start;
  max-width: 100%;
  border-radius: ${RADIUS.bubble}px;
  border-width: 1px;
  border-color: ${({ theme }) => theme.colors.hairline};
  background-color: ${({ theme }) => theme.colors.panel};
`;

export const DateButton = styled(Tap)`
  flex-shrink: 1;
  padding: 0 4px;
`;

export const MealRow = styled(Tap)`
  flex-direction: row;
  align-items: center;
  gap: 12px;
  padding: 10px 12px;
`;

export const UsualChip = styled(Tap)`
  flex-direction: row;
  align-items: center;
  gap: 6px;
  max-width: 260px;
  padding: 0 14px 0 10px;
  border-radius: ${RADIUS.pill}px;
`;
