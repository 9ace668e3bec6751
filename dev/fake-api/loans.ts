import type { FakeRoute, FakeState } from './fake-route';

export function createLoanRoutes(_state: FakeState): FakeRoute[] {
  return [];
}
