import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

// No phone is this short unless its keyboard is open or it is on its side.
const SHORT_WINDOW = 420;

/** The browser resizes the page itself, as index.html's viewport asks. */
export function KeyboardSpace({ children }: { children: ReactNode }): ReactNode {
  return children;
}

export function useIsKeyboardOpen(): boolean {
  return useWindowDimensions().height < SHORT_WINDOW && document.activeElement instanceof HTMLTextAreaElement;
}
