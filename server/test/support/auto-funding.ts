import { autoFundingRoutes } from '@bekal/core/auto-funding/routes';
import { loadTestUser } from '@bekal/dev/scenarios/users';
import { createInvestor, expireAllListings } from './investing';

export const PLAN_SETTINGS = { amount: 10_000_000, risk: 'high', minYield: '4', maxYield: '14' };

export function requestPlan(investor, settings = {}) {
  return investor.sendRequest(autoFundingRoutes.startPlan, {
    body: { ...PLAN_SETTINGS, acknowledgesRisk: true, ...settings },
  });
}

/** Starts a plan for a new investor with 50,000,000. It does not run the plan's job. */
export async function startPlan(environment, settings = {}, investorOptions = {}) {
  const investor = await createInvestor(environment, investorOptions);
  const { id } = (await requestPlan(investor, settings)).body;
  return {
    id,
    investor,
    requestStop: () => investor.sendRequest(autoFundingRoutes.stopPlan, { params: { id } }),
    getUnplacedAmount: async () =>
      (await investor.callRoute(autoFundingRoutes.getLatestPlan)).plan.unplacedAmount,
    /** Oldest first. */
    listAllocations: async () =>
      (await investor.callRoute(autoFundingRoutes.listAllocations, { query: {} })).items.reverse(),
  };
}

/** Stops every plan and expires every listing, so that tests on one database are independent. */
export async function resetMarketplace(environment) {
  const plans = await environment.context.db
    .selectFrom('autoPlans')
    .selectAll()
    .where('status', '=', 'running')
    .execute();
  for (const { id, investorId } of plans) {
    const investor = await loadTestUser(environment, investorId);
    await investor.callRoute(autoFundingRoutes.stopPlan, { params: { id } });
  }
  await expireAllListings(environment);
}
