import { color as colorTools, type EChartsCoreOption } from 'echarts/core';
import { useMemo, type ReactNode } from 'react';
import { calculateMean } from '../../domain/statistics';
import type { ColorName } from '../tokens';
import { useColors } from '../use-colors';
import { Chart } from './chart';

const SPARKLINE_HEIGHT = 52;
const DOT_SIZE = 7;
/** The vertical axis spans at least this fraction of the mean, so that a 1% change does not look steep. */
const MIN_RANGE_FRACTION = 0.2;

function calculateAxisRange(values: readonly number[]): { min: number; max: number } {
  const lowest = Math.min(...values);
  const highest = Math.max(...values);
  const range = Math.max(highest - lowest, MIN_RANGE_FRACTION * (calculateMean(values) ?? 0)) || 1;
  const middle = (lowest + highest) / 2;
  // The extra range below leaves room for the gradient under the lowest point.
  return { min: middle - 0.8 * range, max: middle + 0.5 * range };
}

function createSparklineOption(values: readonly number[], color: string): EChartsCoreOption {
  // react-native-svg drops the alpha of a stop colour on Android. echarts turns only rgba() into stop-opacity.
  const colorStops = [
    { offset: 0, color: colorTools.modifyAlpha(color, 0.32) },
    { offset: 1, color: colorTools.modifyAlpha(color, 0) },
  ];
  return {
    grid: { left: 1, right: DOT_SIZE / 2 + 1, top: DOT_SIZE / 2 + 1, bottom: 0, outerBoundsMode: 'none' },
    xAxis: { type: 'category', show: false, boundaryGap: false },
    yAxis: { type: 'value', show: false, ...calculateAxisRange(values) },
    series: {
      type: 'line',
      data: values.map((value, index) => ({
        value,
        symbol: index === values.length - 1 ? 'circle' : 'none',
      })),
      clip: false,
      showAllSymbol: true,
      symbolSize: DOT_SIZE,
      itemStyle: { color },
      lineStyle: { color, width: 2, cap: 'round', join: 'round' },
      areaStyle: {
        origin: 'start',
        opacity: 1,
        color: { type: 'linear', x: 0, y: 0, x2: 0, y2: 1, colorStops },
      },
    },
  };
}

interface SparklineProps {
  /** At least one value, oldest first. Memoize it: each new array lays the chart out again. */
  values: readonly number[];
  color: ColorName;
  description: string;
}

/** A small line without axes, with a dot on the latest value. */
export function Sparkline({ values, color, description }: SparklineProps): ReactNode {
  const lineColor = useColors()[color];
  const option = useMemo(() => createSparklineOption(values, lineColor), [values, lineColor]);
  return <Chart option={option} height={SPARKLINE_HEIGHT} description={description} />;
}
