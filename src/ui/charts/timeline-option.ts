import type { EChartsCoreOption } from 'echarts/core';
import { getLengthSec, type Interval } from '../../domain/interval';
import type { Samples } from '../../domain/samples';
import { listBenchIntervals } from '../../domain/summary';
import { downsampleHeartRate, downsampleMotion, listPauses, type TimelinePoint } from '../../domain/timeline';
import { FONTS, type Colors } from '../tokens';
import { createBlockSeries, type Block } from './block-series';

/** The strip of shifts under the plot, with the space above it. */
export const STRIP_HEIGHT = 30;
/** The width at the right of the plot that holds the bpm labels. */
export const GUTTER_WIDTH = 26;

const SHIFT_BLOCK_HEIGHT = 22;
const MIN_BLOCK_WIDTH = 2;
const PLOT_TOP = 8;
const BPM_STEP = 20;
/** A narrower axis would make a resting heart rate look like play. */
const MIN_BPM_SPAN = 60;
/** The acceleration byte of hard skating, about 900 mg. A lower scale would magnify a still bench. */
const MIN_MOTION_SCALE = 120;

export interface TimelineData {
  samples: Samples;
  shifts: readonly Interval[];
  /** The seconds that the chart spans. */
  range: Interval;
  isMotionShown: boolean;
  plotHeight: number;
}

function createHeartRateAxis(points: readonly TimelinePoint[], colors: Colors): object {
  const values = points.map(([, bpm]) => bpm).filter((bpm) => bpm !== null);
  if (values.length === 0) return { show: false };
  const min = BPM_STEP * Math.floor(Math.min(...values) / BPM_STEP);
  const max = Math.max(min + MIN_BPM_SPAN, BPM_STEP * (Math.floor(Math.max(...values) / BPM_STEP) + 1));
  return {
    min,
    max,
    interval: (max - min) / 2,
    position: 'right',
    axisLine: { show: false },
    axisTick: { show: false },
    axisLabel: { color: colors.textSecondary, fontFamily: FONTS.regular, fontSize: 11, margin: 6 },
    splitLine: { lineStyle: { color: colors.outline, type: [2, 4] } },
  };
}

function createBlockLayers({ samples, shifts, range, plotHeight }: TimelineData, colors: Colors): object[] {
  function placeBlocks(
    intervals: readonly Interval[],
    y: number,
    height: number,
  ): (width: number) => Block[] {
    return (chartWidth) => {
      const pixelsPerSec = (chartWidth - GUTTER_WIDTH) / getLengthSec(range);
      return intervals.flatMap((interval) => {
        const startSec = Math.max(interval.startSec, range.startSec);
        const lengthSec = Math.min(interval.endSec, range.endSec) - startSec;
        const width = Math.max(MIN_BLOCK_WIDTH, lengthSec * pixelsPerSec);
        return lengthSec > 0 ? [{ x: (startSec - range.startSec) * pixelsPerSec, y, width, height }] : [];
      });
    };
  }
  const railY = plotHeight + STRIP_HEIGHT - SHIFT_BLOCK_HEIGHT / 2;
  const shiftY = railY - SHIFT_BLOCK_HEIGHT / 2;
  const pauses = listPauses(samples);
  return [
    createBlockSeries(placeBlocks(shifts, 0, plotHeight), { color: colors.primary, opacity: 0.1 }),
    createBlockSeries(placeBlocks([range], railY - 0.5, 1), { color: colors.benchSegment }),
    createBlockSeries(placeBlocks(listBenchIntervals(shifts), railY - 3, 6), { color: colors.benchSegment }),
    createBlockSeries(placeBlocks(shifts, shiftY, SHIFT_BLOCK_HEIGHT), {
      color: colors.primary,
      cornerRadius: 3,
    }),
    createBlockSeries(placeBlocks(pauses, 0, plotHeight + STRIP_HEIGHT), {
      color: colors.outline,
      cornerRadius: 3,
    }),
  ];
}

export function createTimelineOption(data: TimelineData, colors: Colors): EChartsCoreOption {
  const { samples, range, isMotionShown } = data;
  const heartRatePoints = downsampleHeartRate(samples, range);
  const motionPoints = isMotionShown ? downsampleMotion(samples, range) : [];
  const line = { type: 'line', symbol: 'none' };
  return {
    grid: { left: 0, right: GUTTER_WIDTH, top: PLOT_TOP, bottom: STRIP_HEIGHT, outerBoundsMode: 'none' },
    xAxis: { show: false, min: range.startSec, max: range.endSec },
    yAxis: [
      createHeartRateAxis(heartRatePoints, colors),
      {
        show: false,
        min: 0,
        max: Math.max(MIN_MOTION_SCALE, ...motionPoints.map(([, motion]) => motion ?? 0)),
      },
    ],
    series: [
      ...createBlockLayers(data, colors),
      {
        ...line,
        yAxisIndex: 1,
        data: motionPoints,
        lineStyle: { width: 0 },
        areaStyle: { color: colors.textSecondary, opacity: 0.45 },
      },
      { ...line, data: heartRatePoints, lineStyle: { color: colors.heartRate, width: 1.6, join: 'round' } },
    ],
  };
}
