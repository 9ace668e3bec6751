import type { Page, PageQuery } from '@bekal/core/api/schemas';
import type { Allocation, AutoPlan } from '@bekal/core/auto-funding/routes';
import type { Instant } from '@bekal/core/dates/calendar';
import type { Rupiah } from '@bekal/core/money/rupiah';
import { sql } from 'kysely';
import type { DatabaseContext, TransactionContext } from '../../platform/context';
import { fetchPage } from '../../platform/database/pagination';
import { requireFound } from '../../platform/refusal-error';
import type { PlanRow } from './tables';

/** Every change to a plan or debit of its account starts with this lock. */
export async function lockPlan({ db }: TransactionContext, planId: string): Promise<PlanRow> {
  return requireFound(
    await db
      .selectFrom('autoPlans')
      .selectAll()
      .where('id', '=', planId)
      .forNoKeyUpdate()
      .executeTakeFirst(),
  );
}

/** An investor runs one plan at a time, so a running plan is always the latest. */
export async function findLatestPlan(
  { db }: DatabaseContext,
  investorId: string,
): Promise<AutoPlan | null> {
  const plan = await db
    .selectFrom('autoPlans')
    .innerJoin('ledgerAccounts', 'ledgerAccounts.id', 'autoPlans.id')
    .selectAll('autoPlans')
    .select('balance as unplacedAmount')
    .where('investorId', '=', investorId)
    .orderBy('turnNo', 'desc')
    .limit(1)
    .executeTakeFirst();
  return plan ?? null;
}

export function listAllocations(
  { db }: DatabaseContext,
  investorId: string,
  page: PageQuery,
): Promise<Page<Allocation>> {
  const allocations = db
    .selectFrom('fundings')
    .innerJoin('planAllocations', 'planAllocations.id', 'fundings.id')
    .innerJoin('loans', 'loans.id', 'fundings.loanId')
    .innerJoin('businesses', 'businesses.id', 'loans.businessId')
    .select(['fundings.id', 'fundings.loanId', 'fundings.amount', 'fundings.createdAt'])
    .select(['expectedLoss', 'candidateCount', 'limitedBy', 'grade', 'investorYield'])
    .select(['loans.status as loanStatus', 'businesses.name as businessName'])
    .where('fundings.investorId', '=', investorId)
    .where('source', '=', sql.lit('auto'));
  return fetchPage(allocations, page, { columns: ['fundings.id'], direction: 'desc' });
}

/** Returns the unplaced money of the investor's plans at each of `instants`, in their order. */
export async function listUnplacedAmountsAt(
  { db }: DatabaseContext,
  investorId: string,
  instants: Instant[],
): Promise<Rupiah[]> {
  const { rows } = await sql<{ amount: Rupiah }>`
    SELECT coalesce(sum(entry.balance_after), 0)::bigint AS amount
    FROM unnest(${instants}::timestamptz[]) WITH ORDINALITY AS sample(at, position)
    LEFT JOIN auto_plans plan ON plan.investor_id = ${investorId}
      AND (plan.stopped_at IS NULL OR plan.stopped_at > sample.at)
    LEFT JOIN LATERAL (
      SELECT balance_after FROM ledger_entries
      WHERE account_id = plan.id AND posted_at <= sample.at
      ORDER BY posted_at DESC, id DESC LIMIT 1
    ) entry ON true
    GROUP BY sample.position ORDER BY sample.position`.execute(db);
  return rows.map((row) => row.amount);
}
