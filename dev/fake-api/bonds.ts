import type { FakeRoute, FakeState } from './fake-route';

export function createBondRoutes(_state: FakeState): FakeRoute[] {
  return [];
}
