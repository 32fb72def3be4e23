import { RANGES, type Range } from '@tracker/core/records/limits';
import type { Measure } from '@tracker/core/training/session-edits';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { TextField } from '@/components/text-field';
import { useFieldRules } from '@/hooks/use-field-rules';
import { useFormat } from '@/hooks/use-format';

const RANGE_OF: Record<Measure, Range> = {
  Sets: RANGES.sets,
  Reps: RANGES.reps,
  LoadKg: RANGES.loadKg,
  Minutes: RANGES.minutes,
};

interface SessionNumberProps {
  exerciseName: string;
  measure: Measure;
  value: number | null;
  /** Shown while there is no value. */
  fallback: number | null;
  onChange: (value: number | null) => void;
}

/** Stores each valid number as it is typed. An invalid one puts back what the field held before. */
export function SessionNumber({
  exerciseName,
  measure,
  value,
  fallback,
  onChange,
}: SessionNumberProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { readNumber, numberError } = useFieldRules();
  const [edit, setEdit] = useState<{ typed: string; before: number | null } | null>(null);
  const rule = { range: RANGE_OF[measure], isOptional: true };
  const errorIn = (typed: string): string | undefined => {
    const isFraction =
      (measure === 'Sets' || measure === 'Reps') && !Number.isInteger(readNumber(typed, rule) ?? 0);
    return numberError(typed, rule) ?? (isFraction ? t('session.wholeNumber') : undefined);
  };
  const error = edit ? errorIn(edit.typed) : undefined;
  const label = t(`session.measure.${measure}`);
  return (
    <TextField
      label={label}
      aria-label={`${exerciseName}, ${label}`}
      inputMode="decimal"
      selectTextOnFocus
      value={edit?.typed ?? format.typed(value ?? fallback)}
      error={error}
      onChangeText={(typed) => {
        const before = edit ? edit.before : value;
        setEdit({ typed, before });
        onChange(errorIn(typed) ? before : readNumber(typed, rule));
      }}
      onBlur={() => !error && setEdit(null)}
    />
  );
}
