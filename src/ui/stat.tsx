import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { joinMeasurement, type Measurement } from '../domain/format';
import { Text } from './text';
import { SPACING, type ColorName, type TextVariant } from './tokens';

interface NumeralProps extends Measurement {
  variant?: TextVariant;
  color?: ColorName;
}

/** A scoreboard number with its small unit. */
export function Numeral({ value, unit, variant = 'numeral', color }: NumeralProps): ReactNode {
  return (
    <View style={styles.numeral}>
      <Text variant={variant} color={color}>
        {value}
      </Text>
      {unit && <Text variant="caption">{unit}</Text>}
    </View>
  );
}

interface StatProps extends NumeralProps {
  label: string;
  /** Replaces the value for TalkBack. */
  spokenValue?: string;
}

export function Stat({ label, spokenValue, ...numeral }: StatProps): ReactNode {
  return (
    <View accessible aria-label={`${label}: ${spokenValue ?? joinMeasurement(numeral)}`}>
      <Numeral {...numeral} />
      <Text variant="caption">{label}</Text>
    </View>
  );
}

/** Spreads Stats across the width, and wraps them at a large font scale. */
export function StatRow({ children }: { children: ReactNode }): ReactNode {
  return <View style={styles.row}>{children}</View>;
}

const styles = StyleSheet.create({
  numeral: { flexDirection: 'row', alignItems: 'baseline', gap: 3 },
  row: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', gap: SPACING.sm },
});
