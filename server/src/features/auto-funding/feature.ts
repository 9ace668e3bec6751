import { autoFundingRoutes } from '@bekal/core/auto-funding/routes';
import { implementRoute, type Feature } from '../../feature';
import { assertRiskAcknowledged, isFirstFunding } from '../marketplace/risk-acknowledgement';
import { allocationSweep } from './allocation';
import { getExpectedLosses } from './expected-losses';
import { planLedgerChecks } from './ledger-checks';
import { startPlan, stopPlan } from './plans';
import { previewPlan } from './preview';
import { findLatestPlan, listAllocations } from './queries';

export const autoFundingFeature: Feature = {
  routes: [
    implementRoute(autoFundingRoutes.getLatestPlan, async ({ context, user }) => ({
      plan: await findLatestPlan(context, user.id),
      isFirstFunding: await isFirstFunding(context, user.id),
    })),
    implementRoute(autoFundingRoutes.listAllocations, ({ context, user, query }) =>
      listAllocations(context, user.id, query),
    ),
    implementRoute(autoFundingRoutes.getExpectedLosses, ({ context }) =>
      getExpectedLosses(context),
    ),
    implementRoute(autoFundingRoutes.previewPlan, ({ context, user, query }) =>
      previewPlan(context, user.id, query),
    ),
    implementRoute(autoFundingRoutes.startPlan, async ({ context, user, body }) => {
      const { acknowledgesRisk, ...settings } = body;
      await assertRiskAcknowledged(context, user.id, acknowledgesRisk);
      return startPlan(context, user.id, settings);
    }),
    implementRoute(autoFundingRoutes.stopPlan, ({ context, user, params }) =>
      stopPlan(context, user.id, params.id),
    ),
  ],
  sweeps: [allocationSweep],
  ledgerChecks: planLedgerChecks,
};
