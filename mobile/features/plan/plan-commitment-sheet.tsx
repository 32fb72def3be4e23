import { daysFrom, weekdayOf } from '@tracker/core/diary/days';
import type { Draft } from '@tracker/core/records/rows';
import { WEEK_LENGTH } from '@tracker/core/training/schedule';
import { randomUUID } from 'expo-crypto';
import { useFormik } from 'formik';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { NameField } from '@/components/form-field';
import { FormSheet } from '@/components/form-sheet';
import { Section } from '@/components/section';
import { Segmented } from '@/components/segmented';
import { SwitchRow } from '@/components/switch-row';
import { Labelled } from '@/components/text-field';
import { useFieldRules } from '@/hooks/use-field-rules';
import { useFormat } from '@/hooks/use-format';
import { useToday } from '@/stores/clock';
import { removeWithUndo, save } from '@/stores/records';

import { MINUTES_RULE, PlanEffortFields } from './plan-effort-fields';

interface CommitmentSheetProps {
  weekStart: string;
  /** Without one, the sheet adds a commitment. */
  commitment?: Draft<'commitment'>;
  onClose: () => void;
}

export function PlanCommitmentSheet({ weekStart, commitment, onClose }: CommitmentSheetProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { readNumber } = useFieldRules();
  const today = useToday();
  const days = daysFrom(weekStart, WEEK_LENGTH);
  const weekday = commitment?.weekday ?? weekdayOf(today);
  const form = useFormik({
    initialValues: {
      name: commitment?.name ?? '',
      day: commitment?.date ?? days.find((day) => weekdayOf(day) === weekday) ?? weekStart,
      startTime: commitment?.startTime ?? '18:00',
      minutes: format.typed(commitment?.minutes ?? 60),
      intensity: commitment?.intensity ?? 'moderate',
      isGame: commitment?.isGame ?? false,
      isWeekly: !commitment?.date,
    },
    onSubmit: ({ name, day, minutes, isWeekly, ...rest }) => {
      const row: Draft<'commitment'> = {
        ...rest,
        table: 'commitment',
        id: commitment?.id ?? randomUUID(),
        source: commitment?.source ?? 'manual',
        name: name.trim(),
        weekday: weekdayOf(day),
        date: isWeekly ? null : day,
        minutes: Math.round(readNumber(minutes, MINUTES_RULE)!),
      };
      save({ put: [row] });
      onClose();
    },
  });
  const remove = (row: Draft<'commitment'>): void => {
    removeWithUndo(row, t('plan.deleted', { name: row.name }));
    onClose();
  };
  return (
    <FormSheet
      title={t(commitment ? 'plan.editCommitment' : 'plan.addCommitment')}
      form={form}
      onClose={onClose}
      onDelete={commitment && (() => remove(commitment))}
    >
      <NameField name="name" label={t('plan.name')} placeholder={t('plan.namePlaceholder')} />
      <Labelled label={t('plan.day')}>
        <Segmented
          label={t('plan.day')}
          options={days.map((value) => ({ value, title: format.date(value, 'weekdayShort') }))}
          value={form.values.day}
          onChange={(day) => void form.setFieldValue('day', day)}
        />
      </Labelled>
      <PlanEffortFields />
      <Section>
        <SwitchRow
          title={t('plan.isGame')}
          detail={t('plan.isGameDetail')}
          isOn={form.values.isGame}
          onChange={(isOn) => void form.setFieldValue('isGame', isOn)}
        />
        <SwitchRow
          title={t('plan.weekly')}
          isOn={form.values.isWeekly}
          onChange={(isOn) => void form.setFieldValue('isWeekly', isOn)}
        />
      </Section>
    </FormSheet>
  );
}
