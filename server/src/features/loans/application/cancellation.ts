import {
  LOAN_STATUS_TIMEOUTS,
  PENDING_LOAN_STATUSES,
  type CancelCause,
} from '@bekal/core/loans/status';
import { postJournal } from '../../../ledger/post-journal';
import type { DataContext, TransactionContext } from '../../../platform/context';
import { runInTransaction } from '../../../platform/database/transaction';
import { enqueueJobs } from '../../../platform/jobs/job';
import type { Sweep } from '../../../platform/jobs/sweep';
import { getBusinessByOwner } from '../../users/users';
import { lockLoan } from '../queries';
import type { LoanRow } from '../tables';
import { hasExpired, transitionLoan } from '../transition';
import { MARKETPLACE_CHANGED_JOB } from './listing';

interface Cancellation {
  cause: CancelCause;
  reason?: string;
  reviewerId?: string;
}

async function refundFundings(context: TransactionContext, loan: LoanRow): Promise<void> {
  const refunds = await context.db
    .updateTable('fundings')
    .set({ refundedAt: context.clock.getNow() })
    .where('loanId', '=', loan.id)
    .returning(['refundAccountId as accountId', 'amount'])
    .execute();
  await postJournal(context, {
    category: 'funding_refund',
    referenceId: loan.id,
    counterparty: (await getBusinessByOwner(context, loan.borrowerId)).name,
    entries: [{ accountId: loan.id, amount: -loan.fundedAmount }, ...refunds],
  });
  await enqueueJobs(context, MARKETPLACE_CHANGED_JOB, [loan.id]);
}

/** Cancels a locked loan before disbursement and refunds every investor in full. */
export async function cancelLoan(
  context: TransactionContext,
  loan: LoanRow,
  { cause, reason, reviewerId }: Cancellation,
): Promise<LoanRow> {
  const cancelledLoan = await transitionLoan(context, loan, 'cancel', {
    changes: { cancelCause: cause, reason },
    reviewerId,
  });
  if (loan.fundedAmount > 0) await refundFundings(context, loan);
  return cancelledLoan;
}

/** Each refund locks its accounts in id order, but two refunds in one transaction would not. */
async function lockRefunds({ db }: TransactionContext, loanIds: string[]): Promise<void> {
  const refundAccountIds = db
    .selectFrom('fundings')
    .select('refundAccountId')
    .where('loanId', 'in', loanIds);
  await refundAccountIds.orderBy('loanId').forNoKeyUpdate().execute();
  await db
    .selectFrom('ledgerAccounts')
    .select('id')
    .where('id', 'in', refundAccountIds)
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
}

/**
 * Cancels those of `loanIds` that are still pending. Every feature locks loans, then fundings, then
 * ledger accounts, so all the locks are taken before the first refund.
 */
export async function cancelPendingLoans(
  context: TransactionContext,
  loanIds: string[],
  cause: CancelCause,
): Promise<void> {
  const loans: LoanRow[] = [];
  for (const loanId of loanIds.toSorted()) {
    const loan = await lockLoan(context, loanId);
    if (PENDING_LOAN_STATUSES.includes(loan.status)) loans.push(loan);
  }
  if (loans.length > 1)
    await lockRefunds(
      context,
      loans.map((loan) => loan.id),
    );
  for (const loan of loans) await cancelLoan(context, loan, { cause });
}

async function cancelIfExpired(context: TransactionContext, loanId: string): Promise<void> {
  const loan = await lockLoan(context, loanId);
  const timeout = LOAN_STATUS_TIMEOUTS[loan.status];
  if (timeout && hasExpired(context, loan))
    await cancelLoan(context, loan, { cause: timeout.cause });
}

export const loanExpirySweep: Sweep<DataContext> = {
  name: 'cancel_expired_loan',
  findDueItems: ({ db, clock }, limit) =>
    db
      .selectFrom('loans')
      .select('id')
      .where('expiresAt', '<=', clock.getNow())
      .orderBy('expiresAt')
      .limit(limit)
      .execute(),
  processItem: (context, id) =>
    runInTransaction(context, (transaction) => cancelIfExpired(transaction, id)),
};
