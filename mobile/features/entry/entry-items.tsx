import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/button';
import { Copy } from '@/components/copy';
import { Icon } from '@/components/icon';
import { Panel, Row, Rule, Stack } from '@/components/layout';
import { ListRow } from '@/components/list-row';
import { NutritionFields } from '@/components/nutrition-fields';
import { useFormat } from '@/hooks/use-format';
import { useItemNote } from '@/hooks/use-item-note';

import { EntryAmountFields, EntryRememberSwitch } from './entry-item-fields';
import type { EntryEditor } from './use-entry-form';

interface EntryItemsProps {
  editor: EntryEditor;
  open: number | null;
  onOpen: (position: number | null) => void;
}

/** A meal's items, of which one at a time is open for editing. */
export function EntryItems({ editor, open, onOpen }: EntryItemsProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const noteFor = useItemNote();
  return (
    <Panel $pad={4} $gap={0}>
      {editor.form.values.items.map((item, position) => {
        const isOpen = position === open;
        const remove = (): void => {
          onOpen(null);
          editor.removeItem(position);
        };
        const end = (
          <Row $gap={4}>
            <Copy kind="label">{format.number(item.current.kcal)}</Copy>
            <Icon name={isOpen ? 'chevron-up' : 'chevron-down'} ink="copyQuiet" size={18} />
          </Row>
        );
        return (
          <Fragment key={position}>
            {position > 0 && <Rule style={{ marginHorizontal: 12 }} />}
            <ListRow
              label={[item.current.name, noteFor(item.current), format.kcal(item.current.kcal)].join(', ')}
              title={item.current.name}
              detail={noteFor(item.current)}
              isOn={isOpen}
              end={end}
              onPress={() => onOpen(isOpen ? null : position)}
            />
            {isOpen && (
              <Stack style={{ padding: 8 }}>
                <EntryAmountFields editor={editor} item={item} position={position} />
                <NutritionFields
                  name={`items.${position}.numbers`}
                  onChange={(typed) => editor.changeNumbers(position, typed)}
                />
                <EntryRememberSwitch editor={editor} item={item} position={position} />
                <Button
                  small
                  look="destructive"
                  icon="trash-outline"
                  label={t('entry.removeItem')}
                  onPress={remove}
                />
              </Stack>
            )}
          </Fragment>
        );
      })}
    </Panel>
  );
}
