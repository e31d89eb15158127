import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { formatCount } from '../../domain/format';
import { formatGameStart, getGameTitle } from '../../domain/game-labels';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { ListRow } from '../../ui/list';
import { SPACING } from '../../ui/tokens';
import { MessageSheet } from '../file-task/message-sheet';
import type { DeletionConflicts } from './import-backup';

const MAX_LISTED_GAME_COUNT = 3;

function describeConflicts({ deletedOnPhone, deletedInBackup }: DeletionConflicts): string {
  return [
    deletedOnPhone.length > 0 &&
      `The backup has ${formatCount(deletedOnPhone.length, 'game')} that you have since deleted.`,
    deletedInBackup.length > 0 &&
      `This phone has ${formatCount(deletedInBackup.length, 'game')} that you deleted before making the backup.`,
    'Everything else is imported either way.',
  ]
    .filter(Boolean)
    .join(' ');
}

interface DeletedGamesSheetProps {
  conflicts: DeletionConflicts;
  onAnswer: (areGamesKept: boolean) => void;
  onCancel: () => void;
}

export function DeletedGamesSheet({ conflicts, onAnswer, onCancel }: DeletedGamesSheetProps): ReactNode {
  const { deletedOnPhone, deletedInBackup, findGameById } = conflicts;
  const tombstones = [...deletedInBackup, ...deletedOnPhone];
  const listedGames = tombstones.slice(0, MAX_LISTED_GAME_COUNT).flatMap(({ id }) => findGameById(id) ?? []);
  const unlistedCount = tombstones.length - listedGames.length;
  const isDestructive = deletedInBackup.length > 0;
  const keepLabel = isDestructive ? 'Keep' : 'Restore';
  return (
    <MessageSheet
      icon={ArchiveRestore}
      iconColor="warning"
      title={`${keepLabel} ${formatCount(tombstones.length, 'deleted game')}?`}
      message={describeConflicts(conflicts)}
      onClose={onCancel}
      buttons={
        <>
          <Button label={keepLabel} onPress={() => onAnswer(true)} />
          <Button
            variant={isDestructive ? 'destructive' : 'text'}
            label={isDestructive ? 'Delete here too' : 'Leave deleted'}
            onPress={() => onAnswer(false)}
          />
        </>
      }
    >
      <Card background="surfaceElevated" style={styles.games}>
        {listedGames.map((game) => (
          <ListRow
            key={game.id}
            title={getGameTitle(game)}
            subtitle={formatGameStart(game, 'EEE d MMM yyyy')}
          />
        ))}
        {unlistedCount > 0 && <ListRow color="textSecondary" title={`and ${unlistedCount} more`} />}
      </Card>
    </MessageSheet>
  );
}

const styles = StyleSheet.create({ games: { paddingVertical: SPACING.xs, gap: 0 } });
