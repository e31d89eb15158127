import type { FakeServices } from '../../test/fakes/fake-services';
import type { Commands } from './command';
import { DATA_COMMANDS } from './data-commands';
import { HEALTH_COMMANDS } from './health-commands';
import { STORE_COMMANDS } from './store-commands';
import { WATCH_COMMANDS } from './watch-commands';

export const COMMAND_GROUPS: Record<string, Commands> = {
  Watch: WATCH_COMMANDS,
  Store: STORE_COMMANDS,
  Database: DATA_COMMANDS,
  'Health Connect': HEALTH_COMMANDS,
};

export async function runCommand(services: FakeServices, label: string): Promise<void> {
  const command = Object.values(COMMAND_GROUPS).find((commands) => label in commands)?.[label];
  if (!command) throw new Error(`No command has the label "${label}"`);
  await command(services);
}
