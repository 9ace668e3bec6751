import { MAX_OPEN_PRINCIPAL } from '@bekal/core/loans/limits';
import { OPEN_PRINCIPAL_STATUSES, OVERDUE_LOAN_STATUSES } from '@bekal/core/loans/status';
import { sumRupiah } from '@bekal/core/money/rupiah';
import type { DatabaseContext } from '../../platform/context';
import { RefusalError } from '../../platform/refusal-error';
import type { LoanRow } from '../loans/tables';

export function listOtherOpenLoans({ db }: DatabaseContext, loan: LoanRow): Promise<LoanRow[]> {
  return db
    .selectFrom('loans')
    .selectAll()
    .where('borrowerId', '=', loan.borrowerId)
    .where('id', '<>', loan.id)
    .where('status', 'in', OPEN_PRINCIPAL_STATUSES)
    .orderBy('id')
    .execute();
}

export function assertNoArrears(otherOpenLoans: LoanRow[]): void {
  if (otherOpenLoans.some((other) => OVERDUE_LOAN_STATUSES.includes(other.status)))
    throw new RefusalError('business_in_arrears');
}

export function assertWithinOpenPrincipal(loan: LoanRow, otherOpenLoans: LoanRow[]): void {
  const availableAmount =
    MAX_OPEN_PRINCIPAL -
    sumRupiah(otherOpenLoans.map((other) => other.amount - other.repaidPrincipal));
  if (loan.amount > availableAmount)
    throw new RefusalError('open_principal_exceeded', { availableAmount });
}
