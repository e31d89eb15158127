import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Scissors from 'lucide-react-native/icons/scissors';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { isShiftCorrected } from '../../domain/corrections';
import { joinCaption } from '../../domain/format';
import type { Shift } from '../../domain/shift';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { IconButton } from '../../ui/icon-button';
import { Text } from '../../ui/text';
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
      <View style={styles.header}>
        <IconButton
          icon={ChevronLeft}
          label="Previous shift"
          isDisabled={index === 0}
          onPress={() => onSelect(index - 1)}
        />
        <View accessible aria-live="polite" style={styles.title}>
          <Text variant="button" isCentered>{`Shift ${index + 1} of ${shifts.length}`}</Text>
          {caption !== '' && (
            <Text variant="caption" isCentered>
              {caption}
            </Text>
          )}
        </View>
        <IconButton
          icon={ChevronRight}
          label="Next shift"
          isDisabled={index === shifts.length - 1}
          onPress={() => onSelect(index + 1)}
        />
      </View>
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
  header: { flexDirection: 'row', alignItems: 'center' },
  title: { flex: 1 },
  stats: { paddingHorizontal: SPACING.md },
});
