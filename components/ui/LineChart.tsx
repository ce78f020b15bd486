import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { LineChart as GiftedLineChart, type lineDataItem } from 'react-native-gifted-charts';
import { useFormat } from '@/hooks/ui/use-format';
import { usePalette } from '@/hooks/ui/use-palette';
import type { DatedValue } from '@/src/types/core';
import { axisTicks, MAX_CHART_POINTS, thinOut } from '@/src/utils/chart-points';
import { daysBetween } from '@/src/utils/local-day';
import { Text } from './Text';

export interface ChartPoint extends DatedValue {
  /** A raw reading, drawn as a dot beside a smoothed line. */
  reading?: number;
  /** A range around the value, drawn as two dashed lines. */
  band?: { low: number; high: number };
}

interface LineChartProps {
  /** At least one, oldest first, in the unit shown. They are placed by date. */
  points: readonly ChartPoint[];
  /** The chart in words, shown below it. */
  summary: string;
  height?: number;
  /** For counts and totals, where the distance from zero matters. */
  fromZero?: boolean;
}

const MAX_DOTTED_POINTS = 30;
const INSET = 6;

function Plot({
  points,
  ticks,
  width,
  height,
}: {
  points: ChartPoint[];
  ticks: number[];
  width: number;
  height: number;
}): ReactElement {
  const palette = usePalette();
  const [floor, first] = [ticks[0]!, points[0]!];
  const days = daysBetween(first.date, points.at(-1)!.date);
  const series = (valueOf: (point: ChartPoint) => number | undefined): lineDataItem[] | undefined =>
    points.some((point) => valueOf(point) !== undefined)
      ? points.map((point, index) => ({
          value: (valueOf(point) ?? point.value) - floor,
          hideDataPoint: valueOf(point) === undefined,
          spacing:
            (daysBetween(point.date, points[index + 1]?.date ?? point.date) / (days || 1)) *
            (width - 2 * INSET),
        }))
      : undefined;
  const readings = series((point) => point.reading);
  return (
    <GiftedLineChart
      data={series((point) => point.value)}
      data2={readings}
      data3={series((point) => point.band?.low)}
      data4={series((point) => point.band?.high)}
      width={width}
      height={height}
      maxValue={ticks.at(-1)! - floor}
      noOfSections={ticks.length - 1}
      initialSpacing={days === 0 ? width / 2 : INSET}
      endSpacing={INSET}
      color1={palette.chartLine}
      thickness1={3}
      dataPointsColor1={palette.chartLine}
      hideDataPoints1={points.length > (readings || first.band ? 1 : MAX_DOTTED_POINTS)}
      color2="transparent"
      dataPointsColor2={palette.secondaryText}
      dataPointsRadius2={2.5}
      color3={palette.muted}
      color4={palette.muted}
      thickness3={1}
      thickness4={1}
      strokeDashArray3={[4, 4]}
      strokeDashArray4={[4, 4]}
      hideDataPoints3
      hideDataPoints4
      hideAxesAndRules
      hideYAxisText
      yAxisLabelWidth={0}
      xAxisLabelsHeight={0}
      disableScroll
    />
  );
}

export function LineChart({ points, summary, height = 180, fromZero }: LineChartProps): ReactElement {
  const format = useFormat();
  const [width, setWidth] = useState(0);
  const shown = thinOut(points, MAX_CHART_POINTS);
  const ticks = axisTicks(
    shown.flatMap(({ value, reading, band }) => [
      value,
      fromZero ? 0 : value,
      reading ?? value,
      band?.low ?? value,
      band?.high ?? value,
    ]),
  );
  const [from, to] = [points[0]!.date, points.at(-1)!.date];
  const dateStyle = from.slice(0, 4) === to.slice(0, 4) ? 'dayMonth' : 'dayMonthYear';
  return (
    <View className="gap-2">
      <View aria-hidden pointerEvents="none" className="flex-row gap-1">
        <View className="items-end justify-between" style={{ height: height + 18 }}>
          {[...ticks].reverse().map((tick) => (
            <Text key={tick} variant="caption" tone="muted" tabular maxFontSizeMultiplier={1.2}>
              {format.number(tick, 2)}
            </Text>
          ))}
        </View>
        <View className="flex-1" onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
          <View testID="plot" className="overflow-hidden" style={{ height: height + 20, width }}>
            {width > 0 && <Plot points={shown} ticks={ticks} width={width} height={height} />}
          </View>
          <View className={`flex-row ${from === to ? 'justify-center' : 'justify-between'}`}>
            {[...new Set([from, to])].map((date) => (
              <Text key={date} variant="caption" tone="muted">
                {format.date(date, dateStyle)}
              </Text>
            ))}
          </View>
        </View>
      </View>
      <Text variant="small" tone="muted">
        {summary}
      </Text>
    </View>
  );
}
