import type { FakeRoute, FakeState } from './fake-route';

export function createCardRoutes(_state: FakeState): FakeRoute[] {
  return [];
}
