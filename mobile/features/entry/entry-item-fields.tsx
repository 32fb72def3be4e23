import { isMeasured } from '@tracker/core/foods/food-items';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { NumberField } from '@/components/form-field';
import { Cell, Row } from '@/components/layout';
import { SwitchRow } from '@/components/switch-row';

import { AMOUNT_RULE, type AmountField, type EntryEditor, type ItemValues } from './use-entry-form';

interface ItemFieldsProps {
  editor: EntryEditor;
  item: ItemValues;
  position: number;
}

export function EntryAmountFields({ editor, item, position }: ItemFieldsProps): ReactNode {
  const { t } = useTranslation();
  const { unit, grams } = item.original;
  const fields: AmountField[] = grams && !isMeasured(unit) ? ['quantity', 'grams'] : ['quantity'];
  const unitName = t(`units.${unit}`, { count: 2, amount: '' }).replace('×', '').trim();
  return (
    <Row $wrap $top>
      {fields.map((field) => (
        <Cell key={field} $basis={112}>
          <NumberField
            name={`items.${position}.${field}`}
            label={field === 'grams' ? t('entry.weight') : t('entry.amount', { unit: unitName })}
            rule={AMOUNT_RULE}
            onChangeText={(typed) => editor.changeAmount(position, field, typed)}
          />
        </Cell>
      ))}
    </Row>
  );
}

export function EntryRememberSwitch({ editor, item, position }: ItemFieldsProps): ReactNode {
  const { t } = useTranslation();
  if (!editor.canRemember(item)) return null;
  return (
    <SwitchRow
      title={t('entry.useFromNowOn')}
      detail={t('entry.useFromNowOnDetail', { name: item.current.name })}
      isOn={item.useFromNowOn}
      onChange={(isOn) => void editor.form.setFieldValue(`items.${position}.useFromNowOn`, isOn)}
    />
  );
}
