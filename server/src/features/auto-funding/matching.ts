import type { Listing } from '@bekal/core/funding/schemas';
import { sql, type Expression, type RawBuilder, type SqlBool } from 'kysely';
import type { DatabaseContext } from '../../platform/context';
import { matchFundableLoan, selectListings } from '../marketplace/listings';
import type { PlanRow } from './tables';

/** `id` is null for a plan that is only previewed. */
type PlanCriteria = Pick<PlanRow, 'investorId' | 'lowestGrade' | 'minYield' | 'maxYield'> & {
  id: string | null;
};
type PlanColumns = Record<keyof PlanCriteria, Expression<string>>;

export type PlanTurn = Pick<PlanRow, 'id' | 'turnNo'>;

const PLAN_COLUMNS: PlanColumns = {
  id: sql.ref('autoPlans.id'),
  investorId: sql.ref('autoPlans.investorId'),
  lowestGrade: sql.ref('autoPlans.lowestGrade'),
  minYield: sql.ref('autoPlans.minYield'),
  maxYield: sql.ref('autoPlans.maxYield'),
};

/** True for a row of `loans` that fits `plan` and that `plan` has not funded yet. */
function matchCandidate(
  context: DatabaseContext,
  plan: PlanCriteria | PlanColumns,
): RawBuilder<SqlBool> {
  return sql`${matchFundableLoan(context, plan.investorId)}
    AND loans.grade <= ${plan.lowestGrade}
    AND loans.investor_yield BETWEEN ${plan.minYield} AND ${plan.maxYield}
    AND NOT EXISTS (SELECT FROM plan_allocations WHERE plan_id = ${plan.id} AND loan_id = loans.id)`;
}

/** Lists the loans that `plan` can fund now, closing soonest first. */
export function listCandidates(context: DatabaseContext, plan: PlanCriteria): Promise<Listing[]> {
  return selectListings(context)
    .where(matchCandidate(context, plan))
    .orderBy('loans.expiresAt')
    .orderBy('loans.id')
    .execute();
}

/** Lists the running plans that have both unplaced money and a candidate, in turn order. */
export function listDueTurns(context: DatabaseContext, limit: number): Promise<PlanTurn[]> {
  return context.db
    .selectFrom('autoPlans')
    .innerJoin('ledgerAccounts', 'ledgerAccounts.id', 'autoPlans.id')
    .select(['autoPlans.id', 'turnNo'])
    .where('autoPlans.status', '=', sql.lit('running'))
    .where('balance', '>', 0)
    .where(sql<SqlBool>`EXISTS (SELECT FROM loans WHERE ${matchCandidate(context, PLAN_COLUMNS)})`)
    .orderBy('turnNo')
    .limit(limit)
    .execute();
}
