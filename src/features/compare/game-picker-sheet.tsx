import type { ReactNode } from 'react';
import { formatDuration, joinCaption } from '../../domain/format';
import { formatGameStart, getGameTitle } from '../../domain/game-labels';
import { OptionRow } from '../../ui/option-row';
import { GameListSheet } from '../history/game-list-sheet';

interface GamePickerSheetProps {
  title: string;
  selectedGameId: string;
  onSelect: (gameId: string) => void;
  onClose: () => void;
}

export function GamePickerSheet({
  title,
  selectedGameId,
  onSelect,
  onClose,
}: GamePickerSheetProps): ReactNode {
  return (
    <GameListSheet
      title={title}
      onClose={onClose}
      renderRow={(game) => (
        <OptionRow
          title={getGameTitle(game)}
          subtitle={joinCaption(
            formatGameStart(game, 'EEE d MMM yyyy'),
            `${formatDuration(game.summary.toiSec)} on ice`,
          )}
          isSelected={game.id === selectedGameId}
          onPress={() => {
            onClose();
            onSelect(game.id);
          }}
        />
      )}
    />
  );
}
