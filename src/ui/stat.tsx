import { Children, useState, type ReactNode } from 'react';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import { formatNumber, joinMeasurement, selectNounForm, type Measurement } from '../domain/format';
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

interface CountStatProps extends Pick<NumeralProps, 'color'> {
  count: number;
  singular: string;
  plural?: string;
}

/** A Stat whose label agrees with its number: "1 Game", "2 Games". */
export function CountStat({ count, singular, plural, color }: CountStatProps): ReactNode {
  return <Stat label={selectNounForm(count, singular, plural)} value={formatNumber(count)} color={color} />;
}

/** Spreads Stats across the width. If they do not fit, as at a large font scale, it sets them in two columns. */
export function StatRow({ children }: { children: ReactNode }): ReactNode {
  const [isWrapped, setIsWrapped] = useState(false);

  function detectWrap({ nativeEvent }: LayoutChangeEvent): void {
    if (nativeEvent.layout.y > 0) setIsWrapped(true);
  }

  return (
    <View style={styles.row}>
      {Children.toArray(children).map((stat, index) => (
        <View key={index} onLayout={detectWrap} style={isWrapped && styles.column}>
          {stat}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  numeral: { flexDirection: 'row', alignItems: 'baseline', gap: 3 },
  row: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', gap: SPACING.sm },
  column: { width: '47%' },
});
