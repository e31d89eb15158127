import type { ReactNode } from 'react';
import { useDatabaseWrite } from '../../data/use-database';
import { updateSeason } from '../../db/season-repository';
import { SeasonForm } from './season-form';
import { SeasonGate, type SeasonProps } from './season-gate';

function EditSeasonForm({ season: { id, name, type, startDate, endDate } }: SeasonProps): ReactNode {
  const writeDatabase = useDatabaseWrite();
  return (
    <SeasonForm
      title="Edit season"
      defaultValues={{ name, type, startDate, endDate }}
      onSave={(values) => writeDatabase((database, now) => updateSeason(database, id, values, now))}
    />
  );
}

export function EditSeasonScreen(): ReactNode {
  return <SeasonGate content={EditSeasonForm} />;
}
