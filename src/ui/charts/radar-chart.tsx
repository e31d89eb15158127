import { useMemo, type ReactNode } from 'react';
import { useColors } from '../use-colors';
import { Chart } from './chart';
import { createRadarOption, RADAR_HEIGHT, type RadarSeries } from './radar-option';

interface RadarChartProps {
  /** The first is drawn on top. Memoize it: each new array lays the chart out again. */
  series: readonly RadarSeries[];
  description: string;
}

/** The five effort axes of one game, or of several games overlaid. */
export function RadarChart({ series, description }: RadarChartProps): ReactNode {
  const colors = useColors();
  const option = useMemo(() => createRadarOption(series, colors), [series, colors]);
  return <Chart option={option} height={RADAR_HEIGHT} description={description} />;
}
