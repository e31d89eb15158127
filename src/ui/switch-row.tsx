import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { ListRow } from './list';
import { useColors } from './use-colors';

const THUMB_TRAVEL = 20;

interface SwitchRowProps {
  title: string;
  subtitle?: string;
  icon?: LucideIcon;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** A row that toggles as a whole. It draws a Material 3 switch; React Native's Switch is Material 2. */
export function SwitchRow({ isOn, onChange, ...row }: SwitchRowProps): ReactNode {
  const colors = useColors();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: 150 }) },
      { scale: withTiming(isOn ? 1 : 0.7, { duration: 150 }) },
    ],
  }));
  const trackColors = isOn
    ? { backgroundColor: colors.primary, borderColor: colors.primary }
    : { backgroundColor: colors.surfaceElevated, borderColor: colors.textSecondary };
  return (
    <ListRow
      {...row}
      role="switch"
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      trailing={
        <View style={[styles.track, trackColors]}>
          <Animated.View
            style={[
              styles.thumb,
              { backgroundColor: isOn ? colors.onPrimary : colors.textSecondary },
              thumbStyle,
            ]}
          />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  track: { width: 52, height: 32, padding: 2, borderRadius: 16, borderWidth: 2 },
  thumb: { width: 24, height: 24, borderRadius: 12 },
});
