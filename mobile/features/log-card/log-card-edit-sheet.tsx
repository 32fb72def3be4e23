import type { Card } from '@tracker/core/records/rows';
import { mergeChanges } from '@tracker/core/sync/changes';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { FormSheet } from '@/components/form-sheet';
import { EntryFields } from '@/features/entry/entry-fields';
import { useEntryForm } from '@/features/entry/use-entry-form';
import { save } from '@/stores/records';

export interface EditedPart {
  entry: number;
  /** The item that opens expanded. Null goes through the whole card, entry by entry. */
  item: number | null;
}

interface LogCardEditSheetProps {
  card: Card;
  part: EditedPart;
  onMove: (part: EditedPart | null) => void;
}

export function LogCardEditSheet({ card, part, onMove }: LogCardEditSheetProps): ReactNode {
  const { t } = useTranslation();
  const entry = card.entries[part.entry]!;
  const hasNext = part.item === null && part.entry < card.entries.length - 1;
  const editor = useEntryForm({
    meal: entry,
    offeredFoods: card.foods,
    onSubmit: ({ meal, foodChanges }) => {
      const entries = card.entries.map((other) =>
        other.id === entry.id ? { ...meal, id: entry.id } : other,
      );
      save(mergeChanges(foodChanges, { put: [{ ...card, entries }] }));
      onMove(hasNext ? { entry: part.entry + 1, item: null } : null);
    },
  });
  return (
    <FormSheet
      title={t('entry.editTitle')}
      form={editor.form}
      submitLabel={hasNext ? t('common.next') : undefined}
      onClose={() => onMove(null)}
    >
      <EntryFields editor={editor} openItem={part.item} />
    </FormSheet>
  );
}
