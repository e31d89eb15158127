import { useMutation } from '@tanstack/react-query';
import { useMachine } from '@xstate/react';
import { useState } from 'react';
import { useDatabaseWrite } from '../../data/use-database';
import { readSetting, writeSetting } from '../../db/settings-repository';
import { mergePreferences, type Preferences } from '../../domain/preferences';
import { parseStatusMessage, type MessageProblem, type StatusMessage } from '../../domain/watch-messages';
import { useServices } from '../../services/services-context';
import { liveGameMachine } from './live-game-machine';
import { useWatchEvent } from './use-watch-event';

export interface WatchStatus extends Pick<StatusMessage, 'state' | 'game' | 'pendingGameCount'> {
  /** Why the watch's latest status could not be read. */
  problem: MessageProblem | null;
}

/** Follows the watch's status messages, and takes over the preferences that were changed on the watch. */
export function useWatchStatus(): WatchStatus {
  const { database, watch, clock } = useServices();
  const writeDatabase = useDatabaseWrite();
  const [snapshot, send] = useMachine(liveGameMachine);
  const [problem, setProblem] = useState<MessageProblem | null>(null);
  const [pendingGameCount, setPendingGameCount] = useState(0);

  function storePreferences(watchPreferences: Preferences): void {
    const storedPreferences = readSetting(database, 'preferences');
    const preferences = mergePreferences(storedPreferences, watchPreferences);
    // A status arrives every minute of a game, and each write makes every screen read again.
    if (JSON.stringify(preferences) === JSON.stringify(storedPreferences)) return;
    writeDatabase((transaction) => writeSetting(transaction, 'preferences', preferences));
  }

  function applyStatus(body: string, receivedAtMs: number): void {
    const parsed = parseStatusMessage(body);
    setProblem('problem' in parsed ? parsed.problem : null);
    if ('problem' in parsed) return;
    const status = parsed.message;
    send({ type: 'STATUS_RECEIVED', status, ageMs: Date.parse(clock.getCurrentInstant()) - receivedAtMs });
    setPendingGameCount(status.pendingGameCount);
    storePreferences(status.preferences);
  }

  const { mutate: readStatus } = useMutation({
    mutationFn: () => watch.readLatestStatus(),
    onSuccess: (latest) => latest && applyStatus(latest.body, latest.receivedAtMs),
  });
  useWatchEvent('statusReceived', () => readStatus());

  return { state: snapshot.value, game: snapshot.context.game, pendingGameCount, problem };
}
