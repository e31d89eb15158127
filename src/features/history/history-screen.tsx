import { FlashList } from '@shopify/flash-list';
import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useUnits } from '../../data/use-setting';
import { Button } from '../../ui/button';
import { SectionHeading } from '../../ui/list';
import { TabScreen } from '../../ui/tab-screen';
import { SPACING } from '../../ui/tokens';
import { useIsPro } from '../paywall/use-pro-access';
import { EmptySeason } from '../seasons/empty-season';
import { useSeasons } from '../seasons/use-seasons';
import { WatchChip } from '../watch-sync/watch-chip';
import { EmptyHistory } from './empty-history';
import { GameCard } from './game-card';
import { HiddenGamesNotice } from './hidden-games-notice';
import { HistoryFilters } from './history-filters';
import { HistoryNotices } from './history-notices';
import { insertMonthHeadings } from './month-headings';
import { useGamePages } from './use-game-pages';

export function HistoryScreen(): ReactNode {
  const isPro = useIsPro();
  const units = useUnits();
  const [seasonId, setSeasonId] = useState<string | null>(null);
  // A deleted season or a refunded unlock clears the filter.
  const season = useSeasons().find(({ id }) => isPro && id === seasonId);
  const { games, loadNextPage } = useGamePages(season?.id);
  const items = useMemo(() => insertMonthHeadings(games), [games]);

  if (games.length === 0 && !season) {
    return (
      <TabScreen title="History">
        <HistoryNotices />
        <EmptyHistory />
      </TabScreen>
    );
  }

  return (
    <TabScreen title="History" action={<WatchChip />} isScrollable={false}>
      <FlashList
        data={items}
        keyExtractor={(item) => item.id}
        getItemType={(item) => ('month' in item ? 'month' : 'game')}
        renderItem={({ item }) => (
          <View style={styles.item}>
            {'month' in item ? (
              <SectionHeading title={item.month} />
            ) : (
              <GameCard game={item} units={units} isPro={isPro} />
            )}
          </View>
        )}
        onEndReached={loadNextPage}
        onEndReachedThreshold={2}
        // By default the list holds its first item in place, which would put a new game above the screen.
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.content}
        ListHeaderComponent={
          <View style={styles.header}>
            <HistoryNotices />
            <HistoryFilters season={season} onSelectSeason={setSeasonId} />
          </View>
        }
        ListEmptyComponent={
          season && (
            <View style={styles.empty}>
              <EmptySeason season={season}>
                <Button variant="text" label="Show all games" onPress={() => setSeasonId(null)} />
              </EmptySeason>
            </View>
          )
        }
        ListFooterComponent={HiddenGamesNotice}
      />
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.xl },
  header: { gap: SPACING.md, paddingTop: 6, paddingBottom: SPACING.md },
  item: { paddingBottom: SPACING.md },
  empty: { paddingTop: 64 },
});
