import type { Page } from '@bekal/core/api/schemas';
import {
  LOAN_QUEUE_STATUSES,
  type LoanQueue,
  type LoanQueueQuery,
  type QueuedLoan,
  type ReviewedLoan,
} from '@bekal/core/loans/review-routes';
import { OPEN_PRINCIPAL_STATUSES } from '@bekal/core/loans/status';
import type { DatabaseContext } from '../../platform/context';
import { matchSearch } from '../../platform/database/expressions';
import { fetchPage, mapPage, type PageOrder } from '../../platform/database/pagination';
import { loadLoanDetail } from '../loans/detail';
import { deriveLoanFields } from '../loans/queries';
import type { LoanRow } from '../loans/tables';
import { getBusinessByOwner, getUser } from '../users/users';

const FAST_TRACK_FIRST: PageOrder = { columns: ['queueRank', 'loans.id'], direction: 'asc' };
const EARLIEST_DUE_FIRST: PageOrder = { columns: ['nextDueDate', 'loans.id'], direction: 'asc' };

const QUEUE_ORDERS: Record<LoanQueue, PageOrder> = {
  applications: FAST_TRACK_FIRST,
  funding: FAST_TRACK_FIRST,
  disbursement: FAST_TRACK_FIRST,
  running: EARLIEST_DUE_FIRST,
  overdue: EARLIEST_DUE_FIRST,
  closed: { columns: ['loans.id'], direction: 'desc' },
};

export async function listLoanQueue(
  context: DatabaseContext,
  query: LoanQueueQuery,
): Promise<Page<QueuedLoan>> {
  const queueQuery = context.db
    .selectFrom('loans')
    .innerJoin('businesses', 'businesses.id', 'loans.businessId')
    .selectAll('loans')
    .select('businesses.name as businessName')
    .where('status', 'in', LOAN_QUEUE_STATUSES[query.queue])
    .where(matchSearch(['businesses.name'], query.search));
  const page = await fetchPage(queueQuery, query, QUEUE_ORDERS[query.queue]);
  return mapPage(page, (loan) => deriveLoanFields(context, loan));
}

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
    otherOpenLoans: otherOpenLoans.map((other) => deriveLoanFields(context, other)),
  };
}
