import { useNavigation } from '@react-navigation/native';
import { localClock, shiftDay } from '@tracker/core/diary/days';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { later } from '@/app/later';
import { IconButton } from '@/components/button';
import { Copy, Heading } from '@/components/copy';
import { Row, Stack } from '@/components/layout';
import { useFormat } from '@/hooks/use-format';
import { useWindowSize } from '@/hooks/use-window-size';
import { useClock } from '@/stores/clock';

import { DateButton, DatePill } from './today.styles';
import { showDay } from './use-today-screen';

const TodayDateSheet = later('TodayDateSheet');

function partOfDay(clock: string): 'morning' | 'afternoon' | 'evening' {
  if (clock < '04:00' || clock >= '18:00') return 'evening';
  return clock < '12:00' ? 'morning' : 'afternoon';
}

export function TodayHeader({ day, isToday }: { day: string; isToday: boolean }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const { isTight } = useWindowSize();
  const part = useClock(({ now, timeZone }) => partOfDay(localClock(now, timeZone)));
  const [isPicking, setPicking] = useState(false);
  const date = format.date(day, 'long');
  return (
    <Stack $gap={8}>
      <Row>
        <Heading level={1} kind={isTight ? 'heading' : 'display'} grow>
          {isToday ? t(`today.greeting.${part}`) : format.day(day)}
        </Heading>
        <IconButton
          look="raised"
          icon="settings-outline"
          label={t('settings.title')}
          onPress={() => navigation.navigate('Settings')}
        />
      </Row>
      <DatePill>
        <IconButton
          icon="chevron-back"
          label={t('today.previousDay')}
          onPress={() => showDay(shiftDay(day, -1))}
        />
        <DateButton label={`${date}, ${t('today.chooseDay')}`} onPress={() => setPicking(true)}>
          <Copy kind="label" align="center">
            {date}
          </Copy>
        </DateButton>
        <IconButton
          icon="chevron-forward"
          label={t('today.nextDay')}
          disabled={isToday}
          onPress={() => showDay(shiftDay(day, 1))}
        />
      </DatePill>
      {isPicking && <TodayDateSheet day={day} onClose={() => setPicking(false)} />}
    </Stack>
  );
}
