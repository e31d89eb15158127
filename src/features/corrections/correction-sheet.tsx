import Merge from 'lucide-react-native/icons/merge';
import MoveHorizontal from 'lucide-react-native/icons/move-horizontal';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { formatDuration } from '../../domain/format';
import { countRecordedSeconds } from '../../domain/samples';
import { listGaps } from '../../domain/shift-bounds';
import { ListRow } from '../../ui/list';
import { Sheet } from '../../ui/sheet';
import type { GameDetail } from '../game-detail/game-gate';
import { openAddShift, openAdjustShift } from './correction-routes';
import { useCorrection } from './use-correction';

interface CorrectionSheetProps {
  detail: GameDetail;
  index: number;
  onClose: () => void;
}

export function CorrectionSheet({
  detail: { game, samples, shifts },
  index,
  onClose,
}: CorrectionSheetProps): ReactNode {
  const saveCorrection = useCorrection(game);
  const [shift, nextShift] = shifts.slice(index);
  if (!shift) return null;

  const shiftNumber = index + 1;
  const hasGapAfter = listGaps(shifts, game.durationSec).some((gap) => gap.startSec === shift.endSec);
  const mergedSec = nextShift && countRecordedSeconds(samples, { ...shift, endSec: nextShift.endSec });

  function closeAndRun(action: () => void): void {
    onClose();
    action();
  }

  return (
    <Sheet title={`Correct shift ${shiftNumber}`} onClose={onClose}>
      <ListRow
        icon={MoveHorizontal}
        title="Adjust start or end"
        subtitle={`Now ${formatDuration(shift.startSec)} to ${formatDuration(shift.endSec)} into the game`}
        onPress={() => closeAndRun(() => openAdjustShift(game.id, index))}
      />
      {hasGapAfter && (
        <ListRow
          icon={Plus}
          title="Add a missed shift after it"
          subtitle="For skating that the watch did not count"
          onPress={() => closeAndRun(() => openAddShift(game.id, shift.endSec))}
        />
      )}
      {mergedSec !== undefined && (
        <ListRow
          icon={Merge}
          title={`Merge with shift ${shiftNumber + 1}`}
          subtitle={`Makes one shift of ${formatDuration(mergedSec)}`}
          trailing={null}
          onPress={() =>
            closeAndRun(() =>
              saveCorrection(
                { type: 'merge-with-next', index },
                `Shifts ${shiftNumber} and ${shiftNumber + 1} merged`,
              ),
            )
          }
        />
      )}
      <ListRow
        icon={Trash}
        color="error"
        title="Remove shift"
        subtitle={`Takes ${formatDuration(shift.durationSec)} off your time on ice`}
        trailing={null}
        onPress={() =>
          closeAndRun(() =>
            saveCorrection({ type: 'remove', index, count: 1 }, `Shift ${shiftNumber} removed`),
          )
        }
      />
    </Sheet>
  );
}
