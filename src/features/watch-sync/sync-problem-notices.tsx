import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useDatabaseWrite } from '../../data/use-database';
import { useSetting } from '../../data/use-setting';
import { writeSetting } from '../../db/settings-repository';
import { formatCount } from '../../domain/format';
import { Button } from '../../ui/button';
import { Notice } from '../../ui/notice';
import { useWatchSync } from './watch-sync-provider';

const WARNING = { icon: TriangleAlert, iconColor: 'warning', background: 'surface' } as const;

const UNREADABLE_GAME_MESSAGES = {
  'newer-version': 'Your watch has a newer version of Shift Tracker. Update this app to see everything.',
  invalid: 'What the watch sent is damaged. This phone keeps it and tries again after each update.',
};

/** With `isDismissible` the player can hide unreadable games here; the Watch screen always lists them. */
export function SyncProblemNotices({ isDismissible }: { isDismissible?: boolean }): ReactNode {
  const { inbox, status } = useWatchSync();
  const writeDatabase = useDatabaseWrite();
  const dismissedIds = useSetting('dismissedMessageIds');
  const messages = inbox.unreadableMessages.filter(
    ({ messageId }) => !isDismissible || !dismissedIds.includes(messageId),
  );
  const problem = messages.some((message) => message.problem === 'newer-version')
    ? 'newer-version'
    : 'invalid';

  function dismissMessages(): void {
    const messageIds = inbox.unreadableMessages.map(({ messageId }) => messageId);
    writeDatabase((database) => writeSetting(database, 'dismissedMessageIds', messageIds));
  }

  return (
    <>
      {inbox.hasFailed && (
        <Notice
          {...WARNING}
          title="A game could not be saved"
          message="It is not lost. Free some storage on this phone, then try again."
        >
          <Button variant="secondary" label="Try again" onPress={inbox.drainInbox} />
        </Notice>
      )}
      {messages.length > 0 && (
        <Notice
          {...WARNING}
          title={`${formatCount(messages.length, 'game')} could not be read`}
          message={UNREADABLE_GAME_MESSAGES[problem]}
        >
          {isDismissible && <Button variant="secondary" label="Hide" onPress={dismissMessages} />}
        </Notice>
      )}
      {status.problem && messages.length === 0 && (
        <Notice
          {...WARNING}
          title="Your watch’s status could not be read"
          message="Update Shift Tracker on both the phone and the watch."
        />
      )}
    </>
  );
}
