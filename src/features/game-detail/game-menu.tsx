import { router } from 'expo-router';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import GitCompareArrows from 'lucide-react-native/icons/git-compare-arrows';
import Lock from 'lucide-react-native/icons/lock';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import Trophy from 'lucide-react-native/icons/trophy';
import { useState, type ReactNode } from 'react';
import { useDatabaseWrite } from '../../data/use-database';
import { updateGame } from '../../db/game-repository';
import type { Game } from '../../domain/game';
import { Icon } from '../../ui/icon';
import { IconButton } from '../../ui/icon-button';
import { ListRow } from '../../ui/list';
import { Sheet } from '../../ui/sheet';
import { openAddShift } from '../corrections/correction-routes';
import { useIsPro, useProAction } from '../paywall/use-pro-access';
import { SeasonPickerSheet } from '../seasons/season-picker-sheet';
import { DeleteGameDialog } from './delete-game-dialog';

export function GameMenu({ game }: { game: Game }): ReactNode {
  const isPro = useIsPro();
  const writeDatabase = useDatabaseWrite();
  const [overlay, setOverlay] = useState<'menu' | 'season' | 'delete' | null>(null);
  const closeOverlay = (): void => setOverlay(null);
  const openSeasonPicker = useProAction(() => setOverlay('season'));
  const openCompare = useProAction(() =>
    router.navigate({ pathname: '/compare', params: { first: game.id } }),
  );
  const lock = isPro ? null : <Icon icon={Lock} size={18} />;

  function closeAndRun(action: () => void): void {
    closeOverlay();
    action();
  }

  return (
    <>
      <IconButton icon={EllipsisVertical} label="More options" onPress={() => setOverlay('menu')} />
      {overlay === 'menu' && (
        <Sheet onClose={closeOverlay}>
          <ListRow
            icon={Trophy}
            title="Assign season"
            subtitle={isPro ? (game.seasonName ?? 'No season') : 'Part of Pro'}
            trailing={lock}
            onPress={() => closeAndRun(openSeasonPicker)}
          />
          <ListRow
            icon={GitCompareArrows}
            title="Compare with another game"
            subtitle={isPro ? undefined : 'Part of Pro'}
            trailing={lock}
            onPress={() => closeAndRun(openCompare)}
          />
          <ListRow
            icon={Plus}
            title="Add a missed shift"
            trailing={null}
            onPress={() => closeAndRun(() => openAddShift(game.id))}
          />
          <ListRow
            icon={Trash}
            color="error"
            title="Delete game"
            trailing={null}
            onPress={() => setOverlay('delete')}
          />
        </Sheet>
      )}
      {overlay === 'season' && (
        <SeasonPickerSheet
          title="Assign season"
          noSeasonLabel="No season"
          selectedSeasonId={game.seasonName === null ? null : game.seasonId}
          onSelect={(seasonId) =>
            writeDatabase((database, now) => updateGame(database, game.id, { seasonId }, now))
          }
          onClose={closeOverlay}
        />
      )}
      {overlay === 'delete' && <DeleteGameDialog game={game} onClose={closeOverlay} />}
    </>
  );
}
