import { useMachine } from '@xstate/react';
import { useEffect } from 'react';
import { useDatabaseRefresh } from '../../data/use-database';
import { formatCount } from '../../domain/format';
import { useServices } from '../../services/services-context';
import { showToast } from '../../ui/show-toast';
import { inboxMachine } from './inbox-machine';
import type { UnreadableMessage } from './receive-messages';
import { useWatchEvent } from './use-watch-event';

export interface Inbox {
  /** The number of games that are being stored now. */
  receivingCount: number;
  unreadableMessages: UnreadableMessage[];
  hasFailed: boolean;
  drainInbox: () => void;
}

export function useInbox(): Inbox {
  const refreshQueries = useDatabaseRefresh();
  const [snapshot, send, actor] = useMachine(inboxMachine, { input: useServices() });
  const { messageIds, unreadableMessages, hasFailed } = snapshot.context;
  const drainInbox = (): void => send({ type: 'DRAIN' });

  useWatchEvent('gameReceived', drainInbox);
  useEffect(() => {
    const subscription = actor.on('received', ({ newGameIds }) => {
      if (newGameIds.length === 0) return;
      refreshQueries();
      showToast(`${formatCount(newGameIds.length, 'new game')} from your watch`, { id: 'new-games' });
    });
    return () => subscription.unsubscribe();
  }, [actor, refreshQueries]);

  const isUnreadable = (id: string): boolean => unreadableMessages.some(({ messageId }) => messageId === id);
  const receivingCount = messageIds.filter((id) => !isUnreadable(id)).length;
  return { receivingCount, unreadableMessages, hasFailed, drainInbox };
}
