import type { Page } from '@bekal/core/api/schemas';
import { projectPayouts } from '@bekal/core/funding/projection';
import type { PositionGroup, PositionQuery } from '@bekal/core/funding/routes';
import {
  NEWS_ACTIONS,
  type NewsAction,
  type Position,
  type PositionDetail,
} from '@bekal/core/funding/schemas';
import { countDaysLate } from '@bekal/core/loans/arrears';
import {
  CLOSED_LOAN_STATUSES,
  CURRENT_LOAN_STATUSES,
  FUNDING_LOAN_STATUSES,
  OVERDUE_LOAN_STATUSES,
  type LoanStatus,
} from '@bekal/core/loans/status';
import type { Rupiah } from '@bekal/core/money/rupiah';
import { sql, type RawBuilder, type SelectQueryBuilder, type SqlBool } from 'kysely';
import { getToday } from '../../platform/clock';
import type { DatabaseContext, DataContext } from '../../platform/context';
import { sumAmounts } from '../../platform/database/expressions';
import { fetchPage, mapPage } from '../../platform/database/pagination';
import type { Tables } from '../../platform/database/tables';
import { requireFound } from '../../platform/refusal-error';
import type { LoanRow } from '../loans/tables';
import { selectListings } from '../marketplace/listings';

type PositionRow = Omit<Position, 'daysLate'> & Pick<LoanRow, 'totalAmount' | 'repaidAmount'>;

const STATUSES_BY_GROUP: Record<PositionGroup, readonly LoanStatus[]> = {
  active: [...FUNDING_LOAN_STATUSES, ...CURRENT_LOAN_STATUSES],
  overdue: OVERDUE_LOAN_STATUSES,
  closed: CLOSED_LOAN_STATUSES,
};

export const IS_FUNDING_OPEN = sql<SqlBool>`fundings.closed_at IS NULL`;

/** Selects one row per loan in which `investorId` has a funding that meets `fundingCondition`. */
export function selectPositions(
  context: DatabaseContext,
  investorId: string,
  fundingCondition: RawBuilder<SqlBool> = sql`true`,
): SelectQueryBuilder<Tables, 'loans', PositionRow> {
  const fundings = context.db.selectFrom('fundings').where('investorId', '=', investorId);
  const stakes = fundings
    .select(({ fn }) => [
      sumAmounts('fundings.amount').as('stake'),
      sumAmounts('fundings.amount', sql`source = 'auto'`).as('autoStake'),
      sumAmounts('fundings.amount', sql`refunded_at IS NULL`).as('unrefundedStake'),
      fn.min('createdAt').as('fundedAt'),
    ])
    .where('loanId', '=', sql.ref<string>('loans.id'));
  const received = sql<{ returnsPaid: Rupiah }>`(
    SELECT ${sumAmounts('payouts.principal')} AS principal,
      coalesce(sum(payouts.principal + payouts.interest - payouts.tax), 0)::bigint AS returns_paid
    FROM repayments JOIN payouts ON payouts.repayment_id = repayments.id
    WHERE repayments.loan_id = loans.id AND payouts.investor_id = ${investorId})`;
  return selectListings(context)
    .where('loans.id', 'in', fundings.select('loanId').where(fundingCondition))
    .crossJoinLateral(stakes.as('stakes'))
    .crossJoinLateral(received.as('received'))
    .select(['stake', 'autoStake', 'fundedAt', 'returnsPaid'])
    .select(['totalAmount', 'repaidAmount', 'paidInstallmentCount', 'nextDueDate'])
    .select(sql<Rupiah>`unrefunded_stake - received.principal`.as('outstandingPrincipal'));
}

function derivePositionFields({ clock }: DatabaseContext, row: PositionRow): Position {
  return { ...row, daysLate: countDaysLate(row.nextDueDate, getToday(clock)) };
}

export async function listPositions(
  context: DatabaseContext,
  investorId: string,
  query: PositionQuery,
): Promise<Page<Position>> {
  const isOpenGroup = query.group && query.group !== 'closed';
  let positions = selectPositions(context, investorId, isOpenGroup ? IS_FUNDING_OPEN : undefined);
  if (query.group)
    positions = positions.where('loans.status', 'in', STATUSES_BY_GROUP[query.group]);
  const page = await fetchPage(positions, query, { columns: ['loans.id'], direction: 'desc' });
  return mapPage(page, (row) => derivePositionFields(context, row));
}

function listPayouts(
  { db }: DatabaseContext,
  investorId: string,
  loanId: string,
): Promise<PositionDetail['payouts']> {
  return db
    .selectFrom('repayments')
    .innerJoin('payouts', 'payouts.repaymentId', 'repayments.id')
    .selectAll('payouts')
    .where('repayments.loanId', '=', loanId)
    .where('investorId', '=', investorId)
    .orderBy('firstInstallmentNo', 'desc')
    .execute();
}

function listNews({ db }: DatabaseContext, loanId: string): Promise<PositionDetail['news']> {
  return db
    .selectFrom('loanEvents')
    .select(['action', 'at'])
    .where('loanId', '=', loanId)
    .where('action', 'in', NEWS_ACTIONS)
    .$narrowType<{ action: NewsAction }>()
    .orderBy('id', 'desc')
    .execute();
}

export async function getPosition(
  context: DataContext,
  investorId: string,
  loanId: string,
): Promise<PositionDetail> {
  const row = requireFound(
    await selectPositions(context, investorId).where('loans.id', '=', loanId).executeTakeFirst(),
  );
  const installments = await context.db
    .selectFrom('installments')
    .select(['no', 'dueDate', 'amount'])
    .where('loanId', '=', loanId)
    .where('no', '>', row.paidInstallmentCount)
    .orderBy('no')
    .execute();
  const taxRate = context.settings.loanTaxRate;
  return {
    ...derivePositionFields(context, row),
    payouts: await listPayouts(context, investorId, loanId),
    expectedPayouts: projectPayouts({ loan: row, installments, stake: row.stake, taxRate }),
    news: await listNews(context, loanId),
  };
}
