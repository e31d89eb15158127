import Heart from 'lucide-react-native/icons/heart';
import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatCount, formatSpokenDuration } from '../../domain/format';
import type { Game } from '../../domain/game';
import { findNearestIndex } from '../../domain/interval';
import { isBreak, listRestIntervals } from '../../domain/summary';
import { hasHeartRate, listPauses } from '../../domain/timeline';
import { Legend } from '../../ui/charts/legend';
import { TimelineChart } from '../../ui/charts/timeline-chart';
import { TimelineSelection } from '../../ui/charts/timeline-selection';
import { Icon } from '../../ui/icon';
import { Text } from '../../ui/text';
import { SPACING } from '../../ui/tokens';
import { CorrectedNote } from '../corrections/corrected-note';
import type { GameDetail } from './game-gate';
import { SectionCard } from './section-card';
import { SelectedShift } from './selected-shift';

const PLOT_HEIGHT = 124;

function describeTimeline({ durationSec, summary }: Game): string {
  const shifts = `Timeline of ${formatCount(summary.shiftCount, 'shift')} over ${formatSpokenDuration(durationSec)}`;
  return summary.maxHr === null
    ? `${shifts}.`
    : `${shifts}, with a heart rate of up to ${summary.maxHr} bpm.`;
}

function HeartRateSummary({ summary: { avgHr, maxHr } }: Pick<Game, 'summary'>): ReactNode {
  if (avgHr === null || maxHr === null) return null;
  return (
    <View
      accessible
      aria-label={`Heart rate: ${avgHr} bpm average, ${maxHr} bpm maximum`}
      style={styles.heartRate}
    >
      <Icon icon={Heart} size={16} color="heartRate" />
      <Text variant="caption">{`${avgHr} avg · ${maxHr} max`}</Text>
    </View>
  );
}

export function TimelineCard({ detail }: { detail: GameDetail }): ReactNode {
  const { game, samples, shifts } = detail;
  // A second, not an index: after a correction the nearest remaining shift is selected.
  const [selectedSecond, setSelectedSecond] = useState(0);
  const selectedIndex = findNearestIndex(shifts, selectedSecond);
  const selectedShift = shifts[selectedIndex];
  const range = useMemo(() => ({ startSec: 0, endSec: game.durationSec }), [game.durationSec]);
  const hasPause = useMemo(() => listPauses(samples).length > 0, [samples]);
  const isHeartRateShown = useMemo(() => hasHeartRate(samples), [samples]);
  const isMotionShown = !isHeartRateShown || shifts.length === 0;

  function selectShift(index: number): void {
    const shift = shifts[index];
    if (shift) setSelectedSecond((shift.startSec + shift.endSec) / 2);
  }

  function selectNearestShift(second: number): void {
    selectShift(findNearestIndex(shifts, second));
  }

  return (
    <SectionCard
      title="Shift timeline"
      caption={isHeartRateShown ? undefined : 'No heart rate was recorded, so this shows your motion.'}
      trailing={<HeartRateSummary summary={game.summary} />}
    >
      <TimelineChart
        testID="timeline"
        samples={samples}
        shifts={shifts}
        range={range}
        isMotionShown={isMotionShown}
        plotHeight={PLOT_HEIGHT}
        description={describeTimeline(game)}
        onTap={selectNearestShift}
        onDrag={selectNearestShift}
      >
        {selectedShift && <TimelineSelection interval={selectedShift} range={range} />}
      </TimelineChart>
      <Legend
        items={[
          shifts.length > 0 && { label: 'On ice', color: 'primary', shape: 'block' },
          game.summary.benchSec > 0 && { label: 'Bench', color: 'benchSegment', shape: 'bar' },
          listRestIntervals(shifts).some(isBreak) && {
            label: 'Break',
            color: 'benchSegment',
            shape: 'hairline',
          },
          hasPause && { label: 'Paused or no data', color: 'outline', shape: 'block' },
          isHeartRateShown && { label: 'Heart rate', color: 'heartRate', shape: 'line' },
          isMotionShown && { label: 'Motion', color: 'textSecondary', shape: 'block' },
        ]}
      />
      {selectedShift && (
        <SelectedShift detail={detail} shift={selectedShift} index={selectedIndex} onSelect={selectShift} />
      )}
      <CorrectedNote game={game} />
    </SectionCard>
  );
}

const styles = StyleSheet.create({
  heartRate: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
});
