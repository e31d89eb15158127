import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { RADIUS, SPACING, type ColorName } from './tokens';
import { Touchable } from './touchable';
import { useColors } from './use-colors';

interface CardProps extends ViewProps {
  background?: ColorName;
  /** Makes the whole card a button. */
  onPress?: () => void;
}

export function Card({ background = 'surface', onPress, style, ...props }: CardProps): ReactNode {
  const colors = useColors();
  const cardStyle = [styles.card, { backgroundColor: colors[background] }, style];
  return onPress ? (
    <Touchable onPress={onPress} style={cardStyle} {...props} />
  ) : (
    <View style={cardStyle} {...props} />
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: RADIUS.card, padding: SPACING.lg, gap: SPACING.md },
});
