import type { Intake, TrendRange } from '@tracker/core/trends/intake';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/button';
import { Copy, Heading } from '@/components/copy';
import { Icon } from '@/components/icon';
import { Dot, Panel, Row, Stack, Wash } from '@/components/layout';
import { Pill } from '@/components/pill';
import { useFormat } from '@/hooks/use-format';

import { CALORIE_CHART_HEIGHT, TrendsCalorieChart } from './trends-calorie-chart';
import { TrendsChartFrame, TrendsList } from './trends-chart-frame';

interface IntakeWords {
  when: string;
  eaten: string;
  /** Null when nothing was logged. */
  against: string | null;
  isOver: boolean;
}

function useIntakeWords(): (intake: Intake) => IntakeWords {
  const { t } = useTranslation();
  const format = useFormat();
  return ({ firstDay, lastDay, eaten, targets }) => {
    const isOneDay = firstDay === lastDay;
    const when = isOneDay
      ? format.day(firstDay)
      : `${format.date(firstDay, 'short')} – ${format.date(lastDay, 'short')}`;
    if (!eaten) return { when, eaten: t('trends.notLogged'), against: null, isOver: false };
    const gap = eaten.kcal - targets.calorieTarget;
    const kcal = format.kcal(eaten.kcal);
    return {
      when,
      eaten: isOneDay ? kcal : t('trends.perDay', { kcal }),
      against:
        gap === 0
          ? t('trends.onTarget')
          : t(gap > 0 ? 'trends.over' : 'trends.under', { kcal: format.kcal(Math.abs(gap)) }),
      isOver: gap > 0,
    };
  };
}

function Legend(): ReactNode {
  const { t } = useTranslation();
  const keys = [
    ['within', <Dot key="mark" $mark="energyMark" />],
    ['over', <Dot key="mark" $mark="carbMark" />],
    ['target', <Icon key="mark" name="ellipsis-horizontal" ink="copyStrong" size={16} />],
  ] as const;
  return (
    <Row $wrap aria-hidden style={{ justifyContent: 'center' }}>
      {keys.map(([name, mark]) => (
        <Row key={name} $gap={4}>
          {mark}
          <Copy kind="caption" ink="copyQuiet">
            {t(`trends.legend.${name}`)}
          </Copy>
        </Row>
      ))}
    </Row>
  );
}

function Headline({ whole, range }: { whole: Intake; range: TrendRange }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { against, isOver } = useIntakeWords()(whole);
  return (
    <Stack $gap={4}>
      <Heading kind="eyebrow" ink="copyQuiet">
        {t('trends.average')}
      </Heading>
      <Copy kind="numeral" testID="average">
        {format.number(whole.eaten?.kcal ?? null)}
        <Copy kind="strong" ink="copyQuiet">{` ${t('common.kcalUnit')}`}</Copy>
      </Copy>
      <Row $gap={4} $wrap>
        {against && <Pill text={against} {...(isOver && { surface: 'cautionWash', ink: 'cautionCopy' })} />}
        <Pill
          text={t('trends.logged', { logged: whole.loggedDays, days: range })}
          surface="well"
          ink="copyQuiet"
        />
      </Row>
    </Stack>
  );
}

export function TrendsCalories({
  whole,
  bars,
  range,
}: {
  whole: Intake;
  bars: Intake[];
  range: TrendRange;
}): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const wordsFor = useIntakeWords();
  const [chosenDay, setChosenDay] = useState<string | null>(null);
  const chosen = bars.findIndex(
    ({ firstDay, lastDay }) => chosenDay && firstDay <= chosenDay && chosenDay <= lastDay,
  );
  const selected =
    chosen >= 0 ? chosen : Math.max(0, bars.map(({ eaten }) => eaten !== null).lastIndexOf(true));
  const select = (position: number): void =>
    setChosenDay(bars[Math.max(0, Math.min(position, bars.length - 1))]!.lastDay);
  const readout = wordsFor(bars[selected]!);
  const isWeek = range === 7;
  const dates = isWeek
    ? bars.map(({ firstDay }) => format.date(firstDay, 'weekdayShort'))
    : [whole.firstDay, bars[Math.floor(bars.length / 2)]!.firstDay, whole.lastDay].map((day) =>
        format.date(day, 'short'),
      );
  const label = t(bars.length === range ? 'trends.dailyChart' : 'trends.weeklyChart', { days: range });
  return (
    <Panel $lead>
      <Headline whole={whole} range={range} />
      <TrendsChartFrame
        label={label}
        height={CALORIE_CHART_HEIGHT}
        dates={dates}
        isPerBar={isWeek}
        onPoint={(share) => select(Math.floor(share * bars.length))}
      >
        {(width) => <TrendsCalorieChart bars={bars} width={width} selected={selected} />}
      </TrendsChartFrame>
      <Legend />
      <Wash style={{ padding: 4 }}>
        <Row $gap={0}>
          <IconButton
            icon="chevron-back"
            label={t('trends.earlier')}
            disabled={selected === 0}
            onPress={() => select(selected - 1)}
          />
          <Stack
            $gap={0}
            $grow
            $centred
            accessible
            aria-live="polite"
            testID="readout"
            style={{ minHeight: 62, justifyContent: 'center' }}
          >
            <Copy kind="caption" ink="copyQuiet" align="center">
              {readout.when}
            </Copy>
            <Copy kind="strong" align="center">
              {readout.eaten}
            </Copy>
            {readout.against && (
              <Copy kind="caption" ink={readout.isOver ? 'cautionCopy' : 'action'} align="center">
                {readout.against}
              </Copy>
            )}
          </Stack>
          <IconButton
            icon="chevron-forward"
            label={t('trends.later')}
            disabled={selected === bars.length - 1}
            onPress={() => select(selected + 1)}
          />
        </Row>
      </Wash>
      <TrendsList
        subject={t('common.nutrientField.kcal')}
        lines={() =>
          bars
            .map(wordsFor)
            .map(({ when, eaten, against }) => [when, against ? `${eaten} · ${against}` : eaten])
        }
      />
    </Panel>
  );
}
