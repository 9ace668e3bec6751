import type { FakeRoute, FakeState } from './fake-route';

export function createReportRoutes(_state: FakeState): FakeRoute[] {
  return [];
}
