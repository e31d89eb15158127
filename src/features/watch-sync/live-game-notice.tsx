import Activity from 'lucide-react-native/icons/activity';
import Flag from 'lucide-react-native/icons/flag';
import Pause from 'lucide-react-native/icons/pause';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactNode } from 'react';
import { useDatabaseQuery } from '../../data/use-database';
import { isGameKnown } from '../../db/game-repository';
import { formatCount, formatDuration, joinCaption } from '../../domain/format';
import { Notice } from '../../ui/notice';
import { useWatchSync } from './watch-sync-provider';

const STATE_NOTICES = {
  live: { icon: Activity, title: 'Game in progress' },
  paused: { icon: Pause, title: 'Game paused' },
  ended: { icon: Flag, title: 'Game over, on its way from your watch' },
};

/** Shows the game on the watch from Start until it is in History. */
export function LiveGameNotice(): ReactNode {
  const { status, inbox } = useWatchSync();
  const { state, game } = status;
  const hasArrived = useDatabaseQuery(['is-game-known', game?.id], (database) =>
    game ? isGameKnown(database, game.id) : false,
  );

  if (inbox.receivingCount > 0) {
    return <Notice icon={RefreshCw} title={`Receiving ${formatCount(inbox.receivingCount, 'game')}`} />;
  }
  if (state === 'idle' || !game || hasArrived) return null;
  const totals = joinCaption(formatCount(game.shiftCount, 'shift'), `${formatDuration(game.toiSec)} on ice`);
  return <Notice {...STATE_NOTICES[state]} message={game.shiftCount > 0 ? totals : 'No shift yet'} />;
}
