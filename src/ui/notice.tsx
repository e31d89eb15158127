import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from './card';
import { Icon } from './icon';
import { Text } from './text';
import { SPACING, type ColorName } from './tokens';

interface NoticeProps {
  icon: LucideIcon;
  iconColor?: ColorName;
  background?: ColorName;
  title: string;
  message?: string;
  /** Makes the whole notice a button. */
  onPress?: () => void;
  /** Buttons or a progress bar, shown under the text. */
  children?: ReactNode;
}

export function Notice({
  icon,
  iconColor = 'primary',
  background = 'primaryContainer',
  title,
  message,
  onPress,
  children,
}: NoticeProps): ReactNode {
  return (
    <Card background={background} onPress={onPress} aria-live="polite">
      <View style={styles.row}>
        <Icon icon={icon} color={iconColor} />
        <View style={styles.text}>
          <Text variant="button">{title}</Text>
          {message && <Text variant="caption">{message}</Text>}
        </View>
        {onPress && <Icon icon={ChevronRight} size={20} color={iconColor} />}
      </View>
      {children}
    </Card>
  );
}

/** Text buttons at the end of a Notice. */
export function NoticeButtons({ children }: { children: ReactNode }): ReactNode {
  return <View style={styles.buttons}>{children}</View>;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.lg },
  text: { flex: 1 },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', margin: -SPACING.sm },
});
