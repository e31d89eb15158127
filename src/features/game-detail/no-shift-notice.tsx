import TimerOff from 'lucide-react-native/icons/timer-off';
import type { ReactNode } from 'react';
import type { Game } from '../../domain/game';
import { Button } from '../../ui/button';
import { Notice } from '../../ui/notice';
import { openAddShift } from '../corrections/correction-routes';

export function NoShiftNotice({ game }: { game: Game }): ReactNode {
  const reason = game.correctedShifts ? 'You removed every shift.' : 'The watch detected no skating.';
  return (
    <Notice
      icon={TimerOff}
      title="No shifts in this game"
      message={`${reason} If you played, add your shifts and the stats will follow.`}
    >
      <Button label="Add a missed shift" onPress={() => openAddShift(game.id)} />
    </Notice>
  );
}
