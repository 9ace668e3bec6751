import { calculateRepaidPrincipal } from '@bekal/core/funding/payout-shares';
import { countDaysLate } from '@bekal/core/loans/arrears';
import type { LoanPayment } from '@bekal/core/loans/schemas';
import { OUTSTANDING_LOAN_STATUSES } from '@bekal/core/loans/status';
import { sumRupiah } from '@bekal/core/money/rupiah';
import { getToday } from '../../../platform/clock';
import type { TransactionContext } from '../../../platform/context';
import { generateId } from '../../../platform/ids';
import { enqueueJobs } from '../../../platform/jobs/job';
import { RefusalError } from '../../../platform/refusal-error';
import { payoutAnnouncementSweep } from '../funding/announcements';
import { updateLoan } from '../queries';
import type { LoanRow } from '../tables';
import { transitionLoan } from '../transition';
import { distributePayment } from './payouts';

type PaymentRequest = Pick<LoanPayment, 'firstInstallmentNo' | 'lastInstallmentNo' | 'isAutomatic'>;

export function assertOutstanding(loan: LoanRow): void {
  if (!OUTSTANDING_LOAN_STATUSES.includes(loan.status))
    throw new RefusalError('loan_status_conflict', { status: loan.status });
}

/** Returns a late loan to `repaying` once it has neither arrears nor a reviewer's late mark. */
export async function cureIfCurrent(
  context: TransactionContext,
  loan: LoanRow,
  reviewerId?: string,
): Promise<LoanRow> {
  const isCurrent =
    !loan.isMarkedLate && countDaysLate(loan.nextDueDate, getToday(context.clock)) === 0;
  return loan.status === 'late' && isCurrent
    ? transitionLoan(context, loan, 'cure', { reviewerId })
    : loan;
}

function advanceStatus(context: TransactionContext, loan: LoanRow): Promise<LoanRow> {
  if (loan.paidInstallmentCount === loan.tenor) {
    return transitionLoan(context, loan, 'settle', {
      changes: { isMarkedLate: false, isAutoPayEnabled: false },
    });
  }
  return loan.status === 'disbursed'
    ? transitionLoan(context, loan, 'start_repaying')
    : cureIfCurrent(context, loan);
}

async function recordPayment(context: TransactionContext, payment: LoanPayment): Promise<void> {
  await context.db.insertInto('repayments').values(payment).execute();
  await context.db
    .updateTable('installments')
    .set({ repaymentId: payment.id, paidAt: payment.paidAt, nextReminderDate: null })
    .where('loanId', '=', payment.loanId)
    .where((where) => where.between('no', payment.firstInstallmentNo, payment.lastInstallmentNo))
    .execute();
  await enqueueJobs(context, payoutAnnouncementSweep.name, [payment.id]);
}

/** Pays a range of installments of a locked loan. Every refusal is thrown before the first write. */
export async function payInstallments(
  context: TransactionContext,
  loan: LoanRow,
  request: PaymentRequest,
): Promise<LoanPayment> {
  const { db, clock } = context;
  if (request.firstInstallmentNo <= loan.paidInstallmentCount)
    throw new RefusalError('installment_already_paid');
  assertOutstanding(loan);
  if (request.firstInstallmentNo > loan.paidInstallmentCount + 1)
    throw new RefusalError('field_invalid', {}, 'installmentNo');

  const unpaid = await db
    .selectFrom('installments')
    .selectAll()
    .where('loanId', '=', loan.id)
    .where('paidAt', 'is', null)
    .orderBy('no')
    .execute();
  const amount = sumRupiah(
    unpaid
      .filter(({ no }) => no <= request.lastInstallmentNo)
      .map((installment) => installment.amount),
  );
  const repaidAmount = loan.repaidAmount + amount;
  const repaidPrincipal = calculateRepaidPrincipal(loan, repaidAmount);
  const principal = repaidPrincipal - loan.repaidPrincipal;
  const payment: LoanPayment = {
    ...request,
    id: generateId(),
    loanId: loan.id,
    amount,
    principal,
    interest: amount - principal,
    remainingAmount: loan.totalAmount - repaidAmount,
    paidAt: clock.getNow(),
  };

  await distributePayment(context, loan, payment);
  await recordPayment(context, payment);
  const updatedLoan = await updateLoan(context, loan.id, {
    repaidAmount,
    repaidPrincipal,
    paidInstallmentCount: request.lastInstallmentNo,
    nextDueDate: unpaid.find(({ no }) => no > request.lastInstallmentNo)?.dueDate ?? null,
  });
  await advanceStatus(context, updatedLoan);
  return payment;
}
