import { router } from 'expo-router';
import type { ReactNode } from 'react';
import type { GameDetail } from './game-gate';
import { MoreButton, SectionCard } from './section-card';
import { describeShiftLengths, ShiftTable } from './shift-table';

/** A fixed count, so that a long game opens as fast as a short one. */
const PREVIEW_ROW_COUNT = 4;

export function ShiftListCard({ detail }: { detail: GameDetail }): ReactNode {
  const { game, shifts } = detail;
  return (
    <SectionCard title="Shift list" caption={describeShiftLengths(detail)}>
      <ShiftTable detail={detail} rowLimit={PREVIEW_ROW_COUNT} />
      {shifts.length > PREVIEW_ROW_COUNT && (
        <MoreButton
          label={`Show all ${shifts.length} shifts`}
          onPress={() => router.navigate(`/game/${game.id}/shifts`)}
        />
      )}
    </SectionCard>
  );
}
