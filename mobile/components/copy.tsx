import type { ReactNode } from 'react';
import { Text, type TextProps, type TextStyle } from 'react-native';
import { useTheme } from 'styled-components/native';

import { TYPE_SCALE, type Ink, type TextKind, type Theme } from '@/constants/theme';
import { fontFor } from '@/services/fonts';

export function textStyle(theme: Theme, kind: TextKind, ink: Ink = 'copyStrong'): TextStyle {
  const { size, line, weight, tracking } = TYPE_SCALE[kind];
  return {
    ...fontFor(weight, theme),
    color: theme.colors[ink],
    fontSize: size,
    lineHeight: line,
    letterSpacing: theme.hasBundledFont ? tracking : 0,
    textTransform: kind === 'eyebrow' ? 'uppercase' : 'none',
  };
}

interface CopyProps extends TextProps {
  kind?: TextKind;
  ink?: Ink;
  align?: TextStyle['textAlign'];
  /** Takes the room left in its row. */
  grow?: boolean;
}

export function Copy({ kind = 'body', ink, align, grow, style, ...text }: CopyProps): ReactNode {
  const layout: TextStyle = { textAlign: align, flexShrink: 1, ...(grow && { flex: 1 }) };
  return <Text {...text} style={[textStyle(useTheme(), kind, ink), layout, style]} />;
}

export function Heading({ level = 2, ...copy }: CopyProps & { level?: 1 | 2 | 3 }): ReactNode {
  return <Copy kind={level === 1 ? 'display' : 'heading'} role="heading" aria-level={level} {...copy} />;
}
