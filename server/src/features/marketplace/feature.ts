import { fundingRoutes } from '@bekal/core/funding/routes';
import { implementRoute, type Feature } from '../../feature';
import { fundLoan } from '../loans/funding/fund-loan';
import { getListing, listOpenListings } from './listings';

export const marketplaceFeature: Feature = {
  routes: [
    implementRoute(fundingRoutes.listListings, ({ context, query }) =>
      listOpenListings(context, query),
    ),
    implementRoute(fundingRoutes.getListing, ({ context, params }) =>
      getListing(context, params.id),
    ),
    implementRoute(fundingRoutes.fundLoan, ({ context, user, params, body }) =>
      fundLoan(context, {
        loanId: params.id,
        investorId: user.id,
        sourceAccountId: user.id,
        amount: body.amount,
        source: 'manual',
      }),
    ),
  ],
};
