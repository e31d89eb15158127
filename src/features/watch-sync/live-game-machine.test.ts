import { createActor, SimulatedClock } from 'xstate';
import { buildStatusMessage } from '../../../test/builders/status-builder';
import { liveGameMachine, STATUS_TIMEOUT_MS } from './live-game-machine';

function startMachine() {
  const clock = new SimulatedClock();
  const actor = createActor(liveGameMachine, { clock }).start();
  return {
    clock,
    getState: () => actor.getSnapshot().value,
    sendStatus: (state, ageMs = 0) =>
      actor.send({ type: 'STATUS_RECEIVED', status: buildStatusMessage({ state }), ageMs }),
  };
}

test.each(['idle', 'live', 'paused', 'ended'])('follows the watch from live to %s', (state) => {
  const { sendStatus, getState } = startMachine();
  sendStatus('live');

  sendStatus(state);

  expect(getState()).toBe(state);
});

test('returns to idle when the watch goes silent', () => {
  const { sendStatus, getState, clock } = startMachine();
  sendStatus('live');

  clock.increment(STATUS_TIMEOUT_MS);

  expect(getState()).toBe('idle');
});

test('restarts the timeout with each status', () => {
  const { sendStatus, getState, clock } = startMachine();
  sendStatus('live');
  clock.increment(STATUS_TIMEOUT_MS - 1);

  sendStatus('live');
  clock.increment(STATUS_TIMEOUT_MS - 1);

  expect(getState()).toBe('live');
});

test('counts the age of a stored status toward the timeout', () => {
  const { sendStatus, getState, clock } = startMachine();
  sendStatus('live', STATUS_TIMEOUT_MS - 1000);

  clock.increment(1000);

  expect(getState()).toBe('idle');
});

test('ignores a status that is older than the timeout', () => {
  const { sendStatus, getState } = startMachine();

  sendStatus('live', STATUS_TIMEOUT_MS);

  expect(getState()).toBe('idle');
});
