import Scissors from 'lucide-react-native/icons/scissors';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { isShiftCorrected } from '../../domain/corrections';
import { joinCaption } from '../../domain/format';
import type { Shift } from '../../domain/shift';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { Pager } from '../../ui/pager';
import { RADIUS, SPACING } from '../../ui/tokens';
import { CorrectionSheet } from '../corrections/correction-sheet';
import type { GameDetail } from './game-gate';
import { formatTargetDifference } from './shift-labels';
import { ShiftStats } from './shift-stats';

interface SelectedShiftProps {
  detail: GameDetail;
  shift: Shift;
  index: number;
  onSelect: (index: number) => void;
}

export function SelectedShift({ detail, shift, index, onSelect }: SelectedShiftProps): ReactNode {
  const { game, shifts } = detail;
  const [isCorrecting, setIsCorrecting] = useState(false);
  const caption = joinCaption(
    formatTargetDifference(shift, game.targetShiftSec),
    isShiftCorrected(game, shift) ? 'Corrected' : null,
  );
  return (
    <Card background="surfaceElevated" style={styles.panel}>
      <Pager
        itemName="shift"
        index={index}
        itemCount={shifts.length}
        title={`Shift ${index + 1} of ${shifts.length}`}
        caption={caption}
        onSelect={onSelect}
      />
      <View style={styles.stats}>
        <ShiftStats shift={shift} />
      </View>
      <Button
        variant="text"
        icon={Scissors}
        label="Correct this shift"
        onPress={() => setIsCorrecting(true)}
      />
      {isCorrecting && (
        <CorrectionSheet detail={detail} index={index} onClose={() => setIsCorrecting(false)} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  panel: { borderRadius: RADIUS.control, padding: 0, paddingTop: SPACING.xs, gap: SPACING.xs },
  stats: { paddingHorizontal: SPACING.md },
});
