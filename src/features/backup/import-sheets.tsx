import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import FileX from 'lucide-react-native/icons/file-x';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { formatCount } from '../../domain/format';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { Notice } from '../../ui/notice';
import { Stat, StatRow } from '../../ui/stat';
import { MessageSheet } from '../file-task/message-sheet';
import type { DeletionConflicts, ImportResult } from './import-backup';
import { describeImportFailure } from './import-failure-text';

function joinSentences(...sentences: (string | false)[]): string {
  return sentences.filter(Boolean).join(' ');
}

interface DeletedGamesSheetProps {
  conflicts: DeletionConflicts;
  onAnswer: (areGamesKept: boolean) => void;
  onCancel: () => void;
}

export function DeletedGamesSheet({ conflicts, onAnswer, onCancel }: DeletedGamesSheetProps): ReactNode {
  const backupGameCount = conflicts.deletedOnPhone.length;
  const phoneGameCount = conflicts.deletedInBackup.length;
  const games = formatCount(backupGameCount + phoneGameCount, 'deleted game');
  return (
    <MessageSheet
      icon={ArchiveRestore}
      iconColor="warning"
      title={`Restore ${games}?`}
      message={joinSentences(
        backupGameCount > 0 &&
          `The backup has ${formatCount(backupGameCount, 'game')} that you have since deleted.`,
        phoneGameCount > 0 &&
          `This phone has ${formatCount(phoneGameCount, 'game')} that you deleted before making the backup.`,
        'Everything else is imported either way.',
      )}
      onClose={onCancel}
      buttons={
        <>
          <Button label="Restore" onPress={() => onAnswer(true)} />
          <Button
            variant={phoneGameCount > 0 ? 'destructive' : 'text'}
            label={phoneGameCount > 0 ? 'Delete here too' : 'Leave deleted'}
            onPress={() => onAnswer(false)}
          />
        </>
      }
    />
  );
}

function describeImportResult(result: ImportResult, hiddenGameCount: number): string {
  const { skippedGameCount, changedSeasonCount, isProfileRestored, partNumber } = result;
  const message = joinSentences(
    isProfileRestored && 'Your profile is restored.',
    changedSeasonCount > 0 &&
      `${formatCount(changedSeasonCount, 'season was', 'seasons were')} added or updated.`,
    skippedGameCount > 0 && 'Skipped games were already here, or stay deleted.',
    hiddenGameCount > 0 && `History shows your newest games; Pro shows the other ${hiddenGameCount} too.`,
    partNumber !== null && `This was part ${partNumber} of a large backup. Import the other parts too.`,
  );
  return message || 'This phone now has everything in the backup.';
}

interface ImportResultSheetProps {
  result: ImportResult;
  hiddenGameCount: number;
  onClose: () => void;
}

export function ImportResultSheet({ result, hiddenGameCount, onClose }: ImportResultSheetProps): ReactNode {
  return (
    <MessageSheet
      icon={CircleCheck}
      iconColor="success"
      title="Backup imported"
      message={describeImportResult(result, hiddenGameCount)}
      onClose={onClose}
      buttons={<Button label="Done" onPress={onClose} />}
    >
      <Card background="surfaceElevated">
        <StatRow>
          <Stat label="Games added" value={String(result.addedGameCount)} color="primary" />
          <Stat label="Updated" value={String(result.updatedGameCount)} />
          <Stat label="Skipped" value={String(result.skippedGameCount)} />
          {result.removedGameCount > 0 && <Stat label="Deleted" value={String(result.removedGameCount)} />}
        </StatRow>
      </Card>
    </MessageSheet>
  );
}

export function ImportFailureSheet({ error, onClose }: { error: unknown; onClose: () => void }): ReactNode {
  return (
    <MessageSheet
      icon={FileX}
      iconColor="error"
      {...describeImportFailure(error)}
      onClose={onClose}
      buttons={<Button label="OK" onPress={onClose} />}
    >
      <Notice
        icon={ShieldCheck}
        iconColor="success"
        background="surfaceElevated"
        title="Nothing was changed"
      />
    </MessageSheet>
  );
}
