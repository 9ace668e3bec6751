import type { TransactionContext } from '../../../platform/context';
import { enqueueJobs } from '../../../platform/jobs/job';
import type { LoanRow } from '../tables';
import { requireNextStatus, transitionLoan } from '../transition';
import { storeAgreement } from './agreement';

/**
 * Enqueued with a loan's id when the loan is listed, or is cancelled and refunded.
 * Auto-funding implements it, since this feature cannot import a higher one.
 */
export const MARKETPLACE_CHANGED_JOB = 'marketplace_changed';

/** Stores the agreement of a locked, approved loan and opens it to investors. */
export async function openListing(context: TransactionContext, loan: LoanRow): Promise<LoanRow> {
  requireNextStatus(context, loan, 'list');
  const agreementId = await storeAgreement(context, loan);
  await enqueueJobs(context, MARKETPLACE_CHANGED_JOB, [loan.id]);
  return transitionLoan(context, loan, 'list', { changes: { agreementId } });
}
