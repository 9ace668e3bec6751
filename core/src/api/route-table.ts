import { accountRoutes } from '../accounts/routes';
import { auditRoutes } from '../audit/routes';
import { authRoutes } from '../auth/routes';
import { documentRoutes } from '../documents/routes';
import { fundingRoutes } from '../funding/routes';
import { loanReviewRoutes } from '../loans/review-routes';
import { loanRoutes } from '../loans/routes';
import { notificationRoutes } from '../notifications/routes';
import { operatorRoutes } from '../operator/routes';
import { pinRoutes } from '../pin/routes';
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
};
