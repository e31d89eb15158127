import type { ReactNode } from 'react';
import { BackupReminder } from '../backup/backup-reminder';
import { LiveGameNotice } from '../watch-sync/live-game-notice';
import { SyncProblemNotices } from '../watch-sync/sync-problem-notices';

export function HistoryNotices(): ReactNode {
  return (
    <>
      <LiveGameNotice />
      <SyncProblemNotices isDismissible />
      <BackupReminder />
    </>
  );
}
