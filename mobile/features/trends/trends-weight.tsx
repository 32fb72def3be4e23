import { daysBetween } from '@tracker/core/diary/days';
import { roundTenth } from '@tracker/core/diary/nutrition';
import type { Draft } from '@tracker/core/records/rows';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { LineChart } from 'react-native-gifted-charts';
import { useTheme } from 'styled-components/native';

import { Button } from '@/components/button';
import { Copy } from '@/components/copy';
import { Row, Stack } from '@/components/layout';
import { Section } from '@/components/section';
import { useFormat } from '@/hooks/use-format';

import { TrendsChartFrame, TrendsList, useChartAxes } from './trends-chart-frame';
import { TrendsWeightSheet } from './trends-weight-sheet';

const HEIGHT = 100;
const INSET = 8;
const SECTIONS = 2;
const MOST_DOTS = 14;

interface WeightProps {
  weights: readonly Draft<'weightEntry'>[];
}

/** Points are spaced by their dates, so a gap in weighing reads as one. */
function WeightLine({ weights, width }: WeightProps & { width: number }): ReactNode {
  const { colors } = useTheme();
  const format = useFormat();
  const kilos = weights.map(({ kg }) => kg);
  const bottom = Math.floor(Math.min(...kilos) - 0.2);
  const span = Math.ceil((Math.max(...kilos) + 0.2 - bottom) / SECTIONS) * SECTIONS;
  const perDay = (width - 2 * INSET) / daysBetween(weights[0]!.date, weights.at(-1)!.date);
  return (
    <LineChart
      {...useChartAxes()}
      data={weights.map(({ date, kg }, position) => ({
        value: kg - bottom,
        spacing: perDay * daysBetween(date, weights[position + 1]?.date ?? date) || INSET,
      }))}
      width={width}
      height={HEIGHT}
      initialSpacing={INSET}
      maxValue={span}
      noOfSections={SECTIONS}
      formatYLabel={(label) => format.number(bottom + Number(label))}
      color={colors.proteinMark}
      thickness={2.5}
      dataPointsColor={colors.proteinMark}
      dataPointsRadius={4}
      hideDataPoints={weights.length > MOST_DOTS}
    />
  );
}

export function TrendsWeight({ weights }: WeightProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const [isAdding, setAdding] = useState(false);
  const kg = (value: number): string => t('trends.kg', { value: format.number(value, 1) });
  const signed = (value: number): string => ['−', '±', '+'][Math.sign(value) + 1] + kg(Math.abs(value));
  const [first, last] = [weights[0], weights.at(-1)];
  const hasLine = first && last && first !== last;
  return (
    <Section title={t('trends.weight')} padded>
      <Row $wrap style={{ justifyContent: 'space-between' }}>
        <Copy kind="display" testID="weight">
          {last ? kg(last.kg) : format.number(null)}
        </Copy>
        <Button
          small
          look="tinted"
          icon="add"
          label={t('trends.addWeight')}
          onPress={() => setAdding(true)}
        />
      </Row>
      <Copy kind="note" ink="copyQuiet">
        {hasLine
          ? t('trends.weightChange', {
              change: signed(roundTenth(last.kg - first.kg)),
              date: format.date(first.date, 'short'),
            })
          : t('trends.weightHint')}
      </Copy>
      {hasLine && (
        <Stack $gap={4}>
          <TrendsChartFrame
            label={t('trends.weightChart', { first: kg(first.kg), last: kg(last.kg) })}
            height={HEIGHT}
            dates={[first, last].map(({ date }) => format.date(date, 'short'))}
          >
            {(width) => <WeightLine weights={weights} width={width} />}
          </TrendsChartFrame>
          <TrendsList
            subject={t('trends.weight')}
            lines={() => weights.map((row) => [format.day(row.date), kg(row.kg)])}
          />
        </Stack>
      )}
      {isAdding && <TrendsWeightSheet onClose={() => setAdding(false)} />}
    </Section>
  );
}
