import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatDuration } from '../../domain/format';
import { getLengthSec, type Interval } from '../../domain/interval';
import { Text } from '../text';
import { useColors } from '../use-colors';

const TICK_STEPS_SEC = [15, 30, 60, 120, 300, 600, 900, 1200, 1800];
const LARGEST_TICK_STEP_SEC = 3600;
const MAX_TICK_COUNT = 4.5;
/** A label that starts later than this would run past the right edge. */
const LAST_TICK_FRACTION = 0.88;
const MIN_WHOLE_MINUTE_STEP_SEC = 300;

/** Returns the position of `second` in `range` as a style value. */
export function getOffsetPercent(second: number, range: Interval): `${number}%` {
  return `${(100 * (second - range.startSec)) / getLengthSec(range)}%`;
}

/** Labels the time since the start of the game. */
export function TimeAxis({ range }: { range: Interval }): ReactNode {
  const colors = useColors();
  const lengthSec = getLengthSec(range);
  const stepSec = TICK_STEPS_SEC.find((step) => lengthSec / step <= MAX_TICK_COUNT) ?? LARGEST_TICK_STEP_SEC;
  const firstTickSec = stepSec * Math.ceil(range.startSec / stepSec);
  const tickCount = Math.ceil((range.startSec + LAST_TICK_FRACTION * lengthSec - firstTickSec) / stepSec);
  const ticksSec = Array.from({ length: tickCount }, (_, index) => firstTickSec + index * stepSec);
  return (
    <View aria-hidden style={styles.axis}>
      {ticksSec.map((second) => (
        <View
          key={second}
          style={[styles.tick, { left: getOffsetPercent(second, range), borderColor: colors.outline }]}
        >
          <Text variant="caption" maxFontSizeMultiplier={1.3}>
            {stepSec >= MIN_WHOLE_MINUTE_STEP_SEC ? `${second / 60} min` : formatDuration(second)}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  axis: { height: 22, marginTop: 6 },
  tick: { position: 'absolute', width: 64, paddingLeft: 4, borderLeftWidth: 1 },
});
