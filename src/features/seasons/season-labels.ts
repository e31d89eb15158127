import { joinCaption } from '../../domain/format';
import { formatDateLabel } from '../../domain/local-date';
import type { Season } from '../../domain/season';

export const SEASON_TYPE_LABELS: Record<Season['type'], string> = {
  preseason: 'Preseason',
  regular: 'Regular season',
  playoffs: 'Playoffs',
  tournament: 'Tournament',
  other: 'Other',
};

function formatSeasonDates({ startDate, endDate }: Season): string {
  const start = formatDateLabel(startDate);
  if (endDate === null) return `from ${start}`;
  return endDate === startDate ? start : `${start} – ${formatDateLabel(endDate)}`;
}

export function formatSeasonCaption(season: Season): string {
  return joinCaption(SEASON_TYPE_LABELS[season.type], formatSeasonDates(season));
}
