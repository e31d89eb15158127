import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useDatabaseQuery } from '../../data/use-database';
import { listSeasons } from '../../db/season-repository';
import { ListRow } from '../../ui/list';
import { OptionRow } from '../../ui/option-row';
import { Sheet } from '../../ui/sheet';

interface SeasonPickerSheetProps {
  title: string;
  /** The label of the choice that selects null. */
  noSeasonLabel: string;
  selectedSeasonId?: string | null;
  onSelect: (seasonId: string | null) => void;
  onClose: () => void;
}

export function SeasonPickerSheet({
  title,
  noSeasonLabel,
  selectedSeasonId,
  onSelect,
  onClose,
}: SeasonPickerSheetProps): ReactNode {
  const seasons = useDatabaseQuery(['seasons'], listSeasons);
  return (
    <Sheet title={title} onClose={onClose}>
      {[{ id: null, name: noSeasonLabel }, ...seasons].map(({ id, name }) => (
        <OptionRow
          key={String(id)}
          title={name}
          isSelected={id === selectedSeasonId}
          onPress={() => {
            onClose();
            onSelect(id);
          }}
        />
      ))}
      <ListRow
        icon={Plus}
        color="primary"
        title="New season"
        trailing={null}
        onPress={() => {
          onClose();
          router.navigate('/season/new');
        }}
      />
    </Sheet>
  );
}
