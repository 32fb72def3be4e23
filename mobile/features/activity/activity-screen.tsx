import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/button';
import { NameField } from '@/components/form-field';
import { FormSheet } from '@/components/form-sheet';
import { MomentField } from '@/components/moment-field';
import { Notice } from '@/components/notice';
import { useClose } from '@/components/screen';
import { Segmented } from '@/components/segmented';
import { Labelled } from '@/components/text-field';
import { PlanEffortFields } from '@/features/plan/plan-effort-fields';
import { useFormat } from '@/hooks/use-format';
import { removeWithUndo } from '@/stores/records';

import { useActivityScreen } from './use-activity-screen';

const KINDS = ['walk', 'run', 'ride', 'swim', 'gym', 'yoga'] as const;

export function ActivityScreen(): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const close = useClose();
  const { form, templates } = useActivityScreen(close);
  const { values, errors, setValues, setFieldValue } = form;
  const chosen = templates.find(({ id }) => id === values.templateId);
  const chooseTemplate = (templateId: string): void => {
    const { name, intensity, minutes } = templates.find(({ id }) => id === templateId)!;
    void setValues({ ...values, templateId, name, intensity, minutes: format.typed(minutes) });
  };
  return (
    <FormSheet title={t('plan.activity.title')} form={form} onClose={close}>
      <Segmented
        label={t('plan.activity.common')}
        options={KINDS.map((kind) => t(`plan.activity.kind.${kind}`)).map((title) => ({
          value: title as string,
          title,
        }))}
        value={chosen ? '' : values.name}
        onChange={(name) => void setValues({ ...values, name, templateId: '' })}
      />
      {templates.length > 0 && (
        <Labelled label={t('plan.activity.templates')}>
          <Segmented
            label={t('plan.activity.templates')}
            options={templates.map(({ id, name }) => ({ value: id, title: name }))}
            value={values.templateId}
            onChange={chooseTemplate}
          />
          {chosen && (
            <Button
              small
              look="quiet"
              icon="trash-outline"
              label={t('plan.activity.deleteTemplate')}
              onPress={() => removeWithUndo(chosen, t('plan.deleted', { name: chosen.name }))}
            />
          )}
        </Labelled>
      )}
      <NameField name="name" label={t('plan.activity.type')} />
      <MomentField
        mode="date"
        label={t('plan.day')}
        value={values.date}
        onChange={(date) => void setFieldValue('date', date)}
      />
      {errors.date && <Notice mood="alert" text={errors.date} />}
      <PlanEffortFields />
    </FormSheet>
  );
}
