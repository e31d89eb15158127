import { router } from 'expo-router';
import Watch from 'lucide-react-native/icons/watch';
import { useEffect, useState, type ReactNode } from 'react';
import { useDatabaseQuery } from '../../data/use-database';
import { findLatestReceivedAt } from '../../db/game-queries';
import { useServices } from '../../services/services-context';
import { Chip } from '../../ui/chip';
import { describePairing } from './pairing-text';
import { useWatchSync } from './watch-sync-provider';

const MINUTE_MS = 60_000;

/** Returns "Synced 2 min ago" for an hour after a game arrived, and null otherwise. */
function useRecentSyncLabel(): string | null {
  const { clock } = useServices();
  const receivedAt = useDatabaseQuery(['latest-received-at'], findLatestReceivedAt);
  const [now, setNow] = useState(() => clock.getCurrentInstant());
  useEffect(() => {
    const timer = setInterval(() => setNow(clock.getCurrentInstant()), MINUTE_MS);
    return () => clearInterval(timer);
  }, [clock]);

  if (receivedAt === null) return null;
  const elapsedMin = Math.floor((Date.parse(now) - Date.parse(receivedAt)) / MINUTE_MS);
  if (elapsedMin >= 60) return null;
  return elapsedMin < 1 ? 'Synced just now' : `Synced ${elapsedMin} min ago`;
}

export function WatchChip({ isDetailed }: { isDetailed?: boolean }): ReactNode {
  const { pairing } = useWatchSync();
  const syncLabel = useRecentSyncLabel();
  const { shortLabel, title, color } = describePairing(pairing);
  const label = isDetailed ? title : ((pairing?.state === 'connected' ? syncLabel : null) ?? shortLabel);
  return (
    <Chip
      icon={Watch}
      iconColor={color}
      label={label}
      accessibilityLabel={`Watch: ${label}`}
      onPress={() => router.navigate('/watch')}
    />
  );
}
