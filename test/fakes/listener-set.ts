import type { Subscription } from '../../src/services/subscription';

export class ListenerSet<Payload = void> {
  private readonly listeners = new Set<(payload: Payload) => void>();

  add(listener: (payload: Payload) => void): Subscription {
    this.listeners.add(listener);
    return { remove: () => void this.listeners.delete(listener) };
  }

  emit(payload: Payload): void {
    this.listeners.forEach((listener) => listener(payload));
  }
}
