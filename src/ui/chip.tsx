import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from './icon';
import { Text } from './text';
import { RADIUS, SPACING, TOUCH_TARGET_SIZE, type ColorName } from './tokens';
import { Touchable } from './touchable';
import { useColors } from './use-colors';

interface ChipProps {
  label: string;
  accessibilityLabel?: string;
  icon?: LucideIcon;
  trailingIcon?: LucideIcon;
  color?: ColorName;
  iconColor?: ColorName;
  isSelected?: boolean;
  /** Without it the chip is a static badge. */
  onPress?: () => void;
}

export function Chip({
  label,
  accessibilityLabel = label,
  icon,
  trailingIcon,
  isSelected,
  color = isSelected ? 'primary' : 'textPrimary',
  iconColor = color,
  onPress,
}: ChipProps): ReactNode {
  const colors = useColors();
  const pill = (
    <View style={[styles.pill, { backgroundColor: isSelected ? colors.primaryContainer : colors.surface }]}>
      {icon && <Icon icon={icon} size={16} color={iconColor} />}
      <Text variant="label" color={color} numberOfLines={1} style={styles.label}>
        {label}
      </Text>
      {trailingIcon && <Icon icon={trailingIcon} size={16} color={color} />}
    </View>
  );
  if (!onPress) return pill;
  return (
    <Touchable aria-label={accessibilityLabel} onPress={onPress} style={styles.target}>
      {pill}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TOUCH_TARGET_SIZE, justifyContent: 'center', flexShrink: 1 },
  pill: {
    minHeight: 36,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.pill,
  },
  label: { flexShrink: 1 },
});
