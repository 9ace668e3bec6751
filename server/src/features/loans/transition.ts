import { addMilliseconds, DAY_MS } from '@bekal/core/dates/calendar';
import type { Figures } from '@bekal/core/i18n/language';
import { calculateDisbursement } from '@bekal/core/loans/simulation';
import {
  CLOSED_LOAN_STATUSES,
  LOAN_STATUS_TIMEOUTS,
  LOAN_TRANSITIONS,
  type LoanAction,
  type LoanStatus,
} from '@bekal/core/loans/status';
import { findNextStatus } from '@bekal/core/status/transitions';
import type { DatabaseContext, TransactionContext } from '../../platform/context';
import { enqueueJobs } from '../../platform/jobs/job';
import { RefusalError } from '../../platform/refusal-error';
import { notifyUser, type NotificationTemplate } from '../notifications/notify';
import { loanEventAnnouncementSweep } from './funding/announcements';
import { investorNotifications } from './funding/investor-notifications';
import {
  appendReason,
  beneficiaryNotifications,
  borrowerNotifications,
  cancellationNotifications,
} from './status-notifications';
import type { LoanChanges, LoanRow } from './tables';

interface TransitionOptions {
  changes?: LoanChanges;
  reviewerId?: string;
}

/** True between the moment a status times out and the sweep that cancels the loan. */
export function hasExpired({ clock }: DatabaseContext, loan: LoanRow): boolean {
  return loan.expiresAt !== null && loan.expiresAt <= clock.getNow();
}

/** Returns the status that `action` leads to, or refuses. An expired loan can only be cancelled. */
export function requireNextStatus(
  context: DatabaseContext,
  loan: LoanRow,
  action: LoanAction,
): LoanStatus {
  const status = findNextStatus(LOAN_TRANSITIONS, loan.status, action);
  if (!status || (action !== 'cancel' && hasExpired(context, loan))) {
    throw new RefusalError('loan_status_conflict', { status: loan.status });
  }
  return status;
}

function findBorrowerTemplate(loan: LoanRow, action: LoanAction): NotificationTemplate | undefined {
  if (loan.cancelCause) return cancellationNotifications[loan.cancelCause];
  // A salary advance is listed at once, so there is no offer to accept.
  if (action === 'approve' && loan.product === 'salary') return undefined;
  return borrowerNotifications[action];
}

async function notifyBorrowerAndBeneficiary(
  context: TransactionContext,
  loan: LoanRow,
  action: LoanAction,
): Promise<void> {
  const figures: Figures = {
    amount: loan.amount,
    netAmount: calculateDisbursement(loan).netAmount,
    remainingAmount: loan.totalAmount - loan.repaidAmount,
    reason: loan.reason ?? '',
    expiresAt: loan.expiresAt ?? '',
    nextDueDate: loan.nextDueDate ?? '',
  };
  const borrowerTemplate = findBorrowerTemplate(loan, action);
  if (borrowerTemplate) {
    await notifyUser(context, loan.reason ? appendReason(borrowerTemplate) : borrowerTemplate, {
      userId: loan.borrowerId,
      target: { type: 'loan', id: loan.id },
      figures,
    });
  }
  const beneficiaryTemplate = beneficiaryNotifications[action];
  if (beneficiaryTemplate && loan.beneficiaryId) {
    await notifyUser(context, beneficiaryTemplate, {
      userId: loan.beneficiaryId,
      target: { type: 'advance', id: loan.id },
      figures,
    });
  }
}

/** Applies `action` to a locked loan, records the event and notifies everyone it concerns. */
export async function transitionLoan(
  context: TransactionContext,
  loan: LoanRow,
  action: LoanAction,
  { changes, reviewerId }: TransitionOptions = {},
): Promise<LoanRow> {
  const { db, clock } = context;
  const now = clock.getNow();
  const status = requireNextStatus(context, loan, action);
  const timeout = LOAN_STATUS_TIMEOUTS[status];
  const expiresAt = timeout ? addMilliseconds(now, timeout.dayCount * DAY_MS) : null;
  const updatedLoan = await db
    .updateTable('loans')
    .set({ reason: null, ...changes, status, statusChangedAt: now, expiresAt })
    .where('id', '=', loan.id)
    .returningAll()
    .executeTakeFirstOrThrow();
  if (CLOSED_LOAN_STATUSES.includes(status))
    await db.updateTable('fundings').set({ closedAt: now }).where('loanId', '=', loan.id).execute();

  const isAnnouncementPending = updatedLoan.fundedAmount > 0 && action in investorNotifications;
  const event = await db
    .insertInto('loanEvents')
    .values({ loanId: loan.id, action, status, reviewerId, isAnnouncementPending, at: now })
    .returning('id')
    .executeTakeFirstOrThrow();
  if (isAnnouncementPending)
    await enqueueJobs(context, loanEventAnnouncementSweep.name, [String(event.id)]);
  await notifyBorrowerAndBeneficiary(context, updatedLoan, action);
  return updatedLoan;
}
