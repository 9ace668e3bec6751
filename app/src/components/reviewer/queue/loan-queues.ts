import { LOAN_QUEUES, type LoanQueue } from '@bekal/core/loans/review-routes';

/** The queues whose loans do not wait for a reviewer. */
export const PASSIVE_LOAN_QUEUES: LoanQueue[] = ['running', 'funding', 'closed'];

/** Reads `queue` from a screen's parameters, which can hold any text typed in the address bar. */
export function parseLoanQueue(params: { queue?: string } | undefined): LoanQueue {
  return LOAN_QUEUES.find((queue) => queue === params?.queue) ?? 'applications';
}
