import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useDatabaseWrite } from '../../data/use-database';
import { assignGames } from '../../db/season-assignment';
import { joinCaption } from '../../domain/format';
import type { Game } from '../../domain/game';
import { formatGameStart, getGameTitle } from '../../domain/game-labels';
import { Button } from '../../ui/button';
import { Icon } from '../../ui/icon';
import { ListRow } from '../../ui/list';
import { Text } from '../../ui/text';
import { GameListSheet } from '../history/game-list-sheet';
import type { SeasonProps } from './season-gate';

/** Adds games to a season and removes them. Nothing changes until Save, so a cleared check moves no game. */
export function SeasonGamesSheet({ season, onClose }: SeasonProps & { onClose: () => void }): ReactNode {
  const writeDatabase = useDatabaseWrite();
  const [toggledGames, setToggledGames] = useState<Game[]>([]);
  const [hasSaveFailed, setHasSaveFailed] = useState(false);

  function saveChanges(): void {
    const addedIds = toggledGames.filter(({ seasonId }) => seasonId !== season.id).map(({ id }) => id);
    const removedIds = toggledGames.filter(({ seasonId }) => seasonId === season.id).map(({ id }) => id);
    const isSaved = writeDatabase((database, now) => {
      assignGames(database, addedIds, season.id, now);
      assignGames(database, removedIds, null, now);
    });
    if (isSaved) onClose();
    else setHasSaveFailed(true);
  }

  function renderRow(game: Game): ReactElement {
    const isToggled = toggledGames.some(({ id }) => id === game.id);
    const isMember = game.seasonId === season.id;
    const isChecked = isToggled ? !isMember : isMember;
    return (
      <ListRow
        role="checkbox"
        aria-checked={isChecked}
        title={getGameTitle(game)}
        subtitle={joinCaption(formatGameStart(game, 'EEE d MMM yyyy'), game.seasonName)}
        trailing={<Icon icon={isChecked ? SquareCheck : Square} color={isChecked ? 'primary' : undefined} />}
        onPress={() =>
          setToggledGames(
            isToggled ? toggledGames.filter(({ id }) => id !== game.id) : [...toggledGames, game],
          )
        }
      />
    );
  }

  return (
    <GameListSheet
      title="Choose games"
      renderRow={renderRow}
      onClose={onClose}
      footer={
        <>
          {hasSaveFailed && (
            <Text variant="caption" color="error" aria-live="polite" isCentered>
              Could not save. Check that your phone has free storage.
            </Text>
          )}
          <Button label="Save" onPress={saveChanges} />
        </>
      }
    />
  );
}
