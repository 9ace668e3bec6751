import type { FakeRoute, FakeState } from './fake-route';

export function createEmploymentRoutes(_state: FakeState): FakeRoute[] {
  return [];
}
