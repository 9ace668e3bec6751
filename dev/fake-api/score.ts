import type { FakeRoute, FakeState } from './fake-route';

export function createScoreRoutes(_state: FakeState): FakeRoute[] {
  return [];
}
