import { nanoid } from 'nanoid';
import type { ReactNode } from 'react';
import { useDatabaseWrite } from '../../data/use-database';
import { saveSeason } from '../../db/season-repository';
import { SeasonForm } from './season-form';
import { SeasonsProGate } from './season-gate';
import { useToday } from './use-today';

export function NewSeasonScreen(): ReactNode {
  const writeDatabase = useDatabaseWrite();
  const today = useToday();
  return (
    <SeasonsProGate>
      <SeasonForm
        title="New season"
        defaultValues={{ name: '', type: 'regular', startDate: today, endDate: null }}
        onSave={(values) =>
          writeDatabase((database, now) =>
            saveSeason(database, { ...values, id: nanoid(), updatedAt: now, deletedAt: null }),
          )
        }
      />
    </SeasonsProGate>
  );
}
