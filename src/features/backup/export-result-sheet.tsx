import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { BYTES_PER_MB } from '../../domain/backup';
import { formatNumber } from '../../domain/format';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { Stat, StatRow } from '../../ui/stat';
import { MessageSheet } from '../file-task/message-sheet';
import type { ExportedBackup } from './export-backup';

interface ExportResultSheetProps {
  backup: ExportedBackup;
  onShareAgain: () => void;
  onClose: () => void;
}

export function ExportResultSheet({ backup, onShareAgain, onClose }: ExportResultSheetProps): ReactNode {
  const { parts, gameCount, sizeBytes } = backup;
  const files = parts.length === 1 ? 'the file' : `all ${parts.length} files`;
  return (
    <MessageSheet
      icon={CircleCheck}
      iconColor="success"
      title="Backup created"
      message={`Keep ${files} somewhere other than this phone, such as Drive or your email.`}
      onClose={onClose}
      buttons={
        <>
          <Button label="Done" onPress={onClose} />
          <Button variant="text" label="Not saved yet? Share again" onPress={onShareAgain} />
        </>
      }
    >
      <Card background="surfaceElevated">
        <StatRow>
          <Stat label="Games" value={String(gameCount)} color="primary" />
          <Stat label="Files" value={String(parts.length)} />
          <Stat label="Size" value={formatNumber(Math.max(0.1, sizeBytes / BYTES_PER_MB), 1)} unit="MB" />
        </StatRow>
      </Card>
    </MessageSheet>
  );
}
