import { localDay } from '@tracker/core/diary/days';
import type { MemoryItem } from '@tracker/core/records/rows';
import { MEMORY_KINDS, type MemoryKind } from '@tracker/core/records/vocabulary';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/button';
import { Copy } from '@/components/copy';
import { EmptyState } from '@/components/empty-state';
import type { IconName } from '@/components/icon';
import { ListRow } from '@/components/list-row';
import { Screen } from '@/components/screen';
import { Section } from '@/components/section';
import { FoodsSection } from '@/features/foods/foods-section';
import { useFormat } from '@/hooks/use-format';
import { useClock } from '@/stores/clock';
import { removeWithUndo, useRows } from '@/stores/records';

const ICONS: Record<MemoryKind, IconName> = {
  restriction: 'ban-outline',
  preference: 'heart-outline',
  goal: 'flag-outline',
  fact: 'person-outline',
};

function MemoryRow({ item }: { item: MemoryItem }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const timeZone = useClock((clock) => clock.timeZone);
  const { text } = item;
  return (
    <ListRow
      icon={ICONS[item.kind]}
      title={text}
      detail={t('memory.learnedOn', { date: format.date(localDay(item.createdAt, timeZone), 'withYear') })}
      end={
        <IconButton
          look="quiet"
          icon="trash-outline"
          label={t('memory.delete', { text })}
          onPress={() => removeWithUndo(item, t('memory.forgotten', { text }))}
        />
      }
    />
  );
}

export function MemoryScreen(): ReactNode {
  const { t } = useTranslation();
  const newestFirst = [...useRows('memoryItem')].sort((a, b) => b.createdAt.localeCompare(a.createdAt));
  const groups = MEMORY_KINDS.map((kind) => ({
    kind,
    items: newestFirst.filter((item) => item.kind === kind),
  })).filter(({ items }) => items.length > 0);
  return (
    <Screen title={t('memory.title')}>
      {groups.length === 0 ? (
        <EmptyState icon="bulb-outline" title={t('memory.emptyTitle')} text={t('memory.emptyText')} />
      ) : (
        <Copy kind="note" ink="copyQuiet" style={{ paddingHorizontal: 4 }}>
          {t('memory.note')}
        </Copy>
      )}
      {groups.map(({ kind, items }) => (
        <Section key={kind} title={t(`memory.kind.${kind}`)}>
          {items.map((item) => (
            <MemoryRow key={item.id} item={item} />
          ))}
        </Section>
      ))}
      <FoodsSection />
    </Screen>
  );
}
