import type { ReactNode } from 'react';
import { useTheme } from 'styled-components/native';

import type { MomentFieldProps } from './moment-field';
import { fieldBox, Labelled } from './text-field';

export function MomentField({ label, mode, value, onChange }: MomentFieldProps): ReactNode {
  const { color, fontFamily, fontSize, fontWeight, minHeight, borderRadius, borderColor, backgroundColor } =
    fieldBox(useTheme());
  const box = {
    color,
    fontFamily,
    fontSize,
    fontWeight,
    minHeight,
    borderRadius,
    borderColor,
    backgroundColor,
  } as React.CSSProperties;
  return (
    <Labelled label={label}>
      <input
        type={mode}
        aria-label={label}
        required
        max={mode === 'date' ? '9999-12-31' : undefined}
        value={value}
        // A half-typed date is reported as empty; the last whole one stands.
        onChange={({ target }) => target.value && onChange(target.value)}
        style={{
          ...box,
          width: '100%',
          boxSizing: 'border-box',
          padding: '0 12px',
          borderStyle: 'solid',
          borderWidth: 1,
        }}
      />
    </Labelled>
  );
}
