import { randomUUID } from 'node:crypto';
import { addMilliseconds, DAY_MS } from '@bekal/core/dates/calendar';
import { fundingRoutes } from '@bekal/core/funding/routes';
import type { FactSheet } from '@bekal/core/funding/schemas';
import { checkFundingAmount } from '@bekal/core/funding/rules';
import {
  debitBalance,
  enforceRule,
  fakeRoute,
  SAMPLE_ID,
  type FakeRoute,
  type FakeState,
} from './fake-route';

export function createFundingRoutes(state: FakeState): FakeRoute[] {
  const listing: FactSheet = {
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
    joinedAt: state.getNow(),
    installmentAmounts: [3_358_333, 3_358_333, 3_358_334],
    taxRate: '15',
    repaymentRecord: {
      paidLoanCount: 1,
      outstandingLoanCount: 0,
      defaultCount: 0,
      onTimeInstallmentCount: 3,
      lateInstallmentCount: 0,
    },
  };
  return [
    fakeRoute(fundingRoutes.listListings, () => ({
      items: [listing],
      nextCursor: null,
      matchCount: 1,
    })),
    fakeRoute(fundingRoutes.getListing, () => listing),
    fakeRoute(fundingRoutes.fundLoan, ({ body: { amount } }) => {
      enforceRule(checkFundingAmount(amount, listing.amount - listing.fundedAmount));
      debitBalance(state, amount);
      listing.fundedAmount += amount;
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
