import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View, type AccessibilityProps } from 'react-native';
import { Card } from './card';
import { Icon } from './icon';
import { Text } from './text';
import { SPACING, type ColorName } from './tokens';
import { Touchable } from './touchable';

export function SectionHeading({ title }: { title: string }): ReactNode {
  return (
    <Text role="heading" variant="label" color="textSecondary" style={styles.heading}>
      {title}
    </Text>
  );
}

/** A card of ListRows under an optional heading. */
export function ListSection({ title, children }: { title?: string; children: ReactNode }): ReactNode {
  return (
    <View style={styles.section}>
      {title && <SectionHeading title={title} />}
      <Card style={styles.card}>{children}</Card>
    </View>
  );
}

interface ListRowProps extends Pick<AccessibilityProps, 'role' | 'aria-checked'> {
  title: string;
  subtitle?: string;
  icon?: LucideIcon;
  /** Colours the icon and the title. */
  color?: ColorName;
  /** Defaults to a chevron on a pressable row; pass null for nothing. */
  trailing?: ReactNode;
  onPress?: () => void;
}

export function ListRow({
  title,
  subtitle,
  icon,
  color,
  onPress,
  trailing = onPress && <Icon icon={ChevronRight} size={20} />,
  ...accessibilityProps
}: ListRowProps): ReactNode {
  const content = (
    <>
      {icon && <Icon icon={icon} color={color} />}
      <View style={styles.text}>
        <Text variant="bodyStrong" color={color}>
          {title}
        </Text>
        {subtitle && <Text variant="caption">{subtitle}</Text>}
      </View>
      {trailing}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable onPress={onPress} style={styles.row} {...accessibilityProps}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: SPACING.xs, paddingTop: SPACING.xs },
  section: { gap: SPACING.sm },
  card: { paddingVertical: SPACING.xs, gap: 0 },
  row: { minHeight: 56, flexDirection: 'row', alignItems: 'center', gap: SPACING.lg, paddingVertical: 10 },
  text: { flex: 1 },
});
