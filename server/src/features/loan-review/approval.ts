import { checkApproval } from '@bekal/core/loans/review-rules';
import { checkTerms } from '@bekal/core/loans/rules';
import type { LoanTerms } from '@bekal/core/loans/simulation';
import { ExactDecimal } from '@bekal/core/money/decimal';
import type { TransactionContext } from '../../platform/context';
import { RefusalError, throwIfRefused } from '../../platform/refusal-error';
import { openListing } from '../loans/application/listing';
import { deriveTermColumns } from '../loans/application/submission';
import type { LoanRow } from '../loans/tables';
import { requireNextStatus, transitionLoan } from '../loans/transition';
import { listOtherOpenLoans } from './queries';

function areTermsEqual(first: LoanTerms, second: LoanTerms): boolean {
  return (
    new ExactDecimal(first.annualRate).eq(second.annualRate) &&
    new ExactDecimal(first.originationRate).eq(second.originationRate) &&
    first.adminFee === second.adminFee &&
    first.insurance === second.insurance
  );
}

export async function approveLoan(
  context: TransactionContext,
  loan: LoanRow,
  reviewerId: string,
  terms: LoanTerms,
): Promise<LoanRow> {
  requireNextStatus(context, loan, 'approve');
  if (loan.product === 'salary' && !areTermsEqual(terms, loan))
    throw new RefusalError('advance_terms_fixed');
  throwIfRefused(checkTerms({ ...loan, ...terms }));
  const otherOpenLoans = await listOtherOpenLoans(context, loan);
  throwIfRefused(checkApproval({ ...loan, otherOpenLoans }));

  const changes = { ...terms, ...deriveTermColumns({ ...loan, ...terms }), approvedBy: reviewerId };
  const approvedLoan = await transitionLoan(context, loan, 'approve', { changes, reviewerId });
  // The employer has already accepted the terms of a salary advance with the PIN.
  return loan.product === 'salary' ? openListing(context, approvedLoan) : approvedLoan;
}
