import { fireEvent, screen } from '@testing-library/react-native';
import { buildGameMessages } from '../../../test/builders/game-builder';
import { pressText } from '../../../test/support/actions';
import { advanceTime, renderApp } from '../../../test/support/render-app';
import { createSeasonServices } from '../../../test/support/season-services';
import { createTestServices } from '../../../test/support/test-services';
import { countGames } from '../../db/game-queries';
import { listSeasons } from '../../db/season-repository';

async function openNewSeason({ name = 'Spring Cup', games = [] } = {}) {
  const services = await createTestServices({ isPro: true, games });
  await renderApp(services, '/season/new');
  fireEvent.changeText(screen.getByLabelText('Name'), name);
  return services;
}

async function pickDate({ datePicker }, label, result) {
  datePicker.result = result;
  fireEvent.press(screen.getByLabelText(new RegExp(`^${label}:`)));
  await advanceTime();
}

test('stores the trimmed name, the type and both dates', async () => {
  const services = await openNewSeason({ name: '  Spring Cup ' });

  fireEvent.press(screen.getByRole('radio', { name: 'Tournament' }));
  await pickDate(services, 'Start date', '2027-04-02');
  await pickDate(services, 'End date', '2027-04-04');
  await pressText('Save');

  expect(listSeasons(services.database)).toMatchObject([
    { name: 'Spring Cup', type: 'tournament', startDate: '2027-04-02', endDate: '2027-04-04' },
  ]);
});

test('creates one season when Save is pressed twice', async () => {
  const { database } = await openNewSeason();

  fireEvent.press(screen.getByText('Save'));
  await pressText('Save');

  expect(listSeasons(database)).toHaveLength(1);
});

test('assigns no game to a new season', async () => {
  const services = await openNewSeason({ games: buildGameMessages(2) });

  await pickDate(services, 'Start date', '2026-10-01');
  await pressText('Save');

  expect(countGames(services.database, listSeasons(services.database)[0].id)).toBe(0);
});

test.each([1, 40])('accepts a name of length %i', async (length) => {
  const { database } = await openNewSeason({ name: 'x'.repeat(length) });

  await pressText('Save');

  expect(listSeasons(database)).toHaveLength(1);
});

test.each([
  ['', 'Enter a name for the season.'],
  ['   ', 'Enter a name for the season.'],
  ['x'.repeat(41), 'Use at most 40 characters.'],
])('rejects the name "%s"', async (name, message) => {
  const { database } = await openNewSeason({ name });

  await pressText('Save');

  expect(screen.getByText(message)).toBeOnTheScreen();
  expect(listSeasons(database)).toEqual([]);
});

test('rejects an endDate before startDate', async () => {
  const services = await openNewSeason();

  await pickDate(services, 'End date', '2027-01-01');
  await pressText('Save');

  expect(screen.getByText('Pick an end date on or after the start date.')).toBeOnTheScreen();
  expect(listSeasons(services.database)).toEqual([]);
});

test('clears the endDate error when startDate becomes equal to it', async () => {
  const services = await openNewSeason();
  await pickDate(services, 'End date', '2027-01-01');
  await pressText('Save');

  await pickDate(services, 'Start date', '2027-01-01');

  expect(screen.queryByText(/Pick an end date/)).toBeNull();
});

test('stores null for a cleared endDate', async () => {
  const services = await openNewSeason();
  await pickDate(services, 'End date', '2027-04-04');

  fireEvent.press(screen.getByLabelText('Clear end date'));
  await pressText('Save');

  expect(listSeasons(services.database)[0].endDate).toBeNull();
});

test('keeps the date when the picker is cancelled', async () => {
  const services = await openNewSeason();
  await pickDate(services, 'End date', '2027-04-04');

  await pickDate(services, 'End date', null);

  expect(screen.getByLabelText('End date: 4 Apr 2027')).toBeOnTheScreen();
});

test('reports a date picker failure', async () => {
  const services = await openNewSeason();

  await pickDate(services, 'End date', new Error('No activity'));

  expect(screen.getByText('Could not open the calendar. Try again.')).toBeOnTheScreen();
});

test('shows the edited name after returning to the season', async () => {
  await renderApp(await createSeasonServices(), '/season/winter');

  fireEvent.press(screen.getByLabelText('Edit season'));
  fireEvent.changeText(screen.getByDisplayValue('Winter League'), 'Beer League');
  await pressText('Save');

  expect(screen.getByRole('heading', { name: 'Beer League' })).toBeOnTheScreen();
});
