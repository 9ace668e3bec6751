import { createAccountRoutes } from './account';
import type { FakeModule } from './fake-route';
import { createFundingRoutes } from './funding';
import { createSessionRoutes } from './session';

export const FAKE_MODULES: FakeModule[] = [
  createAccountRoutes,
  createFundingRoutes,
  createSessionRoutes,
];
