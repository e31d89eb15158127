import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { calculateMeanDrop, getRecoveryLevel } from '../../domain/recovery';
import { Card } from '../../ui/card';
import { ScoreRing } from '../../ui/score-ring';
import { Text } from '../../ui/text';
import { SPACING, type ColorName } from '../../ui/tokens';
import type { GameDetail } from './game-gate';
import { formatDrop, RECOVERY_COLORS } from './recovery-style';
import { TileRow } from './section-card';

const MIN_VERY_EVEN_PACE = 90;
const MIN_EVEN_PACE = 75;

interface ScoreTileProps {
  title: string;
  score: number | null;
  color: ColorName;
  caption: string;
}

function ScoreTile({ title, score, color, caption }: ScoreTileProps): ReactNode {
  const spokenScore = score === null ? 'none' : `${score} out of 100`;
  return (
    <Card accessible aria-label={`${title} score: ${spokenScore}. ${caption}`} style={styles.tile}>
      <ScoreRing score={score} color={color} />
      <View style={styles.text}>
        <Text variant="button">{title}</Text>
        <Text variant="caption">{caption}</Text>
      </View>
    </Card>
  );
}

function describeMissingRecovery({ summary }: GameDetail['game']): string {
  if (summary.shiftCount === 0) return 'Needs a shift';
  return summary.maxHr === null ? 'Needs heart rate' : 'Needs 60 s of rest with heart rate';
}

function describePace({ summary: { paceScore, shiftCount } }: GameDetail['game']): string {
  if (paceScore === null) return shiftCount < 2 ? 'Needs 2 shifts' : 'Needs 2 shifts with a speed';
  if (paceScore >= MIN_VERY_EVEN_PACE) return 'Very even';
  return paceScore >= MIN_EVEN_PACE ? 'Fairly even' : 'Uneven';
}

export function ScoreTiles({ detail: { game, shifts } }: { detail: GameDetail }): ReactNode {
  const meanDrop = calculateMeanDrop(shifts);
  const dropBpm = Math.round(meanDrop ?? 0);
  return (
    <TileRow>
      <ScoreTile
        title="Recovery"
        score={game.summary.recoveryScore}
        color={RECOVERY_COLORS[getRecoveryLevel(dropBpm)]}
        caption={meanDrop === null ? describeMissingRecovery(game) : `${formatDrop(dropBpm)} bpm in 60 s`}
      />
      <ScoreTile title="Pace" score={game.summary.paceScore} color="primary" caption={describePace(game)} />
    </TileRow>
  );
}

const styles = StyleSheet.create({
  tile: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    gap: SPACING.sm + 2,
    paddingRight: SPACING.sm,
  },
  text: { flexGrow: 1, flexBasis: 92 },
});
