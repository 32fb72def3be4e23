import { MACRO_TARGET, type Budget } from '@tracker/core/diary/budget';
import { MACROS, type Macro } from '@tracker/core/diary/nutrition';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Copy } from '@/components/copy';
import { Bar, Ring } from '@/components/gauges';
import { Cell, Dot, Panel, Row, Stack } from '@/components/layout';
import { MACRO_COLORS } from '@/constants/theme';
import { useFormat } from '@/hooks/use-format';
import { useWindowSize } from '@/hooks/use-window-size';

// Text inside the ring cannot grow with the system's text size; the figures beside it can.
const RING_TEXT = { maxFontSizeMultiplier: 1, align: 'center', numberOfLines: 1 } as const;

function Figure({ caption, kcal }: { caption: string; kcal: number }): ReactNode {
  return (
    <Stack $gap={0} accessible>
      <Copy kind="eyebrow" ink="copyQuiet">
        {caption}
      </Copy>
      <Copy kind="heading">{useFormat().kcal(kcal)}</Copy>
    </Stack>
  );
}

function MacroColumn({ macro, budget }: { macro: Macro; budget: Budget }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { mark } = MACRO_COLORS[macro];
  const target = budget.targets[MACRO_TARGET[macro]];
  return (
    <Stack $gap={4} accessible>
      <Row $gap={4}>
        <Dot $mark={mark} />
        <Copy kind="caption" ink="copyQuiet">
          {t(`common.nutrient.${macro}`)}
        </Copy>
      </Row>
      <Copy kind="strong">
        {format.number(budget.eaten[macro])}
        <Copy kind="caption" ink="copyQuiet">{` / ${format.grams(target)}`}</Copy>
      </Copy>
      <Bar value={budget.eaten[macro] ?? 0} target={target} mark={mark} />
    </Stack>
  );
}

export function TodaySummary({ budget }: { budget: Budget }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { isTight } = useWindowSize();
  const { eaten, targets, remaining } = budget;
  const isOver = remaining.kcal < 0;
  return (
    <Panel $lead $pad={isTight ? 16 : 20} $gap={16}>
      <Row $gap={isTight ? 16 : 24} $wrap style={{ justifyContent: 'center' }}>
        <Ring value={eaten.kcal} target={targets.calorieTarget} size={isTight ? 132 : 156}>
          <Stack $gap={0} $centred accessible testID="remaining">
            <Copy
              {...RING_TEXT}
              kind={isTight || Math.abs(remaining.kcal) >= 10_000 ? 'display' : 'numeral'}
              ink={isOver ? 'cautionCopy' : 'copyStrong'}
            >
              {format.number(Math.abs(remaining.kcal))}
            </Copy>
            <Copy {...RING_TEXT} kind="caption" ink={isOver ? 'cautionCopy' : 'copyQuiet'}>
              {t(isOver ? 'today.over' : 'today.remaining')}
            </Copy>
          </Stack>
        </Ring>
        <Cell $basis={100}>
          <Stack $gap={16}>
            <Figure caption={t('today.eaten')} kcal={eaten.kcal} />
            <Figure caption={t('today.target')} kcal={targets.calorieTarget} />
          </Stack>
        </Cell>
      </Row>
      <Row $gap={isTight ? 8 : 16} $wrap $top>
        {MACROS.map((macro) => (
          <Cell key={macro} $basis={76}>
            <MacroColumn macro={macro} budget={budget} />
          </Cell>
        ))}
      </Row>
    </Panel>
  );
}
