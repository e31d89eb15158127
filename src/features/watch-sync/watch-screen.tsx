import Vibrate from 'lucide-react-native/icons/vibrate';
import type { ReactNode } from 'react';
import { useDatabaseWrite } from '../../data/use-database';
import { useSetting } from '../../data/use-setting';
import { savePreference } from '../../db/profile-repository';
import { TARGET_SHIFT_OPTIONS_SEC } from '../../domain/preferences';
import { ListSection } from '../../ui/list';
import { SegmentedControl } from '../../ui/segmented-control';
import { StackScreen } from '../../ui/stack-screen';
import { SwitchRow } from '../../ui/switch-row';
import { PairingCard } from './pairing-card';
import { SyncProblemNotices } from './sync-problem-notices';

const TARGET_OPTIONS = [
  { value: null, label: 'Off' },
  ...TARGET_SHIFT_OPTIONS_SEC.map((value) => ({ value, label: `${value} s` })),
];

export function WatchScreen(): ReactNode {
  const { targetShiftSec, hapticOn } = useSetting('preferences');
  const writeDatabase = useDatabaseWrite();
  return (
    <StackScreen title="Watch">
      <PairingCard />
      <SyncProblemNotices />
      <SegmentedControl
        label="Target shift length"
        hint="The ring on your watch fills as a shift nears the target."
        options={TARGET_OPTIONS}
        value={targetShiftSec.value}
        onChange={(value) =>
          writeDatabase((database, now) => savePreference(database, 'targetShiftSec', value, now))
        }
      />
      <ListSection>
        <SwitchRow
          icon={Vibrate}
          title="Vibrate at the target"
          subtitle="Two pulses, then one every 15 s"
          isOn={hapticOn.value}
          onChange={(isOn) =>
            writeDatabase((database, now) => savePreference(database, 'hapticOn', isOn, now))
          }
        />
      </ListSection>
    </StackScreen>
  );
}
