import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS } from './tokens';
import { useColors } from './use-colors';

interface ProgressBarProps {
  label: string;
  /** 0 to 1. */
  fraction: number;
}

export function ProgressBar({ label, fraction }: ProgressBarProps): ReactNode {
  const colors = useColors();
  const percent = Math.round(fraction * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.bar, { backgroundColor: colors.benchSegment }]}
    >
      <View style={[styles.bar, { width: `${percent}%`, backgroundColor: colors.primary }]} />
    </View>
  );
}

const styles = StyleSheet.create({ bar: { height: 8, borderRadius: RADIUS.pill } });
