import { router } from 'expo-router';
import Watch from 'lucide-react-native/icons/watch';
import type { ReactNode } from 'react';
import { formatCount, joinCaption } from '../../domain/format';
import { ListRow } from '../../ui/list';
import { describePairing } from './pairing-text';
import { useWatchSync } from './watch-sync-provider';

/** The Settings row that leads to the Watch screen. */
export function WatchRow(): ReactNode {
  const { pairing, status } = useWatchSync();
  const queueText =
    status.pendingGameCount > 0
      ? `${formatCount(status.pendingGameCount, 'game')} waiting`
      : 'nothing waiting';
  return (
    <ListRow
      icon={Watch}
      title={pairing?.watchName ?? 'Watch'}
      subtitle={joinCaption(
        describePairing(pairing).shortLabel,
        pairing?.state === 'connected' ? queueText : null,
      )}
      onPress={() => router.navigate('/watch')}
    />
  );
}
