import { treasuryRoutes } from '@bekal/core/treasury/routes';
import { implementRoute, type Feature } from '../../feature';
import { requireBank } from '../../gateways/gateways';
import { getToday } from '../../platform/clock';
import { enqueueJobs } from '../../platform/jobs/job';
import { bankCheckSweep, listBankChecks } from './bank-check';

export const treasuryFeature: Feature = {
  sweeps: [bankCheckSweep],
  routes: [
    implementRoute(treasuryRoutes.listBankChecks, ({ context, query }) =>
      listBankChecks(context, query),
    ),

    implementRoute(treasuryRoutes.requestBankCheck, async ({ context }) => {
      requireBank(context.gateways);
      await enqueueJobs(context, bankCheckSweep.name, [getToday(context.clock)], 'high');
      return {};
    }),
  ],
};
