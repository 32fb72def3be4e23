import { useNavigation } from '@react-navigation/native';
import type { ProposedEntry } from '@tracker/core/records/conversation';
import type { Card } from '@tracker/core/records/rows';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Copy } from '@/components/copy';
import { Icon } from '@/components/icon';
import { Panel, Row } from '@/components/layout';
import { ListRow } from '@/components/list-row';
import { useFormat } from '@/hooks/use-format';
import { useToday } from '@/stores/clock';
import { useRow } from '@/stores/records';

function Dropped({ status, name }: { status: string; name: string }): ReactNode {
  return (
    <Row $gap={8} style={{ paddingHorizontal: 8 }}>
      <Icon name="close-circle-outline" ink="copyQuiet" size={16} />
      <Copy kind="note" ink="copyQuiet" numberOfLines={1}>{`${status} · ${name}`}</Copy>
    </Row>
  );
}

/** Shows the entry as the diary holds it now, so that "Logged" is never said of one that has gone. */
function LoggedEntry({ proposed }: { proposed: ProposedEntry }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const today = useToday();
  const entry = useRow('mealEntry', proposed.id);
  if (!entry) return <Dropped status={t('chat.card.deleted')} name={proposed.name} />;
  const detail = [
    t('chat.card.logged'),
    format.kcal(entry.kcal),
    ...(entry.day === today ? [] : [format.day(entry.day)]),
  ];
  return (
    <Panel $pad={4}>
      <ListRow
        icon="checkmark"
        title={entry.name}
        detail={detail.join(' · ')}
        onPress={() => navigation.navigate('Entry', { id: entry.id })}
      />
    </Panel>
  );
}

export function LogCardSettled({ card }: { card: Card }): ReactNode {
  const { t } = useTranslation();
  const entries = [...new Map([...card.before, ...card.entries].map((entry) => [entry.id, entry])).values()];
  if (card.status === 'confirmed')
    return entries.map((entry) => <LoggedEntry key={entry.id} proposed={entry} />);
  const status = t(card.status === 'discarded' ? 'chat.card.discarded' : 'chat.card.superseded');
  return <Dropped status={status} name={entries.map((entry) => entry.name).join('; ')} />;
}
