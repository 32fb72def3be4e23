import { discardCard } from '@tracker/core/cards/confirm';
import type { Card, Draft } from '@tracker/core/records/rows';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/button';
import { Cell, Panel, Row } from '@/components/layout';
import { Notice } from '@/components/notice';
import { UndoChip } from '@/components/undo-chip';
import { useFormat } from '@/hooks/use-format';
import { announce } from '@/services/announce';
import { logCard } from '@/stores/logging';
import { save } from '@/stores/records';

import { LogCardEditSheet, type EditedPart } from './log-card-edit-sheet';
import { LogCardEntry } from './log-card-entry';
import { LogCardSettled } from './log-card-settled';

export function LogCard({ card }: { card: Card }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const [edited, setEdited] = useState<EditedPart | null>(null);
  const [newUsuals, setNewUsuals] = useState<Draft<'usualMeal'>[]>([]);

  if (card.status !== 'pending') {
    return (
      <>
        <LogCardSettled card={card} />
        {newUsuals.map((usual) => (
          <UndoChip
            key={usual.id}
            icon="bookmark-outline"
            row={usual}
            text={t('chat.savedUsual', { name: usual.name })}
          />
        ))}
      </>
    );
  }

  const deleted = card.before.filter((before) => !card.entries.some(({ id }) => id === before.id));
  const confirm = (): void => {
    const usuals = logCard(card.id);
    if (usuals.length > 0) setNewUsuals(usuals);
    announce(t(card.entries.length > 0 ? 'chat.card.logged' : 'chat.card.deleted'));
  };

  return (
    <Panel testID="log-card">
      {card.entries.map((entry, index) => (
        <LogCardEntry
          key={entry.id}
          entry={entry}
          before={card.before.find(({ id }) => id === entry.id)}
          showsTime={card.entries.length > 1}
          onEditItem={(item) => setEdited({ entry: index, item })}
        />
      ))}
      {deleted.map(({ id, name, kcal }) => (
        <Notice
          key={id}
          mood="caution"
          icon="trash-outline"
          text={t('chat.card.willDelete', { name, kcal: format.kcal(kcal) })}
        />
      ))}
      {card.uncounted.length > 0 && (
        <Notice mood="caution" text={t('chat.card.uncounted', { names: card.uncounted.join(', ') })} />
      )}
      <Row $gap={4} $wrap>
        <Button
          small
          look="quiet"
          style={{ flexGrow: 1 }}
          label={t('chat.card.discard')}
          onPress={() => save(discardCard(card))}
        />
        {card.entries.length > 0 && (
          <Button
            small
            look="plain"
            style={{ flexGrow: 1 }}
            label={t('chat.card.edit')}
            onPress={() => setEdited({ entry: 0, item: null })}
          />
        )}
        <Cell $basis={120} style={{ flexGrow: 6 }}>
          <Button
            label={t('chat.card.confirm')}
            disabled={card.entries.length + deleted.length === 0}
            onPress={confirm}
          />
        </Cell>
      </Row>
      {edited && <LogCardEditSheet key={edited.entry} card={card} part={edited} onMove={setEdited} />}
    </Panel>
  );
}
