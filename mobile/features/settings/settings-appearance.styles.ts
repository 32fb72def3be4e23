import styled from 'styled-components/native';

import { Tap } from '@/components/tap';
import { RADIUS } from '@/constants/theme';

export const Choice = styled(Tap)`
  flex: 1;
  justify-content: flex-start;
  align-items: center;
  gap: 8px;
  padding: 8px 6px;
`;

export const PreviewFrame = styled.View<{ $isOn: boolean }>`
  flex-direction: row;
  width: 100%;
  max-width: 96px;
  height: 84px;
  overflow: hidden;
  border-radius: ${RADIUS.tile}px;
  border-width: 2px;
  border-color: ${({ theme, $isOn }) => ($isOn ? theme.colors.action : theme.colors.controlEdge)};
`;

export const PreviewPage = styled.View`
  flex: 1;
  gap: 5px;
  padding: 6px;
  background-color: ${({ theme }) => theme.colors.page};
`;

export const PreviewCard = styled.View`
  flex: 1;
  align-items: center;
  justify-content: center;
  border-radius: 7px;
  border-width: 1px;
  border-color: ${({ theme }) => theme.colors.hairline};
  background-color: ${({ theme }) => theme.colors.panel};
`;

export const PreviewRing = styled.View`
  width: 20px;
  height: 20px;
  border-radius: 10px;
  border-width: 4px;
  border-color: ${({ theme }) => theme.colors.energyMark};
`;

export const PreviewButton = styled.View`
  height: 12px;
  border-radius: 6px;
  background-color: ${({ theme }) => theme.colors.action};
`;
