import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { useDatabaseQuery } from '../../data/use-database';
import { countHiddenGames } from '../../db/access';
import { formatCount } from '../../domain/format';
import { Notice } from '../../ui/notice';
import { openPaywall } from '../paywall/use-pro-access';

export function HiddenGamesNotice(): ReactNode {
  const hiddenGameCount = useDatabaseQuery(['hidden-game-count'], countHiddenGames);
  if (hiddenGameCount === 0) return null;
  return (
    <Notice
      icon={Lock}
      title="Unlock to keep all games"
      message={`${formatCount(hiddenGameCount, 'older game is', 'older games are')} saved on this phone`}
      onPress={openPaywall}
    />
  );
}
