import type { Page } from '@bekal/core/api/schemas';
import type {
  LoanQueue,
  LoanQueueQuery,
  QueuedLoan,
  ReviewedLoan,
} from '@bekal/core/loans/review-routes';
import {
  CLOSED_LOAN_STATUSES,
  OVERDUE_LOAN_STATUSES,
  type LoanStatus,
} from '@bekal/core/loans/status';
import type { DatabaseContext } from '../../platform/context';
import { matchSearch } from '../../platform/database/expressions';
import { fetchPage, mapPage, type PageOrder } from '../../platform/database/pagination';
import { loadLoanDetail, summarizeLoan } from '../loans/queries';
import type { LoanRow } from '../loans/tables';
import { getBusinessByOwner, getUser } from '../users/users';
import { listOtherOpenLoans } from './credit-limits';

const FAST_TRACK_FIRST: PageOrder = { columns: ['queueRank', 'loans.id'], direction: 'asc' };
const EARLIEST_DUE_FIRST: PageOrder = { columns: ['nextDueDate', 'loans.id'], direction: 'asc' };

const QUEUES: Record<LoanQueue, { statuses: readonly LoanStatus[]; order: PageOrder }> = {
  applications: { statuses: ['submitted', 'review'], order: FAST_TRACK_FIRST },
  funding: { statuses: ['approved', 'listed'], order: FAST_TRACK_FIRST },
  disbursement: { statuses: ['funded'], order: FAST_TRACK_FIRST },
  running: { statuses: ['disbursed', 'repaying'], order: EARLIEST_DUE_FIRST },
  overdue: { statuses: OVERDUE_LOAN_STATUSES, order: EARLIEST_DUE_FIRST },
  closed: { statuses: CLOSED_LOAN_STATUSES, order: { columns: ['loans.id'], direction: 'desc' } },
};

export async function listLoanQueue(
  context: DatabaseContext,
  query: LoanQueueQuery,
): Promise<Page<QueuedLoan>> {
  const { statuses, order } = QUEUES[query.queue];
  const queueQuery = context.db
    .selectFrom('loans')
    .innerJoin('businesses', 'businesses.id', 'loans.businessId')
    .selectAll('loans')
    .select('businesses.name as businessName')
    .where('status', 'in', statuses)
    .where(matchSearch(['businesses.name'], query.search));
  return mapPage(await fetchPage(queueQuery, query, order), (loan) => summarizeLoan(context, loan));
}

export async function loadReviewedLoan(
  context: DatabaseContext,
  loan: LoanRow,
): Promise<ReviewedLoan> {
  const otherOpenLoans = await listOtherOpenLoans(context, loan);
  return {
    ...(await loadLoanDetail(context, loan)),
    score: loan.score,
    approvedBy: loan.approvedBy,
    business: await getBusinessByOwner(context, loan.borrowerId),
    ownerName: (await getUser(context, loan.borrowerId)).name,
    otherOpenLoans: otherOpenLoans.map((other) => summarizeLoan(context, other)),
  };
}
