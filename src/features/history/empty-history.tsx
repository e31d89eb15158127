import type { ReactNode } from 'react';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { RinkIllustration } from '../../ui/rink-illustration';
import { useBackupImport } from '../backup/use-backup-import';
import { WatchChip } from '../watch-sync/watch-chip';

export function EmptyHistory(): ReactNode {
  const { startImport } = useBackupImport();
  return (
    <EmptyState
      illustration={<RinkIllustration />}
      title={'No games yet —\nstart one from your watch.'}
      message="Tap Start before puck drop. Your shifts show up here after the game."
    >
      <WatchChip isDetailed />
      <Button variant="text" label="Restore from a backup" onPress={startImport} />
    </EmptyState>
  );
}
