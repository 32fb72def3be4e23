import { roundTenth } from '@tracker/core/diary/nutrition';
import { RANGES } from '@tracker/core/records/limits';
import { useFormik } from 'formik';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { NumberField } from '@/components/form-field';
import { FormSheet } from '@/components/form-sheet';
import { MomentField } from '@/components/moment-field';
import { Notice } from '@/components/notice';
import { useFieldRules } from '@/hooks/use-field-rules';
import { useFormat } from '@/hooks/use-format';
import { useToday } from '@/stores/clock';
import { removeWithUndo, save, useRow } from '@/stores/records';

const KG_RULE = { range: RANGES.weightKg };

export function TrendsWeightSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const { readNumber } = useFieldRules();
  const form = useFormik({
    initialValues: { kg: '', date: today },
    validate: ({ date }) => (date > today ? { date: t('plan.activity.future') } : {}),
    onSubmit: ({ kg, date }) => {
      save({
        put: [
          {
            table: 'weightEntry',
            id: date,
            date,
            kg: roundTenth(readNumber(kg, KG_RULE)!),
            source: 'manual',
          },
        ],
      });
      onClose();
    },
  });
  const stored = useRow('weightEntry', form.values.date);
  const weight = t('trends.kg', { value: format.number(stored?.kg ?? null, 1) });
  const remove =
    stored &&
    ((): void => {
      removeWithUndo(stored, t('plan.deleted', { name: weight }));
      onClose();
    });
  return (
    <FormSheet title={t('trends.addWeight')} form={form} onClose={onClose} onDelete={remove}>
      <NumberField name="kg" label={t('trends.weightField')} rule={KG_RULE} />
      <MomentField
        mode="date"
        label={t('plan.day')}
        value={form.values.date}
        onChange={(date) => void form.setFieldValue('date', date)}
      />
      {form.errors.date && <Notice mood="alert" text={form.errors.date} />}
      {stored && <Notice text={t('trends.weightReplaces', { weight })} />}
    </FormSheet>
  );
}
