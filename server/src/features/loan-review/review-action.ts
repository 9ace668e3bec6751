import type { AuditAction } from '@bekal/core/audit/routes';
import type { Figures } from '@bekal/core/i18n/language';
import type { ReviewedLoan } from '@bekal/core/loans/review-routes';
import type { DataContext, TransactionContext } from '../../platform/context';
import { runInTransaction } from '../../platform/database/transaction';
import { isRefusalError, RefusalError } from '../../platform/refusal-error';
import { recordAuditEvent } from '../audit/audit-trail';
import { getLoan, lockLoan } from '../loans/queries';
import type { LoanRow } from '../loans/tables';
import { lockBusiness } from '../users/users';
import { loadReviewedLoan } from './queries';

interface ReviewRequest<Context> {
  context: Context;
  user: { id: string };
  params: { id: string };
  body?: Figures;
}

type LoanOperation = (
  context: TransactionContext,
  loan: LoanRow,
  reviewerId: string,
) => Promise<LoanRow>;

/** If a reviewer's action put the loan in its current status, refuses with that reviewer's name. */
async function throwIfAlreadyHandled({ db }: TransactionContext, loan: LoanRow): Promise<void> {
  const lastEvent = await db
    .selectFrom('loanEvents')
    .leftJoin('users', 'users.id', 'loanEvents.reviewerId')
    .select(['users.email', 'loanEvents.at'])
    .where('loanId', '=', loan.id)
    // Listing a salary advance is part of the reviewer's approval.
    .$if(loan.product === 'salary', (query) => query.where('action', '<>', 'list'))
    .orderBy('loanEvents.id', 'desc')
    .limit(1)
    .executeTakeFirst();
  if (lastEvent?.email)
    throw new RefusalError('loan_already_handled', {
      reviewerEmail: lastEvent.email,
      handledAt: lastEvent.at,
    });
}

/** Locks the business and the loan, applies `operation` and records it in the audit trail. */
export async function applyReviewAction(
  { context, user, params, body }: ReviewRequest<TransactionContext>,
  auditAction: AuditAction,
  operation: LoanOperation,
): Promise<ReviewedLoan> {
  await lockBusiness(context, (await getLoan(context, params.id)).borrowerId);
  const lockedLoan = await lockLoan(context, params.id);
  const loan = await operation(context, lockedLoan, user.id).catch(async (error: unknown) => {
    if (isRefusalError(error, 'loan_status_conflict'))
      await throwIfAlreadyHandled(context, lockedLoan);
    throw error;
  });

  const reviewedLoan = await loadReviewedLoan(context, loan);
  await recordAuditEvent(context, {
    action: auditAction,
    actorId: user.id,
    subjectId: loan.id,
    subjectName: reviewedLoan.business.name,
    details: { ...body, amount: loan.amount },
  });
  return reviewedLoan;
}

/** `applyReviewAction` in a transaction of its own. */
export function runReviewAction(
  request: ReviewRequest<DataContext>,
  auditAction: AuditAction,
  operation: LoanOperation,
): Promise<ReviewedLoan> {
  return runInTransaction(request.context, (context) =>
    applyReviewAction({ ...request, context }, auditAction, operation),
  );
}
