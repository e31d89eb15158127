import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import type { Game } from '../../domain/game';
import { Chip } from '../../ui/chip';
import { Sheet } from '../../ui/sheet';
import { Text } from '../../ui/text';
import { SPACING } from '../../ui/tokens';
import { useSeasons } from '../seasons/use-seasons';
import { useGamePages } from './use-game-pages';

const WINDOW_HEIGHT_FRACTION = 0.6;

interface GameListSheetProps {
  title: string;
  renderRow: (game: Game) => ReactElement;
  footer?: ReactNode;
  onClose: () => void;
}

/** A sheet of every game, newest first, read a page at a time and filtered by season. */
export function GameListSheet({ renderRow, ...sheet }: GameListSheetProps): ReactNode {
  const { height } = useWindowDimensions();
  const seasons = useSeasons();
  const [seasonId, setSeasonId] = useState<string>();
  const { games, loadNextPage } = useGamePages(seasonId);
  return (
    <Sheet isScrollable={false} {...sheet}>
      {seasons.length > 0 && (
        <View>
          <ScrollView
            horizontal
            showsHorizontalScrollIndicator={false}
            contentContainerStyle={styles.content}
          >
            {[{ id: undefined, name: 'All games' }, ...seasons].map(({ id, name }) => (
              <Chip
                key={String(id)}
                label={name}
                accessibilityLabel={`${id === seasonId ? 'Showing' : 'Show'} ${name}`}
                isSelected={id === seasonId}
                onPress={() => setSeasonId(id)}
              />
            ))}
          </ScrollView>
        </View>
      )}
      <View style={[styles.list, { height: height * WINDOW_HEIGHT_FRACTION }]}>
        <FlashList
          // A new key scrolls back to the newest game.
          key={seasonId}
          data={games}
          keyExtractor={({ id }) => id}
          renderItem={({ item }) => renderRow(item)}
          onEndReached={loadNextPage}
          onEndReachedThreshold={2}
          contentContainerStyle={styles.content}
          ListEmptyComponent={
            <Text color="textSecondary" isCentered style={styles.empty}>
              No games here yet.
            </Text>
          }
        />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  list: { flexShrink: 1 },
  content: { paddingHorizontal: SPACING.xl },
  empty: { paddingVertical: SPACING.xxl },
});
