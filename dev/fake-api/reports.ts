import { addDays, getJakartaDate } from '@bekal/core/dates/calendar';
import { homeRoutes } from '@bekal/core/home/routes';
import { OUTLOOK_DAY_COUNT, projectBalance } from '@bekal/core/reports/outlook';
import { reportRoutes } from '@bekal/core/reports/routes';
import { createPage, fakeRoute, SAMPLE_ID, type FakeRoute, type FakeState } from './fake-route';

export function createReportRoutes(state: FakeState): FakeRoute[] {
  const today = getJakartaDate(state.getNow());
  const installment = {
    date: addDays(today, 3),
    amount: 839_583,
    payeeName: null,
    target: { type: 'loan' as const, id: SAMPLE_ID },
  };
  return [
    fakeRoute(homeRoutes.getHome, () => ({
      balance: state.balance,
      cardBalance: 0,
      activeLoanCount: 0,
      remainingLoanAmount: 0,
      portfolioValue: 0,
      upcomingPaymentAmount: installment.amount,
      availableAdvanceAmount: null,
      hasInvitation: false,
      attentionItem: null,
      unreadCount: 1,
      recentActivity: [],
    })),
    fakeRoute(reportRoutes.getReport, ({ params: { month } }) => ({
      month,
      cashIn: state.balance,
      cashOut: 0,
      openingBalance: 0,
      closingBalance: state.balance,
      cashInCategories: [{ category: 'deposits' as const, amount: state.balance }],
      cashOutCategories: [],
      loanCosts: { interest: 0, origination: 0, adminFee: 0, insurance: 0 },
      returns: { loanInterest: 0, bondCoupons: 0, goldGain: 0, tax: 0 },
    })),
    fakeRoute(reportRoutes.getReportTrend, ({ params: { month } }) => ({
      months: [{ month, cashIn: state.balance, cashOut: 0 }],
    })),
    fakeRoute(reportRoutes.listReportEntries, () => createPage([])),
    fakeRoute(reportRoutes.exportReport, () => new ArrayBuffer(1)),
    fakeRoute(reportRoutes.getOutlook, () => ({
      ...projectBalance(state.balance, [installment]),
      balance: state.balance,
      endDate: addDays(today, OUTLOOK_DAY_COUNT),
      openLinks: { count: 0, amount: 0 },
    })),
  ];
}
