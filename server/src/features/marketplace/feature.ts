import { fundingRoutes } from '@bekal/core/funding/routes';
import { implementRoute, type Feature } from '../../feature';
import { RefusalError } from '../../platform/refusal-error';
import { fundLoan } from '../loans/funding/fund-loan';
import { getListing, isFirstFunding, listOpenListings } from './listings';

export const marketplaceFeature: Feature = {
  routes: [
    implementRoute(fundingRoutes.listListings, ({ context, query }) =>
      listOpenListings(context, query),
    ),
    implementRoute(fundingRoutes.getListing, async ({ context, user, params }) => ({
      ...(await getListing(context, params.id)),
      isFirstFunding: await isFirstFunding(context, user.id),
    })),
    implementRoute(fundingRoutes.fundLoan, async ({ context, user, params, body }) => {
      if (!body.acknowledgesRisk && (await isFirstFunding(context, user.id)))
        throw new RefusalError('risk_not_acknowledged', {}, 'acknowledgesRisk');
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
