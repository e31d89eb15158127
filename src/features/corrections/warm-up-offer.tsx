import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactNode } from 'react';
import { useDatabaseWrite } from '../../data/use-database';
import { updateGame } from '../../db/game-repository';
import { formatDuration } from '../../domain/format';
import type { Game } from '../../domain/game';
import { getLengthSec } from '../../domain/interval';
import { calculateSum } from '../../domain/statistics';
import { listOfferedWarmUpShifts } from '../../domain/warm-up';
import { Button } from '../../ui/button';
import { Notice, NoticeButtons } from '../../ui/notice';
import { useCorrection } from './use-correction';

export function WarmUpOffer({ game }: { game: Game }): ReactNode {
  const writeDatabase = useDatabaseWrite();
  const saveCorrection = useCorrection(game);
  const warmUpShifts = listOfferedWarmUpShifts(game);
  const count = warmUpShifts.length;
  if (count === 0) return null;

  const duration = formatDuration(calculateSum(warmUpShifts.map(getLengthSec)));
  const subject = count === 1 ? 'Your first shift adds' : `Your first ${count} shifts add`;
  return (
    <Notice
      icon={Sparkles}
      title="Was that the warm-up?"
      message={`${subject} ${duration} to your time on ice, far more than a normal shift.`}
    >
      <NoticeButtons>
        <Button
          variant="text"
          label="Keep it"
          onPress={() =>
            writeDatabase((database, now) =>
              updateGame(database, game.id, { isWarmUpOfferDismissed: true }, now),
            )
          }
        />
        <Button
          variant="text"
          label="Remove warm-up"
          onPress={() => saveCorrection({ type: 'remove', index: 0, count }, 'Warm-up removed')}
        />
      </NoticeButtons>
    </Notice>
  );
}
