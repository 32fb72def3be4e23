import { useNavigation } from '@react-navigation/native';
import { localClock } from '@tracker/core/diary/days';
import { MACROS } from '@tracker/core/diary/nutrition';
import type { MealEntry } from '@tracker/core/records/rows';
import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/button';
import { Copy, Heading } from '@/components/copy';
import { EmptyState } from '@/components/empty-state';
import { Panel, Row, Rule, Stack } from '@/components/layout';
import { Pill } from '@/components/pill';
import { useFormat } from '@/hooks/use-format';

import { MealRow } from './today.styles';

function EntryRow({ entry }: { entry: MealEntry }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const time = format.clock(localClock(entry.eatenAt, entry.timeZone));
  const kcal = format.kcal(entry.kcal);
  const macros = MACROS.map(
    (macro) => `${t(`common.nutrientShort.${macro}`)}\u00a0${format.number(entry[macro])}`,
  );
  return (
    <MealRow
      label={[entry.name, time, ...macros, kcal].join(', ')}
      heldSurface="well"
      onPress={() => navigation.navigate('Entry', { id: entry.id })}
    >
      <Stack $gap={2} $grow>
        <Copy kind="strong" numberOfLines={2}>
          {entry.name}
        </Copy>
        <Copy kind="note" ink="copyQuiet">
          {[time, ...macros].join(' · ')}
        </Copy>
      </Stack>
      <Pill text={kcal} />
    </MealRow>
  );
}

export function TodayMeals({
  day,
  isToday,
  entries,
}: {
  day: string;
  isToday: boolean;
  entries: MealEntry[];
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Stack $gap={4}>
      <Row>
        <Heading grow style={{ paddingLeft: 4 }}>
          {t('today.meals')}
        </Heading>
        <Button
          small
          look="plain"
          icon="add"
          label={t('today.addByHand')}
          onPress={() => navigation.navigate('Entry', { day })}
        />
      </Row>
      {entries.length === 0 ? (
        <EmptyState
          icon="restaurant-outline"
          title={t('today.emptyTitle')}
          text={t(isToday ? 'today.emptyText' : 'today.emptyPastText')}
        />
      ) : (
        <Panel $pad={4} $gap={0} testID="entries">
          {entries.map((entry, index) => (
            <Fragment key={entry.id}>
              {index > 0 && <Rule style={{ marginHorizontal: 12 }} />}
              <EntryRow entry={entry} />
            </Fragment>
          ))}
        </Panel>
      )}
    </Stack>
  );
}
