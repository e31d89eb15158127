import CircleCheck from 'lucide-react-native/icons/circle-check';
import Files from 'lucide-react-native/icons/files';
import Lock from 'lucide-react-native/icons/lock';
import Trophy from 'lucide-react-native/icons/trophy';
import User from 'lucide-react-native/icons/user';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { formatCount } from '../../domain/format';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { ListRow } from '../../ui/list';
import { CountStat, Stat, StatRow } from '../../ui/stat';
import { MessageSheet } from '../file-task/message-sheet';
import type { ImportResult } from './import-backup';

interface ImportResultSheetProps {
  result: ImportResult;
  hiddenGameCount: number;
  onClose: () => void;
}

export function ImportResultSheet({ result, hiddenGameCount, onClose }: ImportResultSheetProps): ReactNode {
  const { skippedGameCount, removedGameCount, changedSeasonCount, partNumber } = result;
  return (
    <MessageSheet
      icon={CircleCheck}
      iconColor="success"
      title="Backup imported"
      message={skippedGameCount > 0 ? 'Skipped games were already here, or stay deleted.' : undefined}
      onClose={onClose}
      buttons={<Button label="Done" onPress={onClose} />}
    >
      <Card background="surfaceElevated">
        <StatRow>
          <CountStat
            count={result.addedGameCount}
            singular="Game added"
            plural="Games added"
            color="primary"
          />
          <Stat label="Updated" value={String(result.updatedGameCount)} />
          <Stat label="Skipped" value={String(skippedGameCount)} />
          {removedGameCount > 0 && <Stat label="Deleted" value={String(removedGameCount)} />}
        </StatRow>
      </Card>
      <View>
        {partNumber !== null && (
          <ListRow
            icon={Files}
            color="warning"
            title={`This was part ${partNumber}`}
            subtitle="Import the other parts too"
          />
        )}
        {result.isProfileRestored && <ListRow icon={User} title="Profile restored" />}
        {changedSeasonCount > 0 && (
          <ListRow icon={Trophy} title={`${formatCount(changedSeasonCount, 'season')} restored`} />
        )}
        {hiddenGameCount > 0 && (
          <ListRow
            icon={Lock}
            title={`${formatCount(hiddenGameCount, 'older game')} saved`}
            subtitle="Unlock or restore Pro to see your whole history"
          />
        )}
      </View>
    </MessageSheet>
  );
}
