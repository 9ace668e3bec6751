import { randomUUID } from 'node:crypto';
import { decideAllocations } from '@bekal/core/auto-funding/allocation';
import { ASSUMED_LOSSES } from '@bekal/core/auto-funding/expected-loss';
import { autoFundingRoutes, type AutoPlan } from '@bekal/core/auto-funding/routes';
import { addMilliseconds, DAY_MS, getJakartaMonth } from '@bekal/core/dates/calendar';
import { fundingRoutes } from '@bekal/core/funding/routes';
import { checkFundingAmount } from '@bekal/core/funding/rules';
import type { FactSheet } from '@bekal/core/funding/schemas';
import { sumRupiah } from '@bekal/core/money/rupiah';
import {
  createPage,
  debitBalance,
  enforceRule,
  fakeRoute,
  requireRecord,
  SAMPLE_ID,
  type FakeRoute,
  type FakeState,
} from './fake-route';

export function createSampleListing(state: FakeState): FactSheet {
  return {
    id: SAMPLE_ID,
    status: 'listed',
    businessName: 'Katering Rasa',
    businessType: 'food',
    product: 'cash',
    purpose: 'A second oven',
    grade: 'A',
    annualRate: '9',
    investorYield: '4.49',
    tenor: 3,
    amount: 10_000_000,
    fundedAmount: 0,
    expiresAt: addMilliseconds(state.getNow(), 9 * DAY_MS),
    isOpen: true,
    isOwnBusiness: false,
    isFirstFunding: false,
    stake: 0,
    investorCount: 0,
    joinedAt: addMilliseconds(state.getNow(), -200 * DAY_MS),
    installmentAmounts: [3_358_333, 3_358_333, 3_358_334],
    taxRate: '15',
    repaymentRecord: {
      paidLoanCount: 1,
      outstandingLoanCount: 0,
      defaultCount: 0,
      onTimeInstallmentCount: 3,
      lateInstallmentCount: 0,
    },
    cashFlow: {
      months: [{ month: getJakartaMonth(state.getNow()), cashIn: 60_000_000, cashOut: 48_000_000 }],
      averageMonthlyIn: 60_000_000,
      averageMonthlyOut: 48_000_000,
    },
  };
}

/** The fake has no worker, so a plan previews the sample listing but never funds it. */
function createPlanRoutes(state: FakeState, listing: FactSheet): FakeRoute[] {
  const plans: AutoPlan[] = [];
  return [
    fakeRoute(autoFundingRoutes.getLatestPlan, () => ({
      plan: plans.at(-1) ?? null,
      isFirstFunding: false,
    })),
    fakeRoute(autoFundingRoutes.listAllocations, () => createPage([])),
    fakeRoute(autoFundingRoutes.getExpectedLosses, () => ASSUMED_LOSSES),
    fakeRoute(autoFundingRoutes.previewPlan, ({ query: { amount, minYield } }) => {
      const candidates = Number(minYield) <= Number(listing.investorYield) ? [listing] : [];
      const decisions = decideAllocations({
        planAmount: amount,
        unplacedAmount: amount,
        candidates,
        expectedLosses: ASSUMED_LOSSES,
      });
      return {
        openCount: 1,
        yieldRange: { lowest: listing.investorYield, highest: listing.investorYield },
        matchCount: candidates.length,
        placeableAmount: sumRupiah(decisions.map((decision) => decision.amount)),
        decisions,
      };
    }),
    fakeRoute(autoFundingRoutes.startPlan, ({ body }) => {
      debitBalance(state, body.amount);
      const plan: AutoPlan = {
        ...body,
        id: randomUUID(),
        status: 'running',
        unplacedAmount: body.amount,
        returnedAmount: 0,
        startedAt: state.getNow(),
        stoppedAt: null,
      };
      plans.push(plan);
      return plan;
    }),
    fakeRoute(autoFundingRoutes.stopPlan, ({ params }) => {
      const plan = requireRecord(plans, params.id);
      state.balance += plan.unplacedAmount;
      return Object.assign(plan, {
        status: 'stopped',
        returnedAmount: plan.unplacedAmount,
        unplacedAmount: 0,
        stoppedAt: state.getNow(),
      });
    }),
  ];
}

export function createFundingRoutes(state: FakeState): FakeRoute[] {
  const listing = createSampleListing(state);
  return [
    ...createPlanRoutes(state, listing),
    fakeRoute(fundingRoutes.getTkb90, () => ({ tkb90: '98.40' })),
    fakeRoute(fundingRoutes.listListings, () => ({
      ...createPage([listing]),
      matchCount: 1,
    })),
    fakeRoute(fundingRoutes.getListing, () => listing),
    fakeRoute(fundingRoutes.fundLoan, ({ body: { amount } }) => {
      enforceRule(checkFundingAmount(amount, listing.amount - listing.fundedAmount));
      debitBalance(state, amount);
      listing.fundedAmount += amount;
      listing.stake += amount;
      return {
        id: randomUUID(),
        loanId: listing.id,
        amount,
        source: 'manual' as const,
        createdAt: state.getNow(),
      };
    }),
  ];
}
