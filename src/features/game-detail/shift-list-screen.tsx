import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { joinCaption } from '../../domain/format';
import { getGameTitle } from '../../domain/game-labels';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { ShiftStrip } from '../../ui/shift-strip';
import { StackScreen } from '../../ui/stack-screen';
import { Text } from '../../ui/text';
import { CorrectedNote } from '../corrections/corrected-note';
import { openAddShift } from '../corrections/correction-routes';
import { GameGate, type GameDetail } from './game-gate';
import { describeShiftLengths, ShiftTable } from './shift-table';

function ShiftListContent({ detail }: { detail: GameDetail }): ReactNode {
  const { game, shifts } = detail;
  return (
    <StackScreen
      title="Shift list"
      subtitle={joinCaption(
        getGameTitle(game),
        shifts.length > 0 ? describeShiftLengths(detail) : 'No shifts',
      )}
      footer={
        <Button
          variant="secondary"
          icon={Plus}
          label="Add a missed shift"
          onPress={() => openAddShift(game.id)}
        />
      }
    >
      <Card>
        <ShiftStrip shifts={shifts} durationSec={game.durationSec} />
        {game.correctedShifts ? (
          <CorrectedNote game={game} />
        ) : (
          <Text variant="caption">Tap a row below to correct that shift.</Text>
        )}
      </Card>
      {shifts.length > 0 && (
        <Card>
          <ShiftTable detail={detail} />
        </Card>
      )}
    </StackScreen>
  );
}

export function ShiftListScreen(): ReactNode {
  return <GameGate>{(detail) => <ShiftListContent detail={detail} />}</GameGate>;
}
