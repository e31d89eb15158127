import Download from 'lucide-react-native/icons/download';
import ListFilter from 'lucide-react-native/icons/list-filter';
import Lock from 'lucide-react-native/icons/lock';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactNode } from 'react';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { ListRow, ListSection } from '../../ui/list';
import { openPaywall } from '../paywall/use-pro-access';

export function LockedSeasons(): ReactNode {
  return (
    <>
      <EmptyState
        icon={Trophy}
        title="Seasons are part of Pro"
        message="Group your games into leagues, playoffs and tournaments, and watch your progress."
      >
        <Button icon={Lock} label="Unlock Pro" onPress={openPaywall} />
      </EmptyState>
      <ListSection>
        <ListRow
          icon={TrendingUp}
          title="Six trends, game by game"
          subtitle="Ice time, speed, distance, heart rate, effort, shifts"
        />
        <ListRow
          icon={ListFilter}
          title="Totals for each season"
          subtitle="And History filtered to just its games"
        />
        <ListRow icon={Download} title="Season log as CSV" subtitle="For your coach or your spreadsheet" />
      </ListSection>
    </>
  );
}
