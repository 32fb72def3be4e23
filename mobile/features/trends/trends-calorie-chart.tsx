import type { Intake } from '@tracker/core/trends/intake';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { BarChart } from 'react-native-gifted-charts';
import Svg, { Path, Rect } from 'react-native-svg';
import { useTheme } from 'styled-components/native';

import { useFormat } from '@/hooks/use-format';

import { AXIS_WIDTH, useChartAxes } from './trends-chart-frame';

export const CALORIE_CHART_HEIGHT = 150;
// Room above the plot for the top label.
const TOP = 10;
const SECTIONS = 3;
const BAR_SHARE = 0.62;
const ROUND_KCAL = 250;

function topOfScale(bars: readonly Intake[]): number {
  const highest = Math.max(
    ...bars.flatMap(({ eaten, targets }) => [eaten?.kcal ?? 0, targets.calorieTarget]),
  );
  return Math.ceil(highest / SECTIONS / ROUND_KCAL) * ROUND_KCAL * SECTIONS;
}

interface ChartProps {
  bars: readonly Intake[];
  width: number;
}

function Bars({ bars, width }: ChartProps): ReactNode {
  const { colors } = useTheme();
  const format = useFormat();
  const slot = width / bars.length;
  const barWidth = Math.min(32, slot * BAR_SHARE);
  const corner = Math.min(8, barWidth / 2);
  return (
    <BarChart
      {...useChartAxes()}
      disablePress
      data={bars.map(({ eaten, targets }) => ({
        value: eaten?.kcal ?? 0,
        frontColor: eaten && eaten.kcal > targets.calorieTarget ? colors.carbMark : colors.energyMark,
      }))}
      width={width}
      height={CALORIE_CHART_HEIGHT}
      maxValue={topOfScale(bars)}
      noOfSections={SECTIONS}
      formatYLabel={(label) => format.number(Number(label))}
      barWidth={barWidth}
      spacing={slot - barWidth}
      // A browser applies `initialSpacing` twice, so the axis makes room for half a gap instead.
      initialSpacing={0}
      yAxisLabelWidth={AXIS_WIDTH + (slot - barWidth) / 2}
      yAxisExtraHeight={TOP}
      barBorderTopLeftRadius={corner}
      barBorderTopRightRadius={corner}
    />
  );
}

/** The library's reference line is level, so the target, which can change from day to day, is drawn over it. */
export function TrendsCalorieChart({ bars, width, selected }: ChartProps & { selected: number }): ReactNode {
  const { colors } = useTheme();
  const slot = width / bars.length;
  const top = topOfScale(bars);
  const heights = bars.map(({ targets }) => TOP + CALORIE_CHART_HEIGHT * (1 - targets.calorieTarget / top));
  const steps = `M0 ${heights[0]} ${heights.map((y) => `V${y} h${slot}`).join(' ')}`;
  const layer = {
    width,
    height: TOP + CALORIE_CHART_HEIGHT,
    style: { position: 'absolute', top: 0, left: AXIS_WIDTH },
  } as const;
  return (
    <View>
      <Svg {...layer}>
        <Rect
          x={selected * slot}
          width={slot}
          height={layer.height}
          rx={Math.min(8, slot / 2)}
          fill={colors.actionWash}
        />
      </Svg>
      <Bars bars={bars} width={width} />
      <Svg {...layer}>
        <Path d={steps} fill="none" stroke={colors.copyStrong} strokeWidth={1.5} strokeDasharray="4 4" />
      </Svg>
    </View>
  );
}
