import { useWindowDimensions } from 'react-native';

import { SIZE } from '@/constants/theme';

interface WindowSize {
  /** Room for Today and Chat side by side. */
  isWide: boolean;
  /** A small phone, or large text: rows that are side by side elsewhere should stack. */
  isTight: boolean;
}

export function useWindowSize(): WindowSize {
  const { width, fontScale } = useWindowDimensions();
  return { isWide: width >= SIZE.sideBySide, isTight: width / fontScale < SIZE.narrow };
}
