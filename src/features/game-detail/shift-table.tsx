import { Fragment, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useUnits } from '../../data/use-setting';
import { formatCount } from '../../domain/format';
import { getLengthSec, type Interval } from '../../domain/interval';
import { isBreak, listRestIntervals } from '../../domain/summary';
import { Text } from '../../ui/text';
import { SPACING } from '../../ui/tokens';
import { useColors } from '../../ui/use-colors';
import { CorrectionSheet } from '../corrections/correction-sheet';
import type { GameDetail } from './game-gate';
import { ShiftRow, ShiftRowHeader } from './shift-row';

/** A longer shift fills its bar, so that one warm-up does not shrink all the others. */
const MAX_SCALE_SEC = 150;

function BreakDivider({ rest }: { rest: Interval | undefined }): ReactNode {
  const colors = useColors();
  if (!rest || !isBreak(rest)) return null;
  const rule = <View style={[styles.rule, { backgroundColor: colors.outline }]} />;
  return (
    <View style={styles.divider}>
      {rule}
      <Text variant="caption">{`Break · ${Math.round(getLengthSec(rest) / 60)} min`}</Text>
      {rule}
    </View>
  );
}

/** Returns "9 of 17 ran over your 45 s target", or the shift count for a game without a target. */
export function describeShiftLengths({ game: { targetShiftSec }, shifts }: GameDetail): string {
  if (targetShiftSec === null) return `${formatCount(shifts.length, 'shift')}, no target set`;
  const overTargetCount = shifts.filter(({ durationSec }) => durationSec > targetShiftSec).length;
  return `${overTargetCount} of ${shifts.length} ran over your ${targetShiftSec} s target`;
}

/** The first `rowLimit` shifts. A row opens the corrections for its shift. */
export function ShiftTable({ detail, rowLimit }: { detail: GameDetail; rowLimit?: number }): ReactNode {
  const { game, shifts } = detail;
  const units = useUnits();
  const [correctingIndex, setCorrectingIndex] = useState<number | null>(null);
  const longestSec = Math.max(1, game.targetShiftSec ?? 0, ...shifts.map((shift) => shift.durationSec));
  const rests = listRestIntervals(shifts);
  return (
    <View>
      <ShiftRowHeader units={units} />
      {shifts.slice(0, rowLimit).map((shift, index) => (
        <Fragment key={shift.startSec}>
          <BreakDivider rest={rests[index - 1]} />
          <ShiftRow
            game={game}
            shift={shift}
            shiftNumber={index + 1}
            scaleSec={Math.min(longestSec, MAX_SCALE_SEC)}
            units={units}
            onPress={() => setCorrectingIndex(index)}
          />
        </Fragment>
      ))}
      {correctingIndex !== null && (
        <CorrectionSheet detail={detail} index={correctingIndex} onClose={() => setCorrectingIndex(null)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  divider: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, paddingVertical: SPACING.xs },
  rule: { flex: 1, height: 1 },
});
