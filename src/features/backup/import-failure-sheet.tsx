import FileX from 'lucide-react-native/icons/file-x';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { Button } from '../../ui/button';
import { Notice } from '../../ui/notice';
import { Text } from '../../ui/text';
import { MessageSheet } from '../file-task/message-sheet';
import { BackupError } from './backup-error';
import { describeImportFailure } from './import-failure-text';

export function ImportFailureSheet({ error, onClose }: { error: unknown; onClose: () => void }): ReactNode {
  return (
    <MessageSheet
      icon={FileX}
      iconColor="error"
      {...describeImportFailure(error)}
      onClose={onClose}
      buttons={<Button label="OK" onPress={onClose} />}
    >
      {error instanceof BackupError && error.path !== null && (
        <Text variant="caption">Details: {error.path} is not valid</Text>
      )}
      <Notice
        icon={ShieldCheck}
        iconColor="success"
        background="surfaceElevated"
        title="Nothing was changed"
      />
    </MessageSheet>
  );
}
