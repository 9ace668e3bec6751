import { accountRoutes } from '../accounts/routes';
import { auditRoutes } from '../audit/routes';
import { authRoutes } from '../auth/routes';
import { autoFundingRoutes } from '../auto-funding/routes';
import { bondRoutes } from '../bonds/routes';
import { cardRoutes } from '../cards/routes';
import { documentRoutes } from '../documents/routes';
import { employmentRoutes } from '../employment/routes';
import { fundingRoutes } from '../funding/routes';
import { goldRoutes } from '../gold/routes';
import { homeRoutes } from '../home/routes';
import { loanReviewRoutes } from '../loans/review-routes';
import { loanRoutes } from '../loans/routes';
import { notificationRoutes } from '../notifications/routes';
import { operatorRoutes } from '../operator/routes';
import { paymentLinkRoutes } from '../payment-links/routes';
import { pinRoutes } from '../pin/routes';
import { portfolioRoutes } from '../portfolio/routes';
import { reportRoutes } from '../reports/routes';
import { reviewOverviewRoutes } from '../review-overview/routes';
import { scoreRoutes } from '../score/routes';
import { statementRoutes } from '../statements/routes';
import { transferRoutes } from '../transfers/routes';
import { treasuryRoutes } from '../treasury/routes';
import { userRoutes } from '../users/routes';
import { verificationRoutes } from '../verification/routes';
import type { Routes } from './route';

/** Every route of the API, keyed by its OpenAPI operation id. */
export const ROUTE_TABLE: Routes = {
  ...accountRoutes,
  ...auditRoutes,
  ...authRoutes,
  ...documentRoutes,
  ...fundingRoutes,
  ...loanReviewRoutes,
  ...loanRoutes,
  ...notificationRoutes,
  ...operatorRoutes,
  ...pinRoutes,
  ...userRoutes,
  ...verificationRoutes,
  ...reviewOverviewRoutes,
  ...employmentRoutes,
  ...transferRoutes,
  ...treasuryRoutes,
  ...statementRoutes,
  ...scoreRoutes,
  ...cardRoutes,
  ...paymentLinkRoutes,
  ...autoFundingRoutes,
  ...portfolioRoutes,
  ...goldRoutes,
  ...bondRoutes,
  ...reportRoutes,
  ...homeRoutes,
};
