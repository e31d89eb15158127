import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { ListRow } from '../../ui/list';
import { OptionRow } from '../../ui/option-row';
import { Sheet } from '../../ui/sheet';
import { formatSeasonCaption } from './season-labels';
import { useSeasons } from './use-seasons';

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
  const seasons = useSeasons();
  const options = [
    { id: null, name: noSeasonLabel, caption: undefined },
    ...seasons.map((season) => ({ ...season, caption: formatSeasonCaption(season) })),
  ];
  return (
    <Sheet title={title} onClose={onClose}>
      {options.map(({ id, name, caption }) => (
        <OptionRow
          key={String(id)}
          title={name}
          subtitle={caption}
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
