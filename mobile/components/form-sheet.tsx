import { FormikProvider, type FormikContextType } from 'formik';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from './button';
import { Cell, Row } from './layout';
import { Sheet, type SheetProps } from './sheet';

interface FormSheetProps<Values> extends Omit<SheetProps, 'hasChanges' | 'footer'> {
  form: FormikContextType<Values>;
  submitLabel?: string;
  onDelete?: () => void;
}

/** A Formik form in a sheet, with Save and, where given, Delete. */
export function FormSheet<Values>({
  form,
  submitLabel,
  onDelete,
  children,
  ...sheet
}: FormSheetProps<Values>): ReactNode {
  const { t } = useTranslation();
  const actions = (
    <Row $wrap>
      {onDelete && (
        <Cell $basis={100}>
          <Button look="destructive" label={t('common.delete')} onPress={onDelete} />
        </Cell>
      )}
      <Cell $basis={150}>
        <Button label={submitLabel ?? t('common.save')} onPress={() => void form.submitForm()} />
      </Cell>
    </Row>
  );
  return (
    <Sheet {...sheet} footer={actions} hasChanges={form.dirty}>
      <FormikProvider value={form}>{children}</FormikProvider>
    </Sheet>
  );
}
