import type { CalendarDate } from '@bekal/core/dates/calendar';
import { getToday } from '../../../platform/clock';
import type { DataContext, TransactionContext } from '../../../platform/context';
import { runInTransaction } from '../../../platform/database/transaction';
import { enqueueJobs } from '../../../platform/jobs/job';
import type { Sweep } from '../../../platform/jobs/sweep';
import { isRefusalError } from '../../../platform/refusal-error';
import { notifyUser } from '../../notifications/notify';
import { lockLoan, updateLoan } from '../queries';
import type { LoanRow } from '../tables';
import { repaymentNotifications } from './notifications';
import { assertOutstanding, payInstallments } from './repayment';

/** Switching it on also pays, by a job, whatever is already due. */
export async function setAutoPay(
  context: TransactionContext,
  loan: LoanRow,
  isAutoPayEnabled: boolean,
): Promise<LoanRow> {
  assertOutstanding(loan);
  if (isAutoPayEnabled) await enqueueJobs(context, autoPaySweep.name, [loan.id]);
  return updateLoan(context, loan.id, { isAutoPayEnabled, autoPayAttemptDate: null });
}

function isAutoPayDue(loan: LoanRow, today: CalendarDate): boolean {
  return (
    loan.isAutoPayEnabled &&
    loan.autoPayAttemptDate !== today &&
    loan.nextDueDate !== null &&
    loan.nextDueDate <= today
  );
}

/** A short balance postpones the next attempt to tomorrow. */
async function attemptOldestInstallment(
  context: TransactionContext,
  loan: LoanRow,
  today: CalendarDate,
): Promise<void> {
  const no = loan.paidInstallmentCount + 1;
  const recipient = { userId: loan.borrowerId, target: { type: 'loan', id: loan.id } } as const;
  try {
    const { amount } = await payInstallments(context, loan, {
      firstInstallmentNo: no,
      lastInstallmentNo: no,
      isAutomatic: true,
    });
    await notifyUser(context, repaymentNotifications.autoPaid, {
      ...recipient,
      figures: { amount, no, tenor: loan.tenor },
    });
  } catch (error) {
    if (!isRefusalError(error, 'insufficient_balance')) throw error;
    await updateLoan(context, loan.id, { autoPayAttemptDate: today });
    await notifyUser(context, repaymentNotifications.autoPayFailed, {
      ...recipient,
      figures: { ...error.refusal.figures, no, tenor: loan.tenor },
    });
  }
}

async function payDueInstallments(context: TransactionContext, loanId: string): Promise<void> {
  const today = getToday(context.clock);
  let loan = await lockLoan(context, loanId);
  // Each iteration pays an installment or postpones, so there are at most `tenor` of them.
  while (isAutoPayDue(loan, today)) {
    await attemptOldestInstallment(context, loan, today);
    loan = await lockLoan(context, loanId);
  }
}

export const autoPaySweep: Sweep<DataContext> = {
  name: 'run_auto_pay',
  findDueItems: ({ db, clock }, limit) =>
    db
      .selectFrom('loans')
      .select('id')
      .where('isAutoPayEnabled', '=', true)
      .where('nextDueDate', '<=', getToday(clock))
      .where('autoPayAttemptDate', 'is distinct from', getToday(clock))
      .orderBy('nextDueDate')
      .limit(limit)
      .execute(),
  processItem: (context, id) =>
    runInTransaction(context, (transaction) => payDueInstallments(transaction, id)),
};
