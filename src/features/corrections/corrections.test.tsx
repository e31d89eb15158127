import { screen } from '@testing-library/react-native';
import { sit, skate } from '../../../test/builders/game-builder';
import {
  chooseMenuItem,
  dragTimeline,
  openGame,
  pressButton,
  tapTimeline,
} from '../../../test/support/game-screen';
import { findGame } from '../../db/game-queries';

// The default game lasts 360 s.
const FIRST_SHIFT = { startSec: 30, endSec: 90 };
const SECOND_SHIFT = { startSec: 210, endSec: 270 };

const readCorrectedShifts = ({ database }) => findGame(database, 'game-1').correctedShifts;

async function correctSelectedShift(name, pressCount) {
  await pressButton('Correct this shift');
  await pressButton(name, pressCount);
}

describe('remove and merge', () => {
  test('removing the selected shift recalculates the summary', async () => {
    await openGame();

    await correctSelectedShift(/Remove shift/);

    expect(screen.getByLabelText('Time on ice: 1 minute 0 seconds')).toBeOnTheScreen();
  });

  test('removes a shift from the shift list', async () => {
    const services = await openGame({ subpath: '/shifts' });

    await pressButton(/^Shift 2,/);
    await pressButton(/Remove shift/);

    expect(readCorrectedShifts(services)).toEqual([FIRST_SHIFT]);
  });

  test('removes one shift when Remove is pressed twice', async () => {
    const services = await openGame();

    await correctSelectedShift(/Remove shift/, 2);

    expect(readCorrectedShifts(services)).toEqual([SECOND_SHIFT]);
  });

  test('marks a merged shift as corrected', async () => {
    await openGame();

    await correctSelectedShift(/Merge with shift 2/);

    expect(screen.getByLabelText(/^Shift 1, 4 minutes 0 seconds, .*, corrected$/)).toBeOnTheScreen();
  });

  test('offers no merge for the last shift', async () => {
    await openGame();

    await pressButton(/^Shift 2,/);

    expect(screen.queryByText(/Merge with/)).toBeNull();
  });
});

describe('undo and reset', () => {
  test('Undo reverts only the latest correction', async () => {
    const services = await openGame();
    await correctSelectedShift(/Remove shift/);
    await correctSelectedShift(/Remove shift/);

    await pressButton('Undo');

    expect(readCorrectedShifts(services)).toEqual([SECOND_SHIFT]);
  });

  test('withdraws Undo when an editor opens, since it would renumber the edited shift', async () => {
    await openGame();
    await correctSelectedShift(/Remove shift/);

    await correctSelectedShift(/Adjust start or end/);

    expect(screen.queryByText('Undo')).toBeNull();
  });

  test('"Reset to detected" restores the shifts and removes the mark', async () => {
    await openGame();
    await correctSelectedShift(/Merge with shift 2/);

    await pressButton('Reset to detected');

    expect(screen.getByLabelText('Shifts: 2')).toBeOnTheScreen();
    expect(screen.queryByText('Corrected by you')).toBeNull();
  });
});

describe('adjust', () => {
  test('saves a start and an end moved in steps', async () => {
    const services = await openGame();
    await correctSelectedShift(/Adjust start or end/);

    await pressButton('Start 5 seconds earlier');
    await pressButton('End 1 second later');
    await pressButton('Save');

    expect(readCorrectedShifts(services)).toEqual([{ startSec: 25, endSec: 91 }, SECOND_SHIFT]);
  });

  test('previews the length of a dragged start', async () => {
    // The editor shows seconds 150 to 330, at 1 px per second.
    await openGame({ subpath: '/shift/2' });

    await dragTimeline('shift-editor', { plotWidth: 180, fromX: 60, toX: 40 });

    expect(screen.getByLabelText('Length: 1 minute 20 seconds')).toBeOnTheScreen();
  });

  test('moves only the end when a drag starts at the end and updates before the next render', async () => {
    const services = await openGame({ subpath: '/shift/1' });

    // The editor shows seconds 0 to 150, so x is the second.
    await dragTimeline('shift-editor', { plotWidth: 150, fromX: 90, toX: 110 });
    await pressButton('Save');

    expect(readCorrectedShifts(services)).toEqual([{ startSec: 30, endSec: 110 }, SECOND_SHIFT]);
  });

  test('stops the end at the next shift', async () => {
    await openGame({ subpath: '/shift/1', segments: [skate(60), sit(3), skate(60)] });

    await pressButton('End 5 seconds later');

    expect(screen.getByLabelText('End: 1 minute 3 seconds')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'End 1 second later' })).toBeDisabled();
  });

  test('asks before it discards a change', async () => {
    await openGame();
    await correctSelectedShift(/Adjust start or end/);
    await pressButton('End 5 seconds later');

    await pressButton('Back');

    expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
  });

  test.each(['3', '0', 'first'])('a link to shift "%s" finds no shift', async (number) => {
    await openGame({ subpath: `/shift/${number}` });

    expect(screen.getByText('Shift not found')).toBeOnTheScreen();
  });
});

describe('add', () => {
  const segments = [sit(30), skate(60), sit(100), skate(60), sit(50), skate(45), sit(55)];
  const detectedShifts = [FIRST_SHIFT, { startSec: 190, endSec: 250 }];

  test('proposes the skating that was not detected, and adds it once when Save is pressed twice', async () => {
    const services = await openGame({ segments, shifts: detectedShifts });
    await chooseMenuItem(/Add a missed shift/);

    await pressButton('Save', 2);

    expect(readCorrectedShifts(services)).toEqual([...detectedShifts, { startSec: 300, endSec: 345 }]);
  });

  test('starts in the gap after the selected shift', async () => {
    await openGame({ segments, shifts: detectedShifts });

    await correctSelectedShift(/Add a missed shift after it/);

    expect(screen.getByText('After shift 1')).toBeOnTheScreen();
  });

  test('moves to the previous gap', async () => {
    await openGame({ subpath: '/shift/new', segments, shifts: detectedShifts });

    await pressButton('Previous gap');

    expect(screen.getByText('After shift 1')).toBeOnTheScreen();
  });

  test('moves to a tapped second of the game', async () => {
    await openGame({ subpath: '/shift/new', segments: [sit(600)] });

    await tapTimeline('gap-picker', { plotWidth: 300, x: 50 });

    expect(screen.getByLabelText('Start: 1 minute 18 seconds')).toBeOnTheScreen();
  });

  test('explains a game that has no gap', async () => {
    await openGame({ subpath: '/shift/new', segments: [skate(60)] });

    expect(screen.getByText('No room for a shift')).toBeOnTheScreen();
  });
});

describe('warm-up', () => {
  const segments = [
    skate(300),
    ...Array(3)
      .fill([sit(120), skate(50)])
      .flat(),
  ];

  test('is removed with one tap', async () => {
    await openGame({ segments });

    await pressButton('Remove warm-up');

    expect(screen.getByLabelText('Time on ice: 2 minutes 30 seconds')).toBeOnTheScreen();
  });

  test('stays, and is not offered again, after "Keep it"', async () => {
    await openGame({ segments });

    await pressButton('Keep it');

    expect(screen.getByLabelText('Shifts: 4')).toBeOnTheScreen();
    expect(screen.queryByText('Was that the warm-up?')).toBeNull();
  });
});
