import { receiveGame } from '../../db/game-repository';
import { parseGameMessage, type MessageProblem } from '../../domain/watch-messages';
import type { Services } from '../../services/services';

export type InboxServices = Pick<Services, 'database' | 'watch' | 'clock'>;

export interface UnreadableMessage {
  messageId: string;
  problem: MessageProblem;
}

export interface ReceiveResult {
  /** Games that the phone did not have before. */
  newGameIds: string[];
  unreadableMessages: UnreadableMessage[];
  /** Messages that could not be read from disk or stored. They stay in the inbox. */
  failedCount: number;
}

/** Moves messages from the inbox into the database. A message is removed only after its game is stored. */
export async function receiveMessages(
  { database, watch, clock }: InboxServices,
  messageIds: readonly string[],
): Promise<ReceiveResult> {
  const result: ReceiveResult = { newGameIds: [], unreadableMessages: [], failedCount: 0 };
  for (const messageId of messageIds) {
    try {
      const parsed = parseGameMessage(await watch.readInboxMessage(messageId));
      if ('problem' in parsed) {
        result.unreadableMessages.push({ messageId, problem: parsed.problem });
        continue;
      }
      if (receiveGame(database, parsed.message, clock.getCurrentInstant()))
        result.newGameIds.push(parsed.message.id);
      await watch.removeInboxMessage(messageId);
    } catch {
      result.failedCount++;
    }
  }
  return result;
}
