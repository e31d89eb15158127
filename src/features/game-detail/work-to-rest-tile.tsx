import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatDuration, formatSpokenDuration, MISSING_VALUE } from '../../domain/format';
import type { GameSummary } from '../../domain/summary';
import { formatWorkToRest } from '../../domain/work-to-rest';
import { Card } from '../../ui/card';
import { Stat } from '../../ui/stat';
import { Text } from '../../ui/text';
import { RADIUS, SPACING } from '../../ui/tokens';
import { useColors } from '../../ui/use-colors';

export function WorkToRestTile({ summary }: { summary: GameSummary }): ReactNode {
  const colors = useColors();
  const { toiSec, benchSec } = summary;
  const ratio = formatWorkToRest(summary);
  return (
    <Card style={styles.tile}>
      <Stat label="Work to rest" value={ratio ?? MISSING_VALUE} spokenValue={ratio?.replace(':', 'to')} />
      {ratio === null ? (
        <Text variant="caption">Needs a bench between 2 shifts</Text>
      ) : (
        <View
          accessible
          role="img"
          aria-label={`${formatSpokenDuration(toiSec)} on ice, ${formatSpokenDuration(benchSec)} on the bench.`}
          style={styles.split}
        >
          <View style={styles.bars}>
            <View style={[styles.bar, { flex: toiSec, backgroundColor: colors.primary }]} />
            <View style={[styles.bar, { flex: benchSec, backgroundColor: colors.benchSegment }]} />
          </View>
          <View style={styles.labels}>
            <Text variant="caption" color="primary">{`${formatDuration(toiSec)} ice`}</Text>
            <Text variant="caption">{`${formatDuration(benchSec)} bench`}</Text>
          </View>
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: { flex: 1, justifyContent: 'space-between' },
  split: { gap: 6 },
  bars: { flexDirection: 'row', gap: 3 },
  bar: { height: 8, minWidth: 4, borderRadius: RADIUS.pill },
  labels: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: SPACING.sm },
});
