import { localClock } from '@tracker/core/diary/days';
import type { Draft } from '@tracker/core/records/rows';
import { offPlanActivity } from '@tracker/core/training/session-edits';
import { randomUUID } from 'expo-crypto';
import { useFormik, type FormikContextType } from 'formik';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { MINUTES_RULE, type EffortValues } from '@/features/plan/plan-effort-fields';
import { useFieldRules } from '@/hooks/use-field-rules';
import { feelSuccess } from '@/services/haptics';
import { useClock } from '@/stores/clock';
import { save, useRows } from '@/stores/records';
import { showToast } from '@/stores/toast';

interface ActivityValues extends EffortValues {
  name: string;
  date: string;
  templateId: string;
}

const USUAL_MINUTES = 30;

/** An activity is logged when it is over, so it starts out as having just ended. */
function justFinished(): ActivityValues {
  const { today, timeZone } = useClock.getState();
  const now = localClock(new Date(), timeZone);
  const start = localClock(new Date(Date.now() - USUAL_MINUTES * 60_000), timeZone);
  return {
    name: '',
    templateId: '',
    date: today,
    startTime: start < now ? start : '00:00',
    minutes: String(USUAL_MINUTES),
    intensity: 'moderate',
  };
}

export function useActivityScreen(close: () => void): {
  form: FormikContextType<ActivityValues>;
  templates: Draft<'sessionTemplate'>[];
} {
  const { t } = useTranslation();
  const { readNumber } = useFieldRules();
  const templates = [...useRows('sessionTemplate')].sort((a, b) => a.name.localeCompare(b.name));
  // One id for the sheet's life, so that a double tap logs once.
  const [id] = useState(randomUUID);
  const [initialValues] = useState(justFinished);
  const form = useFormik({
    initialValues,
    validate: ({ date }) => (date > useClock.getState().today ? { date: t('plan.activity.future') } : {}),
    onSubmit: ({ templateId, name, minutes, ...when }) => {
      const activity = offPlanActivity(
        { ...when, id, name: name.trim(), minutes: Math.round(readNumber(minutes, MINUTES_RULE)!) },
        templates.find((template) => template.id === templateId),
      );
      save({ put: [activity] });
      feelSuccess();
      showToast({
        message: t('plan.activity.logged', { name: activity.name }),
        undo: () => save({ remove: [activity] }),
      });
      close();
    },
  });
  return { form, templates };
}
