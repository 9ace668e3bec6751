import type { FakeRoute, FakeState } from './fake-route';

export function createPaymentLinkRoutes(_state: FakeState): FakeRoute[] {
  return [];
}
