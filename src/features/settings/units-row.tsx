import Ruler from 'lucide-react-native/icons/ruler';
import { useState, type ReactNode } from 'react';
import { useDatabaseWrite } from '../../data/use-database';
import { useUnits } from '../../data/use-setting';
import { savePreference } from '../../db/profile-repository';
import type { Units } from '../../domain/preferences';
import { ListRow } from '../../ui/list';
import { OptionRow } from '../../ui/option-row';
import { Sheet } from '../../ui/sheet';
import { UNIT_OPTIONS } from '../profile/profile-text';

export function UnitsRow(): ReactNode {
  const units = useUnits();
  const writeDatabase = useDatabaseWrite();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function selectUnits(value: Units): void {
    setIsSheetOpen(false);
    writeDatabase((database, now) => savePreference(database, 'units', value, now));
  }

  return (
    <>
      <ListRow
        icon={Ruler}
        title="Units"
        subtitle={UNIT_OPTIONS.find(({ value }) => value === units)?.examples}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <Sheet title="Units on phone and watch" onClose={() => setIsSheetOpen(false)}>
          {UNIT_OPTIONS.map(({ value, label, examples }) => (
            <OptionRow
              key={value}
              title={label}
              subtitle={examples}
              isSelected={value === units}
              onPress={() => selectUnits(value)}
            />
          ))}
        </Sheet>
      )}
    </>
  );
}
