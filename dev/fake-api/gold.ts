import type { FakeRoute, FakeState } from './fake-route';

export function createGoldRoutes(_state: FakeState): FakeRoute[] {
  return [];
}
