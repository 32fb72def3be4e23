import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type TextStyle } from 'react-native';
import { useTheme } from 'styled-components/native';

import { Button } from '@/components/button';
import { Copy, textStyle } from '@/components/copy';
import { Row, Stack } from '@/components/layout';

export const AXIS_WIDTH = 40;

interface ChartAxes {
  disableScroll: true;
  yAxisLabelWidth: number;
  yAxisThickness: number;
  yAxisTextStyle: TextStyle;
  xAxisColor: string;
  xAxisLabelsHeight: number;
  rulesType: string;
  rulesColor: string;
  endSpacing: number;
}

/** The library's defaults are black, so every line and label gets a theme colour. */
export function useChartAxes(): ChartAxes {
  const theme = useTheme();
  return {
    disableScroll: true,
    yAxisLabelWidth: AXIS_WIDTH,
    yAxisThickness: 0,
    yAxisTextStyle: { ...textStyle(theme, 'caption', 'copyQuiet'), letterSpacing: 0 },
    xAxisColor: theme.colors.controlEdge,
    xAxisLabelsHeight: 0,
    rulesType: 'solid',
    rulesColor: theme.colors.hairline,
    endSpacing: 0,
  };
}

interface ChartFrameProps {
  label: string;
  height: number;
  /** Spread under the plot; with `isPerBar`, each is centred under its bar. */
  dates: string[];
  isPerBar?: boolean;
  /** Told how far across the plot a touch is, from 0 to 1. */
  onPoint?: (share: number) => void;
  children: (plotWidth: number) => ReactNode;
}

/** Fits a chart to the room it has, and is one image to a screen reader. */
export function TrendsChartFrame({
  label,
  height,
  dates,
  isPerBar,
  onPoint,
  children,
}: ChartFrameProps): ReactNode {
  const [plotWidth, setPlotWidth] = useState(0);
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      onLayout={({ nativeEvent }) =>
        nativeEvent.layout.width > 0 && setPlotWidth(nativeEvent.layout.width - AXIS_WIDTH)
      }
    >
      <View style={{ height: height + 22, overflow: 'hidden' }}>
        <View style={{ position: 'absolute', pointerEvents: 'none' }}>
          {plotWidth > 0 && children(plotWidth)}
        </View>
        {onPoint && (
          <View
            style={{ flex: 1, marginLeft: AXIS_WIDTH }}
            onStartShouldSetResponder={() => true}
            onResponderGrant={({ nativeEvent }) => onPoint(nativeEvent.locationX / plotWidth)}
            onResponderMove={({ nativeEvent }) => onPoint(nativeEvent.locationX / plotWidth)}
          />
        )}
      </View>
      <Row $gap={0} style={{ marginLeft: AXIS_WIDTH, justifyContent: 'space-between' }}>
        {dates.map((date, position) => (
          <Copy
            key={position}
            kind="caption"
            ink="copyQuiet"
            align="center"
            grow={isPerBar}
            maxFontSizeMultiplier={1}
            style={{ letterSpacing: 0 }}
          >
            {date}
          </Copy>
        ))}
      </Row>
    </View>
  );
}

/** A chart's figures as text. */
export function TrendsList({
  subject,
  lines,
}: {
  subject: string;
  lines: () => [string, string][];
}): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setOpen] = useState(false);
  const title = t(isOpen ? 'trends.hideList' : 'trends.showList');
  return (
    <Stack $gap={4}>
      <Button
        small
        look="plain"
        icon={isOpen ? 'chevron-up' : 'list-outline'}
        title={title}
        label={`${title}: ${subject}`}
        onPress={() => setOpen(!isOpen)}
      />
      {isOpen && (
        <Stack $gap={8} role="list">
          {lines().map(([when, figure]) => (
            <Row
              key={when}
              accessible
              role="listitem"
              $gap={8}
              $wrap
              style={{ justifyContent: 'space-between' }}
            >
              <Copy kind="note" ink="copyQuiet">
                {when}
              </Copy>
              <Copy kind="label">{figure}</Copy>
            </Row>
          ))}
        </Stack>
      )}
    </Stack>
  );
}
