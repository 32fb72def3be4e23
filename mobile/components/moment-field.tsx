import DateTimePicker from '@react-native-community/datetimepicker';
import { dayToDate, localClock, localDay } from '@tracker/core/diary/days';
import { useState, type ReactNode } from 'react';
import { Platform, type ViewStyle } from 'react-native';
import { useTheme } from 'styled-components/native';

import { useFormat } from '@/hooks/use-format';
import { useLocale } from '@/hooks/use-locale';
import { deviceTimeZone } from '@/utils/time-zone';

import { Copy } from './copy';
import { Tap } from './tap';
import { fieldBox, Labelled } from './text-field';

export interface MomentFieldProps {
  label: string;
  mode: 'date' | 'time';
  /** "YYYY-MM-DD" or "HH:mm". */
  value: string;
  onChange: (value: string) => void;
}

/** A day or a clock time, chosen with the system's own picker. */
export function MomentField({ label, mode, value, onChange }: MomentFieldProps): ReactNode {
  const theme = useTheme();
  const locale = useLocale();
  const format = useFormat();
  const [isOpen, setOpen] = useState(false);
  const picker = (
    <DateTimePicker
      mode={mode}
      value={mode === 'date' ? dayToDate(value) : new Date(`2001-01-01T${value}:00`)}
      accessibilityLabel={label}
      locale={locale}
      themeVariant={theme.scheme}
      accentColor={theme.colors.action}
      onDismiss={() => setOpen(false)}
      onValueChange={(_, picked) => {
        setOpen(false);
        onChange((mode === 'date' ? localDay : localClock)(picked, deviceTimeZone()));
      }}
    />
  );
  // iOS draws its picker in place; Android's is a dialog that opens when it is mounted.
  if (Platform.OS === 'ios') return <Labelled label={label}>{picker}</Labelled>;
  const shown = mode === 'date' ? format.day(value) : format.clock(value);
  return (
    <Labelled label={label}>
      <Tap label={`${label}, ${shown}`} onPress={() => setOpen(true)} style={fieldBox(theme) as ViewStyle}>
        <Copy kind="strong">{shown}</Copy>
      </Tap>
      {isOpen && picker}
    </Labelled>
  );
}
