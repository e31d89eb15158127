import { useQuery } from '@tanstack/react-query';
import { createContext, use, type ReactNode } from 'react';
import { useServices } from '../../services/services-context';
import type { Pairing } from '../../services/watch-client';
import { useInbox, type Inbox } from './use-inbox';
import { usePhoneStateSync } from './use-phone-state-sync';
import { useWatchEvent } from './use-watch-event';
import { useWatchStatus, type WatchStatus } from './use-watch-status';

const NO_WATCH: Pairing = { state: 'no-watch', watchName: null };

export interface WatchSync {
  /** Null until the first check has finished. */
  pairing: Pairing | null;
  checkPairing: () => void;
  inbox: Inbox;
  status: WatchStatus;
}

const WatchSyncContext = createContext<WatchSync | null>(null);

/** Runs every exchange with the watch for as long as the app is open. */
export function WatchSyncProvider({ children }: { children: ReactNode }): ReactNode {
  const { watch } = useServices();
  const inbox = useInbox();
  const status = useWatchStatus();
  const { data, dataUpdatedAt, refetch } = useQuery({
    queryKey: ['pairing'],
    queryFn: () => watch.getPairing().catch(() => NO_WATCH),
  });
  const checkPairing = (): void => void refetch();
  useWatchEvent('pairingChanged', checkPairing);
  usePhoneStateSync(data?.state === 'connected' ? dataUpdatedAt : null);

  return (
    <WatchSyncContext value={{ pairing: data ?? null, checkPairing, inbox, status }}>
      {children}
    </WatchSyncContext>
  );
}

export function useWatchSync(): WatchSync {
  const watchSync = use(WatchSyncContext);
  if (!watchSync) throw new Error('useWatchSync was called outside a WatchSyncProvider');
  return watchSync;
}
