import type { ReactNode } from 'react';
import { KeyboardAvoidingView, KeyboardProvider, useKeyboardState } from 'react-native-keyboard-controller';

/** Shrinks the whole app to the room above the keyboard, so that no screen has to. */
export function KeyboardSpace({ children }: { children: ReactNode }): ReactNode {
  return (
    <KeyboardProvider>
      <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
        {children}
      </KeyboardAvoidingView>
    </KeyboardProvider>
  );
}

export function useIsKeyboardOpen(): boolean {
  return useKeyboardState((keyboard) => keyboard.isVisible);
}
