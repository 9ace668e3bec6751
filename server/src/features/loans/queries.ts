import type { Page } from '@bekal/core/api/schemas';
import { countDaysLate } from '@bekal/core/loans/arrears';
import type { LoanListQuery } from '@bekal/core/loans/routes';
import type { LoanSummary } from '@bekal/core/loans/schemas';
import {
  CLOSED_LOAN_STATUSES,
  LOAN_STATUSES,
  OUTSTANDING_LOAN_STATUSES,
  PENDING_LOAN_STATUSES,
} from '@bekal/core/loans/status';
import type { Rupiah } from '@bekal/core/money/rupiah';
import { getToday } from '../../platform/clock';
import type { DatabaseContext, TransactionContext } from '../../platform/context';
import { sumAmounts } from '../../platform/database/expressions';
import { fetchPage, mapPage } from '../../platform/database/pagination';
import { prepareQuery, type Bind } from '../../platform/database/prepared-query';
import { requireFound } from '../../platform/refusal-error';
import type { LoanChanges, LoanRow } from './tables';

const STATUSES_BY_GROUP = {
  pending: PENDING_LOAN_STATUSES,
  outstanding: OUTSTANDING_LOAN_STATUSES,
  closed: CLOSED_LOAN_STATUSES,
};

const selectLoan = prepareQuery((db, bind: Bind<{ loanId: string }>) =>
  db.selectFrom('loans').selectAll().where('id', '=', bind('loanId')),
);

const selectLoanForUpdate = prepareQuery((db, bind: Bind<{ loanId: string }>) =>
  db.selectFrom('loans').selectAll().where('id', '=', bind('loanId')).forNoKeyUpdate(),
);

export async function getLoan({ db }: DatabaseContext, loanId: string): Promise<LoanRow> {
  const [loan] = await selectLoan(db, { loanId });
  return requireFound(loan);
}

/** Every change to a loan starts with this lock. */
export async function lockLoan({ db }: TransactionContext, loanId: string): Promise<LoanRow> {
  const [loan] = await selectLoanForUpdate(db, { loanId });
  return requireFound(loan);
}

/** Refuses with 404 unless `userId` is the borrower. */
export function requireBorrower(loan: LoanRow, userId: string): LoanRow {
  return requireFound(loan.borrowerId === userId ? loan : null);
}

export function updateLoan(
  { db }: TransactionContext,
  loanId: string,
  changes: LoanChanges,
): Promise<LoanRow> {
  return db
    .updateTable('loans')
    .set(changes)
    .where('id', '=', loanId)
    .returningAll()
    .executeTakeFirstOrThrow();
}

/** Returns each investor's total in the loan, in the fixed order that payouts rely on. */
export function listStakes(
  { db }: DatabaseContext,
  loanId: string,
): Promise<{ investorId: string; amount: Rupiah }[]> {
  return db
    .selectFrom('fundings')
    .select(['investorId', sumAmounts('amount').as('amount')])
    .where('loanId', '=', loanId)
    .groupBy('investorId')
    .orderBy('investorId')
    .execute();
}

export function deriveLoanFields<Row extends LoanRow>(
  { clock }: DatabaseContext,
  loan: Row,
): Row & LoanSummary {
  return { ...loan, daysLate: countDaysLate(loan.nextDueDate, getToday(clock)) };
}

export async function listBorrowerLoans(
  context: DatabaseContext,
  borrowerId: string,
  query: LoanListQuery,
): Promise<Page<LoanSummary>> {
  const statuses = query.group ? STATUSES_BY_GROUP[query.group] : LOAN_STATUSES;
  const loanQuery = context.db
    .selectFrom('loans')
    .selectAll()
    .where('borrowerId', '=', borrowerId)
    .where('status', 'in', statuses);
  const page = await fetchPage(loanQuery, query, { columns: ['id'], direction: 'desc' });
  return mapPage(page, (loan) => deriveLoanFields(context, loan));
}
