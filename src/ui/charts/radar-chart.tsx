import { useMemo, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { useColors } from '../use-colors';
import { Chart } from './chart';
import { createRadarOption, RADAR_HEIGHT, type RadarSeries } from './radar-option';

const MAX_RADIUS = 100;
/** The page margin, the card padding and an axis label, on one side of the chart. */
const SIDE_INSET = 80;

interface RadarChartProps {
  /** The first is drawn on top. Memoize it: each new array lays the chart out again. */
  series: readonly RadarSeries[];
  description: string;
}

/** The five effort axes of one game, or of several games overlaid. */
export function RadarChart({ series, description }: RadarChartProps): ReactNode {
  const colors = useColors();
  const radius = Math.min(MAX_RADIUS, useWindowDimensions().width / 2 - SIDE_INSET);
  const option = useMemo(() => createRadarOption(series, colors, radius), [series, colors, radius]);
  return <Chart option={option} height={RADAR_HEIGHT} description={description} />;
}
