import Play from 'lucide-react-native/icons/play';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../ui/button';
import { ListRow, ListSection } from '../../ui/list';
import { PairingCard } from '../watch-sync/pairing-card';
import { useWatchSync } from '../watch-sync/watch-sync-provider';
import { PairingIllustration } from './pairing-illustration';
import { StepScreen } from './step-screen';
import { useCompleteOnboarding } from './use-complete-onboarding';

export function PairingStepScreen(): ReactNode {
  const completeOnboarding = useCompleteOnboarding();
  const isConnected = useWatchSync().pairing?.state === 'connected';
  return (
    <StepScreen
      stepNumber={2}
      title="Your watch"
      subtitle="It records the game by itself, so your phone can stay in the locker room."
      onSkip={completeOnboarding}
      footer={<Button label={isConnected ? 'Done' : 'Connect it later'} onPress={completeOnboarding} />}
    >
      <View style={styles.illustration}>
        <PairingIllustration isConnected={isConnected} />
      </View>
      <PairingCard />
      <ListSection title="On game day">
        <ListRow icon={Play} title="Tap Start before puck drop" subtitle="Then put your gloves on" />
        <ListRow icon={Timer} title="Skate your shifts" subtitle="The watch tells ice from bench" />
        <ListRow icon={Smartphone} title="End the game" subtitle="It shows up here, shift by shift" />
      </ListSection>
    </StepScreen>
  );
}

const styles = StyleSheet.create({
  illustration: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
});
