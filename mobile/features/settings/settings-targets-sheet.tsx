import { targetRow } from '@tracker/core/diary/budget';
import type { Targets } from '@tracker/core/records/meals';
import { useFormik } from 'formik';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Copy } from '@/components/copy';
import { FormSheet } from '@/components/form-sheet';
import { useToday } from '@/stores/clock';
import { save } from '@/stores/records';

import { SettingsTargetFields, typeTargets, useReadTargets } from './settings-target-fields';

export function SettingsTargetsSheet({
  targets,
  onClose,
}: {
  targets: Targets;
  onClose: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const readTargets = useReadTargets();
  const form = useFormik({
    initialValues: typeTargets(targets),
    onSubmit: (typed) => {
      save({ put: [targetRow(today, readTargets(typed))] });
      onClose();
    },
  });
  return (
    <FormSheet title={t('settings.targets')} form={form} onClose={onClose}>
      <SettingsTargetFields />
      <Copy kind="note" ink="copyQuiet">
        {t('settings.targetsFromToday')}
      </Copy>
    </FormSheet>
  );
}
