import { getInstallmentStatus } from '@bekal/core/loans/arrears';
import { MAX_UPCOMING_INSTALLMENTS, type LoanProduct } from '@bekal/core/loans/limits';
import type { BorrowerSummary, UpcomingInstallment } from '@bekal/core/loans/schemas';
import { OUTSTANDING_LOAN_STATUSES, PENDING_LOAN_STATUSES } from '@bekal/core/loans/status';
import { sumRupiah } from '@bekal/core/money/rupiah';
import type { NotNull } from 'kysely';
import { getToday } from '../../platform/clock';
import type { DatabaseContext } from '../../platform/context';

/** Returns the unpaid installments of all the borrower's loans by due date, late ones included. */
export async function listUpcomingInstallments(
  { db, clock }: DatabaseContext,
  borrowerId: string,
  limit = MAX_UPCOMING_INSTALLMENTS,
): Promise<UpcomingInstallment[]> {
  const today = getToday(clock);
  const installments = await db
    .selectFrom('loans')
    .innerJoin('installments', 'installments.loanId', 'loans.id')
    .select(['loanId', 'no', 'dueDate', 'installments.amount'])
    .select(['product', 'tenor', 'isAutoPayEnabled'])
    .where('borrowerId', '=', borrowerId)
    .where('status', 'in', OUTSTANDING_LOAN_STATUSES)
    .where('paidAt', 'is', null)
    .orderBy('dueDate')
    .orderBy('loanId')
    .limit(limit)
    .execute();
  return installments.map((installment) => ({
    ...installment,
    status: getInstallmentStatus({ ...installment, paidAt: null }, today),
  }));
}

async function findWaitingOffer(
  { db, clock }: DatabaseContext,
  borrowerId: string,
): Promise<BorrowerSummary['offer']> {
  const offer = await db
    .selectFrom('loans')
    .select(['id as loanId', 'product', 'amount', 'expiresAt'])
    .where('borrowerId', '=', borrowerId)
    .where('status', '=', 'approved')
    .where('expiresAt', '>', clock.getNow())
    .orderBy('expiresAt')
    .limit(1)
    .$narrowType<{ expiresAt: NotNull }>()
    .executeTakeFirst();
  return offer ?? null;
}

async function findLatestScore(
  { db }: DatabaseContext,
  borrowerId: string,
): Promise<BorrowerSummary['score']> {
  const businessId = db.selectFrom('businesses').select('id').where('ownerId', '=', borrowerId);
  const score = await db
    .selectFrom('creditScores')
    .select(['score', 'band'])
    .where('businessId', '=', businessId)
    .orderBy('id', 'desc')
    .limit(1)
    .executeTakeFirst();
  return score ?? null;
}

/** Reads only open loans, so its cost does not grow with the borrower's history. */
export async function getBorrowerSummary(
  context: DatabaseContext,
  borrowerId: string,
): Promise<BorrowerSummary> {
  const openLoans = await context.db
    .selectFrom('loans')
    .select(['product', 'status', 'totalAmount', 'repaidAmount'])
    .where('borrowerId', '=', borrowerId)
    .where('status', 'in', [...PENDING_LOAN_STATUSES, ...OUTSTANDING_LOAN_STATUSES])
    .execute();
  const activeLoans = openLoans.filter(({ status }) => OUTSTANDING_LOAN_STATUSES.includes(status));
  const countOpenLoans = (product: LoanProduct): number =>
    openLoans.filter((loan) => loan.product === product).length;
  const [nextInstallment = null] = await listUpcomingInstallments(context, borrowerId, 1);
  return {
    activeLoanCount: activeLoans.length,
    pendingLoanCount: openLoans.length - activeLoans.length,
    openLoanCounts: {
      cash: countOpenLoans('cash'),
      invoice: countOpenLoans('invoice'),
      salary: countOpenLoans('salary'),
    },
    remainingAmount: sumRupiah(activeLoans.map((loan) => loan.totalAmount - loan.repaidAmount)),
    nextInstallment,
    score: await findLatestScore(context, borrowerId),
    offer: await findWaitingOffer(context, borrowerId),
  };
}
