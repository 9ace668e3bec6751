import { fundingRoutes } from '@bekal/core/funding/routes';
import { implementRoute, type Feature } from '../../feature';
import { getTkb90 } from '../loan-review/loan-book';
import { fundLoan } from '../loans/funding/fund-loan';
import { getFactSheet } from './fact-sheet';
import { searchListings } from './listings';
import { assertRiskAcknowledged } from './risk-acknowledgement';

export const marketplaceFeature: Feature = {
  routes: [
    implementRoute(fundingRoutes.getTkb90, async ({ context }) => ({
      tkb90: await getTkb90(context),
    })),
    implementRoute(fundingRoutes.listListings, ({ context, user, query }) =>
      searchListings(context, user.id, query),
    ),
    implementRoute(fundingRoutes.getListing, ({ context, user, params }) =>
      getFactSheet(context, user.id, params.id),
    ),
    implementRoute(fundingRoutes.fundLoan, async ({ context, user, params, body }) => {
      await assertRiskAcknowledged(context, user.id, body.acknowledgesRisk);
      return fundLoan(context, {
        loanId: params.id,
        investorId: user.id,
        sourceAccountId: user.id,
        amount: body.amount,
        source: 'manual',
      });
    }),
  ],
};
