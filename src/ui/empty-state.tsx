import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from './icon';
import { Text } from './text';
import { RADIUS, SPACING } from './tokens';
import { useColors } from './use-colors';

interface EmptyStateProps {
  icon?: LucideIcon;
  illustration?: ReactNode;
  title: string;
  message: string;
  /** What to do next. */
  children?: ReactNode;
}

/** Fills a screen that has no content: empty, locked, not found or failed. */
export function EmptyState({ icon, illustration, title, message, children }: EmptyStateProps): ReactNode {
  const colors = useColors();
  return (
    <View style={styles.container}>
      {illustration}
      {icon && (
        <View style={[styles.iconTile, { backgroundColor: colors.primaryContainer }]}>
          <Icon icon={icon} size={36} color="primary" />
        </View>
      )}
      <View style={styles.text}>
        <Text role="heading" variant="headline" isCentered>
          {title}
        </Text>
        <Text color="textSecondary" isCentered>
          {message}
        </Text>
      </View>
      <View style={styles.actions}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xl,
    paddingVertical: SPACING.xl,
  },
  iconTile: { padding: 22, borderRadius: RADIUS.sheet },
  text: { gap: SPACING.sm, maxWidth: 310 },
  actions: { alignItems: 'center', gap: SPACING.sm, maxWidth: '100%' },
});
