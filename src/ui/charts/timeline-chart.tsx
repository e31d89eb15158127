import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { getLengthSec } from '../../domain/interval';
import { clamp } from '../../domain/statistics';
import { useColors } from '../use-colors';
import { Chart } from './chart';
import { TimeAxis } from './time-axis';
import { createTimelineOption, GUTTER_WIDTH, STRIP_HEIGHT, type TimelineData } from './timeline-option';

/** A drag starts after this horizontal distance, so that a vertical one still scrolls the screen. */
const DRAG_THRESHOLD = 6;

interface TimelineChartProps extends TimelineData {
  description: string;
  /** Identifies the touch area and its `-tap` and `-drag` gestures in tests; they have no role. */
  testID: string;
  onTap?: (second: number) => void;
  onDragStart?: (second: number) => void;
  onDrag?: (second: number) => void;
  onDragEnd?: () => void;
  /** Drawn over the plot and the strip, so that a selection moves without a new chart layout. */
  children?: ReactNode;
}

/** Heart rate and motion above the strip of shifts. `samples`, `shifts` and `range` must be memoized. */
export function TimelineChart({
  samples,
  shifts,
  range,
  isMotionShown,
  plotHeight,
  description,
  testID,
  onTap,
  onDragStart,
  onDrag,
  onDragEnd,
  children,
}: TimelineChartProps): ReactNode {
  const colors = useColors();
  const [plotWidth, setPlotWidth] = useState(1);
  const option = useMemo(
    () => createTimelineOption({ samples, shifts, range, isMotionShown, plotHeight }, colors),
    [samples, shifts, range, isMotionShown, plotHeight, colors],
  );

  function getSecondAt(x: number): number {
    return range.startSec + clamp(x / plotWidth, 0, 1) * getLengthSec(range);
  }

  const tap = Gesture.Tap()
    .runOnJS(true)
    .withTestId(`${testID}-tap`)
    .maxDistance(DRAG_THRESHOLD)
    .onStart(({ x }) => onTap?.(getSecondAt(x)));
  const drag = Gesture.Pan()
    .runOnJS(true)
    .withTestId(`${testID}-drag`)
    .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .onBegin(({ x }) => onDragStart?.(getSecondAt(x)))
    .onUpdate(({ x }) => onDrag?.(getSecondAt(x)))
    .onEnd(() => onDragEnd?.());

  return (
    <View>
      <GestureDetector gesture={Gesture.Race(drag, tap)}>
        <View
          collapsable={false}
          testID={testID}
          onLayout={({ nativeEvent }) => setPlotWidth(Math.max(1, nativeEvent.layout.width - GUTTER_WIDTH))}
        >
          <Chart option={option} height={plotHeight + STRIP_HEIGHT} description={description} />
          <View style={styles.overlay}>{children}</View>
        </View>
      </GestureDetector>
      <View style={styles.axis}>
        <TimeAxis range={range} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', top: 0, bottom: 0, left: 0, right: GUTTER_WIDTH, pointerEvents: 'none' },
  axis: { marginRight: GUTTER_WIDTH },
});
