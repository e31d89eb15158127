import ChartNoAxesColumn from 'lucide-react-native/icons/chart-no-axes-column';
import Flame from 'lucide-react-native/icons/flame';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Lock from 'lucide-react-native/icons/lock';
import Radar from 'lucide-react-native/icons/radar';
import Scale from 'lucide-react-native/icons/scale';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '../../ui/button';
import { Icon } from '../../ui/icon';
import { ListRow } from '../../ui/list';
import { openPaywall } from '../paywall/use-pro-access';
import { SectionCard } from './section-card';

const SECTIONS = [
  { icon: Radar, title: 'Effort', subtitle: 'A 0–100 score on five axes' },
  { icon: Scale, title: 'Work to rest', subtitle: 'Your ice time against your bench time' },
  { icon: Flame, title: 'Calories', subtitle: 'From your heart rate and profile' },
  { icon: HeartPulse, title: 'Recovery on the bench', subtitle: 'Every rest rated, with coaching' },
  { icon: ChartNoAxesColumn, title: 'Against your average', subtitle: 'This game next to your last ten' },
  { icon: Hourglass, title: 'Late against early', subtitle: 'Whether your legs held up' },
];

export function LockedSections(): ReactNode {
  return (
    <SectionCard title="More about this game" caption="Part of Pro. One purchase, no subscription.">
      <View>
        {SECTIONS.map((section) => (
          <ListRow
            key={section.title}
            {...section}
            trailing={<Icon icon={Lock} size={18} />}
            onPress={openPaywall}
          />
        ))}
      </View>
      <Button label="Unlock Pro" onPress={openPaywall} />
    </SectionCard>
  );
}
