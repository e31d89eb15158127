import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '../../ui/button';
import { ShiftStrip } from '../../ui/shift-strip';
import { Text } from '../../ui/text';
import { SPACING } from '../../ui/tokens';
import { useBackupImport } from '../backup/use-backup-import';
import { useCompleteOnboarding } from './use-complete-onboarding';
import { WelcomeIllustration } from './welcome-illustration';

const STRIP_DURATION_SEC = 1200;
const STRIP_SHIFTS = [30, 160, 310, 430, 590, 740, 860, 1010, 1130].map((startSec, index) => ({
  startSec,
  endSec: startSec + 28 + 12 * (index % 3),
}));

export function WelcomeScreen(): ReactNode {
  const insets = useSafeAreaInsets();
  const completeOnboarding = useCompleteOnboarding();
  // A successful import completes onboarding, so the profile step never follows it.
  const { startImport } = useBackupImport();
  return (
    <View style={[styles.screen, { paddingTop: insets.top, paddingBottom: insets.bottom + SPACING.sm }]}>
      <View style={styles.bar}>
        <Text variant="title">Shift Tracker</Text>
        <Button variant="text" label="Skip" onPress={completeOnboarding} />
      </View>
      <ScrollView contentContainerStyle={styles.content}>
        <WelcomeIllustration />
        <View style={styles.pitch}>
          <Text role="heading" variant="display" maxFontSizeMultiplier={1.1}>
            {'Press Start.\n'}
            <Text variant="display" color="primary" maxFontSizeMultiplier={1.1}>
              Just play hockey.
            </Text>
          </Text>
          <ShiftStrip shifts={STRIP_SHIFTS} durationSec={STRIP_DURATION_SEC} />
          <Text color="textSecondary">
            Your watch finds your shifts by itself: time on ice, speed and recovery. No account, no ads.
          </Text>
        </View>
      </ScrollView>
      <View style={styles.footer}>
        <Button label="Get started" onPress={() => router.navigate('/onboarding/profile')} />
        <View style={styles.links}>
          <Button variant="text" label="Restore from a backup" onPress={startImport} />
          <Button variant="text" label="Privacy" onPress={() => router.navigate('/privacy')} />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  bar: {
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingLeft: SPACING.xl,
    paddingRight: SPACING.md,
  },
  content: { flexGrow: 1 },
  pitch: { gap: SPACING.lg, paddingHorizontal: SPACING.xl },
  footer: { gap: SPACING.xs, paddingHorizontal: SPACING.xl, paddingTop: SPACING.xl },
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-evenly',
    marginHorizontal: -SPACING.xl,
  },
});
