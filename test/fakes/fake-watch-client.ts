import type { Clock } from '../../src/services/clock';
import type { Subscription } from '../../src/services/subscription';
import type { Pairing, WatchClient, WatchEvent } from '../../src/services/watch-client';
import { ListenerSet } from './listener-set';

export class FakeWatchClient implements WatchClient {
  /** Message bodies by id. Like the inbox on disk, it outlives an app restart. */
  readonly inbox = new Map<string, string>();
  readonly sentPhoneStates: string[] = [];
  /** Awaited before each read of the inbox, to make it slow or fail. */
  beforeRead: () => Promise<void> = async () => undefined;

  private pairing: Pairing = { state: 'connected', watchName: 'Pixel Watch 3' };
  private latestStatus: { body: string; receivedAtMs: number } | null = null;
  private readonly events = new ListenerSet<WatchEvent>();

  constructor(private readonly clock: Clock) {}

  async listInboxMessageIds(): Promise<string[]> {
    return [...this.inbox.keys()];
  }

  async readInboxMessage(messageId: string): Promise<string> {
    await this.beforeRead();
    const body = this.inbox.get(messageId);
    if (body === undefined) throw new Error(`The inbox has no messageId ${messageId}`);
    return body;
  }

  async removeInboxMessage(messageId: string): Promise<void> {
    this.inbox.delete(messageId);
  }

  async readLatestStatus(): Promise<{ body: string; receivedAtMs: number } | null> {
    return this.latestStatus;
  }

  async getPairing(): Promise<Pairing> {
    return this.pairing;
  }

  async sendPhoneState(body: string): Promise<boolean> {
    if (this.pairing.state !== 'connected') return false;
    this.sentPhoneStates.push(body);
    return true;
  }

  addListener(event: WatchEvent, listener: () => void): Subscription {
    return this.events.add((emittedEvent) => emittedEvent === event && listener());
  }

  deliverMessage(messageId: string, body: string): void {
    this.inbox.set(messageId, body);
    this.events.emit('gameReceived');
  }

  deliverGame(message: { id: string }): void {
    this.deliverMessage(message.id, JSON.stringify(message));
  }

  deliverStatus(status: object): void {
    this.latestStatus = {
      body: JSON.stringify(status),
      receivedAtMs: Date.parse(this.clock.getCurrentInstant()),
    };
    this.events.emit('statusReceived');
  }

  setPairingState(state: Pairing['state']): void {
    this.pairing = { state, watchName: state === 'no-watch' ? null : 'Pixel Watch 3' };
    this.events.emit('pairingChanged');
  }
}
