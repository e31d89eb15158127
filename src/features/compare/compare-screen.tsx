import { router, useLocalSearchParams } from 'expo-router';
import GitCompareArrows from 'lucide-react-native/icons/git-compare-arrows';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDatabaseQuery } from '../../data/use-database';
import { findGamePair, type GamePair } from '../../db/game-pair';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { StackScreen } from '../../ui/stack-screen';
import { SPACING } from '../../ui/tokens';
import { ProGate } from '../paywall/pro-gate';
import { SIDES, type Side } from './compare-sides';
import { ComparedGameCard } from './compared-game-card';
import { ComparisonTable } from './comparison-table';
import { GamePickerSheet } from './game-picker-sheet';
import { RadarOverlayCard } from './radar-overlay-card';

const TITLE = 'Compare';

/** Puts `gameId` on `side`. If it is already on the other side, the two games swap. */
function selectGame([first, second]: GamePair, side: Side, gameId: string): void {
  if (side.index === 0)
    router.setParams({ first: gameId, second: gameId === second.id ? first.id : second.id });
  else router.setParams({ first: gameId === first.id ? second.id : first.id, second: gameId });
}

function Comparison(): ReactNode {
  const { first, second } = useLocalSearchParams<{ first?: string; second?: string }>();
  const games = useDatabaseQuery(['game-pair', first, second], (database) =>
    findGamePair(database, first, second),
  );
  const [pickerSide, setPickerSide] = useState<Side | null>(null);

  if (!games) {
    return (
      <StackScreen title={TITLE}>
        <EmptyState
          icon={GitCompareArrows}
          title="It takes two games"
          message="Once you have recorded two games on your watch, you can see them side by side here."
        >
          <Button variant="secondary" label="Go to History" onPress={() => router.dismissTo('/')} />
        </EmptyState>
      </StackScreen>
    );
  }

  return (
    <StackScreen title={TITLE}>
      <View style={styles.cards}>
        {SIDES.map((side) => (
          <ComparedGameCard
            key={side.index}
            game={games[side.index]}
            side={side}
            onPress={() => setPickerSide(side)}
          />
        ))}
      </View>
      <RadarOverlayCard games={games} />
      <ComparisonTable games={games} />
      {pickerSide && (
        <GamePickerSheet
          title={pickerSide.label}
          selectedGameId={games[pickerSide.index].id}
          onSelect={(gameId) => selectGame(games, pickerSide, gameId)}
          onClose={() => setPickerSide(null)}
        />
      )}
    </StackScreen>
  );
}

export function CompareScreen(): ReactNode {
  return (
    <ProGate title={TITLE} message="See any two games side by side, with their effort charts overlaid.">
      <Comparison />
    </ProGate>
  );
}

const styles = StyleSheet.create({ cards: { flexDirection: 'row', gap: SPACING.md } });
