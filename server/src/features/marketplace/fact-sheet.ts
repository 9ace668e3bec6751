import type { FactSheet, RepaymentRecord } from '@bekal/core/funding/schemas';
import { simulateLoan } from '@bekal/core/loans/simulation';
import { sql } from 'kysely';
import { getToday } from '../../platform/clock';
import type { DatabaseContext, DataContext } from '../../platform/context';
import { sumAmounts } from '../../platform/database/expressions';
import { requireFound } from '../../platform/refusal-error';
import { getLoan } from '../loans/queries';
import type { LoanRow } from '../loans/tables';
import { getCashFlowSummary } from '../statements/cash-flow';
import { matchOpenListing, matchOwnBusiness, selectListings } from './listings';
import { isFirstFunding } from './risk-acknowledgement';

function getRepaymentRecord(
  { db, clock }: DatabaseContext,
  loan: LoanRow,
): Promise<RepaymentRecord> {
  const paidDate = sql`(paid_at AT TIME ZONE 'Asia/Jakarta')::date`;
  return db
    .selectFrom('loans')
    .innerJoin('installments', 'installments.loanId', 'loans.id')
    .select(({ fn }) => {
      const loanCount = fn.count<number>('loans.id').distinct();
      const installmentCount = fn.countAll<number>();
      return [
        loanCount.filterWhere('status', '=', 'paid').as('paidLoanCount'),
        loanCount.filterWhere('status', '!=', 'paid').as('outstandingLoanCount'),
        loanCount.filterWhere('defaultedAt', 'is not', null).as('defaultCount'),
        installmentCount
          .filterWhere(sql<boolean>`${paidDate} <= due_date`)
          .as('onTimeInstallmentCount'),
        installmentCount
          .filterWhere(sql<boolean>`coalesce(${paidDate}, ${getToday(clock)}) > due_date`)
          .as('lateInstallmentCount'),
      ];
    })
    .where('borrowerId', '=', loan.borrowerId)
    .where('loans.id', '!=', loan.id)
    .executeTakeFirstOrThrow();
}

function summarizeFundings(
  { db }: DatabaseContext,
  loanId: string,
  investorId: string,
): Promise<Pick<FactSheet, 'investorCount' | 'stake'>> {
  return db
    .selectFrom('fundings')
    .select(({ fn }) => [
      fn.count<number>('investorId').distinct().as('investorCount'),
      sumAmounts('amount', sql`investor_id = ${investorId}`).as('stake'),
    ])
    .where('loanId', '=', loanId)
    .executeTakeFirstOrThrow();
}

export async function getFactSheet(
  context: DataContext,
  investorId: string,
  loanId: string,
): Promise<FactSheet> {
  const listing = requireFound(
    await selectListings(context)
      .innerJoin('users', 'users.id', 'loans.borrowerId')
      .select([
        'users.createdAt as joinedAt',
        matchOpenListing(context).as('isOpen'),
        matchOwnBusiness(investorId).as('isOwnBusiness'),
      ])
      .where('loans.id', '=', loanId)
      .executeTakeFirst(),
  );
  const loan = await getLoan(context, loanId);
  return {
    ...listing,
    ...(await summarizeFundings(context, loanId, investorId)),
    isFirstFunding: await isFirstFunding(context, investorId),
    installmentAmounts: simulateLoan(loan).schedule.map((installment) => installment.amount),
    taxRate: context.settings.loanTaxRate,
    repaymentRecord: listing.isOpen ? await getRepaymentRecord(context, loan) : null,
    cashFlow: listing.isOpen ? await getCashFlowSummary(context, loan.businessId) : null,
  };
}
