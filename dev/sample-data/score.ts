import { scoreRoutes } from '@bekal/core/score/routes';
import { getToday } from '@bekal/server/platform/clock';
import { createSampleStatement } from '../samples/statement';
import { uploadStatement } from '../scenarios/statements';
import { TEST_LOGINS } from './logins';
import { HISTORY_DAY_COUNT, type Timeline } from './timeline';

/** The last one is more than 30 days ago, so Refresh can be tried at once. */
const REFRESH_DAYS_AGO = [170, 100, 35];

export function scheduleScoreSamples({
  environment,
  users: { owner },
  scheduleStep,
}: Timeline): void {
  scheduleStep(HISTORY_DAY_COUNT - 1, () => owner.callRoute(scoreRoutes.refreshScore));
  for (const daysAgo of REFRESH_DAYS_AGO) {
    scheduleStep(daysAgo, async () => {
      const today = getToday(environment.clock);
      const statement = createSampleStatement(TEST_LOGINS.owner.businessName, today);
      await uploadStatement(owner, { ...statement, fileName: `mutasi-${today}.csv` });
      await owner.callRoute(scoreRoutes.refreshScore);
    });
  }
}
