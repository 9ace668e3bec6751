import type { FakeRoute, FakeState } from './fake-route';

export function createSettingsRoutes(_state: FakeState): FakeRoute[] {
  return [];
}
