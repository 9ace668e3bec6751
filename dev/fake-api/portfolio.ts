import type { FakeRoute, FakeState } from './fake-route';

export function createPortfolioRoutes(_state: FakeState): FakeRoute[] {
  return [];
}
