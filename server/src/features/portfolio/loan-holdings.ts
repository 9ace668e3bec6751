import type { CalendarDate, Instant, Interval } from '@bekal/core/dates/calendar';
import type { PayoutShare } from '@bekal/core/funding/payout-shares';
import { projectPayouts } from '@bekal/core/funding/projection';
import type { ExpectedPayout } from '@bekal/core/funding/schemas';
import {
  CURRENT_LOAN_STATUSES,
  FUNDING_LOAN_STATUSES,
  type LoanStatus,
} from '@bekal/core/loans/status';
import type { Rupiah } from '@bekal/core/money/rupiah';
import type { LoanPrincipal } from '@bekal/core/portfolio/routes';
import { sql, type RawBuilder } from 'kysely';
import type { DatabaseContext, DataContext } from '../../platform/context';
import { sumAmounts } from '../../platform/database/expressions';
import type { InstallmentRow } from '../loans/tables';
import { IS_FUNDING_OPEN, selectPositions } from './positions';

function sumPrincipal(statuses: readonly LoanStatus[]): RawBuilder<Rupiah> {
  return sumAmounts('outstandingPrincipal', sql`status = ANY(${statuses})`);
}

export function getLoanPrincipal(
  context: DatabaseContext,
  investorId: string,
): Promise<LoanPrincipal> {
  const positions = selectPositions(context, investorId, IS_FUNDING_OPEN);
  return context.db
    .selectFrom(positions.as('positions'))
    .select([
      sumPrincipal(FUNDING_LOAN_STATUSES).as('undisbursed'),
      sumPrincipal(CURRENT_LOAN_STATUSES).as('current'),
      sumPrincipal(['late']).as('late'),
      sumPrincipal(['defaulted']).as('defaulted'),
    ])
    .executeTakeFirstOrThrow();
}

/**
 * Returns the investor's outstanding principal at each of `instants`, which must ascend.
 * A loan stops counting when it defaults or is cancelled.
 */
export async function listLoanValuesAt(
  { db }: DatabaseContext,
  investorId: string,
  instants: Instant[],
): Promise<Rupiah[]> {
  const { rows } = await sql<{ amount: Rupiah }>`
    WITH held_loans AS (
      SELECT id, CASE WHEN status = 'cancelled' THEN status_changed_at ELSE defaulted_at END AS ended_at
      FROM loans
      WHERE id IN (
        SELECT loan_id FROM fundings
        WHERE investor_id = ${investorId} AND (${IS_FUNDING_OPEN} OR closed_at >= ${instants[0]})
      )
    ), movements AS (
      SELECT created_at AS at, amount, ended_at
      FROM held_loans JOIN fundings ON loan_id = held_loans.id AND investor_id = ${investorId}
      UNION ALL
      SELECT payouts.paid_at, -payouts.principal, ended_at
      FROM held_loans JOIN repayments ON repayments.loan_id = held_loans.id
      JOIN payouts ON repayment_id = repayments.id AND investor_id = ${investorId}
    )
    SELECT ${sumAmounts('movements.amount')} AS amount
    FROM unnest(${instants}::timestamptz[]) WITH ORDINALITY AS sample(at, position)
    LEFT JOIN movements ON movements.at <= sample.at AND (ended_at IS NULL OR ended_at > sample.at)
    GROUP BY sample.position ORDER BY sample.position`.execute(db);
  return rows.map((row) => row.amount);
}

/** Sums the loan payouts that the investor received in `[start, end)`. */
export function getLoanReturns(
  { db }: DatabaseContext,
  investorId: string,
  { start, end }: Interval,
): Promise<PayoutShare> {
  return db
    .selectFrom('payouts')
    .select([
      sumAmounts('principal').as('principal'),
      sumAmounts('interest').as('interest'),
      sumAmounts('tax').as('tax'),
    ])
    .where('investorId', '=', investorId)
    .where('paidAt', '>=', start)
    .where('paidAt', '<', end)
    .executeTakeFirstOrThrow();
}

/** Lists the payouts due through `lastDate`. Late and defaulted loans are left out. */
export async function listExpectedLoanPayouts(
  context: DataContext,
  investorId: string,
  lastDate: CalendarDate,
): Promise<ExpectedPayout[]> {
  const unpaidInstallments = sql<Pick<InstallmentRow, 'no' | 'dueDate' | 'amount'>[]>`(
    SELECT json_agg(json_build_object('no', no, 'dueDate', due_date, 'amount', amount) ORDER BY no)
    FROM installments WHERE loan_id = loans.id AND paid_at IS NULL AND due_date <= ${lastDate})`;
  const positions = await selectPositions(context, investorId, IS_FUNDING_OPEN)
    .select(unpaidInstallments.as('installments'))
    .where('loans.status', 'in', CURRENT_LOAN_STATUSES)
    .where('nextDueDate', '<=', lastDate)
    .execute();
  return positions.flatMap(({ installments, stake, ...loan }) =>
    projectPayouts({ loan, installments, stake, taxRate: context.settings.loanTaxRate }),
  );
}
