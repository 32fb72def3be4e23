import { createContext, useContext, type ComponentType, type ReactNode } from 'react';
import { TextInput, type TextInputProps, type TextStyle } from 'react-native';
import { useTheme } from 'styled-components/native';

import { RADIUS, SIZE, type Theme } from '@/constants/theme';

import { Copy, textStyle } from './copy';
import { Stack } from './layout';

/** A sheet swaps in its own input, which lifts the sheet above the keyboard. */
export const InputKind = createContext<ComponentType<TextInputProps>>(TextInput);

export function inputColors({ colors, scheme }: Theme): TextInputProps {
  return {
    placeholderTextColor: colors.copyQuiet,
    selectionColor: colors.energyMark,
    cursorColor: colors.action,
    keyboardAppearance: scheme,
  };
}

export function fieldBox(theme: Theme, hasError = false): TextStyle {
  return {
    ...textStyle(theme, 'strong'),
    minHeight: SIZE.control - 4,
    paddingHorizontal: 14,
    borderRadius: RADIUS.field,
    borderWidth: hasError ? 2 : 1,
    borderColor: hasError ? theme.colors.alertCopy : theme.colors.controlEdge,
    backgroundColor: theme.colors.panel,
  };
}

interface LabelledProps {
  label: string;
  error?: string;
  children: ReactNode;
}

export function Labelled({ label, error, children }: LabelledProps): ReactNode {
  return (
    <Stack $gap={4}>
      <Copy kind="caption" ink="copyQuiet" style={{ paddingHorizontal: 4 }}>
        {label}
      </Copy>
      {children}
      {error && (
        <Copy kind="caption" ink="alertCopy" role="alert" style={{ paddingHorizontal: 4 }}>
          {error}
        </Copy>
      )}
    </Stack>
  );
}

export type TextFieldProps = Omit<TextInputProps, 'style'> & Omit<LabelledProps, 'children'>;

export function TextField({ label, error, ...input }: TextFieldProps): ReactNode {
  const theme = useTheme();
  const Input = useContext(InputKind);
  return (
    <Labelled label={label} error={error}>
      {/* eslint-disable-next-line react-hooks/static-components -- the context holds one of two module-level components */}
      <Input
        {...inputColors(theme)}
        aria-label={label}
        aria-invalid={Boolean(error)}
        style={fieldBox(theme, Boolean(error))}
        {...input}
      />
    </Labelled>
  );
}
