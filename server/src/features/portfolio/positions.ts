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
import { sql, type SelectQueryBuilder } from 'kysely';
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
export const OPEN_POSITION_STATUSES = [...STATUSES_BY_GROUP.active, ...STATUSES_BY_GROUP.overdue];

/** Selects one row per loan that `investorId` has funded. */
export function selectPositions(
  context: DatabaseContext,
  investorId: string,
): SelectQueryBuilder<Tables, 'loans', PositionRow> {
  const stakes = context.db
    .selectFrom('fundings')
    .select(({ fn }) => [
      'loanId',
      sumAmounts('amount').as('stake'),
      sumAmounts('amount', sql`source = 'auto'`).as('autoStake'),
      sumAmounts('amount', sql`refunded_at IS NULL`).as('unrefundedStake'),
      fn.min('createdAt').as('fundedAt'),
    ])
    .where('investorId', '=', investorId)
    .groupBy('loanId');
  const received = sql<{ returnsPaid: Rupiah }>`(
    SELECT ${sumAmounts('payouts.principal')} AS principal,
      coalesce(sum(payouts.principal + payouts.interest - payouts.tax), 0)::bigint AS returns_paid
    FROM repayments JOIN payouts ON payouts.repayment_id = repayments.id
    WHERE repayments.loan_id = loans.id AND payouts.investor_id = ${investorId})`;
  return selectListings(context)
    .innerJoin(stakes.as('stakes'), 'stakes.loanId', 'loans.id')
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
  let positions = selectPositions(context, investorId);
  if (query.group)
    positions = positions.where('loans.status', 'in', STATUSES_BY_GROUP[query.group]);
  const page = await fetchPage(positions, query, { columns: ['stakes.loanId'], direction: 'desc' });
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
