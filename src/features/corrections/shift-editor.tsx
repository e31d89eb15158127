import { useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatSpokenDuration } from '../../domain/format';
import type { Interval } from '../../domain/interval';
import { calculateShifts } from '../../domain/shift';
import { moveEdge, type Edge } from '../../domain/shift-bounds';
import { Card } from '../../ui/card';
import { Legend } from '../../ui/charts/legend';
import { TimelineChart } from '../../ui/charts/timeline-chart';
import { TimelineSelection } from '../../ui/charts/timeline-selection';
import { Text } from '../../ui/text';
import { useColors } from '../../ui/use-colors';
import type { GameDetail } from '../game-detail/game-gate';
import { ShiftStats } from '../game-detail/shift-stats';
import { EdgeStepper } from './edge-stepper';
import { getZoomRange } from './zoom-range';

const PLOT_HEIGHT = 150;
const EDGE_LABELS = [
  ['startSec', 'Start'],
  ['endSec', 'End'],
] as const;

interface ShiftEditorProps {
  detail: GameDetail;
  /** The game's shifts without the edited one. Must be memoized. */
  otherShifts: readonly Interval[];
  interval: Interval;
  /** The range that `interval` must stay in. */
  bounds: Interval;
  onChange: (interval: Interval) => void;
}

function DragHandle({ side }: { side: 'left' | 'right' }): ReactNode {
  const colors = useColors();
  return (
    <View style={[styles.handle, { [side]: -9, backgroundColor: colors.primary }]}>
      <View style={[styles.grip, { backgroundColor: colors.onPrimary }]} />
    </View>
  );
}

/** A zoomed view of motion and heart rate, in which the start and the end of one shift can be moved. */
export function ShiftEditor({
  detail: { game, samples },
  otherShifts,
  interval,
  bounds,
  onChange,
}: ShiftEditorProps): ReactNode {
  // Not state: the first update of a quick drag arrives before the next render.
  const grabbedEdge = useRef<Edge>('startSec');
  const [isDragging, setIsDragging] = useState(false);
  const [range, setRange] = useState(() => getZoomRange(interval, game.durationSec));
  // The range follows the shift, but not under a finger, where it would move the edge further.
  const nextRange = isDragging ? range : getZoomRange(interval, game.durationSec, range);
  if (nextRange !== range) setRange(nextRange);

  const laterShifts = otherShifts.filter((shift) => shift.startSec >= interval.endSec);
  const [preview] = calculateShifts([interval, ...laterShifts.slice(0, 1)], samples, game.targetShiftSec);

  function grabNearestEdge(second: number): void {
    grabbedEdge.current = second < (interval.startSec + interval.endSec) / 2 ? 'startSec' : 'endSec';
  }

  function dragEdge(second: number): void {
    setIsDragging(true);
    onChange(moveEdge(interval, grabbedEdge.current, second, bounds));
  }

  return (
    <>
      <Card>
        {preview && <ShiftStats shift={preview} />}
        <TimelineChart
          testID="shift-editor"
          samples={samples}
          shifts={otherShifts}
          range={range}
          isMotionShown
          plotHeight={PLOT_HEIGHT}
          description={`Motion and heart rate from ${formatSpokenDuration(range.startSec)} to ${formatSpokenDuration(range.endSec)} into the game.`}
          onDragStart={grabNearestEdge}
          onDrag={dragEdge}
          onDragEnd={() => setIsDragging(false)}
        >
          <TimelineSelection interval={interval} range={range}>
            <DragHandle side="left" />
            <DragHandle side="right" />
          </TimelineSelection>
        </TimelineChart>
        <Legend
          items={[
            { label: 'Motion', color: 'textSecondary', shape: 'block' },
            preview?.peakHr !== null && { label: 'Heart rate', color: 'heartRate', shape: 'line' },
          ]}
        />
      </Card>
      <Card>
        {EDGE_LABELS.map(([edge, label]) => (
          <EdgeStepper
            key={edge}
            label={label}
            second={interval[edge]}
            canMoveTo={(second) => moveEdge(interval, edge, second, bounds)[edge] !== interval[edge]}
            onMove={(second) => onChange(moveEdge(interval, edge, second, bounds))}
          />
        ))}
        <Text variant="caption">
          Drag the handles, or step by seconds. Times count from when you pressed Start.
        </Text>
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  handle: {
    position: 'absolute',
    bottom: -5,
    width: 16,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 6,
  },
  grip: { width: 2, height: 14, borderRadius: 1 },
});
