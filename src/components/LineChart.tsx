import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Line, Polyline } from 'react-native-svg';

import { useTheme } from '../hooks/useTheme';
import type { ColorName } from '../theme/colors';
import { SPACING } from '../theme/tokens';
import type { ChartPoint } from '../types/toolResult';
import { AppText } from './AppText';

const STROKE_WIDTH = 2;
const DASH_PATTERN = [6, 4];
const LEGEND_LINE_WIDTH = 26;
/** Half a line of axis text, which centres each label on its grid line. */
const VERTICAL_INSET = 8;
const GRID_FRACTIONS = [1, 0.5, 0];

export interface ChartSeries {
  label: string;
  color: ColorName;
  isDashed?: boolean;
  points: ChartPoint[];
}

interface LineChartProps {
  series: ChartSeries[];
  formatValue: (value: number) => string;
  /** The sentence that TalkBack reads in place of the chart. */
  accessibilityLabel: string;
  height?: number;
}

/** Rounds the positive `value` up to one significant digit. */
function getAxisMaximum(value: number): number {
  const magnitude = 10 ** Math.floor(Math.log10(value));
  return Math.ceil(value / magnitude) * magnitude;
}

function SeriesLine({
  series,
  points,
}: {
  series: ChartSeries;
  points: string;
}): ReactNode {
  const { colors } = useTheme();
  return (
    <Polyline
      points={points}
      fill="none"
      stroke={colors[series.color]}
      strokeWidth={STROKE_WIDTH}
      strokeLinejoin="round"
      strokeDasharray={series.isDashed ? DASH_PATTERN : undefined}
    />
  );
}

function Legend({ series }: Pick<LineChartProps, 'series'>): ReactNode {
  return (
    <View style={styles.legend}>
      {series.map(entry => (
        <View key={entry.color} style={styles.legendEntry}>
          <Svg width={LEGEND_LINE_WIDTH} height={STROKE_WIDTH}>
            <SeriesLine series={entry} points={`0,1 ${LEGEND_LINE_WIDTH},1`} />
          </Svg>
          <AppText variant="label" isTabular style={styles.legendLabel}>
            {entry.label}
          </AppText>
        </View>
      ))}
    </View>
  );
}

export function LineChart({
  series,
  formatValue,
  accessibilityLabel,
  height = 160,
}: LineChartProps): ReactNode {
  const { colors } = useTheme();
  const [width, setWidth] = useState(0);
  const allPoints = series.flatMap(({ points }) => points);
  const maxX = Math.max(1, ...allPoints.map(([x]) => x));
  const maxY = getAxisMaximum(Math.max(0.1, ...allPoints.map(([, y]) => y)));
  const getTop = (fraction: number): number =>
    VERTICAL_INSET + (1 - fraction) * (height - 2 * VERTICAL_INSET);
  const formatPoint = ([x, y]: ChartPoint): string =>
    `${(x / maxX) * width},${getTop(y / maxY)}`;
  return (
    <View
      accessible
      accessibilityLabel={accessibilityLabel}
      style={styles.chart}
    >
      <Legend series={series} />
      <View style={styles.body}>
        <View
          style={styles.plot}
          onLayout={event => setWidth(event.nativeEvent.layout.width)}
        >
          <Svg width={width} height={height}>
            {GRID_FRACTIONS.map(getTop).map(top => (
              <Line
                key={top}
                x2={width}
                y1={top}
                y2={top}
                stroke={colors.track}
              />
            ))}
            {series.map(entry => (
              <SeriesLine
                key={entry.color}
                series={entry}
                points={entry.points.map(formatPoint).join(' ')}
              />
            ))}
          </Svg>
        </View>
        <View style={styles.axis}>
          {GRID_FRACTIONS.map(fraction => (
            <AppText
              key={fraction}
              variant="caption"
              color="textTertiary"
              isTabular
            >
              {formatValue(maxY * fraction)}
            </AppText>
          ))}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { gap: SPACING.sm },
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.lg },
  legendEntry: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
  },
  legendLabel: { flexShrink: 1 },
  body: { direction: 'ltr', flexDirection: 'row', gap: SPACING.sm },
  plot: { flex: 1, overflow: 'hidden' },
  axis: { minWidth: 60, justifyContent: 'space-between' },
});
