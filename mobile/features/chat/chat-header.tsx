import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Copy, Heading } from '@/components/copy';
import { Ring } from '@/components/gauges';
import { Row, Stack } from '@/components/layout';
import { useDiaryDay } from '@/hooks/use-diary-day';
import { useFormat } from '@/hooks/use-format';
import { useWindowSize } from '@/hooks/use-window-size';
import { useToday } from '@/stores/clock';

import { HeaderRow } from './chat.styles';

/** The day's budget stays in view, and fills as a card is confirmed. */
export function ChatHeader(): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { isWide, isTight } = useWindowSize();
  const { eaten, targets, remaining } = useDiaryDay(useToday()).budget;
  const isOver = remaining.kcal < 0;
  return (
    <HeaderRow>
      <Heading level={isWide ? 2 : 1} kind={isTight ? 'heading' : 'display'} grow>
        {t('common.tab.Chat')}
      </Heading>
      {!isWide && (
        <Row $gap={8} accessible testID="chat-remaining">
          <Stack $gap={0}>
            <Copy kind="heading" align="right" ink={isOver ? 'cautionCopy' : 'copyStrong'}>
              {format.number(Math.abs(remaining.kcal))}
            </Copy>
            <Copy kind="caption" align="right" ink={isOver ? 'cautionCopy' : 'copyQuiet'}>
              {t(isOver ? 'today.over' : 'today.remaining')}
            </Copy>
          </Stack>
          <Ring value={eaten.kcal} target={targets.calorieTarget} size={42} />
        </Row>
      )}
    </HeaderRow>
  );
}
