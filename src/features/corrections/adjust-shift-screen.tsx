import { useLocalSearchParams } from 'expo-router';
import { useMemo, type ReactNode } from 'react';
import { areIntervalsEqual, type Interval } from '../../domain/interval';
import { getShiftBounds } from '../../domain/shift-bounds';
import { FormScreen } from '../../ui/form-screen';
import { GameGate, type GameDetail } from '../game-detail/game-gate';
import { NotFoundScreen } from '../shell/not-found-screen';
import { ShiftEditor } from './shift-editor';
import { useCorrection } from './use-correction';
import { useIntervalForm } from './use-interval-form';

interface AdjustShiftFormProps {
  detail: GameDetail;
  shift: Interval;
  index: number;
}

function AdjustShiftForm({ detail, shift, index }: AdjustShiftFormProps): ReactNode {
  const { game, shifts } = detail;
  const saveCorrection = useCorrection(game);
  const { form, interval, changeInterval } = useIntervalForm(shift);
  const otherShifts = useMemo(() => shifts.filter((other) => other !== shift), [shifts, shift]);

  function saveShift(): boolean {
    if (areIntervalsEqual([interval], [shift])) return true;
    return saveCorrection({ type: 'adjust', index, interval }, `Shift ${index + 1} adjusted`);
  }

  return (
    <FormScreen title={`Adjust shift ${index + 1}`} form={form} onSave={saveShift}>
      <ShiftEditor
        detail={detail}
        otherShifts={otherShifts}
        interval={interval}
        bounds={getShiftBounds(shifts, index, game.durationSec)}
        onChange={changeInterval}
      />
    </FormScreen>
  );
}

export function AdjustShiftScreen(): ReactNode {
  const index = Number(useLocalSearchParams<{ number: string }>().number) - 1;
  return (
    <GameGate>
      {(detail) => {
        const shift = detail.shifts[index];
        if (!shift) return <NotFoundScreen title="Shift not found" message="This game has no such shift." />;
        return <AdjustShiftForm detail={detail} shift={shift} index={index} />;
      }}
    </GameGate>
  );
}
