import type { Draft } from '@tracker/core/records/rows';
import type { ScheduledDay } from '@tracker/core/training/schedule';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Copy } from '@/components/copy';
import { Icon } from '@/components/icon';
import { Row, Stack } from '@/components/layout';
import { useFormat } from '@/hooks/use-format';
import { useToday } from '@/stores/clock';

import { PlanItem, PlanSessionItem } from './plan-item';
import { DayTile } from './plan.styles';

interface PlanDayProps {
  day: ScheduledDay;
  /** Until the week is planned, an empty day is only empty, not a rest day. */
  isPlanned: boolean;
  onEdit: (commitment: Draft<'commitment'>) => void;
}

export function PlanDay({
  day: { date, commitments, sessions },
  isPlanned,
  onEdit,
}: PlanDayProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const isToday = date === useToday();
  return (
    <Row $gap={0} role="group" aria-label={format.date(date, 'long')}>
      <DayTile $isToday={isToday}>
        <Copy kind="caption" ink={isToday ? 'onAction' : 'copyQuiet'}>
          {format.date(date, 'weekdayShort')}
        </Copy>
        <Copy kind="heading" ink={isToday ? 'onAction' : 'copyStrong'}>
          {format.number(Number(date.slice(8)))}
        </Copy>
      </DayTile>
      <Stack $gap={0} $grow>
        {commitments.map((commitment) => (
          <PlanItem
            key={commitment.id}
            item={commitment}
            tag={
              commitment.isGame
                ? { text: t('plan.game'), icon: 'trophy' }
                : { text: t('plan.commitment'), icon: 'pin' }
            }
            onPress={() => onEdit(commitment)}
          />
        ))}
        {sessions.map((session) => (
          <PlanSessionItem key={session.id} session={session} />
        ))}
        {commitments.length + sessions.length === 0 && (
          <Row $gap={8} style={{ paddingHorizontal: 12 }}>
            {isPlanned && <Icon name="moon-outline" ink="copyQuiet" size={16} />}
            <Copy ink="copyQuiet">{t(isPlanned ? 'plan.rest' : 'plan.open')}</Copy>
          </Row>
        )}
      </Stack>
    </Row>
  );
}
