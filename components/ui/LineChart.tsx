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
const DASHES = [4, 4];
const STUB = [{ value: 0, spacing: 0 }];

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
      // The library mounts three label views for each point of the first series, so that one is a stub.
      data={STUB}
      data2={series((point) => point.band?.low)}
      data3={series((point) => point.band?.high)}
      data4={series((point) => point.value)}
      data5={readings}
      width={width}
      height={height}
      maxValue={ticks.at(-1)! - floor}
      noOfSections={ticks.length - 1}
      initialSpacing={days === 0 ? width / 2 : INSET}
      endSpacing={INSET}
      hideDataPoints1
      color2={palette.muted}
      color3={palette.muted}
      thickness2={1}
      thickness3={1}
      strokeDashArray2={DASHES}
      strokeDashArray3={DASHES}
      hideDataPoints2
      hideDataPoints3
      color4={palette.chartLine}
      thickness4={3}
      dataPointsColor4={palette.chartLine}
      hideDataPoints4={points.length > (readings || first.band ? 1 : MAX_DOTTED_POINTS)}
      color5="transparent"
      dataPointsColor5={palette.secondaryText}
      dataPointsRadius5={2.5}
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
