import { loanReviewRoutes } from '@bekal/core/loans/review-routes';
import { implementRoute, type Feature } from '../../feature';
import { cancelLoan } from '../loans/application/cancellation';
import { getLoan } from '../loans/queries';
import { transitionLoan } from '../loans/transition';
import { approveLoan } from './approval';
import { disburseLoan } from './disbursement';
import { liftLateMark } from './late-marks';
import { listLoanQueue, loadReviewedLoan } from './queries';
import { applyReviewAction, runReviewAction } from './review-action';

export const loanReviewFeature: Feature = {
  routes: [
    implementRoute(loanReviewRoutes.listLoanQueue, ({ context, query }) =>
      listLoanQueue(context, query),
    ),

    implementRoute(loanReviewRoutes.getReviewedLoan, async ({ context, params }) =>
      loadReviewedLoan(context, await getLoan(context, params.id)),
    ),

    implementRoute(loanReviewRoutes.startLoanReview, (request) =>
      runReviewAction(request, 'loan_review_started', (context, loan, reviewerId) =>
        transitionLoan(context, loan, 'start_review', { reviewerId }),
      ),
    ),

    implementRoute(loanReviewRoutes.approveLoan, (request) =>
      runReviewAction(request, 'loan_approved', (context, loan, reviewerId) =>
        approveLoan(context, loan, reviewerId, request.body),
      ),
    ),

    implementRoute(loanReviewRoutes.rejectLoan, (request) =>
      runReviewAction(request, 'loan_rejected', (context, loan, reviewerId) =>
        transitionLoan(context, loan, 'reject', { changes: request.body, reviewerId }),
      ),
    ),

    implementRoute(loanReviewRoutes.stopLoan, (request) =>
      runReviewAction(request, 'loan_cancelled', (context, loan, reviewerId) =>
        cancelLoan(context, loan, { ...request.body, cause: 'stopped_by_reviewer', reviewerId }),
      ),
    ),

    implementRoute(loanReviewRoutes.disburseLoan, (request) =>
      applyReviewAction(request, 'loan_disbursed', disburseLoan),
    ),

    implementRoute(loanReviewRoutes.markLoanLate, (request) =>
      runReviewAction(request, 'loan_marked_late', (context, loan, reviewerId) =>
        transitionLoan(context, loan, 'mark_late', {
          changes: { ...request.body, isMarkedLate: true },
          reviewerId,
        }),
      ),
    ),

    implementRoute(loanReviewRoutes.liftLateMark, (request) =>
      runReviewAction(request, 'loan_late_mark_lifted', liftLateMark),
    ),

    implementRoute(loanReviewRoutes.markLoanDefaulted, (request) =>
      runReviewAction(request, 'loan_marked_defaulted', (context, loan, reviewerId) =>
        transitionLoan(context, loan, 'mark_defaulted', {
          changes: { ...request.body, defaultedAt: context.clock.getNow() },
          reviewerId,
        }),
      ),
    ),
  ],
};
