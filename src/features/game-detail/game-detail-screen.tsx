import { router } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import { joinCaption } from '../../domain/format';
import { formatGameStart, getGameTitle } from '../../domain/game-labels';
import { IconButton } from '../../ui/icon-button';
import { StackScreen } from '../../ui/stack-screen';
import { Text } from '../../ui/text';
import { WarmUpOffer } from '../corrections/warm-up-offer';
import { useIsPro } from '../paywall/use-pro-access';
import { GameGate, type GameDetail } from './game-gate';
import { GameMenu } from './game-menu';
import { LockedSections } from './locked-sections';
import { NoShiftNotice } from './no-shift-notice';
import { ProSections } from './pro-sections';
import { ScoreTiles } from './score-tiles';
import { SectionCard } from './section-card';
import { ShiftListCard } from './shift-list-card';
import { SummarySection } from './summary-section';
import { TimelineCard } from './timeline-card';
import { usePreviousGames } from './use-previous-games';

function GameDetailContent({ detail }: { detail: GameDetail }): ReactNode {
  const { game, shifts } = detail;
  const isPro = useIsPro();
  const previousGames = usePreviousGames(game);
  const hasShifts = shifts.length > 0;
  const subtitle = joinCaption(
    // Without a title, the opponent is the title.
    game.title && game.opponent && `vs ${game.opponent}`,
    formatGameStart(game, 'EEE d MMM yyyy · HH:mm'),
    isPro ? game.seasonName : null,
  );
  return (
    <StackScreen
      title={getGameTitle(game)}
      subtitle={subtitle}
      actions={
        <>
          <IconButton
            icon={Pencil}
            label="Edit game"
            onPress={() => router.navigate(`/game/${game.id}/edit`)}
          />
          <GameMenu game={game} />
        </>
      }
    >
      <WarmUpOffer game={game} />
      {hasShifts ? (
        <SummarySection game={game} previousGames={previousGames} />
      ) : (
        <NoShiftNotice game={game} />
      )}
      {game.durationSec > 0 && <TimelineCard detail={detail} />}
      <ScoreTiles detail={detail} />
      {game.note !== '' && (
        <SectionCard title="Note">
          <Text selectable>{game.note}</Text>
        </SectionCard>
      )}
      {hasShifts && <ShiftListCard detail={detail} />}
      {hasShifts &&
        (isPro ? <ProSections detail={detail} previousGames={previousGames} /> : <LockedSections />)}
    </StackScreen>
  );
}

export function GameDetailScreen(): ReactNode {
  return <GameGate>{(detail) => <GameDetailContent detail={detail} />}</GameGate>;
}
