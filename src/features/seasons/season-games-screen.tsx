import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useUnits } from '../../data/use-setting';
import { StackScreen } from '../../ui/stack-screen';
import { SPACING } from '../../ui/tokens';
import { GameCard } from '../history/game-card';
import { useGamePages } from '../history/use-game-pages';
import { EmptySeason } from './empty-season';
import { SeasonGate, type SeasonProps } from './season-gate';

function SeasonGames({ season }: SeasonProps): ReactNode {
  const insets = useSafeAreaInsets();
  const units = useUnits();
  const { games, loadNextPage } = useGamePages(season.id);
  return (
    <StackScreen title={season.name} isScrollable={false}>
      <FlashList
        data={games}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => (
          <View style={styles.item}>
            <GameCard game={item} units={units} isPro />
          </View>
        )}
        onEndReached={loadNextPage}
        onEndReachedThreshold={2}
        contentContainerStyle={{ paddingBottom: SPACING.md + insets.bottom }}
        ListEmptyComponent={<EmptySeason season={season} />}
      />
    </StackScreen>
  );
}

export function SeasonGamesScreen(): ReactNode {
  return <SeasonGate content={SeasonGames} />;
}

const styles = StyleSheet.create({ item: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md } });
