import type { ReactNode } from 'react';
import { EmptyState } from '../../ui/empty-state';
import { RinkIllustration } from '../../ui/rink-illustration';
import { WatchChip } from '../watch-sync/watch-chip';

export function EmptyHistory(): ReactNode {
  return (
    <EmptyState
      illustration={<RinkIllustration />}
      title={'No games yet —\nstart one from your watch.'}
      message="Tap Start before puck drop. Your shifts show up here after the game."
    >
      <WatchChip isDetailed />
    </EmptyState>
  );
}
