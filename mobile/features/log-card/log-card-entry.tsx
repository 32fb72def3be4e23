import { localClock } from '@tracker/core/diary/days';
import type { ProposedEntry } from '@tracker/core/records/conversation';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Copy } from '@/components/copy';
import { Row, Rule, Stack } from '@/components/layout';
import { MacroPills } from '@/components/macro-pills';
import { Pill } from '@/components/pill';
import { useFormat } from '@/hooks/use-format';
import { useItemNote } from '@/hooks/use-item-note';
import { useToday } from '@/stores/clock';

import { ItemRow } from './log-card.styles';

interface LogCardEntryProps {
  entry: ProposedEntry;
  /** The logged entry that this one would replace. */
  before?: ProposedEntry;
  showsTime: boolean;
  onEditItem: (position: number) => void;
}

export function LogCardEntry({ entry, before, showsTime, onEditItem }: LogCardEntryProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const noteFor = useItemNote();
  const isOtherDay = entry.day !== useToday();
  const when = (meal: ProposedEntry): string =>
    `${format.day(meal.day)}, ${format.clock(localClock(meal.eatenAt, meal.timeZone))}`;
  const hasMoved = before !== undefined && before.eatenAt !== entry.eatenAt;
  return (
    <Stack $gap={8}>
      {(isOtherDay || showsTime || hasMoved) && (
        <Row>
          <Pill
            icon="calendar-outline"
            text={when(entry)}
            {...(isOtherDay && { surface: 'cautionWash', ink: 'cautionCopy' })}
          />
        </Row>
      )}
      <Row $top>
        <Copy kind="strong" numberOfLines={3} grow style={{ paddingTop: 7 }}>
          {entry.name}
        </Copy>
        <Copy kind="display" style={{ flexShrink: 0 }}>
          {format.number(entry.kcal)}
          <Copy kind="label" ink="copyQuiet">{` ${t('common.kcalUnit')}`}</Copy>
        </Copy>
      </Row>
      {before && (
        <Copy kind="note" ink="copyQuiet">
          {t('chat.card.was', {
            before: [before.name, format.kcal(before.kcal), ...(hasMoved ? [when(before)] : [])].join(' · '),
          })}
        </Copy>
      )}
      <MacroPills nutrition={entry} />
      <Rule style={{ marginTop: 4 }} />
      <Stack $gap={0}>
        {entry.items.map((item, position) => (
          <ItemRow
            key={position}
            label={`${item.name}, ${noteFor(item)}, ${format.kcal(item.kcal)}`}
            heldSurface="well"
            onPress={() => onEditItem(position)}
          >
            <Stack $gap={0} $grow>
              <Copy kind="label">{item.name}</Copy>
              <Copy kind="note" ink="copyQuiet">
                {noteFor(item)}
              </Copy>
            </Stack>
            <Copy kind="label" style={{ flexShrink: 0 }}>
              {format.number(item.kcal)}
            </Copy>
          </ItemRow>
        ))}
      </Stack>
    </Stack>
  );
}
