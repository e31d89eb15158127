import { router } from 'expo-router';
import Download from 'lucide-react-native/icons/download';
import List from 'lucide-react-native/icons/list';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState, type ReactNode } from 'react';
import { formatCount } from '../../domain/format';
import { Card } from '../../ui/card';
import { IconButton } from '../../ui/icon-button';
import { ListRow, ListSection } from '../../ui/list';
import { StackScreen } from '../../ui/stack-screen';
import { useCsvExport } from '../csv-export/use-csv-export';
import { DeleteSeasonButton } from './delete-season-button';
import { EmptySeason } from './empty-season';
import { SeasonGamesSheet } from './season-games-sheet';
import { SeasonGate, type SeasonProps } from './season-gate';
import { formatSeasonCaption } from './season-labels';
import { SeasonTotalsRow } from './season-totals-row';
import { SeasonTrends } from './season-trends';
import { UnassignedGamesNotice } from './unassigned-games-notice';
import { useSeasonTotals } from './use-season-totals';

function SeasonProgression({ season }: SeasonProps): ReactNode {
  const totals = useSeasonTotals(season.id);
  const { exportCsv } = useCsvExport();
  const [isChoosingGames, setIsChoosingGames] = useState(false);
  const hasGames = totals.gameCount > 0;

  return (
    <StackScreen
      title={season.name}
      subtitle={formatSeasonCaption(season)}
      actions={
        <>
          {hasGames && <IconButton icon={Download} label="Export CSV" onPress={() => exportCsv(season.id)} />}
          <IconButton
            icon={Pencil}
            label="Edit season"
            onPress={() => router.navigate(`/season/${season.id}/edit`)}
          />
          <DeleteSeasonButton season={season} />
        </>
      }
    >
      {hasGames ? (
        <>
          <Card>
            <SeasonTotalsRow totals={totals} />
          </Card>
          <SeasonTrends seasonId={season.id} />
          <ListSection title="Games">
            <ListRow
              icon={List}
              title={`See ${formatCount(totals.gameCount, 'game')}`}
              onPress={() => router.navigate(`/season/${season.id}/games`)}
            />
            <ListRow icon={ListChecks} title="Add or remove games" onPress={() => setIsChoosingGames(true)} />
          </ListSection>
        </>
      ) : (
        <EmptySeason season={season} />
      )}
      <UnassignedGamesNotice season={season} />
      {isChoosingGames && <SeasonGamesSheet season={season} onClose={() => setIsChoosingGames(false)} />}
    </StackScreen>
  );
}

export function SeasonScreen(): ReactNode {
  return <SeasonGate content={SeasonProgression} />;
}
