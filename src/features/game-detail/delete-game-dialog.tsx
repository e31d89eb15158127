import type { ReactNode } from 'react';
import { useDatabaseWrite } from '../../data/use-database';
import { deleteGame, restoreGame, type StoredGame } from '../../db/game-repository';
import type { Game } from '../../domain/game';
import { getGameTitle } from '../../domain/game-labels';
import { ConfirmDialog } from '../../ui/confirm-dialog';
import { showUndoToast } from '../../ui/undo-toast';
import { useNavigateBack } from '../../ui/use-navigate-back';

export function DeleteGameDialog({ game, onClose }: { game: Game; onClose: () => void }): ReactNode {
  const writeDatabase = useDatabaseWrite();
  const navigateBack = useNavigateBack();

  function confirmDeletion(): void {
    onClose();
    let deletedRecord: StoredGame;
    const isDeleted = writeDatabase((database, now) => {
      deletedRecord = deleteGame(database, game.id, now);
    });
    if (!isDeleted) return;
    navigateBack();
    showUndoToast(game.id, 'Game deleted', () =>
      writeDatabase((database, now) => restoreGame(database, deletedRecord, now)),
    );
  }

  return (
    <ConfirmDialog
      title="Delete this game?"
      message={`“${getGameTitle(game)}” and its shifts will be removed from your history, and from Health Connect if it was synced there.`}
      confirmLabel="Delete"
      onConfirm={confirmDeletion}
      onCancel={onClose}
    />
  );
}
