import type { TransactionContext } from '../../../platform/context';
import { enqueueJobs } from '../../../platform/jobs/job';
import { storeDocument } from '../../documents/storage';
import type { LoanRow } from '../tables';
import { requireNextStatus, transitionLoan } from '../transition';
import { renderAgreement } from './agreement';

/**
 * Enqueued with a loan's id when the loan is listed, or is cancelled and refunded.
 * Auto-funding implements it, since this feature cannot import a higher one.
 */
export const MARKETPLACE_CHANGED_JOB = 'marketplace_changed';

/** Stores the agreement of a locked, approved loan and opens it to investors. */
export async function openListing(context: TransactionContext, loan: LoanRow): Promise<LoanRow> {
  requireNextStatus(context, loan, 'list');
  const agreement = await renderAgreement(context, loan, 'concluded');
  const { id: agreementId } = await storeDocument(context, agreement);
  await enqueueJobs(context, MARKETPLACE_CHANGED_JOB, [loan.id]);
  return transitionLoan(context, loan, 'list', { changes: { agreementId } });
}
