import { homeRoutes, type Home } from '@bekal/core/home/routes';
import { sumRupiah } from '@bekal/core/money/rupiah';
import { implementRoute, type Feature } from '../../feature';
import { getToday } from '../../platform/clock';
import type { DataContext } from '../../platform/context';
import { listActivity } from '../accounts/activity';
import { getCardTotals } from '../cards/queries';
import { getEmployerSummary } from '../employment/employer-queries';
import { getEmploymentOverview } from '../employment/overview';
import { getBorrowerSummary } from '../loans/borrower-summary';
import { countUnread } from '../notifications/inbox';
import { getValuation } from '../portfolio/value';
import { projectPayments } from '../reports/outlook';
import { chooseAttentionItem } from './attention';

const RECENT_ENTRY_COUNT = 5;

async function getHome(context: DataContext, userId: string): Promise<Home> {
  const [projection, cards, loans, employer, employee, valuation, unreadCount, activity] =
    await Promise.all([
      projectPayments(context, userId),
      getCardTotals(context, userId),
      getBorrowerSummary(context, userId),
      getEmployerSummary(context, userId),
      getEmploymentOverview(context, userId),
      getValuation(context, userId),
      countUnread(context, userId),
      listActivity(context, userId, { limit: RECENT_ENTRY_COUNT }),
    ]);
  const attentionSources = {
    ...loans,
    ...employee,
    shortfall: projection.shortfall,
    waitingRequestCount: employer.waitingRequestCount,
    latePrincipal: valuation.loanPrincipal.late,
  };
  return {
    balance: projection.balance,
    cardBalance: cards.totalBalance,
    activeLoanCount: loans.activeLoanCount,
    remainingLoanAmount: loans.remainingAmount,
    portfolioValue: valuation.totalValue,
    upcomingPaymentAmount: sumRupiah(projection.payments.map((payment) => payment.amount)),
    availableAdvanceAmount: employee.employment?.availableAmount ?? null,
    hasInvitation: employee.invitations.length > 0,
    attentionItem: chooseAttentionItem(attentionSources, getToday(context.clock)),
    unreadCount,
    recentActivity: activity.items,
  };
}

export const homeFeature: Feature = {
  routes: [implementRoute(homeRoutes.getHome, ({ context, user }) => getHome(context, user.id))],
};
