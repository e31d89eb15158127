import type { EChartsCoreOption } from 'echarts/core';
import type { EffortAxes } from '../../domain/effort';
import { FONTS, TYPOGRAPHY, type ColorName, type Colors } from '../tokens';

export const RADAR_HEIGHT = 240;
const CENTER_Y = 128;

/** Clockwise from the top. */
const AXES: readonly { key: keyof EffortAxes; label: string }[] = [
  { key: 'timeOnIce', label: 'Ice time' },
  { key: 'speed', label: 'Speed' },
  { key: 'distance', label: 'Distance' },
  { key: 'heartRate', label: 'Heart rate' },
  { key: 'pace', label: 'Pace' },
];

export interface RadarSeries {
  axes: EffortAxes;
  color: ColorName;
  isDashed?: boolean;
  /** Defaults to true. */
  isFilled?: boolean;
}

type Point = [x: number, y: number];

interface Layout {
  centerX: number;
  radius: number;
}

function calculateVertices(axes: EffortAxes, { centerX, radius }: Layout): (Point | null)[] {
  return AXES.map(({ key }, index) => {
    const score = axes[key];
    if (score === null) return null;
    const angle = (2 * Math.PI * index) / AXES.length;
    const distance = (radius * score) / 100;
    return [centerX + distance * Math.sin(angle), CENTER_Y - distance * Math.cos(angle)];
  });
}

/** Returns the area, edges and dots of `series`. A null axis has no dot and no edge to its neighbours. */
function createShapes(
  { axes, color, isDashed, isFilled = true }: RadarSeries,
  colors: Colors,
  layout: Layout,
): object[] {
  const vertices = calculateVertices(axes, layout);
  const points = vertices.filter((vertex) => vertex !== null);
  const edges = vertices.flatMap((start, index) => {
    const end = vertices[(index + 1) % vertices.length];
    return start && end ? [[start, end]] : [];
  });
  const edgeStyle = { fill: 'none', stroke: colors[color], lineWidth: 2, lineDash: isDashed && [5, 4] };
  const area = { type: 'polygon', shape: { points }, style: { fill: colors[color], opacity: 0.16 } };
  return [
    ...(isFilled ? [area] : []),
    ...edges.map((edge) => ({ type: 'polyline', shape: { points: edge }, style: edgeStyle })),
    ...points.map(([cx, cy]) => ({
      type: 'circle',
      shape: { cx, cy, r: 3.5 },
      style: { fill: colors[color] },
    })),
  ];
}

/** Returns the axis label in echarts' rich text, with "no data" in the colour of a series that lacks it. */
function createAxisName({ key, label }: (typeof AXES)[number], series: readonly RadarSeries[]): string {
  const [firstMissing, secondMissing] = series.filter(({ axes }) => axes[key] === null);
  // Unstyled rich text gets the `font` shorthand, which react-native-svg does not parse.
  const name = `{textSecondary|${label}}`;
  if (!firstMissing) return name;
  return `${name}\n{${secondMissing ? 'textSecondary' : firstMissing.color}|no data}`;
}

export function createRadarOption(
  series: readonly RadarSeries[],
  colors: Colors,
  radius: number,
): EChartsCoreOption {
  const font = { fontFamily: FONTS.regular, fontSize: TYPOGRAPHY.caption.fontSize, lineHeight: 16 };
  const rich = Object.fromEntries(Object.entries(colors).map(([name, color]) => [name, { ...font, color }]));
  return {
    radar: {
      center: ['50%', CENTER_Y],
      radius,
      clockwise: true,
      splitNumber: 4,
      indicator: AXES.map((axis) => ({ name: createAxisName(axis, series), max: 100 })),
      axisName: { rich },
      axisNameGap: 10,
      axisLine: { lineStyle: { color: colors.outline } },
      splitLine: { lineStyle: { color: colors.outline } },
      splitArea: { show: false },
    },
    // A `radar` series draws a null value at the centre, where it reads as 0.
    series: series.map((item, index) => ({
      type: 'custom',
      coordinateSystem: 'none',
      z: 2 + series.length - index,
      data: [0],
      renderItem: (_params: unknown, api: { getWidth(): number }) => ({
        type: 'group',
        children: createShapes(item, colors, { centerX: api.getWidth() / 2, radius }),
      }),
    })),
  };
}

/** Returns "Ice time 86, Speed 56, ..." for a chart's description. */
export function describeAxes(axes: EffortAxes): string {
  return AXES.map(({ key, label }) => `${label} ${axes[key]?.toFixed(0) ?? 'no data'}`).join(', ');
}
