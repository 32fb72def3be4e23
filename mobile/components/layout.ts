import styled from 'styled-components/native';

import { RADIUS, SIZE, type Mark, type Space, type Surface } from '@/constants/theme';

interface FlowProps {
  $gap?: Space;
  /** Takes the room left in its parent. */
  $grow?: boolean;
}

export const Stack = styled.View<FlowProps & { $centred?: boolean }>`
  gap: ${({ $gap = 12 }) => $gap}px;
  ${({ $grow }) => $grow && 'flex: 1;'}
  ${({ $centred }) => $centred && 'align-items: center;'}
`;

export const Row = styled.View<FlowProps & { $wrap?: boolean; $top?: boolean }>`
  flex-direction: row;
  align-items: ${({ $top }) => ($top ? 'flex-start' : 'center')};
  gap: ${({ $gap = 12 }) => $gap}px;
  ${({ $grow }) => $grow && 'flex: 1;'}
  ${({ $wrap }) => $wrap && 'flex-wrap: wrap;'}
`;

/** One of several equals in a wrapping row. */
export const Cell = styled.View<{ $basis?: number }>`
  flex-grow: 1;
  flex-shrink: 1;
  flex-basis: ${({ $basis = 120 }) => $basis}px;
`;

/** Keeps content from stretching across a tablet. */
export const Column = styled.View`
  width: 100%;
  max-width: ${SIZE.column}px;
  align-self: center;
`;

export const Page = styled.View`
  flex: 1;
  overflow: hidden;
  background-color: ${({ theme }) => theme.colors.page};
`;

/** A card. It floats on a shadow in light, and is a lighter surface with a hairline in dark. */
export const Panel = styled.View.attrs(({ theme }) => ({
  style: { boxShadow: `0 10px 22px ${theme.colors.shadow}` },
}))<{ $gap?: Space; $pad?: Space; $lead?: boolean }>`
  gap: ${({ $gap = 12 }) => $gap}px;
  padding: ${({ $pad = 16 }) => $pad}px;
  border-radius: ${({ $lead }) => ($lead ? RADIUS.lead : RADIUS.card)}px;
  border-width: 1px;
  border-color: ${({ theme }) => theme.colors.hairline};
  background-color: ${({ theme }) => theme.colors.panel};
`;

/** A flat tinted area inside a card or on the page. */
export const Wash = styled.View<{ $surface?: Surface; $gap?: Space }>`
  gap: ${({ $gap = 8 }) => $gap}px;
  padding: 12px;
  border-radius: ${RADIUS.field}px;
  background-color: ${({ theme, $surface = 'well' }) => theme.colors[$surface]};
`;

export const Rule = styled.View`
  height: 1px;
  background-color: ${({ theme }) => theme.colors.hairline};
`;

export const Dot = styled.View<{ $mark: Mark }>`
  width: 8px;
  height: 8px;
  border-radius: 4px;
  background-color: ${({ theme, $mark }) => theme.colors[$mark]};
`;
