import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { z } from 'zod';
import { useDatabaseWrite } from '../../data/use-database';
import { updateGame } from '../../db/game-repository';
import { GAME_TEXT_LIMITS, type Game } from '../../domain/game';
import { getGameTitle } from '../../domain/game-labels';
import { createTextSchema } from '../../domain/text-schema';
import { FormScreen } from '../../ui/form-screen';
import { TextField } from '../../ui/text-field';
import { GameGate } from './game-gate';

const gameFormSchema = z.object({
  title: createTextSchema(GAME_TEXT_LIMITS.title),
  opponent: createTextSchema(GAME_TEXT_LIMITS.opponent),
  note: createTextSchema(GAME_TEXT_LIMITS.note),
});

function EditGameForm({ game }: { game: Game }): ReactNode {
  const writeDatabase = useDatabaseWrite();
  const form = useForm({
    resolver: zodResolver(gameFormSchema),
    defaultValues: { title: game.title, opponent: game.opponent, note: game.note },
  });
  const { control } = form;
  const opponent = useWatch({ control, name: 'opponent' }).trim();
  return (
    <FormScreen
      title="Edit game"
      form={form}
      onSave={(changes) => writeDatabase((database, now) => updateGame(database, game.id, changes, now))}
    >
      <TextField
        control={control}
        name="opponent"
        label="Opponent"
        autoCapitalize="words"
        onNext={() => form.setFocus('title')}
      />
      <TextField
        control={control}
        name="title"
        label="Title"
        hint={`Without a title, the game is called “${getGameTitle({ ...game, title: '', opponent })}”.`}
        onNext={() => form.setFocus('note')}
      />
      <TextField
        control={control}
        name="note"
        label="Note"
        placeholder="The score, your line, how your legs felt"
        multiline
      />
    </FormScreen>
  );
}

export function EditGameScreen(): ReactNode {
  return <GameGate>{({ game }) => <EditGameForm game={game} />}</GameGate>;
}
