import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { getLengthSec, type Interval } from '../../domain/interval';
import { useColors } from '../use-colors';
import { getOffsetPercent } from './time-axis';

const FILL_ALPHA = '38';

interface TimelineSelectionProps {
  interval: Interval;
  range: Interval;
  children?: ReactNode;
}

/** Highlights `interval` as a child of TimelineChart. */
export function TimelineSelection({ interval, range, children }: TimelineSelectionProps): ReactNode {
  const colors = useColors();
  const left = getOffsetPercent(interval.startSec, range);
  const width = getOffsetPercent(range.startSec + getLengthSec(interval), range);
  return (
    <View style={[styles.selection, { left, width }]}>
      <View
        style={[styles.frame, { borderColor: colors.primary, backgroundColor: colors.primary + FILL_ALPHA }]}
      />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  selection: { position: 'absolute', top: 0, bottom: 0 },
  frame: { position: 'absolute', top: -3, bottom: -3, left: -2, right: -2, borderWidth: 1, borderRadius: 5 },
});
