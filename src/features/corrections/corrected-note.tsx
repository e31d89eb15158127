import Scissors from 'lucide-react-native/icons/scissors';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Game } from '../../domain/game';
import { Button } from '../../ui/button';
import { Icon } from '../../ui/icon';
import { Text } from '../../ui/text';
import { SPACING } from '../../ui/tokens';
import { useCorrection } from './use-correction';

/** Marks a corrected game and offers the way back. Renders nothing for a game as it was detected. */
export function CorrectedNote({ game }: { game: Game }): ReactNode {
  const saveCorrection = useCorrection(game);
  if (!game.correctedShifts) return null;
  return (
    <View style={styles.row}>
      <Icon icon={Scissors} size={14} />
      <Text variant="caption" style={styles.text}>
        Corrected by you
      </Text>
      <Button
        variant="text"
        label="Reset to detected"
        onPress={() => saveCorrection({ type: 'reset' }, 'Shifts reset to detected')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    marginVertical: -SPACING.sm,
    marginRight: -SPACING.md,
  },
  text: { flex: 1 },
});
