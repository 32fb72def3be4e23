import { targetRow, targetsOn } from '@tracker/core/diary/budget';
import { roundTenth } from '@tracker/core/diary/nutrition';
import { RANGES } from '@tracker/core/records/limits';
import { preferenceRows } from '@tracker/core/records/preference-rows';
import type { Draft } from '@tracker/core/records/rows';
import type { Tone } from '@tracker/core/records/vocabulary';
import { useFormik, type FormikContextType } from 'formik';

import { typeTargets, useReadTargets, type TypedTargets } from '@/features/settings/settings-target-fields';
import { useFieldRules, type NumberRule } from '@/hooks/use-field-rules';
import { useToday } from '@/stores/clock';
import { save, usePreferences, useRows } from '@/stores/records';

export const WEIGHT_RULE: NumberRule = { range: RANGES.weightKg, isOptional: true };

type OnboardingValues = TypedTargets & { tone: Tone; weight: string };

export function useOnboardingScreen(): FormikContextType<OnboardingValues> {
  const today = useToday();
  const { tone } = usePreferences();
  const readTargets = useReadTargets();
  const { readNumber } = useFieldRules();
  return useFormik({
    initialValues: { ...typeTargets(targetsOn(today, useRows('target'))), tone, weight: '' },
    onSubmit: (values) => {
      const kg = readNumber(values.weight, WEIGHT_RULE);
      const weights: Draft[] =
        kg === null
          ? []
          : [{ table: 'weightEntry', id: today, date: today, kg: roundTenth(kg), source: 'manual' }];
      save({
        put: [
          targetRow(today, readTargets(values)),
          ...preferenceRows({ tone: values.tone, onboarded: true }),
          ...weights,
        ],
      });
    },
  });
}
