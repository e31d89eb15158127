import { useInfiniteQuery } from '@tanstack/react-query';
import { useNavigation } from 'expo-router';
import { useMemo } from 'react';
import { DATABASE_QUERY_KEY } from '../../data/use-database';
import { listVisibleGames } from '../../db/access';
import type { Game } from '../../domain/game';
import { useServices } from '../../services/services-context';

const PAGE_SIZE = 20;

/** Reads the visible games a page at a time, so that opening a list costs the same for any history. */
export function useGamePages(seasonId?: string): { games: Game[]; loadNextPage: () => void } {
  const { database } = useServices();
  const navigation = useNavigation();
  const readPage = (offset: number): Game[] =>
    listVisibleGames(database, { seasonId, limit: PAGE_SIZE, offset });
  const { data, fetchNextPage } = useInfiniteQuery({
    queryKey: [DATABASE_QUERY_KEY, 'game-pages', seasonId],
    queryFn: ({ pageParam }) => readPage(pageParam),
    initialData: () => ({ pages: [readPage(0)], pageParams: [0] }),
    initialPageParam: 0,
    getNextPageParam: (page, _pages, offset) => (page.length === PAGE_SIZE ? offset + PAGE_SIZE : undefined),
    throwOnError: true,
  });
  const games = useMemo(() => data.pages.flat(), [data]);

  function loadNextPage(): void {
    // A list under another screen can measure as empty, and then reports its end after every page.
    if (!navigation.isFocused()) return;
    // Cancelling a refresh that is under way would leave the earlier pages stale.
    void fetchNextPage({ cancelRefetch: false });
  }

  return { games, loadNextPage };
}
