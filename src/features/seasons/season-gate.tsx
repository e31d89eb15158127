import { useLocalSearchParams } from 'expo-router';
import type { ComponentType, ReactNode } from 'react';
import { useDatabaseQuery } from '../../data/use-database';
import { findSeason } from '../../db/season-repository';
import type { Season } from '../../domain/season';
import { ProGate } from '../paywall/pro-gate';
import { NotFoundScreen } from '../shell/not-found-screen';

export interface SeasonProps {
  season: Season;
}

interface SeasonGateProps {
  content: ComponentType<SeasonProps>;
}

export function SeasonsProGate({ children }: { children: ReactNode }): ReactNode {
  return (
    <ProGate title="Seasons" message="Group your games into seasons, with totals and six trends for each.">
      {children}
    </ProGate>
  );
}

function SeasonLoader({ content: Content }: SeasonGateProps): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const season = useDatabaseQuery(['season', id], (database) => findSeason(database, id));
  if (season) return <Content key={id} season={season} />;
  return (
    <NotFoundScreen
      title="Season not found"
      message="It may have been deleted. Its games are still in History."
    />
  );
}

/** Mounts `content` with the season of the route's `id`, if it exists and the player is pro. */
export function SeasonGate({ content }: SeasonGateProps): ReactNode {
  return (
    <SeasonsProGate>
      <SeasonLoader content={content} />
    </SeasonsProGate>
  );
}
