import { ACCESS } from '@bekal/core/api/access';
import type { LoanQueue } from '@bekal/core/loans/review-routes';
import { AuditTrailScreen } from '@/screens/reviewer/AuditTrailScreen';
import { LoanQueueScreen } from '@/screens/reviewer/LoanQueueScreen';
import { LoanReviewScreen } from '@/screens/reviewer/LoanReviewScreen';
import { OperationsHubScreen } from '@/screens/reviewer/OperationsHubScreen';
import { ReviewOverviewScreen } from '@/screens/reviewer/ReviewOverviewScreen';
import { VerificationQueueScreen } from '@/screens/reviewer/VerificationQueueScreen';
import { VerificationReviewScreen } from '@/screens/reviewer/VerificationReviewScreen';
import type { ScreenDefinitions } from '../params';

declare module '../params' {
  interface ScreenParams {
    ReviewOverview: undefined;
    /** `selected` is the id of the item in the detail pane. */
    VerificationQueue: { selected?: string } | undefined;
    VerificationReview: { id: string };
    LoanQueue: { queue?: LoanQueue; selected?: string } | undefined;
    LoanReview: { id: string };
    OperationsHub: undefined;
    AuditTrail: { subjectId?: string } | undefined;
  }
}

const access = ACCESS.reviewer;

export const reviewScreens = {
  ReviewOverview: { component: ReviewOverviewScreen, path: 'review/overview', access },
  VerificationQueue: { component: VerificationQueueScreen, path: 'review/verifications', access },
  VerificationReview: {
    component: VerificationReviewScreen,
    path: 'review/verifications/:id',
    access,
  },
  LoanQueue: { component: LoanQueueScreen, path: 'review/loans', access },
  LoanReview: { component: LoanReviewScreen, path: 'review/loans/:id', access },
  OperationsHub: { component: OperationsHubScreen, path: 'review/operations', access },
  AuditTrail: { component: AuditTrailScreen, path: 'review/audit', access },
} satisfies Partial<ScreenDefinitions>;
