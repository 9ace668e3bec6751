import type { FakeRoute, FakeState } from './fake-route';

export function createReviewRoutes(_state: FakeState): FakeRoute[] {
  return [];
}
