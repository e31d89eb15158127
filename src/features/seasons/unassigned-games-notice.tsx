import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import type { ReactNode } from 'react';
import { useDatabaseQuery, useDatabaseWrite } from '../../data/use-database';
import { assignUnassignedGames, countUnassignedGames } from '../../db/season-assignment';
import { formatCount } from '../../domain/format';
import { Button } from '../../ui/button';
import { Notice } from '../../ui/notice';
import type { SeasonProps } from './season-gate';

/** Offers the games within the season's dates that have no season, since creating a season moves no game. */
export function UnassignedGamesNotice({ season }: SeasonProps): ReactNode {
  const writeDatabase = useDatabaseWrite();
  const gameCount = useDatabaseQuery(['unassigned-game-count', season], (database) =>
    countUnassignedGames(database, season),
  );
  if (gameCount === 0) return null;
  return (
    <Notice
      icon={CalendarPlus}
      title={`${formatCount(gameCount, 'game has', 'games have')} no season`}
      message="Played within this season’s dates"
    >
      <Button
        label={`Add ${formatCount(gameCount, 'game')}`}
        onPress={() => writeDatabase((database, now) => assignUnassignedGames(database, season, now))}
      />
    </Notice>
  );
}
