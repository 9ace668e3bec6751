import { ACCESS } from '@bekal/core/api/access';
import { LoanQueueScreen } from '@/screens/reviewer/LoanQueueScreen';
import { LoanReviewScreen } from '@/screens/reviewer/LoanReviewScreen';
import { VerificationQueueScreen } from '@/screens/reviewer/VerificationQueueScreen';
import { VerificationReviewScreen } from '@/screens/reviewer/VerificationReviewScreen';
import type { ScreenDefinitions } from '../params';

declare module '../params' {
  interface ScreenParams {
    VerificationQueue: undefined;
    VerificationReview: { id: string };
    LoanQueue: undefined;
    LoanReview: { id: string };
  }
}

export const reviewScreens = {
  VerificationQueue: {
    component: VerificationQueueScreen,
    path: 'review/verifications',
    access: ACCESS.reviewer,
  },
  VerificationReview: {
    component: VerificationReviewScreen,
    path: 'review/verifications/:id',
    access: ACCESS.reviewer,
  },
  LoanQueue: { component: LoanQueueScreen, path: 'review/loans', access: ACCESS.reviewer },
  LoanReview: { component: LoanReviewScreen, path: 'review/loans/:id', access: ACCESS.reviewer },
} satisfies ScreenDefinitions;
