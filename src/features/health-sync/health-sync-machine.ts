import { assign, emit, fromPromise, setup } from 'xstate';
import type { Instant } from '../../domain/instant';
import { clamp } from '../../domain/statistics';
import type { HealthServices } from './health-sync-settings';
import { runHealthSync, type HealthSyncProgress, type HealthSyncResult } from './run-health-sync';

/** A game from a watch with a wrong date can be due in years, which overflows a timer. */
const MAX_RETRY_DELAY_MS = 60 * 60_000;

interface HealthSyncContext {
  services: HealthServices;
  /** Null while nothing is being sent. */
  progress: HealthSyncProgress | null;
  nextAttemptAt: Instant | null;
  /** Set by a SYNC that arrives during a run, which may have missed the new change. */
  isSyncRequested: boolean;
}

interface RunInput {
  services: HealthServices;
  onProgress: (progress: HealthSyncProgress) => void;
}

/** Runs the sync, one run at a time, and again when a retry is due. */
export const healthSyncMachine = setup({
  types: {
    input: {} as HealthServices,
    context: {} as HealthSyncContext,
    events: {} as { type: 'SYNC' } | { type: 'PROGRESS'; progress: HealthSyncProgress },
    emitted: {} as { type: 'finished'; result: HealthSyncResult } | { type: 'crashed' },
  },
  actors: {
    runHealthSync: fromPromise(({ input }: { input: RunInput }) =>
      runHealthSync(input.services, input.onProgress),
    ),
  },
  delays: {
    retryDelay: ({ context: { services, nextAttemptAt } }) => {
      const now = services.clock.getCurrentInstant();
      return clamp(Date.parse(nextAttemptAt ?? now) - Date.parse(now), 0, MAX_RETRY_DELAY_MS);
    },
  },
}).createMachine({
  context: ({ input }) => ({ services: input, progress: null, nextAttemptAt: null, isSyncRequested: false }),
  initial: 'idle',
  on: { SYNC: { actions: assign({ isSyncRequested: true }) } },
  states: {
    idle: {
      always: [
        { guard: ({ context }) => context.isSyncRequested, target: 'running' },
        { guard: ({ context }) => context.nextAttemptAt !== null, target: 'waiting' },
      ],
    },
    waiting: { on: { SYNC: 'running' }, after: { retryDelay: 'running' } },
    running: {
      entry: assign({ isSyncRequested: false, nextAttemptAt: null }),
      exit: assign({ progress: null }),
      on: { PROGRESS: { actions: assign({ progress: ({ event }) => event.progress }) } },
      invoke: {
        src: 'runHealthSync',
        input: ({ context, self }) => ({
          services: context.services,
          onProgress: (progress) => self.send({ type: 'PROGRESS', progress }),
        }),
        onDone: {
          target: 'idle',
          actions: [
            assign({ nextAttemptAt: ({ event }) => event.output.nextAttemptAt }),
            emit(({ event }) => ({ type: 'finished', result: event.output })),
          ],
        },
        onError: { target: 'idle', actions: emit({ type: 'crashed' }) },
      },
    },
  },
});
