import { LOWEST_GRADES } from '@bekal/core/auto-funding/limits';
import type { AutoPlan, PlanSettings } from '@bekal/core/auto-funding/routes';
import { PLAN_TRANSITIONS } from '@bekal/core/auto-funding/status';
import { FUNDING_LOAN_STATUSES } from '@bekal/core/loans/status';
import { findNextStatus } from '@bekal/core/status/transitions';
import { getBalance, openLedgerAccount } from '../../ledger/accounts';
import { postJournal } from '../../ledger/post-journal';
import type { TransactionContext } from '../../platform/context';
import { generateId } from '../../platform/ids';
import { enqueueJobs } from '../../platform/jobs/job';
import { RefusalError } from '../../platform/refusal-error';
import { allocationSweep } from './allocation';
import { lockPlan } from './queries';
import type { PlanRow } from './tables';

export async function startPlan(
  context: TransactionContext,
  investorId: string,
  settings: PlanSettings,
): Promise<AutoPlan> {
  const plan = await context.db
    .insertInto('autoPlans')
    .values({
      ...settings,
      id: generateId(),
      investorId,
      lowestGrade: LOWEST_GRADES[settings.risk],
      status: 'running',
      startedAt: context.clock.getNow(),
    })
    .onConflict((conflict) => conflict.doNothing())
    .returningAll()
    .executeTakeFirst();
  if (!plan) throw new RefusalError('plan_already_running');

  await openLedgerAccount(context, { id: plan.id, kind: 'reserve', ownerId: investorId });
  await postJournal(context, {
    category: 'plan_reserve',
    referenceId: plan.id,
    entries: [
      { accountId: investorId, amount: -plan.amount },
      { accountId: plan.id, amount: plan.amount },
    ],
  });
  await enqueueJobs(context, allocationSweep.name, [plan.id], 'high');
  return { ...plan, unplacedAmount: plan.amount };
}

/**
 * Only an undisbursed loan can be refunded. Locking a disbursed loan's fundings would deadlock with
 * its last repayment, which locks the investor's ledger account first and the fundings second.
 * The order by loan keeps two stopping plans from deadlocking through their loans' cancellations.
 */
async function redirectRefunds({ db }: TransactionContext, plan: PlanRow): Promise<void> {
  const refundableFundingIds = db
    .selectFrom('fundings')
    .innerJoin('planAllocations', 'planAllocations.id', 'fundings.id')
    .innerJoin('loans', 'loans.id', 'fundings.loanId')
    .select('fundings.id')
    .where('planId', '=', plan.id)
    .where('loans.status', 'in', FUNDING_LOAN_STATUSES)
    .where('refundedAt', 'is', null)
    .orderBy('fundings.loanId')
    .forNoKeyUpdate('fundings');
  await db
    .updateTable('fundings')
    .set({ refundAccountId: plan.investorId })
    .where('id', 'in', refundableFundingIds)
    .execute();
}

export async function stopPlan(
  context: TransactionContext,
  investorId: string,
  planId: string,
): Promise<AutoPlan> {
  const plan = await lockPlan(context, planId);
  if (plan.investorId !== investorId) throw new RefusalError('not_found');
  const status = findNextStatus(PLAN_TRANSITIONS, plan.status, 'stop');
  if (!status) throw new RefusalError('plan_already_stopped');

  // This waits for any refund in progress, so the balance read next is final.
  await redirectRefunds(context, plan);
  const returnedAmount = await getBalance(context, planId);
  if (returnedAmount > 0) {
    await postJournal(context, {
      category: 'plan_release',
      referenceId: planId,
      entries: [
        { accountId: investorId, amount: returnedAmount },
        { accountId: planId, amount: -returnedAmount },
      ],
    });
  }
  const changes = { status, returnedAmount, stoppedAt: context.clock.getNow() };
  await context.db.updateTable('autoPlans').set(changes).where('id', '=', planId).execute();
  return { ...plan, ...changes, unplacedAmount: 0 };
}
