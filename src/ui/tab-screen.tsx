import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Text } from './text';
import { SPACING } from './tokens';

interface TabScreenProps {
  title: string;
  action?: ReactNode;
  /** False when `children` is a list that scrolls by itself. */
  isScrollable?: boolean;
  children: ReactNode;
}

export function TabScreen({ title, action, isScrollable = true, children }: TabScreenProps): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      <View style={styles.header}>
        <Text role="heading" variant="heading">
          {title}
        </Text>
        {action}
      </View>
      {isScrollable ? <ScrollView contentContainerStyle={styles.content}>{children}</ScrollView> : children}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  header: {
    minHeight: 68,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
  },
  content: { flexGrow: 1, gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.xl },
});
