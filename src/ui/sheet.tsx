import { useEffect, type ReactNode } from 'react';
import { Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Text } from './text';
import { RADIUS, SPACING } from './tokens';
import { useColors } from './use-colors';

const ENTER_OFFSET = 240;
const DISMISS_DISTANCE = 80;

interface SheetProps {
  title?: string;
  /** Called for Android back, a press on the scrim and a drag down. */
  onClose: () => void;
  /** False when `children` is a list that scrolls by itself. */
  isScrollable?: boolean;
  /** Stays visible under the scrolling content. */
  footer?: ReactNode;
  children: ReactNode;
}

/** A modal bottom sheet, open while it is mounted. It covers toasts, so show errors inside it. */
export function Sheet({ title, onClose, isScrollable = true, footer, children }: SheetProps): ReactNode {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const offsetY = useSharedValue(ENTER_OFFSET);
  const offsetStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offsetY.get() }] }));
  // withTiming jumps to its end when the system asks for reduced motion.
  useEffect(() => offsetY.set(withTiming(0, { duration: 200 })), [offsetY]);

  const drag = Gesture.Pan()
    .runOnJS(true)
    .onUpdate(({ translationY }) => offsetY.set(Math.max(0, translationY)))
    .onEnd(({ translationY }) => {
      offsetY.set(withTiming(0));
      if (translationY > DISMISS_DISTANCE) onClose();
    });

  return (
    <Modal transparent statusBarTranslucent navigationBarTranslucent onRequestClose={onClose}>
      <GestureHandlerRootView style={[styles.root, { backgroundColor: colors.scrim }]}>
        <Pressable
          role="button"
          aria-label="Close"
          onPress={onClose}
          style={[styles.scrim, { minHeight: insets.top + SPACING.xxl }]}
        />
        <Animated.View
          style={[
            styles.sheet,
            { backgroundColor: colors.surface, paddingBottom: insets.bottom + SPACING.md },
            offsetStyle,
          ]}
        >
          <GestureDetector gesture={drag}>
            <View collapsable={false} style={styles.header}>
              <View style={[styles.handle, { backgroundColor: colors.benchSegment }]} />
              {title && (
                <Text role="heading" variant="headline">
                  {title}
                </Text>
              )}
            </View>
          </GestureDetector>
          {isScrollable ? (
            <ScrollView contentContainerStyle={styles.content}>{children}</ScrollView>
          ) : (
            children
          )}
          {footer && <View style={styles.footer}>{footer}</View>}
        </Animated.View>
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
  // The scrim takes the first focus, and an outline around it would read as a line above the sheet.
  scrim: { flexGrow: 1, outlineStyle: 'solid', outlineWidth: 0 },
  sheet: { flexShrink: 1, borderTopLeftRadius: RADIUS.sheet, borderTopRightRadius: RADIUS.sheet },
  header: { gap: SPACING.lg, paddingHorizontal: SPACING.xl, paddingVertical: SPACING.md },
  handle: { alignSelf: 'center', width: 36, height: 4, borderRadius: 2 },
  content: { paddingHorizontal: SPACING.xl },
  footer: { gap: SPACING.xs, paddingHorizontal: SPACING.xl, paddingTop: SPACING.lg },
});
