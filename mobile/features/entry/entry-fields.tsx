import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Copy } from '@/components/copy';
import { NameField } from '@/components/form-field';
import { Cell, Row } from '@/components/layout';
import { MomentField } from '@/components/moment-field';
import { NutritionFields } from '@/components/nutrition-fields';

import { EntryAmountFields, EntryRememberSwitch } from './entry-item-fields';
import { EntryItems } from './entry-items';
import type { EntryEditor } from './use-entry-form';

interface EntryFieldsProps {
  editor: EntryEditor;
  openItem?: number | null;
}

/** A meal's items and totals. */
export function EntryNumberFields({ editor, openItem = null }: EntryFieldsProps): ReactNode {
  const { t } = useTranslation();
  const [open, setOpen] = useState(openItem);
  const { items } = editor.form.values;
  const hasSeveral = items.length > 1;
  const onlyItem = hasSeveral ? undefined : items[0];
  return (
    <>
      {hasSeveral && <EntryItems editor={editor} open={open} onOpen={setOpen} />}
      {hasSeveral && (
        <Copy kind="eyebrow" ink="copyQuiet">
          {t('entry.total')}
        </Copy>
      )}
      {onlyItem && <EntryAmountFields editor={editor} item={onlyItem} position={0} />}
      <NutritionFields name="totals" onChange={editor.changeTotals} />
      {onlyItem && <EntryRememberSwitch editor={editor} item={onlyItem} position={0} />}
    </>
  );
}

export function EntryFields({ editor, openItem }: EntryFieldsProps): ReactNode {
  const { t } = useTranslation();
  const { values, setFieldValue } = editor.form;
  return (
    <>
      <NameField name="name" label={t('entry.name')} />
      <Row $wrap $top>
        <Cell $basis={140}>
          <MomentField
            mode="date"
            label={t('entry.day')}
            value={values.day}
            onChange={(day) => void setFieldValue('day', day)}
          />
        </Cell>
        <Cell $basis={120}>
          <MomentField
            mode="time"
            label={t('entry.time')}
            value={values.clock}
            onChange={(clock) => void setFieldValue('clock', clock)}
          />
        </Cell>
      </Row>
      <EntryNumberFields editor={editor} openItem={openItem} />
    </>
  );
}
