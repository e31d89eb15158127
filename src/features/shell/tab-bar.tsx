import type { BottomTabBarProps } from 'expo-router/js-tabs';
import List from 'lucide-react-native/icons/list';
import Settings from 'lucide-react-native/icons/settings';
import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../ui/icon';
import { Text } from '../../ui/text';
import { SPACING } from '../../ui/tokens';
import { Touchable } from '../../ui/touchable';
import { useColors } from '../../ui/use-colors';

export const TABS = [
  { routeName: 'index', label: 'History', icon: List },
  { routeName: 'seasons', label: 'Seasons', icon: Trophy },
  { routeName: 'settings', label: 'Settings', icon: Settings },
];

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const colors = useColors();
  return (
    <View
      role="tablist"
      style={[
        styles.bar,
        { backgroundColor: colors.surface, borderColor: colors.outline, paddingBottom: insets.bottom },
      ]}
    >
      {TABS.map(({ routeName, label, icon }) => {
        const isSelected = state.routes[state.index]?.name === routeName;
        return (
          <Touchable
            key={routeName}
            role="tab"
            aria-selected={isSelected}
            onPress={() => navigation.navigate(routeName)}
            style={styles.tab}
          >
            <View
              style={[
                styles.indicator,
                { backgroundColor: isSelected ? colors.primaryContainer : colors.surface },
              ]}
            >
              <Icon icon={icon} color={isSelected ? 'primary' : 'textSecondary'} />
            </View>
            <Text variant="label" color={isSelected ? 'textPrimary' : 'textSecondary'}>
              {label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', borderTopWidth: 1 },
  tab: { flex: 1, alignItems: 'center', gap: SPACING.xs, paddingVertical: 10 },
  indicator: { width: 64, height: 32, borderRadius: 16, alignItems: 'center', justifyContent: 'center' },
});
