import type { FakeServices } from '../../test/fakes/fake-services';

/** Actions on the fakes, by the label that the panel shows and browser tests call. */
export type Commands = Record<string, (services: FakeServices) => unknown>;
