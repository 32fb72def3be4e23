import { RANGES } from '@tracker/core/records/limits';
import { INTENSITIES, type Intensity } from '@tracker/core/records/vocabulary';
import { useFormikContext } from 'formik';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { NumberField } from '@/components/form-field';
import { Cell, Row } from '@/components/layout';
import { MomentField } from '@/components/moment-field';
import { Segmented } from '@/components/segmented';
import { Labelled } from '@/components/text-field';

export const MINUTES_RULE = { range: RANGES.minutes };

export interface EffortValues {
  startTime: string;
  minutes: string;
  intensity: Intensity;
}

/** When, how long and how hard: shared by commitments and logged activities. */
export function PlanEffortFields(): ReactNode {
  const { t } = useTranslation();
  const { values, setFieldValue } = useFormikContext<EffortValues>();
  return (
    <>
      <Row $wrap $top>
        <Cell>
          <MomentField
            mode="time"
            label={t('plan.time')}
            value={values.startTime}
            onChange={(time) => void setFieldValue('startTime', time)}
          />
        </Cell>
        <Cell>
          <NumberField name="minutes" label={t('plan.duration')} rule={MINUTES_RULE} />
        </Cell>
      </Row>
      <Labelled label={t('plan.intensityLabel')}>
        <Segmented
          label={t('plan.intensityLabel')}
          options={INTENSITIES.map((value) => ({ value, title: t(`plan.intensity.${value}`) }))}
          value={values.intensity}
          onChange={(intensity) => void setFieldValue('intensity', intensity)}
        />
      </Labelled>
    </>
  );
}
