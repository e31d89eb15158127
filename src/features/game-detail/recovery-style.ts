import { formatNumber } from '../../domain/format';
import type { RecoveryLevel } from '../../domain/recovery';
import type { ColorName } from '../../ui/tokens';

export const RECOVERY_COLORS: Record<RecoveryLevel, ColorName> = {
  fast: 'success',
  moderate: 'warning',
  slow: 'heartRate',
};

/** Returns "−31", "0", or a dash for null. */
export function formatDrop(dropBpm: number | null): string {
  return dropBpm ? `−${dropBpm}` : formatNumber(dropBpm);
}
