import SvgChart from '@wuba/react-native-echarts/svgChart';
import type { EChartsCoreOption } from 'echarts/core';
import { useMemo, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { renderChart } from './render-chart';

interface ChartProps {
  /** Memoize it: each new object lays the chart out again. */
  option: EChartsCoreOption;
  height: number;
  /** One sentence that tells a TalkBack user what the chart shows. */
  description: string;
}

/** A static chart as wide as its parent. */
export function Chart({ option, height, description }: ChartProps): ReactNode {
  const [width, setWidth] = useState(0);
  const chart = useMemo(
    () => (width > 0 ? renderChart(option, width, height) : null),
    [option, width, height],
  );
  return (
    <View
      accessible
      role="img"
      aria-label={description}
      style={{ height }}
      onLayout={({ nativeEvent }) => {
        // A screen that is covered by another one can report a width of 0.
        if (nativeEvent.layout.width > 0) setWidth(Math.floor(nativeEvent.layout.width));
      }}
    >
      {/* SvgChart reads `node` only on mount. */}
      {chart && <SvgChart key={chart.id} node={chart.node} handleGesture={false} />}
    </View>
  );
}
