import type { Subscription } from './subscription';

export interface Pairing {
  state: 'connected' | 'out-of-range' | 'app-missing' | 'no-watch';
  watchName: string | null;
}

export type WatchEvent = 'gameReceived' | 'statusReceived' | 'pairingChanged';

/** The phone's end of the Data Layer. Native code writes each game to the inbox before it acknowledges it. */
export interface WatchClient {
  listInboxMessageIds(): Promise<string[]>;
  readInboxMessage(messageId: string): Promise<string>;
  removeInboxMessage(messageId: string): Promise<void>;
  readLatestStatus(): Promise<{ body: string; receivedAtMs: number } | null>;
  getPairing(): Promise<Pairing>;
  /** Resolves to whether a nearby watch stored `body`. */
  sendPhoneState(body: string): Promise<boolean>;
  addListener(event: WatchEvent, listener: () => void): Subscription;
}
