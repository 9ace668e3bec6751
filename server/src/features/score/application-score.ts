import { addMilliseconds, DAY_MS, getJakartaDate } from '@bekal/core/dates/calendar';
import { getBand, MAX_SCORE, MIN_SCORE, type Band } from '@bekal/core/score/bands';
import { sql } from 'kysely';
import { getToday } from '../../platform/clock';
import type { DatabaseContext, TransactionContext } from '../../platform/context';
import { sumAmounts } from '../../platform/database/expressions';
import { generateId } from '../../platform/ids';
import type { BusinessRow } from '../users/tables';

const BASE_SCORE = 560;
const CASH_FLOW_WINDOW_MS = 180 * DAY_MS;

async function scoreCashFlow({ db, clock }: DatabaseContext, ownerId: string): Promise<number> {
  const { inflow, netFlow } = await db
    .selectFrom('ledgerEntries')
    .select([
      sumAmounts('amount', sql`amount > 0`).as('inflow'),
      sumAmounts('amount').as('netFlow'),
    ])
    .where('accountId', '=', ownerId)
    .where('category', 'in', ['deposit', 'payment_link', 'transfer', 'transfer_refund'])
    .where('postedAt', '>', addMilliseconds(clock.getNow(), -CASH_FLOW_WINDOW_MS))
    .executeTakeFirstOrThrow();
  return inflow === 0 ? 0 : Math.round(100 * Math.max(-0.5, netFlow / inflow));
}

async function scoreRepayments({ db, clock }: DatabaseContext, ownerId: string): Promise<number> {
  const installments = await db
    .selectFrom('installments')
    .innerJoin('loans', 'loans.id', 'installments.loanId')
    .select(['dueDate', 'paidAt'])
    .where('borrowerId', '=', ownerId)
    .where('dueDate', '<', getToday(clock))
    .execute();
  const onTimeCount = installments.filter(
    ({ dueDate, paidAt }) => paidAt && getJakartaDate(paidAt) <= dueDate,
  ).length;
  return Math.min(120, 20 * onTimeCount) - 40 * (installments.length - onTimeCount);
}

/** Scores `business` afresh for a new application, and stores the result. */
export async function scoreApplication(
  context: TransactionContext,
  business: BusinessRow,
): Promise<{ id: string; score: number; band: Band }> {
  const factors = {
    cashFlow: await scoreCashFlow(context, business.ownerId),
    repayments: await scoreRepayments(context, business.ownerId),
  };
  const score = Math.min(
    MAX_SCORE,
    Math.max(MIN_SCORE, BASE_SCORE + factors.cashFlow + factors.repayments),
  );
  return context.db
    .insertInto('creditScores')
    .values({
      id: generateId(),
      businessId: business.id,
      score,
      band: getBand(score),
      factors: JSON.stringify(factors),
      checkedAt: context.clock.getNow(),
    })
    .returning(['id', 'score', 'band'])
    .executeTakeFirstOrThrow();
}
