import { assign, setup } from 'xstate';
import type { StatusMessage } from '../../domain/watch-messages';

/** The watch reports every 60 s during a game; three missed reports mean that it is out of range. */
export const STATUS_TIMEOUT_MS = 180_000;

interface StatusEvent {
  type: 'STATUS_RECEIVED';
  status: StatusMessage;
  /** Time since the phone received `status`, which may have been while the app was closed. */
  ageMs: number;
}

const timeout = { statusTimeout: 'idle' } as const;

/** Follows the state of the game on the watch. */
export const liveGameMachine = setup({
  types: {
    context: {} as { game: StatusMessage['game']; ageMs: number },
    events: {} as StatusEvent,
  },
  guards: {
    isCurrentState: ({ event }, state: StatusMessage['state']) =>
      event.status.state === state && event.ageMs < STATUS_TIMEOUT_MS,
  },
  actions: { storeStatus: assign(({ event }) => ({ game: event.status.game, ageMs: event.ageMs })) },
  delays: { statusTimeout: ({ context }) => STATUS_TIMEOUT_MS - context.ageMs },
}).createMachine({
  id: 'liveGame',
  context: { game: null, ageMs: 0 },
  initial: 'idle',
  on: {
    STATUS_RECEIVED: [
      { guard: { type: 'isCurrentState', params: 'live' }, target: '.live', actions: 'storeStatus' },
      { guard: { type: 'isCurrentState', params: 'paused' }, target: '.paused', actions: 'storeStatus' },
      { guard: { type: 'isCurrentState', params: 'ended' }, target: '.ended', actions: 'storeStatus' },
      { target: '.idle' },
    ],
  },
  states: { idle: {}, live: { after: timeout }, paused: { after: timeout }, ended: { after: timeout } },
});
