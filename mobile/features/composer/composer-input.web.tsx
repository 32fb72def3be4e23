import { useLayoutEffect, useRef, type ReactNode } from 'react';
import { TextInput, type TextInputKeyPressEvent } from 'react-native';

import type { ComposerInputProps } from './composer-input';

// What Safari reports for the Enter that ends a conversion, after it has already cleared `isComposing`.
const IME_KEY_CODE = 229;

export function ComposerInput({ onSend, ...input }: ComposerInputProps): ReactNode {
  const field = useRef<TextInput>(null);

  useLayoutEffect(() => {
    const textarea = field.current as unknown as HTMLTextAreaElement;
    textarea.style.height = '';
    if (input.value) textarea.style.height = `${textarea.scrollHeight}px`;
  }, [input.value]);

  function sendOnEnter(event: TextInputKeyPressEvent): void {
    const { key, keyCode, shiftKey, isComposing } = event.nativeEvent as KeyboardEvent;
    if (key !== 'Enter' || shiftKey || isComposing || keyCode === IME_KEY_CODE) return;
    event.preventDefault();
    onSend();
  }

  return (
    <TextInput
      {...input}
      ref={field}
      multiline
      numberOfLines={1}
      enterKeyHint="send"
      onKeyPress={sendOnEnter}
    />
  );
}
