import type { ReactNode } from 'react';
import { TextInput, type TextInputProps } from 'react-native';

export interface ComposerInputProps extends TextInputProps {
  onSend: () => void;
}

/** A phone's keyboard finishes an IME conversion by itself, and a multiline field grows by itself. */
export function ComposerInput({ onSend, ...input }: ComposerInputProps): ReactNode {
  return (
    <TextInput {...input} multiline returnKeyType="send" submitBehavior="submit" onSubmitEditing={onSend} />
  );
}
