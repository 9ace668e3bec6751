import type { TransactionContext } from '../../platform/context';
import { RefusalError } from '../../platform/refusal-error';
import { updateLoan } from '../loans/queries';
import { cureIfCurrent } from '../loans/repayment/repayment';
import type { LoanRow } from '../loans/tables';

/** The loan stays late if it also has arrears by the calendar. */
export async function liftLateMark(
  context: TransactionContext,
  loan: LoanRow,
  reviewerId: string,
): Promise<LoanRow> {
  if (loan.status !== 'late' || !loan.isMarkedLate)
    throw new RefusalError('loan_status_conflict', { status: loan.status });
  const unmarkedLoan = await updateLoan(context, loan.id, { isMarkedLate: false, reason: null });
  return cureIfCurrent(context, unmarkedLoan, reviewerId);
}
