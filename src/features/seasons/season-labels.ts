import { joinCaption } from '../../domain/format';
import { formatDateLabel, formatDateRange } from '../../domain/local-date';
import type { Season } from '../../domain/season';

export const SEASON_TYPE_LABELS: Record<Season['type'], string> = {
  preseason: 'Preseason',
  regular: 'Regular season',
  playoffs: 'Playoffs',
  tournament: 'Tournament',
  other: 'Other',
};

export function formatSeasonCaption({ type, startDate, endDate }: Season): string {
  const dates = endDate === null ? `from ${formatDateLabel(startDate)}` : formatDateRange(startDate, endDate);
  return joinCaption(SEASON_TYPE_LABELS[type], dates);
}
