import type { BottomSheetBackgroundProps } from '@gorhom/bottom-sheet';
import type { ReactNode } from 'react';
import styled from 'styled-components/native';

import { RADIUS } from '@/constants/theme';

import { Column } from './layout';

export const Scrim = styled.View`
  position: absolute;
  top: 0;
  right: 0;
  bottom: 0;
  left: 0;
  background-color: ${({ theme }) => theme.colors.scrim};
`;

export const Stage = styled(Column).attrs({ pointerEvents: 'box-none' })`
  flex: 1;
`;

export const FOOTER_PADDING = 12;

export const FooterBar = styled.View`
  margin: 0 1px;
  padding-top: ${FOOTER_PADDING}px;
  background-color: ${({ theme }) => theme.colors.panel};
`;

const PaperShape = styled.View`
  border-top-left-radius: ${RADIUS.sheet}px;
  border-top-right-radius: ${RADIUS.sheet}px;
  border-width: 1px;
  border-color: ${({ theme }) => theme.colors.hairline};
  background-color: ${({ theme }) => theme.colors.panel};
`;

export function Paper({ style }: BottomSheetBackgroundProps): ReactNode {
  return <PaperShape style={style} />;
}

const GrabberBar = styled.View`
  width: 40px;
  height: 4px;
  margin: 12px 0 4px;
  align-self: center;
  border-radius: 2px;
  background-color: ${({ theme }) => theme.colors.controlEdge};
`;

export function Grabber(): ReactNode {
  return <GrabberBar />;
}
