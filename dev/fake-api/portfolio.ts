import {
  addMilliseconds,
  addMonths,
  DAY_MS,
  getJakartaDate,
  getJakartaMonth,
} from '@bekal/core/dates/calendar';
import { getNetPayout } from '@bekal/core/funding/payout-shares';
import { projectFunding, sumShares } from '@bekal/core/funding/projection';
import { fundingRoutes } from '@bekal/core/funding/routes';
import type { PositionDetail } from '@bekal/core/funding/schemas';
import { portfolioRoutes, type Portfolio } from '@bekal/core/portfolio/routes';
import { createPage, fakeRoute, type FakeRoute, type FakeState } from './fake-route';
import { createSampleListing } from './funding';

const STAKE = 3_000_000;

function createSamplePosition(state: FakeState): PositionDetail {
  const listing = createSampleListing(state);
  const today = getJakartaDate(state.getNow());
  return {
    ...listing,
    status: 'disbursed',
    fundedAmount: listing.amount,
    expiresAt: null,
    stake: STAKE,
    autoStake: 0,
    outstandingPrincipal: STAKE,
    returnsPaid: 0,
    paidInstallmentCount: 0,
    nextDueDate: addMonths(today, 1),
    daysLate: 0,
    fundedAt: state.getNow(),
    payouts: [],
    expectedPayouts: projectFunding(listing, STAKE, today),
    news: [{ action: 'disburse', at: state.getNow() }],
  };
}

export function createSamplePortfolio(state: FakeState): Portfolio {
  return {
    totalValue: STAKE,
    holdings: { loans: STAKE, plan: 0, gold: 0, bonds: 0 },
    loanPrincipal: { current: STAKE, undisbursed: 0, late: 0, defaulted: 0 },
    history: [
      { at: addMilliseconds(state.getNow(), -7 * DAY_MS), value: 0 },
      { at: state.getNow(), value: STAKE },
    ],
    returns: { loans: sumShares([]), coupons: { gross: 0, tax: 0 }, goldGain: 0, netEarnings: 0 },
    upcoming: createSamplePosition(state).expectedPayouts.map((payout) => ({
      month: getJakartaMonth(payout.dueDate),
      loans: getNetPayout(payout),
      bonds: 0,
    })),
  };
}

export function createPortfolioRoutes(state: FakeState): FakeRoute[] {
  const position = createSamplePosition(state);
  return [
    fakeRoute(portfolioRoutes.getPortfolio, () => createSamplePortfolio(state)),
    fakeRoute(fundingRoutes.listPositions, () => createPage([position])),
    fakeRoute(fundingRoutes.getPosition, () => position),
  ];
}
