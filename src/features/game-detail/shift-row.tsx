import Scissors from 'lucide-react-native/icons/scissors';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { isShiftCorrected } from '../../domain/corrections';
import {
  formatDuration,
  formatHeartRate,
  formatNumber,
  formatSpeed,
  formatSpokenDuration,
  joinMeasurement,
} from '../../domain/format';
import type { Game } from '../../domain/game';
import type { Units } from '../../domain/preferences';
import type { Shift } from '../../domain/shift';
import { SPEED_UNITS } from '../../domain/units';
import { Icon } from '../../ui/icon';
import { Text } from '../../ui/text';
import { SPACING, TOUCH_TARGET_SIZE } from '../../ui/tokens';
import { Touchable } from '../../ui/touchable';
import { useColors } from '../../ui/use-colors';
import { formatTargetDifference } from './shift-labels';

/** The columns have fixed widths, which fit text up to this scale. */
const MAX_FONT_SCALE = 1.3;

interface LengthBarProps {
  durationSec: number;
  targetShiftSec: number | null;
  /** The duration that fills the bar. */
  scaleSec: number;
}

/** Blue up to the target and amber past it, with a mark at the target. */
function LengthBar({ durationSec, targetShiftSec, scaleSec }: LengthBarProps): ReactNode {
  const colors = useColors();
  const toPercent = (lengthSec: number): `${number}%` => `${Math.min(100, (100 * lengthSec) / scaleSec)}%`;
  const withinTargetSec = Math.min(durationSec, targetShiftSec ?? durationSec);
  return (
    <View style={[styles.track, { backgroundColor: colors.surfaceElevated }]}>
      {durationSec > withinTargetSec && (
        <View style={[styles.bar, { width: toPercent(durationSec), backgroundColor: colors.warning }]} />
      )}
      <View style={[styles.bar, { width: toPercent(withinTargetSec), backgroundColor: colors.primary }]} />
      {targetShiftSec !== null && (
        <View
          style={[
            styles.targetMark,
            { left: toPercent(targetShiftSec), backgroundColor: colors.textPrimary },
          ]}
        />
      )}
    </View>
  );
}

export function ShiftRowHeader({ units }: { units: Units }): ReactNode {
  const caption = { variant: 'caption', maxFontSizeMultiplier: MAX_FONT_SCALE } as const;
  return (
    <View aria-hidden style={styles.header}>
      <Text {...caption} style={styles.number}>
        #
      </Text>
      <Text {...caption} style={styles.fill}>
        Length
      </Text>
      <Text {...caption} style={styles.value}>
        {SPEED_UNITS[units]}
      </Text>
      <Text {...caption} style={styles.value}>
        bpm
      </Text>
    </View>
  );
}

interface ShiftRowProps {
  game: Game;
  shift: Shift;
  shiftNumber: number;
  scaleSec: number;
  units: Units;
  onPress: () => void;
}

export function ShiftRow({ game, shift, shiftNumber, scaleSec, units, onPress }: ShiftRowProps): ReactNode {
  const speed = formatSpeed(shift.avgSpeedKmh, units);
  const isCorrected = isShiftCorrected(game, shift);
  const spokenParts = [
    `Shift ${shiftNumber}`,
    formatSpokenDuration(shift.durationSec),
    formatTargetDifference(shift, game.targetShiftSec),
    shift.avgSpeedKmh !== null && joinMeasurement(speed),
    shift.peakHr !== null && `peak ${joinMeasurement(formatHeartRate(shift.peakHr))}`,
    isCorrected && 'corrected',
  ];
  const numeral = { variant: 'numeralSmall', maxFontSizeMultiplier: MAX_FONT_SCALE } as const;
  return (
    <Touchable
      aria-label={spokenParts.filter(Boolean).join(', ')}
      accessibilityHint="Opens the corrections for this shift"
      onPress={onPress}
      style={styles.row}
    >
      <Text {...numeral} color="textSecondary" style={styles.number}>
        {shiftNumber}
      </Text>
      <Text {...numeral} style={styles.length}>
        {formatDuration(shift.durationSec)}
      </Text>
      <LengthBar durationSec={shift.durationSec} targetShiftSec={game.targetShiftSec} scaleSec={scaleSec} />
      <View style={styles.mark}>{isCorrected && <Icon icon={Scissors} size={14} />}</View>
      <Text {...numeral} style={styles.value}>
        {speed.value}
      </Text>
      <Text {...numeral} color={shift.peakHr === null ? 'textSecondary' : 'heartRate'} style={styles.value}>
        {formatNumber(shift.peakHr)}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', gap: SPACING.xs },
  row: { minHeight: TOUCH_TARGET_SIZE, flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  fill: { flex: 1 },
  number: { width: 28 },
  length: { minWidth: 48 },
  mark: { width: 14, marginRight: -SPACING.sm },
  value: { minWidth: 48, textAlign: 'right' },
  track: { flex: 1, height: 8, borderRadius: 4 },
  bar: { position: 'absolute', height: 8, borderRadius: 4 },
  targetMark: { position: 'absolute', top: -3, width: 2, height: 14, marginLeft: -2, borderRadius: 1 },
});
