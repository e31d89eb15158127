import ChartLine from 'lucide-react-native/icons/chart-line';
import ListChecks from 'lucide-react-native/icons/list-checks';
import { useState, type ReactNode } from 'react';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { SeasonGamesSheet } from './season-games-sheet';
import type { SeasonProps } from './season-gate';

/** Stands in for the games of a season that has none. `children` are further actions. */
export function EmptySeason({ season, children }: SeasonProps & { children?: ReactNode }): ReactNode {
  const [isChoosingGames, setIsChoosingGames] = useState(false);
  return (
    <EmptyState
      icon={ChartLine}
      title="No games in this season"
      message="New games within its dates join it as you play. You can add the ones you already have."
    >
      <Button
        variant="secondary"
        icon={ListChecks}
        label="Choose games"
        onPress={() => setIsChoosingGames(true)}
      />
      {children}
      {isChoosingGames && <SeasonGamesSheet season={season} onClose={() => setIsChoosingGames(false)} />}
    </EmptyState>
  );
}
