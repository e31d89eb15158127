import { HEALTH_RECORD_TYPES } from '../../src/domain/health-records';
import { addMilliseconds } from '../../src/domain/instant';
import type { HealthAvailability } from '../../src/services/health-store';
import { showToast } from '../../src/ui/show-toast';
import type { FakeServices } from '../../test/fakes/fake-services';
import { loadEngineGame } from '../engine-games';
import type { Commands } from './command';

const SLOW_WRITE_MS = 1500;

function setAvailability({ health, lifecycle }: FakeServices, availability: HealthAvailability): void {
  health.availability = availability;
  lifecycle.enterForeground();
}

/** Failing every retry takes 16 minutes, so this moves the app's clock past each delay. */
async function skipRetryDelays({ clock, lifecycle }: FakeServices): Promise<void> {
  const { getCurrentInstant } = clock;
  for (const offsetMin of [2, 20]) {
    clock.getCurrentInstant = () => addMilliseconds(getCurrentInstant(), offsetMin * 60_000);
    lifecycle.enterForeground();
    await new Promise((resolve) => setTimeout(resolve, 300));
  }
  clock.getCurrentInstant = getCurrentInstant;
}

export const HEALTH_COMMANDS: Commands = {
  'Health Connect works': (services) => {
    services.health.acceptWrites();
    services.health.typesToGrant = [...HEALTH_RECORD_TYPES];
    setAvailability(services, 'available');
  },
  'Count the health records': ({ health }) =>
    showToast(HEALTH_RECORD_TYPES.map((type) => `${type}: ${health.listRecords(type).length}`).join('\n')),
  'Health Connect unavailable': (services) => setAvailability(services, 'unavailable'),
  'Health Connect needs an update': (services) => setAvailability(services, 'update-required'),
  'Deny health access': ({ health }) => (health.typesToGrant = []),
  'Allow only workouts': ({ health }) => (health.typesToGrant = ['ExerciseSession']),
  'Revoke health access': ({ health, lifecycle }) => {
    health.grantedTypes = [];
    lifecycle.enterForeground();
  },
  'Health writes are slow': ({ health }) => {
    health.beforeWrite = () => new Promise((resolve) => setTimeout(resolve, SLOW_WRITE_MS));
  },
  'Health writes fail': ({ health }) => health.failWrites(),
  'Skip the retry delays': skipRetryDelays,
  'Send a game dated tomorrow': ({ watch, clock }) => {
    const startedAt = addMilliseconds(clock.getCurrentInstant(), 24 * 60 * 60_000);
    watch.deliverGame(loadEngineGame('one-shift', { id: 'tomorrow', startedAt }));
  },
  'Ask for the privacy policy': ({ health }) => health.requestRationale(),
};
