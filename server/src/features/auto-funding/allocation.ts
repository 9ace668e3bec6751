import { decideAllocations } from '@bekal/core/auto-funding/allocation';
import type { ExpectedLosses } from '@bekal/core/auto-funding/expected-loss';
import type { AllocationDecision } from '@bekal/core/auto-funding/routes';
import { sql } from 'kysely';
import { getBalance } from '../../ledger/accounts';
import type { DataContext, TransactionContext } from '../../platform/context';
import { runInTransaction } from '../../platform/database/transaction';
import type { Sweep } from '../../platform/jobs/sweep';
import { isRefusalError } from '../../platform/refusal-error';
import { MARKETPLACE_CHANGED_JOB } from '../loans/application/listing';
import { fundLoan } from '../loans/funding/fund-loan';
import { notifyUser } from '../notifications/notify';
import { getExpectedLosses } from './expected-losses';
import { listCandidates, listDueTurns, type PlanTurn } from './matching';
import { allocationNotification } from './notifications';
import { lockPlan } from './queries';
import type { PlanRow } from './tables';

const MAX_TURNS_PER_ROUND = 200;
const MAX_ROUND_COUNT = 500;

async function placeAllocation(
  context: TransactionContext,
  plan: PlanRow,
  { loanId, amount, expectedLoss, candidateCount, limitedBy }: AllocationDecision,
): Promise<void> {
  const { id } = await fundLoan(context, {
    loanId,
    amount,
    investorId: plan.investorId,
    sourceAccountId: plan.id,
    source: 'auto',
  });
  await context.db
    .insertInto('planAllocations')
    .values({ id, planId: plan.id, loanId, expectedLoss, candidateCount, limitedBy })
    .execute();
  await context.db
    .updateTable('autoPlans')
    .set({ turnNo: sql`DEFAULT` })
    .where('id', '=', plan.id)
    .execute();
}

/** Funds the plan's best candidate. The lock order is plan, loan, ledger accounts. */
async function takeTurn(
  context: TransactionContext,
  turn: PlanTurn,
  expectedLosses: ExpectedLosses,
): Promise<void> {
  const plan = await lockPlan(context, turn.id);
  // A different turnNo means that a concurrent run has taken this turn.
  if (plan.status !== 'running' || plan.turnNo !== turn.turnNo) return;

  const unplacedAmount = await getBalance(context, plan.id);
  const [decision] = decideAllocations({
    planAmount: plan.amount,
    unplacedAmount,
    candidates: await listCandidates(context, plan),
    expectedLosses,
  });
  if (!decision) return;

  await placeAllocation(context, plan, decision);
  await notifyUser(context, allocationNotification, {
    userId: plan.investorId,
    target: { type: 'auto_plan', id: plan.id },
    figures: { ...decision, unplacedAmount: unplacedAmount - decision.amount },
  });
}

/** True if the loan changed between its selection and its lock. The plan then keeps its turn. */
function isStaleDecisionError(error: unknown): boolean {
  return isRefusalError(error, 'listing_closed') || isRefusalError(error, 'funding_exceeds_needed');
}

/** Gives each due plan one allocation per round until none is due. A failing plan is skipped. */
async function runAllocationRounds(context: DataContext): Promise<void> {
  const failedPlanIds = new Set<string>();
  for (let roundIndex = 0; roundIndex < MAX_ROUND_COUNT; roundIndex += 1) {
    const dueTurns = await listDueTurns(context, MAX_TURNS_PER_ROUND + failedPlanIds.size);
    const turns = dueTurns.filter((turn) => !failedPlanIds.has(turn.id));
    if (turns.length === 0) return;

    const losses = await getExpectedLosses(context);
    for (const turn of turns) {
      try {
        await runInTransaction(context, (transaction) => takeTurn(transaction, turn, losses));
      } catch (error) {
        if (isStaleDecisionError(error)) continue;
        failedPlanIds.add(turn.id);
        context.logger.error({ err: error, planId: turn.id }, 'plan allocation failed');
      }
    }
  }
}

/**
 * Runs as a job when a plan starts or a loan is listed or refunded, and as a sweep in case that job
 * is lost. Turns span all plans, so any one item runs them all and its id is not used.
 */
export const allocationSweep: Sweep<DataContext> = {
  name: MARKETPLACE_CHANGED_JOB,
  findDueItems: (context) => listDueTurns(context, 1),
  processItem: runAllocationRounds,
};
