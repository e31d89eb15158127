import { useMemo, type ReactNode } from 'react';
import { View } from 'react-native';
import { calculateEffortAxes, calculateEffortScore } from '../../domain/effort';
import { formatNumber } from '../../domain/format';
import type { Game } from '../../domain/game';
import { calculateAverage, calculateAverageAxes } from '../../domain/game-context';
import { GAME_METRICS } from '../../domain/game-metrics';
import { Legend } from '../../ui/charts/legend';
import { RadarChart } from '../../ui/charts/radar-chart';
import { describeAxes, type RadarSeries } from '../../ui/charts/radar-option';
import { Numeral } from '../../ui/stat';
import { Text } from '../../ui/text';
import { listMissingAxisReasons } from '../compare/missing-axis-reasons';
import { SectionCard } from './section-card';

function describeAgainstAverage(score: number | null, averageScore: number | null): string {
  if (score === null || averageScore === null) return 'How hard you worked in this game';
  const difference = score - Math.round(averageScore);
  if (difference === 0) return 'The same as your average';
  return `${Math.abs(difference)} ${difference > 0 ? 'above' : 'below'} your average`;
}

export function EffortCard({
  game,
  previousGames,
}: {
  game: Game;
  previousGames: readonly Game[];
}): ReactNode {
  const { summary, profileSnapshot } = game;
  const score = calculateEffortScore(game);
  const axes = useMemo(() => calculateEffortAxes({ summary, profileSnapshot }), [summary, profileSnapshot]);
  const series = useMemo((): RadarSeries[] => {
    const gameSeries = { axes, color: 'effort' } as const;
    if (previousGames.length === 0) return [gameSeries];
    return [
      gameSeries,
      { axes: calculateAverageAxes(previousGames), color: 'textSecondary', isDashed: true, isFilled: false },
    ];
  }, [axes, previousGames]);
  const missingAxesText = listMissingAxisReasons(game).join(' ');
  return (
    <SectionCard
      title="Effort"
      caption={describeAgainstAverage(score, calculateAverage(GAME_METRICS.effort, previousGames))}
      trailing={
        <View accessible aria-label={`Effort score: ${score} out of 100`}>
          <Numeral variant="numeralMedium" color="effort" value={formatNumber(score)} unit="/100" />
        </View>
      }
    >
      <RadarChart series={series} description={`Effort radar, out of 100: ${describeAxes(axes)}.`} />
      {previousGames.length > 0 && (
        <Legend
          items={[
            { label: 'This game', color: 'effort', shape: 'line' },
            { label: 'Your average', color: 'textSecondary', shape: 'line' },
          ]}
        />
      )}
      {missingAxesText !== '' && <Text variant="caption">{missingAxesText}</Text>}
    </SectionCard>
  );
}
