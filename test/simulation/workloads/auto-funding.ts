import assert from 'node:assert/strict';
import { autoFundingRoutes } from '@bekal/core/auto-funding/routes';
import { FUNDING_UNIT } from '../model/arithmetic';
import { assertAgreement, callApi } from '../requests';

async function startPlan(step, investor) {
  const amount = step.random.drawAmount(500_000, 20_000_000, FUNDING_UNIT);
  const risk = step.random.drawItem(['low', 'medium', 'high']);
  step.planChangers.add(investor);
  const { id } = await callApi(step, investor, autoFundingRoutes.startPlan, {
    body: { amount, risk, minYield: '4', maxYield: '14', acknowledgesRisk: true },
    debit: amount,
  });
  step.plansByInvestor.set(investor, { id, amount });
  step.model.moveMoney(investor.id, id, amount);
}

async function stopPlan(step, investor) {
  const plan = step.plansByInvestor.get(investor);
  step.planChangers.add(investor);
  await callApi(step, investor, autoFundingRoutes.stopPlan, { params: { id: plan.id } });
  plan.isStopped = true;
}

async function listNewAllocations(investor) {
  const allocations = [];
  let cursor;
  do {
    const query = { cursor, limit: 10 };
    const page = await investor.callRoute(autoFundingRoutes.listAllocations, { query });
    for (const allocation of page.items) {
      if (allocation.id === investor.latestAllocationId) return allocations;
      allocations.push(allocation);
    }
    cursor = page.nextCursor;
  } while (cursor);
  return allocations;
}

/** The server chooses the loans. The model checks each choice against the limits and follows the money. */
async function reconcilePlan({ model, loans, plansByInvestor, countEvent }, investor, plan) {
  for (const { id, loanId, amount } of (await listNewAllocations(investor)).reverse()) {
    const loan = loans.get(loanId);
    assert(amount <= Math.max(FUNDING_UNIT, plan.amount / 10), `allocation ${id} exceeds the cap`);
    assert(loan.borrower !== investor, `allocation ${id} funds the investor's own loan`);
    assert(!loan.fundings.some((funding) => funding.plan === plan), `allocation ${id} is a repeat`);
    loan.fundings.push({ investor, plan, amount });
    model.moveMoney(plan.id, loanId, amount);
    investor.latestAllocationId = id;
    countEvent('loan auto-funded');
  }
  if (plan.isStopped) {
    // Negative if the plan reinvested a refund of this round, which the model pays to the investor.
    model.moveMoney(plan.id, investor.id, model.getBalance(plan.id));
    plansByInvestor.delete(investor);
  }
}

async function reconcilePlans(simulation) {
  const entries = [...simulation.plansByInvestor];
  await Promise.all(entries.map(([investor, plan]) => reconcilePlan(simulation, investor, plan)));
  simulation.planChangers.clear();
}

async function compareUnplacedAmounts({ model, plansByInvestor }) {
  for (const [investor, { id }] of plansByInvestor) {
    const { plan } = await investor.callRoute(autoFundingRoutes.getLatestPlan);
    assertAgreement(`unplaced amount of plan ${id}`, plan.unplacedAmount, model.getBalance(id));
  }
}

/** One change per investor and round, so that every new allocation belongs to a known plan. */
function listInvestors({ investors, plansByInvestor, planChangers }, hasPlan) {
  return investors.filter(
    (investor) => !planChangers.has(investor) && plansByInvestor.has(investor) === hasPlan,
  );
}

export const autoFundingWorkload = {
  setUp(simulation) {
    simulation.plansByInvestor = new Map();
    simulation.planChangers = new Set();
  },
  reconcileRound: reconcilePlans,
  verifyEndState: compareUnplacedAmounts,
  actions: {
    'start a plan': {
      weight: 1,
      listTargets: (simulation) => listInvestors(simulation, false),
      runStep: startPlan,
    },
    'stop a plan': {
      weight: 1,
      listTargets: (simulation) => listInvestors(simulation, true),
      runStep: stopPlan,
    },
  },
};
