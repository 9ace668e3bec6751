import { fundingRoutes } from '@bekal/core/funding/routes';
import { portfolioRoutes } from '@bekal/core/portfolio/routes';
import { implementRoute, type Feature } from '../../feature';
import { getRecentReturns, getUpcomingPayments } from './income';
import { getPosition, listPositions } from './positions';
import { getValuation, getValueHistory } from './value';

export const portfolioFeature: Feature = {
  routes: [
    implementRoute(portfolioRoutes.getPortfolio, async ({ context, user }) => ({
      ...(await getValuation(context, user.id)),
      history: await getValueHistory(context, user.id),
      returns: await getRecentReturns(context, user.id),
      upcoming: await getUpcomingPayments(context, user.id),
    })),
    implementRoute(fundingRoutes.listPositions, ({ context, user, query }) =>
      listPositions(context, user.id, query),
    ),
    implementRoute(fundingRoutes.getPosition, ({ context, user, params }) =>
      getPosition(context, user.id, params.id),
    ),
  ],
};
