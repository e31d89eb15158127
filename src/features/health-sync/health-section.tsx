import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { useDatabaseWrite } from '../../data/use-database';
import { useSetting } from '../../data/use-setting';
import { writeSetting } from '../../db/settings-repository';
import { HEALTH_RECORD_TYPES, type HealthRecordType } from '../../domain/health-records';
import { Icon } from '../../ui/icon';
import { ListRow, ListSection } from '../../ui/list';
import { SwitchRow } from '../../ui/switch-row';
import { openPaywall, useIsPro } from '../paywall/use-pro-access';
import { HealthAccessProblem } from './health-access-problem';
import { PastGamesRows } from './past-games-rows';
import { useHealthAccess } from './use-health-access';

const ROW = { icon: HeartPulse, title: 'Save games as workouts' };

function describeContents(permittedTypes: readonly HealthRecordType[]): string {
  const refusedNames = [
    ...(permittedTypes.includes('HeartRate') ? [] : ['heart rate']),
    ...(permittedTypes.includes('TotalCaloriesBurned') ? [] : ['calories']),
  ];
  if (refusedNames.length === 0) return 'With heart rate and calories';
  return `Without ${refusedNames.join(' and ')}: not allowed in Health Connect`;
}

function HealthRows(): ReactNode {
  const setting = useSetting('healthSync');
  const access = useHealthAccess();
  const writeDatabase = useDatabaseWrite();
  const isOn = setting === 'on';
  const subtitle = describeContents((isOn ? access.permittedTypes : null) ?? HEALTH_RECORD_TYPES);

  function setSyncEnabled(isEnabled: boolean): void {
    if (isEnabled) access.enableSync();
    else writeDatabase((database) => writeSetting(database, 'healthSync', 'off'));
  }

  return (
    <>
      {isOn || access.availability === 'available' ? (
        <SwitchRow {...ROW} subtitle={subtitle} isOn={isOn} onChange={setSyncEnabled} />
      ) : (
        <ListRow {...ROW} subtitle={subtitle} />
      )}
      <HealthAccessProblem access={access} setting={setting} />
      {isOn && <PastGamesRows />}
    </>
  );
}

export function HealthSection(): ReactNode {
  return (
    <ListSection title="Health Connect">
      {useIsPro() ? (
        <HealthRows />
      ) : (
        <ListRow
          {...ROW}
          subtitle="Heart rate and calories · Part of Pro"
          trailing={<Icon icon={Lock} size={20} />}
          onPress={openPaywall}
        />
      )}
    </ListSection>
  );
}
