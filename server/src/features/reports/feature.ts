import { reportRoutes } from '@bekal/core/reports/routes';
import { implementRoute, type Feature } from '../../feature';
import { getOpenLinkTotals } from '../payment-links/totals';
import { getCashFlowTrend, listCategoryEntries } from './cash-flow';
import { exportReport } from './export';
import { projectPayments } from './outlook';
import { getReport } from './report';

export const reportsFeature: Feature = {
  routes: [
    implementRoute(reportRoutes.getReport, ({ context, user, params }) =>
      getReport(context, user.id, params.month),
    ),

    implementRoute(reportRoutes.getReportTrend, async ({ context, user, params }) => ({
      months: await getCashFlowTrend(context, user.id, params.month),
    })),

    implementRoute(reportRoutes.listReportEntries, ({ context, user, params, query }) =>
      listCategoryEntries(context, user.id, params.month, query),
    ),

    implementRoute(reportRoutes.exportReport, ({ context, user, params, language }) =>
      exportReport(context, user.id, params.month, language),
    ),

    implementRoute(reportRoutes.getOutlook, async ({ context, user }) => {
      const { openCount, outstandingAmount } = await getOpenLinkTotals(context, user.id);
      return {
        ...(await projectPayments(context, user.id)),
        openLinks: { count: openCount, amount: outstandingAmount },
      };
    }),
  ],
};
