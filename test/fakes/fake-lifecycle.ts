import type { Lifecycle } from '../../src/services/lifecycle';
import type { Subscription } from '../../src/services/subscription';
import { ListenerSet } from './listener-set';

export class FakeLifecycle implements Lifecycle {
  private readonly listeners = new ListenerSet();

  addForegroundListener(listener: () => void): Subscription {
    return this.listeners.add(listener);
  }

  enterForeground(): void {
    this.listeners.emit();
  }
}
