import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../ui/icon';
import { Sheet } from '../../ui/sheet';
import { Text } from '../../ui/text';
import { RADIUS, SPACING, type ColorName } from '../../ui/tokens';
import { useColors } from '../../ui/use-colors';

interface MessageSheetProps {
  icon: LucideIcon;
  iconColor: ColorName;
  title: string;
  message?: string;
  buttons: ReactNode;
  onClose: () => void;
  /** Details, shown under the message. */
  children?: ReactNode;
}

/** The result of a task, or a question that it asks. */
export function MessageSheet({
  icon,
  iconColor,
  title,
  message,
  buttons,
  onClose,
  children,
}: MessageSheetProps): ReactNode {
  const colors = useColors();
  return (
    <Sheet onClose={onClose} footer={buttons}>
      <View style={styles.content}>
        <View style={[styles.iconTile, { backgroundColor: colors.surfaceElevated }]}>
          <Icon icon={icon} size={28} color={iconColor} />
        </View>
        <View aria-live="polite" style={styles.text}>
          <Text role="heading" variant="headline">
            {title}
          </Text>
          {message && <Text color="textSecondary">{message}</Text>}
        </View>
        {children}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.lg, paddingBottom: SPACING.sm },
  iconTile: { alignSelf: 'flex-start', padding: SPACING.md, borderRadius: RADIUS.control },
  text: { gap: SPACING.xs },
});
