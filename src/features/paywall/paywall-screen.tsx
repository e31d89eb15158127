import BadgeCheck from 'lucide-react-native/icons/badge-check';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs, LinearGradient, Path, Stop } from 'react-native-svg';
import { Button } from '../../ui/button';
import { Icon } from '../../ui/icon';
import { Sheet } from '../../ui/sheet';
import { Text } from '../../ui/text';
import { SPACING } from '../../ui/tokens';
import { useColors } from '../../ui/use-colors';
import { useNavigateBack } from '../../ui/use-navigate-back';
import { ProFeatureList } from './pro-feature-list';
import { PurchaseControls } from './purchase-controls';
import { useIsPro } from './use-pro-access';

const TREND_PATH = 'M1 38L11 41L21 40L32 29L42 22L52 35L63 21L73 23L84 7L94 12L104 6';

function TrendIllustration(): ReactNode {
  const { primary } = useColors();
  return (
    <Svg width={110} height={60} aria-hidden>
      <Defs>
        <LinearGradient id="trend-fill" x1={0} y1={0} x2={0} y2={1}>
          <Stop offset={0} stopColor={primary} stopOpacity={0.35} />
          <Stop offset={1} stopColor={primary} stopOpacity={0} />
        </LinearGradient>
      </Defs>
      <Path d={`${TREND_PATH}V60H1Z`} fill="url(#trend-fill)" />
      <Path d={TREND_PATH} fill="none" stroke={primary} strokeWidth={2} strokeLinejoin="round" />
      <Circle cx={104} cy={6} r={4} fill={primary} />
    </Svg>
  );
}

export function PaywallScreen(): ReactNode {
  const isPro = useIsPro();
  const navigateBack = useNavigateBack();
  return (
    <Sheet
      onClose={navigateBack}
      footer={isPro ? <Button label="Done" onPress={navigateBack} /> : <PurchaseControls />}
    >
      <View style={styles.header}>
        <View style={styles.headingRow}>
          <Text role="heading" variant="heading" style={styles.heading} maxFontSizeMultiplier={1.1}>
            {isPro ? 'Pro is unlocked' : 'See your\nwhole season'}
          </Text>
          {isPro ? <Icon icon={BadgeCheck} size={40} color="success" /> : <TrendIllustration />}
        </View>
        <Text color="textSecondary">
          {isPro ? 'Thanks for your support. All of this is yours.' : 'Pay once. No subscription, no ads.'}
        </Text>
      </View>
      <ProFeatureList />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.xs, paddingBottom: SPACING.lg },
  headingRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  heading: { flex: 1 },
});
