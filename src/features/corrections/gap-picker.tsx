import { useMemo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { findNearestIndex, type Interval } from '../../domain/interval';
import { createShiftAt, suggestMissedShift } from '../../domain/shift-bounds';
import { Card } from '../../ui/card';
import { TimelineChart } from '../../ui/charts/timeline-chart';
import { TimelineSelection } from '../../ui/charts/timeline-selection';
import { Pager } from '../../ui/pager';
import { SPACING } from '../../ui/tokens';
import type { GameDetail } from '../game-detail/game-gate';

const PLOT_HEIGHT = 52;

interface GapPickerProps {
  detail: GameDetail;
  gaps: readonly Interval[];
  gapIndex: number;
  interval: Interval;
  onChange: (interval: Interval) => void;
}

function describePosition(shifts: readonly Interval[], interval: Interval): string {
  const earlierCount = shifts.filter((shift) => shift.endSec <= interval.startSec).length;
  if (shifts.length === 0) return 'Your first shift';
  return earlierCount === 0 ? 'Before shift 1' : `After shift ${earlierCount}`;
}

/** The whole game, for moving a new shift to another gap. */
export function GapPicker({
  detail: { game, samples, shifts },
  gaps,
  gapIndex,
  interval,
  onChange,
}: GapPickerProps): ReactNode {
  const range = useMemo(() => ({ startSec: 0, endSec: game.durationSec }), [game.durationSec]);

  function selectGap(index: number): void {
    onChange(suggestMissedShift(samples, gaps.slice(index, index + 1)));
  }

  function moveShiftTo(second: number): void {
    const gap = gaps[findNearestIndex(gaps, second)];
    if (gap) onChange(createShiftAt(second, gap));
  }

  return (
    <Card style={styles.card}>
      <Pager
        itemName="gap"
        index={gapIndex}
        itemCount={gaps.length}
        title={describePosition(shifts, interval)}
        caption="Tap the timeline to move it"
        onSelect={selectGap}
        style={styles.pager}
      />
      <TimelineChart
        testID="gap-picker"
        samples={samples}
        shifts={shifts}
        range={range}
        isMotionShown
        plotHeight={PLOT_HEIGHT}
        description="Shifts, motion and heart rate of the whole game."
        onTap={moveShiftTo}
      >
        <TimelineSelection interval={interval} range={range} />
      </TimelineChart>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: SPACING.sm, gap: SPACING.sm },
  pager: { marginHorizontal: -SPACING.md },
});
