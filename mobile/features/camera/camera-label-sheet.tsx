import type { Label } from '@tracker/core/labels/read-label';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Copy } from '@/components/copy';
import { FormField, NumberField } from '@/components/form-field';
import { FormSheet } from '@/components/form-sheet';
import { Wash } from '@/components/layout';
import { MacroPills } from '@/components/macro-pills';
import { NutritionFields } from '@/components/nutrition-fields';
import { Segmented } from '@/components/segmented';
import { useFieldRules } from '@/hooks/use-field-rules';
import { useFormat } from '@/hooks/use-format';

import { AMOUNT_RULE, useLabelForm } from './use-label-form';

const BASES = ['serving', '100g'] as const;

/** Shows what was read for checking, and asks how much was eaten. */
export function CameraLabelSheet({ label, onClose }: { label: Label; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { nameError } = useFieldRules();
  const { form, item, chooseBasis } = useLabelForm(label);
  const { basis } = form.values;
  return (
    <FormSheet form={form} title={t('camera.label.title')} submitLabel={t('chat.log')} onClose={onClose}>
      <Segmented
        label={t('camera.label.figuresFor')}
        options={BASES.map((value) => ({ value, title: t(`camera.label.basis.${value}`) }))}
        value={basis}
        onChange={chooseBasis}
      />
      <NutritionFields name="nutrition" />
      <NumberField name="amount" label={t(`camera.label.amount.${basis}`)} rule={AMOUNT_RULE} />
      <FormField
        name="name"
        label={t('camera.label.name')}
        validate={(typed) => (typed.trim() === '' ? undefined : nameError(typed))}
      />
      {item && (
        <Wash testID="label-total" aria-live="polite">
          <Copy kind="heading">{format.kcal(item.kcal)}</Copy>
          <MacroPills nutrition={item} />
        </Wash>
      )}
    </FormSheet>
  );
}
