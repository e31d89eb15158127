import { assign, emit, fromPromise, setup } from 'xstate';
import {
  receiveMessages,
  type InboxServices,
  type ReceiveResult,
  type UnreadableMessage,
} from './receive-messages';

interface InboxContext {
  services: InboxServices;
  messageIds: string[];
  unreadableMessages: UnreadableMessage[];
  hasFailed: boolean;
  /** Set by a DRAIN that arrives during a drain, whose listing may have missed the new message. */
  isDrainRequested: boolean;
}

/** Drains the inbox, one drain at a time. */
export const inboxMachine = setup({
  types: {
    input: {} as InboxServices,
    context: {} as InboxContext,
    events: {} as { type: 'DRAIN' },
    emitted: {} as { type: 'received'; newGameIds: string[] },
  },
  actors: {
    listMessageIds: fromPromise<string[], InboxContext>(({ input }) =>
      input.services.watch.listInboxMessageIds(),
    ),
    receiveMessages: fromPromise<ReceiveResult, InboxContext>(({ input }) =>
      receiveMessages(input.services, input.messageIds),
    ),
  },
}).createMachine({
  id: 'inbox',
  context: ({ input }) => ({
    services: input,
    messageIds: [],
    unreadableMessages: [],
    hasFailed: false,
    isDrainRequested: false,
  }),
  initial: 'idle',
  on: { DRAIN: { actions: assign({ isDrainRequested: true }) } },
  states: {
    idle: { always: { guard: ({ context }) => context.isDrainRequested, target: 'listing' } },
    listing: {
      entry: assign({ isDrainRequested: false }),
      invoke: {
        src: 'listMessageIds',
        input: ({ context }) => context,
        onDone: { target: 'receiving', actions: assign({ messageIds: ({ event }) => event.output }) },
        onError: { target: 'idle', actions: assign({ hasFailed: true }) },
      },
    },
    receiving: {
      invoke: {
        src: 'receiveMessages',
        input: ({ context }) => context,
        onDone: {
          target: 'idle',
          actions: [
            assign(({ event }) => ({
              messageIds: [],
              unreadableMessages: event.output.unreadableMessages,
              hasFailed: event.output.failedCount > 0,
            })),
            emit(({ event }) => ({ type: 'received', newGameIds: event.output.newGameIds })),
          ],
        },
      },
    },
  },
});
