import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatCount, formatDuration, formatSpokenDuration } from '../../domain/format';
import { Stat } from '../../ui/stat';
import { Text } from '../../ui/text';
import { RADIUS, SPACING, TOUCH_TARGET_SIZE } from '../../ui/tokens';
import { Touchable } from '../../ui/touchable';
import { useColors } from '../../ui/use-colors';

const STEPS_SEC = [-5, -1, 1, 5];

interface EdgeStepperProps {
  label: string;
  second: number;
  canMoveTo: (second: number) => boolean;
  onMove: (second: number) => void;
}

/** Moves the start or the end by exact seconds, and is the way to edit with TalkBack. */
export function EdgeStepper({ label, second, canMoveTo, onMove }: EdgeStepperProps): ReactNode {
  const colors = useColors();
  return (
    <View style={styles.row}>
      <View aria-live="polite">
        <Stat label={label} value={formatDuration(second)} spokenValue={formatSpokenDuration(second)} />
      </View>
      <View style={styles.steps}>
        {STEPS_SEC.map((stepSec) => (
          <Touchable
            key={stepSec}
            aria-label={`${label} ${formatCount(Math.abs(stepSec), 'second')} ${stepSec < 0 ? 'earlier' : 'later'}`}
            disabled={!canMoveTo(second + stepSec)}
            onPress={() => onMove(second + stepSec)}
            style={[styles.step, { backgroundColor: colors.surfaceElevated }]}
          >
            <Text variant="numeralSmall" color="primary" maxFontSizeMultiplier={1.3}>
              {`${stepSec < 0 ? '−' : '+'}${Math.abs(stepSec)}`}
            </Text>
          </Touchable>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    rowGap: SPACING.xs,
  },
  steps: { flexDirection: 'row', gap: 6 },
  step: {
    width: TOUCH_TARGET_SIZE,
    height: TOUCH_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.control,
  },
});
