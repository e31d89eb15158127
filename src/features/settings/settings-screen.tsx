import { router } from 'expo-router';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Info from 'lucide-react-native/icons/info';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import packageJson from '../../../package.json';
import { ListRow, ListSection } from '../../ui/list';
import { TabScreen } from '../../ui/tab-screen';
import { DataSection } from '../backup/data-section';
import { HealthSection } from '../health-sync/health-section';
import { useIsPro } from '../paywall/use-pro-access';
import { ProfileRow } from '../profile/profile-row';
import { WatchRow } from '../watch-sync/watch-row';
import { UnitsRow } from './units-row';
import { UnlockSection } from './unlock-section';

export function SettingsScreen(): ReactNode {
  const isPro = useIsPro();
  return (
    <TabScreen title="Settings">
      <ListSection title="You">
        <ProfileRow />
        <WatchRow />
        <UnitsRow />
        {isPro && <ListRow icon={BadgeCheck} title="Pro unlocked" subtitle="Thanks for your support" />}
      </ListSection>
      {!isPro && <UnlockSection />}
      <HealthSection />
      <DataSection />
      <ListSection title="About">
        <ListRow
          icon={ShieldCheck}
          title="Privacy"
          subtitle="No account, no server, no analytics"
          onPress={() => router.navigate('/privacy')}
        />
        <ListRow icon={Info} title="Shift Tracker" subtitle={`Version ${packageJson.version}`} />
      </ListSection>
    </TabScreen>
  );
}
