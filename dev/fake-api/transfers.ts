import type { FakeRoute, FakeState } from './fake-route';

export function createTransferRoutes(_state: FakeState): FakeRoute[] {
  return [];
}
