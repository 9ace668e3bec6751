import { createAccountRoutes } from './account';
import { createBondRoutes } from './bonds';
import { createCardRoutes } from './cards';
import { createEmploymentRoutes } from './employment';
import { createFundingRoutes } from './funding';
import { createGoldRoutes } from './gold';
import { createLoanRoutes } from './loans';
import { createPaymentLinkRoutes } from './payment-links';
import { createPortfolioRoutes } from './portfolio';
import { createReportRoutes } from './reports';
import { createReviewRoutes } from './review';
import { createScoreRoutes } from './score';
import { createSessionRoutes } from './session';
import { createSettingsRoutes } from './settings';
import { createTransferRoutes } from './transfers';
import type { FakeModule } from './fake-route';

export const FAKE_MODULES: FakeModule[] = [
  createAccountRoutes,
  createBondRoutes,
  createCardRoutes,
  createEmploymentRoutes,
  createFundingRoutes,
  createGoldRoutes,
  createLoanRoutes,
  createPaymentLinkRoutes,
  createPortfolioRoutes,
  createReportRoutes,
  createReviewRoutes,
  createScoreRoutes,
  createSessionRoutes,
  createSettingsRoutes,
  createTransferRoutes,
];
