import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { findNearestIndex, type Interval } from '../../domain/interval';
import { listGaps, suggestMissedShift } from '../../domain/shift-bounds';
import { FormScreen } from '../../ui/form-screen';
import { GameGate, type GameDetail } from '../game-detail/game-gate';
import { NotFoundScreen } from '../shell/not-found-screen';
import { GapPicker } from './gap-picker';
import { ShiftEditor } from './shift-editor';
import { useCorrection } from './use-correction';
import { useIntervalForm } from './use-interval-form';

function AddShiftForm({ detail, gaps }: { detail: GameDetail; gaps: readonly Interval[] }): ReactNode {
  const { game, samples, shifts } = detail;
  const { nearSec } = useLocalSearchParams<{ nearSec?: string }>();
  const saveCorrection = useCorrection(game);
  const [suggestion] = useState(() => {
    const nearestGap = gaps[findNearestIndex(gaps, Number(nearSec))];
    return suggestMissedShift(samples, nearestGap ? [nearestGap] : gaps);
  });
  const { form, interval, changeInterval } = useIntervalForm(suggestion);
  const gapIndex = findNearestIndex(gaps, (interval.startSec + interval.endSec) / 2);
  return (
    <FormScreen
      title="Add a missed shift"
      form={form}
      onSave={() => saveCorrection({ type: 'add', interval }, 'Shift added')}
    >
      <GapPicker
        detail={detail}
        gaps={gaps}
        gapIndex={gapIndex}
        interval={interval}
        onChange={changeInterval}
      />
      <ShiftEditor
        detail={detail}
        otherShifts={shifts}
        interval={interval}
        bounds={gaps[gapIndex] ?? interval}
        onChange={changeInterval}
      />
    </FormScreen>
  );
}

export function AddShiftScreen(): ReactNode {
  return (
    <GameGate>
      {(detail) => {
        const gaps = listGaps(detail.shifts, detail.game.durationSec);
        if (gaps.length > 0) return <AddShiftForm detail={detail} gaps={gaps} />;
        return (
          <NotFoundScreen
            title="No room for a shift"
            message="A shift needs 10 free seconds, and this game has none."
          />
        );
      }}
    </GameGate>
  );
}
