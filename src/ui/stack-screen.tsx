import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import { useState, type ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from './icon-button';
import { Text } from './text';
import { SPACING, TYPOGRAPHY } from './tokens';
import { useNavigateBack } from './use-navigate-back';

interface StackScreenProps {
  title: string;
  /** Sets the title as a large heading above this caption; the bar shows the title once that scrolls away. */
  subtitle?: string;
  /** IconButtons at the end of the bar. */
  actions?: ReactNode;
  /** Stays above the keyboard and the navigation bar. */
  footer?: ReactNode;
  /** False when `children` is a list that scrolls by itself. */
  isScrollable?: boolean;
  children: ReactNode;
}

export function StackScreen({
  title,
  subtitle,
  actions,
  footer,
  isScrollable = true,
  children,
}: StackScreenProps): ReactNode {
  const insets = useSafeAreaInsets();
  const navigateBack = useNavigateBack();
  const [isScrolled, setIsScrolled] = useState(false);
  const hasHeading = subtitle !== undefined;
  return (
    // Android does not resize an edge-to-edge window for the keyboard.
    <KeyboardAvoidingView behavior="padding" style={[styles.fill, { paddingTop: insets.top }]}>
      <View style={styles.bar}>
        <IconButton icon={ArrowLeft} label="Back" onPress={navigateBack} />
        <View style={styles.fill}>
          {(!hasHeading || isScrolled) && (
            <Text role="heading" variant="headline" numberOfLines={1}>
              {title}
            </Text>
          )}
        </View>
        {actions}
      </View>
      {isScrollable ? (
        <ScrollView
          keyboardShouldPersistTaps="handled"
          // Above 16 ms Android drops events, including the last one of a fling to the top.
          scrollEventThrottle={16}
          onScroll={(event) =>
            setIsScrolled(event.nativeEvent.contentOffset.y > TYPOGRAPHY.heading.lineHeight)
          }
          contentContainerStyle={[
            styles.content,
            { paddingBottom: SPACING.xl + (footer ? 0 : insets.bottom) },
          ]}
        >
          {hasHeading && (
            <View>
              <Text role="heading" variant="heading">
                {title}
              </Text>
              <Text color="textSecondary">{subtitle}</Text>
            </View>
          )}
          {children}
        </ScrollView>
      ) : (
        children
      )}
      {footer && <View style={[styles.footer, { paddingBottom: SPACING.md + insets.bottom }]}>{footer}</View>}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  bar: {
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.xs,
  },
  content: { flexGrow: 1, gap: SPACING.md, paddingHorizontal: SPACING.lg },
  footer: { gap: SPACING.xs, paddingHorizontal: SPACING.lg, paddingTop: SPACING.md },
});
