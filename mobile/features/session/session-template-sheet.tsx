import type { Draft } from '@tracker/core/records/rows';
import { templateFrom } from '@tracker/core/training/session-edits';
import { useFormik } from 'formik';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { NameField } from '@/components/form-field';
import { FormSheet } from '@/components/form-sheet';
import { Notice } from '@/components/notice';
import { save, useRow } from '@/stores/records';
import { showToast } from '@/stores/toast';

export function SessionTemplateSheet({
  session,
  onClose,
}: {
  session: Draft<'session'>;
  onClose: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const form = useFormik({
    initialValues: { name: session.name },
    onSubmit: ({ name }) => {
      save({ put: [templateFrom(session, name.trim())] });
      showToast({ message: t('session.templateSaved', { name: name.trim() }) });
      onClose();
    },
  });
  const namesake = useRow('sessionTemplate', templateFrom(session, form.values.name.trim()).id);
  return (
    <FormSheet title={t('session.saveTemplate')} form={form} onClose={onClose}>
      <NameField name="name" label={t('plan.name')} />
      <Notice
        mood={namesake ? 'caution' : 'info'}
        text={t(namesake ? 'session.templateReplaces' : 'session.templateHint')}
      />
    </FormSheet>
  );
}
