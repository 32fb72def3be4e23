import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { MealEntry } from '@tracker/core/records/rows';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { RootParams } from '@/app/routes';
import { Copy } from '@/components/copy';
import { FormSheet } from '@/components/form-sheet';
import { Notice } from '@/components/notice';
import { useClose } from '@/components/screen';
import { Sheet } from '@/components/sheet';
import { SwitchRow } from '@/components/switch-row';
import { useFormat } from '@/hooks/use-format';
import { useRow } from '@/stores/records';

import { EntryFields } from './entry-fields';
import { useEntryScreen } from './use-entry-screen';

function EntrySheet({ entry, day }: { entry?: MealEntry; day?: string }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { editor, clash, close, remove } = useEntryScreen(entry, day);
  const { form } = editor;
  return (
    <FormSheet
      title={t(entry ? 'entry.editTitle' : 'entry.addTitle')}
      form={form}
      submitLabel={clash ? t('entry.replaceUsual') : undefined}
      onClose={close}
      onDelete={remove}
    >
      <EntryFields editor={editor} />
      <SwitchRow
        icon="bookmark-outline"
        title={t('entry.saveAsUsual')}
        isOn={form.values.isUsual}
        onChange={(isOn) => void form.setFieldValue('isUsual', isOn)}
      />
      {clash && (
        <Notice
          mood="caution"
          text={t('entry.usualClash', { name: clash.name, kcal: format.kcal(clash.kcal) })}
        />
      )}
    </FormSheet>
  );
}

/** Entry Edit. Without an id it is empty, for logging by hand. */
export function EntryScreen({ route: { params } }: NativeStackScreenProps<RootParams, 'Entry'>): ReactNode {
  const { t } = useTranslation();
  const close = useClose();
  const entry = useRow('mealEntry', params?.id);
  if (params?.id && !entry) {
    return (
      <Sheet title={t('entry.editTitle')} onClose={close}>
        <Copy>{t('entry.missing')}</Copy>
      </Sheet>
    );
  }
  return <EntrySheet entry={entry} day={params?.day} />;
}
