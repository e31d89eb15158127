import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactNode } from 'react';
import { findSeasonForDate } from '../../domain/season';
import { Button } from '../../ui/button';
import { Chip } from '../../ui/chip';
import { EmptyState } from '../../ui/empty-state';
import { TabScreen } from '../../ui/tab-screen';
import { useIsPro } from '../paywall/use-pro-access';
import { LockedSeasons } from './locked-seasons';
import { SeasonCard } from './season-card';
import { useSeasons } from './use-seasons';
import { useToday } from './use-today';

const TITLE = 'Seasons';

function openNewSeason(): void {
  router.navigate('/season/new');
}

function SeasonList(): ReactNode {
  const seasons = useSeasons();
  const currentSeason = findSeasonForDate(seasons, useToday());

  if (seasons.length === 0) {
    return (
      <TabScreen title={TITLE}>
        <EmptyState
          icon={Trophy}
          title="No seasons yet"
          message="Create one for your league, the playoffs or a tournament. Games within its dates join it as you play."
        >
          <Button icon={Plus} label="New season" onPress={openNewSeason} />
        </EmptyState>
      </TabScreen>
    );
  }

  return (
    <TabScreen
      title={TITLE}
      action={<Chip icon={Plus} iconColor="primary" label="New season" onPress={openNewSeason} />}
    >
      {seasons.map((season) => (
        <SeasonCard key={season.id} season={season} isCurrent={season === currentSeason} />
      ))}
    </TabScreen>
  );
}

export function SeasonsScreen(): ReactNode {
  if (useIsPro()) return <SeasonList />;
  return (
    <TabScreen title={TITLE}>
      <LockedSeasons />
    </TabScreen>
  );
}
