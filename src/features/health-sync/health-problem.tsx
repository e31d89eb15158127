import type { LucideIcon } from 'lucide-react-native';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { ListRow } from '../../ui/list';
import { RADIUS, SPACING, type ColorName } from '../../ui/tokens';

interface HealthProblemProps {
  icon?: LucideIcon;
  color?: ColorName;
  title: string;
  message: string;
  action?: { label: string; onPress: () => void };
}

/** Explains, inside the Health Connect card, what stops the sync and what the player can do. */
export function HealthProblem({
  icon = TriangleAlert,
  color = 'warning',
  title,
  message,
  action,
}: HealthProblemProps): ReactNode {
  return (
    <Card background="surfaceElevated" aria-live="polite" style={styles.card}>
      <ListRow icon={icon} color={color} title={title} subtitle={message} />
      {action && <Button variant="text" {...action} style={styles.action} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: 0,
    marginHorizontal: -SPACING.sm,
    marginBottom: SPACING.xs,
    paddingHorizontal: SPACING.sm,
    paddingVertical: 0,
    borderRadius: RADIUS.control,
  },
  action: { alignSelf: 'flex-end', marginTop: -SPACING.sm },
});
