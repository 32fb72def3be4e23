import styled from 'styled-components/native';

import { Tap } from '@/components/tap';
import { RADIUS } from '@/constants/theme';

export const ItemRow = styled(Tap)`
  flex-direction: row;
  align-items: center;
  gap: 12px;
  margin: 0 -8px;
  padding: 6px 8px;
  border-radius: ${RADIUS.tile}px;
`;
