import Lock from 'lucide-react-native/icons/lock';
import Table from 'lucide-react-native/icons/table';
import { useState, type ReactNode } from 'react';
import { useDatabaseQuery } from '../../data/use-database';
import { countGames } from '../../db/game-queries';
import { listSeasons } from '../../db/season-repository';
import { formatCount } from '../../domain/format';
import { Icon } from '../../ui/icon';
import { ListRow } from '../../ui/list';
import { Sheet } from '../../ui/sheet';
import { useIsPro, useProAction } from '../paywall/use-pro-access';
import { useCsvExport } from './use-csv-export';

function CsvSeasonSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { exportCsv } = useCsvExport();
  const choices = useDatabaseQuery(['csv-choices'], (database) =>
    [{ id: null, name: 'All games' }, ...listSeasons(database)].map(({ id, name }) => ({
      id,
      name,
      gameCount: countGames(database, id ?? undefined),
    })),
  );
  return (
    <Sheet title="Export to a spreadsheet" onClose={onClose}>
      {choices.map(({ id, name, gameCount }) => (
        <ListRow
          key={String(id)}
          title={name}
          subtitle={formatCount(gameCount, 'game')}
          onPress={() => {
            onClose();
            exportCsv(id);
          }}
        />
      ))}
    </Sheet>
  );
}

export function CsvExportRow(): ReactNode {
  const isPro = useIsPro();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const openSheet = useProAction(() => setIsSheetOpen(true));
  return (
    <>
      <ListRow
        icon={Table}
        title="Export CSV"
        subtitle={isPro ? 'One row per game, by season' : 'One row per game · Part of Pro'}
        trailing={isPro ? undefined : <Icon icon={Lock} size={20} />}
        onPress={openSheet}
      />
      {isSheetOpen && <CsvSeasonSheet onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
