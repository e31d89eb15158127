import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { BYTES_PER_MB } from '../../domain/backup';
import { formatNumber } from '../../domain/format';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { CountStat, Stat, StatRow } from '../../ui/stat';
import { MessageSheet } from '../file-task/message-sheet';
import type { ExportedBackup } from './export-backup';

interface ExportResultSheetProps {
  backup: ExportedBackup;
  onAnswer: (isSaved: boolean) => void;
  onCancel: () => void;
}

export function ExportResultSheet({ backup, onAnswer, onCancel }: ExportResultSheetProps): ReactNode {
  const { parts, gameCount, sizeBytes } = backup;
  const files = parts.length === 1 ? 'the file' : `all ${parts.length} files`;
  return (
    <MessageSheet
      icon={CircleCheck}
      iconColor="success"
      title="Backup created"
      message={`Keep ${files} somewhere other than this phone, such as Drive or your email.`}
      onClose={onCancel}
      buttons={
        <>
          <Button label="I saved it" onPress={() => onAnswer(true)} />
          <Button variant="text" label="Share again" onPress={() => onAnswer(false)} />
        </>
      }
    >
      <Card background="surfaceElevated">
        <StatRow>
          <CountStat count={gameCount} singular="Game" color="primary" />
          {parts.length > 1 && <Stat label="Files" value={String(parts.length)} />}
          <Stat label="Size" value={formatNumber(Math.max(0.1, sizeBytes / BYTES_PER_MB), 1)} unit="MB" />
        </StatRow>
      </Card>
    </MessageSheet>
  );
}
