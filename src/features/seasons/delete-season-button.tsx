import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { useDatabaseWrite } from '../../data/use-database';
import { updateSeason } from '../../db/season-repository';
import { ConfirmDialog } from '../../ui/confirm-dialog';
import { IconButton } from '../../ui/icon-button';
import { showUndoToast } from '../../ui/undo-toast';
import { useNavigateBack } from '../../ui/use-navigate-back';
import type { SeasonProps } from './season-gate';

export function DeleteSeasonButton({ season }: SeasonProps): ReactNode {
  const writeDatabase = useDatabaseWrite();
  const navigateBack = useNavigateBack();
  const [isConfirming, setIsConfirming] = useState(false);

  function restoreSeason(): void {
    writeDatabase((database, now) => updateSeason(database, season.id, { deletedAt: null }, now));
  }

  function deleteSeason(): void {
    setIsConfirming(false);
    if (!writeDatabase((database, now) => updateSeason(database, season.id, { deletedAt: now }, now))) return;
    navigateBack();
    showUndoToast(season.id, 'Season deleted', restoreSeason);
  }

  return (
    <>
      <IconButton icon={Trash} label="Delete season" onPress={() => setIsConfirming(true)} />
      {isConfirming && (
        <ConfirmDialog
          title={`Delete “${season.name}”?`}
          message="Its games stay in History, without a season."
          confirmLabel="Delete"
          onConfirm={deleteSeason}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
